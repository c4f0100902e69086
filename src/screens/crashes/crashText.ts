import { crashDays } from '../../domain/crashes';
import type { DateKey } from '../../domain/days';
import type { Crash } from '../../domain/records';
import { daysText } from '../../report/sentences';

export const crashLengthText = (crash: Crash, today: DateKey): string =>
  crash.end ? daysText(crashDays(crash, today)) : 'Ongoing';
