import { BudgetSheet } from '../../components/BudgetSheet';
import { Button } from '../../components/Button';
import { openSheet } from '../../components/sheets';
import { budgetOn, defaultBudgetOn } from '../../domain/spoons';
import { useDiary } from '../../store/diaryStore';
import { resetTodaysBudget, setTodaysBudget } from '../../store/spoons';
import { attempt } from '../../store/toast';

export function editTodaysBudget(): void {
  const { diary, today } = useDiary.getState();
  openSheet("Today's budget", (sheet) => (
    <BudgetSheet
      sheet={sheet}
      budget={budgetOn(diary, today)}
      hint="For today only."
      onSave={setTodaysBudget}
    >
      {diary.dayBudgets.some(({ date }) => date === today) && (
        <Button
          look="link"
          label={`Reset to ${defaultBudgetOn(diary, today)}`}
          onPress={async () => (await attempt(resetTodaysBudget())) && sheet.close()}
        />
      )}
    </BudgetSheet>
  ));
}
