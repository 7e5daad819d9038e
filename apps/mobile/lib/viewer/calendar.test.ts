import { formatTimeOfDay, getLocalTime, setCalendarMonth } from './calendar';

describe('calendar', () => {
  it.each([
    ['en', /^3:30\sPM$/],
    ['es', /^15:30$/],
  ])('formats the time of day in %s', (language, expected) => {
    expect(formatTimeOfDay(15.5 * 60, language)).toMatch(expected);
  });

  it('moves January 31 to the last day of February', () => {
    expect(setCalendarMonth({ year: 2028, month: 1, day: 31 }, 2)).toEqual({ year: 2028, month: 2, day: 29 });
  });

  it('returns the previous day west of Greenwich shortly after midnight UTC', () => {
    expect(getLocalTime(new Date('2027-01-01T01:00:00Z'), -3.5)).toEqual({
      date: { year: 2026, month: 12, day: 31 },
      minuteOfDay: 21.5 * 60,
    });
  });
});
