import type { Region } from './types';

const locale = new Intl.Locale(navigator.language);

export const region: Region = {
  twelveHour: () =>
    new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12 === true,
  country: () => locale.maximize().region ?? null,
  timeZoneIsStale: () => false,
};
