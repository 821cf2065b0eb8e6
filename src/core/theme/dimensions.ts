// All lengths are in dp.
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { strip: 4, badge: 6, chip: 8, control: 12, card: 16, sheet: 24 } as const;

export const ICON_SIZES = { badge: 14, inline: 18, control: 20, header: 24 } as const;

export const TOUCH_TARGET = 48;
export const BAR_HEIGHT = 56;
