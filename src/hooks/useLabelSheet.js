import { MAX_LABEL_COUNT } from '@mendward/domain';
import { renderLabelSheet } from '../services/labelSheet';
import { sharePdf } from '../services/printService';
import { UserError } from '../utils/errors';
import { useOrganization, useRowsById } from './useRows';

/** Returns `createSheetTask(machines)`, which lays out one label per machine, and `shareSheet` for its result. */
export const useLabelSheet = () => {
  const organization = useOrganization();
  const hospitalsById = useRowsById('hospitals');

  return {
    createSheetTask: (machines) => {
      if (machines.length === 0) throw new UserError('Choose at least one machine.');
      if (machines.length > MAX_LABEL_COUNT) throw new UserError(`Print at most ${MAX_LABEL_COUNT} labels at a time.`);
      return renderLabelSheet({ machines, hospitalsById, organization });
    },
    shareSheet: (html) => sharePdf({ html, fileName: 'machine-labels.pdf' }),
  };
};
