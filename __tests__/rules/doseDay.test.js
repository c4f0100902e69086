import { answerEdits, asNeededIntake } from '../../src/domain/medications/doseAnswers';
import {
  currentRange,
  dosesOfTheDay,
  doseTurningPoints,
} from '../../src/domain/medications/doseDay';
import { dosesIn, dueUnanswered, shownTime } from '../../src/domain/medications/doses';
import { lastTaken, takenAt } from '../../src/domain/medications/intakes';
import { at, diaryWith, stamp, withAnswer, withMedication } from '../support/diaries';

const START = '2027-01-04 00:00';
const DOSE = 'A/08:00/2027-01-04';
const SNOOZE = { status: 'snoozed', minutes: 60 };
const taking = (...times) => withMedication(diaryWith(), START, times);
const dosesAt = (diary, time) => dosesIn(diary, currentRange(at(time)), at(time));
const keysBy = (pick, diary, time) => pick(dosesAt(diary, time), at(time)).map(({ key }) => key);
const firstDose = (diary, time = '2027-01-04 09:00') => dosesAt(diary, time)[0];
afterEach(() => setTimeZone());

describe('an answer', () => {
  const recorded = { id: expect.any(String), medicationId: 'A', name: 'A', dose: '5 mg' };

  test('records the dose as it stood, and when it was given', () => {
    expect(withAnswer(taking('08:00'), '2027-01-04 08:05', DOSE).doseEvents).toEqual([
      {
        ...recorded,
        slot: '08:00',
        status: 'taken',
        scheduledAt: stamp('2027-01-04 08:00'),
        actedAt: stamp('2027-01-04 08:05'),
      },
    ]);
  });

  test('can be changed or taken back, and leaves one record at most', () => {
    const taken = withAnswer(taking('08:00'), '2027-01-04 08:05', DOSE);
    const eventsAfter = (status) =>
      withAnswer(taken, '2027-01-04 09:00', DOSE, { status }).doseEvents;
    expect(eventsAfter('skipped')).toMatchObject([{ status: 'skipped' }]);
    expect(eventsAfter('pending')).toEqual([]);
  });

  test('is not saved when it changes nothing, and a taken dose cannot be snoozed', () => {
    const taken = firstDose(withAnswer(taking('08:00'), '2027-01-04 08:05', DOSE));
    const now = at('2027-01-04 09:00');
    expect(answerEdits(taken, { status: 'taken' }, now)).toEqual([]);
    expect(answerEdits(taken, SNOOZE, now)).toEqual([]);
    expect(answerEdits(firstDose(taking('08:00')), { status: 'pending' }, now)).toEqual([]);
  });

  test('for a dose taken as needed keeps it outside the schedule', () => {
    const diary = taking();
    const time = '2027-01-04 09:00';
    const intake = asNeededIntake(diary.medications[0], at(time));
    expect(intake).toEqual({
      ...recorded,
      asNeeded: true,
      status: 'taken',
      scheduledAt: stamp(time),
      actedAt: stamp(time),
    });
    const withIntake = { ...diary, doseEvents: [intake] };
    const [{ record }] = answerEdits(firstDose(withIntake), { status: 'skipped' }, at(time));
    expect(record).toEqual({ ...intake, status: 'skipped' });
    expect(keysBy(dosesOfTheDay, withIntake, time)).toEqual([]);
  });
});

describe("the day's doses", () => {
  test("include tomorrow's once it is under three hours away", () => {
    const diary = taking('01:00');
    expect(keysBy(dosesOfTheDay, diary, '2027-01-04 22:00')).toEqual(['A/01:00/2027-01-04']);
    expect(keysBy(dosesOfTheDay, diary, '2027-01-04 22:01')).toEqual([
      'A/01:00/2027-01-04',
      'A/01:00/2027-01-05',
    ]);
  });

  test("include last night's until it lapses, or for an hour after its answer", () => {
    const lastNight = 'A/23:00/2027-01-04';
    const isShown = (diary, time) =>
      keysBy(dosesOfTheDay, diary, `2027-01-05 ${time}`).includes(lastNight);
    const open = taking('23:00');
    const taken = withAnswer(open, '2027-01-05 00:30', lastNight);
    expect([isShown(open, '10:59'), isShown(open, '11:00')]).toEqual([true, false]);
    expect([isShown(taken, '01:29'), isShown(taken, '01:30')]).toEqual([true, false]);
  });
});

test('"mark as taken" covers missed and due doses, and none that is answered or still to come', () => {
  const diary = withAnswer(taking('08:00', '12:00'), '2027-01-04 08:05', DOSE, {
    status: 'skipped',
  });
  expect(keysBy(dueUnanswered, diary, '2027-01-05 08:00')).toEqual([
    'A/12:00/2027-01-04',
    'A/08:00/2027-01-05',
  ]);
});

test('the screen is redrawn when a dose comes into view, falls due, wakes, lapses or leaves', () => {
  const pointsAfter = (answer) =>
    doseTurningPoints([firstDose(withAnswer(taking('08:00'), '2027-01-04 08:05', DOSE, answer))]);
  expect(pointsAfter({ status: 'taken' })).toEqual([at('2027-01-04 09:05')]);
  expect(pointsAfter(SNOOZE)).toEqual([
    at('2027-01-04 05:00') + 1,
    at('2027-01-04 08:00'),
    at('2027-01-04 09:05'),
    at('2027-01-04 20:00'),
  ]);
});

describe('last taken', () => {
  const event = (scheduled, acted = scheduled, rest) => ({
    medicationId: 'A',
    status: 'taken',
    scheduledAt: stamp(scheduled),
    actedAt: stamp(acted),
    ...rest,
  });
  const lastOf = (...events) => lastTaken(events, 'A', at('2027-01-31 12:00'));

  test('is the latest intake of that medication, whatever the order of the records', () => {
    const events = [
      event('2027-01-10 08:00'),
      event('2027-01-20 23:00', '2027-01-21 09:30'),
      event('2027-01-21 08:00'),
      event('2027-01-28 08:00', undefined, { status: 'skipped' }),
      event('2027-01-29 08:00', undefined, { medicationId: 'B' }),
    ];
    expect(lastOf(...events)).toBe(stamp('2027-01-21 09:30'));
    expect(lastOf(...events.reverse())).toBe(stamp('2027-01-21 09:30'));
  });

  test('looks back 30 days', () => {
    expect(lastOf(event('2027-01-01 00:00'))).toBe(stamp('2027-01-01 00:00'));
    expect(lastOf(event('2026-12-31 23:59'))).toBeNull();
  });

  test('has no time for an answer given 12 hours late', () => {
    expect(takenAt(event('2027-01-04 08:00', '2027-01-04 19:59'))).toBe(stamp('2027-01-04 19:59'));
    expect(takenAt(event('2027-01-04 08:00', '2027-01-04 20:00'))).toBeNull();
  });
});

test('of two records for a dose, an answer stands over a snooze, and the later answer wins', () => {
  const eventAt = (time, answer) =>
    withAnswer(taking('08:00'), `2027-01-04 ${time}`, DOSE, answer).doseEvents[0];
  const taken = eventAt('08:05', { status: 'taken' });
  const statusOf = (...doseEvents) => firstDose({ ...taking('08:00'), doseEvents }).status;
  for (const [other, status] of [
    [eventAt('08:30', SNOOZE), 'taken'],
    [eventAt('08:30', { status: 'skipped' }), 'skipped'],
  ])
    expect([statusOf(taken, other), statusOf(other, taken)]).toEqual([status, status]);
});

test('a record keeps its name and dose, or takes those of its medication, or is unnamed', () => {
  const base = { id: 'e', slot: '08:00', status: 'taken', scheduledAt: stamp('2027-01-04 08:00') };
  const medications = [
    { id: 'Z', name: 'Zinc', dose: '1 mg' },
    { id: 'A', name: 'Iron', dose: '2 mg' },
  ];
  const titleOf = (event) => {
    const { name, dose } = firstDose(
      diaryWith({ medications, doseEvents: [{ ...base, ...event }] }),
    );
    return [name, dose];
  };
  expect(titleOf({ medicationId: 'A', name: 'Old', dose: '3 mg' })).toEqual(['Old', '3 mg']);
  expect(titleOf({ medicationId: 'A' })).toEqual(['Iron', '2 mg']);
  expect(titleOf({ medicationId: 'lost' })).toEqual(['Unnamed', '']);
});

test('doses are ordered by time, then by name', () => {
  let diary = withMedication(diaryWith(), START, ['08:00', '09:00'], { name: 'Zinc' });
  diary = withMedication(diary, START, ['09:00'], { id: 'B', name: 'Iron' });
  expect(keysBy(dosesOfTheDay, diary, START)).toEqual([
    DOSE,
    'B/09:00/2027-01-04',
    'A/09:00/2027-01-04',
  ]);
});

test('a time that the clocks skip is shown an hour later', () => {
  setTimeZone('Europe/London');
  const [dose] = dosesIn(taking('01:30'), { from: '2027-03-28', to: '2027-03-28' }, at(START));
  expect(shownTime(dose)).toBe('02:30');
});
