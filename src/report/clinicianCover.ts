// The first page for a clinician, set in the roomiest layout that fits.
import { type AfterOverBudget, afterOverBudget } from '../domain/insights/afterOverBudget';
import { sinceDiaryStart } from '../domain/insights/diaryStart';
import { doseChanges } from '../domain/insights/medicationChanges';
import { withoutBlanks } from '../domain/lists';
import { overBudgetBasis, overBudgetCaveat, overBudgetFinding } from '../wording/overBudget';
import { paragraph } from '../wording/words';
import { type Block, stacked } from './blocks';
import { headlines, heartRate } from './clinician/headlines';
import { type Layout, ROOMY, STEPS } from './clinician/layouts';
import { medications, medicationsOf } from './clinician/medications';
import { words } from './clinician/parts';
import { activitiesTable, averagesTable, smallTables } from './clinician/smallTables';
import { changesKey, timeline, timelineParts } from './clinician/timeline';
import { toDiscuss } from './clinician/toDiscuss';
import type { Markup } from './markup';
import { firstPageRoom } from './pageFrame';
import { type Report, showsOverBudget } from './request';

const findingText = (result: AfterOverBudget): string =>
  paragraph(overBudgetFinding(result), overBudgetBasis(result), overBudgetCaveat(result));

/** Works out the figures once, to be set in any layout. */
function pageSetter(report: Report, width: number): (layout: Layout) => Block {
  const { period, request, diaryStart, shows } = report;
  const kept = sinceDiaryStart(period, diaryStart);
  const changes = shows('adherence') ? doseChanges(period.diary, period.range, diaryStart) : [];
  const drawnChanges = changes.filter(({ change }) => change.date >= kept.range.from);
  const parts = timelineParts(report, kept);
  const chart = parts && {
    period: kept,
    parts,
    changes: drawnChanges,
    changesKey: changesKey(drawnChanges, report, width),
  };
  const finding =
    showsOverBudget(request.sections) && afterOverBudget(period.diary, period.range.to);
  const tables = withoutBlanks([averagesTable(report, kept), activitiesTable(report, kept)]);
  const pulse = heartRate(report, width);
  const taken = shows('adherence') && medicationsOf(report, changes);

  return (layout) => {
    const { panelHeight, rows } = layout;
    const leftOff = withoutBlanks([
      chart && panelHeight === null && 'the chart',
      tables.length > 0 && rows === 0 && 'the averages and activities',
      taken && !layout.counts && 'each medication’s counts',
    ]);
    return stacked([
      toDiscuss(request.toDiscuss, layout.mostBullets, width),
      headlines(report, kept, layout, width),
      chart && timeline(chart, layout, width),
      finding && layout.findings.includes(finding.state) && words(findingText(finding), width),
      tables.length > 0 && rows > 0 && smallTables(tables, rows, width),
      pulse,
      taken && medications(taken, report, layout, width),
      leftOff.length > 0 && words(`Left off for room: ${leftOff.join('; ')}.`, width, 'muted'),
    ]);
  };
}

export function clinicianPage(report: Report): Markup {
  const room = firstPageRoom(report);
  const setIn = pageSetter(report, room.width);
  let layout = ROOMY;
  let page = setIn(layout);
  for (const step of STEPS) {
    if (page.height <= room.height) break;
    layout = { ...layout, ...step };
    page = setIn(layout);
  }
  return page.markup;
}
