/** Everything that the build declares. A test holds this list against the generated manifest. */
export const PERMISSIONS = [
  {
    android: ['POST_NOTIFICATIONS'],
    title: 'Notifications',
    why: 'Shows medication reminders. This is the only permission that you are ever asked for. Without it, reminders show inside the app.',
  },
  {
    android: ['USE_EXACT_ALARM', 'SCHEDULE_EXACT_ALARM'],
    title: 'Alarms and reminders (Android)',
    why: 'Lets a reminder or a snooze arrive on time. It is allowed when the app is installed.',
  },
  {
    android: ['RECEIVE_BOOT_COMPLETED'],
    title: 'Run at start-up (Android)',
    why: 'Sets your reminders again after the phone restarts.',
  },
  {
    android: ['WAKE_LOCK'],
    title: 'Keep the phone awake (Android)',
    why: 'Lets the notification library keep the phone awake for a moment while it works.',
  },
  {
    android: ['ACCESS_NETWORK_STATE'],
    title: 'View network connections (Android)',
    why: 'Comes with the notification library. It cannot send anything: the app has no internet permission.',
  },
];
