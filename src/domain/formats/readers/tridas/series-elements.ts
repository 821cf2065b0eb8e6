import { createSeries } from '../../create-series';
import type { ParsedSeries, ParseResult } from '../../types';
import {
  convertNegativeToGap,
  parseDecimal,
  parseInteger,
  parseSapwoodRingCount,
} from '../numbers';
import { applyUnit, readUnitName } from '../unit-names';
import { isRingWidthVariable } from '../variable-names';
import { findChild, type XmlElement } from './xml-elements';

type LineLookup = (startIndex: number) => number;

/** A series takes these from the nearest enclosing element that has them. */
type InheritedElements = { taxon?: XmlElement; woodCompleteness?: XmlElement };

/** Reads every measurementSeries and derivedSeries at or below element. */
export function readSeriesElements(
  element: XmlElement,
  getLineNumber: LineLookup,
  result: ParseResult,
  parentElements: InheritedElements = {},
): void {
  const taxon = findChild(element, 'taxon');
  const woodCompleteness = findChild(element, 'woodCompleteness');
  const inherited = {
    ...parentElements,
    ...(taxon && { taxon }),
    ...(woodCompleteness && { woodCompleteness }),
  };
  if (element.name === 'measurementSeries' || element.name === 'derivedSeries') {
    readSeriesElement(element, inherited, getLineNumber, result);
    return;
  }
  for (const child of element.children) readSeriesElements(child, getLineNumber, result, inherited);
}

function readSeriesElement(
  element: XmlElement,
  inherited: InheritedElements,
  getLineNumber: LineLookup,
  result: ParseResult,
): void {
  const id = findChild(element, 'title')?.text || null;
  const location = { lineNumber: getLineNumber(element.startIndex), seriesId: id };
  const blocks = element.children.filter(
    (child) => child.name === 'values' && findChild(child, 'value'),
  );
  if (blocks.length === 0) result.errors.push({ code: 'emptySeries', ...location });

  for (const block of blocks) {
    const variable = getTerm(findChild(block, 'variable'));
    if (!isRingWidthVariable(variable)) {
      result.warnings.push({ code: 'skippedVariable', variable, ...location });
      continue;
    }
    const valueElements = block.children.filter((child) => child.name === 'value');
    const values = readWidths(valueElements, id, getLineNumber, result);
    if (!values) continue;
    result.series.push(
      createSeries({
        id,
        lineNumber: location.lineNumber,
        ...applyUnit(values, readUnitName(getTerm(findChild(block, 'unit')), location, result)),
        ...getYears(findChild(element, 'interpretation'), values.length),
        ...getWoodMetadata(inherited),
        isChronology: element.name === 'derivedSeries',
        sampleDepth: getSampleDepth(valueElements),
      }),
    );
  }
}

function getTerm(element: XmlElement | undefined): string {
  return element?.attributes.normalTridas ?? element?.text ?? '';
}

/** Reports every value that is not a number, and then returns null. */
function readWidths(
  valueElements: XmlElement[],
  seriesId: string | null,
  getLineNumber: LineLookup,
  result: ParseResult,
): ParsedSeries['values'] | null {
  const previousErrorCount = result.errors.length;
  const widths = valueElements.map(({ attributes, startIndex }) => {
    const token = attributes.value ?? '';
    const width = parseDecimal(token);
    if (width === null) {
      const lineNumber = getLineNumber(startIndex);
      result.errors.push({ code: 'invalidWidth', token, lineNumber, seriesId });
    }
    return width === null ? null : convertNegativeToGap(width);
  });
  return result.errors.length === previousErrorCount ? widths : null;
}

function getSampleDepth(valueElements: XmlElement[]): number[] | null {
  const counts = valueElements.map(({ attributes }) => parseInteger(attributes.count ?? ''));
  return counts.every((count) => count !== null) ? counts : null;
}

function getYears(
  interpretation: XmlElement | undefined,
  ringCount: number,
): Partial<ParsedSeries> {
  const lastYear = parseYear(findChild(interpretation, 'lastYear'));
  return {
    firstYear:
      parseYear(findChild(interpretation, 'firstYear')) ??
      (lastYear === null ? null : lastYear - ringCount + 1),
    hasRelativeYears: findChild(interpretation, 'dating')?.attributes.type === 'relative',
  };
}

function parseYear(element: XmlElement | undefined): number | null {
  const year = parseInteger(element?.text ?? '');
  const suffix = element?.attributes.suffix?.toUpperCase();
  if (year === null) return null;
  if (suffix === 'BC') return 1 - year;
  return suffix === 'BP' ? 1950 - year : year;
}

function getWoodMetadata({ taxon, woodCompleteness }: InheritedElements): Partial<ParsedSeries> {
  const isPresent = (...names: string[]) =>
    /^(present|complete|incomplete)$/.test(
      findChild(woodCompleteness, ...names)?.attributes.presence ?? '',
    );
  const sapwoodRings = findChild(woodCompleteness, 'sapwood', 'nrOfSapwoodRings');
  return {
    species: taxon?.attributes.normal || taxon?.text || null,
    pith: isPresent('pith'),
    barkEdge: isPresent('bark') || isPresent('sapwood', 'lastRingUnderBark'),
    sapwoodRingCount: parseSapwoodRingCount(sapwoodRings?.text),
  };
}
