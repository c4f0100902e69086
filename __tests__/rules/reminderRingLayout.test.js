import { layOutRings } from '../../src/domain/reminders/ringLayout';
import { ringReminders } from '../../src/domain/reminders/ringReminders';
import { EVERY_WEEKDAY } from '../../src/domain/time/days';
import { at } from '../support/diaries';

/** A daily 08:00 dose, with Monday's taken early. */
const RINGS = EVERY_WEEKDAY.map((weekday) => {
  const date = `2027-01-${`${weekday + 3}`.padStart(2, '0')}`;
  const isWrong = weekday === 1;
  const doses = isWrong ? [] : [{ key: `A/s/${date}` }];
  const ring = { time: '08:00', slots: ['A/s'], names: '', except: [] };
  return { ...ring, weekday, date, at: at(`${date} 08:00`), doses, isWrong };
});

test.each([
  [{ available: 9, wantedLater: 0 }, 1],
  [{ available: 10, wantedLater: 0 }, 6 + 4],
  [{ available: 10, wantedLater: 30 }, 6 + 4],
  [{ available: 42, wantedLater: 30 }, 6 + 6],
  [{ available: 400, wantedLater: 30 }, 6 + 12],
])('silencing comes before later one-offs, and they before extra weeks: %j', (places, count) => {
  const layout = layOutRings([RINGS], places, []);
  expect(ringReminders(layout, {}, at('2027-01-04 07:00'))).toHaveLength(count);
});
