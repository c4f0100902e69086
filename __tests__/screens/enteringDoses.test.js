import { screen } from '@testing-library/react-native';

import { HOUR, MINUTE } from '../../src/domain/time/days';
import { disk } from '../support/asyncStorage';
import { stamp } from '../support/diaries';
import { state } from '../support/running';
import {
  addMedication,
  field,
  go,
  isOn,
  pass,
  relaunch,
  sees,
  seesNo,
  start,
  tap,
  type,
} from '../support/screens';

const events = () => state().diary.doseEvents;

async function openForm(name, time) {
  await start(10, time);
  await go('Medications');
  await tap('Add medication');
  await type('Name', name);
}

async function addPainkiller(gapHours, time) {
  await openForm('Paracetamol', time);
  await tap('As needed', 'radio');
  await type('Hours between doses', gapHours);
  await tap('Save');
}

async function logEarlier(day, time) {
  await tap('Paracetamol');
  await tap('Log an earlier dose');
  await type('Day', day);
  await type('Time taken', time);
  await tap(/^Log dose$/);
}

test('the form shows the next doses as they are typed, and a change of pattern loses no text', async () => {
  await openForm('Patch', '2027-01-30 07:00');
  await type('Time 1', '0915');
  await tap('Every few days', 'radio');
  for (const day of ['Today', 'Mon 1 Feb 2027', 'Wed 3 Feb 2027']) sees(`${day} at 09:15`);
  await type('Every how many days', '3');
  await tap('As needed', 'radio');
  await tap('Every few days', 'radio');
  expect(field('Time 1').props.value).toBe('0915');
  sees('Tue 2 Feb 2027 at 09:15');
  await tap('Save');
  expect(state().diary.medications[0]).toMatchObject({
    cycle: { on: 1, off: 2 },
    firstDate: '2027-01-30',
  });
});

test('a second medication of the same name asks first, and declining keeps the form', async () => {
  await start();
  await addMedication('Ivabradine', '20:00');
  await addMedication('ivabradine ', '21:00');
  sees('Ivabradine is already listed');
  await tap('Keep editing');
  expect(field('Time 1').props.value).toBe('21:00');
  expect(state().diary.medications).toHaveLength(1);
  await tap('Save');
  await tap('Save anyway');
  expect(state().diary.medications).toHaveLength(2);
});

test("a medication added at noon logs this morning's dose, and another soon after asks", async () => {
  await openForm('Ivabradine', '2027-01-06 12:00');
  await type('Time 1', '11:00');
  await tap("I took today's 11:00 dose", 'checkbox');
  await tap('Save');
  expect(events()).toMatchObject([{ status: 'taken', takenAt: stamp('2027-01-06 11:00') }]);
  await tap('Ivabradine');
  await tap('Add a time');
  await type('Time 2', '12:30');
  await tap('Save');
  sees('One was taken today at 11:00. The next would be today at 12:30.');
});

test('an as-needed dose logged twice within minutes asks, and its age keeps up by itself', async () => {
  await addPainkiller('');
  await tap('Log dose');
  sees('Last just now · 1 in 24 hours');
  await pass(2 * MINUTE);
  await tap('Log dose');
  sees('A dose is already logged today at 14:00, 2 m before this one.');
  await tap('Cancel');
  expect(events()).toHaveLength(1);
  await pass(2 * HOUR + 8 * MINUTE);
  await pass(0);
  sees('Last 2 h 10 m ago · 1 in 24 hours');
  await tap('Log dose');
  sees('Last just now · 2 in 24 hours');
});

test("last night's painkiller is logged at its time, and the gap is asked about on either side", async () => {
  await addPainkiller('4', '2027-02-01 09:00');
  await logEarlier('yesterday', '22:00');
  sees('Last 11 h ago · 1 in 24 hours');
  await logEarlier('yesterday', '19:00');
  sees(
    'A dose is already logged yesterday at 22:00, 3 h after this one. The gap that you entered is 4 h.',
  );
  await tap('Cancel');
  expect(field('Time taken').props.value).toBe('19:00');
  await type('Time taken', '18:00');
  await tap(/^Log dose$/);
  sees('Last 11 h ago · 2 in 24 hours');
});

test('a dose moved into the month before survives a failed save and a restart, once', async () => {
  await addPainkiller('', '2027-02-01 00:30');
  await tap('Log dose');
  await tap('Paracetamol');
  await tap('Today, 00:30');
  await tap('Set time taken');
  await type('Time taken', '23:45');
  await tap('Save');
  sees('That time is still in the future.');
  await tap('Yesterday, Day');
  disk.failWrite('refuse');
  await tap('Save');
  expect(field('Time taken').props.value).toBe('23:45');
  await tap('Save');
  await relaunch();
  expect(events().map(({ scheduledAt }) => scheduledAt)).toEqual([stamp('2027-01-31 23:45')]);
});

test('History lists the unanswered doses, and correcting one changes nothing on Today', async () => {
  await start(10, '2027-01-04 07:00');
  await addMedication('Salt', '08:00');
  await pass(48 * HOUR);
  const wordsOnToday = async () => {
    await go('Today');
    return screen.getAllByText(/Salt|08:00/).map((node) => node.props.children);
  };
  const before = await wordsOnToday();
  await go('Medications');
  await tap('History');
  await tap('No answer', 'radio');
  await tap('Salt');
  await tap('Taken on time');
  expect(screen.getAllByText('Missed: no answer recorded')).toHaveLength(1);
  seesNo('Taken at 08:00');
  await tap('All doses', 'radio');
  sees('Taken at 08:00');
  await tap('Back');
  isOn('Medications');
  expect(await wordsOnToday()).toEqual(before);
});

test.each([
  ['23:30', '00:30', 7, 6],
  ['00:30', '23:30', 6, 7],
])(
  "moving a course's %s dose to %s asks, since %s doses become %s",
  async (from, to, before, after) => {
    await openForm('Doxycycline', '2027-01-04 12:00');
    await type('Time 1', from);
    await tap('Set start and end');
    await tap('After days', 'radio');
    await type('Number of days', '7');
    await tap('Save');
    await tap(/^Doxycycline/);
    await type('Time 1', to);
    await tap('Save');
    sees(new RegExp(`has ${before} doses left. At the new time it would have ${after},`));
    await tap('Keep editing');
    await type('Time 1', from.replace(':30', ':45'));
    await tap('Save');
    isOn('Medications');
  },
);
