import {
  BAILLIE_PILCHER_MARGIN,
  computeBailliePilcherIndices,
} from '../crossdating/baillie-pilcher';
import { computeOverlap } from '../crossdating/overlap';
import type { MasterSeries } from '../crossdating/types';
import { computeDatedSpan, type YearSpan } from '../years';

export type OverlayMode = 'indices' | 'widths';

export type Curve = { firstYear: number; values: Float64Array };

export type Overlay = {
  sample: Curve;
  /** The master in the years that it shares with the sample. */
  master: Curve;
  /** The range of the values, without the outliers that zero widths give as indices. */
  valueRange: [number, number];
  hasClippedValues: boolean;
  /** Maximal runs of years over which both curves move in the same direction. */
  agreementSpans: YearSpan[];
};

function sumValues(values: Float64Array): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function indexCurve({ firstYear, values }: Curve): Curve {
  return {
    firstYear: firstYear + BAILLIE_PILCHER_MARGIN,
    values: computeBailliePilcherIndices(values),
  };
}

/** A master has no unit, so it is scaled to the sample's mean width in the shared years. */
function scaleMaster(master: Curve, sample: Curve): Curve {
  const start = master.firstYear - sample.firstYear;
  const sampleSum = sumValues(sample.values.subarray(start, start + master.values.length));
  const factor = sampleSum / sumValues(master.values);
  return { ...master, values: master.values.map((value) => value * factor) };
}

function findAgreementSpans(sample: Curve, master: Curve): YearSpan[] {
  const spans: YearSpan[] = [];
  const offset = master.firstYear - sample.firstYear;
  for (let index = 1; index < master.values.length; index++) {
    const sampleChange = sample.values[offset + index]! - sample.values[offset + index - 1]!;
    if (sampleChange * (master.values[index]! - master.values[index - 1]!) <= 0) continue;
    const year = master.firstYear + index;
    const lastSpan = spans.at(-1);
    if (lastSpan?.endYear === year - 1) lastSpan.endYear = year;
    else spans.push({ startYear: year - 1, endYear: year });
  }
  return spans;
}

function getValueRange(first: Float64Array, second: Float64Array): [number, number] {
  const getMinimum = (minimum: number, value: number): number => Math.min(minimum, value);
  const getMaximum = (maximum: number, value: number): number => Math.max(maximum, value);
  return [
    second.reduce(getMinimum, first.reduce(getMinimum, Infinity)),
    second.reduce(getMaximum, first.reduce(getMaximum, -Infinity)),
  ];
}

/** The sample must overlap the master when its last ring lies at endYear. */
export function buildOverlay(
  widthsUm: readonly number[],
  series: MasterSeries,
  endYear: number,
  mode: OverlayMode,
): Overlay {
  const { masterStart, yearCount } = computeOverlap(widthsUm.length, series, endYear);
  const rawSample = {
    firstYear: computeDatedSpan(endYear, widthsUm.length).startYear,
    values: new Float64Array(widthsUm),
  };
  const rawMaster = {
    firstYear: series.firstYear + masterStart,
    values: new Float64Array(series.indices).subarray(masterStart, masterStart + yearCount),
  };
  const isIndexed = mode === 'indices';
  const sample = isIndexed ? indexCurve(rawSample) : rawSample;
  const master = isIndexed ? indexCurve(rawMaster) : scaleMaster(rawMaster, rawSample);
  const unclippedValues = isIndexed
    ? sample.values.filter((_, index) => widthsUm[index + BAILLIE_PILCHER_MARGIN] !== 0)
    : sample.values;
  return {
    sample,
    master,
    valueRange: getValueRange(unclippedValues, master.values),
    hasClippedValues: unclippedValues.length < sample.values.length,
    agreementSpans: findAgreementSpans(sample, master),
  };
}
