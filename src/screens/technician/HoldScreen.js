import { DAY_MS, HOLD_REASON_LABELS, holdJob } from '@mendward/domain';
import { Button, ChoiceField, DateTimeField, FormField, Page, ToggleField, toOptions } from '../../components/common';
import { useCommandForm, useFieldValue } from '../../hooks/useCommandForm';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRows';
import { getLocalDate, toTimestamp } from '../../utils/localTime';

export const HoldScreen = ({ navigation, route }) => {
  const ticketId = route.params.id;
  const ticket = useRow('tickets', ticketId).row;
  const tomorrowMorning = { date: getLocalDate(useNow() + DAY_MS), time: '09:00' };
  const { form, submit } = useCommandForm({
    definition: holdJob,
    draftKey: `hold:${ticketId}`,
    defaultValues: { ticketId, reason: null, note: '', hasReturnVisit: false, returnAt: tomorrowMorning },
    toInput: (values) => ({ ...values, returnAt: values.hasReturnVisit ? toTimestamp(values.returnAt) : null }),
    onSent: () => navigation.goBack(),
  });
  const hasReturnVisit = useFieldValue(form, 'hasReturnVisit');

  return (
    <Page eyebrow={ticket?.machine.name} title="Put on hold" footer={<Button label="Hold the job" onPress={submit} />}>
      <FormField
        form={form}
        name="reason"
        control={ChoiceField}
        label="Why?"
        options={toOptions(HOLD_REASON_LABELS)}
        hint="The hospital is told. The due time does not move."
      />
      <FormField form={form} name="note" label="Work so far" multiline />
      <FormField form={form} name="hasReturnVisit" control={ToggleField} label="Plan a return visit" />
      {hasReturnVisit && <FormField form={form} name="returnAt" control={DateTimeField} label="Return" />}
    </Page>
  );
};
