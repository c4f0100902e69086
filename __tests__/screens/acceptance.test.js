import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MINUTE } from '../../src/domain/time/days';
import { disk } from '../support/asyncStorage';
import { SAMPLE_TEXT } from '../support/diaries';
import { device } from '../support/files';
import { phone } from '../support/notifications';
import { state, stored } from '../support/running';
import {
  addMedication,
  becomes,
  control,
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

test('Acceptance 1: fresh install, first budget', async () => {
  await start(10);
  sees('10 of 10 remaining');
  sees('No activities yet — rest counts too');
});

test('Acceptance 2: custom activity', async () => {
  await start(10);
  await tap('Add activity');
  await type('Search', 'Shower');
  await tap('Add “Shower”');
  await type('Cost in spoons', '3');
  await tap('Save');
  await tap('Shower');
  isOn('Today');
  sees('7 of 10 remaining');
});

test('Acceptance 3: negative warning', async () => {
  await start(2);
  await log('Food shopping');
  sees('This would take you to −2 spoons. Log anyway?');
  await tap('Cancel');
  expect((await stored()).activityEntries).toEqual([]);
  await tap('Food shopping');
  await tap('Log anyway');
  sees('−2 of 2 remaining');
});

test('Acceptance 4: quick symptom', async () => {
  await start();
  await tap('Brain fog');
  await tap('7');
  await go('Log');
  expect(control('14:00')).toHaveTextContent('Brain fog14:007');
});

test('Acceptance 5: crash end', async () => {
  await start();
  await tap('Log a crash');
  await tap('4', 'radio');
  await tap('Save');
  await go('Crashes');
  sees('Ongoing');
  await pass(30 * MINUTE);
  await tap('Wed 6 Jan 2027');
  await tap('Mark ended');
  expect((await stored()).crashes).toMatchObject([
    { severity: 4, end: '2027-01-06T14:30:00+00:00' },
  ]);
});

test('Acceptance 6: sleep across midnight', async () => {
  await start();
  await go('Sleep');
  await tap('Log sleep');
  await type('Bedtime', '23:30');
  await type('Wake time', '07:00');
  sees('Duration: 7 h 30 m');
  await tap('3', 'radio');
  await tap('Save');
  sees('Wed 6 Jan 2027 · 7 h 30 m');
});

test('Acceptance 7: dose snooze', async () => {
  await start();
  await addMedication('Ivabradine', '14:01');
  await pass(MINUTE);
  await act(async () => phone.press(phone.rung[0], 'snooze'));
  await pass(0);
  sees('14:01 · Ivabradine snoozed until 14:11');
  expect(state().diary.doseEvents).toMatchObject([{ status: 'snoozed' }]);
  await pass(10 * MINUTE);
  expect(phone.rung.map(({ at }) => at - phone.rung[0].at)).toEqual([0, 10 * MINUTE]);
});

test('Acceptance 8: report export', async () => {
  await startFrom(SAMPLE_TEXT, '2027-01-03 23:00');
  await go('Reports');
  await tap('Last 14 days', 'radio');
  await tap('Create PDF');
  const [{ uri, content, mimeType }] = device.shared;
  expect([uri, mimeType]).toEqual([
    'cache/Outbox/Diary summary for family 2026-12-21 to 2027-01-03.pdf',
    'application/pdf',
  ]);
  for (const text of [
    'not a medical device',
    'Daily budget and spoons used',
    'Symptom averages and maximums',
    '<h2>Crashes',
    '<h2>Sleep',
    '25 taken, 1 skipped, 4 with no answer. Adherence is 83%',
  ]) {
    expect(content).toContain(text);
  }
  expect(device.printed[0]).toMatchObject({ width: 595, height: 842 });
  await relaunch();
  expect(device.cached()).toEqual([]);
});

test('Acceptance 9: notifications refused', async () => {
  await start(10, undefined, 'unasked');
  phone.willGrant = false;
  await addMedication('Ivabradine', '14:05');
  sees(/needs your permission/);
  await tap('Continue');
  sees(/Reminders show only inside the app/);
  Linking.openSettings = jest.fn(async () => {});
  await tap('Open system settings');
  expect([Linking.openSettings.mock.calls.length, phone.pending.size]).toEqual([1, 0]);
  await go('Journal');
  seesNo(/^Due at/);
  await pass(5 * MINUTE);
  sees(/^Due at 14:05: Ivabradine/);
  await tap('Taken');
  expect(state().diary.doseEvents).toMatchObject([{ status: 'taken' }]);
});

test('Acceptance 10: insights', async () => {
  await start();
  await go('Insights');
  sees('Log for a few days to see trends');
  await go('Today');
  for (const value of ['3', '4', '5', '6', '7']) {
    jest.setSystemTime(Date.now() + 24 * 60 * MINUTE);
    await becomes('active');
    await tap('Fatigue');
    await tap(value);
  }
  await go('Insights');
  const chart = screen.getByLabelText(/^Daily fatigue over 7 days: 5 points/);
  const dots = chart.findAll((node) => node.type === 'RNSVGPath' && node.props.d.includes('a'));
  expect(dots[0].props.d.match(/M/g)).toHaveLength(5);
});

test('Acceptance 11: breathing session', async () => {
  await start();
  await go('Breathe');
  await tap('Box', 'radio');
  await type('Minutes', '1');
  await tap('Start');
  for (let step = 0; step < 15; step += 1) {
    sees(['Breathe in', 'Hold', 'Breathe out', 'Hold'][step % 4]);
    expect(state().diary.breathSessions[0].completed).toBe(false);
    await pass(4000);
  }
  sees('The session has ended.');
  expect((await stored()).breathSessions).toMatchObject([
    { pattern: 'box', minutes: 1, completed: true },
  ]);
});

test('Acceptance 12: delete all data', async () => {
  await startFrom(SAMPLE_TEXT);
  await go('Settings');
  await tap('Delete all data');
  await tap('Delete everything');
  sees('Type DELETE to go ahead.');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
  sees('I understand');
  expect([disk.values.size, phone.pending.size]).toEqual([0, 0]);
});
