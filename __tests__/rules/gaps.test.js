import { adherenceOf } from '../../src/domain/medications/adherence';
import { answerEdits } from '../../src/domain/medications/doseAnswers';
import { dosesIn } from '../../src/domain/medications/doses';
import { medicationEdits } from '../../src/domain/medications/medications';
import { offeredDoses } from '../../src/domain/medications/offeredDoses';
import { gapsIn } from '../../src/domain/records/gaps';
import { planReminders } from '../../src/domain/reminders/reminderPlan';
import { reportHtml } from '../../src/report/reportHtml';
import { gapNotice, lostRecordsText } from '../../src/wording/losses';
import { at, diaryWith, edited, medicationDraft } from '../support/diaries';

const lostDoses = (...months) => months.map((month) => ({ collection: 'doseEvents', month }));

test.each([
  [
    'doses from November and December 2026, and medications',
    [...lostDoses('2026-12', '2026-11', '2026-12'), { collection: 'medications' }],
  ],
  ['doses from December 2026 and January 2027', lostDoses('2027-01', '2026-12')],
  [
    'doses from 7 months between January 2026 and July 2026',
    lostDoses(...[1, 2, 3, 4, 5, 6, 7].map((month) => `2026-0${month}`)),
  ],
  [
    'goal counts',
    [{ collection: 'goalProgress', month: '2026-12' }, { collection: 'goalProgress' }],
  ],
  [
    'doses from January, February, March, April, May and June 2026',
    lostDoses(...[1, 2, 3, 4, 5, 6].map((month) => `2026-0${month}`)),
  ],
  [
    'crashes, sleep, and goals',
    ['crashes', 'sleepEntries', 'goals'].map((collection) => ({ collection })),
  ],
  ['', []],
  ['other records', [{ collection: 'notKnown' }]],
])('each kind and month is named once: %s', (text, gaps) => {
  expect(lostRecordsText(gaps)).toBe(text);
});

test('a list is told only of losses in its own collections and dates', () => {
  const gaps = [...lostDoses('2026-11', '2026-12'), { collection: 'goals' }];
  const december = { from: '2026-12-31', to: '2027-01-02' };
  expect(gapsIn(gaps, ['doseEvents', 'crashes'], december)).toEqual(lostDoses('2026-12'));
  expect(gapsIn(gaps, ['doseEvents'])).toEqual(lostDoses('2026-11', '2026-12'));
});

test.each([
  [' from January, February and March 2026', lostDoses('2026-01', '2026-02', '2026-03')],
  ['', lostDoses('2026-01', '2026-02', '2026-03', '2026-04')],
  ['', [...lostDoses('2026-01'), { collection: 'crashes' }]],
  ['', [{ collection: 'notKnown' }]],
])('figures name up to three lost months, if nothing else was lost: "%s"', (which, gaps) => {
  expect(gapNotice(gaps, { from: '2026-01-01', to: '2026-12-31' })).toBe(
    `Some records${which} could not be read, so these figures may be incomplete.`,
  );
});

test('lost goals put no warning on figures', () => {
  expect(gapNotice([{ collection: 'goals' }], { from: '2026-01-01', to: '2026-12-31' })).toBeNull();
});

describe('a month of lost doses', () => {
  const NOW = at('2027-01-06 09:00');
  const RANGE = { from: '2026-11-25', to: '2026-12-31' };
  const taking = (diary, range) =>
    edited(
      diary,
      dosesIn(diary, range, NOW).flatMap((dose) =>
        answerEdits(dose, { status: 'taken' }, dose.dueAt),
      ),
    );
  const started = () =>
    edited(
      diaryWith(),
      medicationEdits(
        diaryWith(),
        medicationDraft('A', ['08:00', '20:00']),
        at('2026-11-01 07:00'),
      ),
    );
  /** Of December's answers, only the first day's survive. */
  const damaged = () => ({
    ...taking(started(), { from: '2026-11-27', to: '2026-12-01' }),
    gaps: lostDoses('2026-12'),
  });

  test('gives the adherence of the range without that month', () => {
    const november = adherenceOf(dosesIn(damaged(), { ...RANGE, to: '2026-11-30' }, NOW));
    expect(november).toEqual({ taken: 8, skipped: 0, missed: 4, percent: 67 });
    expect(adherenceOf(dosesIn(damaged(), RANGE, NOW))).toEqual(november);
  });

  test('reads as unknown, not as missed', () => {
    const day = { from: '2026-12-10', to: '2026-12-10' };
    expect(dosesIn(damaged(), day, NOW).map(({ status }) => status)).toEqual([
      'unknown',
      'unknown',
    ]);
  });

  test('is left out of the printed figure, which says so', () => {
    const diary = damaged();
    const request = { ...diary.settings.report, reader: 'clinician', range: RANGE, ticked: [] };
    const html = reportHtml(diary, request, {
      now: NOW,
      timeText: (clock) => clock,
      paper: 'a4',
      margin: 40,
    });
    expect(html).toContain('8 taken, 0 skipped, 4 with no answer. Adherence is 67%');
    expect(html).toContain('It leaves out 62 doses from months with lost records.');
  });

  test("still offers, rings and counts today's doses when it is the current month", () => {
    const today = { from: '2027-01-06', to: '2027-01-06' };
    const diary = { ...started(), gaps: lostDoses('2027-01') };
    expect(offeredDoses(dosesIn(diary, today, NOW), NOW).map(({ time }) => time)).toEqual([
      '08:00',
    ]);
    expect(planReminders(diary, NOW)).toEqual(planReminders({ ...diary, gaps: [] }, NOW));
    const month = { ...today, from: '2027-01-01' };
    expect(adherenceOf(dosesIn(taking(diary, today), month, NOW))).toMatchObject({
      taken: 2,
      missed: 0,
    });
  });
});
