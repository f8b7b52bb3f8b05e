import { isUnfinished } from '@mendward/domain';
import { getHoldSentence } from '../tickets/statusSentence';

const SENTENCES = {
  open: 'This job is on offer to you.',
  assigned: 'Dispatch assigned this job to you.',
  accepted: 'This job is yours.',
  en_route: 'You are on the way.',
  on_site: 'You are on site.',
  in_progress: 'You are working on it.',
  resolved: 'Finished. The hospital will confirm.',
  closed: 'This job is closed.',
  cancelled: 'This job was cancelled.',
};

/** Returns where a job stands for its technician, as a `headline` and an optional `note`. */
export const describeJobStatus = (ticket, isClaimUnconfirmed) => {
  if (isClaimUnconfirmed)
    return { headline: 'Not yours yet.', note: 'Someone else may take it before your answer is sent.' };
  if (ticket.decline && isUnfinished(ticket))
    return { headline: 'You handed this job back.', note: 'It stays in your list until dispatch reassigns it.' };
  return { headline: getHoldSentence(ticket) ?? SENTENCES[ticket.status] };
};
