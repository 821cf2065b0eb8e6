'worklet';

import { computeAutocorrelations } from './autocorrelation';
import { MIN_SQUARED_DEVIATION } from './correlation';
import { computeMean } from '../chronology/means';

/** Added to every value before the logarithm, as a share of the mean, so that a zero is no outlier. */
const LOG_OFFSET_SHARE = 0.5;

/** The weight of a neighbouring year falls by these factors for each year of distance. */
const TREND_DECAY = 0.68;
const VARIANCE_DECAY = 0.85;

/** The slow variation is the difference of two smoothings with these decays. */
const SLOW_VARIATION_DECAY = 0.85;
const AGE_TREND_DECAY = 0.95;

/** The share of last year's deviation that a tree carries over, whatever the climate. */
const PERSISTENCE = 0.3;

/** An autoregressive fit to a short series is noisy, so only this share of it is removed. */
const AUTOREGRESSION_SHRINKAGE = 0.5;

/** Added to the local variance, so that rounding in a flat stretch is not amplified. */
const VARIANCE_FLOOR = 0.05;

/** No year counts for more than this many standard deviations. */
const OUTLIER_LIMIT = 2.5;

/** The mean absolute value of a standard normal variable. */
const MEAN_MAGNITUDE = Math.sqrt(2 / Math.PI);

/** A two-sided exponential moving average, normalized by the weights that fall inside the series. */
function smoothSeries(values: Float64Array, decay: number): Float64Array {
  const count = values.length;
  const sums = new Float64Array(count);
  const weights = new Float64Array(count);
  let sum = 0;
  let weight = 0;
  for (let index = 0; index < count; index++) {
    sums[index] = sum = values[index]! + decay * sum;
    weights[index] = weight = 1 + decay * weight;
  }
  sum = 0;
  weight = 0;
  for (let index = count - 1; index >= 0; index--) {
    sums[index] = (sums[index]! + sum) / (weights[index]! + weight);
    sum = decay * (values[index]! + sum);
    weight = decay * (1 + weight);
  }
  return sums;
}

/** Zero mean and unit variance; all zeros for a constant series. */
export function standardizeValues(values: Float64Array): Float64Array {
  const mean = computeMean(values);
  const squares = values.reduce((sum, value) => sum + (value - mean) * (value - mean), 0);
  const scale = squares < MIN_SQUARED_DEVIATION ? 0 : Math.sqrt(values.length / squares);
  return values.map((value) => (value - mean) * scale);
}

function computeOffsetLogarithms(values: ArrayLike<number>): Float64Array {
  const offset = LOG_OFFSET_SHARE * computeMean(values) || 1;
  return new Float64Array(values).map((value) => Math.log(value + offset));
}

function removeTrend(values: ArrayLike<number>): Float64Array {
  const logarithms = computeOffsetLogarithms(values);
  const trend = smoothSeries(logarithms, TREND_DECAY);
  return logarithms.map((logarithm, index) => logarithm - trend[index]!);
}

/** Removes the fixed persistence, then part of a Yule-Walker AR(2) fit to what remains. */
function removePersistence(deviations: Float64Array): Float64Array {
  const values = deviations.map(
    (value, index) => value - PERSISTENCE * (deviations[index - 1] ?? 0),
  );
  const [rho1 = 0, rho2 = 0] = computeAutocorrelations(values, 2);
  const phi2 = (rho2 - rho1 * rho1) / (1 - rho1 * rho1);
  const phi1 = rho1 * (1 - phi2);
  return values.map((value, index) => {
    const prediction = phi1 * (values[index - 1] ?? 0) + phi2 * (values[index - 2] ?? 0);
    return value - AUTOREGRESSION_SHRINKAGE * prediction;
  });
}

/** Divides by the square root of the local standard deviation: halfway to a constant variance. */
function stabilizeVariance(values: Float64Array): Float64Array {
  const variances = smoothSeries(
    values.map((value) => value * value),
    VARIANCE_DECAY,
  );
  return values.map((value, index) => value / (variances[index]! + VARIANCE_FLOOR) ** 0.25);
}

/**
 * The year-to-year signal of ring widths or master indices, aligned with them, with zero mean and
 * unit variance. A constant series gives all zeros.
 */
export function whitenSeries(values: ArrayLike<number>): Float64Array {
  const residuals = standardizeValues(removePersistence(removeTrend(values)));
  const stabilized = standardizeValues(stabilizeVariance(residuals));
  return standardizeValues(stabilized.map((value) => Math.tanh(value / OUTLIER_LIMIT)));
}

/** How far each year of a whitened series is from an average one, in either direction. */
export function computeMagnitudes(signal: Float64Array): Float64Array {
  return signal.map((value) => Math.abs(value) - MEAN_MAGNITUDE);
}

/** The variation over decades that whitenSeries removes, with zero mean and unit variance. */
export function extractSlowVariation(values: ArrayLike<number>): Float64Array {
  const logarithms = computeOffsetLogarithms(values);
  const ageTrend = smoothSeries(logarithms, AGE_TREND_DECAY);
  return standardizeValues(
    smoothSeries(logarithms, SLOW_VARIATION_DECAY).map((value, index) => value - ageTrend[index]!),
  );
}
