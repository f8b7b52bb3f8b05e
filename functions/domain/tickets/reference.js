// Crockford's base 32 omits I, L, O and U, which are misread or misheard.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Derives a reference that can be read over the phone, such as "7KD-4QM", from the first 30 bits of a UUID. */
export const getTicketReference = (ticketId) => {
  const digits = (parseInt(ticketId.slice(0, 8), 16) >>> 2).toString(32).padStart(6, '0');
  const characters = [...digits].map((digit) => ALPHABET[parseInt(digit, 32)]).join('');
  return `${characters.slice(0, 3)}-${characters.slice(3)}`;
};

/** Reads a reference as people type one that they heard: any case or spacing, O for 0, and I or L for 1. */
export const parseTicketReference = (text) => {
  const characters = text
    .toUpperCase()
    .replace(/[\s#-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return new RegExp(`^[${ALPHABET}]{6}$`).test(characters) ? `${characters.slice(0, 3)}-${characters.slice(3)}` : null;
};
