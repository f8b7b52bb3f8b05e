import { deleteHospital, HOSPITAL_HAS_OPEN_TICKETS, isUnfinished } from '@mendward/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { Columns, DeleteButton, DetailPage, IconButton, Page } from '../../components/common';
import { HospitalContracts, HospitalStaff } from '../../components/hospitals/HospitalSections';
import { HospitalSummary } from '../../components/hospitals/HospitalSummary';
import { useHospitalRows } from '../../hooks/useRows';

const HospitalDetails = ({ hospital, navigation }) => {
  const { id } = hospital;
  const openTicketCount = useHospitalRows('tickets', id).rows.filter(isUnfinished).length;
  const editHospital = () => navigation.navigate('HospitalForm', { id });

  const summary = <HospitalSummary hospital={hospital} openTicketCount={openTicketCount} onEdit={editHospital} />;
  const related = (
    <>
      <HospitalContracts hospitalId={id} />
      <HospitalStaff hospitalId={id} />
      <DeleteButton
        definition={deleteHospital}
        id={id}
        title={`Delete ${hospital.name}?`}
        blocker={openTicketCount > 0 && HOSPITAL_HAS_OPEN_TICKETS}
        message="Its machines and contracts are deleted too, and its staff lose access. Past tickets and reports are kept."
      />
    </>
  );

  return (
    <Page
      title={hospital.name}
      actions={<IconButton icon={Pencil} label="Edit hospital" onPress={editHospital} />}
      isWide
    >
      <Columns start={summary} end={related} />
    </Page>
  );
};

export const HospitalScreen = ({ navigation, route }) => (
  <DetailPage title="Hospital" collection="hospitals" id={route.params.id} hidesArchived>
    {(hospital) => <HospitalDetails hospital={hospital} navigation={navigation} />}
  </DetailPage>
);
