import { saveModel } from '@mendward/domain';
import { Button, DiscardGuard, EditPage, FormField, Page } from '../../components/common';
import { useReturnWithRow } from '../../hooks/useAddedRow';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useDuplicateCheck } from '../../hooks/useDuplicateCheck';
import { createId } from '../../utils/createId';

const ModelForm = ({ model }) => {
  const { form, submit } = useCommandForm({
    definition: saveModel,
    schema: useDuplicateCheck('machineModels', saveModel.schema),
    draftKey: model ? null : 'model',
    defaultValues: model ?? { manufacturer: '', modelName: '', kind: '' },
    toInput: (values) => ({ id: createId(), ...values }),
    onSent: useReturnWithRow(),
  });

  return (
    <Page title={model ? 'Edit model' : 'Add a model'} footer={<Button label="Save model" onPress={submit} />}>
      <FormField form={form} name="manufacturer" label="Manufacturer" kind="name" />
      <FormField form={form} name="modelName" label="Model name" kind="name" />
      <FormField
        form={form}
        name="kind"
        label="Kind of device"
        hint="What staff call it, such as infusion pump or ventilator."
      />
      {model && <DiscardGuard form={form} />}
    </Page>
  );
};

export const ModelFormScreen = () => (
  <EditPage title="Model" collection="machineModels">
    {(model) => <ModelForm model={model} />}
  </EditPage>
);
