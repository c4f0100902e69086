import * as fc from 'fast-check';

import { formOutlook, namesakeOf } from '../../src/domain/medications/formOutlook';
import { medicationEdits } from '../../src/domain/medications/medications';
import { doseOn } from '../../src/domain/medications/schedule';
import {
  blankMedication,
  readMedication,
  typedMedication,
} from '../../src/domain/medications/typedMedication';
import { shiftDate } from '../../src/domain/time/days';
import { at, diaryWith, edited, refusalOf, SEEDED, withMedication } from '../support/diaries';

const TODAY = '2027-01-04';
const asIs = (clock) => clock;
const typed = (changes) => ({ ...blankMedication(TODAY, asIs), name: 'A', ...changes });
const read = (changes) => readMedication(typed(changes), TODAY, false);

test('three times a day for 7 days from 4 January is 21 doses, ending on the 10th', () => {
  const times = ['08:00', '13:00', '20:00'].map((text) => ({ slot: text, text }));
  const course = typed({ times, hasDates: true, ending: 'afterDays', courseDays: '7' });
  expect(formOutlook(diaryWith(), course, at('2027-01-04 07:00'), false)).toMatchObject({
    lastDate: '2027-01-10',
    dosesLeft: 21,
    earlierToday: [],
  });
});

test('fields that the pattern hides are not saved, however they were left', () => {
  const hidden = { interval: 'x', daysOn: 'x', firstDate: 'x', gapHours: 'x', weekdays: [2] };
  const draft = read(hidden);
  expect([draft.cycle, draft.firstDate, draft.gapMinutes]).toEqual(Array(3).fill(undefined));
  expect(draft.weekdays).toHaveLength(7);
});

test.each([
  ['4', 240],
  ['4,5 hours', 270],
  ['.5', 30],
  ['۶', 360],
  [' ', undefined],
])('a gap of "%s" is %s minutes', (gapHours, minutes) => {
  expect(read({ pattern: 'asNeeded', gapHours }).gapMinutes).toBe(minutes);
});

test.each(['0', '-4', '4-6', '4:30', '169', 'h'])('a gap of "%s" is refused', (gapHours) => {
  expect(refusalOf(() => read({ pattern: 'asNeeded', gapHours }))).toHaveProperty('gapHours');
});

test('each part that cannot be read has its own message', () => {
  const doseChanges = [{ key: 'k', from: '1 Jan', dose: '1 mg' }];
  const errors = refusalOf(() =>
    read({ pattern: 'interval', interval: '1', firstDate: 'soon', doseChanges }),
  );
  expect(Object.keys(errors)).toEqual(['interval', 'firstDate', 'doseChanges.0.from']);
});

test("midway through a taper the form holds today's dose, and editing it keeps the steps to come", () => {
  const doseChanges = [
    { from: '2027-03-04', dose: '15 mg' },
    { from: '2027-03-11', dose: '10 mg' },
  ];
  const diary = withMedication(diaryWith(), '2027-03-01 07:00', ['08:00'], { doseChanges });
  const form = typedMedication(diary.medications[0], '2027-03-05', asIs);
  expect(form.dose).toBe('15 mg');
  const draft = readMedication({ ...form, dose: '12 mg' }, '2027-03-05', false);
  expect(['2027-03-05', '2027-03-11'].map((date) => doseOn(draft, date))).toEqual([
    '12 mg',
    '10 mg',
  ]);
});

test('opening any medication and saving it untouched changes nothing', () => {
  const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
  const date = (min, max) => fc.integer({ min, max }).map((days) => shiftDate(TODAY, days));
  const count = fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 365 }));
  const doseChanges = fc.uniqueArray(
    fc.record({ from: date(-5, 20), dose: fc.constantFrom('1 mg', '2 mg') }),
    { selector: ({ from }) => from },
  );
  const lastDate = maybe(date(10, 800));
  const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
  const cycle = fc.record({ on: count, off: count });
  const regimen = fc.oneof(
    fc.record({ weekdays, firstDate: maybe(date(-9, 9)), lastDate, doseChanges }),
    fc.record({ cycle, firstDate: date(-9, 9), lastDate, doseChanges }),
    fc.record({ gapMinutes: fc.integer({ min: 1, max: 10_080 }), doseChanges }),
  );
  const facts = ({ doseChanges: changes = [], ...rest }) => ({
    ...rest,
    changes: changes.map(({ from, dose }) => from + dose).sort(),
  });
  fc.assert(
    fc.property(regimen, (fields) => {
      const times = fields.gapMinutes ? [] : ['08:00'];
      const diary = withMedication(diaryWith(), '2027-01-04 07:00', times, fields);
      const form = typedMedication(diary.medications[0], '2027-01-09', asIs);
      const draft = readMedication(form, '2027-01-09', false);
      const after = edited(diary, medicationEdits(diary, draft, at('2027-01-09 12:00')));
      expect(after.pastSchedules).toEqual([]);
      expect(facts(after.medications[0])).toEqual(facts(diary.medications[0]));
    }),
    SEEDED,
  );
});

test('a name is asked about only when it is newly shared with a current medication', () => {
  const listed = (changes) =>
    withMedication(diaryWith(), '2027-01-01 07:00', ['08:00'], { name: 'Mélatonin', ...changes })
      .medications;
  const draft = read({ name: ' melatonin' });
  expect(namesakeOf(listed(), draft, TODAY).id).toBe('A');
  expect(namesakeOf(listed({ state: 'paused' }), draft, TODAY).id).toBe('A');
  expect(namesakeOf(listed({ state: 'stopped' }), draft, TODAY)).toBeNull();
  expect(namesakeOf(listed({ lastDate: '2027-01-03' }), draft, TODAY)).toBeNull();
  expect(
    namesakeOf([...listed({ id: 'B' }), ...listed()], { ...draft, id: 'A' }, TODAY),
  ).toBeNull();
});
