import type { Incremental } from '../incremental';
import type { SourceLine } from './types';

const ITEMS_PER_STEP = 256;
const CTRL_Z = '\x1a';

/** True for the loop indices at which a reader yields. */
export function isYieldPoint(index: number): boolean {
  return index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1;
}

/** Splits on CRLF, LF or a lone CR. Blank lines are dropped, but count in the line numbers. */
export function* splitSourceLines(text: string): Incremental<SourceLine[]> {
  const lines: SourceLine[] = [];
  const lineBreakPattern = /\r\n|\n|\r/g;
  let startIndex = 0;
  for (let lineNumber = 1; startIndex < text.length; lineNumber++) {
    const lineBreak = lineBreakPattern.exec(text);
    const rawText = text.slice(startIndex, lineBreak?.index);
    const lineText = rawText.includes(CTRL_Z) ? rawText.replaceAll(CTRL_Z, '') : rawText;
    if (lineText.trim() !== '') lines.push({ text: lineText, lineNumber });
    startIndex = lineBreak ? lineBreakPattern.lastIndex : text.length;
    if (isYieldPoint(lineNumber)) yield;
  }
  return lines;
}
