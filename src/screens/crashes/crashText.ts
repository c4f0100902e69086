import { crashDays } from '../../domain/records/crashes';
import type { Crash } from '../../domain/records/records';
import type { DateKey } from '../../domain/time/days';
import { daysText } from '../../wording/units';

export const crashLengthText = (crash: Crash, today: DateKey): string =>
  crash.end ? daysText(crashDays(crash, today)) : 'Ongoing';
