import { scaleLinear } from 'd3-scale';

import { buildLinePath, getExtent, getYearTicks } from '@/components/graphics/chart-geometry';
import { formatStatistic } from '@/core/i18n/format';
import { reportStrings } from '@/core/i18n/report';
import { STANDARD_COLORS as colors } from '@/core/theme/colors';
import {
  BAILLIE_PILCHER_MARGIN,
  computeBailliePilcherIndices,
} from '@/domain/crossdating/baillie-pilcher';
import { type Incremental, mapIncrementally } from '@/domain/incremental';

import { type Html, html } from '../html';
import type { ReportedDate } from '../report';
import { markUserJudgement, renderSection, renderYearLabels } from './parts';

const strings = reportStrings.overlays;

const WIDTH = 672;
const PLOT_HEIGHT = 58;
const HEIGHT = PLOT_HEIGHT + 14;
const TICK_COUNT = 10;
/** The index of a ring that equals its five-year mean. */
const NEUTRAL_INDEX = Math.log(100);
/** A missing ring lies far beyond this distance from NEUTRAL_INDEX, and would flatten both curves. */
const MAXIMUM_DEVIATION = 1;

function renderChart({ timber, acceptance }: ReportedDate): Html {
  const { masterFirstYear, masterIndices } = acceptance;
  const startIndex = masterFirstYear - timber.startYear;
  const sampleCurve = computeBailliePilcherIndices(
    timber.sample.widthsUm.slice(startIndex, startIndex + masterIndices.length),
  );
  const masterCurve = computeBailliePilcherIndices(masterIndices);
  const firstYear = masterFirstYear + BAILLIE_PILCHER_MARGIN;
  const lastYear = firstYear + masterCurve.length - 1;

  const extremes = [...getExtent(sampleCurve), ...getExtent(masterCurve)];
  const lowest = Math.max(Math.min(...extremes), NEUTRAL_INDEX - MAXIMUM_DEVIATION);
  const highest = Math.min(Math.max(...extremes), NEUTRAL_INDEX + MAXIMUM_DEVIATION);
  const xScale = scaleLinear([firstYear, lastYear], [16, WIDTH - 16]);
  const yScale = scaleLinear([lowest, highest], [PLOT_HEIGHT - 2, 2]).clamp(true);
  const ticks = getYearTicks(firstYear, lastYear, TICK_COUNT);
  const gridPath = ticks
    .map(({ value }) => `M${xScale(value).toFixed(1)} 0V${PLOT_HEIGHT}`)
    .join('');

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" fill="none" stroke-linejoin="round">
    <path d="${gridPath}M0 ${PLOT_HEIGHT}H${WIDTH}" stroke="${colors.divider}" />
    <path
      d="${buildLinePath(sampleCurve, firstYear, xScale, yScale)}"
      stroke="${colors.chartSample}"
      stroke-width="1.6"
    />
    <path
      d="${buildLinePath(masterCurve, firstYear, xScale, yScale)}"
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
