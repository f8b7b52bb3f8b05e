import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Hospital from 'lucide-react-native/icons/hospital';
import Plus from 'lucide-react-native/icons/plus';
import { Button, IconButton, ListPage, Row, RowCard } from '../../components/common';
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
      header={
        <Row>
          <Button
            variant="link"
            icon={FileSpreadsheet}
            label="Import or export"
            onPress={() => navigation.navigate('Import', { kind: 'hospitals' })}
          />
        </Row>
      }
      empty="Add the hospitals that you look after, or import them from a spreadsheet."
      emptyIcon={Hospital}
      emptyAction={{ label: 'Add your first hospital', onPress: addHospital }}
      renderRow={(hospital) => (
        <RowCard
          {...HOSPITAL_PRESENTER.getCardProps(hospital)}
          onPress={() => navigation.navigate('Hospital', { id: hospital.id })}
        />
      )}
    />
  );
};
