import { reportFileName } from '../../src/report/request';
import { activity, activityType, crash, rating, sleep, symptomType } from '../support/diaries';
import { printed, rated, textsIn, TODAY, under } from '../support/periods';
import { everyKeyIn } from '../support/writing';

const LOGGED = { symptomEntries: rated('2027-01-11', [4, 5, 6, 7]) };

describe('the first page', () => {
  test.each([
    [TODAY, 'How this day has been'],
    ['2027-01-11', 'How this week has been'],
    ['2027-01-04', 'How these 14 days have been'],
  ])('from %s is titled "%s"', (from, title) => {
    expect(textsIn(printed(LOGGED, { range: { from, to: TODAY } }), 'h1')).toEqual([title]);
  });

  test('names the person and the dates, and stops at today', () => {
    const html = printed(LOGGED, {
      name: ' Sam ',
      range: { from: '2027-01-11', to: '2027-01-31' },
    });
    expect(textsIn(html, 'p')[0]).toBe(
      'Sam · 11 January 2027 to 17 January 2027 · logged on 4 of 7 days',
    );
  });

  test('says that it is self-reported, and is the only page when asked', () => {
    const footers = (choices) => textsIn(printed(LOGGED, choices), 'footer');
    const notice =
      'Self-reported. This app is not a medical device and does not replace medical advice.';
    expect(footers({})).toEqual([`${notice} Page 1 of 2`, `${notice} Page 2 of 2`]);
    expect(footers({ firstPageOnly: true })).toEqual([`${notice} Page 1 of 1`]);
  });
});

/** A daily table's rows, without the header and the month that each strip starts with. */
const daysUnder = (heading, html) =>
  under(heading, html).rows.filter((row) => /^(\w{3} \d+|\d+–\d+)\|/.test(row));
const BUDGET = 'Daily budget and spoons used';

test('each day has its budget and spoons, never how far over, and blank days share a row', () => {
  const html = printed({
    activityEntries: [activity('2027-01-11', 15), activity('2027-01-12', 0)],
    crashes: [crash('2027-01-13 09:00', '2027-01-13 20:00')],
  });
  const { paragraphs, rows } = under(BUDGET, html);
  expect(paragraphs[0]).toContain('averaged 7.5 on the 2 days with activities logged');
  expect(rows.slice(0, 2)).toEqual(['Day|Budget|Used|Crash', 'January 2027']);
  expect(daysUnder(BUDGET, html)).toEqual([
    'Mon 11|12|15|',
    'Tue 12|12|0|',
    'Wed 13|12|not logged|crash',
    '14–17|12|not logged|',
  ]);
});

test('a rough total is counted and marked, unless the entries add up to more', () => {
  const html = printed({
    activityEntries: [activity('2027-01-12', 6)],
    dayNotes: [
      { date: '2027-01-11', roughTotal: 14 },
      { date: '2027-01-12', roughTotal: 2 },
    ],
  });
  expect(under(BUDGET, html).paragraphs[0]).toContain('averaged 10.0 on the 2 days');
  expect(daysUnder(BUDGET, html).slice(0, 2)).toEqual(['Mon 11|12|about 14', 'Tue 12|12|6']);
});

test('a day too unwell to log is marked, and days before the diary began have no row', () => {
  const html = printed({
    activityEntries: [activity('2027-01-16', 2)],
    dayNotes: ['2027-01-15', '2027-01-16'].map((date) => ({ date, tooUnwell: true })),
  });
  expect(daysUnder(BUDGET, html)).toEqual([
    'Fri 15|12|too unwell',
    'Sat 16|12|2*',
    'Sun 17|12|not logged',
  ]);
  expect(under(BUDGET, html).paragraphs[1]).toContain('* Too unwell to log');
  expect(textsIn(html, 'p')[0]).toContain('the diary began on 15 Jan · logged on 1 of 3 days');
});

test('crashes are listed oldest first, with their length, trigger and symptoms', () => {
  const crashes = [
    crash('2027-01-16 09:00'),
    crash('2027-01-11 22:00', '2027-01-13 08:00', {
      severity: 5,
      triggerTypeId: activityType('Stairs').id,
      symptomIds: [symptomType('pain').id, symptomType('pem').id],
    }),
  ];
  const { paragraphs, rows } = under('Crashes', printed({ crashes }));
  expect(paragraphs[1]).toContain('For severity, 1 is the mildest');
  expect(rows).toEqual([
    'Start|End|Days|Severity|Suspected trigger|Symptoms',
    '11 Jan 2027, 22:00|13 Jan 2027, 08:00|3|5 of 5|Stairs|Pain, PEM',
    '16 Jan 2027, 09:00|not marked ended|2|3 of 5|none noted|',
  ]);
});

test('sleep is listed by wake date, with a nap added to the night', () => {
  const sleepEntries = [
    { ...sleep('2027-01-10 23:00', '2027-01-11 07:00', 2), wakeUps: 3 },
    { ...sleep('2027-01-11 14:00', '2027-01-11 15:00', 9), wakeUps: 1 },
    sleep('2027-01-12 01:00', '2027-01-12 07:00', 5),
  ];
  const html = printed({ sleepEntries });
  expect(under('Sleep', html).paragraphs).toEqual([
    'Averaged 7 h 30 m from bed to waking, on the 2 days logged. ' +
      'Refreshment averaged 3.5 out of 10, where 10 is the best.',
    '“Felt rested” is refreshment, from 0 to 10. * Includes a nap.',
  ]);
  expect(daysUnder('Sleep', html)).toEqual([
    'Mon 11|23:00–07:00|9 h 0 m*|2|4',
    'Tue 12|01:00–07:00|6 h 0 m|5|0',
    '13–17|not logged|||',
  ]);
});

test('a sleepless night, a day with only a nap and a night in two parts are told apart', () => {
  const sleepEntries = [
    sleep('2027-01-15 06:00', '2027-01-15 06:00', 0),
    sleep('2027-01-16 14:00', '2027-01-16 15:00'),
    sleep('2027-01-16 22:00', '2027-01-17 02:00'),
    sleep('2027-01-17 04:00', '2027-01-17 07:00'),
  ];
  expect(daysUnder('Sleep', printed({ sleepEntries }))).toEqual([
    'Fri 15|No sleep|0 h 0 m|0|0',
    'Sat 16|1 nap only|1 h 0 m||',
    'Sun 17|22:00–02:00†|7 h 0 m|5|0',
  ]);
});

test.each([
  ['Daily budget and spoons used', 'Activities were not logged.'],
  ['Symptom averages and maximums', 'Symptoms were not logged.'],
  ['Crashes', 'No crash was logged.'],
  ['Sleep', 'Sleep was not logged.'],
  ['Medications and adherence', 'No medication is in the diary for these dates.'],
])(
  'with nothing to show, "%s" has no heading, and a closing sentence says why',
  (heading, words) => {
    const html = printed(
      heading.startsWith('Symptom') ? { crashes: [crash('2027-01-12 09:00')] } : LOGGED,
    );
    expect(textsIn(html, 'h2')).not.toContain(heading);
    expect(textsIn(html, 'p').at(-1)).toContain(words);
  },
);

test('notes are listed oldest first, under what they were about, for ticked sections only', () => {
  const lists = {
    activityEntries: [{ ...activity('2027-01-14', 1), note: 'Twice' }, activity(TODAY, 1)],
    symptomEntries: [{ ...rating('2027-01-13', 1), note: 'Heavy' }],
    sleepEntries: [{ ...sleep('2027-01-12 01:00', '2027-01-12 07:00'), note: 'Hot' }],
    crashes: [crash('2027-01-11 09:00', undefined, { notes: 'Sudden' })],
  };
  expect(under('Notes', printed(lists, { ticked: everyKeyIn(lists) }))).toMatchObject({
    items: [
      'Mon 11 Jan 2027 · Crash',
      'Tue 12 Jan 2027 · Sleep',
      'Wed 13 Jan 2027 · Fatigue',
      'Thu 14 Jan 2027 · Stairs',
    ],
    paragraphs: ['Sudden', 'Hot', 'Heavy', 'Twice'],
  });
  expect(printed(lists, { ticked: everyKeyIn(lists), sections: [] })).not.toMatch(
    /Sudden|Hot|Heavy|Twice/,
  );
});

test("the journal holds the range's entries, oldest first", () => {
  const journalEntries = ['2027-01-15', '2027-01-10', '2027-01-12'].map((date) => ({
    id: date,
    kind: 'journal',
    at: rating(date, 0).at,
    text: date,
  }));
  const { paragraphs } = under(
    'Journal excerpts',
    printed({ journalEntries }, { ticked: everyKeyIn({ journalEntries }) }),
  );
  expect(paragraphs).toEqual(['2027-01-12', '2027-01-15']);
});

test.each([
  ['family', 'Diary summary for family 2027-01-11 to 2027-01-17.pdf'],
  ['clinician', 'Diary summary for a clinician 2027-01-11 to 2027-01-17.pdf'],
])('the file for %s is named for its reader and dates', (reader, name) => {
  expect(reportFileName({ reader, range: { from: '2027-01-11', to: TODAY } })).toBe(name);
});
