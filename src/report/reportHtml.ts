import { diaryStartIn } from '../domain/insights/diaryStart';
import { periodOf } from '../domain/insights/period';
import { type Dose, dosesIn } from '../domain/medications/doses';
import type { Diary } from '../domain/records/records';
import { latestDate } from '../domain/time/currentDay';
import { familyTitle } from '../wording/forFamily';
import { clinicianPage } from './clinicianCover';
import { CLINICIAN_RULES } from './clinicianRules';
import { detailPages } from './detailPages';
import { familyPage } from './familyCover';
import { FAMILY_RULES } from './familyRules';
import { html, type Markup } from './markup';
import { emptyPage, firstPage, numberedPages } from './pageFrame';
import {
  rangeSoFar,
  type Report,
  type ReportRequest,
  type ReportSetting,
  reportTitle,
  requireReportable,
} from './request';
import { stylesheet } from './stylesheet';
import { printedWriting } from './writingSections';

const FIRST_PAGE_RULES = { family: FAMILY_RULES, clinician: CLINICIAN_RULES };

/** A dose that only fell due is no entry. */
const isAnswered = ({ event }: Dose): boolean =>
  Boolean(event && event.status !== 'pending' && event.status !== 'missed');

/** What is left out does not count. */
function hasEntriesToPrint(report: Report): boolean {
  const { period, doses, request } = report;
  const { days, crashes } = period;
  const hasEntries = {
    budget: days.some((day) => day.used !== null || day.tooUnwell),
    symptoms: days.some((day) => day.symptoms.length > 0 || day.tooUnwell),
    crashes: crashes.length > 0,
    sleep: days.some((day) => day.sleeps.length > 0),
    adherence: doses.some(isAnswered),
  };
  if (request.sections.some((section) => hasEntries[section])) return true;
  return !request.firstPageOnly && printedWriting(report).journal.length > 0;
}

function pages(report: Report): Markup[] {
  const { period, request } = report;
  const forFamily = request.reader === 'family';
  const title = forFamily ? familyTitle(period) : 'Energy and symptom summary';
  if (!hasEntriesToPrint(report)) return [emptyPage(report, title)];
  const first = firstPage(report, title, forFamily ? familyPage(report) : clinicianPage(report));
  return request.firstPageOnly ? [first] : [first, ...detailPages(report)];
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
