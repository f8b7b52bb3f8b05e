import { createPing, isEtaDue, isPingDue, isSampleFresh } from '@mendward/domain';
import { createId } from '../../utils/createId';

const RETRY_DELAY_MS = 10_000;

/**
 * Writes the pings of one trip and requests its ETA, each when it is due. Nothing is queued: a sample that cannot be
 * sent is superseded by the next one.
 */
export const createPingSender = ({ api, clock }) => {
  let lastPing = null;
  let lastEtaAt = null;
  let retryAt = 0;
  let isSending = false;

  const sendSample = async (ticket, sample) => {
    if (isSending || clock.now() < retryAt || !isSampleFresh(sample, clock.now())) return;
    const needsEta = isEtaDue(lastEtaAt, sample);
    if (!needsEta && !isPingDue(lastPing, sample)) return;

    isSending = true;
    try {
      await api.writePing(createPing(createId(), ticket, sample));
      lastPing = sample;
      if (needsEta || ticket.etaMinutes === null) {
        await api.callFunction('requestEta', { ticketId: ticket.id });
        lastEtaAt = sample.at;
      }
    } catch {
      // No signal, or the trip has ended on the server. The ETA shows its age, so neither needs a report.
      retryAt = clock.now() + RETRY_DELAY_MS;
    } finally {
      isSending = false;
    }
  };

  return {
    sendSample,
    /** Makes the next sample due at once. */
    reset: () => {
      lastEtaAt = null;
    },
  };
};
