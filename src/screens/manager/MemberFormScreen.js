import { updateMember } from '@mendward/domain';
import { Button, DetailPage, DiscardGuard, FormField, Page } from '../../components/common';
import { AccessFields } from '../../components/team/AccessFields';
import { useCommandForm } from '../../hooks/useCommandForm';

const MemberForm = ({ member, navigation }) => {
  const { form, submit } = useCommandForm({
    definition: updateMember,
    defaultValues: member,
    onSent: () => navigation.goBack(),
  });
  return (
    <Page eyebrow={member.email} title="Edit member" footer={<Button label="Save member" onPress={submit} />}>
      <FormField form={form} name="displayName" label="Name" kind="name" />
      <FormField form={form} name="phone" label="Phone" kind="phone" />
      <AccessFields form={form} />
      <DiscardGuard form={form} />
    </Page>
  );
};

export const MemberFormScreen = ({ navigation, route }) => (
  <DetailPage title="Edit member" collection="memberships" id={route.params.id}>
    {(member) => <MemberForm member={member} navigation={navigation} />}
  </DetailPage>
);
