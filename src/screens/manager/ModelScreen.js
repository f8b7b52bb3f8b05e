import { deleteModel, formatCount, getModelName, MODEL_IN_USE } from '@mendward/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Card, DeleteButton, DetailList, DetailPage, IconButton, Page, RowCard, Stack } from '../../components/common';
import { useRows } from '../../hooks/useRows';

const ModelDetails = ({ model, navigation: { navigate } }) => {
  const { id } = model;
  const machines = useRows('machines').rows.filter((machine) => machine.modelId === id);
  const hospitalCount = new Set(machines.map((machine) => machine.hospitalId)).size;

  return (
    <Page
      title={getModelName(model)}
      actions={<IconButton icon={Pencil} label="Edit model" onPress={() => navigate('ModelForm', { id })} />}
    >
      <Stack gap="sm">
        <Card>
          <DetailList
            items={{ Manufacturer: model.manufacturer, Model: model.modelName, 'Kind of device': model.kind }}
          />
        </Card>
        <RowCard
          icon={Stethoscope}
          title={formatCount(machines.length, 'machine')}
          detail={hospitalCount > 0 && `Installed at ${formatCount(hospitalCount, 'hospital')}`}
          onPress={() => navigate('ModelMachines', { modelId: id })}
        />
        <RowCard
          icon={ListChecks}
          title={model.guideId ? 'Edit the self-diagnosis guide' : 'Write a self-diagnosis guide'}
          detail="Yes-or-no checks that staff try before they report a fault."
          onPress={() => navigate('GuideEditor', { id })}
        />
      </Stack>
      <DeleteButton
        definition={deleteModel}
        id={id}
        blocker={machines.length > 0 && MODEL_IN_USE}
        message="It can no longer be chosen for a machine."
      />
    </Page>
  );
};

export const ModelScreen = ({ navigation, route }) => (
  <DetailPage title="Model" collection="machineModels" id={route.params.id} hidesArchived>
    {(model) => <ModelDetails model={model} navigation={navigation} />}
  </DetailPage>
);
