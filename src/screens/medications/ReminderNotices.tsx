import type { ReactElement } from 'react';

import { ReminderObstacles } from '../../components/doses/ReminderObstacles';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { stampText } from '../../device/clockFormat';
import { fallsShort } from '../../domain/reminders/reminderPlan';
import { stampAt } from '../../domain/time/days';
import { useReminders } from '../../store/reminders';
import { useSetting } from '../../store/settings';
import { useDiary } from '../../store/useDiary';

function Reach(): ReactElement | null {
  const coveredUntil = useReminders((state) => state.coveredUntil);
  const isArriving = useReminders((state) => !state.failed && state.switchedOffChannel === null);
  const now = useDiary((state) => state.now);
  if (coveredUntil === null || !isArriving) return null;
  const until = stampText(stampAt(coveredUntil));
  const text = `Reminders are set until ${until}. Opening the app moves that on.`;
  if (!fallsShort(coveredUntil, now)) return <Hint>{text}</Hint>;
  return (
    <Card title="More reminders than the phone can hold">
      <Text>{text}</Text>
    </Card>
  );
}

/** Whatever stands between the user and the reminders that they want. */
export function ReminderNotices(): ReactElement {
  const remindersOn = useSetting('remindersOn');
  if (!remindersOn) return <Hint>Reminders are off. Settings can turn them on.</Hint>;
  return (
    <>
      <ReminderObstacles />
      <Reach />
    </>
  );
}
