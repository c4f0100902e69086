import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fullDate } from '../../domain/time/dateText';
import { type DateKey, shiftDate } from '../../domain/time/days';
import { datesMeantBy, onlyDateIn } from '../../domain/time/typed';
import { space } from '../../theme/tokens';
import { dateReading } from '../../wording/readings';
import { openSheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import type { FieldProps } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { Reading } from './Reading';
import { Stepper } from './Stepper';

interface Props extends FieldProps {
  value: string;
  today: DateKey;
  /** Otherwise the buttons and the calendar stop at today. */
  allowsFuture?: boolean;
  onChange: (text: string) => void;
}

/** A date that can be typed, stepped or picked. It says how it reads the text. */
export function DateField({ today, allowsFuture, ...props }: Props): ReactElement {
  const { label, value, error, onChange } = props;
  const latest = allowsFuture ? undefined : today;
  const allowed = (date: DateKey): DateKey => (latest && date > latest ? latest : date);
  const shown = onlyDateIn(value, today) ?? today;
  const step = (direction: number): void =>
    onChange(fullDate(allowed(shiftDate(shown, direction))));
  const pick = (): unknown =>
    openSheet(label, (sheet) => (
      <>
        <MonthCalendar
          value={allowed(shown)}
          today={today}
          latest={latest}
          onPick={(date) => {
            onChange(fullDate(date));
            sheet.close();
          }}
        />
        <Button look="link" label="Cancel" onPress={sheet.close} />
      </>
    ));

  const dates = datesMeantBy(value, today);
  const hasNothingToAdd = !value.trim() || (error && dates.length !== 1);
  return (
    <Stepper steps={['Day before', 'Day after']} onStep={step} {...props}>
      <View style={styles.below}>
        <Button look="link" icon="calendar" label="Pick" about={label} onPress={pick} />
        <Reading>{hasNothingToAdd ? null : dateReading(dates, today)}</Reading>
      </View>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
