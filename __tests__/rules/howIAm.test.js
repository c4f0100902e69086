import * as fc from 'fast-check';

import { howIAm } from '../../src/domain/insights/howIAm';
import { extentOf } from '../../src/domain/records/extent';
import { howIAmSchema } from '../../src/domain/records/settings';
import { howIAmCard } from '../../src/wording/howIAm';
import { activity, at, crash, diaryWith, rating, SEEDED } from '../support/diaries';

const TODAY = '2027-01-06';

function linesOf(records, time = `${TODAY} 12:30`, today = TODAY) {
  const state = howIAm(diaryWith(records), today, at(time));
  return howIAmCard(state, howIAmSchema.parse({}), at(time), (clock) => clock).lines;
}

test('the spoons agree with the entries, whether left, used up or overspent', () => {
  const costs = fc.array(fc.integer({ min: 0, max: 9 }), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 20 }), costs, (defaultBudget, spent) => {
      const used = spent.reduce((a, b) => a + b);
      const activityEntries = spent.map((cost) => activity(TODAY, cost));
      expect(linesOf({ settings: { defaultBudget }, activityEntries })[0]).toBe(
        used > defaultBudget
          ? `I have used ${used} spoons today, ${used - defaultBudget} more than my budget of ${defaultBudget}.`
          : `I have ${defaultBudget - used || 'none'} of today's ${defaultBudget} spoons left.`,
      );
    }),
    SEEDED,
  );
});

test('nothing logged is not a full budget left', () => {
  expect(linesOf({})).toEqual([
    "I have not logged any spoons yet. Today's budget is 12 spoons.",
    'I have not rated fatigue today.',
  ]);
});

test('lost records give no figure, and are not called unlogged', () => {
  const gaps = ['activityEntries', 'symptomEntries'].map((collection) => ({
    collection,
    month: '2027-01',
  }));
  expect(linesOf({ gaps, activityEntries: [activity(TODAY, 1)] })).toEqual([
    "I cannot count today's spoons: some records were lost.",
    'Some fatigue ratings were lost.',
  ]);
});

test.each([
  ['2027-01-06 12:59', TODAY, 'Fatigue is 7 out of 10.'],
  ['2027-01-06 13:00', TODAY, 'Fatigue was 7 out of 10 at 12:00.'],
  ['2027-01-07 01:00', TODAY, 'Fatigue was 7 out of 10 yesterday at 12:00.'],
  ['2027-01-07 09:00', '2027-01-07', 'Fatigue was 7 out of 10 yesterday at 12:00.'],
  ['2027-01-08 09:00', '2027-01-08', 'I have not rated fatigue today.'],
])('a noon rating, read at %s, says when it was given', (time, today, line) => {
  expect(linesOf({ symptomEntries: [rating(TODAY, 7)] }, time, today)[1]).toBe(line);
});

test('a crash comes first, and counts from the earliest that is open', () => {
  const crashes = [crash('2027-01-05 09:00'), crash('2027-01-03 23:00')];
  expect(linesOf({ crashes })[0]).toBe('I am on day 4 of a crash.');
  expect(linesOf({ crashes: [crash('2027-01-05 09:00', '2027-01-06 09:00')] })).toHaveLength(2);
});

test("a written phrase is the user's content, and a picked one is not", () => {
  const entriesWith = (choices) =>
    extentOf('settings', [{ ...diaryWith().settings, howIAm: howIAmSchema.parse(choices) }])
      .entries;
  expect(entriesWith({ ownPhrases: ['Tea'] })).toBe(1);
  expect(entriesWith({ phrases: ['No need to reply.'] })).toBe(0);
});
