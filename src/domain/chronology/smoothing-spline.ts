'worklet';

/**
 * The discrete cubic smoothing spline (Whittaker 1923) that keeps half the amplitude of a wave of
 * cutoffYears, as tree-ring detrending specifies it (Cook & Peters 1981). Solves
 * (I + penalty · DᵀD) · trend = values, with D the second difference, by banded LDLᵀ factorization.
 */
export function fitSmoothingSpline(values: Float64Array, cutoffYears: number): Float64Array {
  const count = values.length;
  const penalty = 1 / (2 - 2 * Math.cos((2 * Math.PI) / cutoffYears)) ** 2;
  const diagonal = new Float64Array(count).fill(1);
  const firstBand = new Float64Array(count);
  const secondBand = new Float64Array(count);
  for (let index = 0; index < count - 2; index++) {
    diagonal[index]! += penalty;
    diagonal[index + 1]! += 4 * penalty;
    diagonal[index + 2]! += penalty;
    firstBand[index]! -= 2 * penalty;
    firstBand[index + 1]! -= 2 * penalty;
    secondBand[index] = penalty;
  }

  const trend = values.slice();
  for (let index = 0; index < count - 1; index++) {
    const firstFactor = firstBand[index]! / diagonal[index]!;
    diagonal[index + 1]! -= firstFactor * firstBand[index]!;
    firstBand[index + 1]! -= firstFactor * secondBand[index]!;
    trend[index + 1]! -= firstFactor * trend[index]!;
    if (index + 2 < count) {
      const secondFactor = secondBand[index]! / diagonal[index]!;
      diagonal[index + 2]! -= secondFactor * secondBand[index]!;
      trend[index + 2]! -= secondFactor * trend[index]!;
    }
  }
  for (let index = count - 1; index >= 0; index--) {
    const solvedTerms =
      firstBand[index]! * (trend[index + 1] ?? 0) + secondBand[index]! * (trend[index + 2] ?? 0);
    trend[index] = (trend[index]! - solvedTerms) / diagonal[index]!;
  }
  return trend;
}
