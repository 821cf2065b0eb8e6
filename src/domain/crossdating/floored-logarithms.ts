'worklet';

/**
 * Natural logarithms, with each zero raised to the smallest positive value of the series. The
 * logarithm of a fixed 1 µm would be an outlier that dominates a correlation.
 */
export function computeFlooredLogarithms(values: ArrayLike<number>): Float64Array {
  const count = values.length;
  let minimum = Infinity;
  for (let index = 0; index < count; index++) {
    const value = values[index]!;
    if (value > 0 && value < minimum) minimum = value;
  }
  const floor = minimum === Infinity ? 1 : minimum;
  const logarithms = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    logarithms[index] = Math.log(values[index]! || floor);
  }
  return logarithms;
}
