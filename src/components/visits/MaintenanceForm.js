import { MAINTENANCE_OUTCOME_LABELS, recordMaintenance } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { useCommandForm, useFieldValue } from '../../hooks/useCommandForm';
import { createId } from '../../utils/createId';
import { Button, ChoiceField, FormField, Page, toOptions } from '../common';
import { ReadingsField } from '../reports/ReadingsField';
import { PriorityField } from '../tickets/PriorityField';
import { UsableField } from '../tickets/UsableField';

const OUTCOME_HINTS = {
  fault_found: 'A ticket is opened for the fault.',
  not_available: 'The machine stays due. You can record it later.',
};

export const MaintenanceForm = ({ visitId, machineId, children, ...pageProps }) => {
  const navigation = useNavigation();
  const { form, submit } = useCommandForm({
    definition: recordMaintenance,
    draftKey: `maintenance:${visitId}:${machineId}`,
    defaultValues: {
      visitId,
      machineId,
      outcome: null,
      note: '',
      readings: [],
      priority: 'normal',
      isMachineUsable: true,
    },
    toInput: (values) => ({
      ...values,
      reportId: createId(),
      readings: values.outcome === 'not_available' ? [] : values.readings,
    }),
    onSent: () => navigation.goBack(),
  });
  const outcome = useFieldValue(form, 'outcome');
  const isFault = outcome === 'fault_found';

  return (
    <Page footer={<Button label="Save record" onPress={submit} />} {...pageProps}>
      {children}
      <FormField
        form={form}
        name="outcome"
        control={ChoiceField}
        label="Result"
        options={toOptions(MAINTENANCE_OUTCOME_LABELS)}
        hint={OUTCOME_HINTS[outcome]}
      />
      {outcome !== 'not_available' && (
        <>
          <FormField form={form} name="note" label={isFault ? 'What is wrong?' : 'Notes'} multiline />
          <ReadingsField form={form} />
        </>
      )}
      {isFault && (
        <>
          <FormField form={form} name="priority" control={PriorityField} />
          <FormField form={form} name="isMachineUsable" control={UsableField} />
        </>
      )}
    </Page>
  );
};
