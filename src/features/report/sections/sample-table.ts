import { commonStrings } from '@/core/i18n/common';
import { formatFellingDate } from '@/core/i18n/felling';
import { reportStrings } from '@/core/i18n/report';
import { type Incremental, mapIncrementally } from '@/domain/incremental';
import { computeLengthUm } from '@/domain/samples/sample';
import { MICROMETRES_PER_UNIT } from '@/domain/units';
import { formatYearSpan } from '@/domain/years';

import { type Html, html } from '../html';
import type { ReportedDate, ReportedSample } from '../report';
import { markUserJudgement } from './parts';

const strings = reportStrings.samples;
const { columns } = strings;

function renderDateCells(date: ReportedDate | null): Html {
  if (!date) return html`<td colspan="3" class="muted">${commonStrings.undated}</td>`;
  const { timber, acceptance, method } = date;
  const years = formatYearSpan(timber.startYear, timber.endYear);
  return html`<td class="nowrap"><b>${markUserJudgement(years, acceptance.isUserJudgement)}</b></td>
    <td class="nowrap">${formatFellingDate(timber.fellingDate)}</td>
    <td class="nowrap">${strings.methods[method]}</td>`;
}

function renderRow({ sample, date }: ReportedSample): Html {
  const { sampleId, species, widthsUm, ringCount, pith, barkEdge, sapwoodRingCount } = sample;
  const meanWidthMm = computeLengthUm(widthsUm) / ringCount / MICROMETRES_PER_UNIT.mm;
  return html`<tr>
    <th>${sampleId}</th>
    <td class="species">${species}</td>
    <td class="number">${ringCount}</td>
    <td class="number">${meanWidthMm.toFixed(2)}</td>
    <td class="nowrap">${pith && strings.yes}</td>
    <td class="number">${sapwoodRingCount === 0 ? strings.boundary : sapwoodRingCount}</td>
    <td class="nowrap">${barkEdge && strings.yes}</td>
    ${renderDateCells(date)}
  </tr>`;
}

export function* renderSampleTable(samples: readonly ReportedSample[]): Incremental<Html> {
  const rows = yield* mapIncrementally(samples, renderRow);
  const hasUserJudgement = samples.some(({ date }) => date?.acceptance.isUserJudgement);
  return html`<section>
    <h2>${strings.title}</h2>
    <table>
      <thead>
        <tr>
          <th>${columns.sample}</th>
          <th>${columns.species}</th>
          <th class="number">${columns.rings}</th>
          <th class="number">${columns.mean}</th>
          <th>${columns.pith}</th>
          <th class="number">${columns.sapwood}</th>
          <th>${columns.barkEdge}</th>
          <th>${columns.years}</th>
          <th>${columns.fellingDate}</th>
          <th>${columns.method}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
    <p class="key">${strings.key} ${hasUserJudgement && strings.userJudgementKey}</p>
  </section>`;
}
