/** "OAK01A", "OAK01-b", "OAK01NE" and "OAK01A2" are cores of the tree "OAK01". */
const CORE_LETTER_PATTERN = /^(.*\d)[-_.]?[A-Z]{1,2}\d?$/;

/** "367011" and "367012" are cores 1 and 2 of the tree "36701". */
const CORE_DIGIT_PATTERN = /^(.*\d\d)[-_.]?\d$/;

/** Under consecutive tree numbers, about 40% of the IDs end in 0 to 3. */
const MIN_LOW_DIGIT_SHARE = 0.8;

/** A higher mean shows that the suffix distinguishes trees, not cores. */
const MAX_MEAN_CORE_COUNT = 4;

function removeCoreSuffixes(ids: string[], pattern: RegExp): string[] {
  const treeIds = ids.map((id) => pattern.exec(id)?.[1] ?? id);
  const treeCount = new Set(treeIds).size;
  const isPlausible = treeCount > 1 && new Set(ids).size / treeCount <= MAX_MEAN_CORE_COUNT;
  return isPlausible ? treeIds : ids;
}

/**
 * The tree of each series of one file, inferred from the two ITRDB conventions for core suffixes.
 * Without a recognizable convention every series is a tree of its own.
 */
export function inferTreeIds(seriesIds: readonly string[]): string[] {
  const ids = seriesIds.map((id) => id.trim().toUpperCase());
  const numberedIds = ids.filter((id) => CORE_DIGIT_PATTERN.test(id));
  const lowDigitCount = numberedIds.filter((id) => /[0-3]$/.test(id)).length;
  const hasCoreDigits =
    numberedIds.length > ids.length / 2 &&
    lowDigitCount >= MIN_LOW_DIGIT_SHARE * numberedIds.length;
  return removeCoreSuffixes(ids, hasCoreDigits ? CORE_DIGIT_PATTERN : CORE_LETTER_PATTERN);
}
