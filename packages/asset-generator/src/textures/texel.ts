import { clampValue, interpolateValue } from '@atrio/engine';

/** sRGB channels in [0, 255]. */
export type Rgb = readonly [red: number, green: number, blue: number];

export interface Texel {
  color: Rgb;
  /** Relief in meters, from which the normal map is derived. */
  height: number;
}

/** Returns the texel at (u, v) in [0, 1), with v pointing up. It has period 1 in both coordinates. */
export type TextureShader = (u: number, v: number) => Texel;

/** The catalog data of the material that a pattern is applied to. */
export interface PatternContext {
  baseColor: Rgb;
  /** Edge length of the tile in meters. */
  tileSize: number;
  seed: number;
}

export type Pattern = (context: PatternContext) => TextureShader;

export function parseColor(hexColor: string): Rgb {
  const [red, green, blue] = Buffer.from(hexColor.slice(1), 'hex');
  return [red, green, blue];
}

export function mixColors(start: Rgb, end: Rgb, ratio: number): Rgb {
  const clampedRatio = clampValue(ratio, 0, 1);
  return [
    interpolateValue(start[0], end[0], clampedRatio),
    interpolateValue(start[1], end[1], clampedRatio),
    interpolateValue(start[2], end[2], clampedRatio),
  ];
}

/** Multiplies each channel by `1 + amount`. */
export function adjustBrightness(color: Rgb, amount: number): Rgb {
  const factor = 1 + amount;
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}
