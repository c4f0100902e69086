// What storage, backup and recovery need to know of each kind of record. The compiler requires a
// full row for every schema in records.ts.
import { mondayOfWeekKey } from '../time/days';
import type { Collection, Records } from './records';

/** The collections that other records point at by id. */
export const OWNERS = ['activityTypes', 'symptomTypes', 'medications', 'goals'] as const;
export type Owner = (typeof OWNERS)[number];

export interface CollectionFacts<R> {
  /** What people call these records. */
  name: string;
  /** What makes a record the same record. */
  keyOf: (record: R) => string;
  /** Text that starts with the record's date or month. Null if it has none. */
  dateOf: (record: R) => string | null;
  /** Monthly collections grow daily, and are stored by the month of `dateOf`. */
  storedAs: 'monthly' | 'whole';
  /** Its dates may lie in the future, so they do not show when the diary was in use. */
  canBeAhead: boolean;
  /** True for something that the user put in, and would miss. */
  isContent: (record: R) => boolean;
  feedsFigures: boolean;
  requiredInBackup: boolean;
  stampFields: readonly (keyof R & string)[];
  refersTo: { [O in Owner]?: (record: R) => readonly string[] };
}

const byId = ({ id }: { id: string }): string => id;
const byDate = ({ date }: { date: string }): string => date;
const undated = (): null => null;
const always = (): boolean => true;
const never = (): boolean => false;
const isCustom = ({ builtIn }: { builtIn: boolean }): boolean => !builtIn;

function startOfPeriod({ periodKey }: Records['goalProgress']): string | null {
  if (periodKey === 'once') return null;
  if (periodKey.includes('W')) return mondayOfWeekKey(periodKey);
  return periodKey.length === '2027-01'.length ? `${periodKey}-01` : periodKey;
}

const FACTS: { [C in Collection]: CollectionFacts<Records[C]> } = {
  settings: {
    name: 'settings',
    keyOf: () => 'settings',
    dateOf: undated,
    storedAs: 'whole',
    canBeAhead: false,
    isContent: ({ report, howIAm }) =>
      Boolean(
        report.whatHelps || report.duringCrash || report.toDiscuss || howIAm?.ownPhrases.length,
      ),
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: ['disclaimerAcceptedAt', 'backupPreparedAt'],
    refersTo: {},
  },
  pastDefaultBudgets: {
    name: 'earlier usual budgets',
    keyOf: ({ until }) => until,
    dateOf: ({ until }) => until,
    storedAs: 'whole',
    canBeAhead: false,
    isContent: never,
    feedsFigures: true,
    requiredInBackup: false,
    stampFields: [],
    refersTo: {},
  },
  dayBudgets: {
    name: 'budgets for single days',
    keyOf: byDate,
    dateOf: byDate,
    storedAs: 'monthly',
    canBeAhead: true,
    isContent: always,
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: [],
    refersTo: {},
  },
  dayNotes: {
    name: 'rough totals and days marked too unwell',
    keyOf: byDate,
    dateOf: byDate,
    storedAs: 'monthly',
    canBeAhead: false,
    isContent: always,
    feedsFigures: true,
    requiredInBackup: false,
    stampFields: [],
    refersTo: {},
  },
  activityTypes: {
    name: 'the activity library',
    keyOf: byId,
    dateOf: undated,
    storedAs: 'whole',
    canBeAhead: false,
    isContent: isCustom,
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: [],
    refersTo: {},
  },
  activityEntries: {
    name: 'activities',
    keyOf: byId,
    dateOf: byDate,
    storedAs: 'monthly',
    canBeAhead: false,
    isContent: always,
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: ['time'],
    refersTo: { activityTypes: ({ typeId }) => [typeId] },
  },
  plans: {
    name: 'plans',
    keyOf: byId,
    dateOf: byDate,
    storedAs: 'monthly',
    canBeAhead: true,
    isContent: always,
    feedsFigures: false,
    requiredInBackup: false,
    stampFields: [],
    refersTo: { activityTypes: ({ typeId }) => [typeId] },
  },
  repeatingPlans: {
    name: 'repeating plans',
    keyOf: byId,
    dateOf: ({ from }) => from,
    storedAs: 'whole',
    canBeAhead: true,
    isContent: always,
    feedsFigures: false,
    requiredInBackup: false,
    stampFields: [],
    refersTo: { activityTypes: ({ typeId }) => [typeId] },
  },
  clearedRepeats: {
    name: 'changes to repeating plans',
    keyOf: ({ seriesId, date }) => `${seriesId}/${date}`,
    dateOf: byDate,
    storedAs: 'monthly',
    canBeAhead: true,
    isContent: never,
    feedsFigures: false,
    requiredInBackup: false,
    stampFields: [],
    refersTo: { activityTypes: ({ typeId }) => [typeId] },
  },
  symptomTypes: {
    name: 'the symptom library',
    keyOf: byId,
    dateOf: undated,
    storedAs: 'whole',
    canBeAhead: false,
    isContent: isCustom,
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: [],
    refersTo: {},
  },
  symptomEntries: {
    name: 'symptoms',
    keyOf: byId,
    dateOf: byDate,
    storedAs: 'monthly',
    canBeAhead: false,
    isContent: always,
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: ['at'],
    refersTo: { symptomTypes: ({ typeId }) => [typeId] },
  },
  crashes: {
    name: 'crashes',
    keyOf: byId,
    dateOf: ({ start }) => start,
    // One that began long ago can touch any range.
    storedAs: 'whole',
    canBeAhead: false,
    isContent: always,
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: ['start', 'end'],
    refersTo: {
      activityTypes: ({ triggerTypeId }) => (triggerTypeId ? [triggerTypeId] : []),
      symptomTypes: ({ symptomIds }) => symptomIds,
    },
  },
  sleepEntries: {
    name: 'sleep',
    keyOf: byId,
    dateOf: ({ wake }) => wake,
    storedAs: 'monthly',
    canBeAhead: false,
    isContent: always,
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: ['bedtime', 'wake'],
    refersTo: {},
  },
  medications: {
    name: 'medications',
    keyOf: byId,
    dateOf: ({ since }) => since,
    storedAs: 'whole',
    canBeAhead: false,
    isContent: always,
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: ['since', 'until', 'sinceWas', 'untilWas'],
    refersTo: {},
  },
  pastSchedules: {
    name: 'earlier medication schedules',
    keyOf: byId,
    dateOf: ({ since }) => since,
    storedAs: 'whole',
    canBeAhead: false,
    isContent: never,
    feedsFigures: true,
    requiredInBackup: false,
    stampFields: ['since', 'until', 'sinceWas', 'untilWas'],
    refersTo: { medications: ({ medicationId }) => [medicationId] },
  },
  doseEvents: {
    name: 'doses',
    keyOf: byId,
    dateOf: ({ scheduledAt }) => scheduledAt,
    storedAs: 'monthly',
    canBeAhead: false,
    isContent: always,
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: ['scheduledAt', 'actedAt', 'takenAt', 'snoozeUntil'],
    refersTo: { medications: ({ medicationId }) => [medicationId] },
  },
  reminderPresses: {
    name: 'recent reminder presses',
    keyOf: byId,
    dateOf: undated,
    storedAs: 'whole',
    canBeAhead: false,
    isContent: never,
    feedsFigures: false,
    requiredInBackup: false,
    stampFields: [],
    refersTo: {},
  },
  journalEntries: {
    name: 'journal entries',
    keyOf: byId,
    dateOf: ({ at }) => at,
    storedAs: 'monthly',
    canBeAhead: false,
    isContent: always,
    feedsFigures: true,
    requiredInBackup: true,
    stampFields: ['at'],
    refersTo: {},
  },
  journalDrafts: {
    name: 'journal drafts',
    keyOf: byId,
    dateOf: undated,
    storedAs: 'whole',
    canBeAhead: false,
    isContent: always,
    feedsFigures: false,
    requiredInBackup: false,
    stampFields: ['at'],
    refersTo: {},
  },
  goals: {
    name: 'goals',
    keyOf: byId,
    dateOf: ({ createdAt }) => createdAt,
    storedAs: 'whole',
    canBeAhead: false,
    isContent: always,
    feedsFigures: false,
    requiredInBackup: true,
    stampFields: ['createdAt'],
    refersTo: {},
  },
  goalProgress: {
    name: 'goal counts',
    keyOf: ({ goalId, periodKey }) => `${goalId}/${periodKey}`,
    dateOf: startOfPeriod,
    storedAs: 'monthly',
    canBeAhead: false,
    isContent: always,
    feedsFigures: false,
    requiredInBackup: true,
    stampFields: [],
    refersTo: { goals: ({ goalId }) => [goalId] },
  },
  breathSessions: {
    name: 'breathing sessions',
    keyOf: byId,
    dateOf: ({ at }) => at,
    storedAs: 'monthly',
    canBeAhead: false,
    isContent: always,
    feedsFigures: false,
    requiredInBackup: true,
    stampFields: ['at'],
    refersTo: {},
  },
  gaps: {
    name: 'the list of earlier losses',
    keyOf: ({ collection, month }) => `${collection}/${month}`,
    dateOf: undated,
    storedAs: 'whole',
    canBeAhead: false,
    isContent: never,
    feedsFigures: true,
    requiredInBackup: false,
    stampFields: [],
    refersTo: {},
  },
};

export const factsOf = <C extends Collection>(collection: C): CollectionFacts<Records[C]> =>
  FACTS[collection];

export const isCollection = (name: string): name is Collection => Object.hasOwn(FACTS, name);

export const keyOf = <C extends Collection>(collection: C, record: Records[C]): string =>
  factsOf(collection).keyOf(record);
