// A row for each thing that the user recorded.
import { type MedicationChange, medicationCourses } from '../domain/insights/medicationChanges';
import { compareText, indexById, withoutBlanks } from '../domain/lists';
import { doseTitle, isAnswered } from '../domain/medications/doses';
import { doseOn } from '../domain/medications/schedule';
import { PATTERNS } from '../domain/records/breathing';
import { factsOf, OWNERS } from '../domain/records/collections';
import { datesTouched, triggerOf } from '../domain/records/crashes';
import { gapsIn } from '../domain/records/gaps';
import { JOURNAL_KINDS } from '../domain/records/journal';
import { nameFinder } from '../domain/records/libraries';
import type { Diary, DoseEvent, Gap } from '../domain/records/records';
import { sleepKind, sleepMinutes } from '../domain/records/sleep';
import {
  type Clock,
  clockIn,
  dateIn,
  type DateKey,
  type DateRange,
  isWithin,
  overlaps,
  type Stamp,
} from '../domain/time/days';
import { ROUGH_TOTAL_NAME, TOO_UNWELL } from '../wording/dayTotals';
import { unscheduledText } from '../wording/intakes';
import { lostRecordsText } from '../wording/losses';
import { doseOrNone } from '../wording/schedules';
import { SLEEP_KIND_NAMES } from '../wording/sleepKinds';
import { counted } from '../wording/words';
import { tickedWriting, writingKey } from './privateWriting';

export const SPREADSHEET_SOURCES = [
  'activityEntries',
  'dayBudgets',
  'dayNotes',
  'symptomEntries',
  'crashes',
  'sleepEntries',
  'doseEvents',
  'goalProgress',
  'breathSessions',
  'journalEntries',
] as const;

export const WHOLE_DIARY: DateRange = { from: '1970-01-01', to: '2099-12-31' };

export const isWholeDiary = ({ from, to }: DateRange): boolean =>
  from === WHOLE_DIARY.from && to === WHOLE_DIARY.to;

export interface SpreadsheetRequest {
  range: DateRange;
  /** The keys of the journal entries and notes to export. */
  ticked: ReadonlySet<string>;
}

export interface SpreadsheetRow {
  /** Empty where none was recorded. */
  date: DateKey;
  time?: Clock;
  kind: string;
  name?: string;
  value?: number;
  unit?: string;
  /** The user's own words. */
  note?: string;
  /** The entry's other facts. */
  detail?: string;
}

type TickedText = ReadonlyMap<string, string>;

const when = (at: Stamp): { date: DateKey; time: Clock } => ({
  date: dateIn(at),
  time: clockIn(at),
});
const momentIn = (at: Stamp): string => `${dateIn(at)} ${clockIn(at)}`;
const facts = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(', ');

function spoonRows(diary: Diary, texts: TickedText): SpreadsheetRow[] {
  const nameOf = nameFinder(diary.activityTypes);
  const unit = 'spoons';
  return [
    ...diary.dayBudgets.map(({ date, budget }) => ({
      date,
      kind: 'Budget for the day',
      value: budget,
      unit,
    })),
    ...diary.dayNotes.flatMap(({ date, roughTotal, tooUnwell }) =>
      withoutBlanks<SpreadsheetRow>([
        roughTotal !== undefined && { date, kind: ROUGH_TOTAL_NAME, value: roughTotal, unit },
        tooUnwell && { date, kind: TOO_UNWELL },
      ]),
    ),
    ...diary.activityEntries.map(({ id, date, time, untimed, typeId, cost }) => ({
      date,
      time: untimed ? undefined : clockIn(time),
      kind: 'Activity',
      name: nameOf(typeId),
      value: cost,
      unit,
      note: texts.get(writingKey('activityEntries', id)),
    })),
  ];
}

function symptomRows(diary: Diary, texts: TickedText): SpreadsheetRow[] {
  const nameOf = nameFinder(diary.symptomTypes);
  const types = indexById(diary.symptomTypes);
  return diary.symptomEntries.map(({ id, date, at, untimed, typeId, value, posture }) => ({
    date,
    time: untimed ? undefined : clockIn(at),
    kind: 'Symptom',
    // In the name, so that an average by name never mixes lying with standing.
    name: posture ? `${nameOf(typeId)} (${posture})` : nameOf(typeId),
    value,
    unit: types.get(typeId)?.kind === 'bpm' || value > 10 ? 'bpm' : 'out of 10',
    note: texts.get(writingKey('symptomEntries', id)),
  }));
}

function crashRows(diary: Diary, texts: TickedText): SpreadsheetRow[] {
  const activityName = nameFinder(diary.activityTypes);
  const symptomName = nameFinder(diary.symptomTypes);
  return diary.crashes.map((crash) => {
    const trigger = triggerOf(crash, activityName);
    return {
      ...when(crash.start),
      kind: 'Crash',
      name: 'Severity',
      value: crash.severity,
      unit: 'out of 5',
      note: texts.get(writingKey('crashes', crash.id)),
      detail: facts(
        crash.end ? `ended ${momentIn(crash.end)}` : 'not ended',
        trigger && `suspected trigger: ${trigger}`,
        crash.symptomIds.length > 0 && `symptoms: ${crash.symptomIds.map(symptomName).join(', ')}`,
      ),
    };
  });
}

const sleepRows = (diary: Diary, texts: TickedText): SpreadsheetRow[] =>
  diary.sleepEntries.map((sleep) => {
    const kind = sleepKind(sleep);
    const row = {
      date: dateIn(sleep.wake),
      kind: 'Sleep',
      name: SLEEP_KIND_NAMES[kind],
      value: sleepMinutes(sleep),
      unit: 'minutes',
      note: texts.get(writingKey('sleepEntries', sleep.id)),
    };
    if (kind === 'sleepless') return row;
    const detail = facts(
      `from ${momentIn(sleep.bedtime)}`,
      `refreshment ${sleep.refreshment} out of 10`,
      counted(sleep.wakeUps, 'wake-up'),
    );
    return { ...row, time: clockIn(sleep.wake), detail };
  });

function doseRows(diary: Diary): SpreadsheetRow[] {
  const nameOf = nameFinder(diary.medications);
  const medications = indexById(diary.medications);
  const usualDose = ({ medicationId, scheduledAt }: DoseEvent): string =>
    doseOn(medications.get(medicationId) ?? { dose: '' }, dateIn(scheduledAt));
  return diary.doseEvents.filter(isAnswered).map((event) => ({
    ...when(event.scheduledAt),
    kind: event.status === 'taken' ? 'Dose taken' : 'Dose skipped',
    name: doseTitle({
      name: event.name ?? nameOf(event.medicationId),
      dose: event.dose ?? usualDose(event),
    }),
    value: 1,
    unit: 'dose',
    detail: event.asNeeded
      ? unscheduledText(event).toLowerCase()
      : facts(
          event.takenAt && `taken ${momentIn(event.takenAt)}`,
          event.actedAt && `answered ${momentIn(event.actedAt)}`,
        ),
  }));
}

const COURSE_KINDS: Partial<Record<MedicationChange['kind'], string>> = {
  stepped: 'Dose changed',
  ended: 'Course ended',
};

/** The dated dose changes and ends of courses that have come about, oldest first. */
export function courseRows(
  diary: Diary,
  { from, to }: DateRange,
  today: DateKey,
): SpreadsheetRow[] {
  return medicationCourses(diary, { from, to: to < today ? to : today })
    .flatMap(({ changes }) => changes)
    .flatMap((change) => {
      const kind = COURSE_KINDS[change.kind];
      const detail = 'before' in change ? `was ${doseOrNone(change.before.dose)}` : undefined;
      return kind ? [{ date: change.date, kind, name: doseTitle(change.after), detail }] : [];
    })
    .sort((a, b) => compareText(a.date, b.date));
}

function goalRows(diary: Diary): SpreadsheetRow[] {
  const nameOf = nameFinder(diary.goals.map(({ id, title }) => ({ id, name: title })));
  const { dateOf } = factsOf('goalProgress');
  return diary.goalProgress
    .filter(({ count }) => count > 0)
    .map((progress) => ({
      date: dateOf(progress) ?? '',
      kind: 'Goal',
      name: nameOf(progress.goalId),
      value: progress.count,
      unit: 'times',
      detail: progress.periodKey === 'once' ? 'in all' : `in ${progress.periodKey}`,
    }));
}

const breathingRows = (diary: Diary): SpreadsheetRow[] =>
  diary.breathSessions.map(({ at, pattern, minutes, completed }) => ({
    ...when(at),
    kind: 'Breathing',
    // Alone, 4-7-8 would be read as a date.
    name: `${PATTERNS[pattern].name} breathing`,
    // Only the planned length is recorded.
    ...(completed ? { value: minutes, unit: 'minutes' } : { detail: 'stopped before the end' }),
  }));

const journalRows = (diary: Diary, texts: TickedText): SpreadsheetRow[] =>
  diary.journalEntries.flatMap(({ id, at, kind, mood }) => {
    const note = texts.get(writingKey('journalEntries', id));
    if (note === undefined) return [];
    const rating = mood !== undefined && { name: 'Mood', value: mood, unit: 'out of 10' };
    return [{ ...when(at), kind: JOURNAL_KINDS[kind], ...rating, note }];
  });

/** In order of date and time. A crash that reaches into the range keeps its own start.
 * A caller with one month of the diary gives that month's `courses`. */
export function spreadsheetRows(
  diary: Diary,
  { range, ticked }: SpreadsheetRequest,
  today: DateKey,
  courses = courseRows(diary, range, today),
): SpreadsheetRow[] {
  const { journal, notes } = tickedWriting(diary, { output: 'spreadsheet', range }, ticked, today);
  const texts = new Map([...journal, ...notes].map(({ key, text }) => [key, text]));
  const crashes = diary.crashes.filter((crash) => overlaps(datesTouched(crash, today), range));
  const others = [
    ...spoonRows(diary, texts),
    ...symptomRows(diary, texts),
    ...sleepRows(diary, texts),
    ...courses,
    ...doseRows(diary),
    ...goalRows(diary),
    ...breathingRows(diary),
    ...journalRows(diary, texts),
  ].filter(({ date }) => (date ? isWithin(date, range) : isWholeDiary(range)));
  return [...crashRows({ ...diary, crashes }, texts), ...others].sort(
    (a, b) => compareText(a.date, b.date) || compareText(a.time ?? '', b.time ?? ''),
  );
}

/** Closes a file that lacks records, so that its reader does not take them for days not logged. */
export const lossRows = (gaps: readonly Gap[]): SpreadsheetRow[] =>
  gaps.map((gap) => ({ date: '', kind: 'Could not be read', name: lostRecordsText([gap]) }));

/** The losses that a spreadsheet of these dates would show. */
export const spreadsheetGaps = (gaps: readonly Gap[], range: DateRange): Gap[] =>
  gapsIn(gaps, [...SPREADSHEET_SOURCES, ...OWNERS], range);
