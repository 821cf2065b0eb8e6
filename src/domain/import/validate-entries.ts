import { hasEnoughRings, type ImportEntry } from './import-entries';

export type EntryError =
  | 'tooFewRings'
  | 'missingSampleId'
  | 'duplicateSampleId'
  | 'repeatedSampleId'
  | 'missingSpecies'
  | 'missingUnit';

function findEntryError(
  entry: ImportEntry,
  existingSampleIds: ReadonlySet<string>,
  earlierSampleIds: ReadonlySet<string>,
): EntryError | null {
  const sampleId = entry.sampleId.trim();
  if (!hasEnoughRings(entry)) return 'tooFewRings';
  if (sampleId === '') return 'missingSampleId';
  if (existingSampleIds.has(sampleId)) return 'duplicateSampleId';
  if (earlierSampleIds.has(sampleId)) return 'repeatedSampleId';
  if (entry.unit === null) return 'missingUnit';
  return entry.species.trim() === '' ? 'missingSpecies' : null;
}

/** The first error of each entry, aligned with `entries`. An unselected entry has none. */
export function validateEntries(
  entries: readonly ImportEntry[],
  existingSampleIds: ReadonlySet<string>,
): (EntryError | null)[] {
  const earlierSampleIds = new Set<string>();
  return entries.map((entry) => {
    if (!entry.isSelected) return null;
    const error = findEntryError(entry, existingSampleIds, earlierSampleIds);
    earlierSampleIds.add(entry.sampleId.trim());
    return error;
  });
}

/** The value that all entries share; undefined when they differ. */
export function getSharedValue<Field extends 'species' | 'unit'>(
  entries: readonly ImportEntry[],
  field: Field,
): ImportEntry[Field] | undefined {
  const value = entries[0]?.[field];
  return entries.every((entry) => entry[field] === value) ? value : undefined;
}

/** A species or unit that every entry lacks is an error of the file's field, not of each entry. */
export function omitSharedErrors(
  entries: readonly ImportEntry[],
  errors: readonly (EntryError | null)[],
): (EntryError | null)[] {
  const isShared = {
    missingSpecies: getSharedValue(entries, 'species') !== undefined,
    missingUnit: getSharedValue(entries, 'unit') !== undefined,
  };
  return errors.map((error) =>
    (error === 'missingSpecies' || error === 'missingUnit') && isShared[error] ? null : error,
  );
}
