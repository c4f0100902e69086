// Prints a backup file's report, its figures or its spreadsheet, with the code that the app runs.
import { parseArgs } from 'node:util';

import { stamp } from '../src/domain/records/fields';
import type { Diary } from '../src/domain/records/records';
import { FIGURE_SECTIONS, READERS } from '../src/domain/records/settings';
import { latestDate } from '../src/domain/time/currentDay';
import { dateAt } from '../src/domain/time/days';
import { requireDate } from '../src/domain/time/typed';
import { PAGE_MARGIN } from '../src/files/types';
import { reportHtml } from '../src/report/reportHtml';
import { requireRangeInOrder, requireReportRange } from '../src/report/request';
import { lossRows, spreadsheetGaps, spreadsheetRows } from '../src/report/spreadsheetRows';
import { SPREADSHEET_HEAD, spreadsheetLines } from '../src/report/spreadsheetText';
import { readBackup, sourceAt } from './backupFiles';
import { reportFigures } from './reportFigures';

const USAGE =
  'Usage: npm run -s report -- FILE... --from DATE --to DATE [--now ISO] ' +
  '[--format html|json|csv] [--reader family|clinician] [--paper a4|letter]';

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
    !['html', 'json', 'csv'].includes(values.format)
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
  if (values.format === 'csv') requireRangeInOrder(range);
  else requireReportRange(range);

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
  const csvOf = (diary: Diary): string =>
    spreadsheetLines([
      ...spreadsheetRows(diary, { range, ticked: new Set() }, latestDate(diary, now)),
      ...lossRows(spreadsheetGaps(diary.gaps, range)),
    ]);
  for (const [index, path] of positionals.entries()) {
    try {
      const diary = await readBackup(sourceAt(path));
      if (values.format === 'csv') {
        process.stdout.write((index ? '' : SPREADSHEET_HEAD) + csvOf(diary));
        continue;
      }
      console.log(
        values.format === 'json' ? JSON.stringify(reportFigures(diary, range, now)) : htmlOf(diary),
      );
    } catch (error) {
      return fail(error, `${path}: `);
    }
  }
}

main().catch(fail);
