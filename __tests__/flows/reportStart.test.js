import { createReport } from '../../src/store/reports';
import { diaryWith, rating } from '../support/diaries';
import { device } from '../support/files';
import { textOf } from '../support/periods';
import { install, kill, launch, restoreDiary, state } from '../support/running';

afterEach(kill);

test.each([
  ['a new diary says when it began', [], 'the diary began on 4 Jan · logged on 1 of 3 days'],
  ['an old diary taken up again does not', ['2024-03-01'], '2027 · logged on 1 of 6 days'],
])('%s', async (_, earlier, words) => {
  const symptomEntries = [...earlier, '2027-01-04'].map((date) => rating(date, 5));
  await install('2027-01-06 23:00');
  await restoreDiary(diaryWith({ symptomEntries }));
  await launch();
  const range = { from: '2027-01-01', to: '2027-01-06' };
  await createReport({ ...state().diary.settings.report, range, ticked: [] }, 'print');
  expect(textOf(device.printed[0].html)).toContain(words);
});
