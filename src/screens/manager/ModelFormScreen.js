import { saveModel } from '@mendward/domain';
import { Button, DiscardGuard, EditPage, FormField, Page } from '../../components/common';
import { useCommandForm } from '../../hooks/useCommandForm';
import { createId } from '../../utils/createId';

const ModelForm = ({ model, navigation }) => {
  const returnWithModel = ({ id }) => {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute.name === 'MachineForm')
      navigation.popTo('MachineForm', { ...previousRoute.params, addedModelId: id });
    else navigation.goBack();
  };
  const { form, submit } = useCommandForm({
    definition: saveModel,
    draftKey: model ? null : 'model',
    defaultValues: model ?? { manufacturer: '', modelName: '', kind: '' },
    toInput: (values) => ({ id: createId(), ...values }),
    onSent: returnWithModel,
  });

  return (
    <Page title={model ? 'Edit model' : 'Add a model'} footer={<Button label="Save model" onPress={submit} />}>
      <FormField form={form} name="manufacturer" label="Manufacturer" kind="name" />
      <FormField form={form} name="modelName" label="Model name" kind="name" />
      <FormField form={form} name="kind" label="Kind of device" placeholder="Infusion pump" />
      {model && <DiscardGuard form={form} />}
    </Page>
  );
};

export const ModelFormScreen = ({ navigation }) => (
  <EditPage title="Model" collection="machineModels">
    {(model) => <ModelForm model={model} navigation={navigation} />}
  </EditPage>
);
