import { hasUnfinishedTickets, MACHINE_HAS_OPEN_TICKETS, moveMachine } from '@mendward/domain';
import { Button, DetailPage, FormField, Notice, Page } from '../../components/common';
import { HospitalFormField } from '../../components/hospitals/HospitalFormField';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useRows } from '../../hooks/useRows';
import { createId } from '../../utils/createId';

const MoveForm = ({ machine, navigation }) => {
  const isBlocked = hasUnfinishedTickets(machine);
  const hospitals = useRows('hospitals');
  const { form, submit } = useCommandForm({
    definition: moveMachine,
    defaultValues: { id: machine.id, hospitalId: '', location: '' },
    toInput: (values) => ({ ...values, newId: createId() }),
    onSent: ({ newId }) => {
      navigation.popToTop();
      navigation.navigate('Machine', { id: newId });
    },
  });

  return (
    <Page
      eyebrow={machine.name}
      title="Move to another hospital"
      footer={<Button label="Move machine" disabled={isBlocked} onPress={submit} />}
    >
      {isBlocked && (
        <Notice tone="warning" title="It cannot move yet" message={MACHINE_HAS_OPEN_TICKETS.refusal.message} />
      )}
      <HospitalFormField
        form={form}
        source={{ ...hospitals, rows: hospitals.rows.filter(({ id }) => id !== machine.hospitalId) }}
        hint="Its label keeps working. Its history and contracts stay with the old hospital."
      />
      <FormField form={form} name="location" label="Ward or room" />
    </Page>
  );
};

export const MoveMachineScreen = ({ navigation, route }) => (
  <DetailPage title="Move machine" collection="machines" id={route.params.id} hidesArchived>
    {(machine) => <MoveForm machine={machine} navigation={navigation} />}
  </DetailPage>
);
