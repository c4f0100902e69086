// Applies a button pressed on a notification, exactly once.
import { timeText } from '../device/clockFormat';
import { type Answer, answerEdits } from '../domain/medications/doseAnswers';
import { type Dose, doseTitle, isAnswered, snoozedUntil } from '../domain/medications/doses';
import { type Edit, put, remove } from '../domain/records/edits';
import type { Diary } from '../domain/records/records';
import { doseKeysFor } from '../domain/reminders/reminderTarget';
import { clockAt } from '../domain/time/days';
import { scheduler } from '../notifications/scheduler';
import type { Press } from '../notifications/types';
import { listText } from '../wording/words';
import { change, diaryStore, type Undo } from './diaryStore';
import { documentsForDoses, dosesWithKeys } from './medications';
import { isDiaryUsable } from './reminders';
import { showError, showToast } from './toast';

const PRESSES_KEPT = 50;

function outcomeText(doses: Dose[]): string {
  const outcome = (dose: Dose): string => {
    const until = snoozedUntil(dose);
    if (dose.status === 'missed' || dose.status === 'unknown')
      return 'over 12 hours old, so not snoozed';
    return until ? `snoozed until ${timeText(clockAt(until))}` : dose.status;
  };
  return listText(doses.map((dose) => `${doseTitle(dose)}: ${outcome(dose)}`));
}

/** Answers the doses and notes the press, so that the same press is never applied again. */
function pressEdits(
  diary: Diary,
  { id, action }: Press,
  keys: readonly string[],
  now: number,
): Edit[] {
  if (action === 'open' || diary.reminderPresses.some((seen) => seen.id === id)) return [];
  const answer: Answer =
    action === 'snooze'
      ? { status: 'snoozed', minutes: diary.settings.snoozeMinutes }
      : { status: action };
  const unanswered = dosesWithKeys(diary, keys, now).filter((dose) => !isAnswered(dose));
  const oldPresses = diary.reminderPresses.slice(0, -PRESSES_KEPT);
  return [
    ...unanswered.flatMap((dose) => answerEdits(dose, answer, now)),
    ...oldPresses.map((old) => remove('reminderPresses', old)),
    put('reminderPresses', { id }),
  ];
}

function showOutcome(keys: readonly string[], undo: Undo): void {
  const answers = undo.filter(({ collection }) => collection === 'doseEvents');
  const outcome = outcomeText(dosesWithKeys(diaryStore.getState().diary, keys, Date.now()));
  const message = answers.length
    ? `Recorded. ${outcome}`
    : `Nothing changed. ${outcome || 'That dose is no longer scheduled.'}`;
  showToast(message, { undo: answers, stays: true });
}

export const isPressUnsaved = (): boolean => scheduler.lastPress() !== null;

/** A press that cannot be saved yet stays with the phone, and is tried again on the next launch. */
export async function applyPress(press: Press | null): Promise<void> {
  if (!press || !isDiaryUsable()) return;
  const { id, action } = press;
  if (action === 'open') return scheduler.forgetPress(id);
  const keys = doseKeysFor(press.target, press.deliveredAt);
  try {
    const undo = await change(
      (diary, { now }) => pressEdits(diary, press, keys, now),
      documentsForDoses(keys),
    );
    scheduler.forgetPress(id);
    if (undo.length) showOutcome(keys, undo);
  } catch (error) {
    showError(error);
  }
}
