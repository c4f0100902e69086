// expo-notifications with a clock, and the quirks of each platform.
import { AppState, Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const copy = (value) => JSON.parse(JSON.stringify(value));

function nextTime(trigger, after) {
  if (trigger.type === 'date') return trigger.date;
  if (trigger.type === 'timeInterval') return after + trigger.seconds * 1000;
  const from = new Date(after);
  for (let day = 0; ; day += 1) {
    const at = new Date(
      from.getFullYear(),
      from.getMonth(),
      from.getDate() + day,
      trigger.hour,
      trigger.minute,
    );
    // Weekday 1 is Sunday.
    if (at > after && (trigger.type === 'daily' || at.getDay() + 1 === trigger.weekday))
      return at.getTime();
  }
}

const isInFront = () => AppState.currentState === 'active';

const repeats = ({ trigger }) => trigger.type === 'daily' || trigger.type === 'weekly';

const IMPORTANCE = { NONE: 2, DEFAULT: 5 };

/** A channel as the app made it, under whatever the user has changed. Android 7 has none. */
function channelWith(id) {
  if (isIos || Platform.Version < 26 || !phone.channels.has(id)) return null;
  return { id, ...phone.channels.get(id), ...phone.channelChoices.get(id) };
}

/** What the user hears and feels, or null if the channel is switched off. */
function alertFor({ content, trigger }) {
  // On Android too, this silences it whatever its channel says.
  const isMuted = content.sound === false;
  const contentSound = typeof content.sound === 'string' ? content.sound : 'default';
  if (isIos || Platform.Version < 26)
    return { sound: isMuted ? null : contentSound, vibrates: false };
  // An unknown channel falls back to a loud, vibrating one.
  const { importance, sound = 'default', enableVibrate } = channelWith(trigger.channelId) ?? {};
  if (importance === IMPORTANCE.NONE) return null;
  return { sound: isMuted ? null : sound, vibrates: !isMuted && enableVibrate !== false };
}

/** Android gives a task the response as it is serialised, with the data as text. */
function rawResponse({ notification: { date, request }, actionIdentifier }) {
  const { data, ...content } = request.content;
  const raw = { ...request, content: { ...content, dataString: JSON.stringify(data) } };
  return { actionIdentifier, notification: { date, request: raw } };
}

async function runTasks(response) {
  for (const name of [...phone.registeredTasks]) {
    if (!phone.definedTasks.size) phone.startHeadless?.();
    const run = phone.definedTasks.get(name);
    // A start that fails to define the task unregisters it.
    if (run) await run({ data: rawResponse(response), error: null });
    else phone.registeredTasks.delete(name);
  }
}

export const phone = {
  reset(permission = 'granted') {
    Object.assign(phone, {
      permission,
      willGrant: true,
      prompts: 0,
      calls: 0,
      mostPending: 0,
      failScheduling: false,
      failRegistering: false,
      /** Set once the process has died: no call from it reaches the phone. */
      isDead: false,
      /** Called before each native call. */
      onCall: null,
      registeredTasks: new Set(),
      /** Loads the bundle, as Android does for a task when the app is not running. */
      startHeadless: null,
      appOpenings: 0,
      /** How long after its time an Android alarm arrives. Until then it can be moved or cancelled. */
      lateBy: 0,
      /** What the user has set in system settings, by channel. */
      channelChoices: new Map(),
      pending: new Map(),
      tray: new Map(),
      rung: [],
      listeners: new Set(),
      lastResponse: null,
    });
    phone.setInFront(true);
  },
  // These outlive a reset, as the adapter sets them up once for each process.
  channels: new Map(),
  categories: new Map(),
  handler: null,
  definedTasks: new Map(),

  setInFront(isInFront) {
    AppState.currentState = isInFront ? 'active' : 'background';
  },

  /** Fires everything due up to a moment. With the phone off, nothing rings and one-offs are dropped. */
  runUntil(end, { off = false } = {}) {
    const lateBy = isIos ? 0 : phone.lateBy;
    for (;;) {
      let next;
      for (const own of phone.pending.values())
        if (own.at + lateBy <= end && !(next?.at <= own.at)) next = own;
      if (!next) return;
      const { request, at: dueAt } = next;
      const at = dueAt + lateBy;
      if (repeats(request)) next.at = nextTime(request.trigger, at);
      else phone.pending.delete(request.identifier);
      if (off || phone.permission !== 'granted' || (isInFront() && !phone.handler)) continue;
      const alert = alertFor(request);
      if (!alert) continue;
      const notification = { date: isIos ? at / 1000 : at, request, at, dueAt, ...alert };
      phone.rung.push(notification);
      phone.tray.set(request.identifier, notification);
    }
  },

  /** iOS follows the new zone at once. Android keeps the alarms that it has. */
  changeZone(zone) {
    setTimeZone(zone);
    if (!isIos) return;
    for (const own of phone.pending.values())
      if (repeats(own.request)) own.at = nextTime(own.request.trigger, Date.now());
  },

  switchOffChannel(id) {
    phone.channelChoices.set(id, { importance: IMPORTANCE.NONE });
  },

  /** Resolves when Android's task has ended. Android leaves the notification showing. */
  async press(notification, actionIdentifier) {
    const actions = phone.categories.get(notification.request.content.categoryIdentifier);
    const action = actions
      .slice(0, isIos ? 4 : 3)
      .find(({ identifier }) => identifier === actionIdentifier);
    const opensApp = action?.options?.opensAppToForeground === true;
    if (opensApp) phone.appOpenings += 1;
    if (isIos && phone.tray.get(notification.request.identifier) === notification)
      phone.tray.delete(notification.request.identifier);
    if (isIos && !phone.listeners.size && !opensApp) return;
    const response = { notification, actionIdentifier };
    const task = !isIos && !isInFront() && runTasks(response);
    phone.lastResponse = response;
    for (const listener of phone.listeners) listener(response);
    await task;
  },
};
phone.reset();

const native =
  (run) =>
  async (...values) => {
    phone.calls += 1;
    phone.onCall?.();
    if (phone.isDead) throw new Error('The app has died');
    return run(...values);
  };

function permissions() {
  const { permission } = phone;
  // Android 13 says "denied" before asking, and `granted` after notifications are switched off.
  const status =
    permission === 'granted'
      ? 'granted'
      : permission === 'unasked' && isIos
        ? 'undetermined'
        : 'denied';
  const granted = permission === 'granted' || (permission === 'revoked' && !isIos);
  return { status, granted, canAskAgain: permission === 'unasked' || granted };
}

export const taskManager = {
  defineTask: (name, run) => void phone.definedTasks.set(name, run),
};

export const library = {
  SchedulableTriggerInputTypes: {
    DAILY: 'daily',
    WEEKLY: 'weekly',
    DATE: 'date',
    TIME_INTERVAL: 'timeInterval',
  },
  AndroidImportance: IMPORTANCE,
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync: native(permissions),
  requestPermissionsAsync: native(() => {
    if (phone.permission === 'unasked' && (isIos || phone.channels.size)) {
      phone.prompts += 1;
      phone.permission = phone.willGrant ? 'granted' : 'denied';
    }
    return permissions();
  }),
  registerTaskAsync: native((name) => {
    if (phone.failRegistering) throw new Error('Failed to register');
    phone.registeredTasks.add(name);
  }),
  setNotificationHandler: (handler) => void (phone.handler = handler),
  // A channel's sound cannot change once it is made.
  setNotificationChannelAsync: native(
    (id, channel) => phone.channels.has(id) || phone.channels.set(id, channel),
  ),
  getNotificationChannelAsync: native(channelWith),
  setNotificationCategoryAsync: native((id, actions) => {
    if (/[:-]/.test(id)) throw new Error('Invalid category id');
    phone.categories.set(id, actions);
  }),
  scheduleNotificationAsync: native((input) => {
    const request = copy(input);
    const at = nextTime(request.trigger, Date.now());
    const size = phone.pending.size + Number(!phone.pending.has(request.identifier));
    phone.mostPending = Math.max(phone.mostPending, size);
    if (phone.failScheduling || size > 500 || (isIos && at <= Date.now()))
      throw new Error('Failed to schedule');
    if (at > Date.now() && !(isIos && size > 64))
      phone.pending.set(request.identifier, { request, at });
    return request.identifier;
  }),
  getAllScheduledNotificationsAsync: native(() =>
    [...phone.pending.values()].map(({ request }) => request),
  ),
  cancelScheduledNotificationAsync: native((id) => void phone.pending.delete(id)),
  cancelAllScheduledNotificationsAsync: native(() => phone.pending.clear()),
  getPresentedNotificationsAsync: native(() => [...phone.tray.values()]),
  dismissNotificationAsync: native((id) => void phone.tray.delete(id)),
  dismissAllNotificationsAsync: native(() => phone.tray.clear()),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
};
