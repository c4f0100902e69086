// The diary in memory. Every action runs in one queue: validate, write, then update memory.
// Screens do not import this: they read through `useDiary` and `useMonths`, and call named actions.
import pLimit from 'p-limit';
import { create } from 'zustand';

import { currentRange } from '../domain/medications/doseDay';
import { type Dose, dosesIn } from '../domain/medications/doses';
import { LAST_TAKEN_DAYS } from '../domain/medications/intakes';
import type { Edit } from '../domain/records/edits';
import { blankDiary, type Collection, type Diary } from '../domain/records/records';
import { FIRST_RUN_SETTINGS } from '../domain/records/settings';
import { TRAVEL_DAYS } from '../domain/time/clockEvidence';
import { currentDay, latestDate } from '../domain/time/currentDay';
import { dateAt, type DateKey, rangeAround } from '../domain/time/days';
import { requirePossibleClock } from '../domain/time/possibleClock';
import type { DiaryStorage } from '../storage/diaryStorage';
import { type DocumentName, documentsFor, WHOLE_DOCUMENTS } from '../storage/documents';
import type { Trouble } from '../storage/openStorage';

export interface Moment {
  now: number;
  /** The diary's day, which may start after midnight. */
  today: DateKey;
}

export interface DiaryState extends Moment {
  /**
   * `elsewhere`: open in another browser tab. `closed`: the store would not open at all.
   * `half-erased`: Delete all data has begun and could not finish.
   */
  status: 'opening' | 'open' | 'elsewhere' | 'newer' | 'closed' | 'half-erased';
  /** Where Insights and reports end. It can be after `today`. */
  latestDate: DateKey;
  /** Set until the user has chosen a way out. */
  trouble: Trouble | null;
  /** Every small collection, and the months of the others that have been needed so far. */
  diary: Diary;
  /** Their months are always loaded. */
  dosesAroundNow: Dose[];
  /** Changes when the whole diary is replaced. */
  volume: string;
  /** Changes with every save, and not with a load. */
  revision: number;
  /** How often a stored diary has been opened. The same revision may read differently each time. */
  openings: number;
  canPutBack: boolean;
}

export const diaryStore = create<DiaryState>(() => ({
  status: 'opening',
  trouble: null,
  diary: blankDiary(FIRST_RUN_SETTINGS),
  dosesAroundNow: [],
  volume: '',
  revision: 0,
  openings: 0,
  canPutBack: false,
  now: Date.now(),
  today: dateAt(Date.now()),
  latestDate: dateAt(Date.now()),
}));

/** Open, with no trouble waiting for the user. */
export const isUsable = ({ status, trouble }: Pick<DiaryState, 'status' | 'trouble'>): boolean =>
  status === 'open' && !trouble;

export const inTurn = pLimit(1);
let openedStorage: DiaryStorage | null = null;

export function storage(): DiaryStorage {
  if (!openedStorage) throw new Error('The diary is not open.');
  return openedStorage;
}

const SHOWN_ON_TODAY = [
  'activityEntries',
  'plans',
  'clearedRepeats',
  'dayBudgets',
  'dayNotes',
  'symptomEntries',
  'sleepEntries',
] as const;

/** What Today and the reminders need, however long the diary is. */
const documentsAround = (date: DateKey): DocumentName[] => [
  ...WHOLE_DOCUMENTS,
  ...documentsFor(SHOWN_ON_TODAY, rangeAround(date, 1, TRAVEL_DAYS)),
  ...documentsFor(['goalProgress'], rangeAround(date, 7, 0)),
  ...documentsFor(['doseEvents'], rangeAround(date, LAST_TAKEN_DAYS, 2)),
];

let lastListed: { date: DateKey; names: DocumentName[] } | undefined;

function documentsForToday(): DocumentName[] {
  const date = dateAt(Date.now());
  if (lastListed?.date !== date) lastListed = { date, names: documentsAround(date) };
  return lastListed.names;
}

/** `now` moves only when something shown depends on it, so that a save redraws little. */
function nextState(before: DiaryState, clockMoved: boolean): DiaryState {
  const diary = storage().cache.refresh(before.diary);
  const now = Date.now();
  const today = currentDay(diary, now);
  const { newFault } = storage();
  const areDosesStale =
    clockMoved ||
    today !== before.today ||
    diary.medications !== before.diary.medications ||
    diary.doseEvents !== before.diary.doseEvents;
  return {
    ...before,
    diary,
    latestDate: latestDate(diary, now, today),
    revision: storage().catalogue.revision,
    trouble: before.trouble ?? (newFault && { kind: newFault }),
    ...(areDosesStale && { now, today, dosesAroundNow: dosesIn(diary, currentRange(now), now) }),
  };
}

export const publish = (clockMoved = false): void =>
  diaryStore.setState((before) => nextState(before, clockMoved));

/** Starts showing another stored diary, or none. */
export async function adopt(
  next: DiaryStorage | null,
  trouble: Trouble | null = null,
): Promise<void> {
  await next?.load(documentsForToday());
  openedStorage = next;
  if (!next) return;
  const diary = blankDiary(FIRST_RUN_SETTINGS);
  const { volume, replaced } = next.catalogue;
  const canPutBack = replaced !== undefined;
  diaryStore.setState((before) => {
    const openings = before.openings + 1;
    return nextState(
      { ...before, status: 'open', trouble, diary, volume, openings, canPutBack },
      true,
    );
  });
}

export const isLoaded = (names: readonly DocumentName[]): boolean =>
  names.every((name) => openedStorage?.isLoaded(name));

/** The months in which any of these collections has records, newest first. */
export const monthsWith = (collections: readonly Collection[]): string[] =>
  [...new Set(collections.flatMap((collection) => openedStorage?.monthsOf(collection) ?? []))]
    .sort()
    .reverse();

export const load = (names: readonly DocumentName[]): Promise<Diary> =>
  inTurn(async () => {
    await storage().load(names);
    publish();
    return diaryStore.getState().diary;
  });

/** Brings the day and the doses up to the present time. */
export const catchUp = (): Promise<void> =>
  inTurn(async () => {
    if (!openedStorage) return;
    await openedStorage.load(documentsForToday());
    publish(true);
  });

export type Undo = readonly Edit[];

/** Runs an action in its turn, on the diary as it then stands, and shows whatever it saved. */
export const withDiary = <Result>(
  action: (diary: Diary, moment: Moment) => Promise<Result>,
  needs: readonly DocumentName[] = [],
): Promise<Result> =>
  inTurn(async () => {
    requirePossibleClock(Date.now());
    const wanted = [...documentsForToday(), ...needs];
    if (!isLoaded(wanted)) {
      await storage().load(wanted);
      publish();
    }
    const { now, today } = rightNow();
    try {
      return await action(diaryStore.getState().diary, { now, today });
    } finally {
      publish();
    }
  });

/** Works out edits from the diary as it stands when their turn comes, and saves them. */
export const change = (
  edit: (diary: Diary, moment: Moment) => readonly Edit[] | Promise<readonly Edit[]>,
  needs: readonly DocumentName[] = [],
): Promise<Undo> =>
  withDiary(async (diary, moment) => {
    const edits = await edit(diary, moment);
    return edits.length ? storage().save(edits) : [];
  }, needs);

export const save = (...edits: Edit[]): Promise<Undo> => change(() => edits);

const latestEdits = new Map<string, unknown>();

/** For text that is saved as it is typed: of the saves waiting under one name, only the last runs. */
export function changeToLatest(
  name: string,
  edit: (diary: Diary) => readonly Edit[],
): Promise<Undo> {
  latestEdits.set(name, edit);
  return change((diary) => (latestEdits.get(name) === edit ? edit(diary) : []));
}

/** The true time and day, which the screen may trail by a moment. */
export function rightNow(): Moment & { dayStartsAt: string } {
  const { diary } = diaryStore.getState();
  const now = Date.now();
  return { now, today: currentDay(diary, now), dayStartsAt: diary.settings.dayStartsAt };
}
