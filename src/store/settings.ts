import { put } from '../domain/records/edits';
import type { ReportChoices, Settings } from '../domain/records/settings';
import { defaultBudgetEdits } from '../domain/spoons/spoons';
import { dayStartEdits } from '../domain/time/currentDay';
import type { Clock } from '../domain/time/days';
import { changeHistory } from './clock';
import { change, changeToLatest, diaryStore, type Undo } from './diaryStore';

export const useSetting = <K extends keyof Settings>(key: K): Settings[K] =>
  diaryStore((state) => state.diary.settings[key]);

export const changeSettings = (changes: Partial<Omit<Settings, 'defaultBudget'>>): Promise<Undo> =>
  change(({ settings }) => [put('settings', { ...settings, ...changes })]);

export const moveDayStart = (dayStartsAt: Clock): Promise<Undo> =>
  change((diary, { now }) => dayStartEdits(diary, dayStartsAt, now));

export const setDefaultBudget = (budget: number): Promise<Undo> =>
  changeHistory((diary, { today }) => defaultBudgetEdits(diary, budget, today));

export const keepReportChoices = (report: ReportChoices): Promise<Undo> =>
  changeToLatest('report', ({ settings }) => [put('settings', { ...settings, report })]);
