// Shows what the notifications' buttons recorded, once the user is there to read it.
import { stampText, timeText } from '../device/clockFormat';
import { type Dose, doseTitle, snoozedUntil } from '../domain/medications/doses';
import { type Edit, put } from '../domain/records/edits';
import type { Diary } from '../domain/records/records';
import { changedKeys, type NotedPress, undoOfPress } from '../domain/reminders/presses';
import { clockAt, dateAt, stampAt } from '../domain/time/days';
import { listText } from '../wording/words';
import { change, diaryStore } from './diaryStore';
import { documentsForDoses, dosesWithKeys } from './medications';
import { isDiaryUsable } from './reminders';
import { showToast } from './toast';

const untoldIn = (diary: Diary): NotedPress[] =>
  diary.reminderPresses.filter(({ untold }) => untold);
const keysIn = ({ untold = [] }: NotedPress): string[] => untold.map(({ key }) => key);

function outcomeOf(dose: Dose): string {
  if (dose.status === 'missed' || dose.status === 'unknown')
    return 'over 12 hours old, so not snoozed';
  if (dose.status === 'pending') return 'too late to snooze';
  const until = snoozedUntil(dose);
  return until ? `snoozed until ${timeText(clockAt(until))}` : dose.status;
}

/** Hours later, "taken" alone could be read as being about the dose that is due now. */
const dueText = ({ dueAt }: Dose, now: number): string =>
  dateAt(dueAt) === dateAt(now) ? timeText(clockAt(dueAt)) : stampText(stampAt(dueAt));

function messageFor(doses: Dose[], isRecorded: boolean, now: number): string {
  const [first] = doses;
  if (!first) return 'Nothing changed. That dose is no longer scheduled.';
  const outcomes = listText(doses.map((dose) => `${doseTitle(dose)}: ${outcomeOf(dose)}`));
  return `${isRecorded ? 'Recorded' : 'Nothing changed'} for ${dueText(first, now)}. ${outcomes}`;
}

/** Undo covers the latest press alone, so that one tap cannot take back days of answers. */
function tell(diary: Diary, now: number): Edit[] {
  const presses = untoldIn(diary);
  const latest = presses.filter((press) => changedKeys(press).length).at(-1) ?? presses.at(-1);
  if (!latest) return [];
  const keys = keysIn(latest);
  const doses = dosesWithKeys(diary, keys, now);
  const undo = undoOfPress(latest, doses);
  const message = messageFor(doses, undo.length > 0, now);
  const hasEarlier = presses.flatMap(changedKeys).some((key) => !keys.includes(key));
  showToast(hasEarlier ? `${message}. Your earlier answers are saved too.` : message, {
    undo,
    stays: true,
  });
  return presses.map(({ id }) => put('reminderPresses', { id }));
}

export async function tellOfPresses(): Promise<void> {
  const presses = untoldIn(diaryStore.getState().diary);
  if (!presses.length || !isDiaryUsable()) return;
  const needs = documentsForDoses(presses.flatMap(keysIn));
  // The answers are saved already. If this fails, they are only told again.
  await change((diary, { now }) => tell(diary, now), needs).catch(() => undefined);
}
