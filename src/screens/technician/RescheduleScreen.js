import { requestReschedule } from '@mendward/domain';
import { Button, DateTimeField, FormField, Page } from '../../components/common';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useRow } from '../../hooks/useRows';
import { formatDateTime } from '../../utils/format';
import { toTimestamp } from '../../utils/localTime';

export const RescheduleScreen = ({ navigation, route }) => {
  const visitId = route.params.id;
  const visit = useRow('visits', visitId).row;
  const { form, submit } = useCommandForm({
    definition: requestReschedule,
    draftKey: `reschedule:${visitId}`,
    defaultValues: { visitId, proposedStart: { date: null, time: '09:00' }, reason: '' },
    toInput: (values) => ({ ...values, proposedStart: toTimestamp(values.proposedStart) }),
    onSent: () => navigation.goBack(),
  });

  return (
    <Page
      eyebrow={visit?.hospital.name}
      title="Ask to reschedule"
      footer={<Button label="Send request" onPress={submit} />}
    >
      <FormField
        form={form}
        name="proposedStart"
        control={DateTimeField}
        label="New start"
        hint={visit && `Now planned for ${formatDateTime(visit.plannedStart)}.`}
      />
      <FormField
        form={form}
        name="reason"
        label="Reason"
        hint="The hospital can see this. The visit stays where it is until a manager approves."
        multiline
      />
    </Page>
  );
};
