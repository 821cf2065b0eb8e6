'worklet';

/** Beyond this z the series below would lose the tail to rounding. */
const CONTINUED_FRACTION_THRESHOLD = 3;
const TERM_COUNT = 60;

/** 1 − Φ(z), by Abramowitz & Stegun 26.2.11 near the centre and 26.2.14 in the tails. */
export function computeNormalTail(z: number): number {
  const x = Math.abs(z);
  const density = Math.exp((-x * x) / 2) / Math.sqrt(2 * Math.PI);
  let tail;
  if (x < CONTINUED_FRACTION_THRESHOLD) {
    let series = 1;
    for (let term = TERM_COUNT; term > 0; term--) {
      series = 1 + (series * x * x) / (2 * term + 1);
    }
    tail = 0.5 - density * x * series;
  } else {
    let denominator = x;
    for (let term = TERM_COUNT; term > 0; term--) {
      denominator = x + term / denominator;
    }
    tail = density / denominator;
  }
  return z < 0 ? 1 - tail : tail;
}
