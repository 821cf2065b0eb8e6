import { reportStrings } from '@/core/i18n/report';
import { resolveGenus } from '@/domain/masters/species';

import { type Html, html } from '../html';
import type { Report, ReportStamp } from '../report';

const { sapwood, method } = reportStrings;

export function renderMethod({ model, dates }: Report, stamp: ReportStamp): Html {
  const isModelApplied = dates.some(
    ({ timber }) => resolveGenus(timber.sample.species) === 'Quercus',
  );
  const libraryVersions = [
    ...new Set((dates.length > 0 ? dates : [stamp]).map((source) => source.libraryVersion)),
  ];
  return html`<section class="unbroken">
      <h2>${sapwood.title}</h2>
      <p>${model && isModelApplied ? sapwood.model(model) : sapwood.noModel}</p>
      <p>${sapwood.rules}</p>
    </section>
    <section class="unbroken">
      <h2>${method.title}</h2>
      ${method.paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      <p>
        ${method.versions(
          stamp.appVersion,
          libraryVersions.sort((first, second) => first - second),
        )}
      </p>
    </section>`;
}
