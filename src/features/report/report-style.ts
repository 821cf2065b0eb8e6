import { STANDARD_COLORS as colors } from '@/core/theme/colors';

import { html } from './html';

// System fonts only: the report loads no resource. iOS takes its page margins from the printer.
export const REPORT_STYLE = html`<style>
  @page {
    size: A4;
    margin: 16mm 16mm 18mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font:
        8pt Helvetica,
        Arial,
        sans-serif;
      color: ${colors.foregroundMuted};
    }
  }
  * {
    box-sizing: border-box;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body {
    margin: 0;
    font:
      9.5pt/1.45 Helvetica,
      Arial,
      sans-serif;
    color: ${colors.foreground};
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  .figure-value {
    font-family: Georgia, serif;
    font-weight: 600;
    line-height: 1.2;
  }
  h1 {
    margin: 4pt 0 10pt;
    font-size: 26pt;
  }
  h2 {
    margin: 20pt 0 6pt;
    padding-bottom: 3pt;
    font-size: 14pt;
    border-bottom: 0.75pt solid ${colors.actionFill};
  }
  h3 {
    margin: 10pt 0 3pt;
    font-size: 9.5pt;
  }
  h2,
  h3,
  .lead {
    break-after: avoid;
  }
  p {
    margin: 0 0 6pt;
  }
  svg {
    display: block;
    width: 100%;
    height: auto;
    overflow: visible;
  }
  svg text {
    font-size: 10px;
    fill: ${colors.foregroundMuted};
  }
  tr,
  .unbroken {
    break-inside: avoid;
  }
  header {
    padding-top: 10pt;
    border-top: 4pt solid ${colors.actionFill};
  }
  .kind {
    font-size: 9pt;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
    color: ${colors.actionFill};
  }
  .facts,
  .figures {
    display: flex;
    gap: 22pt;
  }
  .facts div:not(:first-child) {
    flex: none;
  }
  .label,
  .key {
    font-size: 8pt;
    color: ${colors.foregroundMuted};
  }
  .key {
    margin: 4pt 0;
  }
  .figures {
    justify-content: space-between;
    margin: 8pt 0;
    padding: 10pt 14pt;
    border-radius: 4pt;
    background: ${colors.background};
  }
  .figure-value {
    font-size: 16pt;
    white-space: nowrap;
  }
  .notes {
    white-space: pre-wrap;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 8.5pt;
    font-variant-numeric: tabular-nums;
  }
  th,
  td {
    padding: 2.5pt 4pt;
    text-align: left;
    vertical-align: top;
    border-bottom: 0.5pt solid ${colors.divider};
  }
  thead th {
    font-size: 8pt;
    vertical-align: bottom;
    white-space: nowrap;
    border-bottom: 0.75pt solid ${colors.foreground};
  }
  .number {
    text-align: right;
    white-space: nowrap;
  }
  .species {
    min-width: 68pt;
  }
  tbody th {
    min-width: 56pt;
  }
  .nowrap {
    white-space: nowrap;
  }
  .muted {
    color: ${colors.foregroundMuted};
  }
  .diagram,
  .matrix,
  .widths {
    table-layout: fixed;
  }
  .diagram {
    margin-bottom: 6pt;
    font-size: 8pt;
  }
  .diagram th,
  .diagram td {
    padding: 0;
    line-height: 1.1;
    vertical-align: middle;
    border: 0;
  }
  .diagram td:last-child {
    padding-left: 6pt;
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    gap: 2pt 12pt;
  }
  .legend span {
    display: flex;
    align-items: center;
    gap: 3pt;
  }
  .legend svg {
    width: 15pt;
  }
  .matrix {
    margin-bottom: 8pt;
    font-size: 7.5pt;
  }
  .matrix th,
  .matrix td {
    padding: 1.5pt 0;
    text-align: center;
  }
  .matrix tbody th {
    padding-right: 4pt;
    text-align: left;
  }
  .matrix .match {
    font-weight: 700;
    background: ${colors.matchStrongFill};
  }
  .sources {
    margin: 0;
    padding-left: 20pt;
    font-size: 8pt;
  }
  .sources li {
    margin-bottom: 3pt;
  }
  .overlay {
    margin-top: 6pt;
    font-size: 8.5pt;
  }
  .overlay-caption {
    display: flex;
    justify-content: space-between;
    gap: 12pt;
  }
  .widths {
    font-size: 7pt;
  }
  .widths th,
  .widths td {
    padding: 0;
    text-align: right;
    white-space: nowrap;
    border: 0;
  }
</style>`;
