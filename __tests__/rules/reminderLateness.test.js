import { planAroundLateAlarms } from '../../src/domain/reminders/reminderLateness';
import { planReminders } from '../../src/domain/reminders/reminderPlan';
import { at, diaryWith, withAnswer, withMedication } from '../support/diaries';

const SET_AT = '2027-01-04 07:00';
const LATE = '2027-01-04 08:20';
const DOSE = 'A/08:00/2027-01-04';
const LEFT = { leaveAlone: ['daily-08:00'], setAgain: [] };
const STOPPED = { leaveAlone: [], setAgain: ['daily-08:00'] };
const NOT_LATE = { leaveAlone: [], setAgain: [] };

const taking = (settings, changes) =>
  withMedication(diaryWith({ settings }), SET_AT, ['08:00'], changes);
const withSecond = (diary, changes) =>
  withMedication(diary, SET_AT, ['08:00'], { id: 'B', ...changes });

/** What becomes of the alarms that were set from `before`, once the diary is `after`. */
function fateOf(before, after, time = LATE, setAt = SET_AT) {
  const pending = planReminders(before, at(setAt), 63).reminders;
  const { leaveAlone, setAgain } = planAroundLateAlarms(after, at(time), pending, 63);
  return { leaveAlone, setAgain };
}

test.each([
  ['07:59', NOT_LATE],
  ['08:00', LEFT],
  ['08:59', LEFT],
  ['09:00', NOT_LATE],
])('an 08:00 alarm may still be on its way only within the hour: %s', (time, fate) => {
  expect(fateOf(taking(), taking(), `2027-01-04 ${time}`)).toEqual(fate);
});

test('an alarm from before midnight is still waited for', () => {
  const diary = withMedication(diaryWith(), SET_AT, ['23:45']);
  expect(fateOf(diary, diary, '2027-01-05 00:15').leaveAlone).toEqual(['daily-23:45']);
});

test("of weekly alarms, only today's is late", () => {
  const diary = taking({}, { weekdays: [1, 2] });
  expect(fateOf(diary, diary)).toEqual({ leaveAlone: ['weekly-08:00-1'], setAgain: [] });
});

test('a late weekly alarm is not merged into a daily one while a dose waits for it', () => {
  const before = taking({}, { weekdays: [1] });
  expect(fateOf(before, withMedication(before, LATE, ['08:00'])).leaveAlone).toEqual([
    'weekly-08:00-1',
  ]);
});

test.each([
  ['its dose is taken', (diary) => withAnswer(diary, LATE, DOSE)],
  [
    'its dose is snoozed',
    (diary) => withAnswer(diary, LATE, DOSE, { status: 'snoozed', minutes: 10 }),
  ],
  ['reminders are switched off', () => taking({ remindersOn: false })],
  ['its time is changed', (diary) => withMedication(diary, LATE, ['10:00'])],
  [
    'another medication joins its time',
    (diary) => withMedication(diary, LATE, ['08:00'], { id: 'B' }),
  ],
  ['names are switched on', () => taking({ namesInReminders: true })],
])('a late alarm is stopped when %s', (_, change) => {
  expect(fateOf(taking(), change(taking()))).toEqual(STOPPED);
});

test('with one of two doses taken, the alarm is stopped only if it names them', () => {
  const fateWith = (namesInReminders) => {
    const diary = withSecond(taking({ namesInReminders }));
    return [fateOf(diary, diary), fateOf(diary, withAnswer(diary, LATE, DOSE))];
  };
  expect(fateWith(false)).toEqual([LEFT, LEFT]);
  expect(fateWith(true)).toEqual([LEFT, STOPPED]);
});

test('a named alarm is left alone whatever became of doses at other times', () => {
  const diary = withMedication(taking({ namesInReminders: true }), SET_AT, ['20:00'], { id: 'B' });
  expect(fateOf(diary, diary)).toEqual(LEFT);
});

test("an early answer stops a late alarm if it is for tomorrow's ring, and not for today's", () => {
  const diary = withSecond(taking());
  const todayTaken = withAnswer(diary, SET_AT, DOSE);
  expect(fateOf(todayTaken, todayTaken)).toEqual(LEFT);
  expect(fateOf(diary, withAnswer(diary, LATE, 'A/08:00/2027-01-05'))).toEqual(STOPPED);
});

test('a late snooze is left alone until its dose is answered or no longer reminded', () => {
  const other = withMedication(taking({ namesInReminders: true }), SET_AT, ['20:00'], { id: 'B' });
  const diary = withAnswer(other, '2027-01-04 09:00', DOSE, { status: 'snoozed', minutes: 10 });
  const now = '2027-01-04 09:20';
  const ids = [`snooze-${at('2027-01-04 09:10')}`];
  const fateAfter = (after) => fateOf(diary, after, now, '2027-01-04 09:00');
  expect(fateAfter(diary)).toEqual({ leaveAlone: ids, setAgain: [] });
  for (const after of [
    withAnswer(diary, now, DOSE),
    withMedication(diary, now, ['08:00'], { remindersOff: true }),
    { ...diary, settings: { ...diary.settings, namesInReminders: false } },
  ])
    expect(fateAfter(after)).toEqual({ leaveAlone: [], setAgain: ids });
});
