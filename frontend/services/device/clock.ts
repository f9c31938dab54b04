import { getCalendars } from 'expo-localization';
import type { Clock, Zone } from '@foredue/core/time/zone';

export const deviceZone: Zone = (time) => -new Date(time).getTimezoneOffset();

/** This very moment, for event handlers. Views use the store's clock, which redraws them. */
export function deviceClock(): Clock {
  return { now: Date.now(), zone: deviceZone };
}

export function deviceZoneName(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}
