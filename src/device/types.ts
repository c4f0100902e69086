export interface Region {
  twelveHour(): boolean;
  /** A country code such as `GB`, if the device has one. */
  country(): string | null;
  /** True when the app must restart to follow the device into another time zone. */
  timeZoneIsStale(): boolean;
}
