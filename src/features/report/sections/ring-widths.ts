import { commonStrings } from '@/core/i18n/common';
import { reportStrings } from '@/core/i18n/report';
import { splitIntoBatches } from '@/db/batches';
import { type Incremental, mapIncrementally } from '@/domain/incremental';
import { formatYear, formatYearSpan } from '@/domain/years';

import { type Html, html } from '../html';
import type { ReportedSample } from '../report';
import { markUserJudgement, renderSection } from './parts';

const strings = reportStrings.widths;

const WIDTHS_PER_LINE = 20;

function renderLine(widthsUm: number[], firstYear: number): Html {
  return html`<tr>
    <th>${formatYear(firstYear)}</th>
    ${widthsUm.map((width) => html`<td>${width}</td>`)}
  </tr>`;
}

function* renderSampleWidths({ sample, date }: ReportedSample): Incremental<Html> {
  const firstYear = date?.timber.startYear ?? 1;
  const lines = yield* mapIncrementally(
    splitIntoBatches(sample.widthsUm, WIDTHS_PER_LINE),
    (widthsUm, index) => renderLine(widthsUm, firstYear + index * WIDTHS_PER_LINE),
  );
  const years = date
    ? markUserJudgement(
        formatYearSpan(firstYear, date.timber.endYear),
        date.acceptance.isUserJudgement,
      )
    : commonStrings.undated;
  return html`<div class="unbroken">
    <h3>
      ${sample.sampleId}
      <span class="label">${commonStrings.ringCount(sample.ringCount)} · ${years}</span>
    </h3>
    <table class="widths">
      <col style="width: 7%" />
      ${lines}
    </table>
  </div>`;
}

export function* renderRingWidths(samples: readonly ReportedSample[]): Incremental<Html | null> {
  const blocks: Html[] = [];
  for (const sample of samples) blocks.push(yield* renderSampleWidths(sample));
  return renderSection(strings.title, [
    html`<p class="key">${strings.key}</p>
      ${blocks[0]}`,
    ...blocks.slice(1),
  ]);
}
