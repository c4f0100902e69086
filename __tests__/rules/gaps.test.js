import { lostRecordsText } from '../../src/domain/gaps';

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
  ['other records', [{ collection: 'notKnown' }]],
])('each kind and month is named once: %s', (text, gaps) => {
  expect(lostRecordsText(gaps)).toBe(text);
});
