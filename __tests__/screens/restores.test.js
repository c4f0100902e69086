import { screen } from '@testing-library/react-native';

import { disk } from '../support/asyncStorage';
import { SAMPLE_TEXT } from '../support/diaries';
import { device } from '../support/files';
import { stored } from '../support/running';
import { go, relaunch, sees, seesNo, start, startFrom, tap, type } from '../support/screens';

const SAMPLE = JSON.parse(SAMPLE_TEXT);
const withBudget = (file, defaultBudget) =>
  JSON.stringify({ ...file, settings: { ...file.settings, defaultBudget } });
const emptied = Object.fromEntries(
  Object.entries(SAMPLE).map(([name, value]) => [name, Array.isArray(value) ? [] : value]),
);
const EMPTY_FILE = withBudget(emptied, 20);
const OTHER_FILE = withBudget(SAMPLE, 30);

async function pick(file) {
  await go('Settings');
  device.offer(file);
  await tap('Restore from a backup');
}

async function putBack() {
  await go('Settings');
  await tap('Put back the replaced diary');
  await tap(/^Put back$/);
}

async function startOwnDiary() {
  await start(10);
  await tap('Phone call');
}

test("after two wrong files, Put back returns the user's own diary", async () => {
  await startOwnDiary();
  await pick(SAMPLE_TEXT);
  await tap('Replace');
  await relaunch();
  await pick(OTHER_FILE);
  sees(/This diary: \d+ entries, 21 December 2026 to 3 January 2027\.\s+This diary will be erased/);
  sees(/can still put back your earlier diary: 1 entry, 6 January 2027\./);
  await tap('Erase and replace');
  sees('30 of 30 remaining');
  await putBack();
  sees('8 of 10 remaining');
});

test("an empty wrong file does not cost the user's own diary either", async () => {
  await startOwnDiary();
  await pick(EMPTY_FILE);
  await tap('Replace');
  await pick(OTHER_FILE);
  sees('30 of 30 remaining');
  await putBack();
  sees('8 of 10 remaining');
});

test('once something is entered in a restored diary, erasing the earlier one asks first', async () => {
  await startOwnDiary();
  await pick(EMPTY_FILE);
  await tap('Replace');
  await tap('Eat a meal');
  await pick(OTHER_FILE);
  sees(/The diary replaced earlier will be erased: 1 entry, 6 January 2027\./);
  await tap('Cancel');
  await putBack();
  sees('8 of 10 remaining');
});

test('the repair of a file dated ahead of the clock is not the user entering something', async () => {
  const since = '2028-01-01T08:00:00+00:00';
  const medications = SAMPLE.medications.map((medication) => ({ ...medication, since }));
  await startOwnDiary();
  await pick(JSON.stringify({ ...SAMPLE, medications }));
  await tap('Replace');
  await relaunch();
  expect((await stored()).medications[0].since).not.toBe(since);
  await pick(OTHER_FILE);
  sees(/This diary will be erased/);
});

test('on a new phone, the first backup outlasts two wrong files', async () => {
  await startFrom(SAMPLE_TEXT);
  await pick(OTHER_FILE);
  await tap('Replace');
  await pick(EMPTY_FILE);
  await tap('Erase and replace');
  await putBack();
  sees('8 of 8 remaining');
});

test.each([
  ['a draft', 'Journal', 'New entry', 'Text', 'Close'],
  ['a custom activity', 'Libraries', 'New activity', 'Name', 'Save'],
])('a diary that holds only %s is not replaced unasked', async (_, place, button, label, leave) => {
  await start();
  await go(place);
  await tap(button);
  await type(label, 'Mine');
  await tap(leave);
  await pick(SAMPLE_TEXT);
  sees(/This diary: 1 entry\./);
});

test('a failed Put back says so, and changes neither diary', async () => {
  await startOwnDiary();
  await pick(SAMPLE_TEXT);
  await tap('Replace');
  disk.failWrite('refuse');
  await putBack();
  sees("Couldn't put it back. Both diaries are unchanged, so try again.");
  seesNo("Couldn't save — try again");
  expect((await stored()).settings.defaultBudget).toBe(8);
  await putBack();
  expect(screen.getByText('8 of 10 remaining')).toBeOnTheScreen();
});
