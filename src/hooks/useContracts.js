import { useMemo } from 'react';
import { useHospitalRows, useRowsById } from './useRows';

/** Returns the machines that `contract` covers. Its `machineIds` also name those since moved or deleted. */
export const getCoveredMachines = (contract, machinesById) =>
  contract.machineIds.map((id) => machinesById.get(id)).filter((machine) => machine && !machine.isArchived);

/** Returns a source of the contracts of one hospital, or of all, each with `hospitalName` and `machineCount`. */
export const useContracts = (hospitalId) => {
  const contracts = useHospitalRows('contracts', hospitalId);
  const hospitalsById = useRowsById('hospitals');
  const machinesById = useRowsById('machines');
  const rows = useMemo(
    () =>
      contracts.rows.map((contract) => ({
        ...contract,
        hospitalName: hospitalsById.get(contract.hospitalId)?.name,
        machineCount: getCoveredMachines(contract, machinesById).length,
      })),
    [contracts.rows, hospitalsById, machinesById],
  );
  return { ...contracts, rows };
};
