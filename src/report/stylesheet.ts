import { COLOURS } from './colours';
import { Markup } from './markup';
import type { ReportSetting } from './request';

export const stylesheet = ({ paper, margin }: ReportSetting): Markup =>
  new Markup(`
@page { size: ${paper}; ${margin ? `margin: ${margin}pt;` : ''} }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  margin: 0 1pt;
  color: ${COLOURS.text};
  font: 10pt/1.33 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
  overflow-wrap: anywhere;
  word-wrap: break-word;
}
h1 { margin: 0; font-size: 20pt; line-height: 1.2; font-weight: 500; }
h2 { margin: 12pt 0 2pt; font-size: 12pt; font-weight: 600; color: ${COLOURS.heading}; }
h3 { margin: 7pt 0 0; font-size: 10pt; font-weight: 600; }
section h2 { margin-top: 14pt; }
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
table, tr, .whole { break-inside: avoid; page-break-inside: avoid; }
.cover {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-height: ${paper === 'a4' ? 700 : 650}pt;
}
.crowded { line-height: 1.16; }
.crowded h1 { font-size: 17pt; }
.crowded h2 { margin-top: 5pt; font-size: 11pt; }
.crowded .figure { font-size: 14pt; }
.details { break-before: page; page-break-before: always; }
.row { display: flex; gap: 12pt; }
.row > div { flex: 1 1 0; min-width: 0; }
.buys > div { max-width: 25%; margin-top: 3pt; }
.headlines { margin: 8pt 0 4pt; }
.headline { padding: 5pt 9pt; border: 0.75pt solid ${COLOURS.border}; border-radius: 7pt; }
.figure { margin: 0; font-size: 17pt; font-weight: 500; }
.muted, .footer { color: ${COLOURS.muted}; }
.footer { margin-top: 8pt; padding-top: 5pt; border-top: 0.75pt solid ${COLOURS.border}; }
.typed { white-space: pre-wrap; unicode-bidi: plaintext; }
.empty { margin-top: 24pt; font-size: 14pt; }
`);
