export const REGIONS = ['EU', 'NA', 'AS'] as const;
export type Region = (typeof REGIONS)[number];

/** WGS 84 decimal degrees. */
export type Coordinates = { lat: number; lon: number };
