// Random months of use. What should ring is worked out from the doses alone, never from the plan.
import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { dosesIn, isAnswered, isOpen, snoozedUntil } from '../../src/domain/medications/doses';
import { doseKeysFor } from '../../src/domain/reminders/reminderTarget';
import { dateAt, DAY, EVERY_WEEKDAY, HOUR, MINUTE, shiftDate } from '../../src/domain/time/days';
import { deliveryOf } from '../../src/notifications/requests';
import { inTurn } from '../../src/store/diaryStore';
import { answerDoses, saveMedication } from '../../src/store/medications';
import { useReminders } from '../../src/store/reminders';
import { changeSettings } from '../../src/store/settings';
import { openInTurn } from '../../src/store/wholeDiary';
import { medicationDraft } from '../support/diaries';
import { phone } from '../support/notifications';
import {
  foreground,
  install,
  kill,
  launch,
  pressWhileKilled,
  settle,
  state,
  stored,
  waitUntil,
} from '../support/running';

/** Under each of the two presets, with a seed of its own. */
const MONTHS = 500;
const CLOCKS = ['00:00', '01:30', '06:00', '08:00', '12:30', '16:00', '20:00', '23:45'];

const NEAR_MIDNIGHT = ['22:00', '23:30', '23:59', '00:00', '00:30', '02:00', '08:00', '16:00'];
const isAndroid = Platform.OS === 'android';

const sometimes = (arbitrary) => fc.oneof(fc.constant(undefined), arbitrary);
/** In days from the date on which the schedule is saved. */
const dates = fc.record({
  startsIn: fc.integer({ min: -3, max: 5 }),
  lasts: sometimes(fc.nat(12)),
  cycle: sometimes(
    fc.record({ on: fc.integer({ min: 1, max: 4 }), off: fc.integer({ min: 1, max: 8 }) }),
  ),
  changesIn: fc.uniqueArray(fc.nat(9), { maxLength: 2 }),
});
const schedule = fc.record({
  id: fc.constantFrom('A', 'B', 'C'),
  times: fc.uniqueArray(fc.constantFrom(...CLOCKS), { minLength: 1, maxLength: 4 }),
  weekdays: fc.oneof(fc.constant(EVERY_WEEKDAY), fc.subarray(EVERY_WEEKDAY, { minLength: 1 })),
  state: fc.constantFrom('active', 'active', 'active', 'active', 'paused', 'stopped'),
  dose: fc.constantFrom('5 mg', '10 mg'),
  dates: sometimes(dates),
});
/** Once a day, and only ever moved. */
const nightly = fc.constantFrom(...NEAR_MIDNIGHT).map((time) => ({ id: 'N', times: [time] }));
const step = fc.record({
  minutes: fc.oneof(fc.nat(30), fc.nat(700), fc.nat(700), fc.nat(4000)),
  /** Waits until about midnight instead. */
  toMidnight: fc.constantFrom(false, false, false, true),
  killed: fc.boolean(),
  pick: fc.nat(50),
  /** The call at which the process dies, for a press that Android handles in the background. */
  dieAt: fc.option(fc.integer({ min: 1, max: 36 }), { freq: 3, nil: undefined }),
  action: fc.oneof(
    fc.record({ edit: schedule }),
    fc.record({ edit: nightly }),
    fc.record({ answer: fc.constantFrom('taken', 'skipped', 'snoozed', 'pending') }),
    fc.record({ answer: fc.constantFrom('taken', 'snoozed') }),
    fc.record({ press: fc.constantFrom('taken', 'skipped', 'snooze') }),
    fc.record({ press: fc.constantFrom('taken', 'snooze') }),
    fc.oneof(
      fc.record({ edit: nightly }),
      fc.record({ zone: fc.constantFrom('Europe/London', 'America/New_York', 'Asia/Kolkata') }),
    ),
  ),
});
const month = fc.record({
  start: fc.constantFrom(
    '2027-01-04 07:07',
    '2027-03-26 21:07',
    '2026-10-23 05:07',
    '2027-03-10 12:07',
  ),
  namesInReminders: fc.boolean(),
  first: nightly,
  regimen: fc.array(schedule, { minLength: 1, maxLength: 2 }),
  steps: fc.array(step, { minLength: 4, maxLength: 12 }),
});

function datedFields({ startsIn, lasts, cycle, changesIn }) {
  const inDays = (days) => shiftDate(dateAt(Date.now()), days);
  return {
    firstDate: inDays(startsIn),
    lastDate: lasts === undefined ? undefined : inDays(startsIn + lasts),
    cycle,
    doseChanges: changesIn.map((days) => ({ from: inDays(days), dose: `${days + 20} mg` })),
  };
}

function edit({ id, times, dates: itsDates, ...changes }) {
  const before = state().diary.medications.find((medication) => medication.id === id);
  const fields = { ...changes, ...(itsDates && datedFields(itsDates)) };
  return saveMedication(medicationDraft(id, times, fields, before));
}

const dosesAround = (diary, from, to) =>
  dosesIn(diary, { from: dateAt(from - 2 * DAY), to: dateAt(to + 2 * DAY) }, Date.now());

/** When each dose that is unanswered, and of a medication in use, should ring. */
function ringsWanted(diary, doses) {
  const active = diary.medications.filter((medication) => medication.active).map(({ id }) => id);
  return doses
    .filter((dose) => !isAnswered(dose) && active.includes(dose.medicationId))
    .map((dose) => ({ dose, at: snoozedUntil(dose) ?? dose.dueAt }));
}

function keysIn(notification) {
  const { target, deliveredAt } = deliveryOf(notification);
  return doseKeysFor(target, deliveredAt);
}

/** Too full to silence a ring. One-offs for later weeks would make way, so they do not count. */
function isSchedulerFull() {
  const isLater = ({ request, at }) =>
    request.identifier.startsWith('dated') && at > Date.now() + 7 * DAY;
  return !isAndroid && [...phone.pending.values()].filter((held) => !isLater(held)).length > 52;
}

/**
 * Lets time pass, and checks that each dose rang once, by its right name, and nothing else did.
 * After a process died midway, only checks that no dose lost the reminder for its own time.
 */
async function stayAway(milliseconds, meantFor, { isCutShort = false } = {}) {
  await settle();
  const diary = await stored();
  const from = Date.now();
  const to = from + milliseconds;
  const coveredUntil = useReminders.getState().coveredUntil ?? Infinity;
  const isFull = isSchedulerFull();
  const doses = new Map(dosesAround(diary, from, to).map((dose) => [dose.key, dose]));
  const wanted = ringsWanted(diary, [...doses.values()]).filter(({ at }) => at > from && at <= to);
  const unheard = new Set(wanted.map(({ dose, at }) => `${dose.key} ${at}`));
  const faults = [];

  const ownTimesRung = new Set();
  for (const notification of await waitUntil(to)) {
    const { at, request } = notification;
    const itsDoses = keysIn(notification).flatMap((key) => doses.get(key) ?? []);
    const unwanted = itsDoses.filter(({ key }) => !unheard.delete(`${key} ${at}`));
    meantFor.set(
      notification,
      itsDoses.map(({ key }) => key),
    );
    if (isCutShort) continue;
    const fail = (why) => faults.push(`${request.identifier} at ${new Date(at)}: ${why}`);
    if (unwanted.length) fail(`rang for ${unwanted[0].key}`);
    if (!itsDoses.length && !isFull) fail('rang for nothing');
    const { names } = request.content.data;
    const titles = itsDoses.map(({ name, dose }) => `${name} ${dose}`);
    const rightNames = diary.settings.namesInReminders
      ? [...new Set(titles)].sort().join(', ')
      : '';
    if (names !== rightNames && !(isFull && !names)) fail(`said "${names}", not "${rightNames}"`);
    if (request.identifier.startsWith('snooze')) continue;
    if (ownTimesRung.has(at) && !diary.settings.namesInReminders) fail('was a second one');
    ownTimesRung.add(at);
  }
  for (const { dose, at } of wanted) {
    const isExcused = at >= coveredUntil || (isCutShort && snoozedUntil(dose));
    if (unheard.has(`${dose.key} ${at}`) && !isExcused) faults.push(`${dose.key} never rang`);
  }
  expect(faults).toEqual([]);
}

/** Checks that a press answered its own doses and no others, or none if it may have been lost. */
function expectAnswered(before, after, { action, keys, mayBeLost }) {
  const eventIn = (doses, key) => JSON.stringify(doses.find((dose) => dose.key === key)?.event);
  const changed = after.filter(({ key, event }) => JSON.stringify(event) !== eventIn(before, key));
  if (mayBeLost && !changed.length) return;
  const answerable = before.filter((dose) => keys.includes(dose.key) && !isAnswered(dose));
  if (action !== 'snooze') {
    expect(changed.map(({ key, status }) => `${key} ${status}`).sort()).toEqual(
      answerable.map(({ key }) => `${key} ${action}`).sort(),
    );
    return;
  }
  expect(changed.filter(({ key }) => !keys.includes(key))).toEqual([]);
  for (const { key, dueAt } of answerable) {
    const end = Math.min(Math.max(dueAt, Date.now()) + 10 * MINUTE, dueAt + 715 * MINUTE);
    if (end > Date.now()) expect(snoozedUntil(after.find((dose) => dose.key === key))).toBe(end);
  }
}

async function pressAndCheck(notification, { action, killed, dieAt, pick }, meantFor) {
  const all = async () => dosesAround(await stored(), notification.at, Date.now());
  const press = { action: action.press, keys: meantFor.get(notification) };
  const before = await all();
  if (!isAndroid || !killed) {
    await phone.press(notification, press.action);
    if (!isAndroid) await foreground();
    return expectAnswered(before, await all(), press);
  }

  const hasFinished = await pressWhileKilled(notification, press.action, dieAt);
  const isShowing = phone.tray.get(notification.request.identifier) === notification;
  if (hasFinished || !isShowing) return expectAnswered(before, await all(), press);
  if (pick % 2) {
    await pressWhileKilled(notification, press.action);
    return expectAnswered(before, await all(), press);
  }
  // A save that was cut short may have landed. Reading the disk afresh writes nothing.
  await inTurn(openInTurn);
  expectAnswered(before, await all(), { ...press, mayBeLost: true });
  await stayAway(pick * HOUR, meantFor, { isCutShort: true });
  return launch();
}

function expectNightlyGapsOf12To36Hours(diary, from, to) {
  const dueTimes = dosesAround(diary, from, to)
    .filter(({ medicationId }) => medicationId === 'N')
    .map(({ dueAt }) => dueAt);
  const gaps = dueTimes.slice(1).map((dueAt, index) => (dueAt - dueTimes[index]) / HOUR);
  expect(gaps.filter((hours) => hours < 12 || hours > 36)).toEqual([]);
}

function waitFor({ minutes, toMidnight }) {
  const untilMidnight = new Date(Date.now()).setHours(24, 0, 0, 0) - Date.now();
  const wait = toMidnight ? untilMidnight + ((minutes % 120) - 60) * MINUTE : minutes * MINUTE;
  return Math.max(0, wait) + 1000;
}

async function visit({ action, pick }, lastResponse) {
  if (action.zone) phone.changeZone(action.zone);
  // The phone reports the last press again, which must change nothing.
  const events = (await stored()).doseEvents;
  phone.lastResponse = lastResponse;
  await (action.zone ? launch() : foreground());
  expect((await stored()).doseEvents).toEqual(events);
  if (action.edit) await edit(action.edit);
  const near = state().dosesAroundNow.filter(
    (dose) => Math.abs(dose.dueAt - Date.now()) < DAY * 0.6,
  );
  if (action.answer && near.length)
    await answerDoses([near[pick % near.length].key], { status: action.answer, minutes: 30 });
}

test(`${MONTHS} random months lose no reminder, double none and misapply no press`, async () => {
  await fc.assert(
    fc.asyncProperty(month, async ({ start, namesInReminders, first, regimen, steps }) => {
      await install(start);
      const startedAt = Date.now();
      await changeSettings({ namesInReminders });
      for (const medication of [first, ...regimen]) await edit(medication);
      const meantFor = new Map();
      let lastResponse = null;
      for (const next of steps) {
        await settle();
        if (next.killed) kill();
        await stayAway(waitFor(next), meantFor);
        const notification = [...phone.tray.values()][next.pick % phone.tray.size];
        if (next.action.press && notification) {
          await pressAndCheck(notification, next, meantFor);
          const isSaved = !isAndroid || !next.killed || !next.dieAt;
          lastResponse = isSaved ? { notification, actionIdentifier: next.action.press } : null;
        } else await visit(next, lastResponse);
      }
      await settle();
      kill();
      const reach = (useReminders.getState().coveredUntil ?? Infinity) - Date.now();
      expect(reach > 30 * DAY || (!isAndroid && phone.pending.size === 63)).toBe(true);
      await stayAway(30 * DAY, meantFor);
      expect(phone.mostPending).toBeLessThanOrEqual(isAndroid ? 450 : 64);
      if (!steps.some(({ action }) => action.zone))
        expectNightlyGapsOf12To36Hours(await stored(), startedAt, Date.now() - 25 * DAY);
    }),
    { seed: isAndroid ? 2 : 1, numRuns: MONTHS, endOnFailure: true },
  );
});

const lateDay = fc.record({
  lateBy: fc.integer({ min: 1, max: 59 }),
  regimen: fc.array(schedule, { minLength: 1, maxLength: 3 }),
  visits: fc.array(
    fc.record({
      minutesAfterDue: fc.nat(70),
      killed: fc.boolean(),
      pick: fc.nat(50),
      answer: fc.constantFrom(null, null, 'taken', 'snoozed'),
      press: fc.constantFrom(null, 'taken', 'snooze'),
    }),
    { minLength: 4, maxLength: 10 },
  ),
});

test('with late alarms, visits and background presses lose no open dose and ring for no answered one', async () => {
  await fc.assert(
    fc.asyncProperty(lateDay, async ({ lateBy, regimen, visits }) => {
      await install('2027-01-04 07:07');
      phone.lateBy = lateBy * MINUTE;
      const delay = isAndroid ? phone.lateBy : 0;
      for (const medication of regimen) await edit(medication);

      const waitAndCheck = async (to) => {
        await settle();
        const from = Date.now();
        const arrivals = dosesAround(await stored(), from, to)
          .filter((dose) => !isAnswered(dose))
          .map((dose) => (snoozedUntil(dose) ?? dose.dueAt) + delay)
          .filter((at) => at > from && at <= to);
        const rung = (await waitUntil(to)).map(({ at }) => at);
        expect(new Set(rung)).toEqual(new Set(arrivals));
      };

      for (const { minutesAfterDue, killed, pick, answer, press } of visits) {
        await settle();
        const now = Date.now();
        const dueTimes = dosesAround(await stored(), now, now)
          .map((dose) => snoozedUntil(dose) ?? dose.dueAt)
          .filter((at) => at > now);
        if (killed) kill();
        await waitAndCheck(Math.min(now + DAY, ...dueTimes) + minutesAfterDue * MINUTE + 1000);
        const notification = [...phone.tray.values()].at(-1);
        if (isAndroid && press && notification) {
          await pressWhileKilled(notification, press);
          continue;
        }
        await foreground();
        const due = state().dosesAroundNow.filter(
          (dose) => isOpen(dose) && dose.dueAt <= Date.now(),
        );
        if (answer && due.length)
          await answerDoses([due[pick % due.length].key], { status: answer, minutes: 10 });
      }
      await waitAndCheck(
        Math.min(Date.now() + 8 * DAY, (useReminders.getState().coveredUntil ?? Infinity) - 1),
      );
    }),
    { seed: 3, numRuns: 100 },
  );
});
