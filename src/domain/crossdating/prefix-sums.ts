'worklet';

/** Element i is the sum of the first i values, so any range sums with one subtraction. */
export function computePrefixSums(values: Float64Array): Float64Array {
  const count = values.length;
  const sums = new Float64Array(count + 1);
  let sum = 0;
  for (let index = 0; index < count; index++) {
    sum += values[index]!;
    sums[index + 1] = sum;
  }
  return sums;
}

/** Element i is the sum of the squares of the first i values. */
export function computePrefixSquares(values: Float64Array): Float64Array {
  const count = values.length;
  const squares = new Float64Array(count + 1);
  let sum = 0;
  for (let index = 0; index < count; index++) {
    const value = values[index]!;
    sum += value * value;
    squares[index + 1] = sum;
  }
  return squares;
}
