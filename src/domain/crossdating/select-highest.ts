'worklet';

/**
 * The indices of the count highest scores, highest first; the lower index wins a tie. A score of
 * -Infinity is never selected.
 */
export function selectHighest(scores: Float64Array, count: number): number[] {
  const selected: number[] = [];
  const scoreCount = scores.length;
  let threshold = -Infinity;
  for (let index = 0; index < scoreCount; index++) {
    const score = scores[index]!;
    if (score <= threshold) continue;
    let rank = Math.min(selected.length, count - 1);
    for (; rank > 0 && scores[selected[rank - 1]!]! < score; rank--) {
      selected[rank] = selected[rank - 1]!;
    }
    selected[rank] = index;
    if (selected.length === count) threshold = scores[selected[count - 1]!]!;
  }
  return selected;
}
