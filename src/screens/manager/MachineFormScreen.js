import { saveMachine } from '@mendward/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { Button, DateField, DiscardGuard, EditPage, FormField, Page, SelectField } from '../../components/common';
import { HospitalField } from '../../components/hospitals/HospitalField';
import { MODEL_PRESENTER } from '../../components/machines/machinePresenters';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useRows } from '../../hooks/useRows';
import { createId } from '../../utils/createId';

const EMPTY_MACHINE = {
  modelId: '',
  serial: '',
  location: '',
  assetTag: '',
  udi: '',
  installedAt: null,
  warrantyEnd: null,
};

const MachineForm = ({ machine, navigation, hospitalId = '', addedModelId }) => {
  const models = useRows('machineModels');
  const { form, submit } = useCommandForm({
    definition: saveMachine,
    draftKey: machine ? null : `machine:${hospitalId}`,
    defaultValues: machine ?? { ...EMPTY_MACHINE, hospitalId },
    toInput: (values) => ({ id: createId(), ...values }),
    onSent: () => navigation.goBack(),
  });

  useEffect(() => {
    if (addedModelId) form.setFieldValue('modelId', addedModelId);
  }, [form, addedModelId]);

  const addModelAction = { label: 'Add a model', icon: Plus, onPress: () => navigation.navigate('ModelForm') };
  return (
    <Page title={machine ? 'Edit machine' : 'Add a machine'} footer={<Button label="Save machine" onPress={submit} />}>
      {!machine && <FormField form={form} name="hospitalId" control={HospitalField} />}
      <FormField
        form={form}
        name="modelId"
        control={SelectField}
        label="Model"
        placeholder="Choose a model"
        empty="No model matches. Add it above."
        source={models}
        presenter={MODEL_PRESENTER}
        action={addModelAction}
      />
      <FormField form={form} name="serial" label="Serial number" kind="code" />
      <FormField form={form} name="location" label="Ward or room" />
      <FormField form={form} name="assetTag" label="Asset tag" kind="code" />
      <FormField
        form={form}
        name="udi"
        label="UDI"
        kind="code"
        hint="The unique device identifier, as printed under the maker’s barcode."
      />
      <FormField form={form} name="installedAt" control={DateField} label="Installed" isOptional />
      <FormField form={form} name="warrantyEnd" control={DateField} label="Warranty end" isOptional />
      {machine && <DiscardGuard form={form} />}
    </Page>
  );
};

export const MachineFormScreen = ({ navigation, route }) => (
  <EditPage title="Machine" collection="machines">
    {(machine) => (
      <MachineForm
        machine={machine}
        navigation={navigation}
        hospitalId={route.params?.hospitalId}
        addedModelId={route.params?.addedModelId}
      />
    )}
  </EditPage>
);
