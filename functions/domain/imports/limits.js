import { refuse } from '../commands/definition.js';
import { formatCount } from '../common/text.js';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;

/** The header must be among this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export const FILE_TOO_LARGE = refuse(
  'file_too_large',
  `This file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it, and import each part.`,
);
export const TOO_MANY_ROWS = refuse(
  'too_many_rows',
  `This file has more than ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')}. Split it, and import each part.`,
);
