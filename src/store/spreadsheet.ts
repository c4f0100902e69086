import type { Diary, Gap } from '../domain/records/records';
import { type DateRange, monthIn } from '../domain/time/days';
import type { OutgoingFile } from '../files/types';
import {
  courseRows,
  lossRows,
  SPREADSHEET_SOURCES,
  spreadsheetGaps,
  spreadsheetRows,
} from '../report/spreadsheetRows';
import { SPREADSHEET_HEAD, spreadsheetFileName, spreadsheetLines } from '../report/spreadsheetText';
import { withoutRepeats } from '../storage/readDocument';
import { diaryStore } from './diaryStore';
import { readMonthByMonth } from './monthByMonth';
import { sendFile, type SendOptions } from './sendFile';
import { tickedKeys } from './writingTicks';

/** False if the user called it off. */
export function exportSpreadsheet(range: DateRange, options: SendOptions): Promise<boolean> {
  const { latestDate: today, diary } = diaryStore.getState();
  const request = { range, ticked: new Set(tickedKeys('spreadsheet')) };
  const encoder = new TextEncoder();

  const fill = async (append: OutgoingFile['append']): Promise<Gap[]> => {
    const write = (text: string): void => {
      if (text) append(encoder.encode(text));
    };
    const courses = courseRows(diary, range, today);
    const writeMonth = (records: Diary, month: string | null): void => {
      const reached = courses.filter(({ date }) => month !== null && monthIn(date) <= month);
      write(
        spreadsheetLines(
          spreadsheetRows(records, request, today, courses.splice(0, reached.length)),
        ),
      );
    };
    write(SPREADSHEET_HEAD);
    const unread = await readMonthByMonth(
      SPREADSHEET_SOURCES,
      range,
      writeMonth,
      options.onProgress,
    );
    const lost = spreadsheetGaps(withoutRepeats('gaps', [...diary.gaps, ...unread]), range);
    write(spreadsheetLines([...courses, ...lossRows(lost)]));
    return lost;
  };
  return sendFile('spreadsheet', spreadsheetFileName(range, today), fill, options);
}
