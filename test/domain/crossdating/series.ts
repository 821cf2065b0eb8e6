import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Seeded noise with zero mean and unit variance, close to normal. */
export function createNoise(seed: number, length: number) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const draw = () => uniformFloat64(generator);
  return Array.from({ length }, () => 2 * (draw() + draw() + draw() - 1.5));
}

/** Ring widths in µm that follow growth, with noise of noiseScale times its amplitude. */
export function createWidths(growth: number[], noiseScale = 0, seed = 0) {
  const noise = createNoise(seed, growth.length);
  return growth.map((value, index) =>
    Math.round(1000 * Math.exp(0.25 * (value + noiseScale * noise[index]!))),
  );
}

const CLIMATE_FIRST_YEAR = 1301;
const CLIMATE = createNoise(1, 500);

/** The growth signal that all test sites share, for years from 1301 to 1800. */
export function getClimate(firstYear: number, lastYear: number) {
  return CLIMATE.slice(firstYear - CLIMATE_FIRST_YEAR, lastYear - CLIMATE_FIRST_YEAR + 1);
}

export const CLIMATE_MASTER = { firstYear: 1301, indices: createWidths(getClimate(1301, 1800)) };
