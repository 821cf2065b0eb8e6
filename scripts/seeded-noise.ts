const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
/** Spreads consecutive seeds over the state space, so that their first values differ. */
const SEED_STRIDE = 1_000_003;

/**
 * Deterministic values in (-0.5, 0.5), from the Park-Miller generator. Each `stateOffset` gives
 * another sequence for the same `seed`.
 */
export function generateNoise(count: number, seed: number, stateOffset = 0): number[] {
  let state = (seed * SEED_STRIDE + stateOffset) % MODULUS;
  return Array.from({ length: count }, () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS - 0.5;
  });
}
