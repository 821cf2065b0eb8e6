import { commonStrings } from '@/core/i18n/common';
import { fellingStrings, formatFellingDate } from '@/core/i18n/felling';
import { formatDate } from '@/core/i18n/format';
import { projectStrings } from '@/core/i18n/projects';
import { reportStrings } from '@/core/i18n/report';
import type { FellingDate } from '@/domain/felling/estimate-felling-date';
import { getProjectLocation, type Project } from '@/domain/projects/project';
import { getTotalSpan, type TimberCombination } from '@/domain/site-review/timber';
import { formatYearSpan, type YearSpan } from '@/domain/years';

import { type Html, html } from '../html';
import type { Report, ReportedDate, ReportStamp } from '../report';
import { markUserJudgement } from './parts';

const strings = reportStrings.summary;

export function renderHeader(project: Project, { createdAt }: ReportStamp): Html {
  const location = getProjectLocation(project);
  const { site, region, coordinates, date } = reportStrings.facts;
  const facts = [
    [site, project.siteName],
    [region, commonStrings.regions[project.region]],
    [coordinates, location && projectStrings.detail.location(location)],
    [date, formatDate(createdAt)],
  ].filter(([, value]) => value);
  return html`<header>
    <div class="kind">${reportStrings.kind}</div>
    <h1>${project.name}</h1>
    <div class="facts">
      ${facts.map(
        ([label, value]) =>
          html`<div>
            <div class="label">${label}</div>
            ${value}
          </div>`,
      )}
    </div>
  </header>`;
}

function renderFigure(label: string, value: string): Html {
  return html`<div>
    <div class="label">${label}</div>
    <div class="figure-value">${value}</div>
  </div>`;
}

/** Marked unless reliable dates alone reach both ends of the span. */
function renderSpanFigure(dates: ReportedDate[], { startYear, endYear }: YearSpan): Html {
  const reliableDates = dates.filter(({ acceptance }) => !acceptance.isUserJudgement);
  const isReliable =
    reliableDates.some(({ timber }) => timber.startYear === startYear) &&
    reliableDates.some(({ timber }) => timber.endYear === endYear);
  return renderFigure(
    strings.span,
    markUserJudgement(formatYearSpan(startYear, endYear), !isReliable),
  );
}

function getEarliestYear(date: FellingDate): number {
  return date.kind === 'exact' ? date.year : date.earliestYear;
}

/** The combination if the user chose one that holds, else the timber that was felled last. */
function renderFellingFigure(dates: ReportedDate[], combination: TimberCombination | null): Html {
  if (combination?.fellingDate) {
    const isUserJudgement = dates.some(
      ({ timber, acceptance }) =>
        acceptance.isUserJudgement && combination.timbers.includes(timber),
    );
    const text = markUserJudgement(formatFellingDate(combination.fellingDate), isUserJudgement);
    return renderFigure(strings.combinedFelling, text);
  }
  const { timber, acceptance } = dates.reduce((latest, date) =>
    getEarliestYear(date.timber.fellingDate) > getEarliestYear(latest.timber.fellingDate)
      ? date
      : latest,
  );
  const text = markUserJudgement(formatFellingDate(timber.fellingDate), acceptance.isUserJudgement);
  return renderFigure(strings.latestFelling(timber.sample.sampleId), text);
}

function describeCombination({ fellingDate, agreementIndex, timbers }: TimberCombination): string {
  const { agreement, withheld, disagreement } = fellingStrings.combination;
  const opening = strings.combination(timbers.map(({ sample }) => sample.sampleId));
  if (fellingDate === null) return `${opening}. ${withheld}. ${disagreement(agreementIndex ?? 0)}`;
  return agreementIndex === null ? `${opening}.` : `${opening} (${agreement(agreementIndex)}).`;
}

export function renderSummary({ project, samples, dates, timberSets, combination }: Report): Html {
  const span = dates.length > 0 && getTotalSpan(dates.map(({ timber }) => timber));
  const userJudgementCount = dates.filter(({ acceptance }) => acceptance.isUserJudgement).length;
  const floatingCount = timberSets
    .filter((set) => set.floatingGroupNumber !== null)
    .flatMap((set) => set.timbers).length;
  const sentences = [
    span ? strings.dated(dates.length, samples.length, span) : strings.noneDated(samples.length),
    dates.length > userJudgementCount && strings.reliable(dates.length - userJudgementCount),
    userJudgementCount > 0 && strings.userJudgements(userJudgementCount),
    floatingCount > 0 && strings.floating(floatingCount),
    combination && describeCombination(combination),
  ];
  return html`<section>
    <h2>${strings.title}</h2>
    ${
      span &&
      html`<div class="figures">
        ${renderFigure(strings.datedCount, strings.fraction(dates.length, samples.length))}
        ${renderSpanFigure(dates, span)} ${renderFellingFigure(dates, combination)}
      </div>`
    }
    <p>${sentences.filter(Boolean).join(' ')}</p>
    ${
      project.notes &&
      html`<h3>${strings.notes}</h3>
        <div class="notes">${project.notes}</div>`
    }
  </section>`;
}
