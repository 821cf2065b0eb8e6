import type { SpanScale } from '@/components/graphics/SpanBar';
import {
  BAR_SYMBOL_WIDTH,
  type BarShape,
  buildBarLegend,
  buildBarShapes,
  createBarXScale,
  fitBarScale,
  TIMBER_BAR_HEIGHT,
} from '@/components/graphics/bar-diagram-geometry';
import { barDiagramStrings, describeTimber } from '@/core/i18n/bar-diagram';
import { formatFellingDate } from '@/core/i18n/felling';
import { reportStrings } from '@/core/i18n/report';
import { STANDARD_COLORS } from '@/core/theme/colors';
import { splitIntoBatches } from '@/db/batches';
import { type Incremental, mapIncrementally } from '@/domain/incremental';
import { formatYearSpan } from '@/domain/years';

import { type Html, html } from '../html';
import type { ReportedTimber, TimberSet } from '../report';
import { markUserJudgement, renderSection, renderSetHeading, renderYearLabels } from './parts';

const BAR_WIDTH = 440;
const TICK_COUNT = 8;
const AXIS_HEIGHT = 14;
/** Each block has its own axis and stays on one page. */
const BARS_PER_BLOCK = 22;

function renderShapes(shapes: BarShape[], width: number, description: string): Html {
  const paths = shapes.map(
    ({ path, fill, stroke, strokeWidth }) =>
      html`<path
        d="${path}"
        fill="${fill ? STANDARD_COLORS[fill] : 'none'}"
        stroke="${STANDARD_COLORS[stroke]}"
        stroke-width="${strokeWidth}"
      />`,
  );
  return html`<svg
    viewBox="0 0 ${width} ${TIMBER_BAR_HEIGHT}"
    role="img"
    aria-label="${description}"
  >
    ${paths}
  </svg>`;
}

function renderBar(timber: ReportedTimber, scale: SpanScale): Html {
  const { sample, fellingDate, startYear, endYear, isUserJudgement } = timber;
  const years = fellingDate ? formatFellingDate(fellingDate) : formatYearSpan(startYear, endYear);
  return html`<tr>
    <th>${sample.sampleId}</th>
    <td>
      ${renderShapes(buildBarShapes(timber, scale, BAR_WIDTH), BAR_WIDTH, describeTimber(timber))}
    </td>
    <td>${markUserJudgement(years, isUserJudgement)}</td>
  </tr>`;
}

function renderBlock(timbers: ReportedTimber[], scale: SpanScale): Html {
  const labels = renderYearLabels(scale.ticks, createBarXScale(scale, BAR_WIDTH), AXIS_HEIGHT - 3);
  return html`<table class="diagram unbroken">
    <tr>
      <td style="width: 13%"></td>
      <td style="width: 65%"><svg viewBox="0 0 ${BAR_WIDTH} ${AXIS_HEIGHT}">${labels}</svg></td>
      <td></td>
    </tr>
    ${timbers.map((timber) => renderBar(timber, scale))}
  </table>`;
}

function renderLegend(timbers: ReportedTimber[]): Html {
  const items = buildBarLegend(timbers).map(
    ({ part, shape }) =>
      html`<span
        >${renderShapes([shape], BAR_SYMBOL_WIDTH, '')}${barDiagramStrings.parts[part]}</span
      >`,
  );
  return html`<div class="legend key">${items}</div>`;
}

export function* renderBarDiagrams(sets: readonly TimberSet[]): Incremental<Html | null> {
  const blocks: Html[] = [];
  for (const set of sets) {
    const scale = fitBarScale(set.timbers, TICK_COUNT);
    const [firstBlock, ...otherBlocks] = yield* mapIncrementally(
      splitIntoBatches(set.timbers, BARS_PER_BLOCK),
      (timbers) => renderBlock(timbers, scale),
    );
    blocks.push(
      html`<div class="unbroken">
        ${renderSetHeading(set)}${renderLegend(set.timbers)}${firstBlock}
      </div>`,
      ...otherBlocks,
    );
  }
  return renderSection(reportStrings.diagram.title, blocks);
}
