import type { MasterSummary } from './master';

/**
 * Own masters, then regional ones, then site masters, each kind in the given order. The masters in
 * `leadingIds` come before all others.
 */
export function orderMasters<T extends MasterSummary>(
  masters: readonly T[],
  leadingIds: ReadonlySet<string> | null,
): T[] {
  const tiers: T[][] = [[], [], [], [], [], []];
  for (const master of masters) {
    const kindTier = master.origin === 'own' ? 0 : master.chronologyType === 'regional' ? 1 : 2;
    tiers[leadingIds?.has(master.id) ? kindTier : kindTier + 3]!.push(master);
  }
  return tiers.flat();
}
