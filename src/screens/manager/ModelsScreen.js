import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton, ListPage, RowCard } from '../../components/common';
import { MODEL_PRESENTER } from '../../components/machines/machinePresenters';
import { useRows } from '../../hooks/useRows';

export const ModelsScreen = ({ navigation }) => (
  <ListPage
    title="Models"
    actions={<IconButton icon={Plus} label="Add model" onPress={() => navigation.navigate('ModelForm')} />}
    source={useRows('machineModels')}
    searchLabel="Manufacturer, name or kind"
    getSearchFields={MODEL_PRESENTER.getSearchFields}
    empty="Add a model here, or import machines to create theirs."
    emptyIcon={Boxes}
    renderRow={(model) => (
      <RowCard
        {...MODEL_PRESENTER.getCardProps(model)}
        onPress={() => navigation.navigate('Model', { id: model.id })}
      />
    )}
  />
);
