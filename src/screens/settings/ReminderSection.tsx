import type { ReactElement } from 'react';

import { ReminderObstacles } from '../../components/doses/ReminderObstacles';
import { offerNotifications } from '../../components/doses/reminderPermission';
import { Field } from '../../components/forms/Field';
import { Button } from '../../components/ui/Button';
import { Rows, Section } from '../../components/ui/layout';
import { Segmented } from '../../components/ui/Segmented';
import { SNOOZE_MINUTES } from '../../domain/records/settings';
import { changeSettings, useSetting } from '../../store/settings';
import { attempt } from '../../store/toast';
import { SettingToggle } from './SettingToggle';
import { sendTest } from './testReminder';

const SNOOZES = SNOOZE_MINUTES.map((minutes) => [minutes, `${minutes} min`] as const);

export function ReminderSection(): ReactElement {
  const snoozeMinutes = useSetting('snoozeMinutes');
  return (
    <Section title="Reminders">
      <Rows>
        <SettingToggle
          setting="remindersOn"
          title="Medication reminders"
          onTurnedOn={offerNotifications}
        />
        <SettingToggle
          setting="reminderSound"
          title="Quiet sound"
          detail="One soft chime. Otherwise reminders are silent."
        />
        <SettingToggle
          setting="namesInReminders"
          title="Show medication names"
          detail="Anyone who sees the lock screen can read them."
        />
      </Rows>
      <ReminderObstacles />
      <Field label="Snooze on a notification">
        <Segmented
          name="Snooze on a notification"
          options={SNOOZES}
          value={snoozeMinutes}
          onChange={(minutes) => attempt(changeSettings({ snoozeMinutes: minutes }))}
        />
      </Field>
      <Button label="Send a test reminder" onPress={sendTest} />
    </Section>
  );
}
