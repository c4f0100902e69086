import { EVERY_WEEKDAY } from '../../src/domain/time/days';
import { rating, stamp } from '../support/diaries';
import { printed, textOf, TODAY, under } from '../support/periods';

const morningOf = (day) => stamp(`2027-01-${day} 07:00`);
const medication = (name, rest) => ({
  id: name,
  name,
  dose: '5 mg',
  times: ['08:00'],
  weekdays: EVERY_WEEKDAY,
  active: true,
  since: morningOf('01'),
  ...rest,
});
const answer = (medicationId, day, status, rest) => ({
  id: `${medicationId} ${day}`,
  medicationId,
  slot: '08:00',
  scheduledAt: stamp(`2027-01-${day} 08:00`),
  status,
  ...rest,
});
const forClinician = (lists) =>
  printed({ symptomEntries: [rating(TODAY, 5)], ...lists }, { reader: 'clinician' });
const details = (lists) => under('Medications and adherence', forClinician(lists));
const changesIn = (lists) => details(lists).rows.filter((row) => /^\d/.test(row));

test('each medication has its own counts, and doses taken as needed are outside them', () => {
  const { paragraphs, rows } = details({
    medications: [medication('B', { times: [] }), medication('A')],
    doseEvents: [
      answer('A', 11, 'taken'),
      answer('A', 12, 'taken'),
      answer('A', 13, 'skipped'),
      answer('B', 13, 'taken', { slot: undefined }),
      answer('gone', 13, 'taken', { name: 'C' }),
    ],
  });
  expect(rows).toEqual([
    'Medication|Schedule|Taken|Skipped|No answer|Adherence',
    'A 5 mg|08:00, every day|2|1|4|29%*',
    'B 5 mg|As needed; 1 dose on 1 day|–|–|–|–',
    'C|Recorded doses only|1|0|0|100%',
  ]);
  expect(paragraphs).toEqual([
    'Scheduled doses: 3 taken, 1 skipped, 4 with no answer. Adherence is 38%, counting no answer as missed.',
    'Adherence is taken ÷ (taken + skipped + no answer), for scheduled doses only. ' +
      '* Means little: most have no answer.',
  ]);
});

test('a medication is listed if it touches the range, and ended ones come last', () => {
  const medications = [
    medication('Before', { active: false, until: morningOf(10) }),
    medication('First day', { active: false, until: morningOf(11) }),
    medication('Last day', { active: false, until: morningOf(17) }),
    medication('New', { since: morningOf(17) }),
    medication('Outlasts', { active: false, until: morningOf(18) }),
    medication('After', { since: morningOf(18) }),
  ];
  const rows = details({ medications }).rows.filter((row) => row.includes('5 mg'));
  expect(rows.map((row) => row.split('08:00')[0])).toEqual([
    'New 5 mg|',
    'Outlasts 5 mg|',
    'First day 5 mg|Ended. ',
    'Last day 5 mg|Ended. ',
  ]);
});

test('changes are listed by date, each with what changed', () => {
  const past = (order, rest) => ({ ...medication('A', rest), medicationId: 'A', order });
  const lists = {
    pastSchedules: [
      past(0, { dose: '', times: ['09:00'], until: morningOf(12) }),
      past(1, { since: morningOf(12), until: morningOf(14) }),
    ],
    medications: [
      medication('A', { dose: '2 mg', since: morningOf(15), active: false, until: morningOf(17) }),
      medication('B', { since: morningOf(13), active: false, paused: true, until: morningOf(16) }),
    ],
  };
  expect(changesIn(lists)).toEqual([
    '12 Jan 2027|A|no dose given → 5 mg; 09:00, every day → 08:00, every day',
    '13 Jan 2027|B|Added to the diary',
    '14 Jan 2027|A|Paused',
    '15 Jan 2027|A|Resumed; 5 mg → 2 mg',
    '16 Jan 2027|B|Paused',
    '17 Jan 2027|A|Stopped',
  ]);
});

test.each([
  ['taken', false],
  ['missed', true],
  ['pending', true],
])('with only a %s dose recorded, the report is empty: %s', (status, empty) => {
  const html = printed({ medications: [medication('A')], doseEvents: [answer('A', 12, status)] });
  expect(textOf(html).includes('No entries in this period')).toBe(empty);
});
