import Hospital from 'lucide-react-native/icons/hospital';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton, ListPage, RowCard } from '../../components/common';
import { HOSPITAL_PRESENTER } from '../../components/hospitals/hospitalPresenter';
import { useRows } from '../../hooks/useRows';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'noPosition', label: 'No position', matches: (hospital) => hospital.lat === null },
];

export const HospitalsScreen = ({ navigation }) => {
  const addHospital = () => navigation.navigate('HospitalForm');
  return (
    <ListPage
      title="Hospitals"
      actions={<IconButton icon={Plus} label="Add hospital" onPress={addHospital} />}
      source={useRows('hospitals')}
      searchLabel="Name, address or region"
      getSearchFields={HOSPITAL_PRESENTER.getSearchFields}
      filters={FILTERS}
      empty="Add the hospitals that you look after."
      emptyIcon={Hospital}
      emptyAction={{ label: 'Add your first hospital', onPress: addHospital }}
      renderRow={(hospital) => (
        <RowCard
          {...HOSPITAL_PRESENTER.getCardProps(hospital)}
          onPress={() => navigation.navigate('HospitalForm', { id: hospital.id })}
        />
      )}
    />
  );
};
