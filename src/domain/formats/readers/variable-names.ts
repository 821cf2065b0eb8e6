/** Labs spell the variable of a Heidelberg or TRiDaS series in several ways. */
export function isRingWidthVariable(name: string): boolean {
  return /^((total|tree)[ _-]?)?ring[ _-]?widths?$/i.test(name.trim());
}
