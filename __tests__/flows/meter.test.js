// The real actions in any order, against a ledger that lists every entry and every planned day.
import * as fc from 'fast-check';

import { PLAN_SOURCES, plansOn } from '../../src/domain/spoons/plans';
import { balanceOn } from '../../src/domain/spoons/spoons';
import { datesOf, HOUR, shiftDate, stampForDay } from '../../src/domain/time/days';
import { documentsFor } from '../../src/storage/documents';
import { load, save } from '../../src/store/diaryStore';
import {
  changePlanOnward,
  movePlan,
  planActivity,
  removePlan,
  stopRepeating,
} from '../../src/store/plans';
import { moveDayStart } from '../../src/store/settings';
import { activityOn, deleteActivity, spendSpoons } from '../../src/store/spoons';
import { activityType, seeded } from '../support/diaries';
import { foreground, install, launch, state, stored, waitUntil } from '../support/running';

const RANGE = { from: '2027-01-20', to: '2027-03-20' };
const DATES = datesOf(RANGE);
const TYPES = ['Messages', 'Stairs', 'A visitor'].map(activityType);
const ZONES = ['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'];

const yes = async () => true;
const total = (items) => items.reduce((sum, { cost }) => sum + cost, 0);
const weekdayOf = (date) => new Date(date).getUTCDay() || 7;
const nth = (items, index) => items[index % items.length];

class Ledger {
  entries = [];
  plans = [];
  /** An activity repeats in one series at most, so its id names the series. */
  repeated = [];
  clearedDays = [];

  plan({ id, cost }, date, repeats = false) {
    this.plans.push({ typeId: id, cost, date, repeats });
  }

  clear(typeId, date, repeats) {
    const index = this.plans.findIndex(
      (plan) => plan.typeId === typeId && plan.date === date && plan.repeats === repeats,
    );
    if (index < 0) return false;
    this.plans.splice(index, 1);
    if (repeats) this.clearedDays.push(typeId + date);
    return true;
  }

  log(entry) {
    const before = this.entries.find(({ id }) => id === entry.id);
    this.entries = [...this.entries.filter((other) => other !== before), entry];
    if (before?.date === entry.date) return;
    if (!this.clear(entry.typeId, entry.date, false)) this.clear(entry.typeId, entry.date, true);
  }

  stop(typeId, from) {
    this.plans = this.plans.filter(
      (plan) => !(plan.repeats && plan.typeId === typeId && plan.date >= from),
    );
  }

  repeat(type, weekdays, from, until) {
    for (const date of DATES) {
      const isDue = date >= from && date <= until && weekdays.includes(weekdayOf(date));
      if (isDue && !this.clearedDays.includes(type.id + date)) this.plan(type, date, true);
    }
  }
}

/** Each step is given the ledger, and random choices with the records that they point at. */
const STEPS = {
  async log(ledger, { type, cost, pastDate }) {
    const entry = activityOn(pastDate, type.id, cost);
    await spendSpoons(entry, yes);
    ledger.log(entry);
  },
  async logAndUndo(_, { type, cost, pastDate }) {
    await save(...(await spendSpoons(activityOn(pastDate, type.id, cost), yes)));
  },
  async edit(ledger, { entry, cost, pastDate }) {
    if (!entry) return;
    const edited = { ...entry, cost, date: pastDate, time: stampForDay(pastDate), untimed: true };
    await spendSpoons(edited, yes);
    ledger.log(edited);
  },
  async remove(ledger, { entry }) {
    if (!entry) return;
    await deleteActivity(entry);
    ledger.entries = ledger.entries.filter((other) => other !== entry);
  },
  async plan(ledger, { type, laterDate }) {
    await planActivity(type.id, type.cost, laterDate);
    ledger.plan(type, laterDate);
  },
  async move(ledger, { plan, laterDate }) {
    if (!plan || plan.date === laterDate) return;
    await movePlan(plan, laterDate);
    ledger.clear(plan.typeId, plan.date, Boolean(plan.repeat));
    ledger.plan({ id: plan.typeId, cost: plan.cost }, laterDate);
  },
  async drop(ledger, { plan }) {
    if (!plan) return;
    await removePlan(plan);
    ledger.clear(plan.typeId, plan.date, Boolean(plan.repeat));
  },
  async repeat(ledger, { plan, weekdays, today }) {
    if (!plan || plan.date < today) return;
    const type = TYPES.find(({ id }) => id === plan.typeId);
    let series = ledger.repeated.find(({ typeId }) => typeId === type.id);
    if (series && !plan.repeat) return;
    await changePlanOnward(plan, { cost: plan.cost, weekdays });
    if (!series) {
      series = { typeId: type.id, until: RANGE.to };
      ledger.repeated.push(series);
      if (weekdays.includes(weekdayOf(plan.date))) ledger.clear(type.id, plan.date, false);
    }
    ledger.stop(type.id, plan.date);
    ledger.repeat(type, weekdays, plan.date, series.until);
  },
  async stop(ledger, { plan, today }) {
    if (!plan?.repeat || plan.date < today) return;
    await stopRepeating(plan);
    ledger.stop(plan.typeId, plan.date);
    ledger.repeated.find(({ typeId }) => typeId === plan.typeId).until = shiftDate(plan.date, -1);
  },
  async wait(_, { index }) {
    await waitUntil(Date.now() + index * HOUR);
    await foreground();
  },
  async travel(_, { index }) {
    setTimeZone(nth(ZONES, index));
    await launch();
  },
  async startDayAt(ledger, { index, today }) {
    await moveDayStart(nth(['00:00', '04:00', '12:00'], index));
    // Today's entries may go along with today. Nothing else moves.
    const { activityEntries } = await stored();
    ledger.entries = ledger.entries.map((entry) => {
      const { date } = activityEntries.find(({ id }) => id === entry.id);
      const isRecent = entry.date >= shiftDate(today, -1);
      return isRecent ? { ...entry, date } : entry;
    });
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'log', 'plan', 'repeat', 'repeat'),
  type: fc.constantFrom(...TYPES),
  cost: fc.nat(10),
  days: fc.nat(3),
  index: fc.nat(29),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
});

async function take(ledger, choices) {
  const { today } = state();
  const diary = await stored();
  const nearDates = DATES.filter((date) => date <= shiftDate(today, 7));
  const plans = nearDates.flatMap((date) => plansOn(diary, date));
  await STEPS[choices.name](ledger, {
    ...choices,
    today,
    pastDate: shiftDate(today, -choices.days),
    laterDate: shiftDate(today, choices.days),
    entry: nth(ledger.entries, choices.index),
    plan: nth(plans, choices.index),
  });
}

function expectMeters(diary, ledger) {
  const shown = DATES.map((date) => {
    const { used, remaining, planned } = balanceOn(diary, date);
    return `${date} ${used} ${remaining} ${planned}`;
  });
  const expected = DATES.map((date) => {
    const isOnDate = (item) => item.date === date;
    const used = total(ledger.entries.filter(isOnDate));
    return `${date} ${used} ${12 - used} ${total(ledger.plans.filter(isOnDate))}`;
  });
  expect(shown).toEqual(expected);
}

test("every day's meter equals its entries, whatever the order of plans, edits, day starts and zones", async () => {
  const steps = fc.array(step, { minLength: 10, maxLength: 30, size: 'max' });
  await fc.assert(
    fc.asyncProperty(steps, async (allChoices) => {
      await install('2027-01-30 01:30');
      const ledger = new Ledger();
      for (const choices of allChoices) await take(ledger, choices);
      const sources = documentsFor(['activityEntries', ...PLAN_SOURCES], RANGE);
      expectMeters(await load(sources), ledger);
      await launch();
      expectMeters(await load(sources), ledger);
    }),
    seeded(80),
  );
}, 60_000);
