// Faults that a browser cannot show.
import { act, screen } from '@testing-library/react-native';
import * as Expo from 'expo';
import { Platform } from 'react-native';

import { rereadClockFormat } from '../../src/device/clockFormat';
import { region } from '../../src/device/region';
import { HOUR } from '../../src/domain/time/days';
import { disk } from '../support/asyncStorage';
import { phone } from '../support/notifications';
import { state, stored } from '../support/running';
import {
  addMedication,
  becomes,
  field,
  go,
  pass,
  sees,
  seesNo,
  start,
  tap,
  type,
} from '../support/screens';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';
const testOnAndroid = isAndroid ? test : test.skip;

testOnAndroid('a switched-off channel gets a banner until it is switched on again', async () => {
  const banner = 'Reminders are switched off on this phone';
  await start();
  await addMedication('Ivabradine', '15:00');
  phone.switchOffChannel('doses_chime');
  await becomes('active');
  seesNo(banner);

  phone.switchOffChannel('doses_silent');
  await becomes('active');
  sees(banner);
  sees(/turn on “Silent reminders”/);

  phone.channelChoices.clear();
  await becomes('active');
  seesNo(banner);
});

testOnAndroid('a test reminder is not promised on a switched-off channel', async () => {
  await start();
  await addMedication('Ivabradine', '15:00');
  phone.switchOffChannel('doses_silent');
  await becomes('active');
  await go('Settings');
  await tap('Send a test reminder');
  sees(/“Silent reminders” is off/);
});

describe('a time field', () => {
  async function openMedicationForm() {
    await start();
    await go('Medications');
    await tap('Add medication');
    await type('Name', 'Ivabradine');
  }

  test('asks for a number keyboard that this platform has', async () => {
    await openMedicationForm();
    expect(field('Time 1').props.keyboardType).toBe(
      isAndroid ? 'decimal-pad' : 'numbers-and-punctuation',
    );
    expect(screen.queryByRole('radio', { name: 'pm' })).toBeNull();
  });

  test('lets a 12-hour user give am or pm without typing a letter', async () => {
    const twelveHour = jest.spyOn(region, 'twelveHour').mockReturnValue(true);
    rereadClockFormat();
    try {
      await openMedicationForm();
      await type('Time 1', '12.15');
      await tap('Save');
      sees('Is that am or pm?');
      expect(state().diary.medications).toEqual([]);
      await tap('am', 'radio');
      expect(field('Time 1').props.value).toBe('12:15 am');
      await type('Time 1', '830');
      await tap('pm', 'radio');
      await tap('Save');
      expect(state().diary.medications[0].times).toEqual(['20:30']);
    } finally {
      twelveHour.mockRestore();
      rereadClockFormat();
    }
  });
});

describe('the time-zone restart', () => {
  let answersAtRestart;

  beforeEach(async () => {
    answersAtRestart = undefined;
    Expo.reloadAppAsync.mockImplementation(async () => {
      answersAtRestart ??= state().diary.doseEvents.map(({ status }) => status);
      // The library keeps the last press in a module that the restart replaces.
      phone.lastResponse = null;
    });
    await start();
    await addMedication('Ivabradine', '15:00');
    await pass(HOUR);
    phone.changeZone('Europe/Paris');
  });

  test('waits for a press that is reported just after the app comes to the front', async () => {
    await becomes('active');
    await pass(200);
    await act(async () => phone.press(phone.rung[0], 'taken'));
    await pass(5000);
    expect(answersAtRestart).toEqual(['taken']);
  });

  test('waits for a press that could not be saved at first', async () => {
    disk.failWrite('refuse', 0, Infinity);
    await act(async () => phone.press(phone.rung[0], 'taken'));
    await becomes('active');
    await pass(5000);
    disk.heal();
    await becomes('active');
    await pass(5000);
    expect(answersAtRestart).toEqual(['taken']);
    expect((await stored()).doseEvents).toHaveLength(1);
  });
});
