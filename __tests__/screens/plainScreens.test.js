import { act, screen } from '@testing-library/react-native';

import { put } from '../../src/domain/records/edits';
import { DAY } from '../../src/domain/time/days';
import { save } from '../../src/store/diaryStore';
import { at, crash, sleep, stamp } from '../support/diaries';
import { state, stored } from '../support/running';
import { field, go, isOn, relaunch, sees, seesNo, start, tap, type } from '../support/screens';

const given = (...edits) => act(() => save(...edits));
const drafts = () => state().diary.journalDrafts;

describe('the journal', () => {
  const ENTRY = { id: 'j', kind: 'journal', at: stamp('2027-01-05 09:00'), text: 'Quiet' };
  async function leaveDraft(text, kind = 'Journal') {
    await tap('New entry');
    await tap(kind, 'radio');
    await type('Text', text);
    await tap('Close');
  }

  test('dates an entry from when it was begun, however late it is saved', async () => {
    await start(10, '2027-01-31 21:15');
    await go('Journal');
    await leaveDraft('A slow day');
    jest.setSystemTime(at('2027-01-31 21:15') + 3 * DAY);
    await relaunch();
    await go('Journal');
    await tap('Draft');
    await tap('Save');
    expect((await stored()).journalEntries).toMatchObject([{ at: stamp('2027-01-31 21:15') }]);
    expect(drafts()).toEqual([]);
  });

  test('moves an entry to another month once, keeps the move in its draft, and refuses the future', async () => {
    await start();
    await given(put('journalEntries', ENTRY));
    await go('Journal');
    await tap('Journal ·');
    await type('Day', '9 Jan 2027');
    await tap('Save');
    isOn('Edit entry');
    await type('Day', '3 Nov 2026');
    await tap('Close');
    await tap('Unsaved changes');
    await tap('Save');
    expect((await stored()).journalEntries).toEqual([{ ...ENTRY, at: stamp('2026-11-03 09:00') }]);
  });

  test('starts another entry while a draft waits', async () => {
    await start();
    await go('Journal');
    await leaveDraft('Half a thought');
    await leaveDraft('Sun on the duvet', 'Gratitude');
    await tap('Draft · Gratitude');
    await tap('Save');
    expect((await stored()).journalEntries).toMatchObject([{ text: 'Sun on the duvet' }]);
    expect(drafts()).toMatchObject([{ kind: 'journal', text: 'Half a thought' }]);
  });

  test('opens and saves a format 1 draft, which has no date', async () => {
    await start();
    await given(put('journalDrafts', { id: 'new', kind: 'gratitude', text: 'Tea', mood: 5 }));
    await go('Journal');
    await tap('Draft · Gratitude · Mood 5');
    await tap('Save');
    expect((await stored()).journalEntries).toMatchObject([
      { text: 'Tea', mood: 5, at: stamp('2027-01-06 14:00') },
    ]);
    expect(drafts()).toEqual([]);
  });

  test('says what discarding does, for a draft and for changes', async () => {
    await start();
    await given(put('journalEntries', ENTRY));
    await go('Journal');
    await leaveDraft('Half a thought');
    await tap('Draft');
    await tap('Discard draft');
    sees('Discard this draft?');
    await tap(/^Discard$/);
    isOn('Journal');

    await tap('Journal ·');
    await type('Text', 'Loud');
    await tap('Discard changes');
    sees('The entry goes back to how it was last saved.');
    await tap(/^Discard$/);
    expect([field('Text').props.value, drafts()]).toEqual(['Quiet', []]);
  });

  test('has no unsaved changes once each has been taken back', async () => {
    await start();
    await given(put('journalEntries', ENTRY));
    await go('Journal');
    await tap('Journal ·');
    await type('Text', 'Quiet!');
    await type('Text', 'Quiet');
    await tap('Gratitude', 'radio');
    await tap('Journal', 'radio');
    await tap('Day before');
    await tap('Day after');
    await tap('Close');
    seesNo(/Unsaved changes/);
    expect(drafts()).toEqual([]);
  });
});

describe('a goal', () => {
  const goal = (id, period) => ({
    id,
    title: id,
    period,
    target: 1,
    createdAt: stamp('2026-03-01 09:00'),
    archived: false,
  });
  const counted = (goalId, periodKey, count) => put('goalProgress', { goalId, periodKey, count });
  beforeEach(() => start());

  test.each([
    ['daily', '0 of 1 today'],
    ['once', '0 of 1'],
  ])('that is %s gives back a stray count after Undo has gone', async (period, text) => {
    await given(put('goals', goal('Water', period)));
    await tap('Add one');
    await relaunch();
    await go('Goals');
    await tap('Take one off');
    sees(text);
    seesNo('Take one off');
    expect((await stored()).goalProgress).toEqual([]);
  });

  test("is deleted with its counts of every month, and no other goal's", async () => {
    await given(
      put('goals', goal('Water', 'daily')),
      put('goals', goal('Stretch', 'daily')),
      counted('Water', '2026-03-02', 1),
      counted('Water', '2027-01-06', 1),
      counted('Stretch', '2026-03-02', 2),
    );
    await relaunch();
    await tap('Edit, Water');
    await tap('Delete goal');
    await tap(/^Delete$/);
    expect(await stored()).toMatchObject({
      goals: [{ id: 'Stretch' }],
      goalProgress: [{ goalId: 'Stretch', count: 2 }],
    });
  });

  test('says before saving that its count does not carry over to another period', async () => {
    await given(put('goals', goal('Water', 'daily')), counted('Water', '2027-01-06', 2));
    await tap('Edit, Water');
    seesNo(/carry over/);
    await tap('Weekly', 'radio');
    sees('The count of 2 today does not carry over. Once saved, this goal shows 0 this week.');
    await tap('Save');
    sees('0 of 1 this week');
  });
});

test("lists draw a crash's severity and a night's refreshment, and none for no sleep", async () => {
  const heights = () =>
    screen
      .getAllByTestId('gauge', { includeHiddenElements: true })
      .map(({ props }) => props.style.at(-1).height);
  await start();
  await given(
    put('crashes', crash('2027-01-02 09:00', '2027-01-03 09:00', { severity: 4 })),
    put('sleepEntries', sleep('2027-01-03 23:00', '2027-01-04 07:00', 3)),
    put('sleepEntries', sleep('2027-01-05 07:00', '2027-01-05 07:00', 0)),
  );
  await go('Crashes');
  expect(heights()).toEqual(['80%']);
  await go('Sleep');
  expect(heights()).toEqual(['30%']);
});
