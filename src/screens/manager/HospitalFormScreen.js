import { hospitalFormSchema, saveHospital } from '@mendward/domain';
import { Button, Columns, DiscardGuard, EditPage, FormField, Page } from '../../components/common';
import { PositionField } from '../../components/hospitals/PositionField';
import { RegionField } from '../../components/hospitals/RegionField';
import { useReturnWithRow } from '../../hooks/useAddedRow';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useDuplicateCheck } from '../../hooks/useDuplicateCheck';
import { createId } from '../../utils/createId';
import { formatPosition } from '../../utils/format';

const EMPTY_HOSPITAL = { name: '', address: '', position: '', regionName: '', contactName: '', contactPhone: '' };

const HospitalForm = ({ hospital }) => {
  const { form, submit } = useCommandForm({
    definition: saveHospital,
    schema: useDuplicateCheck('hospitals', hospitalFormSchema),
    draftKey: hospital ? null : 'hospital',
    defaultValues: hospital ? { ...hospital, position: formatPosition(hospital) } : EMPTY_HOSPITAL,
    toInput: (values) => ({ id: createId(), ...values }),
    onSent: useReturnWithRow(),
  });

  return (
    <Page
      title={hospital ? 'Edit hospital' : 'Add a hospital'}
      footer={<Button label="Save hospital" onPress={submit} />}
    >
      <FormField form={form} name="name" label="Name" kind="name" />
      <FormField form={form} name="address" label="Address" />
      <Columns
        start={<FormField form={form} name="position" control={PositionField} />}
        end={<FormField form={form} name="regionName" control={RegionField} />}
      />
      <Columns
        start={<FormField form={form} name="contactName" label="Contact name" kind="name" />}
        end={<FormField form={form} name="contactPhone" label="Contact phone" kind="phone" />}
      />
      {hospital && <DiscardGuard form={form} />}
    </Page>
  );
};

export const HospitalFormScreen = () => (
  <EditPage title="Hospital" collection="hospitals">
    {(hospital) => <HospitalForm hospital={hospital} />}
  </EditPage>
);
