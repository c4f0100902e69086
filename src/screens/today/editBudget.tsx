import type { ReactElement } from 'react';

import { BudgetSheet } from '../../components/diary/BudgetSheet';
import { openSheet, type Sheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { budgetOn, defaultBudgetOn } from '../../domain/spoons/spoons';
import { useMonths } from '../../hooks/useMonths';
import { resetTodaysBudget, setTodaysBudget } from '../../store/spoons';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';

const SOURCES = ['dayBudgets'] as const;

function TodaysBudgetSheet({ sheet }: { sheet: Sheet }): ReactElement | null {
  const today = useDiary((state) => state.today);
  const budgets = useMonths(SOURCES, { from: today, to: today }, (diary) => ({
    forToday: budgetOn(diary, today),
    usual: defaultBudgetOn(diary, today),
    isOverridden: diary.dayBudgets.some(({ date }) => date === today),
  }));
  if (!budgets) return null;
  const reset = async (): Promise<void> => {
    if (await attempt(resetTodaysBudget())) sheet.close();
  };
  return (
    <BudgetSheet
      sheet={sheet}
      budget={budgets.forToday}
      hint="For today only."
      onSave={setTodaysBudget}
    >
      {budgets.isOverridden && (
        <Button look="link" label={`Reset to ${budgets.usual}`} onPress={reset} />
      )}
    </BudgetSheet>
  );
}

export function editTodaysBudget(): void {
  openSheet("Today's budget", (sheet) => <TodaysBudgetSheet sheet={sheet} />);
}
