import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetActions } from '../../components/forms/SheetActions';
import { NumberField } from '../../components/forms/Stepper';
import { openSheet, type Sheet } from '../../components/overlays/sheets';
import { Helper } from '../../components/ui/Input';
import { Tick } from '../../components/ui/Toggle';
import { toggled } from '../../domain/lists';
import {
  type DayBudget,
  dayBudgetOn,
  daysEitherSide,
  daysToOffer,
  FEWER,
  isLighter,
  loweredBudget,
  startingFewer,
} from '../../domain/spoons/lighterDays';
import type { DateKey } from '../../domain/time/days';
import { readWhole } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import { useMonths } from '../../hooks/useMonths';
import { keepLighter } from '../../store/budgets';
import { showToast } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { space } from '../../theme/tokens';
import { dayName } from '../../wording/dayTitles';
import { budgetText } from '../../wording/dayTotals';
import { daysText } from '../../wording/units';

const SOURCES = ['dayBudgets'] as const;

interface Props {
  sheet: Sheet;
  date: DateKey;
  today: DateKey;
}

interface FormProps extends Props {
  budgetOf: (date: DateKey) => DayBudget;
}

function LighterDaysForm({ sheet, date, today, budgetOf }: FormProps): ReactElement {
  const form = useForm(() => ({
    // A day that is lighter already starts unticked, so that a second visit cannot lower it again.
    dates: daysEitherSide(date, today).filter((day) => !isLighter(budgetOf(day))),
    fewer: `${startingFewer(budgetOf(date).usual)}`,
  }));
  const { dates } = form.draft;
  const { dates: datesError, ...amountErrors } = form.errors;
  const fewer = readWhole(form.draft.fewer);

  const outcomeOn = (day: DateKey): string => {
    const { budget } = budgetOf(day);
    const lowered = loweredBudget(budget, fewer);
    const changes = dates.includes(day) && lowered < budget;
    return changes ? `Budget ${budget} becomes ${lowered}` : budgetText(budgetOf(day));
  };
  const save = async (): Promise<void> => {
    const undo = await keepLighter(dates, fewer);
    if (undo.length) showToast(`Budget lowered on ${daysText(undo.length)}`, { undo });
    else showToast('Those budgets are as low as they go.');
  };

  return (
    <>
      <View style={styles.days}>
        {daysToOffer(date, today).map((day) => (
          <Tick
            key={day}
            title={dayName(day, today)}
            detail={outcomeOn(day)}
            value={dates.includes(day)}
            onChange={() => form.set({ dates: toggled(dates, day) })}
          />
        ))}
      </View>
      {datesError && <Helper type="error">{datesError}</Helper>}
      <NumberField
        label="Spoons fewer each day"
        {...FEWER}
        {...form.field('fewer')}
        error={Object.values(amountErrors)[0]}
      />
      <SheetActions sheet={sheet} form={form} onSave={save} />
    </>
  );
}

function LighterDaysSheet(props: Props): ReactElement | null {
  const dates = [props.date, ...daysToOffer(props.date, props.today)].sort();
  const range = { from: dates[0] ?? props.date, to: dates.at(-1) ?? props.date };
  const diary = useMonths(SOURCES, range, (loaded) => loaded);
  return diary && <LighterDaysForm {...props} budgetOf={(day) => dayBudgetOn(diary, day)} />;
}

export function offerLighterDays(date: DateKey): void {
  const { today } = useDiary.getState();
  openSheet('Lighter days', (sheet) => (
    <LighterDaysSheet sheet={sheet} date={date} today={today} />
  ));
}

const styles = StyleSheet.create({ days: { marginHorizontal: -space.lg } });
