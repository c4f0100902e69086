import { datedReminders, firstTooFar, snoozeReminders } from '../../src/domain/reminders/oneOffs';
import { regimenOf } from '../../src/domain/reminders/regimen';
import { at, diaryWith, withAnswer, withMedication } from '../support/diaries';

const NOW = '2027-01-04 07:00';

function datedFor(times, changes) {
  const diary = withMedication(diaryWith(), NOW, times, changes);
  return datedReminders(regimenOf(diary, at(NOW)).upcoming, [], diary.settings);
}

test('a busy schedule is set 35 days ahead, and a sparse one as far as it is known', () => {
  const busy = datedFor(['08:00', '20:00'], { lastDate: '2027-12-31' });
  const sparse = datedFor(['08:00'], { firstDate: '2027-01-04', cycle: { on: 1, off: 27 } });
  expect(firstTooFar(busy, at(NOW))).toBe(at('2027-02-08 08:00'));
  expect([sparse.length, firstTooFar(sparse, at(NOW))]).toEqual([3, undefined]);
});

test.each([
  ['19:35', undefined],
  ['19:36', true],
])('a snooze at %s of an 08:00 dose is its last call: %s', (time, isLastCall) => {
  const now = `2027-01-04 ${time}`;
  const due = withMedication(diaryWith(), NOW, ['08:00']);
  const diary = withAnswer(due, now, 'A/08:00/2027-01-04', { status: 'snoozed', minutes: 10 });
  const { snoozed } = regimenOf(diary, at(now));
  const [{ reminder }] = snoozeReminders(snoozed, diary.settings, at(now));
  expect(reminder.isLastCall).toBe(isLastCall);
});
