import { reportStrings } from '@/core/i18n/report';
import { formatMatrixT } from '@/core/i18n/site-dating';
import { splitIntoBatches } from '@/db/batches';
import { WEAK_MIN_T } from '@/domain/crossdating/flags';
import { computePositionStatistics } from '@/domain/crossdating/position-statistics';
import { type Incremental, mapIncrementally } from '@/domain/incremental';

import { type Html, html } from '../html';
import type { ReportedTimber, TimberSet } from '../report';
import { renderSection, renderSetHeading } from './parts';

/** A block of this many rows and columns fits the width of a page, and stays on one. */
const BLOCK_SIZE = 20;
const LABEL_WIDTH_PERCENTAGE = 18;
const CELL_WIDTH_PERCENTAGE = (100 - LABEL_WIDTH_PERCENTAGE) / BLOCK_SIZE;

/** `number` is the timber's row and column in the matrix. */
type NumberedTimber = ReportedTimber & { number: number };

function renderCell(row: NumberedTimber, column: NumberedTimber): Html {
  if (column.number >= row.number) return html`<td></td>`;
  const reference = { firstYear: column.startYear, indices: column.sample.widthsUm };
  const t = computePositionStatistics(row.sample.widthsUm, reference, row.endYear)?.t ?? null;
  return t !== null && t >= WEAK_MIN_T
    ? html`<td class="match">${formatMatrixT(t)}</td>`
    : html`<td>${formatMatrixT(t)}</td>`;
}

function* renderBlock(rows: NumberedTimber[], columns: NumberedTimber[]): Incremental<Html> {
  const renderedRows: Html[] = [];
  for (const row of rows) {
    const cells = yield* mapIncrementally(columns, (column) => renderCell(row, column));
    renderedRows.push(
      html`<tr>
        <th><span class="muted">${row.number}</span> ${row.sample.sampleId}</th>
        ${cells}
      </tr>`,
    );
  }
  const width = LABEL_WIDTH_PERCENTAGE + columns.length * CELL_WIDTH_PERCENTAGE;
  return html`<table class="matrix unbroken" style="width: ${width}%">
    <thead>
      <tr>
        <th style="width: ${(100 * LABEL_WIDTH_PERCENTAGE) / width}%"></th>
        ${columns.map(({ number }) => html`<th>${number}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${renderedRows}
    </tbody>
  </table>`;
}

/** The lower triangle of the matrix. */
function* renderMatrix(set: TimberSet): Incremental<Html[]> {
  const numberedTimbers = set.timbers.map((timber, index) => ({ ...timber, number: index + 1 }));
  const timberBlocks = splitIntoBatches(numberedTimbers, BLOCK_SIZE);
  const blocks: Html[] = [];
  for (const [index, rows] of timberBlocks.entries()) {
    for (const columns of timberBlocks.slice(0, index + 1)) {
      blocks.push(yield* renderBlock(rows, columns));
    }
  }
  const key = html`<p class="key">${reportStrings.matrix.key}</p>`;
  return [
    html`<div class="unbroken">${renderSetHeading(set)}${key}${blocks[0]}</div>`,
    ...blocks.slice(1),
  ];
}

export function* renderTMatrices(sets: readonly TimberSet[]): Incremental<Html | null> {
  const blocks: Html[] = [];
  for (const set of sets.filter(({ timbers }) => timbers.length > 1)) {
    blocks.push(...(yield* renderMatrix(set)));
  }
  return renderSection(reportStrings.matrix.title, blocks);
}
