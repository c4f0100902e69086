// Rows as CSV that Excel and LibreOffice open as it was meant.
import Papa from 'papaparse';

import type { DateRange } from '../domain/time/days';
import { isWholeDiary, type SpreadsheetRow } from './spreadsheetRows';

const COLUMNS = ['date', 'time', 'kind', 'name', 'value', 'unit', 'note', 'detail'] as const;
const NEWLINE = '\r\n';
/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's own pattern misses text of several lines, a sign after blanks, and full-width signs. */
const LIKE_A_FORMULA = /^[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]*[=+\-@＝＋－＠]/;

export const SPREADSHEET_HEAD = BYTE_ORDER_MARK + COLUMNS.join(',') + NEWLINE;

export function spreadsheetLines(rows: readonly SpreadsheetRow[]): string {
  if (!rows.length) return '';
  const cells = rows.map((row) => COLUMNS.map((column) => row[column]));
  const lines = Papa.unparse(cells, {
    newline: NEWLINE,
    escapeFormulae: LIKE_A_FORMULA,
    // LibreOffice offers to split at semicolons and tabs too.
    quotes: (cell: unknown) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return lines + NEWLINE;
}

export const spreadsheetFileName = (range: DateRange, today: string): string =>
  isWholeDiary(range)
    ? `Fatigue diary up to ${today}.csv`
    : `Fatigue diary ${range.from} to ${range.to}.csv`;
