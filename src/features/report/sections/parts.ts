import type { Scale, Tick } from '@/components/graphics/chart-geometry';
import { reportStrings } from '@/core/i18n/report';
import { formatGenus } from '@/core/i18n/site-dating';

import { type Html, html } from '../html';
import type { TimberSet } from '../report';

/** Keeps the heading on the page of the first block. Null without blocks. */
export function renderSection(
  title: string,
  [firstBlock, ...blocks]: readonly Html[],
): Html | null {
  if (!firstBlock) return null;
  return html`<section>
    <div class="unbroken">
      <h2>${title}</h2>
      ${firstBlock}
    </div>
    ${blocks}
  </section>`;
}

export function markUserJudgement(text: string, isUserJudgement: boolean): string {
  return isUserJudgement ? `${text} ${reportStrings.userJudgementMark}` : text;
}

export function renderSetHeading({ genus, floatingGroupNumber }: TimberSet): Html {
  const { datedSet, floatingSet } = reportStrings.diagram;
  const name = formatGenus(genus);
  return html`<h3>
    ${floatingGroupNumber === null ? datedSet(name) : floatingSet(name, floatingGroupNumber)}
  </h3>`;
}

/** SVG labels whose baseline lies at `y`. */
export function renderYearLabels(ticks: readonly Tick[], xScale: Scale, y: number): Html[] {
  return ticks.map(
    ({ value, label }) =>
      html`<text x="${xScale(value).toFixed(1)}" y="${y}" text-anchor="middle">${label}</text>`,
  );
}
