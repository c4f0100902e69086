import { isSteady, regimenOf } from '../../src/domain/reminders/regimen';
import { at, diaryWith, withMedication } from '../support/diaries';

const TODAY = '2027-01-04';
const NOW = `${TODAY} 07:00`;
const lowerFrom = (from) => ({ doseChanges: [{ from, dose: '1 mg' }] });
const regimenWith = (changes) =>
  regimenOf(withMedication(diaryWith(), NOW, ['08:00'], changes), at(NOW));

test.each([
  [{}, true, true],
  [{ firstDate: TODAY }, true, true],
  [{ firstDate: '2027-01-05' }, false, false],
  [{ lastDate: '2030-01-01' }, false, false],
  [{ firstDate: TODAY, cycle: { on: 1, off: 1 } }, false, false],
  [{ firstDate: TODAY, cycle: { on: 1, off: 0 } }, true, true],
  [lowerFrom('2027-01-05'), false, true],
  [lowerFrom('2027-01-05'), true, false],
  [lowerFrom(TODAY), true, true],
])('%j, with names %s, can repeat for ever: %s', (medication, namesInReminders, expected) => {
  expect(isSteady(medication, TODAY, { namesInReminders })).toBe(expected);
});

test('only a dated schedule that goes on past the days looked at has a horizon', () => {
  expect(regimenWith({}).horizon).toBeNull();
  expect(regimenWith({ lastDate: '2027-03-07' }).horizon).toBeNull();
  const { horizon, upcoming } = regimenWith({ lastDate: '2027-03-08' });
  expect([horizon, upcoming.at(-1).date]).toEqual([at('2027-03-08 00:00'), '2027-03-07']);
});
