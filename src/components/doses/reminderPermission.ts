import { askForPermission, useReminders } from '../../store/reminders';
import { attempt } from '../../store/toast';
import { ask } from '../overlays/ask';

/** Says why in one line, then lets the phone ask. Does nothing once the phone has its answer. */
export async function offerNotifications(): Promise<void> {
  if (useReminders.getState().permission !== 'askable') return;
  const message =
    'To remind you while the app is closed, it needs your permission to show notifications.';
  if (await ask({ title: 'Quiet reminders', message, yes: 'Continue', no: 'Not now' }))
    await attempt(askForPermission());
}
