import type { Language } from '@atrio/catalog';
import type { CalendarDate } from '@atrio/engine';

const MINUTES_PER_HOUR = 60;
const SECONDS_PER_MINUTE = 60;

// The site's clock is independent of the device's, so its values are formatted as UTC.
function formatUtc(timestamp: number, language: Language, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' }).format(timestamp);
}

export function formatTimeOfDay(minuteOfDay: number, language: Language): string {
  return formatUtc(new Date(0).setUTCMinutes(minuteOfDay), language, { hour: 'numeric', minute: '2-digit' });
}

export function formatCalendarDate({ year, month, day }: CalendarDate, language: Language): string {
  return formatUtc(Date.UTC(year, month - 1, day), language, { month: 'short', day: 'numeric' });
}

export function formatMonth(month: number, language: Language): string {
  return formatUtc(new Date(0).setUTCMonth(month - 1), language, { month: 'short' });
}

/** Formats whole `seconds` as `m:ss`. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}

export function getMonthDayCount(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Moves `date` to `month`. A day that the month lacks becomes its last day. */
export function setCalendarMonth({ year, day }: CalendarDate, month: number): CalendarDate {
  return { year, month, day: Math.min(day, getMonthDayCount(year, month)) };
}

/** Returns what the clocks at `utcOffset` hours show at `instant`. */
export function getLocalTime(
  instant: Date,
  utcOffset: number | 'device',
): { date: CalendarDate; minuteOfDay: number } {
  const offsetMinutes = utcOffset === 'device' ? -instant.getTimezoneOffset() : utcOffset * MINUTES_PER_HOUR;
  const local = new Date(instant);
  local.setUTCMinutes(local.getUTCMinutes() + offsetMinutes);
  return {
    date: { year: local.getUTCFullYear(), month: local.getUTCMonth() + 1, day: local.getUTCDate() },
    minuteOfDay: local.getUTCHours() * MINUTES_PER_HOUR + local.getUTCMinutes(),
  };
}
