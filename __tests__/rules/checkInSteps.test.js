import { dosesIn } from '../../src/domain/medications/doses';
import { checkInSteps, dosesToAsk } from '../../src/domain/records/checkIn';
import { at, diaryWith, sleep, withAnswer, withMedication } from '../support/diaries';

describe('the steps', () => {
  const NOTHING_ELSE = { night: null, doses: [] };
  const PULSE = [{ id: 'pulse' }];
  const kindsOf = (...asked) => checkInSteps(...asked).map(({ kind }) => kind);

  test('leave out symptoms that are hidden or were not chosen', () => {
    const types = [{ id: 'a', hidden: true }, { id: 'b' }, { id: 'c', notInCheckIn: true }];
    expect(checkInSteps(types, NOTHING_ELSE, {}).map(({ type }) => type.id)).toEqual(['b']);
  });

  test('end with the night and then the doses', () => {
    const left = { night: sleep('2027-01-04 23:00', '2027-01-05 08:00'), doses: [{ key: 'A' }] };
    expect(kindsOf(PULSE, left, {})).toEqual(['symptom', 'sleep', 'doses']);
  });

  test('ask for a standing heart rate after a lying one, and keep the step once it is answered', () => {
    const [first] = checkInSteps(PULSE, NOTHING_ELSE, {});
    const lying = { [first.key]: { value: 60, posture: 'lying' } };
    const sitting = { [first.key]: { value: 60, posture: 'sitting' } };
    const [, second] = checkInSteps(PULSE, NOTHING_ELSE, lying);

    expect(second.kind).toBe('standing');
    expect(kindsOf(PULSE, NOTHING_ELSE, sitting)).toEqual(['symptom']);
    const corrected = { ...sitting, [second.key]: { value: 95, posture: 'standing' } };
    expect(kindsOf(PULSE, NOTHING_ELSE, corrected)).toEqual(['symptom', 'standing']);
  });
});

describe('the doses asked about, of a medication at 08:00 and 22:00', () => {
  const twice = () => withMedication(diaryWith(), '2027-01-04 07:00', ['08:00', '22:00']);

  function askedAbout(diary, date, time, dayStartsAt = '00:00') {
    const doses = dosesIn(diary, { from: '2027-01-04', to: '2027-01-06' }, at(time));
    const asked = dosesToAsk(doses, date, at(time), dayStartsAt);
    return asked.map((dose) => `${dose.date.slice(-2)} ${dose.time}`);
  }

  test.each([
    ['2027-01-05', '2027-01-05 09:00', '00:00', ['04 22:00', '05 08:00']],
    ['2027-01-05', '2027-01-05 10:00', '00:00', ['05 08:00']],
    ['2027-01-04', '2027-01-05 09:00', '00:00', ['04 08:00', '04 22:00']],
    ['2027-01-04', '2027-01-05 21:00', '10:00', ['04 22:00', '05 08:00']],
  ])('for %s, at %s, with days starting at %s', (date, time, dayStartsAt, doses) => {
    expect(askedAbout(twice(), date, time, dayStartsAt)).toEqual(doses);
  });

  test('leave out one that has an answer', () => {
    const diary = withAnswer(twice(), '2027-01-05 08:05', 'A/08:00/2027-01-05');
    expect(askedAbout(diary, '2027-01-05', '2027-01-05 09:00')).toEqual(['04 22:00']);
  });
});
