import { getTimes } from 'suncalc';

import type { Project } from '../../model/schemas/projectSchema';

const DEFAULT_LATITUDE = 40;
const DEFAULT_LONGITUDE = 0;
export const MINUTES_PER_DAY = 1440;
const MINUTES_PER_HOUR = 60;
const MILLISECONDS_PER_MINUTE = 60_000;
const LONGITUDE_DEGREES_PER_HOUR = 15;
const NOON_HOUR = 12;

/** The fields of a project that position the sun. */
export type SiteFields = Pick<Project, 'latitude' | 'longitude' | 'utcOffset' | 'northAngle'>;

/** `SiteFields` with their defaults applied. */
export interface Site {
  latitude: number;
  longitude: number;
  /** Hours from UTC, or `device` for the device's time zone. */
  utcOffset: number | 'device';
  northAngle: number;
  isDefaultLocation: boolean;
}

/** A calendar day at the site. `month` runs from 1 to 12. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

/** Times are minutes after local midnight. */
type Daylight = { type: 'normal'; sunrise: number; sunset: number } | { type: 'polarDay' | 'polarNight' };

export function resolveSite(fields: SiteFields): Site {
  const longitude = fields.longitude ?? DEFAULT_LONGITUDE;
  return {
    latitude: fields.latitude ?? DEFAULT_LATITUDE,
    longitude,
    // Adding 0 turns -0 into 0.
    utcOffset: fields.utcOffset ?? Math.round(longitude / LONGITUDE_DEGREES_PER_HOUR) + 0,
    northAngle: fields.northAngle,
    isDefaultLocation: fields.latitude == null && fields.longitude == null,
  };
}

/** Returns the hours from UTC on `date`, which include daylight saving time for the device's time zone. */
export function getUtcOffset(site: Site, { year, month, day }: CalendarDate): number {
  if (site.utcOffset !== 'device') return site.utcOffset;
  return 0 - new Date(year, month - 1, day, NOON_HOUR).getTimezoneOffset() / MINUTES_PER_HOUR;
}

/** Returns the instant at which the site's clocks show `minuteOfDay` on `date`. */
export function getSiteInstant(site: Site, date: CalendarDate, minuteOfDay: number): Date {
  const utcMinute = minuteOfDay - getUtcOffset(site, date) * MINUTES_PER_HOUR;
  return new Date(Date.UTC(date.year, date.month - 1, date.day) + utcMinute * MILLISECONDS_PER_MINUTE);
}

export function getDaylight(site: Site, date: CalendarDate): Daylight {
  const midnight = getSiteInstant(site, date, 0).getTime();
  const noon = getSiteInstant(site, date, MINUTES_PER_DAY / 2);
  const { sunrise, sunset, alwaysUp } = getTimes(noon, site.latitude, site.longitude);
  if (!sunrise || !sunset) return { type: alwaysUp ? 'polarDay' : 'polarNight' };

  function toMinuteOfDay(instant: Date): number {
    const minute = Math.round((instant.getTime() - midnight) / MILLISECONDS_PER_MINUTE);
    return (minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  }
  return { type: 'normal', sunrise: toMinuteOfDay(sunrise), sunset: toMinuteOfDay(sunset) };
}
