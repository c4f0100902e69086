import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { HOUR, MINUTE } from '../../src/domain/time/days';
import {
  addMedication,
  becomes,
  control,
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

async function stayAway(milliseconds) {
  await becomes('background');
  await pass(milliseconds);
  await becomes('active');
}

test('a future day has its own budget, and today keeps its own', async () => {
  await start(10);
  await tap('Sat', 'radio');
  isOn('Saturday');
  await tap("Edit this day's budget");
  await type('Spoons', '6');
  await tap('Save');
  sees('0 of 6 planned');
  expect(control('Sat lighter', 'radio')).toBeChecked();
  await tap('Back to today');
  sees('10 of 10 remaining');
});

test('days are kept lighter across a month end, never twice by accident, with Undo', async () => {
  await start(8, '2027-01-27 14:00');
  await tap('Sat', 'radio');
  await tap('Keep these days lighter');
  await tap('Friday 29 Jan', 'checkbox');
  await type('Spoons fewer each day', '0');
  await tap('Save');
  sees('Use a whole number from 1 to 49.');
  await type('Spoons fewer each day', '3');
  await tap('Save');
  sees('Budget lowered on 2 days');
  expect(control('Monday 1 Feb')).toHaveTextContent(/Budget 5, usually 8/);
  await tap('Undo');
  seesNo('Budget 5, usually 8');

  await tap('Keep these days lighter');
  await tap('Save');
  await tap('Keep these days lighter');
  await tap('Save');
  sees('Tick at least one day.');
});

test('a rough total for a day of last month is marked as rough on the day, in Log and Insights', async () => {
  await start(10, '2027-01-02 14:00');
  await tap('Thu', 'radio');
  sees('No spoons logged');
  await tap('Rough total');
  await type('Spoons used', '13');
  await tap('Save');
  expect(control('Thu about 13', 'radio')).toBeChecked();
  await relaunch();
  await go('Insights');
  sees(/A hollow bar is a rough total/);
  await go('Log');
  await tap('Thu 31 Dec 2026');
  isOn('Thursday');
  sees('about 13 of 10 used');
  await tap('Rough total');
  await tap('Remove rough total');
  sees('No spoons logged');
});

test("a past day's doses are filled in on that day", async () => {
  await start(10);
  await addMedication('Ivabradine', '20:00');
  await stayAway(48 * HOUR);
  await go('Today');
  await tap('Wed', 'radio');
  await tap('0 of 1 marked taken');
  await tap('Taken');
  await tap(/^Close$/);
  sees('1 of 1 marked taken');
});

test('the menu and a spell away lead to today, but not a glance away or over an open form', async () => {
  await start(10);
  await tap('Week before');
  await go('Today');
  isOn('Today');
  await tap('Mon', 'radio');
  await stayAway(2 * MINUTE);
  isOn('Monday');
  await tap('Rough total');
  await stayAway(HOUR);
  await tap('Cancel');
  isOn('Monday');
  await stayAway(HOUR);
  isOn('Today');
});

test('tomorrow, left open past midnight, becomes today and then follows the days', async () => {
  await start(10, '2027-01-06 23:50');
  await tap('Thu', 'radio');
  isOn('Tomorrow');
  await pass(20 * MINUTE);
  sees('10 of 10 remaining');
  await pass(24 * HOUR);
  isOn('Today');
  sees('Fri 8 Jan');
});

if (Platform.OS === 'android') {
  test('Back leads from another day to today, and only then out of the app', async () => {
    const handlers = new Set();
    const listening = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_, handler) => {
        handlers.add(handler);
        return { remove: () => handlers.delete(handler) };
      });
    const isBackHandled = () => act(async () => [...handlers].reverse().some((handle) => handle()));
    await start(10);
    await tap('Mon', 'radio');
    expect(await isBackHandled()).toBe(true);
    isOn('Today');
    expect(await isBackHandled()).toBe(false);
    listening.mockRestore();
  });
}
