import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { Card, Rows } from '../../../components/ui/layout';
import { Hint, Text } from '../../../components/ui/Text';
import { Tick } from '../../../components/ui/Toggle';
import { isTwelveHour, timeText } from '../../../device/clockFormat';
import { currentRange } from '../../../domain/medications/doseDay';
import { formOutlook } from '../../../domain/medications/formOutlook';
import type { TypedMedication } from '../../../domain/medications/typedMedication';
import type { Form } from '../../../hooks/useForm';
import { useMonths } from '../../../hooks/useMonths';
import { courseEndText, nextDoseText, tookEarlierText } from '../../../wording/medicationForm';

const SOURCES = ['doseEvents'] as const;

interface Props {
  form: Form<TypedMedication>;
  now: number;
}

/** What saving would lead to, in words, as the form is filled in. */
export function NextDoses({ form, now }: Props): ReactElement {
  const typed = useDeferredValue(form.draft);
  const diary = useMonths(SOURCES, currentRange(now), (loaded) => loaded);
  const outlook = useMemo(
    () => diary && formOutlook(diary, typed, now, isTwelveHour()),
    [diary, typed, now],
  );
  const ending = outlook && courseEndText(outlook);
  return (
    <>
      <Card title="Next doses">
        <View collapsable={false} aria-live="polite">
          {!outlook && <Text tone="muted">Shown once the schedule is filled in.</Text>}
          {outlook?.next.length === 0 && <Text>None to come.</Text>}
          {outlook?.next.map((dose) => (
            <Text key={dose.key}>{nextDoseText(dose, now, timeText)}</Text>
          ))}
        </View>
        {ending ? <Hint>{ending}</Hint> : null}
      </Card>
      {outlook && outlook.earlierToday.length > 0 && (
        <Rows>
          <Tick
            title={tookEarlierText(outlook.earlierToday, timeText)}
            detail="Tick to save as taken on time."
            {...form.field('tookEarlierToday')}
          />
        </Rows>
      )}
    </>
  );
}
