import { backupText } from '../../scripts/backupFiles';
import { saveActivityType } from '../../src/store/libraries';
import { exportSpreadsheet } from '../../src/store/spreadsheet';
import { backUp, restoreFrom } from '../support/backups';
import { activityType, diaryWith, sorted } from '../support/diaries';
import { device } from '../support/files';
import { fullDiary } from '../support/fullDiary';
import { install, restoreDiary, state, stored } from '../support/running';

beforeEach(() => install('2027-01-06 12:00'));

async function backupFile() {
  await backUp();
  return device.shared.at(-1).content;
}

test('back up, restore, back up gives the same file, with every newer kind of record', async () => {
  const diary = fullDiary();
  await restoreDiary(diary);
  const first = await backupFile();
  await restoreFrom(first);
  const { settings, ...rest } = JSON.parse(first);
  expect(JSON.parse(await backupFile())).toEqual({
    ...rest,
    settings: { ...settings, backupPreparedAt: rest.exportedAt },
  });
  expect(sorted({ ...(await stored()), settings: diary.settings })).toEqual(sorted(diary));
});

describe('a built-in that gave way to an activity of the same name', () => {
  const stairs = activityType('Stairs');
  const mine = { ...stairs, id: 'mine', builtIn: false };
  const others = diaryWith().activityTypes.filter(({ id }) => id !== stairs.id);
  const names = () => state().diary.activityTypes.map(({ name }) => name);

  test('does not come back with a restore after a renaming', async () => {
    await restoreDiary(diaryWith({ activityTypes: [...others, mine] }));
    await saveActivityType({ ...mine, name: 'Steps' });
    const before = names();
    await restoreFrom(await backupFile());
    expect(names()).toEqual(before);
  });

  test.each([
    ['lost some to damage', { activityTypes: others, gaps: [{ collection: 'activityTypes' }] }],
    ['has no built-ins', { activityTypes: [] }],
    ['was written by hand', { activityTypes: [{ ...others[0], id: 'by-hand' }] }],
  ])('is still added to a file that %s', async (_, lists) => {
    await restoreFrom(backupText(diaryWith(lists), Date.now()));
    expect(names()).toContain('Stairs');
  });
});

test.each([
  ['2026-10-01', '2027-03-01', ['2026-10-31', '2026-11-15', '2026-12-01', '2027-01-02']],
  ['2026-11-02', '2026-11-30', ['2026-11-15']],
  ['2026-10-31', '2026-12-01', ['2026-10-31', '2026-11-15', '2026-12-01']],
])(
  'a spreadsheet from %s to %s has each dose change and course end once',
  async (from, to, dates) => {
    await restoreDiary(fullDiary());
    await exportSpreadsheet({ from, to }, { destination: 'share' });
    const rows = device.shared.at(-1).content.trim().split('\r\n').slice(1);
    const dateOf = (row) => row.slice(0, 10);
    expect(rows.filter((row) => /Dose changed|Course ended/.test(row)).map(dateOf)).toEqual(dates);
    expect(rows.map(dateOf)).toEqual(rows.map(dateOf).sort());
  },
);
