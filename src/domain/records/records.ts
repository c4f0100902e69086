import * as z from 'zod/mini';

import {
  clock,
  date,
  filledText,
  flag,
  id,
  listOf,
  month,
  oneOf,
  periodKey,
  stamp,
  text,
  whole,
} from './fields';
import { budget, type Settings, settingsSchema } from './settings';

export const COST = { min: 0, max: 10 };
export const BPM = { min: 20, max: 250 };
export const ROUGH_TOTAL = { min: 0, max: 99 };
export const POSTURES = ['lying', 'sitting', 'standing'] as const;
export const JOURNAL_LIMIT = 10_000;
/** A draft may run past the entry's limit, so that pasted text can be shortened later. */
const DRAFT_LIMIT = 80_000;
export const TIMES_LIMIT = 24;
export const CYCLE_DAYS = { min: 1, max: 365 };
export const DOSE_CHANGES_LIMIT = 100;
export const GAP_MINUTES = { min: 1, max: 7 * 24 * 60 };
const GOAL_PERIODS = ['daily', 'weekly', 'monthly', 'once'] as const;
const SYMPTOM_KEYS = [
  'fatigue',
  'brainFog',
  'pain',
  'pem',
  'heartRate',
  'sleepQuality',
  'mood',
] as const;

const record = <Shape extends z.core.$ZodLooseShape>(shape: Shape): z.ZodMiniObject<Shape> =>
  z.object(shape, 'Use an object.') as z.ZodMiniObject<Shape>;

const name = filledText(60, 'Enter a name.');
const note = z.optional(text(1000));
const cost = whole(COST.min, COST.max);
export const scale = whole(0, 10);
/** No time was given, and the stored one only stands for its day. */
const untimed = z.optional(flag);
const journalKind = oneOf(['journal', 'gratitude']);

const cycleDays = whole(CYCLE_DAYS.min, CYCLE_DAYS.max);

const datedTime = { date, time: clock };

/** How a schedule took over from the one before it. See handover.ts. */
const handover = record({
  /** The `since` that it was worked out for. */
  at: stamp,
  /** The earlier schedule's doses that stay at their old times. */
  kept: listOf(record({ slot: id, ...datedTime }), 1000),
  /** The first date of each time that had to wait. */
  starts: listOf(record(datedTime), TIMES_LIMIT),
});

const schedule = {
  name,
  dose: text(60),
  /** None means taken as needed. */
  times: listOf(clock, TIMES_LIMIT).check(
    z.refine((times) => new Set(times).size === times.length, 'Each time can be listed once.'),
  ),
  /** The lasting identity of each time, in the same order. Defaults to the time itself. */
  slots: z.optional(listOf(id, TIMES_LIMIT)),
  weekdays: listOf(whole(1, 7), 7),
  /** The first and last dates with doses, both included. */
  firstDate: z.optional(date),
  lastDate: z.optional(date),
  /** Days with and without doses, counted from `firstDate`. Every third day is 1 and 2. */
  cycle: z.optional(record({ on: cycleDays, off: whole(0, CYCLE_DAYS.max) })),
  /** The dose text from each date on, in any order. `dose` holds before the earliest. */
  doseChanges: z.optional(listOf(record({ from: date, dose: text(60) }), DOSE_CHANGES_LIMIT)),
  since: stamp,
  handover: z.optional(handover),
  /** It was paused or stopped at `until`, and the doses that were open then went with it. */
  withdrawsOpen: z.optional(flag),
  /** The dates that `since` and `until` go back to if a doubted clock turns out to be behind. */
  sinceWas: z.optional(stamp),
  untilWas: z.optional(stamp),
};

const pastDefaultBudget = record({ until: date, budget });

/** Kept while the clock is earlier than the diary's last date. See wrongClock.ts. */
const clockDoubt = record({
  /** In milliseconds, by the doubted clock. */
  noticedAt: whole(0, Number.MAX_SAFE_INTEGER),
  lastDate: date,
  /** The usual budgets as they stood before. */
  defaultBudget: budget,
  pastDefaultBudgets: listOf(pastDefaultBudget, 10_000),
});

/** Every kind of record that the diary holds, by the name of its collection. */
export const recordSchemas = {
  settings: z.extend(settingsSchema, { clockDoubt: z.optional(clockDoubt) }),
  pastDefaultBudgets: pastDefaultBudget,
  dayBudgets: record({ date, budget }),
  dayNotes: record({
    date,
    tooUnwell: z.optional(flag),
    roughTotal: z.optional(whole(ROUGH_TOTAL.min, ROUGH_TOTAL.max)),
  }),
  activityTypes: record({
    id,
    name,
    cost,
    category: text(60),
    builtIn: flag,
    hidden: flag,
    favourite: z.optional(flag),
  }),
  activityEntries: record({ id, typeId: id, date, time: stamp, untimed, cost, note }),
  plans: record({ id, typeId: id, date, cost, note }),
  /** A change ends one record and starts another in the same series, so past days stay as they were. */
  repeatingPlans: record({
    id,
    seriesId: id,
    typeId: id,
    cost,
    note,
    weekdays: listOf(whole(1, 7), 7).check(z.minLength(1, 'Choose at least one day.')),
    from: date,
    until: z.optional(date),
  }),
  /** One day of a repeat that was done, moved or removed. */
  clearedRepeats: record({ seriesId: id, typeId: id, date }),
  symptomTypes: record({
    id,
    key: z.optional(oneOf(SYMPTOM_KEYS)),
    name,
    kind: oneOf(['scale', 'bpm']),
    higherIsBetter: z.optional(flag),
    notInCheckIn: z.optional(flag),
    builtIn: flag,
    hidden: flag,
  }),
  symptomEntries: record({
    id,
    typeId: id,
    date,
    at: stamp,
    untimed,
    value: whole(0, BPM.max),
    posture: z.optional(oneOf(POSTURES)),
    note,
  }),
  crashes: record({
    id,
    start: stamp,
    end: z.optional(stamp),
    severity: whole(1, 5),
    triggerTypeId: z.optional(id),
    triggerText: z.optional(text(200)),
    symptomIds: listOf(id, 1000),
    notes: note,
  }),
  sleepEntries: record({
    id,
    bedtime: stamp,
    wake: stamp,
    refreshment: scale,
    wakeUps: whole(0, 30),
    /** Absent means that its times decide. */
    nap: z.optional(flag),
    note,
  }),
  medications: record({
    id,
    ...schedule,
    active: flag,
    until: z.optional(stamp),
    /** Inactive for now, and not for good. */
    paused: z.optional(flag),
    remindersOff: z.optional(flag),
    /** The least time between doses that the user says was prescribed. */
    gapMinutes: z.optional(whole(GAP_MINUTES.min, GAP_MINUTES.max)),
  }),
  pastSchedules: record({ id, medicationId: id, ...schedule, until: stamp, order: whole(0, 1e9) }),
  doseEvents: record({
    id,
    medicationId: id,
    /** Each event has a slot or was taken as needed. */
    slot: z.optional(id),
    asNeeded: z.optional(flag),
    /** Set beside `asNeeded` when the medication had a schedule. */
    extra: z.optional(flag),
    scheduledAt: stamp,
    status: oneOf(['pending', 'taken', 'skipped', 'snoozed', 'missed']),
    actedAt: z.optional(stamp),
    /** When it was taken, if the user said. `actedAt` is when it was marked. */
    takenAt: z.optional(stamp),
    snoozeUntil: z.optional(stamp),
    name: z.optional(name),
    dose: z.optional(text(60)),
  }),
  /** The latest notification presses, so that none is applied twice. */
  reminderPresses: record({
    id: text(300),
    /** The doses that it was for, until the user has been shown what it did. */
    untold: z.optional(
      z
        .array(
          z.object({ key: text(300), changed: z.boolean(), wasSnoozedUntil: z.optional(stamp) }),
        )
        .check(z.maxLength(500)),
    ),
  }),
  journalEntries: record({
    id,
    kind: journalKind,
    at: stamp,
    text: filledText(JOURNAL_LIMIT, 'Write something first.'),
    mood: z.optional(scale),
  }),
  /** Unsaved text, under its entry's id or a new draft's own. See journal.ts. */
  journalDrafts: record({
    id,
    kind: journalKind,
    /** When it was begun, unless the user has chosen another time. Format 1 has none. */
    at: z.optional(stamp),
    text: text(DRAFT_LIMIT),
    mood: z.optional(scale),
  }),
  goals: record({
    id,
    title: filledText(200, 'Enter a title.'),
    period: oneOf(GOAL_PERIODS),
    target: whole(1, 99),
    createdAt: stamp,
    archived: flag,
  }),
  goalProgress: record({ goalId: id, periodKey, count: whole(0, 1e6) }),
  breathSessions: record({
    id,
    pattern: oneOf(['box', '478', '46']),
    minutes: whole(1, 10),
    at: stamp,
    completed: flag,
  }),
  /** Where records are known to be missing after damage. No month means the whole collection. */
  gaps: record({ collection: id, month: z.optional(month) }),
};

export type Collection = keyof typeof recordSchemas;
export type Records = { [C in Collection]: z.infer<(typeof recordSchemas)[C]> };
export type ListCollection = Exclude<Collection, 'settings'>;
export type Diary = { settings: Records['settings'] } & {
  [C in ListCollection]: readonly Records[C][];
};

export const COLLECTIONS = Object.keys(recordSchemas) as Collection[];
export const LIST_COLLECTIONS = COLLECTIONS.filter((other) => other !== 'settings');

export const schemaOf = <C extends Collection>(collection: C): z.ZodMiniType<Records[C]> =>
  recordSchemas[collection] as unknown as z.ZodMiniType<Records[C]>;

export const recordsOf = <C extends Collection>(diary: Diary, collection: C): Records[C][] =>
  (collection === 'settings' ? [diary.settings] : diary[collection]) as Records[C][];

export const blankDiary = (settings: Settings): Diary =>
  ({ settings, ...Object.fromEntries(LIST_COLLECTIONS.map((list) => [list, []])) }) as Diary;

export type DayNote = Records['dayNotes'];
export type Posture = (typeof POSTURES)[number];
export type ActivityType = Records['activityTypes'];
export type ActivityEntry = Records['activityEntries'];
export type Plan = Records['plans'];
export type RepeatingPlan = Records['repeatingPlans'];
export type SymptomType = Records['symptomTypes'];
export type SymptomKey = (typeof SYMPTOM_KEYS)[number];
export type SymptomEntry = Records['symptomEntries'];
export type Crash = Records['crashes'];
export type SleepEntry = Records['sleepEntries'];
export type Medication = Records['medications'];
export type PastSchedule = Records['pastSchedules'];
export type DoseEvent = Records['doseEvents'];
export type JournalEntry = Records['journalEntries'];
export type JournalDraft = Records['journalDrafts'];
export type Goal = Records['goals'];
export type BreathSession = Records['breathSessions'];
export type ClockDoubt = z.infer<typeof clockDoubt>;
export type Gap = Records['gaps'];
