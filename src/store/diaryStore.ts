// The diary in memory. Every action runs in one queue: validate, write, then update memory.
import pLimit from 'p-limit';
import { create } from 'zustand';

import { currentRange, LAST_TAKEN_DAYS } from '../domain/medications/doseDay';
import { type Dose, dosesIn } from '../domain/medications/doses';
import type { Edit } from '../domain/records/edits';
import { blankDiary, type Collection, type Diary } from '../domain/records/records';
import { FIRST_RUN_SETTINGS } from '../domain/records/settings';
import { dateAt, type DateKey, diaryDayAt, rangeAround } from '../domain/time/days';
import { requirePossibleClock } from '../domain/time/possibleClock';
import type { DiaryStorage } from '../storage/diaryStorage';
import { type DocumentName, documentsFor, WHOLE_DOCUMENTS } from '../storage/documents';
import type { Trouble } from '../storage/openStorage';

export interface Moment {
  now: number;
  /** The diary's day, which may start after midnight. */
  today: DateKey;
}

interface DiaryState extends Moment {
  /**
   * `elsewhere`: open in another browser tab. `closed`: the store would not open at all.
   * `half-erased`: Delete all data has begun and could not finish.
   */
  status: 'opening' | 'open' | 'elsewhere' | 'newer' | 'closed' | 'half-erased';
  /** Set until the user has chosen a way out. */
  trouble: Trouble | null;
  /** Every small collection, and the months of the others that have been needed so far. */
  diary: Diary;
  /** The doses around now. */
  doses: Dose[];
  /** Changes when the whole diary is replaced. */
  volume: string;
  /** Changes with every save, and not with a load. */
  revision: number;
  canPutBack: boolean;
}

export const useDiary = create<DiaryState>(() => ({
  status: 'opening',
  trouble: null,
  diary: blankDiary(FIRST_RUN_SETTINGS),
  doses: [],
  volume: '',
  revision: 0,
  canPutBack: false,
  now: Date.now(),
  today: dateAt(Date.now()),
}));

export const inTurn = pLimit(1);
let current: DiaryStorage | null = null;

export function storage(): DiaryStorage {
  if (!current) throw new Error('The diary is not open.');
  return current;
}

let presentFor = '';
let present: DocumentName[] = [];

/** What Today and the reminders need, however long the diary is. */
function documentsForToday(): DocumentName[] {
  const date = dateAt(Date.now());
  if (date === presentFor) return present;
  presentFor = date;
  return (present = [
    ...WHOLE_DOCUMENTS,
    ...documentsFor(['activityEntries', 'plans', 'dayBudgets'], rangeAround(date, 1, 0)),
    ...documentsFor(['goalProgress'], rangeAround(date, 7, 0)),
    ...documentsFor(['doseEvents'], rangeAround(date, LAST_TAKEN_DAYS, 2)),
  ]);
}

/** `now` moves only when something shown depends on it, so that a save redraws little. */
function nextState(before: DiaryState, clockMoved: boolean): DiaryState {
  const diary = storage().cache.refresh(before.diary);
  const now = Date.now();
  const today = diaryDayAt(now, diary.settings.dayStartsAt);
  const { newFault } = storage();
  const stale =
    clockMoved ||
    today !== before.today ||
    diary.medications !== before.diary.medications ||
    diary.doseEvents !== before.diary.doseEvents;
  return {
    ...before,
    diary,
    revision: storage().catalogue.revision,
    trouble: before.trouble ?? (newFault && { kind: newFault }),
    ...(stale && { now, today, doses: dosesIn(diary, currentRange(now), now) }),
  };
}

export const publish = (clockMoved = false): void =>
  useDiary.setState((before) => nextState(before, clockMoved));

/** Starts showing another stored diary, or none. */
export async function adopt(
  next: DiaryStorage | null,
  trouble: Trouble | null = null,
): Promise<void> {
  await next?.load(documentsForToday());
  current = next;
  if (!next) return;
  const diary = blankDiary(FIRST_RUN_SETTINGS);
  const { volume, replaced } = next.catalogue;
  const canPutBack = replaced !== undefined;
  useDiary.setState((before) =>
    nextState({ ...before, status: 'open', trouble, diary, volume, canPutBack }, true),
  );
}

export const isLoaded = (names: readonly DocumentName[]): boolean =>
  names.every((name) => current?.isLoaded(name));

/** The months in which any of these collections has records, newest first. */
export const monthsWith = (collections: readonly Collection[]): string[] =>
  [...new Set(collections.flatMap((collection) => current?.monthsOf(collection) ?? []))]
    .sort()
    .reverse();

export const load = (names: readonly DocumentName[]): Promise<Diary> =>
  inTurn(async () => {
    await storage().load(names);
    publish();
    return useDiary.getState().diary;
  });

/** Brings the day and the doses up to the present. */
export const catchUp = (): Promise<void> =>
  inTurn(async () => {
    if (!current) return;
    await current.load(documentsForToday());
    publish(true);
  });

export type Undo = readonly Edit[];

/** Works out edits from the diary as it stands when their turn comes, and saves them. */
export const change = (
  edit: (diary: Diary, moment: Moment) => readonly Edit[] | Promise<readonly Edit[]>,
  needs: readonly DocumentName[] = [],
): Promise<Undo> =>
  inTurn(async () => {
    requirePossibleClock(Date.now());
    const wanted = [...documentsForToday(), ...needs];
    if (!isLoaded(wanted)) {
      await storage().load(wanted);
      publish();
    }
    const { diary } = useDiary.getState();
    const now = Date.now();
    const edits = await edit(diary, { now, today: diaryDayAt(now, diary.settings.dayStartsAt) });
    try {
      return edits.length ? await storage().save(edits) : [];
    } finally {
      publish();
    }
  });

export const save = (...edits: Edit[]): Promise<Undo> => change(() => edits);

const latest = new Map<string, unknown>();

/** For text that is saved as it is typed: of the saves waiting under one name, only the last runs. */
export function changeToLatest(
  name: string,
  edit: (diary: Diary) => readonly Edit[],
): Promise<Undo> {
  latest.set(name, edit);
  return change((diary) => (latest.get(name) === edit ? edit(diary) : []));
}

/** The true time and day, which the screen may trail by a moment. */
export function rightNow(): Moment & { dayStartsAt: string } {
  const { dayStartsAt } = useDiary.getState().diary.settings;
  const now = Date.now();
  return { now, today: diaryDayAt(now, dayStartsAt), dayStartsAt };
}
