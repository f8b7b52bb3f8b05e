const SENTENCES = {
  open: () => 'Received. Waiting for a technician.',
  assigned: (name) => `Assigned to ${name}, who has not accepted yet.`,
  accepted: (name) => `${name} has accepted the job.`,
  en_route: (name) => `${name} is on the way.`,
  on_site: (name) => `${name} has arrived.`,
  in_progress: (name) => `${name} is working on it.`,
  resolved: (name) => `${name} has finished. Waiting for the hospital to confirm.`,
  closed: () => 'This ticket is closed.',
  cancelled: () => 'This ticket was cancelled.',
};

/** Returns one plain sentence on where a ticket stands. */
export const getStatusSentence = (ticket) => {
  if (ticket.isLocalOnly) return 'Saved on this phone. The service team has not received it yet.';
  return SENTENCES[ticket.status](ticket.technician?.name);
};
