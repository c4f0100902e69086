import { offerNotifications } from '../../components/doses/reminderPermission';
import { sendTestReminder, syncReminders, useReminders } from '../../store/reminders';
import { attempt, showToast } from '../../store/toast';
import { useDiary } from '../../store/useDiary';

function phoneObstacle(): string | null {
  const { permission, switchedOffChannel } = useReminders.getState();
  if (permission === 'in-app') return 'In a browser, reminders show only inside the app.';
  if (permission === 'askable') return 'No test was sent. Notifications are not allowed yet.';
  if (permission !== 'granted') return "Notifications are off in your phone's system settings.";
  if (switchedOffChannel === null) return null;
  return `“${switchedOffChannel}” is off in your phone's notification settings.`;
}

/** A test is sent only if a real reminder would arrive too. */
export async function sendTest(): Promise<void> {
  if (!useDiary.getState().diary.settings.remindersOn)
    return showToast('No test was sent. Medication reminders are off, so none will arrive.');
  // The phone's settings can change from its shade, without the app being left.
  await syncReminders();
  await offerNotifications();
  const obstacle = phoneObstacle();
  if (obstacle) return showToast(obstacle);
  if (await attempt(sendTestReminder()))
    showToast('It should arrive in 5 seconds. Lock the phone to see it there.');
}
