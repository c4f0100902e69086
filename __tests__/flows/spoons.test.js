import { freshId, put } from '../../src/domain/records/edits';
import { balanceOn } from '../../src/domain/spoons/spoons';
import { resetBudget, setBudget } from '../../src/store/budgets';
import { save } from '../../src/store/diaryStore';
import { saveSleep } from '../../src/store/entries';
import { addToGoal } from '../../src/store/goals';
import { deleteType, saveActivityType } from '../../src/store/libraries';
import { planActivity } from '../../src/store/plans';
import { setDefaultBudget } from '../../src/store/settings';
import { activityNow, spendSpoons } from '../../src/store/spoons';
import { disk } from '../support/asyncStorage';
import { activity, activityType, sleep, stamp } from '../support/diaries';
import { foreground, install, launch, settle, state, stored, waitUntil } from '../support/running';

const STAIRS = activityType('Stairs').id;
const never = () => Promise.reject(new Error('No warning was due'));
const spend = (cost, ask = never) => spendSpoons(activityNow(STAIRS, cost), ask);
const balance = async (date) => balanceOn(await stored(), date);

test('a new day has its full budget, even before the screen catches up', async () => {
  await install('2027-01-31 23:58');
  await spend(10);
  await waitUntil('2027-02-01 07:00');
  await spend(3);
  expect(state().today).toBe('2027-02-01');
  expect([
    (await balance('2027-01-31')).remaining,
    (await balance('2027-02-01')).remaining,
  ]).toEqual([2, 9]);
});

test.each([
  ['2027-01-06', '2027-01-05'],
  ['2027-02-01', '2027-01-31'],
])('an entry moved from %s to %s is in one place', async (today, yesterday) => {
  await install(`${today} 00:10`);
  await spend(3);
  const [entry] = state().diary.activityEntries;
  await spendSpoons({ ...entry, date: yesterday, time: stamp(`${yesterday} 22:00`) }, never);
  await spend(1);
  await launch();
  expect([(await balance(yesterday)).used, (await balance(today)).used]).toEqual([3, 1]);
  expect((await stored()).activityEntries).toHaveLength(2);
});

test('a new default leaves past days alone, and an override can be reset', async () => {
  await install('2027-01-01 12:00');
  for (let day = 10; day < 24; day += 1) {
    await waitUntil(`2027-01-${day} 12:00`);
    await spend(10);
  }
  await waitUntil('2027-01-24 12:00');
  await setDefaultBudget(8);
  await setBudget('2027-01-24', 4);
  expect(await balance('2027-01-23')).toMatchObject({ used: 10, budget: 12 });
  expect([(await balance('2027-01-24')).budget, (await balance('2027-01-25')).budget]).toEqual([
    4, 8,
  ]);
  await resetBudget('2027-01-24');
  expect((await balance('2027-01-24')).budget).toBe(8);
});

test('quick taps on slow storage are each checked against the true remainder', async () => {
  await install('2027-01-06 12:00');
  disk.delay = settle;
  const warnings = [];
  await Promise.all(
    Array.from({ length: 20 }, () => spend(1, async (left) => warnings.push(left))),
  );
  expect(warnings).toEqual([-1, -2, -3, -4, -5, -6, -7, -8]);
  expect((await stored()).activityEntries).toHaveLength(20);
});

test('Done twice on one plan logs it once, and Undo brings the plan back', async () => {
  await install('2027-01-06 12:00');
  await planActivity(STAIRS, 3);
  const [plan] = state().diary.plans;
  const [undo] = await Promise.all(
    [1, 2].map(() => spendSpoons(activityNow(STAIRS, 3), never, plan)),
  );
  expect(await balance('2027-01-06')).toMatchObject({ used: 3, planned: 0 });
  await save(...undo);
  expect(await balance('2027-01-06')).toMatchObject({ used: 0, planned: 3 });
});

test('a type that an unloaded month refers to cannot be deleted, and entries keep their cost', async () => {
  await install('2027-01-06 12:00');
  const [used, unused] = ['Yoga', 'Kite'].map((name) => ({
    ...activityType('Stairs'),
    id: freshId(),
    name,
    builtIn: false,
  }));
  await save(
    put('activityTypes', used),
    put('activityTypes', unused),
    put('activityEntries', { ...activity('2024-05-05', 2), typeId: used.id }),
  );
  await launch();
  for (const id of [used.id, STAIRS])
    await expect(deleteType('activityTypes', id)).rejects.toThrow('You can hide it');
  await deleteType('activityTypes', unused.id);
  await saveActivityType({ ...used, cost: 9 });
  await expect(saveActivityType({ ...unused, name: ' yoga' })).rejects.toThrow(
    'already in the library',
  );
  const diary = await stored();
  expect([diary.activityTypes.at(-1).name, diary.activityEntries[0].cost]).toEqual(['Yoga', 2]);
});

test('an overlapping sleep is refused, across a month that is not loaded', async () => {
  await install('2027-01-06 12:00');
  await saveSleep(sleep('2026-10-31 18:00', '2026-10-31 23:30'));
  await launch();
  await expect(saveSleep(sleep('2026-10-31 23:00', '2026-11-01 07:00'))).rejects.toThrow(
    'overlaps',
  );
});

test('a weekly goal counts on across the new year, and a one-off stops at its target', async () => {
  await install('2026-12-28 12:00');
  const goal = (period) => ({
    id: period,
    title: 'Sit outside',
    period,
    target: 2,
    createdAt: stamp('2026-12-28 12:00'),
    archived: false,
  });
  for (const date of ['2026-12-28', '2027-01-01', '2027-01-03', '2027-01-04']) {
    await waitUntil(`${date} 13:00`);
    await launch();
    await Promise.all([addToGoal(goal('weekly')), addToGoal(goal('once'))]);
  }
  await foreground();
  expect(
    (await stored()).goalProgress.map(({ periodKey, count }) => `${periodKey} ${count}`).sort(),
  ).toEqual(['2026-W53 3', '2027-W01 1', 'once 2']);
});
