import { isManager, PRIORITY_LABELS } from '@mendward/domain';
import { AppText, Button, ConfirmButton, FormField, Notice, Page } from '../../components/common';
import { HospitalField } from '../../components/hospitals/HospitalField';
import { FaultFields } from '../../components/tickets/FaultFields';
import { TicketMachineFields } from '../../components/tickets/TicketMachineFields';
import { useFieldValue } from '../../hooks/useCommandForm';
import { useMember } from '../../hooks/useSession';
import { useTicketDraft } from '../../hooks/useTicketDraft';
import { useTicketForm } from '../../hooks/useTicketForm';

export const NewTicketScreen = ({ navigation, route }) => {
  const isLoggedByManager = isManager(useMember());
  const ticketForm = useTicketForm(route.params?.machineId ?? '', ({ ticketId }) =>
    navigation.replace('Ticket', { id: ticketId }),
  );
  const { form, submit, isAddition } = ticketForm;
  const { hasContent, selectMachine, clearDraft } = useTicketDraft(form);
  const diagnosisSummary = useFieldValue(form, 'diagnosisSummary');
  const priority = useFieldValue(form, 'priority');
  const isMachineUsable = useFieldValue(form, 'isMachineUsable');

  const changeHospital = (hospitalId) => {
    selectMachine('');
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

  const clearButton = hasContent && (
    <ConfirmButton
      variant="link"
      label="Clear"
      title="Start again?"
      message="What you wrote, and any photos with it, will be deleted."
      confirmLabel="Yes, clear it"
      onConfirm={clearDraft}
    />
  );

  return (
    <Page title={isLoggedByManager ? 'Log a ticket' : 'New ticket'} actions={clearButton} footer={footer}>
      {diagnosisSummary !== '' && <Notice tone="warning" title={diagnosisSummary} />}
      {isLoggedByManager && (
        <FormField form={form} name="hospitalId" control={HospitalField} onChange={changeHospital} />
      )}
      <TicketMachineFields {...ticketForm} onSelectMachine={selectMachine} />
      <FaultFields form={form} />
    </Page>
  );
};
