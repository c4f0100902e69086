import type { ReportChoices } from '../../domain/records/settings';
import { fullDate } from '../../domain/time/dateText';
import type { DateRange } from '../../domain/time/days';
import { requireDate, requireDateByToday } from '../../domain/time/typed';
import { type Form, useForm } from '../../hooks/useForm';
import { useMonths } from '../../hooks/useMonths';
import { chosenRange, requireReportRange } from '../../report/request';
import { createReport, REPORT_SOURCES } from '../../store/reports';
import { keepReportChoices } from '../../store/settings';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';

interface TypedRange {
  from: string;
  to: string;
}

/** The private sections start unticked on every visit, and again after every report. */
const PRIVATE_OFF = { journal: false, notes: false };

type Draft = ReportChoices & typeof PRIVATE_OFF & { ticked: string[]; typed: TypedRange | null };

interface ReportForm extends Form<Draft> {
  dates: TypedRange;
  /** Null while the typed dates do not make a range that a report can cover. */
  range: DateRange | null;
  /** Changes a choice that is remembered. */
  choose(changes: Partial<ReportChoices>): void;
  typeDates(changes: Partial<TypedRange>): void;
  create(output: 'share' | 'print'): Promise<boolean>;
}

export function useReportForm(): ReportForm {
  const today = useDiary((state) => state.latestDate);
  const form = useForm<Draft>(() => ({
    ...useDiary.getState().diary.settings.report,
    ...PRIVATE_OFF,
    ticked: [],
    typed: null,
  }));
  const { draft } = form;
  const keptRange = chosenRange(draft, today);
  const dates = draft.typed ?? { from: fullDate(keptRange.from), to: fullDate(keptRange.to) };

  const requireRange = ({ from, to }: TypedRange): DateRange => {
    const range = {
      from: requireDateByToday('from', from, today),
      to: requireDate('to', to, today),
    };
    requireReportRange(range);
    return range;
  };
  const rangeIn = (typed: TypedRange): DateRange | null => {
    try {
      return requireRange(typed);
    } catch {
      return null;
    }
  };
  const choose = (changes: Partial<ReportChoices>): void => {
    form.set(changes);
    void attempt(keepReportChoices({ ...draft, ...changes }));
  };

  const range = rangeIn(dates);
  // Read while the choices are being made, so that Create PDF has less to wait for.
  useMonths(REPORT_SOURCES, range ?? { from: today, to: today }, () => null);

  return {
    ...form,
    dates,
    range,
    choose,
    typeDates(changes) {
      const typed = { ...dates, ...changes };
      const typedRange = rangeIn(typed);
      form.set({ typed });
      if (typedRange) choose({ range: typedRange });
    },
    create: (output) =>
      form.submit(async () => {
        await createReport({ ...draft, range: requireRange(dates) }, output);
        form.set(PRIVATE_OFF);
      }),
  };
}
