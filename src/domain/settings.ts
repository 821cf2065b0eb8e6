import * as v from 'valibot';

import { REGIONS } from './region';

export const CONTRASTS = ['standard', 'high', 'darkHigh'] as const;
export type Contrast = (typeof CONTRASTS)[number];

/** An absent or corrupt field takes its default and leaves the other fields intact. */
export const settingsSchema = v.object({
  contrast: v.fallback(v.picklist(CONTRASTS), 'standard'),
  defaultRegion: v.fallback(v.picklist(REGIONS), 'EU'),
  favoritesFirst: v.fallback(v.boolean(), false),
  reminderOn: v.fallback(v.boolean(), false),
  reminderTime: v.fallback(v.pipe(v.string(), v.isoTime()), '18:00'),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const favoriteSchema = v.object({ masterId: v.string(), addedAt: v.string() });
export type Favorite = v.InferOutput<typeof favoriteSchema>;
