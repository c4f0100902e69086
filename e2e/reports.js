import { execFileSync } from 'node:child_process';

import { everyKeyIn } from '../__tests__/support/writing';
import { readBackup, sourceAt } from '../scripts/backupFiles';
import { madeUpDiary } from '../scripts/madeUpDiary';
import { clockText } from '../src/domain/time/dateText';
import { datesOf, EVERY_WEEKDAY, momentOf, rangeEnding, stampAt } from '../src/domain/time/days';
import { PAGE_MARGIN } from '../src/files/types';
import { reportHtml } from '../src/report/reportHtml';
import { NOW, SAMPLE } from './app';

const lastDay = '2027-01-05';
const diaryOf = (recipe) => madeUpDiary({ seed: 12, lastDay, ...recipe });
const last = (days) => ({ range: rangeEnding(lastDay, days) });

const WORDS = {
  whatHelps: 'A message instead of a call\nShort visits, one person at a time',
  duringCrash: 'A dark, quiet room\nFood and water left by the bed',
  toDiscuss: 'My crashes\nDizziness on standing',
};

/** Everything as long as the app allows, all at once. */
function crowded(unit, passage = 400) {
  const text = (length) => [...unit.repeat(length)].slice(0, length).join('');
  const diary = diaryOf({ days: 120, changingBudget: true });
  const renamed = (type, index) => ({ ...type, name: `${index} ${text(57)}` });
  const medications = Array.from({ length: 12 }, (_, index) => ({
    ...diary.medications[0],
    id: `m${index}`,
    name: `${index} ${text(57)}`,
    dose: text(60),
    times: ['08:00', '12:00', '16:00', '20:00'],
    weekdays: EVERY_WEEKDAY.slice(1),
    since: '2026-12-01T09:00:00+00:00',
  }));
  return [
    {
      ...diary,
      activityTypes: diary.activityTypes.map(renamed),
      symptomTypes: diary.symptomTypes.map(renamed),
      medications: [...diary.medications, ...medications],
      crashes: [
        ...diary.crashes,
        {
          id: 'open',
          start: '2027-01-04T10:00:00+00:00',
          severity: 5,
          triggerText: text(200),
          symptomIds: diary.symptomTypes.map(({ id }) => id),
        },
      ],
      gaps: passage === 400 ? [{ collection: 'symptomEntries', month: '2026-12' }] : [],
    },
    {
      ...last(110),
      name: text(passage === 400 ? 60 : 30),
      whatHelps: text(passage),
      duringCrash: text(passage),
      toDiscuss: text(passage),
    },
  ];
}

const MEDICATIONS =
  'Ivabradine Fludrocortisone Naltrexone Midodrine Pyridostigmine Famotidine ' +
  'Cetirizine Melatonin Amitriptyline Magnesium Pregabalin Propranolol';

function withTwelveMedications(diary) {
  const medications = MEDICATIONS.split(' ').map((name, index) => ({
    ...(diary.medications[index] ?? { ...diary.medications[0], id: name }),
    name,
  }));
  return { ...diary, medications };
}

/** With rough totals, days too unwell to log, naps and sleepless nights. */
function untidy(diary) {
  const dates = datesOf(rangeEnding(lastDay, 366));
  const every = (step) => dates.filter((_, index) => index % step === 0);
  const dayNotes = every(4).map((date, index) =>
    index % 2 ? { date, roughTotal: 24 } : { date, tooUnwell: true },
  );
  const naps = every(3).map((date) => ({
    id: `nap ${date}`,
    bedtime: stampAt(momentOf(date, '13:00')),
    wake: stampAt(momentOf(date, '15:50')),
    refreshment: 3,
    wakeUps: 9,
  }));
  const nights = diary.sleepEntries.map((night, index) =>
    index % 10 ? night : { ...night, bedtime: night.wake, refreshment: 0, wakeUps: 0 },
  );
  return { ...diary, dayNotes, sleepEntries: [...nights, ...naps] };
}

/** Each entry and note is as long as is printed, and the longest runs over several pages. */
function writing() {
  const diary = diaryOf({ days: 30 });
  const texts = [
    'Sat by the window for ten minutes, then lay down. '.repeat(20),
    'z\n'.repeat(500),
    'W'.repeat(1000),
    '散歩と休憩'.repeat(200),
    'لم أستطع النهوض اليوم.\nBetter by 8.',
    '🥄'.repeat(300),
  ];
  const written = {
    ...diary,
    journalEntries: texts.map((text, index) => ({
      id: `entry ${index}`,
      kind: 'journal',
      at: `2027-01-04T1${index}:00:00+00:00`,
      text,
    })),
    sleepEntries: diary.sleepEntries
      .slice(-texts.length)
      .map((sleep, index) => ({ ...sleep, note: texts[index] })),
  };
  return [written, { ...last(14), name: 'سارة', ticked: everyKeyIn(written) }];
}

/** Each gives a diary and the choices for its report. */
export const REPORTS = {
  sample: async () => [
    await readBackup(sourceAt(SAMPLE)),
    { range: { from: '2026-12-21', to: '2027-01-03' } },
  ],
  '1 day': () => [diaryOf({ days: 30, missing: 0 }), last(1)],
  '14 days': () => [diaryOf({ days: 100 }), { ...last(14), ...WORDS }],
  '30 days': () => [diaryOf({ days: 100 }), { ...last(30), ...WORDS }],
  'a decline': () => [
    {
      ...diaryOf({ days: 60, seed: 25 }),
      pastDefaultBudgets: [{ until: '2026-12-20', budget: 14 }],
    },
    { ...last(30), ...WORDS, name: 'Sam' },
  ],
  '90 days': () => [diaryOf({ days: 100 }), { ...last(90), ...WORDS }],
  '366 days': () => [diaryOf({ days: 400, busy: true }), last(366)],
  '366 untidy days': () => [untidy(diaryOf({ days: 400, changingBudget: true })), last(366)],
  'twelve medications': () => [
    withTwelveMedications(diaryOf({ days: 100 })),
    { ...last(90), ...WORDS },
  ],
  'a new diary': () => [diaryOf({ days: 9 }), last(30)],
  writing,
  sparse: () => [diaryOf({ days: 90, missing: 0.9 }), last(90)],
  'long text': () => crowded('Wander slowly homeward with Mum '),
  'long names': () => crowded('Wander slowly homeward with Mum ', 200),
  'long wide text': () => crowded('散歩と休憩'),
  'long unbroken text': () => crowded('WM'),
  'long Arabic text': () => crowded('سارة تمشي ببطء '),
  'many emoji': () => crowded('🥄'),
  'many short lines': () => crowded('Tea\n'),
  empty: () => [diaryOf({ days: 30 }), { range: { from: '2026-01-01', to: '2026-01-31' } }],
};

export async function htmlFor(name, reader, paper) {
  const [diary, choices] = await REPORTS[name]();
  const request = {
    ...diary.settings.report,
    reader,
    ticked: [],
    ...choices,
  };
  // A 12-hour clock on A4 is the tightest fit.
  const timeText = (clock) => clockText(clock, paper === 'letter' || reader === 'family');
  return reportHtml(diary, request, { now: Date.parse(NOW), timeText, paper, margin: PAGE_MARGIN });
}

/** Prints through Chromium and reads the text of each page back. */
export async function printedPages(page, html, path) {
  await page.setContent(html);
  await page.pdf({ path, preferCSSPageSize: true });
  return execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' })
    .replace(/[\u202a-\u202e]/g, '')
    .split('\f')
    .slice(0, -1);
}
