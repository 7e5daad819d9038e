import { buildGardenHouse } from '@test/builders/projects';

import { getDeviceSite, getEnvironment, getInitialSettings } from './environmentSettings';

const settings = getInitialSettings(buildGardenHouse(), 2027);
const JANUARY_DATE = { year: 2027, month: 1, day: 15 };

describe('getInitialSettings', () => {
  it.each([40, -33])('starts in summer at latitude %d', (latitude) => {
    expect(getEnvironment(getInitialSettings({ ...buildGardenHouse(), latitude }, 2027)).season).toBe(
      'summer',
    );
  });

  it.each([90, 270])('lights the entrance when northAngle is %d°', (northAngle) => {
    const { sunDirection } = getEnvironment(getInitialSettings({ ...buildGardenHouse(), northAngle }, 2027));

    expect(sunDirection[1]).toBeLessThan(0);
  });
});

describe('getEnvironment', () => {
  it('derives the season from the date', () => {
    expect(getEnvironment({ ...settings, date: JANUARY_DATE }).season).toBe('winter');
  });

  it('keeps a chosen season when the date changes', () => {
    expect(getEnvironment({ ...settings, date: JANUARY_DATE, seasonOverride: 'spring' }).season).toBe(
      'spring',
    );
  });

  it('turns the lights on at night', () => {
    expect(getEnvironment({ ...settings, minuteOfDay: 0 }).areLightsOn).toBe(true);
  });

  it('keeps the lights off at night once the user switched them off', () => {
    expect(getEnvironment({ ...settings, minuteOfDay: 0, lightsOverride: false }).areLightsOn).toBe(false);
  });
});

describe('getDeviceSite', () => {
  it('rounds the coordinates to 0.1°', () => {
    expect(getDeviceSite(-33.4489, -70.6693)).toEqual({
      latitude: -33.4,
      longitude: -70.7,
      utcOffset: 'device',
    });
  });
});
