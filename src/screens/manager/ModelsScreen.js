import { formatCount, getModelName } from '@mendward/domain';
import Boxes from 'lucide-react-native/icons/boxes';
import { RowCard } from '../../components/common';
import { DirectoryPage } from '../../components/directory/DirectoryPage';
import { MODEL_PRESENTER } from '../../components/machines/machinePresenters';
import { PENDING_PILL } from '../../components/tickets/ticketPills';
import { useRowGroups } from '../../hooks/useRowGroups';
import { useRows } from '../../hooks/useRows';
import { joinDetails } from '../../utils/format';

const getPills = (model) => [
  model.guideId ? { label: 'Has a guide', tone: 'good' } : { label: 'No guide' },
  model.isPending && PENDING_PILL,
];

export const ModelsScreen = ({ navigation: { navigate } }) => {
  const getMachines = useRowGroups('machines', 'modelId');
  const formatMachineCount = (model) => formatCount(getMachines(model.id).length, 'machine');
  const columns = [
    { title: 'Model', flex: 2, getCell: (model) => ({ text: getModelName(model) }) },
    { title: 'Kind of device', flex: 2, getCell: ({ kind }) => ({ text: kind }) },
    { title: 'Installed', flex: 1, getCell: (model) => ({ text: formatMachineCount(model) }) },
    { title: 'Self-diagnosis', flex: 1, getCell: (model) => ({ pills: getPills(model) }) },
  ];

  return (
    <DirectoryPage
      title="Models"
      rowNoun="model"
      onAdd={() => navigate('ModelForm')}
      source={useRows('machineModels')}
      searchLabel="Maker, name or kind"
      getSearchFields={MODEL_PRESENTER.getSearchFields}
      empty="Add a model here, or import machines to create theirs."
      emptyIcon={Boxes}
      table={{ columns, rowNoun: 'model', getRouteName: () => 'Model' }}
      renderRow={(model) => (
        <RowCard
          title={getModelName(model)}
          detail={joinDetails(model.kind, formatMachineCount(model))}
          pills={getPills(model)}
          onPress={() => navigate('Model', { id: model.id })}
        />
      )}
    />
  );
};
