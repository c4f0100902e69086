import { regimenOf } from '../../src/domain/reminders/regimen';
import { ringsOf } from '../../src/domain/reminders/rings';
import { at, diaryWith, withAnswer, withMedication } from '../support/diaries';

const NOW = '2027-01-04 07:00';
const PATCH = { id: 'Patch', firstDate: '2027-01-04', cycle: { on: 1, off: 2 } };
const ringsIn = (diary) => ringsOf(regimenOf(diary, at(NOW)), diary.settings, at(NOW)).flat();
const pillAndPatch = (settings) =>
  withMedication(withMedication(diaryWith({ settings }), NOW, ['08:00']), NOW, ['08:00'], PATCH);

test.each([
  [false, [2, 1, 1, 2, 1, 1, 2]],
  [true, [1, 1, 1, 1, 1, 1, 1]],
])("a patch joins a pill's rings only if they name nothing (names: %s)", (names, counts) => {
  const rings = ringsIn(pillAndPatch({ namesInReminders: names }));
  expect(rings.map(({ doses }) => doses.length)).toEqual(counts);
});

test('a dated schedule alone has no rings', () => {
  expect(ringsIn(withMedication(diaryWith(), NOW, ['08:00'], PATCH))).toEqual([]);
});

test('a ring is wrong once every dose that it stands for is answered', () => {
  const pillTaken = withAnswer(pillAndPatch(), NOW, 'A/08:00/2027-01-04');
  const bothTaken = withAnswer(pillTaken, NOW, 'Patch/08:00/2027-01-04');
  expect(ringsIn(pillTaken)[0]).toMatchObject({ isWrong: false, except: ['A/08:00/2027-01-04'] });
  expect(ringsIn(bothTaken)[0].isWrong).toBe(true);
});
