import { COLOURS } from './colours';
import { HEADING_HEIGHT, PARAGRAPH_GAP } from './family/blocks';
import { CALENDAR } from './family/calendar';
import { HELP_COLUMNS } from './family/help';
import { OPENING } from './family/opening';
import { REAL_DAY } from './family/realDay';

/** The family page's own CSS. Each selector starts with `.first`. */
export const FAMILY_RULES = `
.first h2 { margin: 0; line-height: ${HEADING_HEIGHT}pt; }
.first .prose { margin: 0 0 ${PARAGRAPH_GAP}pt; }
.first strong { font-weight: 600; }
.first .opening {
  margin: ${OPENING.above}pt 0 ${OPENING.below}pt;
  padding-left: ${OPENING.indent - 3}pt;
  border-left: 3pt solid ${COLOURS.teal};
}
.first .calendar { display: flex; gap: ${CALENDAR.gap}pt; }
.first .calendar > div, .first .help > div { flex: 1 1 0; min-width: 0; }
.first .legend { display: flex; flex-direction: column; justify-content: center; }
.first .legend .key { flex: 1 0 auto; max-height: 23pt; }
.first .months { display: flex; gap: ${CALENDAR.monthGap}pt; margin-bottom: ${CALENDAR.belowMonths}pt; }
.first .keys { display: grid; grid-template-columns: repeat(3, auto); justify-content: space-between; }
.first .key { display: flex; align-items: center; gap: 5pt; height: ${CALENDAR.keyHeight}pt; white-space: nowrap; }
.first .steps { display: flex; gap: ${REAL_DAY.gap}pt; }
.first .step { flex: none; }
.first .step svg { margin-bottom: ${REAL_DAY.belowSpoons}pt; }
.first .step p, .first .help p { margin: 0; }
.first .ending { margin: 0; font-size: ${REAL_DAY.endingSize}pt; font-weight: 500; }
.first .steps + .ending { margin-top: ${REAL_DAY.aboveEnding}pt; }
.first .steps .ending {
  display: flex;
  align-items: center;
  padding-left: ${REAL_DAY.indent - 1}pt;
  border-left: 0.75pt dashed ${COLOURS.guide};
}
.first .help { display: flex; gap: ${HELP_COLUMNS.gap}pt; }
.first .help ul { margin: 0; padding-left: ${HELP_COLUMNS.indent}pt; }
`;
