'worklet';

import { computeFlooredLogarithms } from './floored-logarithms';

const TREND_SIGMA_YEARS = 6;

function removeTrend(values: Float64Array): Float64Array {
  const radius = 3 * TREND_SIGMA_YEARS;
  const kernel = new Float64Array(radius + 1).map((_, lag) =>
    Math.exp(-0.5 * (lag / TREND_SIGMA_YEARS) ** 2),
  );
  return values.map((value, index) => {
    let sum = 0;
    let weightSum = 0;
    const end = Math.min(values.length - 1, index + radius);
    for (let other = Math.max(0, index - radius); other <= end; other++) {
      const weight = kernel[Math.abs(other - index)]!;
      sum += weight * (value - values[other]!);
      weightSum += weight;
    }
    return sum / weightSum;
  });
}

function computeAutocovariance(values: Float64Array, lag: number): number {
  let sum = 0;
  for (let index = lag; index < values.length; index++)
    sum += values[index]! * values[index - lag]!;
  return sum;
}

/** The year-to-year signal of a series, with unit variance; all zeros for a constant series. */
export function whitenSeries(values: ArrayLike<number>): Float64Array {
  const detrended = removeTrend(computeFlooredLogarithms(values));
  const variance = computeAutocovariance(detrended, 0);
  if (variance < 1e-9) return new Float64Array(values.length);
  const rho1 = computeAutocovariance(detrended, 1) / variance;
  const rho2 = computeAutocovariance(detrended, 2) / variance;
  const phi2 = (rho2 - rho1 * rho1) / (1 - rho1 * rho1);
  const phi1 = rho1 * (1 - phi2);
  const residuals = detrended.map(
    (value, index) =>
      value - 0.8 * (phi1 * (detrended[index - 1] ?? 0) + phi2 * (detrended[index - 2] ?? 0)),
  );
  const scale = Math.sqrt(computeAutocovariance(residuals, 0) / residuals.length);
  return residuals.map((residual) => 2 * Math.tanh(residual / scale / 2));
}
