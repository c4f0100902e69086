import type { ReactElement } from 'react';

import { SheetActions } from '../../components/forms/SheetActions';
import { NumberField } from '../../components/forms/Stepper';
import { openSheet, type Sheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { ROUGH_TOTAL } from '../../domain/records/records';
import { budgetOn, spoonsUsed } from '../../domain/spoons/spoons';
import type { DateKey } from '../../domain/time/days';
import { readWhole } from '../../domain/time/typed';
import { REMAINDER_SOURCES } from '../../hooks/useBalance';
import { useForm } from '../../hooks/useForm';
import { useMonths } from '../../hooks/useMonths';
import { setRoughTotal } from '../../store/dayNotes';
import { attempt } from '../../store/toast';
import { ROUGH_TOTAL_NAME } from '../../wording/dayTotals';

interface Props {
  sheet: Sheet;
  date: DateKey;
}

interface DayFigures {
  roughTotal: number | undefined;
  /** What the day's entries add up to. */
  listed: number;
  budget: number;
}

function RoughTotalForm({ sheet, date, day }: Props & { day: DayFigures }): ReactElement {
  const form = useForm(() => ({ spoons: `${day.roughTotal ?? (day.listed || day.budget)}` }));
  const clear = async (): Promise<void> => {
    if (await attempt(setRoughTotal(date, undefined), 'Rough total removed')) sheet.close();
  };
  const hint = day.listed
    ? `For the whole day. Its activities add up to ${day.listed}, and the larger figure counts.`
    : 'For the whole day. A guess is fine.';
  return (
    <>
      <NumberField
        label="Spoons used"
        hint={hint}
        {...ROUGH_TOTAL}
        {...form.field('spoons')}
        error={Object.values(form.errors)[0]}
      />
      <SheetActions
        sheet={sheet}
        form={form}
        onSave={() => setRoughTotal(date, readWhole(form.draft.spoons))}
      />
      {day.roughTotal !== undefined && (
        <Button look="link" label="Remove rough total" onPress={clear} />
      )}
    </>
  );
}

function RoughTotalSheet({ sheet, date }: Props): ReactElement | null {
  const isOnDate = (record: { date: DateKey }): boolean => record.date === date;
  const day = useMonths(REMAINDER_SOURCES, { from: date, to: date }, (diary) => ({
    roughTotal: diary.dayNotes.find(isOnDate)?.roughTotal,
    listed: spoonsUsed(diary.activityEntries.filter(isOnDate), undefined)?.used ?? 0,
    budget: budgetOn(diary, date),
  }));
  return day && <RoughTotalForm sheet={sheet} date={date} day={day} />;
}

export function editRoughTotal(date: DateKey): void {
  openSheet(ROUGH_TOTAL_NAME, (sheet) => <RoughTotalSheet sheet={sheet} date={date} />);
}
