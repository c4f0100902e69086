// The first page for family, set as roomily as one page allows.
import { sinceDiaryStart } from '../domain/insights/diaryStart';
import type { Day, Period } from '../domain/insights/period';
import { withoutBlanks } from '../domain/lists';
import { type Block, stacked } from './blocks';
import { type Part } from './familyBlocks';
import { dayByDay } from './familyCalendar';
import { help } from './familyHelp';
import { familyTimeline, lateCost } from './familyLateCost';
import { opening } from './familyOpening';
import { oneRealDay } from './familyRealDay';
import type { Markup } from './markup';
import { firstPageRoom } from './pageFrame';
import type { Report } from './request';

const EASES = [1, 0.85, 0.7, 0.6, 0.5, 0.42, 0.35, 0.28, 0.21, 0.14, 0.07, 0.01, 0];

/** The days since the diary began, without what was unticked, so that no part can show it. */
function shownPeriod({ period, diaryStart, shows }: Report): Period {
  const kept = sinceDiaryStart(period, diaryStart);
  const days = kept.days.map((day): Day => ({
    ...day,
    ...(!shows('budget') && { used: null, isRough: false, activities: [] }),
    ...(!shows('symptoms') && { fatigue: null, tooUnwell: false }),
    ...(!shows('crashes') && { inCrash: false }),
  }));
  return { ...kept, days, crashes: shows('crashes') ? kept.crashes : [] };
}

/** The whole page first. Long passages then take the place of one picture after another. */
function versionsOf(report: Report): Part[][] {
  const shown = shownPeriod(report);
  const day = oneRealDay(report, shown);
  const start = opening(report, shown, !day);
  const startAlone = opening(report, shown, true);
  const calendar = dayByDay(shown, report.shows('symptoms'));
  const cost = lateCost(report);
  const words = help(report);
  return [
    [start, calendar, day, cost, familyTimeline(shown), words],
    [start, calendar, day, cost, words],
    [startAlone, calendar, cost, words],
    [startAlone, cost, words],
  ].map(withoutBlanks);
}

export function familyPage(report: Report): Markup {
  const { width, height } = firstPageRoom(report);
  let page: Block = stacked([]);
  for (const parts of versionsOf(report)) {
    for (const ease of EASES) {
      page = stacked(parts.map((part) => part({ width, ease })));
      if (page.height <= height) return page.markup;
    }
  }
  return page.markup;
}
