import type { ReactElement } from 'react';

import { BudgetSheet } from '../../components/diary/BudgetSheet';
import { openSheet, type Sheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { dayBudgetOn } from '../../domain/spoons/lighterDays';
import type { DateKey } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';
import { resetBudget, setBudget } from '../../store/budgets';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { dayName } from '../../wording/dayTitles';

const SOURCES = ['dayBudgets'] as const;

function DayBudgetSheet({ sheet, date }: { sheet: Sheet; date: DateKey }): ReactElement | null {
  const today = useDiary((state) => state.today);
  const day = useMonths(SOURCES, { from: date, to: date }, (diary) => ({
    ...dayBudgetOn(diary, date),
    isOverridden: diary.dayBudgets.some((other) => other.date === date),
  }));
  if (!day) return null;
  const reset = async (): Promise<void> => {
    if (await attempt(resetBudget(date))) sheet.close();
  };
  return (
    <BudgetSheet
      sheet={sheet}
      budget={day.budget}
      hint={date === today ? 'For today only.' : `${dayName(date, today)} only.`}
      onSave={(budget) => setBudget(date, budget)}
    >
      {day.isOverridden && <Button look="link" label={`Reset to ${day.usual}`} onPress={reset} />}
    </BudgetSheet>
  );
}

export function editBudget(date: DateKey): void {
  const title = date === useDiary.getState().today ? "Today's budget" : "This day's budget";
  openSheet(title, (sheet) => <DayBudgetSheet sheet={sheet} date={date} />);
}
