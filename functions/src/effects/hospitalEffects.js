import { updateRowsAfterCommit } from '../services/bulkUpdateService.js';

const removeDependentRows = ({ before, after: hospital }, { store, now }) => {
  if (!hospital.isArchived || before.isArchived) return;
  const updateRows = (collection, filter, fields) => {
    const where = [['orgId', '==', hospital.orgId], ['hospitalId', '==', hospital.id], filter];
    updateRowsAfterCommit(store, { collection, where }, (row) => ({ ...row, ...fields }));
  };

  updateRows('memberships', ['active', '==', true], { active: false });
  updateRows('invites', ['status', '==', 'pending'], { status: 'withdrawn' });
  updateRows('contracts', ['isArchived', '==', false], { isArchived: true, archivedAt: now });
  updateRows('visits', ['needsAttention', '==', true], { needsAttention: false, isMissAcknowledged: true });
  updateRows('visits', ['status', '==', 'planned'], { isArchived: true });
  updateRows('machines', ['isArchived', '==', false], { isArchived: true, archivedAt: now });
};

export const hospitalEffects = [{ collection: 'hospitals', run: removeDependentRows }];
