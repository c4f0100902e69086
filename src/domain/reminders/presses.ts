// What a button on a notification writes, and how that is taken back on a later visit.
import { type Answer, answerEdits } from '../medications/doseAnswers';
import { type Dose, isAnswered, isSnoozing } from '../medications/doses';
import { type Edit, put, remove } from '../records/edits';
import type { Diary, Records } from '../records/records';

export type ButtonAction = 'taken' | 'skipped' | 'snooze';
export type NotedPress = Records['reminderPresses'];

export interface ButtonPress {
  id: string;
  action: ButtonAction;
  /** Certainly made just now, and not an earlier press that the phone reports again. */
  isLive: boolean;
}

const PRESSES_KEPT = 50;

/** Answers the doses and notes the press, so that the same press is never applied again. */
export function pressEdits(
  { settings, reminderPresses }: Pick<Diary, 'settings' | 'reminderPresses'>,
  { id, action, isLive }: ButtonPress,
  doses: readonly Dose[],
  now: number,
): Edit[] {
  // A snooze that was saved but never set leaves its notification showing, to be pressed again.
  const isRetry = isLive && action === 'snooze' && !doses.some((dose) => isSnoozing(dose, now));
  if (!isRetry && reminderPresses.some((noted) => noted.id === id)) return [];

  const answer: Answer =
    action === 'snooze'
      ? { status: 'snoozed', minutes: settings.snoozeMinutes }
      : { status: action };
  const outcomes = doses.map((dose) => ({
    dose,
    edits: isAnswered(dose) ? [] : answerEdits(dose, answer, now),
  }));
  const untold = outcomes.map(({ dose, edits }) => ({
    key: dose.key,
    changed: edits.length > 0,
    wasSnoozedUntil: dose.event?.snoozeUntil,
  }));
  return [
    ...outcomes.flatMap(({ edits }) => edits),
    ...reminderPresses.slice(0, -PRESSES_KEPT).map((old) => remove('reminderPresses', old)),
    put('reminderPresses', { id, untold }),
  ];
}

export const changedKeys = ({ untold = [] }: NotedPress): string[] =>
  untold.filter(({ changed }) => changed).map(({ key }) => key);

/** Puts the doses back as they were before the press. */
export const undoOfPress = ({ untold = [] }: NotedPress, doses: readonly Dose[]): Edit[] =>
  untold.flatMap(({ key, changed, wasSnoozedUntil: snoozeUntil }) => {
    const event = doses.find((dose) => dose.key === key)?.event;
    if (!changed || !event) return [];
    if (!snoozeUntil) return [remove('doseEvents', event)];
    return [put('doseEvents', { ...event, status: 'snoozed', snoozeUntil, actedAt: undefined })];
  });
