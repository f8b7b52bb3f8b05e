import { CONTRACT_TYPE_LABELS, isContractActive, isContractEndingSoon } from '@mendward/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { IconButton, ListPage } from '../../components/common';
import { ContractCard } from '../../components/contracts/ContractCard';
import { MachineCard } from '../../components/machines/MachineCard';
import { MACHINE_PRESENTER } from '../../components/machines/machinePresenters';
import { useRows, useRowsById } from '../../hooks/useRows';
import { useToday } from '../../hooks/useToday';
import { useUncoveredFilter } from '../../hooks/useUncoveredFilter';

const getSearchFields = (contract) => [contract.hospitalName, CONTRACT_TYPE_LABELS[contract.type]];

export const ContractsScreen = ({ navigation, route }) => {
  const today = useToday();
  const contracts = useRows('contracts');
  const machines = useRows('machines');
  const hospitalsById = useRowsById('hospitals');
  const rows = useMemo(
    () =>
      contracts.rows.map((contract) => ({ ...contract, hospitalName: hospitalsById.get(contract.hospitalId)?.name })),
    [contracts.rows, hospitalsById],
  );

  const filters = [
    { value: 'all', label: 'All' },
    { value: 'ending', label: 'Ends within 60 days', matches: (contract) => isContractEndingSoon(contract, today) },
    { ...useUncoveredFilter(), label: 'Uncovered machines' },
    { value: 'active', label: 'Active', matches: (contract) => isContractActive(contract, today) },
  ];
  const contractList = {
    source: { ...contracts, rows },
    searchLabel: 'Hospital or type',
    getSearchFields,
    renderRow: (contract) => <ContractCard contract={contract} />,
  };
  const machineList = {
    source: machines,
    searchLabel: 'Name, serial, tag or ward',
    getSearchFields: MACHINE_PRESENTER.getSearchFields,
    renderRow: (machine) => (
      <MachineCard machine={machine} hospitalName={hospitalsById.get(machine.hospitalId)?.name} />
    ),
  };

  return (
    <ListPage
      title="Contracts"
      actions={<IconButton icon={Plus} label="Add contract" onPress={() => navigation.navigate('ContractForm')} />}
      filters={filters}
      empty="Add a contract to record what is covered and plan its maintenance visits."
      emptyIcon={FileText}
      {...(route.params?.filter === 'uncovered' ? machineList : contractList)}
    />
  );
};
