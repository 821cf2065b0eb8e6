import { formatPercentage, formatStatistic } from '@/core/i18n/format';
import { reportStrings } from '@/core/i18n/report';
import { formatGenus, siteDatingStrings } from '@/core/i18n/site-dating';
import { type Incremental, mapIncrementally } from '@/domain/incremental';
import { formatYear } from '@/domain/years';

import { type Html, html } from '../html';
import type { CitedMatch, Report, ReportedChronology, ReportedDate } from '../report';
import { markUserJudgement } from './parts';

const strings = reportStrings.matches;

/** The distinct citations; a match refers to its own by position. */
type Citations = readonly string[];

function getCitation({ masterName, sourceText }: CitedMatch): string {
  return `${masterName}. ${sourceText}`;
}

const COLUMN_HEADINGS = html`<th>${strings.master}</th>
  ${strings.statistics.map((heading) => html`<th class="number">${heading}</th>`)}`;

function renderMatchCells(match: CitedMatch, citations: Citations): Html {
  const { endYear, overlap, t, r, glk } = match.candidate;
  return html`<td>
      ${match.masterName} <span class="muted">[${citations.indexOf(getCitation(match)) + 1}]</span>
    </td>
    <td class="number">${formatYear(endYear)}</td>
    <td class="number">${overlap}</td>
    <td class="number"><b>${formatStatistic(t)}</b></td>
    <td class="number">${formatStatistic(r)}</td>
    <td class="number">${formatPercentage(glk)}</td>`;
}

function renderChronology(chronology: ReportedChronology, citations: Citations): Html {
  const { genus, memberLabels, matches, isReliable, conflicts } = chronology;
  const title = strings.chronology(formatGenus(genus), memberLabels.length, chronology);
  const warnings = [
    ...(isReliable ? [] : [strings.unreliableChronology]),
    ...conflicts.map((conflict) => siteDatingStrings.group.conflict(conflict.label, conflict)),
  ];
  return html`<div class="unbroken">
    <h3>${title}</h3>
    ${warnings.length > 0 && html`<p>${warnings.join(' ')}</p>`}
    <table>
      <thead>
        <tr>
          ${COLUMN_HEADINGS}
        </tr>
      </thead>
      <tbody>
        ${matches.map(
          (match) =>
            html`<tr>
              ${renderMatchCells(match, citations)}
            </tr>`,
        )}
      </tbody>
    </table>
    <p class="key">${strings.members(memberLabels)}</p>
  </div>`;
}

function renderSampleRows(
  { timber, acceptance, matches }: ReportedDate,
  citations: Citations,
): Html[] {
  const label = markUserJudgement(timber.sample.sampleId, acceptance.isUserJudgement);
  return matches.map(
    (match, index) =>
      html`<tr>
        <th>${index === 0 && label}</th>
        ${renderMatchCells(match, citations)}
      </tr>`,
  );
}

export function* renderMatches({ chronologies, dates }: Report): Incremental<Html | null> {
  if (dates.length === 0) return null;
  const citations = [
    ...new Set([...chronologies, ...dates].flatMap(({ matches }) => matches.map(getCitation))),
  ];
  const sampleRows = yield* mapIncrementally(dates, (date) => renderSampleRows(date, citations));
  return html`<section>
    <h2>${strings.title}</h2>
    ${chronologies.map((chronology) => renderChronology(chronology, citations))}
    <h3>${strings.samples}</h3>
    <p class="key lead">${strings.key}</p>
    <table>
      <thead>
        <tr>
          <th>${strings.sample}</th>
          ${COLUMN_HEADINGS}
        </tr>
      </thead>
      <tbody>
        ${sampleRows}
      </tbody>
    </table>
    <h3>${strings.sources}</h3>
    <ol class="sources">
      ${citations.map((citation) => html`<li>${citation}</li>`)}
    </ol>
  </section>`;
}
