const CHECK_CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%';

// An optional symbology identifier, then the data, which the human-readable form wraps in asterisks.
const ENVELOPE = /^(?:\][A-Z]\d)?\*?(\+[0-9A-Z\-. $/+%]+)\*?$/;
// The labeler and the product, then the unit of measure.
const PRIMARY_SEGMENT = /^([A-Z][0-9A-Z]{4,21})\d$/;
// "$+" precedes a serial, and "$$+" an expiry date and a serial. The date's first digit gives its format.
const SERIAL_SEGMENT = /^(?:\$\+|\$\$\+(?:[01]\d{3}|[23]\d{6}|4\d{8}|5\d{5}|6\d{7}|7)|S)(.+)$/;

const computeCheckCharacter = (data) => {
  const sum = [...data].reduce((total, character) => total + CHECK_CHARACTERS.indexOf(character), 0);
  return CHECK_CHARACTERS[sum % CHECK_CHARACTERS.length];
};

// A stored UDI may lack its check character: it is often left out when typed, and trimmed when it is a space.
const removeCheckCharacter = (data) =>
  computeCheckCharacter(data.slice(0, -1)) === data.at(-1) ? data.slice(0, -1) : data;

const findSerial = (segments) => segments.map((segment) => SERIAL_SEGMENT.exec(segment)?.[1]).find(Boolean) ?? null;

/**
 * Parses an HIBCC primary, secondary or concatenated data structure.
 * @returns {import('./udi.js').Udi|null}
 */
export const parseHibcc = (code) => {
  const data = ENVELOPE.exec(code.toUpperCase())?.[1];
  if (!data) return null;

  const body = removeCheckCharacter(data).slice(1);
  if (body.startsWith('$')) {
    // A secondary structure in a barcode of its own ends with a character that links it to the primary.
    const serial = findSerial(body.slice(0, -1).split('/'));
    return serial ? { deviceId: null, serial } : null;
  }
  const [primarySegment, ...secondarySegments] = body.split('/');
  const deviceId = PRIMARY_SEGMENT.exec(primarySegment)?.[1];
  return deviceId ? { deviceId, serial: findSerial(secondarySegments) } : null;
};
