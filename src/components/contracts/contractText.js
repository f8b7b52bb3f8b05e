import { CONTRACT_TYPE_LABELS, formatCount, isContractEndingSoon } from '@mendward/domain';
import { formatCalendarDate } from '../../utils/format';
import { PENDING_PILL } from '../tickets/ticketPills';

export const formatCoverage = (coverage) =>
  coverage ? `${CONTRACT_TYPE_LABELS[coverage.type]} to ${formatCalendarDate(coverage.endDate)}` : 'Not covered';

export const formatVisitRate = ({ visitsPerYear }) =>
  visitsPerYear === 0 ? 'No visits' : `${formatCount(visitsPerYear, 'visit')} a year`;

const getTermPill = (contract, today) => {
  if (today < contract.startDate) return { label: `Starts ${formatCalendarDate(contract.startDate)}`, tone: 'primary' };
  const endText = formatCalendarDate(contract.endDate);
  if (today > contract.endDate) return { label: `Ended ${endText}` };
  return isContractEndingSoon(contract, today)
    ? { label: `Ends ${endText}`, tone: 'warning' }
    : { label: `Active to ${endText}`, tone: 'good' };
};

export const getContractPills = (contract, today) => [getTermPill(contract, today), contract.isPending && PENDING_PILL];
