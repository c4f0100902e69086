import { put, remove } from '../domain/records/edits';
import { lighterDayEdits } from '../domain/spoons/lighterDays';
import type { DateKey } from '../domain/time/days';
import { type DocumentName, documentsFor } from '../storage/documents';
import { change, save, type Undo } from './diaryStore';

const budgetDocuments = (dates: readonly DateKey[]): DocumentName[] =>
  dates.flatMap((date) => documentsFor(['dayBudgets'], { from: date, to: date }));

export const setBudget = (date: DateKey, budget: number): Promise<Undo> =>
  save(put('dayBudgets', { date, budget }));

/** The day goes back to the usual budget. */
export const resetBudget = (date: DateKey): Promise<Undo> =>
  change(
    ({ dayBudgets }) =>
      dayBudgets.filter((day) => day.date === date).map((day) => remove('dayBudgets', day)),
    budgetDocuments([date]),
  );

export const keepLighter = (dates: readonly DateKey[], fewer: number): Promise<Undo> =>
  change((diary) => lighterDayEdits(diary, dates, fewer), budgetDocuments(dates));
