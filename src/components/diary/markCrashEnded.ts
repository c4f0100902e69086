import type { Crash } from '../../domain/records/records';
import { endCrash } from '../../store/entries';
import { attempt } from '../../store/toast';

export const markCrashEnded = (crash: Crash): Promise<boolean> =>
  attempt(endCrash(crash), 'Crash marked ended');
