import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { isReminded } from '../../domain/reminders/isReminded';
import { askForPermission, syncReminders, useReminders } from '../../store/reminders';
import { useSetting } from '../../store/settings';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { Button } from '../ui/Button';
import { ButtonRow, Card } from '../ui/layout';
import { Hint, Text } from '../ui/Text';

const openSettings = (): Promise<boolean> => attempt(Linking.openSettings());

/** Whatever keeps reminders from arriving although they are switched on. */
export function ReminderObstacles(): ReactElement | null {
  const { permission, switchedOffChannel, failed } = useReminders();
  const remindersOn = useSetting('remindersOn');
  const isAnyReminded = useDiary(({ diary }) =>
    diary.medications.some(
      (medication) =>
        medication.active && medication.times.length > 0 && isReminded(medication, diary.settings),
    ),
  );
  if (!remindersOn) return null;
  if (permission === 'refused' || (permission === 'askable' && isAnyReminded)) {
    return (
      <Card title="Notifications are off">
        <Text>
          Reminders show only inside the app. To get them while it is closed, turn on Notifications
          for this app in your phone&apos;s system settings.
        </Text>
        <ButtonRow>
          {permission === 'askable' && (
            <Button label="Allow notifications" onPress={() => attempt(askForPermission())} />
          )}
          <Button label="Open system settings" onPress={openSettings} />
        </ButtonRow>
      </Card>
    );
  }
  if (!isAnyReminded) return null;
  if (permission === 'in-app')
    return <Hint>In a browser, reminders show only inside the app, while it is open.</Hint>;
  return (
    <>
      {switchedOffChannel !== null && (
        <Card title="Reminders are switched off on this phone">
          <Text>
            They show only inside the app. In system settings, open Notifications and turn on “
            {switchedOffChannel}”.
          </Text>
          <Button label="Open system settings" onPress={openSettings} />
        </Card>
      )}
      {failed && (
        <Card title="Some reminders could not be set">
          <Button label="Try again" onPress={() => syncReminders('all')} />
        </Card>
      )}
    </>
  );
}
