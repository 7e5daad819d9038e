import { clampValue } from '@atrio/engine';
import { Color, MathUtils } from 'three';

const PALETTE_KEYS = [
  'zenith',
  'horizon',
  'halo',
  'cloud',
  'directLight',
  'skyLight',
  'indoorLight',
] as const;
type PaletteKey = (typeof PALETTE_KEYS)[number];

/** Linear colors. A white light of 1 shows a surface that faces it in its catalog color. */
type SkyPalette = Record<PaletteKey, Color>;

/** The direct light comes from the moon while the sun is below this altitude, at which it is black. */
export const MOONLIGHT_ALTITUDE = -2;

/** sRGB colors of a clear sky, in ascending order of the sun's altitude. */
const KEYFRAMES: (Record<PaletteKey, string> & { altitude: number })[] = [
  {
    altitude: -13,
    zenith: '#070D20',
    horizon: '#1B2A48',
    halo: '#000000',
    cloud: '#222D46',
    directLight: '#46546F',
    skyLight: '#38445F',
    indoorLight: '#343C52',
  },
  {
    altitude: -6,
    zenith: '#15295A',
    horizon: '#55598A',
    halo: '#94452E',
    cloud: '#4D4C72',
    directLight: '#262C3C',
    skyLight: '#566186',
    indoorLight: '#484F6A',
  },
  {
    altitude: MOONLIGHT_ALTITUDE,
    zenith: '#2F5196',
    horizon: '#C898A0',
    halo: '#F07830',
    cloud: '#D4909A',
    directLight: '#000000',
    skyLight: '#8A8AAC',
    indoorLight: '#7C7890',
  },
  {
    altitude: 3,
    zenith: '#4474B8',
    horizon: '#F0C4A4',
    halo: '#FF9838',
    cloud: '#FFCBA6',
    directLight: '#FFA85C',
    skyLight: '#AEA8BA',
    indoorLight: '#C2B0A6',
  },
  {
    altitude: 11,
    zenith: '#4683CE',
    horizon: '#E4DCD2',
    halo: '#C89858',
    cloud: '#FFF0DC',
    directLight: '#FFDAAA',
    skyLight: '#B8BECE',
    indoorLight: '#EADFD3',
  },
  {
    altitude: 28,
    zenith: '#3B82D8',
    horizon: '#C8E0F4',
    halo: '#747064',
    cloud: '#FFFFFF',
    directLight: '#F4ECDC',
    skyLight: '#BCC6D6',
    indoorLight: '#FFFCF7',
  },
];

/** Returns the palette of a clear sky with the sun at `altitude` degrees. */
export function getClearPalette(altitude: number): SkyPalette {
  const lowerCount = KEYFRAMES.filter((keyframe) => keyframe.altitude <= altitude).length;
  const upperIndex = clampValue(lowerCount, 1, KEYFRAMES.length - 1);
  const lower = KEYFRAMES[upperIndex - 1];
  const upper = KEYFRAMES[upperIndex];
  const ratio = clampValue(MathUtils.inverseLerp(lower.altitude, upper.altitude, altitude), 0, 1);
  const entries = PALETTE_KEYS.map((key) => [key, new Color(lower[key]).lerp(new Color(upper[key]), ratio)]);
  return Object.fromEntries(entries);
}

export function getLuminance({ r, g, b }: Color): number {
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const OVERCAST_TINT = new Color('#EEF4FF');
const OVERCAST_DESATURATION = 0.85;
/** The factor that cloud cover applies to the brightness of each color. */
const OVERCAST_FACTORS: Record<PaletteKey, number> = {
  zenith: 1.9,
  horizon: 0.85,
  halo: 0.1,
  cloud: 0.62,
  directLight: 0.42,
  skyLight: 1.3,
  indoorLight: 1.05,
};

export function getOvercastPalette(clearPalette: SkyPalette, brightness: number): SkyPalette {
  const entries = PALETTE_KEYS.map((key) => {
    const gray = OVERCAST_TINT.clone().multiplyScalar(getLuminance(clearPalette[key]));
    const color = clearPalette[key].clone().lerp(gray, OVERCAST_DESATURATION);
    return [key, color.multiplyScalar(OVERCAST_FACTORS[key] * brightness)];
  });
  return Object.fromEntries(entries);
}

const TWILIGHT_ALTITUDE_RANGE = 12;

/** Returns the hex color that represents a clear sky with the sun at `altitude` degrees. */
export function getSkySwatch(altitude: number): string {
  const { zenith, horizon, halo } = getClearPalette(altitude);
  const twilightRatio = 1 - MathUtils.smoothstep(Math.abs(altitude), 0, TWILIGHT_ALTITUDE_RANGE);
  return `#${zenith.lerp(horizon, 0.4).lerp(halo, twilightRatio).getHexString()}`;
}
