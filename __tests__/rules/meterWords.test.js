import { balanceOn } from '../../src/domain/spoons/spoons';
import { meterWords } from '../../src/wording/meter';
import { outlookText } from '../../src/wording/plans';
import { activity, diaryWith } from '../support/diaries';

const TODAY = '2027-01-06';

function meterText(tense, { used, roughTotal, planned }) {
  const diary = diaryWith({
    settings: { defaultBudget: 10 },
    activityEntries: used === undefined ? [] : [activity(TODAY, used)],
    dayNotes: [{ date: TODAY, roughTotal }],
    plans: planned ? [{ id: 'plan', typeId: 'visit', date: TODAY, cost: planned }] : [],
  });
  const { figure, ofBudget, aside, warning } = meterWords(balanceOn(diary, TODAY), tense);
  return [figure + ofBudget, aside, warning].filter(Boolean).join(' | ');
}

test.each([
  ['present', {}, '10 of 10 remaining | Used 0'],
  ['present', { used: 6, planned: 4 }, '4 of 10 remaining | Used 6 · 4 planned'],
  [
    'present',
    { roughTotal: 12, planned: 3 },
    '−2 of 10 remaining | Used about 12 · 3 planned | The plan is 3 more than today has left.',
  ],
  ['past', {}, 'No spoons logged | Budget 10'],
  ['past', { used: 0, planned: 4 }, '0 of 10 used'],
  ['past', { used: 2, roughTotal: 9 }, 'about 9 of 10 used | Rough total'],
  ['future', { planned: 4 }, '4 of 10 planned'],
  ['future', { planned: 12 }, "12 of 10 planned | The plan is 2 more than this day's budget."],
  [
    'future',
    { used: 3, planned: 8 },
    '8 of 10 planned | Used 3 | The plan is 1 more than this day has left.',
  ],
])('the meter of a %s day with %j', (tense, day, text) => {
  expect(meterText(tense, day)).toBe(text);
});

test.each([
  [{}, '7 of 10 remaining'],
  [{ used: 12, isRough: true }, '−2 of 10 remaining · by your rough total'],
  [{ plans: [{ cost: 4 }] }, '7 of 10 remaining · 4 planned'],
  [{ used: 0, isLogged: false }, '10 of 10 remaining'],
  [{ date: '2027-01-05' }, 'Yesterday · 3 of 10 used'],
  [{ date: '2027-01-05', used: 0, isLogged: false }, 'Yesterday · budget 10'],
  [{ date: '2027-01-07', plans: [{ cost: 4 }, { cost: 2 }] }, 'Tomorrow · 6 of 10 planned'],
])("the picker's heading with %j", (changes, text) => {
  const day = { date: TODAY, budget: 10, used: 3, isLogged: true, isRough: false, plans: [] };
  expect(outlookText({ ...day, ...changes }, TODAY)).toBe(text);
});
