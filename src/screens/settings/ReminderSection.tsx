import type { ReactElement } from 'react';

import { offerNotifications } from '../../components/doses/reminderPermission';
import { Field } from '../../components/forms/Field';
import { Button } from '../../components/ui/Button';
import { Segmented } from '../../components/ui/choices';
import { Rows, Section } from '../../components/ui/layout';
import { SNOOZE_MINUTES } from '../../domain/records/settings';
import { sendTestReminder, useReminders } from '../../store/reminders';
import { changeSettings, useSetting } from '../../store/settings';
import { attempt, showToast } from '../../store/toast';
import { SettingToggle } from './SettingToggle';

const SNOOZES = SNOOZE_MINUTES.map((minutes) => [minutes, `${minutes} min`] as const);

async function sendTest(): Promise<void> {
  await offerNotifications();
  const { permission, switchedOffChannel } = useReminders.getState();
  if (permission === 'in-app')
    return showToast('In a browser, reminders show only inside the app.');
  if (permission !== 'granted')
    return showToast("Notifications are off in your phone's system settings.");
  if (switchedOffChannel !== null)
    return showToast(`“${switchedOffChannel}” is off in your phone's notification settings.`);
  if (await attempt(sendTestReminder()))
    showToast('It should arrive in 5 seconds. Lock the phone to see it there.');
}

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
