const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** Reads a typed number with a decimal point or comma; null if the text is not one number. */
export function parseDecimalInput(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
