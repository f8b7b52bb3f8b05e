import { formatCount, isUnfinished } from '@mendward/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Hospital from 'lucide-react-native/icons/hospital';
import { useMemo } from 'react';
import { RowCard } from '../../components/common';
import { DirectoryPage } from '../../components/directory/DirectoryPage';
import { getHospitalWarningPills, HOSPITAL_PRESENTER } from '../../components/hospitals/hospitalPresenter';
import { useRowGroups } from '../../hooks/useRowGroups';
import { useRows } from '../../hooks/useRows';

const FILTERS = [
  { value: 'all', label: 'All' },
  {
    value: 'open',
    label: 'Open tickets',
    matches: (hospital) => hospital.openTicketCount > 0,
    empty: 'No hospital has an open ticket.',
  },
  {
    value: 'noPosition',
    label: 'No position',
    matches: (hospital) => hospital.lat === null,
    empty: 'Every hospital has a position.',
  },
];

const formatMachineCount = (hospital) => formatCount(hospital.machineCount, 'machine');
const getStatusPills = (hospital) => [
  hospital.openTicketCount > 0 && { label: formatCount(hospital.openTicketCount, 'open ticket'), tone: 'primary' },
  ...getHospitalWarningPills(hospital),
];

const TABLE = {
  rowNoun: 'hospital',
  getRouteName: () => 'Hospital',
  columns: [
    { title: 'Hospital', flex: 5, getCell: ({ name, address }) => ({ text: name, detail: address }) },
    { title: 'Region', flex: 2, getCell: ({ regionName }) => ({ text: regionName }) },
    {
      title: 'Contact',
      flex: 3,
      getCell: ({ contactName, contactPhone }) => ({ text: contactName, detail: contactPhone }),
    },
    { title: 'Equipment', flex: 2, getCell: (hospital) => ({ text: formatMachineCount(hospital) }) },
    { title: 'Status', flex: 3, getCell: (hospital) => ({ pills: getStatusPills(hospital) }) },
  ],
};

const useHospitalsWithCounts = () => {
  const hospitals = useRows('hospitals');
  const getMachines = useRowGroups('machines', 'hospitalId');
  const getTickets = useRowGroups('tickets', 'hospitalId');
  const rows = useMemo(
    () =>
      hospitals.rows.map((hospital) => ({
        ...hospital,
        machineCount: getMachines(hospital.id).length,
        openTicketCount: getTickets(hospital.id).filter(isUnfinished).length,
      })),
    [hospitals.rows, getMachines, getTickets],
  );
  return { ...hospitals, rows };
};

export const HospitalsScreen = ({ navigation: { navigate } }) => (
  <DirectoryPage
    title="Hospitals"
    rowNoun="hospital"
    onAdd={() => navigate('HospitalForm')}
    tools={[
      { icon: FileSpreadsheet, label: 'Import or export', onPress: () => navigate('Import', { kind: 'hospitals' }) },
    ]}
    source={useHospitalsWithCounts()}
    searchLabel="Name, address or region"
    getSearchFields={HOSPITAL_PRESENTER.getSearchFields}
    filters={FILTERS}
    empty="Add the hospitals that you look after, or import them from a spreadsheet."
    emptyIcon={Hospital}
    table={TABLE}
    renderRow={(hospital) => (
      <RowCard
        title={hospital.name}
        detail={hospital.address}
        pills={[
          hospital.regionName && { label: hospital.regionName },
          { label: formatMachineCount(hospital) },
          ...getStatusPills(hospital),
        ]}
        onPress={() => navigate('Hospital', { id: hospital.id })}
      />
    )}
  />
);
