import { simulatedDays } from '../../bench/simulatedDays';
import { backupText } from '../../scripts/backupFiles';
import { at, diaryWith, rating, sleep } from '../support/diaries';
import { go, relaunch, sees, startFrom, tap } from '../support/screens';

test.each([
  ['alike', 3, /^Fatigue tended to be lower after refreshing nights/],
  ['unlike them', -1, /^No clear pattern\. A gap this size/],
])('the last 90 nights are judged with earlier months that are %s', async (_, sleepLink, words) => {
  const earlier = simulatedDays(1, 730, { sleepLink }).slice(-360, -90);
  const inView = simulatedDays(1, 730, { sleepLink: 3 }).slice(-90);
  const days = [...earlier, ...inView].filter(({ logged }) => logged);
  const diary = diaryWith({
    symptomEntries: days.map(({ date, fatigue }) => rating(date, fatigue)),
    sleepEntries: days.map(({ date, refreshment }) =>
      sleep(`${date} 03:00`, `${date} 08:00`, refreshment),
    ),
  });
  await startFrom(backupText(diary, at('2027-01-06 12:00')));
  await relaunch();
  await go('Insights');
  await tap('90 days', 'radio');
  sees(words);
});
