import type { ReactElement } from 'react';

import { BudgetSheet } from '../../components/diary/BudgetSheet';
import { DeleteAllButton } from '../../components/diary/DeleteAllButton';
import { Screen } from '../../components/diary/Screen';
import { SheetActions } from '../../components/forms/SheetActions';
import { readTime, TimeField } from '../../components/forms/TimeField';
import { openSheet, type Sheet } from '../../components/overlays/sheets';
import { AfterFirstFrame } from '../../components/ui/AfterFirstFrame';
import { Card, Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { Segmented } from '../../components/ui/Segmented';
import { Text } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { THEME_NAMES } from '../../domain/records/settings';
import { useForm } from '../../hooks/useForm';
import { open } from '../../routes/routes';
import { changeSettings, moveDayStart, setDefaultBudget, useSetting } from '../../store/settings';
import { attempt } from '../../store/toast';
import { PALETTES } from '../../theme/palettes';
import { spoonsText } from '../../wording/units';
import { DISCLAIMER } from '../../wording/words';
import { BackupSection } from './BackupSection';
import { ReminderSection } from './ReminderSection';
import { SettingToggle } from './SettingToggle';

const THEMES = THEME_NAMES.map((name) => [name, PALETTES[name].label] as const);

function DayStartSheet({ sheet, startsAt }: { sheet: Sheet; startsAt: string }): ReactElement {
  const form = useForm(() => ({ dayStartsAt: timeText(startsAt) }));
  const onSave = (): Promise<unknown> =>
    moveDayStart(readTime('dayStartsAt', form.draft.dayStartsAt));
  return (
    <>
      <TimeField
        label="Time"
        hint="Activities and symptoms before this time count towards the day before. Earlier days stay as they are."
        {...form.field('dayStartsAt')}
      />
      <SheetActions sheet={sheet} form={form} onSave={onSave} />
    </>
  );
}

function SpoonSection(): ReactElement {
  const budget = useSetting('defaultBudget');
  const startsAt = useSetting('dayStartsAt');
  const editBudget = (): unknown =>
    openSheet('Default budget', (sheet) => (
      <BudgetSheet
        sheet={sheet}
        budget={budget}
        hint="From today on. Past days keep the budget that they had."
        onSave={setDefaultBudget}
      />
    ));
  const editDayStart = (): unknown =>
    openSheet('My day starts at', (sheet) => <DayStartSheet sheet={sheet} startsAt={startsAt} />);
  return (
    <Section title="Spoons">
      <Rows>
        <Row title="Default budget" value={spoonsText(budget)} onPress={editBudget} />
        <SettingToggle setting="warnNegative" title="Warn before going below zero" />
        <Row
          title="My day starts at"
          value={startsAt === '00:00' ? 'Midnight' : timeText(startsAt)}
          onPress={editDayStart}
        />
      </Rows>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const theme = useSetting('theme');
  return (
    <Screen title="Settings">
      <SpoonSection />
      <Section title="Theme">
        <Segmented
          name="Theme"
          options={THEMES}
          value={theme}
          onChange={(chosen) => attempt(changeSettings({ theme: chosen }))}
        />
      </Section>
      <ReminderSection />
      <AfterFirstFrame>
        <BackupSection />
        <Section title="About">
          <Rows>
            <Row
              title="Permissions and privacy"
              detail="What the app uses, and why"
              onPress={() => open('Permissions', {})}
            />
          </Rows>
          <Card>
            <Text>{DISCLAIMER}</Text>
          </Card>
        </Section>
        <DeleteAllButton />
      </AfterFirstFrame>
    </Screen>
  );
}
