import { TILE } from './clinician/headlines';
import { CELL, GAP, HEADING, LIST_INDENT } from './clinician/parts';
import { COLOURS } from './colours';
import { LINE_HEIGHT } from './measure';

/** The clinician page's own CSS, from the numbers that its blocks are measured with. */
export const CLINICIAN_RULES = `
.first h2 {
  margin: 0;
  padding-top: ${HEADING.above}pt;
  font-size: ${HEADING.size}pt;
  line-height: ${HEADING.line}pt;
}
.first p { margin: 0; padding-top: ${GAP.above}pt; }
.first .own p, .first .tiles p { padding: 0; }
.first ul { margin: 0; padding-left: ${LIST_INDENT}pt; }
.first svg { margin-top: ${GAP.above}pt; }
.first table { margin: 0; }
.first th, .first td {
  padding: ${CELL.down}pt ${CELL.across}pt ${CELL.down}pt 0;
  line-height: ${LINE_HEIGHT};
}
.first th { vertical-align: bottom; }
.first .beside { display: flex; gap: ${GAP.between}pt; }
.first .tiles { display: flex; gap: ${TILE.gap}pt; padding-top: ${TILE.above}pt; }
.first .beside > div, .first .tiles > div { flex: 1 1 0; min-width: 0; }
.first .tiles > div {
  padding: ${TILE.down}pt ${TILE.across}pt;
  border: ${TILE.border}pt solid ${COLOURS.border};
  border-radius: 6pt;
}
.first .number { font-size: 15pt; line-height: ${TILE.figure}pt; font-weight: 500; }`;
