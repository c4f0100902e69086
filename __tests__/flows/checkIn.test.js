import * as fc from 'fast-check';

import { nightToOffer } from '../../src/domain/records/lastNight';
import { ratingsOn } from '../../src/domain/records/ratings';
import { prepareCheckIn, takeAnswerBack } from '../../src/store/checkIn';
import { rateSymptom } from '../../src/store/entries';
import { answerDoses, saveMedication } from '../../src/store/medications';
import { changeSettings } from '../../src/store/settings';
import { at, medicationDraft, seeded, sleep, stamp, symptomType } from '../support/diaries';
import { install, launch, stored, waitUntil } from '../support/running';

const PAIN = symptomType('pain');
const HEART_RATE = symptomType('heartRate');
const TODAY = '2027-01-06';
const YESTERDAY = '2027-01-05';
const entries = async () => (await stored()).symptomEntries;

test('today keeps every rating, a past day keeps its last, and each shows its latest', async () => {
  const ratings = fc.array(fc.tuple(fc.constantFrom(TODAY, YESTERDAY, '2026-11-30'), fc.nat(10)));
  await fc.assert(
    fc.asyncProperty(ratings, async (given) => {
      await install(`${TODAY} 09:00`);
      for (const [date, value] of given) await rateSymptom(PAIN, { date, value });
      const all = await entries();
      for (const [date, lastValue] of new Map(given)) {
        const shown = ratingsOn(all, PAIN.id, date);
        const timesRated = given.filter(([day]) => day === date).length;
        expect(shown).toHaveLength(date === TODAY ? timesRated : 1);
        expect(shown[0].value).toBe(lastValue);
        expect(shown[0].untimed).toBe(date === TODAY ? undefined : true);
      }
    }),
    seeded(25),
  );
});

test('a correction finds its entry in a month that is not loaded, and keeps the note', async () => {
  await install(`${TODAY} 09:00`);
  await rateSymptom(PAIN, { date: '2026-03-02', value: 3, note: 'Left hip' });
  await launch();
  await rateSymptom(PAIN, { date: '2026-03-02', value: 8 });
  expect(await entries()).toMatchObject([{ value: 8, note: 'Left hip' }]);
});

test('rating a past day leaves its timed entries alone, and is the value shown', async () => {
  await install(`${YESTERDAY} 20:00`);
  await rateSymptom(PAIN, { date: YESTERDAY, value: 3 });
  await waitUntil(`${TODAY} 09:00`);
  await rateSymptom(PAIN, { date: YESTERDAY, value: 7 });
  expect(ratingsOn(await entries(), PAIN.id, YESTERDAY)).toMatchObject([
    { value: 7 },
    { value: 3 },
  ]);
});

test('going back after midnight corrects the entry made before it', async () => {
  await install(`${YESTERDAY} 23:59`);
  const { entry } = await rateSymptom(PAIN, { date: YESTERDAY, value: 3 });
  await waitUntil(`${TODAY} 00:01`);
  await rateSymptom(PAIN, { date: YESTERDAY, value: 4, corrects: entry.id });
  expect(await entries()).toEqual([{ ...entry, value: 4 }]);
});

test('a past day holds one heart rate for each posture', async () => {
  await install(`${TODAY} 09:00`);
  const rate = (value, posture, corrects) =>
    rateSymptom(HEART_RATE, { date: YESTERDAY, value, posture, corrects });
  await rate(60, 'lying');
  const { entry } = await rate(100, 'standing');
  await rate(62, 'lying');
  expect((await entries()).map(({ value }) => value)).toEqual([62, 100]);
  await rate(64, 'lying', entry.id);
  expect(await entries()).toMatchObject([{ value: 64, posture: 'lying' }]);
});

test('a future day cannot be rated', async () => {
  await install(`${TODAY} 09:00`);
  await expect(rateSymptom(PAIN, { date: '2027-01-07', value: 3 })).rejects.toThrow('future');
  expect(await entries()).toEqual([]);
});

describe('the night that is offered', () => {
  const last = sleep('2027-01-04 22:30', '2027-01-05 07:40');
  const nap = sleep('2027-01-05 14:00', '2027-01-05 15:00');
  const offer = (sleeps, clock) => nightToOffer(sleeps, TODAY, at(`${TODAY} ${clock}`));
  const times = (bedtime, wake) => ({
    bedtime: stamp(`${YESTERDAY} ${bedtime}`),
    wake: stamp(`${TODAY} ${wake}`),
  });

  test("has the last night's times, and not a nap's", () => {
    const todaysNap = sleep(`${TODAY} 13:00`, `${TODAY} 14:00`);
    expect(offer([last, nap, todaysNap], '21:00')).toEqual(times('22:30', '07:40'));
  });
  test('ends now for someone who is up early', () => {
    expect(offer([last], '06:15')).toEqual(times('22:30', '06:15'));
  });
  test('does not repeat a sleep of over 16 hours', () => {
    const long = sleep('2027-01-04 18:00', '2027-01-05 13:00');
    expect(offer([long], '21:00')).toEqual(times('23:00', '08:00'));
  });
  test('is none just after midnight, or once it is logged', () => {
    expect(offer([last], '00:30')).toBeNull();
    expect(offer([sleep(`${TODAY} 01:00`, `${TODAY} 09:00`)], '21:00')).toBeNull();
  });
});

describe('the doses that are asked about', () => {
  const asked = async (date) =>
    (await prepareCheckIn(date)).doses.map((dose) => `${dose.date} ${dose.time}`);
  beforeEach(async () => {
    await install(`${YESTERDAY} 00:00`);
    await saveMedication(medicationDraft('A', ['01:00', '08:00', '22:00']));
    await waitUntil(`${TODAY} 02:00`);
  });

  test("are those that are due, with last night's while it is still open", async () => {
    expect(await asked(TODAY)).toEqual([`${YESTERDAY} 22:00`, `${TODAY} 01:00`]);
  });

  test('follow the start of the day', async () => {
    await changeSettings({ dayStartsAt: '04:00' });
    expect(await asked(YESTERDAY)).toEqual([
      `${YESTERDAY} 08:00`,
      `${YESTERDAY} 22:00`,
      `${TODAY} 01:00`,
    ]);
  });

  test('are answered together, and take one Undo', async () => {
    const keys = (await prepareCheckIn(YESTERDAY)).doses.map(({ key }) => key);
    await answerDoses([keys[0]], { status: 'skipped' });
    const undo = await answerDoses(keys.slice(1), { status: 'taken' });
    const statuses = async () => (await stored()).doseEvents.map(({ status }) => status);
    expect(await statuses()).toEqual(['skipped', 'taken', 'taken']);
    await takeAnswerBack(undo);
    expect(await statuses()).toEqual(['skipped']);
  });
});
