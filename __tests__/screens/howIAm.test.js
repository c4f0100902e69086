import { device } from '../support/files';
import {
  addMedication,
  go,
  log,
  pass,
  relaunch,
  sees,
  seesNo,
  start,
  tap,
  type,
} from '../support/screens';

test('the card is shared exactly as shown, and its choices are remembered', async () => {
  await start(8);
  await log('Stairs');
  await tap('How I am');
  await tap('Rate fatigue now');
  await tap('7');
  await tap('No need to reply', 'checkbox');
  await tap('My own words');
  await tap('Add to the card');
  sees('Write a few words.');
  await type('What would you like to say?', ' <b>Tea</b> & toast ');
  await tap('Add to the card');
  await tap('Spoons', 'checkbox');
  await relaunch();
  await tap('How I am');
  await tap('Share as text');
  const lines = [
    'Wed 6 Jan 2027, 14:00',
    'Fatigue is 7 out of 10.',
    'No need to reply.',
    '<b>Tea</b> & toast',
  ];
  expect(device.sharedTexts).toEqual([lines.join('\n')]);
  lines.forEach((line) => sees(line));
  await pass(61 * 60_000);
  sees('Fatigue was 7 out of 10 at 14:00.');
});

test('a cancelled or unanswered share sheet is no error, and a failed one says so', async () => {
  await start();
  await tap('How I am');
  for (const outcome of ['dismissed', 'abandoned', 'shared']) {
    device.shareOutcome = outcome;
    await tap('Share as text');
  }
  expect(device.sharedTexts).toHaveLength(3);
  seesNo(/Couldn't/);
  device.shareError = new Error('Failed to open share dialog');
  await tap('Share as text');
  sees("Couldn't share — try again");
});

test('a due dose is not named beside a card that is held up to someone', async () => {
  await start();
  await addMedication('Sertraline', '14:30');
  await go('Today');
  await pass(31 * 60_000);
  await tap('How I am');
  sees('A dose is due');
  seesNo(/Sertraline/);
});
