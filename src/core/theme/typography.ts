export const FONT_FAMILIES = {
  serif: 'SourceSerif4_600SemiBold',
  sans: 'IBMPlexSans_400Regular',
  sansItalic: 'IBMPlexSans_400Regular_Italic',
  sansMedium: 'IBMPlexSans_500Medium',
  sansSemiBold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_400Regular',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONT_FAMILIES.sans, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: FONT_FAMILIES.mono, fontSize: 14, lineHeight: 20 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Text that is large already grows less with the system font, so that a span of years still fits. */
export const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.75,
};
