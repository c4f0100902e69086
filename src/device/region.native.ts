import { getCalendars, getLocales } from 'expo-localization';

import type { Region } from './types';

const zoneAtLaunch = getCalendars()[0].timeZone;

export const region: Region = {
  twelveHour: () => getCalendars()[0].uses24hourClock === false,
  country: () => getLocales()[0].regionCode,
  // Hermes keeps the zone that it started in.
  timeZoneIsStale: () => getCalendars()[0].timeZone !== zoneAtLaunch,
};
