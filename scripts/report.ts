// Prints a backup file's report, or its figures, with the code that the app runs.
import { parseArgs } from 'node:util';

import { stamp } from '../src/domain/records/fields';
import type { Diary } from '../src/domain/records/records';
import { FIGURE_SECTIONS, READERS } from '../src/domain/records/settings';
import { dateAt } from '../src/domain/time/days';
import { requireDate } from '../src/domain/time/typed';
import { PAGE_MARGIN } from '../src/files/types';
import { reportHtml } from '../src/report/reportHtml';
import { requireReportRange } from '../src/report/request';
import { readBackup, sourceAt } from './backupFiles';
import { reportFigures } from './reportFigures';

const USAGE =
  'Usage: npm run -s report -- FILE... --from DATE --to DATE [--now ISO] ' +
  '[--format html|json] [--reader family|clinician] [--paper a4|letter]';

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
      paper: { type: 'string', default: 'a4' },
    },
  });
  const reader = READERS.find((known) => known === values.reader);
  const paper = (['a4', 'letter'] as const).find((known) => known === values.paper);
  if (
    !positionals.length ||
    !values.from ||
    !values.to ||
    !reader ||
    !paper ||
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
        firstPageOnly: false,
        ticked: [],
      },
      { now, timeText: (clock) => clock, paper, margin: PAGE_MARGIN },
    );
  for (const path of positionals) {
    try {
      const diary = await readBackup(sourceAt(path));
      console.log(
        values.format === 'json' ? JSON.stringify(reportFigures(diary, range, now)) : htmlOf(diary),
      );
    } catch (error) {
      return fail(error, `${path}: `);
    }
  }
}

main().catch(fail);
