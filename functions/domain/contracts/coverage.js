import { shiftDate } from '../common/time.js';

const ENDING_SOON_DAYS = 60;

// From the widest cover to the narrowest.
export const CONTRACT_TYPE_LABELS = { CMC: 'Comprehensive (CMC)', warranty: 'Warranty', AMC: 'Maintenance (AMC)' };
export const CONTRACT_TYPES = Object.keys(CONTRACT_TYPE_LABELS);

/** True when the contract is in force on `date`. The end date is inclusive. */
export const isContractActive = (contract, date) =>
  !contract.isArchived && contract.startDate <= date && date <= contract.endDate;

/** True when the contract is in force today and ends within 60 days. */
export const isContractEndingSoon = (contract, today) =>
  isContractActive(contract, today) && contract.endDate <= shiftDate(today, ENDING_SOON_DAYS);

/** Returns the ids of the machines that one of `contracts` covers on `date`. */
export const getContractedMachineIds = (contracts, date) =>
  new Set(contracts.filter((contract) => isContractActive(contract, date)).flatMap((contract) => contract.machineIds));

/** True when the maker's warranty covers the machine on `date`. */
export const isUnderWarranty = (machine, date) => machine.warrantyEnd !== null && date <= machine.warrantyEnd;

/** Returns the widest cover that a machine has on `date`, as `{ type, endDate }`, or null. */
export const getCoverage = (machine, contracts, date) => {
  const covers = contracts
    .filter((contract) => isContractActive(contract, date) && contract.machineIds.includes(machine.id))
    .map(({ type, endDate }) => ({ type, endDate }));
  if (isUnderWarranty(machine, date)) covers.push({ type: 'warranty', endDate: machine.warrantyEnd });
  return (
    covers.sort((first, second) => CONTRACT_TYPES.indexOf(first.type) - CONTRACT_TYPES.indexOf(second.type))[0] ?? null
  );
};
