'worklet';

import type { ReferenceMaster } from './types';
import { whitenSeries } from './whitening';

/** A master with everything that does not depend on the sample, to keep between runs. */
export type PreparedMaster = ReferenceMaster & {
  /** The whitened indices, aligned with them. */
  signal: Float64Array;
};

export function prepareMaster(master: ReferenceMaster): PreparedMaster {
  return { ...master, signal: whitenSeries(master.indices) };
}
