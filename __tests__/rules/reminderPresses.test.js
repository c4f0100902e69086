import * as fc from 'fast-check';

import { dosesIn, snoozedUntil } from '../../src/domain/medications/doses';
import { changedKeys, pressEdits, undoOfPress } from '../../src/domain/reminders/presses';
import { at, diaryWith, edited, SEEDED, withAnswer, withMedication } from '../support/diaries';

const DATE = '2027-01-05';
const [A, B] = [`A/08:00/${DATE}`, `B/08:00/${DATE}`];

function twoDue() {
  const diary = diaryWith({ settings: { snoozeMinutes: 30 } });
  const withA = withMedication(diary, '2027-01-04 12:00', ['08:00']);
  return withMedication(withA, '2027-01-04 12:00', ['08:00'], { id: 'B' });
}

const dosesAt = (diary, clock) => dosesIn(diary, { from: DATE, to: DATE }, at(`${DATE} ${clock}`));
const statesOf = (diary) =>
  dosesAt(diary, '08:20').map((dose) => ({ status: dose.status, until: snoozedUntil(dose) }));
const statusesOf = (diary) => statesOf(diary).map(({ status }) => status);

function pressed(diary, clock, action, { id = 'press', isLive = true } = {}) {
  const now = at(`${DATE} ${clock}`);
  return edited(diary, pressEdits(diary, { id, action, isLive }, dosesAt(diary, clock), now));
}

const undone = (diary) =>
  edited(diary, undoOfPress(diary.reminderPresses.at(-1), dosesAt(diary, '08:20')));

test('a button answers the open doses, and leaves an answer given in the app', () => {
  const diary = withAnswer(twoDue(), `${DATE} 08:01`, A, { status: 'skipped' });
  const after = pressed(diary, '08:05', 'taken');
  expect(statusesOf(after)).toEqual(['skipped', 'taken']);
  expect(changedKeys(after.reminderPresses[0])).toEqual([B]);
});

test('Snooze lasts as long as Settings says, and a second tap does not lengthen it', () => {
  const snoozed = { status: 'snoozed', until: at(`${DATE} 08:35`) };
  const once = pressed(twoDue(), '08:05', 'snooze');
  expect(statesOf(once)).toEqual([snoozed, snoozed]);
  const oneTaken = withAnswer(once, `${DATE} 08:06`, A);
  expect(statesOf(pressed(oneTaken, '08:10', 'snooze'))[1]).toEqual(snoozed);
});

test('a snooze that has run out is renewed by a real tap, and not by a repeated report', () => {
  const once = pressed(twoDue(), '08:05', 'snooze');
  const endAfter = (press) => statesOf(pressed(once, '09:00', 'snooze', press))[0].until;
  expect(endAfter({ isLive: true })).toBe(at(`${DATE} 09:30`));
  expect(endAfter({ isLive: false })).toBe(at(`${DATE} 08:35`));
});

test('the oldest presses are forgotten', () => {
  const reminderPresses = Array.from({ length: 60 }, (_, index) => ({ id: `old ${index}` }));
  const kept = pressed({ ...twoDue(), reminderPresses }, '08:05', 'taken').reminderPresses;
  expect(kept.slice(0, -1)).toEqual(reminderPresses.slice(10));
});

test('Undo puts back whatever a press found, and the press reported again does not redo it', () => {
  const answer = fc.constantFrom(
    { status: 'pending' },
    { status: 'taken' },
    { status: 'skipped' },
    { status: 'snoozed', minutes: 60 },
  );
  const action = fc.constantFrom('taken', 'skipped', 'snooze');

  fc.assert(
    fc.property(answer, answer, action, (forA, forB, button) => {
      const time = `${DATE} 08:01`;
      const before = withAnswer(withAnswer(twoDue(), time, A, forA), time, B, forB);
      const after = undone(pressed(before, '08:05', button));
      expect(statesOf(after)).toEqual(statesOf(before));
      expect(pressed(after, '08:20', button, { isLive: false })).toEqual(after);
    }),
    SEEDED,
  );
});
