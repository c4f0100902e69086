import { madeUpDiary } from '../../scripts/madeUpDiary';
import { freshId, put } from '../../src/domain/records/edits';
import { save } from '../../src/store/diaryStore';
import { carryOn } from '../../src/store/recovery';
import { gapNotice } from '../../src/wording/losses';
import { disk } from '../support/asyncStorage';
import { activity, diaryWith, rating, sorted, stamp } from '../support/diaries';
import {
  install,
  launch,
  restoreDiary,
  settle,
  state,
  stored,
  troubleKind,
} from '../support/running';

const TODAY = '2027-01-06';
const JANUARY = { from: '2027-01-01', to: TODAY };
const costs = async () => (await stored()).activityEntries.map(({ cost }) => cost).sort();
const log = (...amounts) =>
  save(...amounts.map((cost) => put('activityEntries', activity(TODAY, cost))));

async function spoil(match, change) {
  await settle();
  const [key] = disk.keysWith(match);
  disk.values.set(key, change(disk.values.get(key)));
  return [key, disk.values.get(key)];
}

beforeEach(() => install(`${TODAY} 12:00`));

test('a huge month loads from a store that cannot read large values', async () => {
  const symptomEntries = Array.from({ length: 20_000 }, () => rating(TODAY, 5));
  const texts = ['散'.repeat(10_000), '\u0001'.repeat(10_000), '😴'.repeat(10_000)];
  const journalEntries = Array.from({ length: 300 }, (_, index) => ({
    id: freshId(),
    kind: 'journal',
    at: stamp(`${TODAY} 09:00`),
    text: texts[index % 3],
  }));
  await restoreDiary(diaryWith({ symptomEntries, journalEntries }));
  await save(
    put('symptomEntries', rating(TODAY, 6)),
    put('journalEntries', { ...journalEntries[0], id: 'one-more' }),
  );
  await launch();
  const diary = await stored();
  expect([diary.symptomEntries.length, diary.journalEntries.length, troubleKind()]).toEqual([
    20_001,
    301,
    null,
  ]);
  expect(disk.largest).toBeLessThanOrEqual(512_000);
});

test('start-up reads as much with three years as with three months', async () => {
  const readsWith = async (days) => {
    await restoreDiary(madeUpDiary({ seed: 1, days, lastDay: TODAY, missing: 0 }));
    disk.reads = [];
    await launch();
    return disk.reads.map((key) => key.split('/').slice(2, 4).join('/')).sort();
  };
  expect(await readsWith(1100)).toEqual(await readsWith(90));
});

test.each(['refuse', 'half', 'shows'])(
  'a write that fails (%s) changes neither memory nor the next launch',
  async (how) => {
    await log(1);
    for (const after of [0, 1]) {
      disk.failWrite(how, after);
      await expect(log(2)).rejects.toThrow();
      expect(state().diary.activityEntries).toHaveLength(1);
      await launch();
      expect(await costs()).toEqual([1]);
    }
  },
);

test('old versions of a document do not pile up', async () => {
  for (const cost of [1, 2, 3]) await log(cost);
  await settle();
  expect(disk.keysWith('activityEntries')).toHaveLength(1);
});

test.each([
  ['one bad record', (text) => text.replace('"cost":2', '"cost":"two"'), [1, 3, 4]],
  ['a cut-off document', (text) => text.slice(0, -40), [1, 2, 4]],
  ['garbage', () => '\u0000\u0000', [4]],
])(
  '%s costs only what is unreadable, is kept aside, and is noted beside figures',
  async (_, change, left) => {
    await log(1, 2, 3);
    const [key, damaged] = await spoil('activityEntries', change);
    await launch();
    expect(troubleKind()).toBe('damaged');
    await expect(log(9)).rejects.toThrow();
    await carryOn();
    await log(4);
    await launch();
    await log(0);
    await settle();
    expect([troubleKind(), await costs(), disk.values.get(key)]).toEqual([
      null,
      [0, ...left],
      damaged,
    ]);
    expect(gapNotice(state().diary.gaps, JANUARY)).toContain('January 2027');
  },
);

test('a month that could not be read comes back beside what was logged since', async () => {
  await log(1);
  disk.failReads('errorThenNull', 'activityEntries');
  for (const attempt of [1, 2]) {
    await launch();
    expect([attempt, troubleKind()]).toEqual([attempt, 'unreadable']);
  }
  disk.readFault = null;
  await carryOn();
  await log(2);
  disk.heal();
  await launch();
  expect([await costs(), state().diary.gaps]).toEqual([[1, 2], []]);
});

test('one damaged catalogue is not noticed, and with both gone the diary is rebuilt', async () => {
  await log(1, 2);
  await spoil('catalogue', () => 'garbage');
  await launch();
  expect([troubleKind(), await costs()]).toEqual([null, [1, 2]]);
  const before = sorted(await stored());
  await spoil('catalogue-copy', () => 'garbage');
  await launch();
  expect(troubleKind()).toBe('damaged');
  await carryOn();
  await launch();
  expect([troubleKind(), sorted(await stored())]).toEqual([null, before]);
});

test('a store that comes back empty is lost data, not a first run', async () => {
  disk.values.clear();
  await launch();
  expect([troubleKind(), disk.values.size]).toEqual(['lost', 0]);
});

test('a newer format is left untouched', async () => {
  await spoil('catalogue', () => '{"format":99}');
  const before = new Map(disk.values);
  await launch();
  await expect(log(1)).rejects.toThrow();
  expect([state().status, disk.values]).toEqual(['newer', before]);
});
