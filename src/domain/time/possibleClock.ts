import { Failure } from '../failures';

/** A phone whose battery ran flat can wake in 1970 or 2000. Records end with 2099. */
const POSSIBLE_YEARS = { first: 2020, last: 2099 };

export function requirePossibleClock(now: number): void {
  const year = new Date(now).getFullYear();
  if (year >= POSSIBLE_YEARS.first && year <= POSSIBLE_YEARS.last) return;
  throw new Failure(
    `The phone's clock says that it is ${year}. Correct its date and time, then try again.`,
  );
}
