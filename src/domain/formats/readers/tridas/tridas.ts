import { readSeriesElements } from './series-elements';
import { parseXml } from './xml-elements';
import type { Incremental } from '../../../incremental';
import { WHOLE_FILE } from '../../problems';
import { isYieldPoint } from '../../source-lines';
import type { FormatReader, ParseResult, SourceFile, SourceLine } from '../../types';

/** Comments and CDATA match too, so that tags inside them are passed over. */
const FRAGMENT_TAG_SOURCE = String.raw`<!--|<!\[CDATA\[|<(\/?)((?:[\w.-]+:)?(?:element|measurementSeries|derivedSeries))(?=[\s>])[^<>]*>`;

type Fragment = { startIndex: number; endIndex: number };

/**
 * TRiDaS (.xml). Each timber (`element`) and each series outside one is parsed as a fragment of its
 * own. That keeps every step short, lets a damaged timber fail alone, and leaves any DTD unread.
 */
export const tridasReader: FormatReader = {
  format: 'tridas',
  matchesContent: (firstLines) =>
    firstLines.some((line) => /xmlns(:[\w.-]+)?\s*=\s*["'][^"']*tridas\.org/i.test(line.text)),
  readSeries,
};

function* readSeries({ lines }: SourceFile, result: ParseResult): Incremental<void> {
  const xml = lines.map((line) => line.text).join('\n');
  const getLineNumber = yield* createLineLookup(lines);
  for (const { startIndex, endIndex } of yield* findFragments(xml)) {
    const element = parseXml(xml.slice(startIndex, endIndex));
    if (element) {
      readSeriesElements(element, (index) => getLineNumber(startIndex + index), result);
    } else {
      const lineNumber = getLineNumber(startIndex);
      result.errors.push({ code: 'invalidXml', lineNumber, seriesId: null });
    }
    yield;
  }
  if (!hasClosedRoot(xml)) result.errors.push({ code: 'invalidXml', ...WHOLE_FILE });
}

function hasClosedRoot(xml: string): boolean {
  const rootName = /<([\w.:-]+)\s[^<>]*tridas\.org/i.exec(xml)?.[1];
  return xml.lastIndexOf(`</${rootName}`) >= 0;
}

function* findFragments(xml: string): Incremental<Fragment[]> {
  const fragments: Fragment[] = [];
  const tagPattern = new RegExp(FRAGMENT_TAG_SOURCE, 'g');
  let openName: string | undefined;
  let startIndex = 0;
  for (let match = tagPattern.exec(xml); match; match = tagPattern.exec(xml)) {
    const [tag, closingSlash, name] = match;
    if (name === undefined) {
      const endIndex = xml.indexOf(tag === '<!--' ? '-->' : ']]>', match.index);
      tagPattern.lastIndex = endIndex < 0 ? xml.length : endIndex;
    } else if (openName === undefined && !closingSlash && !tag.endsWith('/>')) {
      openName = name;
      startIndex = match.index;
    } else if (name === openName && closingSlash) {
      fragments.push({ startIndex, endIndex: tagPattern.lastIndex });
      openName = undefined;
    }
    yield;
  }
  if (openName !== undefined) fragments.push({ startIndex, endIndex: startIndex });
  return fragments;
}

/** Returns a function from an index in the joined lines to the line number in the file. */
function* createLineLookup(lines: SourceLine[]): Incremental<(index: number) => number> {
  const startIndices: number[] = [];
  let startIndex = 0;
  for (const [index, line] of lines.entries()) {
    if (isYieldPoint(index)) yield;
    startIndices.push(startIndex);
    startIndex += line.text.length + 1;
  }
  return (index) => {
    let low = 0;
    let high = lines.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if ((startIndices[middle] ?? 0) <= index) low = middle;
      else high = middle - 1;
    }
    return lines[low]?.lineNumber ?? 1;
  };
}
