import * as fc from 'fast-check';

import { nightToOffer } from '../../src/domain/records/lastNight';
import { at, SEEDED, sleep, stamp } from '../support/diaries';

const DATE = '2027-01-06';
const night = (bedtime, wake) => ({ bedtime: stamp(bedtime), wake: stamp(wake) });
const offerAt = (clock, sleeps) => nightToOffer(sleeps, DATE, at(`${DATE} ${clock}`));

const USUAL = sleep('2027-01-04 22:30', '2027-01-05 07:15');

test.each([
  ['an older night', sleep('2027-01-03 21:00', '2027-01-04 11:00')],
  ['a shorter sleep that morning', sleep('2027-01-05 08:00', '2027-01-05 09:30')],
  ["today's nap", sleep('2027-01-06 10:00', '2027-01-06 11:00')],
  ['a later night', sleep('2027-01-06 23:45', '2027-01-07 09:00')],
])("the previous night's times are offered, and not those of %s", (_name, other) => {
  expect(offerAt('12:00', [other, USUAL])).toEqual(night('2027-01-05 22:30', '2027-01-06 07:15'));
});

test.each([
  ['no earlier night', []],
  ['only a sleepless one', [sleep('2027-01-05 06:00', '2027-01-05 06:00')]],
  ['one of 17 hours', [sleep('2027-01-04 18:00', '2027-01-05 11:00')]],
])('23:00 to 08:00 is offered after %s', (_name, sleeps) => {
  expect(offerAt('12:00', sleeps)).toEqual(night('2027-01-05 23:00', '2027-01-06 08:00'));
});

test('a night that is logged is not offered again', () => {
  expect(offerAt('12:00', [sleep('2027-01-06 01:00', '2027-01-06 05:00')])).toBeNull();
});

test('someone up within three hours of their usual time is taken to have just woken', () => {
  expect(offerAt('04:15', [USUAL])).toEqual(night('2027-01-05 22:30', '2027-01-06 04:15'));
  expect(offerAt('04:14', [USUAL])).toBeNull();
});

test('an offered night has some length, and is over', () => {
  const twoDigits = (max) => fc.nat({ max }).map((number) => `${number}`.padStart(2, '0'));
  const clock = fc.tuple(twoDigits(23), twoDigits(59)).map((parts) => parts.join(':'));

  fc.assert(
    fc.property(clock, clock, clock, (bedtime, wake, now) => {
      const bedDate = bedtime > wake ? '2027-01-04' : '2027-01-05';
      const offer = offerAt(now, [sleep(`${bedDate} ${bedtime}`, `2027-01-05 ${wake}`)]);
      fc.pre(offer !== null);
      expect(Date.parse(offer.bedtime)).toBeLessThan(Date.parse(offer.wake));
      expect(Date.parse(offer.wake)).toBeLessThanOrEqual(at(`${DATE} ${now}`));
      expect(offer.wake.slice(0, 10)).toBe(DATE);
    }),
    SEEDED,
  );
});

describe('on the night that the clocks skip 01:00 to 02:00', () => {
  afterEach(() => setTimeZone());

  test.each([
    ['01:00', '02:00'],
    ['01:30', '02:15'],
  ])('a sleep from %s to %s has no room, so 23:00 to 08:00 is offered', (bedtime, wake) => {
    setTimeZone('Europe/London');
    const sleeps = [sleep(`2027-03-27 ${bedtime}`, `2027-03-27 ${wake}`)];
    expect(nightToOffer(sleeps, '2027-03-28', at('2027-03-28 12:00'))).toEqual(
      night('2027-03-27 23:00', '2027-03-28 08:00'),
    );
  });
});
