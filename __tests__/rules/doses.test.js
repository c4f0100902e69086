import { medicationCourses } from '../../src/domain/insights/medicationChanges';
import { adherenceOf } from '../../src/domain/medications/adherence';
import { answerEdits } from '../../src/domain/medications/doseAnswers';
import { dosesIn } from '../../src/domain/medications/doses';
import { lastTaken } from '../../src/domain/medications/intakes';
import { medicationEdits } from '../../src/domain/medications/medications';
import { offeredDoses } from '../../src/domain/medications/offeredDoses';
import { HOUR, rangeAround } from '../../src/domain/time/days';
import { changeText } from '../../src/wording/medicationChanges';
import { at, diaryWith, edited, medicationDraft, stamp } from '../support/diaries';

const START = '2027-01-04 07:00';
const WEEKS = rangeAround('2027-01-04', 1, 30);
afterEach(() => setTimeZone());

function saved(diary, now, times, changes, id = 'A') {
  const before = diary.medications.find((medication) => medication.id === id);
  return edited(diary, medicationEdits(diary, medicationDraft(id, times, changes, before), now));
}
const on = (diary, date, now) => dosesIn(diary, { from: date, to: date }, now);

test('travel neither adds nor removes past doses', () => {
  const diary = saved(
    saved(diaryWith(), at('2027-01-04 15:00'), ['12:00', '18:00']),
    at('2027-01-08 13:00'),
    ['12:00', '18:00'],
    { state: 'stopped' },
  );
  const keys = () => dosesIn(diary, WEEKS, Date.parse('2027-03-01')).map((dose) => dose.key);
  const atHome = keys();
  expect(atHome).toHaveLength(7);
  for (const zone of ['America/New_York', 'Asia/Tokyo']) {
    setTimeZone(zone);
    expect(keys()).toEqual(atHome);
  }
});

test("if the new time has already passed, today's dose keeps its old one", () => {
  const now = at('2027-01-05 15:00');
  const diary = saved(saved(diaryWith(), at(START), ['16:00']), now, ['09:00']);
  expect(
    [on(diary, '2027-01-05', now), on(diary, '2027-01-06', now)].flat().map((dose) => dose.time),
  ).toEqual(['16:00', '09:00']);
});

test('a dose is missed at 12 hours, snoozed or not, and a snooze counts from the later time', () => {
  const diary = saved(diaryWith(), at(START), ['08:00']);
  const [dose] = on(diary, '2027-01-04', at(START));
  const snooze = (time) => answerEdits(dose, { status: 'snoozed', minutes: 30 }, at(time));
  expect(snooze(START)[0].record.snoozeUntil).toBe(stamp('2027-01-04 08:30'));
  expect(snooze('2027-01-04 09:00')[0].record.snoozeUntil).toBe(stamp('2027-01-04 09:30'));
  for (const [version, open] of [
    [diary, 'pending'],
    [edited(diary, snooze(START)), 'snoozed'],
  ]) {
    expect(
      [-1, 0].map((by) => on(version, '2027-01-04', dose.dueAt + 12 * HOUR + by)[0].status),
    ).toEqual([open, 'missed']);
  }
});

test('an early snooze goes when its medication is stopped', () => {
  const diary = saved(diaryWith(), at(START), ['08:00']);
  const snoozed = edited(
    diary,
    answerEdits(
      on(diary, '2027-01-04', at(START))[0],
      { status: 'snoozed', minutes: 10 },
      at(START),
    ),
  );
  expect(
    dosesIn(
      saved(snoozed, at('2027-01-04 07:30'), ['08:00'], { state: 'stopped' }),
      WEEKS,
      at('2027-02-01 00:00'),
    ),
  ).toEqual([]);
});

test('Today never offers two open doses of one medication while the first is due', () => {
  const diary = saved(diaryWith(), at(START), ['08:00', '13:00']);
  const offered = (time) =>
    offeredDoses(dosesIn(diary, WEEKS, at(time)), at(time)).map((dose) => dose.time);
  expect([offered(START), offered('2027-01-04 09:00')]).toEqual([[], ['08:00']]);
});

test('a late correction does not claim that the dose was taken just now', () => {
  const events = [
    {
      medicationId: 'A',
      status: 'taken',
      scheduledAt: stamp('2027-01-04 08:00'),
      actedAt: stamp('2027-01-06 09:00'),
    },
  ];
  expect(lastTaken(events, 'A', at('2027-01-06 09:01'))).toBe(stamp('2027-01-04 08:00'));
});

test('adherence leaves out open doses and those taken as needed', () => {
  const doses = ['taken', 'taken', 'skipped', 'missed', 'pending', 'snoozed'].map((status) => ({
    slot: 's',
    status,
  }));
  expect(adherenceOf([...doses, { status: 'taken' }])).toEqual({
    taken: 2,
    skipped: 1,
    missed: 1,
    percent: 50,
  });
  expect(adherenceOf([]).percent).toBeNull();
});

test('a course lists what changed in the range', () => {
  let diary = saved(diaryWith(), at('2026-12-01 09:00'), ['08:00']);
  diary = saved(diary, at('2027-01-05 09:00'), ['08:00'], { dose: '7.5 mg' });
  diary = saved(diary, at('2027-01-07 09:00'), ['08:00'], { dose: '7.5 mg', state: 'paused' });
  diary = saved(diary, at('2027-01-09 09:00'), ['08:00'], { dose: '7.5 mg' });
  const [course] = medicationCourses(diary, WEEKS);
  const texts = course.changes.map((change) => changeText(change, (clock) => clock));
  expect(texts).toEqual(['5 mg → 7.5 mg', 'Paused', 'Resumed']);
});

test('each fault in the form is named beside its field', () => {
  const errorsOf = (times, changes) => {
    try {
      return saved(diaryWith(), at(START), times, changes);
    } catch (error) {
      return Object.keys(error.fields).sort();
    }
  };
  expect(errorsOf(['8:00', '0800', 'soon'], { name: ' ', weekdays: [] })).toEqual([
    'name',
    'times.1',
    'times.2',
    'weekdays',
  ]);
});
