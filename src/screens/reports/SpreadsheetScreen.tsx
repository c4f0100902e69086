import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/diary/Screen';
import { SendFileButtons } from '../../components/diary/SendFileButtons';
import { ChoiceChips } from '../../components/ui/chips';
import { Section } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { fullDate } from '../../domain/time/dateText';
import { WHOLE_DIARY } from '../../report/spreadsheetRows';
import type { ScreenProps } from '../../routes/routes';
import { exportSpreadsheet } from '../../store/spreadsheet';
import { PrivateWriting } from './PrivateWriting';

export function SpreadsheetScreen({ route }: ScreenProps<'Spreadsheet'>): ReactElement {
  const chosen = route.params.range;
  const [range, setRange] = useState(chosen);
  const options = [
    [chosen, `${fullDate(chosen.from)} to ${fullDate(chosen.to)}`],
    [WHOLE_DIARY, 'The whole diary'],
  ] as const;
  const footer = (
    <SendFileButtons kind="spreadsheet" send={(sending) => exportSpreadsheet(range, sending)} />
  );
  return (
    <Screen title="Spreadsheet" footer={footer}>
      <Text>
        One unencrypted file for Excel or LibreOffice, with a row for each activity, symptom, crash,
        sleep, dose, goal and breathing session. A crash includes its suspected trigger.
      </Text>
      <Section title="Dates">
        <ChoiceChips name="Dates" options={options} value={range} onChange={setRange} />
      </Section>
      <PrivateWriting scope={{ output: 'spreadsheet', range }} />
    </Screen>
  );
}
