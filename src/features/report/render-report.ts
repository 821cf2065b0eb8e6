import { reportStrings } from '@/core/i18n/report';
import type { Incremental } from '@/domain/incremental';

import { html } from './html';
import type { Report, ReportStamp } from './report';
import { REPORT_STYLE } from './report-style';
import { renderBarDiagrams } from './sections/bar-diagrams';
import { renderMatches } from './sections/matches';
import { renderMethod } from './sections/method';
import { renderOverlays } from './sections/overlays';
import { renderRingWidths } from './sections/ring-widths';
import { renderSampleTable } from './sections/sample-table';
import { renderHeader, renderSummary } from './sections/summary';
import { renderTMatrices } from './sections/t-matrices';

/** A self-contained HTML document for A4. A section without content is left out. */
export function* renderReport(report: Report, stamp: ReportStamp): Incremental<string> {
  const sections = [
    renderHeader(report.project, stamp),
    renderSummary(report),
    yield* renderSampleTable(report.samples),
    yield* renderBarDiagrams(report.timberSets),
    yield* renderTMatrices(report.timberSets),
    yield* renderMatches(report),
    yield* renderOverlays(report.dates),
    renderMethod(report, stamp),
    yield* renderRingWidths(report.samples),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${report.project.name} – ${reportStrings.kind}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
