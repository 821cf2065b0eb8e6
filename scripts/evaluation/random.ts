import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a uniform integer from 0 to count − 1. */
export type DrawIndex = (count: number) => number;

export function createDrawIndex(seed: number): DrawIndex {
  const generator = xoroshiro128plus(seed);
  return (count) => uniformInt(generator, 0, count - 1);
}

export function shuffleItems<T>(items: T[], drawIndex: DrawIndex): T[] {
  const remaining = [...items];
  return items.flatMap(() => remaining.splice(drawIndex(remaining.length), 1));
}
