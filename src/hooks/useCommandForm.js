import { useStore } from '@tanstack/react-form';
import { saveDraft, sendDraft } from '../services/draftService';
import { useSchemaForm } from './useSchemaForm';
import { useServices } from './useServices';
import { useSession } from './useSession';

/**
 * A form that sends one command. What is typed is saved under `draftKey` until then, and restored after a restart.
 * `getDefinition(values)` can choose among several commands. `schema` replaces the command's own where the form needs
 * extra checks; its output is the payload.
 */
export const useCommandForm = ({
  definition,
  getDefinition = () => definition,
  schema,
  draftKey,
  defaultValues,
  toInput,
  onSent,
}) => {
  const { reportError } = useServices();
  const { sync, draftStore } = useSession();
  const context = { sync, draftStore, reportError };
  const { sentCommandId, ...draft } = draftStore.getState()[draftKey] ?? {};

  return useSchemaForm({
    getSchema: (values) => schema ?? getDefinition(values).schema,
    toInput,
    defaultValues: { ...defaultValues, ...draft },
    onChange: (values) => draftKey && saveDraft(context, draftKey, values),
    onSubmit: async (payload, values) => {
      await sendDraft(context, draftKey, getDefinition(values), payload);
      onSent(payload);
    },
  });
};

/** Returns the current value of one field of `form`. */
export const useFieldValue = (form, name) => useStore(form.store, (state) => state.values[name]);
