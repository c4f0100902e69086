// The first page for family, set as roomily as one page allows.
import { sinceDiaryStart } from '../domain/insights/diaryStart';
import type { Day, Period } from '../domain/insights/period';
import { withoutBlanks } from '../domain/lists';
import { type Block, stacked } from './blocks';
import { type Part } from './family/blocks';
import { dayByDay } from './family/calendar';
import { help } from './family/help';
import { familyTimeline, lateCost } from './family/lateCost';
import { opening } from './family/opening';
import { oneRealDay } from './family/realDay';
import type { Markup } from './markup';
import { firstPageRoom } from './pageFrame';
import type { Report } from './request';

/** Each is kept if the page still fits. */
const EASE_STEPS = [1 / 2, 1 / 4, 1 / 8, 1 / 16, 1 / 32];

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
  const setAt = (parts: Part[], ease: number): Block =>
    stacked(parts.map((part) => part({ width, ease })));
  const versions = versionsOf(report);
  const parts = versions.find((each) => setAt(each, 0).height <= height) ?? versions.at(-1) ?? [];
  let page: Block | undefined;
  let ease = 0;
  for (const step of EASE_STEPS) {
    const roomier = setAt(parts, ease + step);
    if (roomier.height > height) continue;
    page = roomier;
    ease += step;
  }
  return (page ?? setAt(parts, 0)).markup;
}
