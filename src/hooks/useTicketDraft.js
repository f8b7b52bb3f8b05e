import { mergeDiagnosisIntoDraft } from '@mendward/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useEffect, useLayoutEffect } from 'react';
import { useSession } from './useSession';
import { EMPTY_TICKET } from './useTicketForm';

// Only a mounted field's change saves the draft, so `description` is set last.
const setValues = (form, { description, ...otherValues }) => {
  for (const [name, value] of Object.entries(otherValues)) form.setFieldValue(name, value, { dontRunListeners: true });
  form.setFieldValue('description', description);
};

// A self-diagnosis describes one machine, so choosing another removes it.
const selectMachine = (form, machineId) => {
  const { machineId: previousMachineId, description, diagnosisSummary } = form.state.values;
  if (machineId === previousMachineId) return;
  const userText = description.replace(diagnosisSummary, '').trim();
  setValues(form, { machineId, description: userText, diagnosisAnswers: [], diagnosisSummary: '' });
};

/** Applies the route's `machineId` and `diagnosis` to the New Ticket `form`, and returns its multi-field edits. */
export const useTicketDraft = (form) => {
  const navigation = useNavigation();
  const { uploads } = useSession();
  const { machineId = '', diagnosis } = useRoute().params ?? {};

  // A restored draft may name another machine, but the one that was scanned or opened must win.
  useLayoutEffect(() => {
    if (machineId) selectMachine(form, machineId);
  }, [form, machineId]);

  useEffect(() => {
    // A link can only supply a string, which has no answers.
    if (!diagnosis?.answers) return;
    setValues(form, mergeDiagnosisIntoDraft(form.state.values, diagnosis));
    navigation.setParams({ diagnosis: undefined });
  }, [form, navigation, diagnosis]);

  return {
    hasContent: useStore(form.store, ({ values }) => values.description !== '' || values.attachments.length > 0),
    selectMachine: (selectedId) => selectMachine(form, selectedId),
    clearDraft: () => {
      const { attachments } = form.state.values;
      setValues(form, { ...EMPTY_TICKET, machineId });
      return uploads.discardFiles(attachments);
    },
  };
};
