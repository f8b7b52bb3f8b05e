import { countMaintenance, formatCount } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import { getCoveredMachines } from '../../hooks/useContracts';
import { useRowsById } from '../../hooks/useRows';
import { useToday } from '../../hooks/useToday';
import { formatCalendarDate } from '../../utils/format';
import { Card, DetailList, PickerSheet, PillRow, SheetButton } from '../common';
import { MACHINE_PRESENTER } from '../machines/machinePresenters';
import { formatVisitRate, getContractPills } from './contractText';

/** A contract's terms and progress. `visits` is the source of its visits. */
export const ContractSummary = ({ contract, visits }) => {
  const navigation = useNavigation();
  const today = useToday();
  const machines = getCoveredMachines(contract, useRowsById('machines'));
  const { servicedCount, dueCount } = countMaintenance(visits.rows, today);

  const renderMachinesSheet = (onClose) => (
    <PickerSheet
      title="Machines covered"
      source={{ rows: machines }}
      presenter={MACHINE_PRESENTER}
      onSelect={(machine) => navigation.navigate('Machine', { id: machine.id })}
      onClose={onClose}
    />
  );
  return (
    <Card gap="md">
      <PillRow pills={getContractPills(contract, today)} />
      <DetailList
        items={{
          'First day': formatCalendarDate(contract.startDate),
          'Last day': formatCalendarDate(contract.endDate),
          Maintenance: formatVisitRate(contract),
          'Machines serviced':
            !visits.isLoading && (dueCount === 0 ? 'None due yet' : `${servicedCount} of ${dueCount} due so far`),
        }}
      />
      <SheetButton
        variant="secondary"
        label={`${formatCount(machines.length, 'machine')} covered`}
        renderSheet={renderMachinesSheet}
      />
    </Card>
  );
};
