import { interpolateValue, normalizeVector3, toDegrees, type Season } from '@atrio/engine';
import { Color, MathUtils, type Vector3 } from 'three';

import { toSceneVector } from '../coordinates';
import type { SceneUniforms } from '../materials/sceneUniforms';
import type { Environment, Weather } from './environment';
import { getClearPalette, getLuminance, getOvercastPalette, MOONLIGHT_ALTITUDE } from './skyPalette';

interface SeasonStyle {
  grassHue: string;
  grassHueRatio: number;
  foliageHues: [string, string];
  foliageHueRatio: number;
  /** Factor on the luminance of recolored leaves. */
  foliageBrightness: number;
}

const SEASON_STYLES: Record<Season, SeasonStyle> = {
  spring: {
    grassHue: '#68AC45',
    grassHueRatio: 0.55,
    foliageHues: ['#8CCB3C', '#B4D653'],
    foliageHueRatio: 0.75,
    foliageBrightness: 1.7,
  },
  summer: {
    grassHue: '#FFFFFF',
    grassHueRatio: 0,
    foliageHues: ['#FFFFFF', '#FFFFFF'],
    foliageHueRatio: 0,
    foliageBrightness: 1,
  },
  autumn: {
    grassHue: '#A58E45',
    grassHueRatio: 0.6,
    foliageHues: ['#C8501E', '#E0A028'],
    foliageHueRatio: 0.92,
    foliageBrightness: 1.25,
  },
  winter: {
    grassHue: '#96927A',
    grassHueRatio: 0.75,
    foliageHues: ['#FFFFFF', '#FFFFFF'],
    foliageHueRatio: 0,
    foliageBrightness: 1,
  },
};

/** `fogDistance` is in meters. */
const WEATHER_STYLES: Record<Weather, { brightness: number; fogDistance: number; hazeRatio: number }> = {
  clear: { brightness: 1, fogDistance: 640, hazeRatio: 0.36 },
  rain: { brightness: 0.72, fogDistance: 190, hazeRatio: 0.75 },
  snow: { brightness: 1.1, fogDistance: 170, hazeRatio: 0.6 },
};

const LAND_COLOR = new Color('#5F8557');
const SNOW_COLOR = new Color('#EDF1F7');
/** The color of light that the ground reflects. It is far less green than grass, so that white walls stay white. */
const BOUNCE_COLOR = new Color('#A19D8E');
const SNOW_BOUNCE_COLOR = new Color('#CDD0D6');
const LAMP_COLOR = new Color('#FFE8C8');
/** A low sun is brightened, as a camera's exposure would do. */
const LOW_SUN_GAIN = 0.8;
const INDOOR_EXPOSURE = 1.32;
/** Lamps are dimmed by day, as an eye adapted to daylight sees them. */
const LAMP_INTENSITY = { night: 1.1, day: 0.3 };
/** Sun altitudes between which the stars fade. */
const STAR_ALTITUDES = { fullyVisible: -13, invisible: -5 };
/** Height of the moon's direction before it is normalized. */
const MOON_HEIGHT = 0.9;

export interface DirectLight {
  /** Unit vector towards the sun or the moon. */
  direction: Vector3;
  color: Color;
}

function setHue(target: Color, hexColor: string, luminance: number): void {
  target.set(hexColor);
  target.multiplyScalar(luminance / getLuminance(target));
}

function applySeason(uniforms: SceneUniforms, season: Season): void {
  const style = SEASON_STYLES[season];
  setHue(uniforms.grassHue.value, style.grassHue, 1);
  uniforms.grassHueRatio.value = style.grassHueRatio;
  style.foliageHues.forEach((hue, index) =>
    setHue(uniforms.foliageHues.value[index], hue, style.foliageBrightness),
  );
  uniforms.foliageHueRatio.value = style.foliageHueRatio;
  uniforms.blossomHueRatio.value = season === 'spring' ? 0 : style.foliageHueRatio;
}

function getLandColor(uniforms: SceneUniforms, weather: Weather): Color {
  if (weather === 'snow') return SNOW_COLOR.clone();
  const seasonColor = uniforms.grassHue.value.clone().multiplyScalar(getLuminance(LAND_COLOR));
  return LAND_COLOR.clone().lerp(seasonColor, uniforms.grassHueRatio.value);
}

/** Writes the sky, indirect light, weather and season of `environment` to `uniforms`. */
export function applyEnvironment(uniforms: SceneUniforms, environment: Environment): DirectLight {
  const { sunDirection, weather, season, areLightsOn } = environment;
  const altitude = toDegrees(Math.asin(sunDirection[2]));
  const { brightness, fogDistance, hazeRatio } = WEATHER_STYLES[weather];
  const isClear = weather === 'clear';
  const clearPalette = getClearPalette(altitude);
  const palette = isClear ? clearPalette : getOvercastPalette(clearPalette, brightness);
  const moonDirection = normalizeVector3([-sunDirection[0], -sunDirection[1], MOON_HEIGHT]);
  const direction = toSceneVector(altitude < MOONLIGHT_ALTITUDE ? moonDirection : sunDirection);
  const groundIrradiance = palette.directLight
    .clone()
    .multiplyScalar(Math.max(direction.y, 0))
    .add(palette.skyLight);
  const lampIntensity = interpolateValue(
    LAMP_INTENSITY.night,
    LAMP_INTENSITY.day,
    getLuminance(palette.indoorLight),
  );

  applySeason(uniforms, season);
  uniforms.sunDirection.value = toSceneVector(sunDirection);
  uniforms.zenithColor.value = palette.zenith;
  uniforms.horizonColor.value = palette.horizon;
  uniforms.haloColor.value = palette.halo;
  uniforms.cloudColor.value = palette.cloud;
  uniforms.overcastRatio.value = isClear ? 0 : 1;
  uniforms.starVisibility.value = isClear
    ? 1 - MathUtils.smoothstep(altitude, STAR_ALTITUDES.fullyVisible, STAR_ALTITUDES.invisible)
    : 0;
  uniforms.fogColor.value = getLandColor(uniforms, weather)
    .multiply(groundIrradiance)
    .lerp(palette.horizon, hazeRatio);
  uniforms.fogRange.value.y = fogDistance;

  uniforms.skyLight.value = palette.skyLight;
  uniforms.groundLight.value = groundIrradiance.multiply(
    weather === 'snow' ? SNOW_BOUNCE_COLOR : BOUNCE_COLOR,
  );
  uniforms.indoorDaylight.value = palette.indoorLight.multiplyScalar(INDOOR_EXPOSURE);
  uniforms.lampLight.value = LAMP_COLOR.clone().multiplyScalar(areLightsOn ? lampIntensity : 0);
  uniforms.snowRatio.value = weather === 'snow' ? 1 : 0;
  uniforms.wetRatio.value = weather === 'rain' ? 1 : 0;
  return { direction, color: palette.directLight.multiplyScalar(1 + LOW_SUN_GAIN * (1 - direction.y) ** 2) };
}
