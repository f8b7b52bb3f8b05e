import { saveMachine } from '@mendward/domain';
import Plus from 'lucide-react-native/icons/plus';
import {
  Button,
  Columns,
  DateField,
  DiscardGuard,
  EditPage,
  FormField,
  Notice,
  Page,
  SelectField,
} from '../../components/common';
import { HospitalFormField } from '../../components/hospitals/HospitalFormField';
import { MODEL_PRESENTER } from '../../components/machines/machinePresenters';
import { useAddRowForField } from '../../hooks/useAddedRow';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useDuplicateCheck } from '../../hooks/useDuplicateCheck';
import { useOnlyHospitalId } from '../../hooks/useOnlyHospitalId';
import { useRows, useRowsById } from '../../hooks/useRows';
import { createId } from '../../utils/createId';

const EMPTY_MACHINE = {
  serial: '',
  location: '',
  assetTag: '',
  udi: '',
  installedAt: null,
  warrantyEnd: null,
};

const MachineForm = ({ machine, navigation, hospitalId, modelId }) => {
  const models = useRows('machineModels');
  const hospital = useRowsById('hospitals').get(machine?.hospitalId);
  const onlyHospitalId = useOnlyHospitalId();
  const { form, submit } = useCommandForm({
    definition: saveMachine,
    schema: useDuplicateCheck('machines', saveMachine.schema),
    draftKey: machine ? null : `machine:${hospitalId ?? modelId ?? ''}`,
    defaultValues: machine ?? {
      ...EMPTY_MACHINE,
      hospitalId: hospitalId ?? onlyHospitalId ?? '',
      modelId: modelId ?? '',
    },
    toInput: (values) => ({ id: createId(), ...values }),
    onSent: () => navigation.goBack(),
  });
  const addModel = useAddRowForField(form, 'modelId', 'ModelForm');

  return (
    <Page
      eyebrow={hospital?.name}
      title={machine ? 'Edit machine' : 'Add a machine'}
      footer={<Button label="Save machine" onPress={submit} />}
    >
      {machine?.isProvisional && (
        <Notice
          title={`Reported as “${machine.name}”`}
          message="It was not on your list. Choose its model to complete it."
        />
      )}
      {!machine && <HospitalFormField form={form} />}
      <FormField
        form={form}
        name="modelId"
        control={SelectField}
        label="Model"
        placeholder="Choose a model"
        empty="There is no model to choose yet."
        source={models}
        presenter={MODEL_PRESENTER}
        action={{ label: 'Add a model', icon: Plus, onPress: addModel }}
      />
      <Columns
        start={<FormField form={form} name="serial" label="Serial number" kind="code" />}
        end={<FormField form={form} name="location" label="Ward or room" />}
      />
      <Columns
        start={<FormField form={form} name="assetTag" label="Asset tag" kind="code" />}
        end={
          <FormField
            form={form}
            name="udi"
            label="UDI"
            kind="code"
            hint="The unique device identifier, as printed under the maker’s barcode."
          />
        }
      />
      <Columns
        start={<FormField form={form} name="installedAt" control={DateField} label="Installed" isOptional />}
        end={<FormField form={form} name="warrantyEnd" control={DateField} label="Warranty end" isOptional />}
      />
      {machine && <DiscardGuard form={form} />}
    </Page>
  );
};

export const MachineFormScreen = ({ navigation, route: { params = {} } }) => (
  <EditPage title="Machine" collection="machines">
    {(machine) => (
      <MachineForm machine={machine} navigation={navigation} hospitalId={params.hospitalId} modelId={params.modelId} />
    )}
  </EditPage>
);
