// Prints a backup file's report, or its figures, with the code that the app runs.
import { parseArgs } from 'node:util';

import { afterOverBudget } from '../src/domain/insights/afterOverBudget';
import { crashFigures } from '../src/domain/insights/crashPattern';
import { heartRateRise } from '../src/domain/insights/heartRate';
import { periodOf } from '../src/domain/insights/period';
import { symptomFigures } from '../src/domain/insights/symptoms';
import { adherenceOf } from '../src/domain/medications/adherence';
import { dosesIn } from '../src/domain/medications/doses';
import { stamp } from '../src/domain/records/fields';
import type { Diary } from '../src/domain/records/records';
import { FIGURE_SECTIONS, READERS } from '../src/domain/records/settings';
import { latestDate } from '../src/domain/time/currentDay';
import { dateAt, type DateRange } from '../src/domain/time/days';
import { requireDate } from '../src/domain/time/typed';
import { PAGE_MARGIN } from '../src/files/types';
import { reportHtml } from '../src/report/reportHtml';
import { requireReportRange } from '../src/report/request';
import { readBackup, sourceAt } from './backupFiles';

const USAGE =
  'Usage: npm run -s report -- FILE... --from DATE --to DATE [--now ISO] ' +
  '[--format html|json] [--reader family|clinician]';

function figures(diary: Diary, range: DateRange, now: number): object {
  const period = periodOf(diary, range, latestDate(diary, now));
  const { started, daysInCrash } = crashFigures(period);
  return {
    days: period.days.map(({ date, budget, used, fatigue }) => ({ date, budget, used, fatigue })),
    symptoms: symptomFigures(diary, period.days).map(({ type, average, max, daysRated }) => ({
      name: type.name,
      average: average === null ? null : Math.round(average * 100) / 100,
      max,
      daysRated,
    })),
    crashes: { started, daysInCrash },
    sleep: period.days.flatMap(({ date, sleepMinutes: minutes }) =>
      minutes === null ? [] : [{ date, minutes }],
    ),
    heartRateRise: heartRateRise(diary, period.days),
    adherence: adherenceOf(dosesIn(diary, range, now)),
    afterOverBudget: afterOverBudget(diary, range.to).state,
  };
}

function fail(error: unknown, prefix = ''): void {
  console.error(prefix + (error instanceof Error ? error.message : String(error)));
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      from: { type: 'string' },
      to: { type: 'string' },
      now: { type: 'string' },
      format: { type: 'string', default: 'html' },
      reader: { type: 'string', default: 'family' },
    },
  });
  const reader = READERS.find((known) => known === values.reader);
  if (
    !positionals.length ||
    !values.from ||
    !values.to ||
    !reader ||
    !['html', 'json'].includes(values.format)
  ) {
    throw new Error(USAGE);
  }
  if (values.now && !stamp.safeParse(values.now).success) {
    throw new Error('Give --now as a time with its offset, like 2027-01-06T08:00:00+00:00.');
  }
  const now = values.now ? Date.parse(values.now) : Date.now();
  const range = {
    from: requireDate('from', values.from, dateAt(now)),
    to: requireDate('to', values.to, dateAt(now)),
  };
  requireReportRange(range);

  const htmlOf = (diary: Diary): string =>
    reportHtml(
      diary,
      {
        ...diary.settings.report,
        range,
        reader,
        sections: [...FIGURE_SECTIONS],
        journal: false,
        leftOut: [],
        notes: false,
      },
      { now, timeText: (clock) => clock, paper: 'a4', margin: PAGE_MARGIN },
    );
  for (const path of positionals) {
    try {
      const diary = await readBackup(sourceAt(path));
      console.log(
        values.format === 'json' ? JSON.stringify(figures(diary, range, now)) : htmlOf(diary),
      );
    } catch (error) {
      return fail(error, `${path}: `);
    }
  }
}

main().catch(fail);
