import { Platform } from 'react-native';

import { deviceStorage } from '../../src/storage/deviceStorage';
import { CURRENT_FORMAT } from '../../src/storage/migrations';
import { saveMedication } from '../../src/store/medications';
import { undoChange, useToast } from '../../src/store/toast';
import { disk } from '../support/asyncStorage';
import { at, medicationDraft } from '../support/diaries';
import { library, phone } from '../support/notifications';
import {
  foreground,
  install,
  kill,
  launch,
  mount,
  pressWhileKilled,
  settle,
  state,
  stored,
  waitUntil,
} from '../support/running';

const describeOn = (platform) => (Platform.OS === platform ? describe : describe.skip);
const answers = async () => (await stored()).doseEvents.map(({ status }) => status);
const toast = () => useToast.getState().toast;
const ringTimes = async (until) => (await waitUntil(until)).map((rung) => rung.at);
let notification;

async function ringAtEight() {
  await install('2027-01-04 07:00');
  await saveMedication(medicationDraft('A', ['08:00']));
  [notification] = await waitUntil('2027-01-04 08:01');
}

beforeEach(ringAtEight);

test('a reminder that the first release scheduled is answered, and replaced without doubling', async () => {
  const { request } = phone.pending.get('daily-08:00');
  const content = { ...request.content, data: { target: request.content.data.target } };
  await library.scheduleNotificationAsync({ ...request, content });
  kill();
  await phone.press((await waitUntil('2027-01-05 08:01'))[0], 'taken');
  await launch();
  expect(await answers()).toEqual(['taken']);
  expect(await ringTimes('2027-01-06 09:00')).toEqual([at('2027-01-06 08:00')]);
});

describeOn('ios')('on iOS', () => {
  test('the buttons open the app, and no task is registered', async () => {
    kill();
    await phone.press(notification, 'taken');
    expect([phone.appOpenings, phone.registeredTasks.size]).toEqual([1, 0]);
  });
});

describeOn('android')('on Android', () => {
  test('Snooze in a dark room, with the app killed, opens nothing and rings again', async () => {
    await pressWhileKilled(notification, 'snooze');
    expect([phone.appOpenings, phone.tray.size]).toEqual([0, 0]);
    expect(await ringTimes('2027-01-04 12:00')).toEqual([at('2027-01-04 08:11')]);
  });

  test.each(['taken', 'skipped'])('the next visit shows %s once, with Undo', async (action) => {
    await pressWhileKilled(notification, action);
    await waitUntil('2027-01-04 12:00');
    await launch();
    expect([toast().message, await answers()]).toEqual([
      `Recorded for 08:00. A 5 mg: ${action}`,
      [action],
    ]);
    await undoChange(toast().undo);
    await launch();
    expect([toast(), await answers()]).toEqual([null, []]);
  });

  test('after days of presses, Undo takes back only the latest, which is named by its date', async () => {
    await pressWhileKilled(notification, 'taken');
    await pressWhileKilled((await waitUntil('2027-01-05 08:01'))[0], 'skipped');
    await waitUntil('2027-01-06 07:55');
    await launch();
    expect(toast().message).toMatch(/^Recorded for .*5 Jan.*skipped\. Your earlier answers/);
    await undoChange(toast().undo);
    expect(await answers()).toEqual(['taken']);
  });

  test('undoing Taken after a snooze brings the snooze back', async () => {
    await pressWhileKilled(notification, 'snooze');
    await pressWhileKilled((await waitUntil('2027-01-04 08:12'))[0], 'taken');
    await launch();
    await undoChange(toast().undo);
    expect(await answers()).toEqual(['snoozed']);
  });

  test('beside the running app, the task and the listener apply one press in one save', async () => {
    const { revision, openings } = state();
    await phone.press(notification, 'snooze');
    expect([state().revision, state().openings, toast()]).toEqual([revision + 1, openings, null]);
    await foreground();
    expect(toast().message).toBe('Recorded for 08:00. A 5 mg: snoozed until 08:11');
  });

  test('screens that appear while the task runs share its opening of the diary', async () => {
    kill();
    await Promise.all([phone.press(notification, 'taken'), mount()]);
    expect([state().openings, await answers()]).toEqual([1, ['taken']]);
    expect(toast().undo).toHaveLength(1);
  });

  test('screens that appear a day after the task show the new day', async () => {
    kill();
    await phone.press(notification, 'taken');
    await waitUntil('2027-01-05 12:00');
    await mount();
    expect([state().openings, state().today]).toEqual([1, '2027-01-05']);
  });

  test('wherever the process dies, the snooze is set or the notification can be pressed again', async () => {
    let dieAt = 1;
    for (; !(await pressWhileKilled(notification, 'snooze', dieAt)); dieAt += 1) {
      const isShowing = phone.tray.has('daily-08:00');
      const rung = await ringTimes('2027-01-04 08:20');
      if (isShowing) await pressWhileKilled(notification, 'snooze');
      rung.push(...(await ringTimes('2027-01-04 12:00')));
      expect(rung).toContain(at(isShowing ? '2027-01-04 08:30' : '2027-01-04 08:11'));
      await launch();
      expect(await answers()).toEqual(['snoozed']);
      await ringAtEight();
    }
    expect(dieAt).toBeGreaterThan(10);
  });

  test.each([
    ['the save fails', () => disk.failWrite('refuse', 0, Infinity)],
    ['the snooze cannot be set', () => (phone.failScheduling = true)],
  ])('the notification stays when %s', async (_, fail) => {
    fail();
    await pressWhileKilled(notification, 'snooze');
    expect(phone.tray.size).toBe(1);
  });

  function storeNewerFormat() {
    for (const key of disk.keysWith('catalogue')) {
      const catalogue = JSON.parse(disk.values.get(key));
      disk.values.set(key, JSON.stringify({ ...catalogue, format: CURRENT_FORMAT + 1 }));
    }
  }

  test.each([
    ['damaged', () => disk.failReads('garbage', 'medications')],
    ['unreadable', () => disk.failReads('error')],
    ['newer', storeNewerFormat],
    ['emptied', () => disk.values.clear()],
    ['half-erased', () => deviceStorage.setMark('erasing', true)],
  ])('a store that is %s is not written to', async (_, spoil) => {
    spoil();
    const before = new Map(disk.values);
    await pressWhileKilled(notification, 'taken');
    expect([disk.values, phone.tray.size, phone.pending.size]).toEqual([before, 1, 1]);
  });

  test('while the task cannot be registered the buttons open the app, and a launch mends that', async () => {
    const opensApp = () => phone.categories.get('dose')[0].options.opensAppToForeground;
    phone.registeredTasks.clear();
    phone.failRegistering = true;
    await launch();
    expect(opensApp()).toBe(true);
    phone.failRegistering = false;
    await launch();
    await settle();
    expect([opensApp(), phone.registeredTasks.size]).toEqual([false, 1]);
  });
});
