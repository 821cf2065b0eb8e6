import { scaleLinear } from 'd3-scale';

import { buildLinePath, getYearTicks } from '@/components/graphics/chart-geometry';
import { formatStatistic } from '@/core/i18n/format';
import { reportStrings } from '@/core/i18n/report';
import { STANDARD_COLORS as colors } from '@/core/theme/colors';
import { buildOverlay } from '@/domain/analyses/overlay';
import { type Incremental, mapIncrementally } from '@/domain/incremental';

import { type Html, html } from '../html';
import type { ReportedDate } from '../report';
import { markUserJudgement, renderSection, renderYearLabels } from './parts';

const strings = reportStrings.overlays;

const WIDTH = 672;
const PLOT_HEIGHT = 58;
const HEIGHT = PLOT_HEIGHT + 14;
const TICK_COUNT = 10;

/** Shows the years that sample and master share. */
function renderChart({ timber, acceptance }: ReportedDate): Html {
  const { masterFirstYear, masterIndices } = acceptance;
  const startIndex = masterFirstYear - timber.startYear;
  const { sample, master, valueRange } = buildOverlay(
    timber.sample.widthsUm.slice(startIndex, startIndex + masterIndices.length),
    { firstYear: masterFirstYear, indices: masterIndices },
    masterFirstYear + masterIndices.length - 1,
    'indices',
  );
  const { firstYear } = master;
  const lastYear = firstYear + master.values.length - 1;
  const xScale = scaleLinear([firstYear, lastYear], [16, WIDTH - 16]);
  const yScale = scaleLinear(valueRange, [PLOT_HEIGHT - 2, 2]).clamp(true);
  const ticks = getYearTicks(firstYear, lastYear, TICK_COUNT);
  const gridPath = ticks
    .map(({ value }) => `M${xScale(value).toFixed(1)} 0V${PLOT_HEIGHT}`)
    .join('');

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" fill="none" stroke-linejoin="round">
    <path d="${gridPath}M0 ${PLOT_HEIGHT}H${WIDTH}" stroke="${colors.divider}" />
    <path
      d="${buildLinePath(sample.values, firstYear, xScale, yScale)}"
      stroke="${colors.chartSample}"
      stroke-width="1.6"
    />
    <path
      d="${buildLinePath(master.values, firstYear, xScale, yScale)}"
      stroke="${colors.chartMaster}"
      stroke-width="0.8"
    />
    ${renderYearLabels(ticks, xScale, HEIGHT - 3)}
  </svg>`;
}

function renderOverlay(date: ReportedDate): Html {
  const { timber, acceptance, matches } = date;
  return html`<div class="overlay unbroken">
    <div class="overlay-caption">
      <b>${markUserJudgement(timber.sample.sampleId, acceptance.isUserJudgement)}</b>
      <span class="muted"
        >${strings.caption(matches[0]!.masterName, formatStatistic(acceptance.candidate.t))}</span
      >
    </div>
    ${renderChart(date)}
  </div>`;
}

export function* renderOverlays(dates: readonly ReportedDate[]): Incremental<Html | null> {
  const [firstOverlay, ...overlays] = yield* mapIncrementally(dates, renderOverlay);
  if (!firstOverlay) return null;
  return renderSection(strings.title, [
    html`<p class="key">${strings.key}</p>
      ${firstOverlay}`,
    ...overlays,
  ]);
}
