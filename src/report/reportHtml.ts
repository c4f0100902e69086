import { diaryStartIn } from '../domain/insights/diaryStart';
import { hasEntries, periodOf } from '../domain/insights/period';
import { withoutBlanks } from '../domain/lists';
import { dosesIn } from '../domain/medications/doses';
import type { Diary } from '../domain/records/records';
import { latestDate } from '../domain/time/currentDay';
import { gapNotice } from '../wording/losses';
import { budgetSection } from './budgetSection';
import { clinicianPage } from './clinicianCover';
import { CLINICIAN_RULES } from './clinicianRules';
import { crashSection } from './crashSection';
import { familyPage, familyTitle } from './familyCover';
import { FAMILY_RULES } from './familyRules';
import { html, type Markup } from './markup';
import { medicationSection } from './medicationSection';
import { firstPage, numberedPages } from './pageFrame';
import {
  rangeSoFar,
  type Report,
  type ReportRequest,
  type ReportSetting,
  reportTitle,
  requireReportable,
} from './request';
import { sleepSection } from './sleepSection';
import { stylesheet } from './stylesheet';
import { symptomSection } from './symptomSection';
import { printedWriting, writingSections } from './writingSections';

const FIRST_PAGE_RULES = { family: FAMILY_RULES, clinician: CLINICIAN_RULES };

/** Doses that only fell due, with no answer, do not count. */
const hasAnythingRecorded = (report: Report): boolean =>
  hasEntries(report.period) ||
  report.doses.some(
    ({ event }) => event && event.status !== 'pending' && event.status !== 'missed',
  ) ||
  printedWriting(report).journal.length > 0;

function pages(report: Report): Markup[] {
  const { period, request, shows } = report;
  const forFamily = request.reader === 'family';
  const title = forFamily ? familyTitle(period) : 'Energy and symptom summary';
  if (!hasAnythingRecorded(report)) {
    const kind = gapNotice(period.diary.gaps, period.range) ? 'readable entries' : 'entries';
    return [firstPage(report, title, html`<p class="empty">No ${kind} in this period</p>`)];
  }

  const sections = withoutBlanks([
    shows('budget') && budgetSection(report),
    shows('symptoms') && symptomSection(report),
    shows('crashes') && crashSection(report),
    shows('sleep') && sleepSection(report),
    shows('adherence') && medicationSection(report),
    ...writingSections(report),
  ]);
  const summary = forFamily ? familyPage(report) : clinicianPage(report);
  const first = firstPage(report, title, summary);
  return request.firstPageOnly || !sections.length ? [first] : [first, html`${sections}`];
}

/** The whole document. It has no script and loads nothing. */
export function reportHtml(diary: Diary, request: ReportRequest, setting: ReportSetting): string {
  requireReportable(request);
  const today = latestDate(diary, setting.now);
  const range = rangeSoFar(request.range, today);
  const period = periodOf(diary, range, today);
  const report: Report = {
    ...setting,
    request,
    period,
    diaryStart: diaryStartIn(period, setting.storedMonths),
    doses: dosesIn(diary, range, setting.now),
    shows: (section) => request.sections.includes(section),
  };
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${reportTitle(request)}</title>
        <style>${stylesheet(setting, FIRST_PAGE_RULES[request.reader])}</style>
      </head>
      <body>${numberedPages(pages(report))}</body>
    </html>`.text;
}
