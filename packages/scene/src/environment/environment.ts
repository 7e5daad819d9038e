import { getSunDirection, type Point3, type Season } from '@atrio/engine';

export const WEATHER_TYPES = ['clear', 'rain', 'snow'] as const;
export type Weather = (typeof WEATHER_TYPES)[number];

export interface Environment {
  /** Unit vector towards the sun, in the engine's axes. */
  sunDirection: Point3;
  weather: Weather;
  season: Season;
  areLightsOn: boolean;
}

/** A clear summer afternoon. */
export const DEFAULT_ENVIRONMENT: Environment = {
  sunDirection: getSunDirection({ azimuth: 215, altitude: 42 }, 0),
  weather: 'clear',
  season: 'summer',
  areLightsOn: false,
};
