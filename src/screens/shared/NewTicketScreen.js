import { isManager, PRIORITY_LABELS } from '@mendward/domain';
import { AppText, Button, FormField, Page } from '../../components/common';
import { HospitalField } from '../../components/hospitals/HospitalField';
import { FaultFields } from '../../components/tickets/FaultFields';
import { TicketMachineFields } from '../../components/tickets/TicketMachineFields';
import { useFieldValue } from '../../hooks/useCommandForm';
import { useMember } from '../../hooks/useSession';
import { useTicketForm } from '../../hooks/useTicketForm';

export const NewTicketScreen = ({ navigation, route }) => {
  const isLoggedByManager = isManager(useMember());
  const ticketForm = useTicketForm(route.params?.machineId ?? '', ({ ticketId }) =>
    navigation.replace('Ticket', { id: ticketId }),
  );
  const { form, submit, isAddition } = ticketForm;
  const priority = useFieldValue(form, 'priority');
  const isMachineUsable = useFieldValue(form, 'isMachineUsable');

  const changeHospital = (hospitalId) => {
    form.setFieldValue('machineId', '');
    form.setFieldValue('hospitalId', hospitalId);
  };

  // A symptom sets these two, and on a small phone their fields are below the fold.
  const footer = (
    <>
      <AppText
        variant="label"
        tone="textSecondary"
        isCentered
      >{`${PRIORITY_LABELS[priority]} priority · ${isMachineUsable ? 'can' : 'cannot'} be used`}</AppText>
      <Button label={isAddition ? 'Add to the open ticket' : 'Submit'} onPress={submit} />
    </>
  );

  return (
    <Page title={isLoggedByManager ? 'Log a ticket' : 'New ticket'} footer={footer}>
      {isLoggedByManager && (
        <FormField form={form} name="hospitalId" control={HospitalField} onChange={changeHospital} />
      )}
      <TicketMachineFields {...ticketForm} />
      <FaultFields form={form} />
    </Page>
  );
};
