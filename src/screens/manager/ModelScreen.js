import { deleteModel, formatCount, getModelName, MODEL_IN_USE } from '@mendward/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { Card, DeleteButton, DetailList, DetailPage, IconButton, Page, RowCard } from '../../components/common';
import { useRows } from '../../hooks/useRows';

export const ModelScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const machineCount = useRows('machines').rows.filter((machine) => machine.modelId === id).length;

  return (
    <DetailPage title="Model" collection="machineModels" id={id}>
      {(model) => (
        <Page
          title={getModelName(model)}
          actions={
            <IconButton icon={Pencil} label="Edit model" onPress={() => navigation.navigate('ModelForm', { id })} />
          }
        >
          <Card>
            <DetailList
              items={{
                Manufacturer: model.manufacturer,
                Model: model.modelName,
                'Kind of device': model.kind,
                Installed: formatCount(machineCount, 'machine'),
              }}
            />
          </Card>
          <RowCard
            icon={ListChecks}
            title={model.guideId ? 'Edit the self-diagnosis guide' : 'Write a self-diagnosis guide'}
            detail="Yes-or-no checks that staff try before they report a fault."
            onPress={() => navigation.navigate('GuideEditor', { id })}
          />
          <DeleteButton
            definition={deleteModel}
            id={id}
            blocker={machineCount > 0 && MODEL_IN_USE}
            message="It can no longer be chosen for a machine."
          />
        </Page>
      )}
    </DetailPage>
  );
};
