import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

// Excel decodes a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Strings that a spreadsheet would evaluate, strip of leading zeros or round, and those that start with the
// escape character itself.
const ESCAPED_TEXT_PATTERN = /^(['=+\-@\t\r]|0\d+$|\d{12,}$|\d+e\d+$)/i;

/**
 * Formats `table`, an array of rows of cells, as CSV. A string that a spreadsheet would not keep as text gets a
 * leading apostrophe, so pass quantities as numbers. Null and undefined become empty cells.
 */
export const formatCsv = (table) =>
  `${BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: ESCAPED_TEXT_PATTERN })}\r\n`;
