// Crockford's base 32 omits I, L, O and U, which are misread or misheard.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Derives a reference that can be read over the phone, such as "7KD-4QM", from the first 30 bits of a UUID. */
export const getTicketReference = (ticketId) => {
  const digits = (parseInt(ticketId.slice(0, 8), 16) >>> 2).toString(32).padStart(6, '0');
  const characters = [...digits].map((digit) => ALPHABET[parseInt(digit, 32)]).join('');
  return `${characters.slice(0, 3)}-${characters.slice(3)}`;
};
