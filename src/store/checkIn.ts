import { dosesIn } from '../domain/medications/doses';
import { dosesToAsk, type PreparedCheckIn } from '../domain/records/checkIn';
import { put } from '../domain/records/edits';
import { nightBefore, nightToOffer, USUAL_NIGHT_DAYS } from '../domain/records/lastNight';
import { previousRatingRange } from '../domain/records/ratings';
import type { SleepEntry } from '../domain/records/records';
import { type DateKey, rangeAround } from '../domain/time/days';
import { type DocumentName, documentsFor } from '../storage/documents';
import { change, load, rightNow, save, type Undo } from './diaryStore';

const recentNights = (date: DateKey): DocumentName[] =>
  documentsFor(['sleepEntries'], rangeAround(date, USUAL_NIGHT_DAYS, 0));

export async function findNightBefore(date: DateKey): Promise<SleepEntry | undefined> {
  const { sleepEntries } = await load(recentNights(date));
  return nightBefore(sleepEntries, date);
}

/** Loads all that a day's check-in reads, so that no step waits for it. */
export async function prepareCheckIn(date: DateKey): Promise<PreparedCheckIn> {
  const doseRange = rangeAround(date, 1, 1);
  const diary = await load([
    ...documentsFor(['symptomEntries'], previousRatingRange(date)),
    ...recentNights(date),
    ...documentsFor(['doseEvents'], doseRange),
  ]);
  const { now, dayStartsAt } = rightNow();
  return {
    ratings: diary.symptomEntries,
    night: nightToOffer(diary.sleepEntries, date, now),
    doses: dosesToAsk(dosesIn(diary, doseRange, now), date, now, dayStartsAt),
  };
}

export const setInCheckIn = (typeId: string, isAsked: boolean): Promise<Undo> =>
  change(({ symptomTypes }) =>
    symptomTypes
      .filter(({ id }) => id === typeId)
      .map((type) => put('symptomTypes', { ...type, notInCheckIn: isAsked ? undefined : true })),
  );

export const takeAnswerBack = (undo: Undo): Promise<Undo> => save(...undo);
