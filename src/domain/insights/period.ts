// A stretch of the diary, day by day. Every figure on Insights and in the PDF starts here.
import { groupBy, mean, sum, withoutBlanks } from '../lists';
import { recordsOn } from '../records/byDate';
import { datesTouched } from '../records/crashes';
import type {
  ActivityEntry,
  Crash,
  Diary,
  SleepEntry,
  SymptomEntry,
  SymptomKey,
} from '../records/records';
import { isNap, sleepMinutes } from '../records/sleep';
import { budgetOn, spoonsUsed } from '../spoons/spoons';
import { dateIn, type DateKey, type DateRange, datesOf } from '../time/days';

/** Null always means "not logged", which is not zero. */
export interface Day {
  date: DateKey;
  budget: number;
  used: number | null;
  /** `used` is a rough total that the user gave. */
  isRough: boolean;
  fatigue: number | null;
  mood: number | null;
  /** Every sleep of the date, naps included. Null if it had no night. */
  sleepMinutes: number | null;
  refreshment: number | null;
  inCrash: boolean;
  tooUnwell: boolean;
  /** It has an activity, a rough total or a symptom entry. */
  logged: boolean;
  activities: readonly ActivityEntry[];
  symptoms: readonly SymptomEntry[];
  sleeps: SleepEntry[];
  /** The longest that is not a nap, which gives the night's refreshment. */
  mainSleep: SleepEntry | undefined;
}

export interface Period {
  diary: Diary;
  range: DateRange;
  today: DateKey;
  days: Day[];
  /** Every crash that touches the range, oldest first. */
  crashes: Crash[];
}

function longestOf(nights: SleepEntry[]): SleepEntry | undefined {
  if (nights.length < 2) return nights[0];
  const lengths = nights.map(sleepMinutes);
  return nights[lengths.indexOf(Math.max(...lengths))];
}

export function periodOf(diary: Diary, range: DateRange, today: DateKey): Period {
  const sleepsOn = groupBy(diary.sleepEntries, (entry) => dateIn(entry.wake));
  const touching = diary.crashes
    .map((crash) => ({ crash, dates: datesTouched(crash, today) }))
    .filter(({ dates }) => dates.from <= range.to && dates.to >= range.from)
    .sort((a, b) => Date.parse(a.crash.start) - Date.parse(b.crash.start));
  const averager = (key: SymptomKey): ((entries: readonly SymptomEntry[]) => number | null) => {
    const ids = diary.symptomTypes.filter((type) => type.key === key).map((type) => type.id);
    return (entries) =>
      mean(entries.filter(({ typeId }) => ids.includes(typeId)).map(({ value }) => value));
  };
  const fatigueOf = averager('fatigue');
  const moodOf = averager('mood');

  const days = datesOf(range).map((date): Day => {
    const activities = recordsOn(diary.activityEntries, date);
    const note = recordsOn(diary.dayNotes, date)[0];
    const spent = spoonsUsed(activities, note?.roughTotal);
    const symptoms = recordsOn(diary.symptomEntries, date);
    const sleeps = (sleepsOn.get(date) ?? []).sort(
      (a, b) => Date.parse(a.wake) - Date.parse(b.wake),
    );
    const nights = sleeps.filter((sleep) => !isNap(sleep));
    const mainSleep = longestOf(nights);
    return {
      date,
      budget: budgetOn(diary, date),
      used: spent?.used ?? null,
      isRough: spent?.isRough ?? false,
      fatigue: fatigueOf(symptoms),
      mood: moodOf(symptoms),
      sleepMinutes: mainSleep ? sum(sleeps.map(sleepMinutes)) : null,
      refreshment: mainSleep?.refreshment ?? null,
      inCrash: touching.some(({ dates }) => date >= dates.from && date <= dates.to),
      tooUnwell: note?.tooUnwell ?? false,
      logged: spent !== null || symptoms.length > 0,
      activities,
      symptoms,
      sleeps,
      mainSleep,
    };
  });
  return { diary, range, today, days, crashes: touching.map(({ crash }) => crash) };
}

export type DayMeasure = 'used' | 'fatigue' | 'mood' | 'sleepMinutes' | 'refreshment';

/** An average, with the number of days that it covers. */
export interface Average {
  value: number;
  days: number;
}

export function averageOf(days: readonly Day[], measure: DayMeasure): Average | null {
  const values = withoutBlanks(days.map((day) => day[measure]));
  const value = mean(values);
  return value === null ? null : { value, days: values.length };
}

export const isOverBudget = (day: Day): boolean => day.used !== null && day.used > day.budget;

/** Each day counts once, under the first of these that fits it. */
export interface Coverage {
  logged: number;
  tooUnwell: number;
  onlySleepOrCrash: number;
}

export function coverageOf(days: readonly Day[]): Coverage {
  const unlogged = days.filter((day) => !day.logged);
  const unmarked = unlogged.filter((day) => !day.tooUnwell);
  return {
    logged: days.length - unlogged.length,
    tooUnwell: unlogged.length - unmarked.length,
    onlySleepOrCrash: unmarked.filter((day) => day.inCrash || day.sleeps.length > 0).length,
  };
}

export const hasEntries = ({ days, crashes }: Period): boolean =>
  crashes.length > 0 || days.some((day) => day.logged || day.tooUnwell || day.sleeps.length > 0);
