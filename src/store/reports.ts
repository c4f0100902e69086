import { timeText } from '../device/clockFormat';
import { region } from '../device/region';
import { SaveFailure } from '../domain/failures';
import { OVER_BUDGET_SOURCES } from '../domain/insights/afterOverBudget';
import { findingRange } from '../domain/insights/comparison';
import { ENTRY_SOURCES } from '../domain/insights/diaryStart';
import { latestDate } from '../domain/time/currentDay';
import { files } from '../files/files';
import { PAGE_MARGIN } from '../files/types';
import { reportHtml } from '../report/reportHtml';
import {
  paperFor,
  rangeSoFar,
  reportFileName,
  type ReportRequest,
  requireReportable,
  showsOverBudget,
} from '../report/request';
import { type DocumentName, documentsFor } from '../storage/documents';
import { diaryStore, load, monthsWith } from './diaryStore';

const REPORT_SOURCES = [
  'activityEntries',
  'dayBudgets',
  'dayNotes',
  'symptomEntries',
  'sleepEntries',
  'doseEvents',
  'journalEntries',
] as const;

/** The finding looks further back than the report's own range. */
function documentsForFinding({ range, sections }: ReportRequest): DocumentName[] {
  if (!showsOverBudget(sections)) return [];
  const { to } = rangeSoFar(range, latestDate(diaryStore.getState().diary, Date.now()));
  return documentsFor(OVER_BUDGET_SOURCES, findingRange(to));
}

export async function createReport(
  request: ReportRequest,
  output: 'share' | 'print',
): Promise<void> {
  requireReportable(request);
  const diary = await load([
    ...documentsFor(REPORT_SOURCES, request.range),
    ...documentsForFinding(request),
  ]);
  const paper = paperFor(region.country());
  const margin = files.printerSetsMargins ? 0 : PAGE_MARGIN;
  const storedMonths = monthsWith(ENTRY_SOURCES);
  const setting = { now: Date.now(), timeText, paper, margin, storedMonths };
  const html = reportHtml(diary, request, setting);
  try {
    if (output === 'print') await files.print(html, paper);
    else await files.sharePdf(html, paper, reportFileName(request));
  } catch (error) {
    throw new SaveFailure(error);
  }
}
