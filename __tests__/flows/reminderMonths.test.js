// Random months of use. What should ring is worked out from the doses alone, never from the plan.
import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { dosesIn, isAnswered, isOpen, snoozedUntil } from '../../src/domain/medications/doses';
import { dateAt, DAY, EVERY_WEEKDAY, MINUTE } from '../../src/domain/time/days';
import { answerDoses, saveMedication } from '../../src/store/medications';
import { changeSettings } from '../../src/store/settings';
import { medicationDraft } from '../support/diaries';
import { phone } from '../support/notifications';
import {
  foreground,
  install,
  kill,
  launch,
  settle,
  state,
  stored,
  waitUntil,
} from '../support/running';

/** Under each of the two presets, with a seed of its own. */
const MONTHS = 500;
const CLOCKS = ['00:00', '01:30', '06:00', '08:00', '12:30', '16:00', '20:00', '23:45'];

const schedule = fc.record({
  id: fc.constantFrom('A', 'B', 'C'),
  times: fc.uniqueArray(fc.constantFrom(...CLOCKS), { minLength: 1, maxLength: 5 }),
  weekdays: fc.oneof(fc.constant(EVERY_WEEKDAY), fc.subarray(EVERY_WEEKDAY, { minLength: 1 })),
  state: fc.constantFrom('active', 'active', 'active', 'active', 'paused', 'stopped'),
});
const step = fc.record({
  minutes: fc.oneof(fc.nat(30), fc.nat(700), fc.nat(700), fc.nat(4000)),
  killed: fc.boolean(),
  pick: fc.nat(50),
  action: fc.oneof(
    fc.record({ edit: schedule }),
    fc.record({ answer: fc.constantFrom('taken', 'skipped', 'snoozed', 'pending') }),
    fc.record({ answer: fc.constantFrom('taken', 'snoozed') }),
    fc.record({ press: fc.constantFrom('taken', 'skipped', 'snooze') }),
    fc.record({ press: fc.constantFrom('taken', 'snooze') }),
    fc.record({ zone: fc.constantFrom('Europe/London', 'America/New_York', 'Asia/Kolkata') }),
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
  regimen: fc.array(schedule, { minLength: 1, maxLength: 3 }),
  steps: fc.array(step, { minLength: 4, maxLength: 12 }),
});

const edit = ({ id, times, ...changes }) =>
  saveMedication(
    medicationDraft(
      id,
      times,
      changes,
      state().diary.medications.find((own) => own.id === id),
    ),
  );

const dosesAround = (diary, from, to) =>
  dosesIn(diary, { from: dateAt(from - 2 * DAY), to: dateAt(to + 2 * DAY) }, Date.now());

/** Lets time pass, and checks that each group of doses rang once, and nothing else did. */
async function stayAway(milliseconds, meantFor) {
  await settle();
  const diary = await stored();
  const from = Date.now();
  const to = Date.now() + milliseconds;
  const active = diary.medications.filter((own) => own.active).map(({ id }) => id);
  const due = new Map();
  for (const dose of dosesAround(diary, from, to)) {
    const snooze = snoozedUntil(dose);
    const at =
      snooze ?? (dose.status === 'pending' && active.includes(dose.medicationId) && dose.dueAt);
    const group = `${snooze ? 'snooze' : 'dose'} ${at}`;
    if (at > from && at <= to) due.set(group, [...(due.get(group) ?? []), dose.key]);
  }
  // Only a full scheduler may ring for a dose that was answered early.
  const isFull = phone.pending.size > 53;
  const rung = (await waitUntil(to)).map((notification) => {
    const group = `${notification.request.identifier.startsWith('snooze') ? 'snooze' : 'dose'} ${notification.at}`;
    meantFor.set(notification, due.get(group) ?? []);
    return group;
  });
  expect(rung.filter((group) => !isFull || due.has(group)).sort()).toEqual([...due.keys()].sort());
}

async function pressAndCheck(notification, action, keys) {
  const all = async () => dosesAround(await stored(), notification.at, Date.now());
  const before = await all();
  phone.press(notification, action);
  const response = phone.lastResponse;
  await foreground();
  const after = await all();
  const changed = after.filter(
    (dose, index) => JSON.stringify(dose.event) !== JSON.stringify(before[index].event),
  );
  const answerable = before.filter(
    (dose) => keys.includes(dose.key) && (action === 'snooze' ? isOpen(dose) : !isAnswered(dose)),
  );
  if (action === 'snooze') {
    expect(changed.filter(({ key }) => !keys.includes(key))).toEqual([]);
    for (const { key, dueAt } of answerable) {
      expect(snoozedUntil(after.find((dose) => dose.key === key))).toBe(
        Math.max(dueAt, Date.now()) + 10 * MINUTE,
      );
    }
  } else {
    expect(changed.map(({ key, status }) => `${key} ${status}`).sort()).toEqual(
      answerable.map(({ key }) => `${key} ${action}`).sort(),
    );
  }
  return response;
}

test(`${MONTHS} random months lose no reminder, double none and misapply no press`, async () => {
  await fc.assert(
    fc.asyncProperty(month, async ({ start, namesInReminders, regimen, steps }) => {
      await install(start);
      await changeSettings({ namesInReminders });
      for (const own of regimen) await edit(own);
      const meantFor = new Map();
      let lastResponse = null;
      for (const { minutes, killed, pick, action } of steps) {
        await settle();
        if (killed) kill();
        await stayAway(minutes * MINUTE + 1000, meantFor);
        const notification = [...phone.tray.values()][pick % phone.tray.size];
        if (action.press && notification) {
          lastResponse = await pressAndCheck(
            notification,
            action.press,
            meantFor.get(notification),
          );
          continue;
        }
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
      await settle();
      kill();
      await stayAway(30 * DAY, meantFor);
      expect(phone.mostPending).toBeLessThanOrEqual(64);
    }),
    { seed: Platform.OS === 'ios' ? 1 : 2, numRuns: MONTHS },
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
    }),
    { minLength: 4, maxLength: 10 },
  ),
});

test('with late alarms, visits to the app lose no open dose and ring for no answered one', async () => {
  await fc.assert(
    fc.asyncProperty(lateDay, async ({ lateBy, regimen, visits }) => {
      await install('2027-01-04 07:07');
      phone.lateBy = lateBy * MINUTE;
      const delay = Platform.OS === 'android' ? phone.lateBy : 0;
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

      for (const { minutesAfterDue, killed, pick, answer } of visits) {
        await settle();
        const now = Date.now();
        const dueTimes = dosesAround(await stored(), now, now)
          .map((dose) => snoozedUntil(dose) ?? dose.dueAt)
          .filter((at) => at > now);
        if (killed) kill();
        await waitAndCheck(Math.min(now + DAY, ...dueTimes) + minutesAfterDue * MINUTE + 1000);
        await foreground();
        const due = state().dosesAroundNow.filter(
          (dose) => isOpen(dose) && dose.dueAt <= Date.now(),
        );
        if (answer && due.length)
          await answerDoses([due[pick % due.length].key], { status: answer, minutes: 10 });
      }
      await waitAndCheck(Date.now() + 8 * DAY);
    }),
    { seed: 3, numRuns: 100 },
  );
});
