export const MAX_IMPORT_ROW_COUNT = 50_000;
