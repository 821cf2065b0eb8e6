import { createCrnLine, createTucsonLine } from './series-files';

export type TestSeries = { sampleId: string; widthsUm: (number | string)[]; firstYear?: number };

/** With the terminator 999 the values are written in 0.01 mm. IDs have up to 8 characters. */
export function buildTucsonText(seriesList: TestSeries[], terminator: 999 | -9999 = -9999) {
  const lines: string[] = [];
  for (const { sampleId, widthsUm, firstYear = 1 } of seriesList) {
    const values = widthsUm.map((width) =>
      terminator === 999 && typeof width === 'number' ? Math.round(width / 10) : width,
    );
    values.push(terminator);
    for (let year = firstYear; values.length > 0;) {
      const lineValues = values.splice(0, 10 - (((year % 10) + 10) % 10));
      lines.push(createTucsonLine(sampleId, year, lineValues));
      year += lineValues.length;
    }
  }
  return lines.join('\n');
}

/** `firstYear` starts a decade. */
export function buildCrnText(id: string, firstYear: number, indices: number[], tag = '') {
  const paddedIndices = [...indices, ...Array<number>(9).fill(9990)];
  return Array.from({ length: Math.ceil(indices.length / 10) }, (_, decade) =>
    createCrnLine(
      id,
      firstYear + 10 * decade,
      paddedIndices.slice(10 * decade, 10 * decade + 10),
      tag,
    ),
  ).join('\n');
}

export function buildHeidelbergText(
  header: Record<string, string | number>,
  values: number[],
  kind = 'Single',
) {
  const fields = Object.entries(header).map(([key, value]) => `${key}=${value}`);
  return ['HEADER:', ...fields, `DATA:${kind}`, ...values, ''].join('\n');
}
