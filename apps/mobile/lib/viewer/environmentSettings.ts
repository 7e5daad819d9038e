import {
  type CalendarDate,
  computeSunPosition,
  getDotProduct,
  getSeason,
  getSiteInstant,
  getSunDirection,
  getUnitVector,
  type Project,
  resolveSite,
  roundToStep,
  type Site,
  type SiteFields,
  type SunPosition,
  toPlanPoint,
} from '@atrio/engine';
import { getFrontHeading, type Environment } from '@atrio/scene';

import type { EnvironmentSettings } from './viewerStore';

/** Late summer, when plants are in leaf and the sun is low enough to light the facades. */
const INITIAL_DAYS = { northern: { month: 8, day: 28 }, southern: { month: 2, day: 28 } };
const INITIAL_MINUTES = { morning: 9 * 60, afternoon: 15 * 60 };
const LIGHTS_ON_ALTITUDE = 5;
const COORDINATE_STEP_DEGREES = 0.1;

export function getSiteSunPosition(site: Site, date: CalendarDate, minuteOfDay: number): SunPosition {
  return computeSunPosition(getSiteInstant(site, date, minuteOfDay), site.latitude, site.longitude);
}

export function getEnvironment(settings: EnvironmentSettings): Environment {
  const site = resolveSite(settings.site);
  const sunPosition = getSiteSunPosition(site, settings.date, settings.minuteOfDay);
  return {
    sunDirection: getSunDirection(sunPosition, site.northAngle),
    weather: settings.weather,
    season: settings.seasonOverride ?? getSeason(settings.date, site.latitude),
    areLightsOn: settings.lightsOverride ?? sunPosition.altitude < LIGHTS_ON_ALTITUDE,
  };
}

/** Returns a clear summer day, in the morning or the afternoon, whichever lights the first view better. */
export function getInitialSettings(project: Project, year: number): EnvironmentSettings {
  const { latitude, longitude, utcOffset, northAngle } = project;
  const site = resolveSite(project);
  const date = { year, ...(site.latitude < 0 ? INITIAL_DAYS.southern : INITIAL_DAYS.northern) };
  const cameraDirection = getUnitVector(getFrontHeading(project) + 180);

  function getFrontExposure(minuteOfDay: number): number {
    const sunDirection = getSunDirection(getSiteSunPosition(site, date, minuteOfDay), northAngle);
    return getDotProduct(toPlanPoint(sunDirection), cameraDirection);
  }

  const { morning, afternoon } = INITIAL_MINUTES;
  return {
    site: { latitude, longitude, utcOffset, northAngle },
    date,
    minuteOfDay: getFrontExposure(morning) > getFrontExposure(afternoon) ? morning : afternoon,
    weather: 'clear',
    seasonOverride: null,
    lightsOverride: null,
  };
}

/** Returns the site at the device's position. It is rounded to 0.1°, because project files get shared. */
export function getDeviceSite(latitude: number, longitude: number): Partial<SiteFields> {
  return {
    latitude: roundToStep(latitude, COORDINATE_STEP_DEGREES),
    longitude: roundToStep(longitude, COORDINATE_STEP_DEGREES),
    utcOffset: 'device',
  };
}
