export const WIDTH_UNITS = ['µm', '0.01mm', 'mm'] as const;
export type WidthUnit = (typeof WIDTH_UNITS)[number];

export const MICROMETRES_PER_UNIT: Record<WidthUnit, number> = { µm: 1, '0.01mm': 10, mm: 1000 };
