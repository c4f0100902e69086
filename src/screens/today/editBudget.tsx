import { BudgetSheet } from '../../components/diary/BudgetSheet';
import { openSheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { budgetOn, defaultBudgetOn } from '../../domain/spoons/spoons';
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
