import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Expo from 'expo';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, KeyboardAvoidingView, Modal, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HOUR, MINUTE } from '../../src/domain/time/days';
import { diaryStore } from '../../src/store/diaryStore';
import { disk } from '../support/asyncStorage';
import { SAMPLE_TEXT } from '../support/diaries';
import { device } from '../support/files';
import { phone } from '../support/notifications';
import { settle, state, stored } from '../support/running';
import {
  addMedication,
  becomes,
  control,
  field,
  go,
  isOn,
  log,
  pass,
  relaunch,
  sees,
  seesNo,
  start,
  startFrom,
  tap,
  type,
} from '../support/screens';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const SAVE_ERROR = "Couldn't save — try again";
const WARNING = /This would take you to/;

test('Today turns over at midnight while open', async () => {
  await start(12, '2027-01-06 23:58');
  for (let count = 0; count < 5; count += 1) await tap('Phone call');
  sees('2 of 12 remaining');
  await pass(3 * MINUTE);
  sees('12 of 12 remaining');
  await log('Wash hair');
  sees('9 of 12 remaining');
});

test('a double tap on Save makes one entry', async () => {
  await start();
  await go('Journal');
  await tap('New entry');
  await type('Text', 'Once');
  disk.delay = settle;
  await act(async () => [1, 2].forEach(() => fireEvent.press(control('Save'))));
  await act(stored);
  expect(state().diary.journalEntries).toHaveLength(1);
});

test('the warning guards a favourite, a finished plan and an edit, and Back means Cancel', async () => {
  await start(1);
  await tap('Phone call');
  sees(WARNING);
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await tap('Add activity');
  await tap('Plan for later', 'radio');
  await type('Search', 'Stairs');
  await tap('Stairs');
  sees('The plan is 1 more than today has left.');
  await tap('Done');
  sees(WARNING);
  await tap('Cancel');
  await tap('Eat a meal');
  await tap('Rest');
  sees('0 of 1 remaining');
  await tap(/^Eat a meal$/);
  await type('Spoons', '4');
  await tap('Save');
  sees('This would take you to −3 spoons. Log anyway?');
});

test('a screen reader hears the meter change and the warning', async () => {
  AccessibilityInfo.announceForAccessibilityWithOptions = jest.fn();
  await start(2);
  await tap('Eat a meal');
  expect(screen.getByText('1 of 2 remaining').props.accessibilityLiveRegion).toBe('polite');
  await tap('Phone call');
  const spoken = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([text]) => text,
  );
  expect(spoken).toEqual(
    Platform.OS === 'ios'
      ? expect.arrayContaining([
          '1 of 2 remaining',
          'This would take you to −1 spoons. Log anyway?',
        ])
      : [],
  );
});

test.each([
  ['Journal', 'New entry', 'Text', 'journalEntries'],
  ['Goals', 'New goal', 'Title', 'goals'],
  ['Medications', 'Add medication', 'Name', 'medications'],
])(
  'a failed save in %s shows the toast and keeps the input',
  async (destination, button, label, collection) => {
    await start();
    await go(destination);
    await tap(button);
    await type(label, 'Still here');
    disk.failWrite('refuse');
    await tap('Save');
    sees(SAVE_ERROR);
    expect([field(label).props.value, state().diary[collection]]).toEqual(['Still here', []]);
    await tap('Save');
    isOn(destination);
    seesNo(SAVE_ERROR);
    expect((await stored())[collection]).toHaveLength(1);
  },
);

test('toggling a weekday keeps the name, and Save sits above the keyboard', async () => {
  await start();
  await go('Medications');
  await tap('Add medication');
  await type('Name', 'Мелатонин');
  await tap('Chosen weekdays', 'radio');
  await tap('Tue', 'checkbox');
  expect(field('Name').props.value).toBe('Мелатонин');
  const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
  for (const node of [control('Save'), field('Name')])
    expect(frame.findAll((other) => other === node)).toHaveLength(1);
  await tap('Cancel');
  sees('Leave without saving?');
});

test('a breathing session pauses in the background, fades with reduce-motion, and survives failed saves', async () => {
  useReducedMotion.mockReturnValue(true);
  await start();
  await go('Breathe');
  await type('Minutes', '1');
  disk.failWrite('refuse');
  await tap('Start');
  sees(SAVE_ERROR);
  await tap('Start');
  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.getByTestId('breathing-circle').props.style.at(-1)).toEqual({
    opacity: expect.any(Number),
  });
  await pass(5000);
  await becomes('background');
  await pass(HOUR);
  await becomes('active');
  sees('0:55 left');
  await tap('Resume');
  disk.failWrite('refuse');
  await pass(55_000);
  await tap('Save again');
  expect((await stored()).breathSessions).toMatchObject([{ pattern: '46', completed: true }]);
});

test('a failed PDF shows the toast and keeps the choices, and a cancelled print is no error', async () => {
  await startFrom(SAMPLE_TEXT);
  await go('Reports');
  await tap('Journal excerpts');
  await tap(/ · (Journal|Gratitude)/, 'checkbox');
  await tap('Done');
  device.printError = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  await tap('Create PDF');
  sees(SAVE_ERROR);
  sees('1 ticked');
  await tap('Print');
  seesNo(SAVE_ERROR);
  sees('1 ticked');
});

test('garbage in storage shows the recovery message and its three ways out', async () => {
  await start();
  disk.failReads('garbage');
  await relaunch();
  sees('Part of your diary is damaged');
  expect(screen.getAllByRole('button').map((node) => node.props.accessibilityLabel)).toEqual([
    'Try again',
    'Carry on with what is readable',
    'Restore from a backup',
    'Delete all data',
  ]);
  disk.heal();
  device.offer(SAMPLE_TEXT);
  await tap('Restore from a backup');
  sees('8 of 8 remaining');
});

test('after carrying on from damage, Today says that its figures may be incomplete', async () => {
  await start();
  await tap('Phone call');
  disk.failReads('garbage', 'activityEntries');
  await relaunch();
  await tap('Carry on with what is readable');
  sees(/^Some records from January 2027 could not be read/);
});

test('a fault in a screen gives a calm way back', async () => {
  await start();
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { diary } = state();
  await act(async () => diaryStore.setState({ diary: { ...diary, crashes: [{ start: null }] } }));
  sees('Something went wrong on this screen');
  quiet.mockRestore();
  await act(async () => diaryStore.setState({ diary }));
  await tap('Back to Today');
  sees('10 of 10 remaining');
});

test('an idle app touches neither storage nor the scheduler', async () => {
  await start();
  await addMedication('Ivabradine', '15:00');
  const before = [disk.calls, phone.calls];
  await pass(2 * HOUR);
  sees(/^Due/);
  expect([disk.calls, phone.calls]).toEqual(before);
});

test('a new time zone restarts the app, but not over an open form', async () => {
  await start();
  await tap('Log a crash');
  phone.changeZone('America/New_York');
  await becomes('active');
  expect(Expo.reloadAppAsync).not.toHaveBeenCalled();
  await tap('Cancel');
  expect(Expo.reloadAppAsync).toHaveBeenCalled();
});

test('someone awake at night is offered the day that they woke on', async () => {
  await start(3, '2027-01-06 02:30');
  await go('Settings');
  await tap('My day starts at');
  await type('Time', '4am');
  await tap('Save');
  await go('Today');
  sees('Counting Tue 5 Jan 2027, until 04:00.');
  await go('Sleep');
  await tap('Log sleep');
  expect(field('Wake date').props.value).toBe('5 Jan 2027');
});

test('doses due together are marked in one tap, and one taken as needed in another', async () => {
  await start(10, '2027-01-06 07:00');
  for (const [name, time] of [
    ['A', '08:00'],
    ['B', '08:00'],
    ['C', '09:00'],
  ])
    await addMedication(name, time);
  await tap('Add medication');
  await type('Name', 'D');
  await tap('As needed', 'radio');
  await tap('Save');
  await pass(3 * HOUR);
  await tap('08:00 · 2 due');
  await tap('Taken');
  await tap('Log dose');
  expect(
    state()
      .dosesAroundNow.slice(0, 4)
      .map(({ name, status }) => `${name} ${status}`),
  ).toEqual(['A taken', 'B taken', 'C pending', 'D taken']);
  sees(/1 in 24 hours$/);
});
