import type { CalendarDate } from './siteTime';

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

const MONTHS_PER_YEAR = 12;
const MONTHS_PER_SEASON = 3;
const NORTHERN_SPRING_MONTH = 3;
const SOUTHERN_SPRING_MONTH = 9;

/** Returns the meteorological season of `date` in the hemisphere of `latitude`. */
export function getSeason(date: CalendarDate, latitude: number): Season {
  const springMonth = latitude < 0 ? SOUTHERN_SPRING_MONTH : NORTHERN_SPRING_MONTH;
  const monthsSinceSpring = (date.month - springMonth + MONTHS_PER_YEAR) % MONTHS_PER_YEAR;
  return SEASONS[Math.floor(monthsSinceSpring / MONTHS_PER_SEASON)];
}
