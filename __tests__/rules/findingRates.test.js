// Loose bounds on few people, to stay quick. `npm run bench -- finding` gives the full figures.
import { findingRate, overBudgetIsFound, sleepIsFound } from '../../bench/findingRate';

const rate = (trial) => findingRate({ illness: {}, people: 200, firstSeed: 5000, ...trial });

describe('after days over budget', () => {
  test('few people with no link ever see a finding, looking monthly for a year', () => {
    const finding = (days) => days.length % 30 === 0 && overBudgetIsFound(days);
    const trial = { finding, illness: { pacing: 0 }, firstLook: 60, lastLook: 365, people: 100 };
    expect(rate(trial)).toBeLessThanOrEqual(0.05);
  });

  test('a link that peaks at 2 points is found in 85% of diaries on day 180', () => {
    const trial = { finding: overBudgetIsFound, illness: { link: 2 }, lastLook: 180 };
    expect(rate(trial)).toBeGreaterThanOrEqual(0.85);
  });
});

describe('sleep and the next day', () => {
  test.each([
    [30, 'sleep is unrelated', {}],
    [90, 'sleep is unrelated', {}],
    [90, 'sleep drifts with the illness', { spells: 1.2, decline: 3, sleepFollowsIllness: 1 }],
  ])('at most 5%% get a conclusion at %i days when %s', (days, _, illness) => {
    expect(rate({ finding: sleepIsFound([days]), illness, lastLook: days })).toBeLessThanOrEqual(
      0.05,
    );
  });

  test('few people with no link ever see a pattern, looking every third day for a year', () => {
    const finding = (days) => days.length % 3 === 0 && sleepIsFound([90])(days);
    expect(rate({ finding, firstLook: 10, lastLook: 365 })).toBeLessThanOrEqual(0.05);
  });

  test('a difference of 1.5 points is found in 80% of diaries at 90 days', () => {
    const trial = {
      finding: sleepIsFound([90], ['lower']),
      illness: { sleepLink: 1.5 },
      lastLook: 90,
    };
    expect(rate(trial)).toBeGreaterThanOrEqual(0.8);
  });
});
