import { CONTRACT_TYPE_LABELS, isContractEndingSoon } from '@mendward/domain';
import { formatCalendarDate } from '../../utils/format';

export const formatCoverage = (coverage) =>
  coverage ? `${CONTRACT_TYPE_LABELS[coverage.type]} to ${formatCalendarDate(coverage.endDate)}` : 'Not covered';

export const getContractPill = (contract, today) => {
  if (today < contract.startDate) return { label: `Starts ${formatCalendarDate(contract.startDate)}`, tone: 'primary' };
  const endText = formatCalendarDate(contract.endDate);
  if (today > contract.endDate) return { label: `Ended ${endText}` };
  return isContractEndingSoon(contract, today)
    ? { label: `Ends ${endText}`, tone: 'warning' }
    : { label: `Active to ${endText}`, tone: 'good' };
};
