/** Callers compare a file's size with this before they read it. */
export const MAXIMUM_FILE_SIZE_BYTES = 16 * 1024 * 1024;
export const MAXIMUM_SERIES_COUNT = 5_000;
/** Years range from -MAXIMUM_ABSOLUTE_YEAR to MAXIMUM_ABSOLUTE_YEAR. */
export const MAXIMUM_ABSOLUTE_YEAR = 9_999;
