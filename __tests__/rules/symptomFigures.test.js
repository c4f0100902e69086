import { directionOf } from '../../src/domain/insights/comparison';
import { symptomFigures, worstFirst } from '../../src/domain/insights/symptoms';
import { rating, symptomType } from '../support/diaries';
import { period, printed, rated, TODAY, under } from '../support/periods';

const ratedToday = (values) =>
  Object.entries(values).map(([key, value]) => rating(TODAY, value, key));

function worstNames(lists) {
  const { diary, days } = period(lists);
  return worstFirst(symptomFigures(diary, days)).map(({ type }) => type.name);
}

test('the worst symptom comes first, and heart rate is not ranked', () => {
  const symptomEntries = ratedToday({ fatigue: 5, brainFog: 2, pain: 8, heartRate: 90 });
  expect(worstNames({ symptomEntries })).toEqual(['Pain', 'Fatigue', 'Brain fog']);
});

test('low mood and poor sleep rank as bad, and high ones as good', () => {
  const ranking = (mood, sleepQuality) =>
    worstNames({ symptomEntries: ratedToday({ fatigue: 5, mood, sleepQuality }) });
  expect(ranking(1, 9)).toEqual(['Mood', 'Fatigue', 'Sleep quality']);
  expect(ranking(9, 1)).toEqual(['Sleep quality', 'Fatigue', 'Mood']);
});

test('a custom scale is ranked in the direction that it was given', () => {
  const calm = { id: 'calm', name: 'Calm', kind: 'scale', higherIsBetter: true };
  const symptomEntries = [rating(TODAY, 5), { ...rating(TODAY, 2), typeId: 'calm' }];
  const symptomTypes = [symptomType('fatigue'), calm];
  expect(worstNames({ symptomTypes, symptomEntries })).toEqual(['Calm', 'Fatigue']);
});

test('fatigue and mood each average only their own ratings', () => {
  const symptomEntries = ratedToday({ fatigue: 7, mood: 2, pain: 4 });
  expect(period({ symptomEntries }, 1).days).toMatchObject([{ fatigue: 7, mood: 2 }]);
});

test.each([
  [4.5, 'lower'],
  [4.75, 'similar'],
  [5.25, 'similar'],
  [5.5, 'higher'],
])('an average of %d against one of 5 is %s', (value, direction) => {
  expect(directionOf(value, 5)).toBe(direction);
});

describe('the table of symptoms', () => {
  const table = (symptomEntries) =>
    under('Symptom averages and maximums', printed({ symptomEntries }));

  test('says which way each scale runs', () => {
    const symptomEntries = [
      ...rated('2027-01-11', [3, 8]),
      ...rated('2027-01-11', [2, 7, 4], 'mood'),
      ...rated('2027-01-11', [70, 95], 'heartRate'),
    ];
    expect(table(symptomEntries).rows).toEqual([
      'Symptom|Scale|Average|Maximum|Days rated',
      'Fatigue|0–10, higher is worse|5.5|8|2',
      'Mood|0–10, higher is better|4.3|7 (lowest 2)|3',
      'Heart rate, no posture given|beats a minute (bpm)|–|range 70 to 95|2',
    ]);
  });

  test('explains PEM only when it was rated', () => {
    expect(table(ratedToday({ pain: 1 })).paragraphs).toEqual([
      'Each day counts once in an average, however often it was rated.',
    ]);
    expect(table(ratedToday({ pain: 1, pem: 1 })).paragraphs[0]).toContain(
      'PEM is post-exertional',
    );
  });
});
