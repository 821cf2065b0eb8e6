import { type CombinedFellingDate, combineFellingDates } from '../felling/combine-felling-dates';
import { estimateFellingDate, type FellingDate } from '../felling/estimate-felling-date';
import type { SapwoodModel } from '../felling/sapwood-models';
import { type Incremental, mapIncrementally } from '../incremental';
import type { Sample } from '../samples/sample';
import { computeDatedSpan, type YearSpan } from '../years';

/** One bar of a bar diagram, in calendar years or on the relative scale of a floating group. */
export type Timber = YearSpan &
  Pick<Sample, 'pith' | 'barkEdge' | 'sapwoodRingCount'> & {
    /** Null on a relative scale. */
    fellingDate: FellingDate | null;
  };

type DatedSample = Sample & { datedEndYear: number };

export type DatedTimber = Timber & { fellingDate: FellingDate; sample: DatedSample };

function isDated(sample: Sample): sample is DatedSample {
  return sample.datedEndYear !== null;
}

export function createFloatingTimber(sample: Sample, endYear: number): Timber {
  const { pith, barkEdge, sapwoodRingCount, ringCount } = sample;
  const span = computeDatedSpan(endYear, ringCount);
  return { ...span, pith, barkEdge, sapwoodRingCount, fellingDate: null };
}

/** `sample.datedEndYear` may be a proposed year. */
export function createDatedTimber(sample: DatedSample, model: SapwoodModel | null): DatedTimber {
  return {
    ...createFloatingTimber(sample, sample.datedEndYear),
    fellingDate: estimateFellingDate(sample, model),
    sample,
  };
}

/** The samples with an accepted date, in the order of their last rings. */
export function* listDatedTimbers(
  samples: readonly Sample[],
  model: SapwoodModel | null,
): Incremental<DatedTimber[]> {
  const timbers = yield* mapIncrementally(samples.filter(isDated), (sample) =>
    createDatedTimber(sample, model),
  );
  return timbers.sort((first, second) => first.endYear - second.endYear);
}

/** From the first ring to the last ring of `spans`, which must not be empty. */
export function getTotalSpan(spans: readonly YearSpan[]): YearSpan {
  return {
    startYear: Math.min(...spans.map((span) => span.startYear)),
    endYear: Math.max(...spans.map((span) => span.endYear)),
  };
}

/** `sampleAgreementIndices` is aligned with `timbers`. */
export type TimberCombination = CombinedFellingDate & { timbers: readonly DatedTimber[] };

/** Null for fewer than two timbers. */
export function combineTimbers(
  timbers: readonly DatedTimber[],
  model: SapwoodModel | null,
): TimberCombination | null {
  if (timbers.length < 2) return null;
  return {
    ...combineFellingDates(
      timbers.map(({ sample }) => sample),
      model,
    ),
    timbers,
  };
}
