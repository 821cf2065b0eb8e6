'worklet';

/** Values without an index at each end of a series: index i belongs to value i + 2. */
export const BAILLIE_PILCHER_MARGIN = 2;

/** The index pairs behind r and t when two series share yearCount calendar years. */
export function getPairCount(yearCount: number): number {
  return yearCount - 2 * BAILLIE_PILCHER_MARGIN;
}

/**
 * ln(100 · value / five-year mean), after Baillie & Pilcher (1973). A zero counts as 1 µm. The
 * result is 2 · BAILLIE_PILCHER_MARGIN values shorter than the input.
 */
export function computeBailliePilcherIndices(values: ArrayLike<number>): Float64Array {
  const indices = new Float64Array(Math.max(0, getPairCount(values.length)));
  for (let index = 0; index < indices.length; index++) {
    const centre = values[index + 2]! || 1;
    const sum =
      (values[index]! || 1) +
      (values[index + 1]! || 1) +
      centre +
      (values[index + 3]! || 1) +
      (values[index + 4]! || 1);
    indices[index] = Math.log((500 * centre) / sum);
  }
  return indices;
}
