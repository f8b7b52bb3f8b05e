import { CONTRACT_TYPE_LABELS, formatCount, isContractActive, isContractEndingSoon } from '@mendward/domain';
import FileText from 'lucide-react-native/icons/file-text';
import { ContractCard } from '../../components/contracts/ContractCard';
import { formatVisitRate, getContractPills } from '../../components/contracts/contractText';
import { DirectoryPage } from '../../components/directory/DirectoryPage';
import { getMachineListProps } from '../../components/directory/machineList';
import { useContracts } from '../../hooks/useContracts';
import { useRows, useRowsById } from '../../hooks/useRows';
import { useToday } from '../../hooks/useToday';
import { useUncoveredFilter } from '../../hooks/useUncoveredFilter';

const getSearchFields = (contract) => [contract.hospitalName, CONTRACT_TYPE_LABELS[contract.type], contract.startDate];

const createTable = (today) => ({
  rowNoun: 'contract',
  getRouteName: () => 'Contract',
  columns: [
    { title: 'Hospital', flex: 5, getCell: ({ hospitalName }) => ({ text: hospitalName }) },
    { title: 'Type', flex: 3, getCell: ({ type }) => ({ text: CONTRACT_TYPE_LABELS[type] }) },
    { title: 'Covers', flex: 2, getCell: ({ machineCount }) => ({ text: formatCount(machineCount, 'machine') }) },
    { title: 'Maintenance', flex: 2, getCell: (contract) => ({ text: formatVisitRate(contract) }) },
    { title: 'Status', flex: 3, getCell: (contract) => ({ pills: getContractPills(contract, today) }) },
  ],
});

export const ContractsScreen = ({ navigation, route }) => {
  const today = useToday();
  const filters = [
    { value: 'all', label: 'All' },
    { value: 'active', label: 'Active', matches: (contract) => isContractActive(contract, today) },
    {
      value: 'ending',
      label: 'Ends within 60 days',
      matches: (contract) => isContractEndingSoon(contract, today),
      empty: 'No contract ends within 60 days.',
    },
    { ...useUncoveredFilter(), label: 'Uncovered machines' },
  ];
  const contractList = {
    source: useContracts(),
    searchLabel: 'Hospital or type',
    getSearchFields,
    table: createTable(today),
    renderRow: (contract) => <ContractCard contract={contract} showsHospital />,
  };
  const machineList = { source: useRows('machines'), ...getMachineListProps(useRowsById('hospitals')) };

  return (
    <DirectoryPage
      title="Contracts"
      rowNoun="contract"
      onAdd={() => navigation.navigate('ContractForm')}
      filters={filters}
      empty="Add a contract to record what is covered and plan its maintenance visits."
      emptyIcon={FileText}
      {...(route.params?.filter === 'uncovered' ? machineList : contractList)}
    />
  );
};
