import { inviteMember } from '@mendward/domain';
import { Button, FormField, Page } from '../../components/common';
import { AccessFields } from '../../components/team/AccessFields';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useDuplicateCheck } from '../../hooks/useDuplicateCheck';
import { useOnlyHospitalId } from '../../hooks/useOnlyHospitalId';
import { createId } from '../../utils/createId';

export const InviteScreen = ({ navigation, route }) => {
  const { hospitalId, role } = route.params ?? {};
  const onlyHospitalId = useOnlyHospitalId();
  const { form, submit } = useCommandForm({
    definition: inviteMember,
    schema: useDuplicateCheck('invites', useDuplicateCheck('memberships', inviteMember.schema)),
    draftKey: `invite:${hospitalId ?? role ?? ''}`,
    defaultValues: {
      email: '',
      displayName: '',
      phone: '',
      role: role ?? 'staff',
      hospitalId: hospitalId ?? onlyHospitalId,
      regionNames: [],
    },
    toInput: (values) => ({ ...values, id: createId() }),
    onSent: () => navigation.goBack(),
  });

  return (
    <Page title="Invite someone" footer={<Button label="Send invitation" onPress={submit} />}>
      <FormField form={form} name="displayName" label="Name" kind="name" />
      <FormField form={form} name="email" label="E-mail" kind="email" />
      <FormField
        form={form}
        name="phone"
        label="Phone"
        kind="phone"
        hint="Hospitals can call a technician on this number."
      />
      <AccessFields form={form} />
    </Page>
  );
};
