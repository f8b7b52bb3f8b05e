const GROUP_SEPARATOR = '\u001d';
const GTIN_LENGTH = 14;
const GTIN_IDENTIFIER = '01';
const SERIAL_IDENTIFIER = '21';

// UPC-A, EAN-13 and ITF-14 hold a GTIN alone.
const BARE_GTIN = /^\d{12,14}$/;
// Scanners mark GS1 data with a symbology identifier, such as "]d2", or a leading group separator.
const GS1_MARKER = /^(\](C1|d2|Q3|e0)|\u001d)+/;
const BRACKETED_IDENTIFIER = /\((\d{2,4})\)/g;
// An element has a predefined length (GTINs, dates, the variant), or else runs to the next group separator.
const ELEMENT = /0[12]\d{14}|1[1-7]\d{6}|20\d{2}|[^\u001d]+/g;

/**
 * Parses a GS1 element string, in its bracketed or its encoded form.
 * @returns {import('./udi.js').Udi|null}
 */
export const parseGs1 = (code) => {
  const text = code.replace(/\s/g, '').replace(BRACKETED_IDENTIFIER, `${GROUP_SEPARATOR}$1`);
  if (BARE_GTIN.test(text)) return { deviceId: text.padStart(GTIN_LENGTH, '0'), serial: null };
  // Otherwise the bare serial "21456" would read as the serial "456".
  if (!GS1_MARKER.test(text) && !/^01\d{14}/.test(text)) return null;

  const elements = text.replace(GS1_MARKER, '').match(ELEMENT) ?? [];
  const getValue = (identifier) =>
    elements.find((element) => element.startsWith(identifier))?.slice(identifier.length) || null;
  const udi = { deviceId: getValue(GTIN_IDENTIFIER), serial: getValue(SERIAL_IDENTIFIER) };
  return udi.deviceId || udi.serial ? udi : null;
};

/** True when `code` could hold `serial` in an element whose group separators were dropped. */
export const mayContainSerial = (code, serial) => code.includes(SERIAL_IDENTIFIER + serial);
