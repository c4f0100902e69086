import { diaryStore } from '../../src/store/diaryStore';
import { crash, SAMPLE_TEXT } from '../support/diaries';
import { control, field, go, sees, seesNo, start, startFrom, tap, type } from '../support/screens';

const stored = () => diaryStore.getState().diary;

test('a second crash asks, and joins the one logged from a past day', async () => {
  await start();
  await tap('Tue', 'radio');
  await tap('Log a crash');
  await tap('2', 'radio');
  await tap('Save');
  await go('Crashes');
  await tap('Log a crash');
  await tap('4', 'radio');
  await tap('Save');
  sees('Is this the same crash?');
  await tap('Back to the form');
  expect(stored().crashes).toMatchObject([{ severity: 2 }]);
  await tap('Save');
  await tap('Join into one crash');
  expect(stored().crashes).toMatchObject([{ start: '2027-01-05T12:00:00+00:00', severity: 4 }]);
  await tap('Tue 5 Jan 2027');
  sees('Sat 2 Jan 2027');
});

test('Mark ended leaves Today with no crash, though the diary held two open ones', async () => {
  const crashes = [crash('2027-01-04 09:00'), crash('2027-01-05 09:00')];
  await startFrom(JSON.stringify({ ...JSON.parse(SAMPLE_TEXT), crashes }));
  await tap('Mark ended');
  seesNo('A crash is ongoing');
  sees('2 ongoing crashes marked ended');
});

test('a sleepless night and a nap are named, and the form still starts from a night', async () => {
  await start();
  await tap('Last night');
  await tap('No sleep', 'radio');
  await tap('Save');
  await go('Sleep');
  sees('No sleep');
  await tap('Log sleep');
  await tap('Nap', 'radio');
  await tap('5', 'radio');
  await tap('Save');
  sees(/^Nap · 13:00 to 14:00/);
  await tap('Log sleep');
  expect(field('Bedtime').props.value).toBe('23:00');
  await tap('Cancel');
  await go('Today');
  expect(control('Last night No sleep 1 nap')).toBeOnTheScreen();
});

test('the form shows that a short daytime sleep is a nap, and takes the word of the user', async () => {
  await start();
  await tap('Last night');
  await type('Bedtime', '10:00');
  await type('Wake time', '12:00');
  expect(control('Nap', 'radio')).toBeChecked();
  await tap('Night', 'radio');
  await tap('5', 'radio');
  await tap('Save');
  expect(control('Last night 2 h 0 m')).toBeOnTheScreen();
});

test('keeping both ends the ongoing crash as the new one starts', async () => {
  const crashes = [crash('2027-01-04 09:00')];
  await startFrom(JSON.stringify({ ...JSON.parse(SAMPLE_TEXT), crashes }));
  await go('Crashes');
  await tap('Log a crash');
  await tap('4', 'radio');
  await tap('Save');
  await tap('Keep both');
  const ends = stored().crashes.map(({ end }) => end);
  expect(ends.sort()).toEqual(['2027-01-06T14:00:00+00:00', undefined]);
});

test('the check-in logs a sleepless night in one tap', async () => {
  await start();
  await tap('Check in');
  for (let symptom = 0; symptom < 7; symptom += 1) await tap('Skip');
  await tap('No sleep');
  expect(control('Last night No sleep')).toBeOnTheScreen();
});
