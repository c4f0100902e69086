import type { SleepKind } from '../domain/records/sleep';

export const SLEEP_KIND_NAMES: Record<SleepKind, string> = {
  night: 'Night',
  nap: 'Nap',
  sleepless: 'No sleep',
};
