const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** Reads a typed number with a decimal point or comma; null if the text is not one number. */
export function parseDecimalInput(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

/** Reads digits only, so that "1,000" is refused and not read as 1; null for any other text. */
export function parseWholeNumberInput(text: string): number | null {
  return /^\d+$/.test(text.trim()) ? Number(text) : null;
}
