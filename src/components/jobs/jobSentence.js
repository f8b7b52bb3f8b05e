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

/** Returns one plain sentence on where a job stands, for its technician. */
export const getJobSentence = (ticket) => getHoldSentence(ticket) ?? SENTENCES[ticket.status];
