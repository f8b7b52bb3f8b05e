import { hospitalFormSchema, saveHospital } from '@mendward/domain';
import { Button, DiscardGuard, EditPage, FormField, Page } from '../../components/common';
import { PositionField } from '../../components/hospitals/PositionField';
import { useCommandForm } from '../../hooks/useCommandForm';
import { createId } from '../../utils/createId';
import { formatPosition } from '../../utils/format';

const EMPTY_HOSPITAL = { name: '', address: '', position: '', regionName: '', contactName: '', contactPhone: '' };

const HospitalForm = ({ hospital, navigation }) => {
  const { form, submit } = useCommandForm({
    definition: saveHospital,
    schema: hospitalFormSchema,
    draftKey: hospital ? null : 'hospital',
    defaultValues: hospital ? { ...hospital, position: formatPosition(hospital) } : EMPTY_HOSPITAL,
    toInput: (values) => ({ id: createId(), ...values }),
    onSent: () => navigation.goBack(),
  });

  return (
    <Page
      title={hospital ? 'Edit hospital' : 'Add a hospital'}
      footer={<Button label="Save hospital" onPress={submit} />}
    >
      <FormField form={form} name="name" label="Name" kind="name" />
      <FormField form={form} name="address" label="Address" />
      <FormField form={form} name="position" control={PositionField} />
      <FormField
        form={form}
        name="regionName"
        label="Region"
        kind="name"
        hint="Its tickets are offered to this region’s technicians. Leave it empty to offer them to all."
      />
      <FormField form={form} name="contactName" label="Contact name" kind="name" />
      <FormField form={form} name="contactPhone" label="Contact phone" kind="phone" />
      {hospital && <DiscardGuard form={form} />}
    </Page>
  );
};

export const HospitalFormScreen = ({ navigation }) => (
  <EditPage title="Hospital" collection="hospitals">
    {(hospital) => <HospitalForm hospital={hospital} navigation={navigation} />}
  </EditPage>
);
