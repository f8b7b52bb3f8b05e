import { getContractedMachineIds, isUnderWarranty } from '@mendward/domain';
import { useMemo } from 'react';
import { useRows } from './useRows';
import { useToday } from './useToday';

/** Returns the list filter for machines in service that have neither a contract nor a warranty today. */
export const useUncoveredFilter = () => {
  const contracts = useRows('contracts').rows;
  const today = useToday();

  return useMemo(() => {
    const contractedIds = getContractedMachineIds(contracts, today);
    const matches = (machine) =>
      machine.status !== 'retired' && !contractedIds.has(machine.id) && !isUnderWarranty(machine, today);
    return { value: 'uncovered', label: 'Uncovered', matches, empty: 'Every machine in service is covered.' };
  }, [contracts, today]);
};
