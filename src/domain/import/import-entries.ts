import { computeMean } from '../chronology/means';
import type { ParsedSeries } from '../formats/types';
import { convertToMicrometres, splitIntoSegments } from '../formats/widths';
import type { Incremental } from '../incremental';
import { normalizeSpeciesName } from '../masters/species';
import { MINIMUM_RING_COUNT, type NewSample, type SampleMetadata } from '../samples/sample';
import { MICROMETRES_PER_UNIT, type WidthUnit } from '../units';
import { getFileStem, type SeriesFile } from './series-file';

/** One unbroken run of rings that can become a sample, with the user's choices for it. */
export type ImportEntry = Omit<SampleMetadata, 'siteName'> & {
  isSelected: boolean;
  /** Null until the file or the user states it. */
  unit: WidthUnit | null;
  /** In `unit`, in the order of the file. */
  values: readonly number[];
  meanValue: number;
  isChronology: boolean;
  /** 1-based position among the segments of a series with gaps; otherwise null. */
  segment: { number: number; count: number } | null;
};

/** A mean ring width outside this range suggests a wrong unit. */
const PLAUSIBLE_MEAN_WIDTH_MM = { minimum: 0.1, maximum: 10 };

export function hasEnoughRings(entry: ImportEntry): boolean {
  return entry.values.length >= MINIMUM_RING_COUNT;
}

function createSeriesEntries(series: ParsedSeries, id: string, species: string): ImportEntry[] {
  const segments = splitIntoSegments(series);
  return segments.map(({ values, pith, barkEdge, sapwoodRingCount }, index) => ({
    isSelected: !series.isChronology,
    sampleId: segments.length > 1 ? `${id || 'Part'}-${index + 1}` : id,
    species,
    unit: series.unit,
    values,
    meanValue: computeMean(values),
    pith,
    barkEdge,
    sapwoodRingCount,
    isChronology: series.isChronology,
    segment: segments.length > 1 ? { number: index + 1, count: segments.length } : null,
  }));
}

/** Among several entries a short one starts unselected, so that it does not block the others. */
export function* createImportEntries(file: SeriesFile): Incremental<ImportEntry[]> {
  const entries: ImportEntry[] = [];
  for (const series of file.result.series) {
    const species = series.species === null ? '' : normalizeSpeciesName(series.species);
    entries.push(...createSeriesEntries(series, series.proposedId ?? getFileStem(file), species));
    yield;
  }
  if (entries.length === 1) return entries;
  return entries.map((entry) => (hasEnoughRings(entry) ? entry : { ...entry, isSelected: false }));
}

export function computeMeanWidthMm(meanValue: number, unit: WidthUnit): number {
  return (meanValue * MICROMETRES_PER_UNIT[unit]) / MICROMETRES_PER_UNIT.mm;
}

export function isPlausibleMeanWidth(meanWidthMm: number): boolean {
  const { minimum, maximum } = PLAUSIBLE_MEAN_WIDTH_MM;
  return meanWidthMm >= minimum && meanWidthMm <= maximum;
}

/** `isReversed` states that the file lists the youngest ring first. */
export function orderOldestFirst(
  values: readonly number[],
  isReversed: boolean,
): readonly number[] {
  return isReversed ? [...values].reverse() : values;
}

/** Converts the selected entries, which must have passed validation. */
export function* createNewSamples(
  entries: readonly ImportEntry[],
  { siteName, isReversed }: { siteName: string; isReversed: boolean },
): Incremental<NewSample[]> {
  const newSamples: NewSample[] = [];
  for (const entry of entries.filter(({ isSelected }) => isSelected)) {
    const { sampleId, species, unit, values, pith, barkEdge, sapwoodRingCount } = entry;
    if (unit === null) throw new RangeError(`unit of entry ${sampleId} is null`);
    newSamples.push({
      sampleId: sampleId.trim(),
      species: species.trim(),
      siteName,
      unitSource: unit,
      widthsUm: convertToMicrometres(orderOldestFirst(values, isReversed), unit),
      pith,
      barkEdge,
      sapwoodRingCount,
    });
    yield;
  }
  return newSamples;
}
