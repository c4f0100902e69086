// After carrying on from damage, no list passes itself off as complete or as never used.
import { act } from '@testing-library/react-native';

import { put } from '../../src/domain/records/edits';
import { DAY, HOUR } from '../../src/domain/time/days';
import { save } from '../../src/store/diaryStore';
import { disk } from '../support/asyncStorage';
import { activity, crash, rating, sleep, stamp } from '../support/diaries';
import { state } from '../support/running';
import { addMedication, go, pass, relaunch, sees, seesNo, start, tap } from '../support/screens';

const TODAY = '2027-01-06';
const CARRY_ON = 'Carry on with what is readable';
const MORNING = stamp(`${TODAY} 09:00`);
const RECORDS = {
  activityEntries: activity(TODAY, 2),
  symptomEntries: rating(TODAY, 5),
  crashes: crash(`${TODAY} 09:00`),
  sleepEntries: sleep('2027-01-05 23:00', `${TODAY} 08:00`),
  medications: {
    id: 'm',
    name: 'LDN',
    dose: '',
    times: ['20:00'],
    weekdays: [3],
    since: MORNING,
    active: true,
  },
  journalEntries: { id: 'j', kind: 'journal', at: MORNING, text: 'Quiet' },
  goals: {
    id: 'g',
    title: 'Water',
    period: 'daily',
    target: 2,
    createdAt: MORNING,
    archived: false,
  },
  breathSessions: { id: 'b', pattern: 'box', minutes: 1, at: MORNING, completed: true },
};

async function visit([destination, ...buttons]) {
  if (destination !== 'Today') await go(destination);
  for (const button of buttons) await tap(button);
}

/** Some damage is found at launch, and some only when its screen asks for the month. */
async function carryOnWithout(collection, path) {
  disk.failReads('garbage', `/${collection}/`);
  await relaunch();
  if (!state().trouble) await visit(path);
  await tap(CARRY_ON);
  await visit(path);
}

test.each(
  [
    [['Today'], 'activityEntries', 'activities from January 2027', /^No activities yet/],
    [['Today'], 'medications', 'medications'],
    [['Log'], 'symptomEntries', 'symptoms from January 2027', /will be listed here/],
    [['Crashes'], 'crashes', 'crashes', /^No crashes logged/],
    [['Sleep'], 'sleepEntries', 'sleep from January 2027', /^No sleep logged/],
    [['Medications'], 'medications', 'medications', /^No medications yet/],
    [['Medications', 'History'], 'medications', 'medications', /will be listed here/],
    [['Journal'], 'journalEntries', 'journal entries from January 2027', /^Nothing written yet/],
    [['Goals'], 'goals', 'goals', /^No goals here/],
    [['Breathe'], 'breathSessions', 'breathing sessions from January 2027'],
    [['Libraries'], 'activityTypes', 'the activity library'],
    [['Today', 'Add activity'], 'activityTypes', 'the activity library'],
  ].map(([path, collection, lost, emptyText]) => ({ path, collection, lost, emptyText })),
)('$path shows its gap in $collection', async ({ path, collection, lost, emptyText }) => {
  await start();
  if (RECORDS[collection]) await act(() => save(put(collection, RECORDS[collection])));
  await carryOnWithout(collection, path);
  sees(`Some records could not be read: ${lost}.`);
  if (emptyText) seesNo(emptyText);
});

test("a lost answer reads as unknown, and today's dose can still be taken", async () => {
  await start(10, '2027-01-05 07:00');
  await addMedication('LDN', '08:00');
  await pass(2 * HOUR);
  await tap('Taken');
  await pass(DAY);
  await carryOnWithout('doseEvents', ['Medications']);
  sees('Last taken: unknown');
  await tap('Taken');
  await tap('History');
  sees(/^Marked taken at/);
  sees(/^Unknown/);
  seesNo(/^Missed/);
});
