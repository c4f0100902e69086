// Step 4: what the spare places are spent on. One ring of a repeating reminder cannot be cancelled,
// so to silence it, its clock time rings weekly on the other days and by one-offs on this one.
import { distinct, sum } from '../lists';
import { type Clock, EVERY_WEEKDAY } from '../time/days';
import type { Ring } from './rings';

/** Four weekly one-offs keep a weekday ringing for 34 days. More are added while there is room. */
const STAND_IN_WEEKS = { least: 4, most: 12 };

export interface RingLayout {
  /** The rings that share each repeating reminder: one, or all seven of a clock time. */
  repeating: Ring[][];
  silenced: Ring[];
  standInWeeks: number;
}

export interface Places {
  /** What the rings may take up. */
  available: number;
  /** Of those, how many later one-offs would like. They come before extra stand-in weeks. */
  wantedLater: number;
}

/** Silences wrong rings, soonest first; then lets names differ by day; then keeps `stayWeekly` so. */
export function layOutRings(
  ringsByTime: readonly Ring[][],
  { available, wantedLater }: Places,
  stayWeekly: readonly Clock[],
): RingLayout {
  const split = new Set(ringsByTime.filter((rings) => rings.length < EVERY_WEEKDAY.length));
  let spare = available - sum(ringsByTime.map((rings) => (split.has(rings) ? rings.length : 1)));

  /** Gives each weekday of a clock time its own reminder. False if there is no room for that. */
  function splitByWeekday(rings: Ring[], extraPlaces = 0): boolean {
    const needed = extraPlaces + (split.has(rings) ? 0 : rings.length - 1);
    if (needed > spare) return false;
    spare -= needed;
    split.add(rings);
    return true;
  }

  const wrong = ringsByTime
    .flatMap((rings) => rings.filter(({ isWrong }) => isWrong).map((ring) => ({ ring, rings })))
    .sort((a, b) => a.ring.at - b.ring.at);
  const silenced: Ring[] = [];
  for (const { ring, rings } of wrong) {
    const extraPlaces = STAND_IN_WEEKS.least - (ring.doses.length ? 0 : 1);
    if (splitByWeekday(rings, extraPlaces)) silenced.push(ring);
  }
  for (const rings of ringsByTime)
    if (distinct(rings.map(({ names }) => names)).length > 1) splitByWeekday(rings);
  for (const rings of ringsByTime)
    if (rings.some(({ time }) => stayWeekly.includes(time))) splitByWeekday(rings);

  const extraWeeks = Math.floor(Math.max(0, spare - wantedLater) / (silenced.length || 1));
  return {
    repeating: ringsByTime.flatMap((rings) =>
      split.has(rings)
        ? rings.filter((ring) => !silenced.includes(ring)).map((ring) => [ring])
        : [rings],
    ),
    silenced,
    standInWeeks: Math.min(STAND_IN_WEEKS.most, STAND_IN_WEEKS.least + extraWeeks),
  };
}
