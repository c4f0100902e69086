// Random edit histories, with the doses and adherence that the first release gave for them.
import { readFileSync } from 'node:fs';

import { adherenceOf } from '../../src/domain/medications/adherence';
import { dosesIn, isOpen } from '../../src/domain/medications/doses';
import { medicationEdits } from '../../src/domain/medications/medications';
import { EVERY_WEEKDAY } from '../../src/domain/time/days';
import { at, diaryWith, edited, medicationDraft, stamp } from '../support/diaries';

// The histories were recorded in London time.
beforeAll(() => setTimeZone('Europe/London'));
afterAll(() => setTimeZone());

const HISTORIES = JSON.parse(
  readFileSync('__tests__/fixtures/format-1/editHistories.json', 'utf8'),
);
const textOf = ({ date, time, slot, name, dose, status }) =>
  [date, time, slot, name, dose, status].join(' ');

test.each(HISTORIES)(
  'format 1 edits from $range.from keep every dose and the adherence',
  ({ diary, range, now, doses, adherence }) => {
    const moment = Date.parse(now);
    const replayed = dosesIn(diary, range, moment);
    expect(replayed.map(textOf)).toEqual(doses);
    expect(adherenceOf(replayed)).toEqual(adherence);

    const draft = medicationDraft('A', ['23:45'], { dose: '1 mg' }, diary.medications[0]);
    const history = (version) => dosesIn(version, range, moment).filter((dose) => !isOpen(dose));
    expect(history(edited(diary, medicationEdits(diary, draft, moment)))).toEqual(history(diary));
  },
);

test.each([
  [
    'keeps the old time when the new one has passed',
    '15:00',
    ['09:00', '20:00'],
    ['16:00 B', '20:00 B'],
  ],
  [
    'moves a dose whose new time is still ahead',
    '15:00',
    ['17:00', '20:00'],
    ['17:00 B', '20:00 B'],
  ],
  [
    'leaves a dose due at that moment as it was',
    '16:00',
    ['17:00', '20:00'],
    ['16:00 A', '20:00 B'],
  ],
])('a format 1 edit %s', (_, clock, times, expected) => {
  const edit = stamp(`2027-01-05 ${clock}`);
  const shared = { dose: '', slots: ['a', 'b'], weekdays: EVERY_WEEKDAY };
  const diary = diaryWith({
    medications: [{ ...shared, id: 'A', name: 'B', times, since: edit, active: true }],
    pastSchedules: [
      {
        ...shared,
        medicationId: 'A',
        name: 'A',
        times: ['16:00', '20:00'],
        since: stamp('2027-01-01 07:00'),
        until: edit,
        order: 0,
      },
    ],
  });
  const doses = dosesIn(diary, { from: '2027-01-05', to: '2027-01-05' }, at('2027-02-01 00:00'));
  expect(doses.map(({ time, name }) => `${time} ${name}`)).toEqual(expected);
});
