import { useEffect } from 'react';

import type { ReportChoices } from '../../domain/records/settings';
import { fullDate } from '../../domain/time/dateText';
import { type DateRange, rangeEnding } from '../../domain/time/days';
import { requireDate, requireDateByToday } from '../../domain/time/typed';
import { type Form, useForm } from '../../hooks/useForm';
import { requireRangeInOrder, requireReportRange } from '../../report/request';
import { open } from '../../routes/routes';
import { createReport } from '../../store/reports';
import { keepReportChoices } from '../../store/settings';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { clearTicks, tickedKeys } from '../../store/writingTicks';

interface TypedRange {
  from: string;
  to: string;
}

/** Only `typed` sets the dates. The kept `range` is from an earlier visit, and is merely offered. */
type Draft = ReportChoices & { typed: TypedRange | null };

interface ReportForm extends Form<Draft> {
  dates: TypedRange;
  /** Null while the typed dates do not make a range that a report can cover. */
  range: DateRange | null;
  /** Changes a choice that is remembered. */
  choose(changes: Partial<ReportChoices>): void;
  typeDates(changes: Partial<TypedRange>): void;
  create(output: 'share' | 'print'): Promise<boolean>;
  openSpreadsheet(): Promise<boolean>;
}

export const asTyped = ({ from, to }: DateRange): TypedRange => ({
  from: fullDate(from),
  to: fullDate(to),
});

export function useReportForm(): ReportForm {
  const today = useDiary((state) => state.latestDate);
  const form = useForm<Draft>(() => ({
    ...useDiary.getState().diary.settings.report,
    typed: null,
  }));
  useEffect(() => clearTicks, []);
  const { draft } = form;
  const dates = draft.typed ?? asTyped(rangeEnding(today, draft.lastDays));

  const requireDates = ({ from, to }: TypedRange): DateRange => {
    const range = {
      from: requireDateByToday('from', from, today),
      to: requireDate('to', to, today),
    };
    requireRangeInOrder(range);
    return range;
  };
  const rangeIn = (typed: TypedRange): DateRange | null => {
    try {
      const range = requireDates(typed);
      requireReportRange(range);
      return range;
    } catch {
      return null;
    }
  };
  const choose = (changes: Partial<ReportChoices>): void => {
    form.set(changes);
    void attempt(keepReportChoices({ ...draft, ...changes }));
  };

  return {
    ...form,
    dates,
    range: rangeIn(dates),
    choose,
    typeDates(changes) {
      const typed = { ...dates, ...changes };
      const typedRange = rangeIn(typed);
      form.set({ typed });
      if (typedRange) choose({ range: typedRange });
    },
    create: (output) =>
      form.submit(async () => {
        const ticked = draft.firstPageOnly ? [] : tickedKeys('pdf');
        await createReport({ ...draft, range: requireDates(dates), ticked }, output);
      }),
    openSpreadsheet: () =>
      form.submit(async () => open('Spreadsheet', { range: requireDates(dates) })),
  };
}
