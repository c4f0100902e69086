import { put } from '../../src/domain/records/edits';
import { plansOn } from '../../src/domain/spoons/plans';
import { datesOf } from '../../src/domain/time/days';
import { isBackupBehind } from '../../src/store/backupAge';
import { followClock } from '../../src/store/clock';
import { setRoughTotal } from '../../src/store/dayNotes';
import { save } from '../../src/store/diaryStore';
import {
  deleteType,
  requireDeletable,
  saveActivityType,
  showActivityAgain,
} from '../../src/store/libraries';
import {
  changePlanForDay,
  changePlanOnward,
  movePlan,
  planActivity,
  removePlan,
  stopRepeating,
} from '../../src/store/plans';
import { activityNow, activityOn, spendSpoons } from '../../src/store/spoons';
import { previewRestore } from '../../src/store/wholeDiary';
import { activityType } from '../support/diaries';
import { install, launch, state, stored, waitUntil } from '../support/running';

const STAIRS = activityType('Stairs').id;
const YOGA = { ...activityType('Stairs'), id: 'yoga', name: 'Yoga', builtIn: false };
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const never = () => Promise.reject(new Error('No warning was due'));
const planOn = async (date) => plansOn(await stored(), date)[0];

/** The costs planned on each day, such as `2 - 2+3`. */
async function costs(from, to) {
  const diary = await stored();
  const costsOn = (date) => plansOn(diary, date).map(({ cost }) => cost);
  return datesOf({ from, to })
    .map((date) => costsOn(date).join('+') || '-')
    .join(' ');
}

async function repeatDaily(typeId) {
  await planActivity(typeId, 2);
  await changePlanOnward(await planOn(state().today), { cost: 2, weekdays: EVERY_DAY });
}

async function reopenAt(time) {
  await waitUntil(time);
  await launch();
}

beforeEach(() => install('2027-01-06 12:00'));

test('a favourite completes its plan, so Done does not log it twice', async () => {
  await planActivity(STAIRS, 2);
  const plan = await planOn('2027-01-06');
  await spendSpoons(activityNow(STAIRS, 2), never);
  expect(await spendSpoons(activityNow(STAIRS, 2), never, plan)).toBeNull();
  expect(await stored()).toMatchObject({ activityEntries: [{ cost: 2 }], plans: [] });
});

test('an entry completes one plan, the one at its cost, and editing it completes no other', async () => {
  await planActivity(STAIRS, 1);
  await planActivity(STAIRS, 3);
  const entry = activityNow(STAIRS, 3);
  await spendSpoons(entry, never);
  await spendSpoons({ ...entry, cost: 1 }, never);
  expect(await costs('2027-01-06', '2027-01-06')).toBe('1');
});

test('a lapsed plan in an unloaded month can be marked done there, and keeps its note', async () => {
  await planActivity(STAIRS, 2);
  await changePlanForDay(await planOn('2027-01-06'), { cost: 4, note: 'Birthday tea' });
  await reopenAt('2027-04-01 12:00');
  await spendSpoons(activityOn('2027-01-06', STAIRS, 4), never, await planOn('2027-01-06'));
  expect(await stored()).toMatchObject({
    activityEntries: [{ date: '2027-01-06', untimed: true, note: 'Birthday tea' }],
    plans: [],
  });
});

test('changing or stopping a repeat leaves earlier days, and moved days, as they were', async () => {
  await repeatDaily(STAIRS);
  await movePlan(await planOn('2027-01-10'), '2027-01-11');
  await changePlanForDay(await planOn('2027-01-07'), { cost: 5 });
  await reopenAt('2027-01-09 12:00');
  await changePlanOnward(await planOn('2027-01-09'), { cost: 3, weekdays: EVERY_DAY });
  await stopRepeating(await planOn('2027-01-13'));
  expect(await costs('2027-01-05', '2027-01-14')).toBe('- 2 5 2 3 - 2+3 3 - -');
  await expect(stopRepeating(await planOn('2027-01-08'))).rejects.toThrow('has passed');
  await expect(planActivity(STAIRS, 1, '2027-01-08')).rejects.toThrow('has passed');
});

test('a repeat with no days ticked stays on its own day alone', async () => {
  await repeatDaily(STAIRS);
  await changePlanOnward(await planOn('2027-01-07'), { cost: 1, weekdays: [] });
  expect(await costs('2027-01-06', '2027-01-08')).toBe('2 1 -');
});

test('the warning gives the true remainder when a rough total stands', async () => {
  await setRoughTotal('2027-01-06', 11);
  await spendSpoons(activityNow(STAIRS, 10), never);
  const ask = jest.fn(async () => false);
  await spendSpoons(activityNow(STAIRS, 4), ask);
  expect(ask.mock.calls).toEqual([[-2]]);
});

test('lapsed plans do not block deleting their activity, and go with it', async () => {
  await saveActivityType(YOGA);
  await repeatDaily(YOGA.id);
  await removePlan(await planOn('2027-01-06'));
  await expect(requireDeletable('activityTypes', YOGA.id)).rejects.toThrow('Thu 7 Jan 2027');
  await movePlan(await planOn('2027-01-07'), '2027-02-07');
  await stopRepeating(await planOn('2027-01-09'));
  await reopenAt('2027-01-20 12:00');
  await expect(deleteType('activityTypes', YOGA.id)).rejects.toThrow('Sun 7 Feb 2027');
  await reopenAt('2027-05-01 12:00');
  await deleteType('activityTypes', YOGA.id);
  expect(JSON.stringify(await stored())).not.toContain(YOGA.id);
});

test('a hidden favourite shown again does not become a seventh favourite', async () => {
  await saveActivityType({ ...YOGA, hidden: true, favourite: true });
  for (const name of ['Stairs', 'Nap', 'Reading']) {
    await saveActivityType({ ...activityType(name), favourite: true });
  }
  await showActivityAgain(YOGA.id);
  expect(state().diary.activityTypes.at(-1)).toMatchObject({ hidden: false, favourite: false });
});

test('plans and budgets ahead do not pass for a wrong clock, days not backed up, or days kept', async () => {
  await spendSpoons(activityNow(STAIRS, 2), never);
  for (const date of datesOf({ from: '2027-01-20', to: '2027-02-28' })) {
    await planActivity(STAIRS, 2, date);
    await save(put('dayBudgets', { date, budget: 5 }));
  }
  expect(await followClock()).toEqual([]);
  expect(await isBackupBehind()).toBe(false);
  expect((await previewRestore()).present.extent).toEqual({
    entries: 81,
    range: { from: '2027-01-06', to: '2027-01-06' },
  });
});
