import { COLOURS } from './colours';
import { Markup } from './markup';
import { LINE_HEIGHT, TEXT_SIZE } from './measure';
import { TITLE } from './pageFrame';
import { SPACING } from './pagination';
import { bodyWidth, FOOTER_HEIGHT, pageHeight } from './paper';
import type { ReportSetting } from './request';
import { TABLE } from './table';

/** WebKit prints a point a fifteenth larger unless it shrinks the page to fit, so footers sit higher. */
const WEBKIT_SHARE = 0.93;

/** The first page's own rules come last, and each starts with `.first`. */
export const stylesheet = ({ paper, margin }: ReportSetting, firstPageRules: string): Markup =>
  new Markup(`
@page { size: ${paper}; ${margin ? `margin: ${margin}pt;` : ''} }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  width: ${bodyWidth(paper)}pt;
  margin: 0 1pt;
  color: ${COLOURS.text};
  font: ${TEXT_SIZE}pt/${LINE_HEIGHT} -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
  overflow-wrap: anywhere;
  word-wrap: break-word;
  -webkit-text-size-adjust: none;
}
h1 { margin: 0; font-size: 20pt; line-height: ${TITLE.height}pt; font-weight: 500; }
h2 { margin: 12pt 0 2pt; font-size: 12pt; font-weight: 600; color: ${COLOURS.heading}; }
h3 { margin: 7pt 0 0; font-size: 10pt; font-weight: 600; }
p, ul { margin: 2pt 0; }
ul { padding-left: 13pt; }
svg { display: block; max-width: 100%; }
table { width: 100%; margin: 4pt 0 6pt; border-collapse: collapse; table-layout: fixed; }
th, td {
  padding: 0.8pt 5pt 0.8pt 0;
  text-align: left;
  vertical-align: top;
  font-size: 10pt;
  line-height: 1.24;
}
th { border-bottom: 0.75pt solid ${COLOURS.muted}; font-weight: 600; }
td { border-bottom: 0.5pt solid ${COLOURS.rowLine}; }
table, tr { break-inside: avoid; page-break-inside: avoid; }
header { margin-bottom: ${TITLE.gapBelow}pt; }
header p { margin: 0; }
.page {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-height: ${pageHeight(paper) * (margin ? 1 : WEBKIT_SHARE)}pt;
}
.page + .page { break-before: page; page-break-before: always; }
footer {
  display: flex;
  justify-content: space-between;
  margin-top: ${FOOTER_HEIGHT - 19}pt;
  padding-top: 5pt;
  border-top: 0.75pt solid ${COLOURS.border};
}
.row { display: flex; gap: 12pt; }
.row > div { flex: 1 1 0; min-width: 0; }
.muted, footer { color: ${COLOURS.muted}; }
.typed { white-space: pre-wrap; tab-size: 4; }
.typed > bdi { display: block; unicode-bidi: plaintext; }
.empty { margin-top: 24pt; font-size: 14pt; }
section + section { margin-top: ${SPACING.aboveSection}pt; }
.details h2 { margin: 0; line-height: ${SPACING.heading}pt; }
.details p { margin: ${SPACING.aroundParagraph}pt 0; }
.details table { margin: ${TABLE.above}pt 0 0; break-inside: auto; page-break-inside: auto; }
.details th, .details td {
  padding: ${TABLE.padding}pt ${TABLE.gutter}pt ${TABLE.padding}pt 0;
  border-bottom-width: ${TABLE.rule}pt;
  line-height: ${TABLE.line}pt;
}
.details th { padding-right: 0; vertical-align: bottom; white-space: pre; }
.daily { gap: 15pt; }
.daily table { table-layout: auto; }
.daily td { padding: 0 2pt 0 0; white-space: nowrap; }
.daily th { padding-right: 3pt; }
.daily td:nth-child(2), .daily th:nth-child(2) { padding-left: 4pt; }
.daily td:nth-child(2) { border-left: ${TABLE.rule}pt solid ${COLOURS.rowLine}; }
.daily .month { background: ${COLOURS.paleTeal}; color: ${COLOURS.heading}; font-weight: 600; }
${firstPageRules}
`);
