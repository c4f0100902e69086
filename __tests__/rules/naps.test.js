import { periodOf } from '../../src/domain/insights/period';
import { latestNight } from '../../src/domain/records/lastNight';
import { requireNoOverlap, sleeplessNight, sleepTimes } from '../../src/domain/records/sleep';
import { sleepSummary } from '../../src/report/sleepSection';
import { at, diaryWith, refusalOf, sleep } from '../support/diaries';
import { printed, textOf } from '../support/periods';

const night = sleep('2027-01-03 23:00', '2027-01-04 07:00');
const nap = sleep('2027-01-05 14:00', '2027-01-05 14:40', 8);
const sleepless = { id: 'none', ...sleeplessNight('2027-01-06', at('2027-01-06 09:00')) };
const periodWith = (sleepEntries) =>
  periodOf(diaryWith({ sleepEntries }), { from: '2027-01-04', to: '2027-01-06' }, '2027-01-06');

test('the last night is neither a nap nor a sleepless night', () => {
  expect(latestNight([night, nap, sleepless])).toBe(night);
});

test('two nights of 8 hours and one with no sleep average 5 h 20 m', () => {
  const second = sleep('2027-01-04 23:00', '2027-01-05 07:00');
  expect(sleepSummary(periodWith([night, second, sleepless]))).toMatch(
    /5 h 20 m.* 3 .*1 night with no sleep/,
  );
});

test("the report's table names naps and sleepless nights", () => {
  const range = { from: '2027-01-04', to: '2027-01-06' };
  const text = textOf(printed({ sleepEntries: [night, nap, sleepless] }, { range }));
  expect(text).toContain('Tue 5 1 nap only 0 h 40 m');
  expect(text).toContain('Wed 6 No sleep 0 h 0 m');
});

test('a sleepless night allows later sleep, but not a night or a second of itself', () => {
  const isRefused = (other) =>
    refusalOf(() => requireNoOverlap(other, [sleepless], String)) !== null;
  expect(isRefused(sleep('2027-01-06 10:00', '2027-01-06 15:00'))).toBe(false);
  expect(isRefused(sleep('2027-01-05 23:00', '2027-01-06 03:00'))).toBe(true);
  expect(isRefused({ ...sleepless, id: 'again' })).toBe(true);
});

test('equal times are refused, and point to No sleep', () => {
  expect(() => sleepTimes('2027-01-06', '07:00', '07:00')).toThrow('choose No sleep');
});
