import type { SourceLine } from '../types';

/** CooRecorder (.pos) and CDendro (.wid) files share this header. */
export function hasCybisSignature(lines: SourceLine[]): boolean {
  return lines.some((line) => /^\s*#DENDRO\b/i.test(line.text));
}

/** "#C DATED" gives the astronomical year of the outermost ring. */
export function getCybisFirstYear(lines: SourceLine[], ringCount: number): number | null {
  for (const { text } of lines) {
    const lastYear = /^\s*#C\s+DATED\s+(-?\d+)/i.exec(text)?.[1];
    if (lastYear) return Number(lastYear) - ringCount + 1;
  }
  return null;
}
