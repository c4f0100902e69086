import { dosesIn } from '../../src/domain/medications/doses';
import { keepSlots } from '../../src/domain/medications/keepSlots';
import { stateOf } from '../../src/domain/medications/medications';
import { at, diaryWith, refusalOf, stamp, withAnswer, withMedication } from '../support/diaries';

const START = '2027-01-04 07:00';
const LATER = '2027-01-05 07:00';
const taking = (times, changes) => withMedication(diaryWith(), START, times, changes);
const dosesOn = (diary, date) => dosesIn(diary, { from: date, to: date }, at(START));
const timesOn = (diary, date) => dosesOn(diary, date).map(({ time }) => time);
afterEach(() => setTimeZone());

test('the form is saved trimmed, with its times and weekdays in order', () => {
  const diary = taking(['8 pm', '0730'], { name: ' Iron ', dose: ' 5 mg ', weekdays: [5, 1] });
  expect(diary.medications).toEqual([
    {
      id: 'A',
      name: 'Iron',
      dose: '5 mg',
      times: ['07:30', '20:00'],
      slots: ['07:30', '20:00'],
      weekdays: [1, 5],
      since: stamp(START),
      active: true,
    },
  ]);
});

test('a medication keeps the state that it was saved in', () => {
  const states = ['active', 'paused', 'stopped'];
  expect(states.map((state) => stateOf(taking(['08:00'], { state }).medications[0]))).toEqual(
    states,
  );
});

test('a refusal says what is wrong, and weekdays are needed only with times', () => {
  expect(refusalOf(() => taking(['8:00', '0800', 'soon'], { weekdays: [] }))).toEqual({
    'times.1': 'This time is already listed.',
    'times.2': 'Type a time like 7:30, 0730 or 7:30 pm.',
    weekdays: 'Choose at least one day.',
  });
  expect(refusalOf(() => taking([], { weekdays: [] }))).toBeNull();
});

test('saving with the same schedule starts no new one', () => {
  const diary = withMedication(taking(['08:00']), LATER, ['08:00'], { remindersOff: true });
  expect(diary.pastSchedules).toEqual([]);
  expect(diary.medications).toMatchObject([{ since: stamp(START), remindersOff: true }]);
});

test('stopping a paused medication keeps the date of the pause', () => {
  const paused = withMedication(taking(['08:00']), LATER, ['08:00'], { state: 'paused' });
  const stopped = withMedication(paused, '2027-01-09 07:00', ['08:00'], { state: 'stopped' });
  expect([stopped.medications[0].until, stopped.pastSchedules]).toEqual([stamp(LATER), []]);
});

test('each medication numbers its earlier schedules by itself', () => {
  let diary = withMedication(taking(['08:00']), START, ['08:00'], { id: 'B' });
  for (const [id, time] of [
    ['A', '09:00'],
    ['B', '10:00'],
    ['A', '11:00'],
  ])
    diary = withMedication(diary, LATER, [time], { id });
  expect(diary.pastSchedules.map(({ medicationId, order }) => medicationId + order)).toEqual([
    'A0',
    'B0',
    'A1',
  ]);
  const shuffled = { ...diary, pastSchedules: [...diary.pastSchedules].reverse() };
  expect(timesOn(shuffled, '2027-01-05')).toEqual(['10:00', '11:00']);
});

test('a dose due at the very moment of a change stands', () => {
  const due = '2027-01-05 08:00';
  expect(timesOn(withMedication(diaryWith(), due, ['08:00']), '2027-01-05')).toEqual(['08:00']);
  expect(timesOn(withMedication(taking(['08:00']), due, ['09:00']), '2027-01-05')).toEqual([
    '08:00',
  ]);
});

test('a dose that keeps its old time takes the new amount', () => {
  const diary = withMedication(taking(['16:00']), '2027-01-05 15:00', ['09:00'], { dose: '10 mg' });
  expect(dosesOn(diary, '2027-01-05')).toMatchObject([{ time: '16:00', dose: '10 mg' }]);
});

test('removing one time withdraws only its dose', () => {
  const diary = withMedication(taking(['08:00', '20:00']), LATER, ['20:00']);
  expect(timesOn(diary, '2027-01-05')).toEqual(['20:00']);
});

test('a start written in UTC counts as that moment, wherever the phone is', () => {
  setTimeZone('Asia/Tokyo');
  const [medication] = taking(['08:00', '20:00']).medications;
  const diary = diaryWith({ medications: [{ ...medication, since: '2027-01-04T03:00:00Z' }] });
  expect(timesOn(diary, '2027-01-04')).toEqual(['20:00']);
});

describe('a snooze', () => {
  const SNOOZE = { status: 'snoozed', minutes: 30 };
  const snoozedAt = (time) =>
    withAnswer(taking(['08:00', '20:00']), time, 'A/20:00/2027-01-04', SNOOZE);
  const eventsAfter = (diary, time, times, changes) =>
    withMedication(diary, time, times, changes).doseEvents;

  test('made early follows a change of amount, and goes when its time moves', () => {
    expect(
      eventsAfter(snoozedAt(START), START, ['08:00', '20:00'], { dose: '10 mg' }),
    ).toMatchObject([{ status: 'snoozed', dose: '10 mg', snoozeUntil: stamp('2027-01-04 20:30') }]);
    expect(eventsAfter(snoozedAt(START), START, ['08:00', '21:00'])).toEqual([]);
  });

  test('of a dose that is due is untouched by a move', () => {
    const due = '2027-01-04 20:00';
    const diary = snoozedAt(due);
    expect(eventsAfter(diary, due, ['08:00', '21:00'])).toEqual(diary.doseEvents);
  });

  test('is untouched by an edit of another medication', () => {
    const diary = withMedication(snoozedAt(START), START, ['09:00'], { id: 'B' });
    expect(eventsAfter(diary, START, ['10:00'], { id: 'B' })).toEqual(diary.doseEvents);
  });
});

test('a dose taken early stays taken when its time moves', () => {
  const taken = withAnswer(taking(['08:00']), START, 'A/08:00/2027-01-04');
  expect(dosesOn(withMedication(taken, START, ['09:00']), '2027-01-04')).toMatchObject([
    { status: 'taken' },
  ]);
});

describe('a row of the form', () => {
  const rowsOf = (text) =>
    text.split(' ').map((row) => ({ slot: row.split('@')[0], time: row.split('@')[1] }));

  test.each([
    [
      'keeps its slot when its time is edited',
      'a@08:00 b@20:00',
      'b@09:00 a@21:00',
      'b@09:00 a@21:00',
    ],
    [
      'takes the slot of the time that it brings back',
      'a@08:00 b@20:00',
      'new@20:00 a@08:00',
      'a@08:00 b@20:00',
    ],
    [
      'takes over from a row that was removed',
      'a@08:00 b@20:00',
      'a@09:00 new@21:00',
      'a@09:00 b@21:00',
    ],
    [
      'takes the slot that another row left',
      'a@08:00 b@20:00',
      'a@20:00 b@22:00',
      'b@20:00 a@22:00',
    ],
    ['that is new is known by its time', 'a@08:00', 'a@08:00 new@20:00', 'a@08:00 20:00@20:00'],
  ])('%s', (_, before, typed, saved) => {
    expect(keepSlots(rowsOf(typed), rowsOf(before))).toEqual(rowsOf(saved));
  });

  test('that is new never shares a slot with one that moved away from its time', () => {
    const before = rowsOf('08:00@09:00 b@20:00');
    const slots = keepSlots([...before, ...rowsOf('new@08:00')], before).map(({ slot }) => slot);
    expect(new Set(slots).size).toBe(3);
  });
});
