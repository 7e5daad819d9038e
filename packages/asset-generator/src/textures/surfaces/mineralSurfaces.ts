import type { Surface } from '../jointedPattern';
import { applySmoothStep, hashIntegers, hashSigned, sampleNoise, wrapValue } from '../noise';
import { adjustBrightness, mixColors, parseColor } from '../texel';

interface MottledOptions {
  /** Brightness amplitude and size in meters of the large blotches. */
  mottling: number;
  mottleSize?: number;
  /** Brightness amplitude of the fine grain. */
  grain: number;
  /** Relief amplitude in meters. */
  relief: number;
}

/** Clay, stone, concrete and plaster. */
export function createMottledSurface({ mottling, mottleSize = 0.2, grain, relief }: MottledOptions): Surface {
  return ({ u, v, color, seed, tileSize }) => {
    const blotch = sampleNoise(u, v, { frequency: tileSize / mottleSize, octaveCount: 5, seed });
    const speck = sampleNoise(u, v, { frequency: 190, octaveCount: 2, seed: seed + 1 });
    return {
      color: adjustBrightness(color, blotch * mottling + speck * grain),
      height: (blotch + speck / 6) * relief,
    };
  };
}

/** Sedimentary stone with bands along u and small pits. */
export function createBandedSurface({
  contrast,
  pitDarkness,
}: {
  contrast: number;
  pitDarkness: number;
}): Surface {
  return ({ u, v, color, seed, tileSize }) => {
    const waviness = sampleNoise(u, v, { frequency: tileSize * 2, seed: seed + 2 }) * (0.03 / tileSize);
    const band = sampleNoise(u, v + waviness, {
      frequency: tileSize,
      frequencyV: tileSize * 12,
      octaveCount: 4,
      seed,
    });
    const pore = sampleNoise(u, v, { frequency: 90, frequencyV: 240, octaveCount: 2, seed: seed + 1 });
    const pit = applySmoothStep(0.55, 0.85, pore - band / 3);
    return {
      color: adjustBrightness(color, band * contrast + pore * 0.02 - pit * pitDarkness),
      height: band * 0.001 - pit * 0.001,
    };
  };
}

export interface MarbleOptions {
  veinColor: string;
  /** Relative width of the main veins; about 0.02 for hairlines and 0.1 for bold veins. */
  veinWidth: number;
  /** Ratio of `veinColor` in the clouds between the veins. */
  clouding: number;
}

/** Veins are the zero contours of turbulent noise that is stretched along a diagonal. */
export function createMarbleSurface(options: MarbleOptions): Surface {
  const veinColor = parseColor(options.veinColor);
  return ({ u, v, color, seed, tileSize }) => {
    const diagonal = hashIntegers(seed, 5) < 0.5 ? v + u : v - u;
    const turbulence = sampleNoise(u, v, { frequency: tileSize * 3, octaveCount: 5, seed });
    const mainField =
      sampleNoise(u, diagonal, { frequency: 1, frequencyV: tileSize * 1.6, seed: seed + 1 }) +
      turbulence * 0.16;
    const branchField =
      sampleNoise(u, diagonal, { frequency: tileSize * 2, frequencyV: tileSize * 4, seed: seed + 2 }) +
      turbulence * 0.35;
    const strength = applySmoothStep(
      -0.5,
      0.6,
      sampleNoise(u, v, { frequency: tileSize * 2, seed: seed + 3 }),
    );

    const mainVein = Math.exp(-Math.abs(mainField) / (options.veinWidth * (0.2 + strength))) * strength;
    const halo = Math.exp(-Math.abs(mainField) * 5) * strength * 0.14;
    const branchVein = Math.exp(-Math.abs(branchField) * 38) * (1 - strength) * 0.42;
    const cloud = applySmoothStep(-0.4, 1, turbulence) * options.clouding;
    return { color: mixColors(color, veinColor, mainVein * 0.8 + halo + branchVein + cloud), height: 0 };
  };
}

/** Granite and terrazzo: each of `speckColors` covers the peaks of its own noise field. */
export function createSpeckledSurface(options: {
  speckColors: string[];
  speckSize: number;
  threshold: number;
}): Surface {
  const speckColors = options.speckColors.map(parseColor);
  return ({ u, v, color, seed, tileSize }) => {
    const cloud = sampleNoise(u, v, { frequency: tileSize * 6, octaveCount: 3, seed });
    const speckledColor = speckColors.reduce((mixedColor, speckColor, index) => {
      const frequency = (tileSize / options.speckSize) * (1 + index * 0.27);
      const field = sampleNoise(u, v, { frequency, octaveCount: 2, seed: seed + index + 1 });
      return mixColors(
        mixedColor,
        speckColor,
        applySmoothStep(options.threshold, options.threshold + 0.1, field),
      );
    }, color);
    return { color: adjustBrightness(speckledColor, cloud * 0.03), height: 0 };
  };
}

/** Compacted layers of earth with wavy boundaries. */
export function createStratifiedSurface(options: { layerHeight: number; layerColors: string[] }): Surface {
  const layerColors = options.layerColors.map(parseColor);
  const earthSurface = createMottledSurface({ mottling: 0.04, grain: 0.07, relief: 0.003 });
  return (sample) => {
    const { u, v, color, seed, tileSize } = sample;
    const layerCount = Math.round(tileSize / options.layerHeight);
    const position =
      v * layerCount +
      0.55 * sampleNoise(u, v, { frequency: 2, frequencyV: layerCount / 3, octaveCount: 6, seed });
    const layerIndex = wrapValue(Math.floor(position), layerCount);
    const layerColor = layerColors[Math.floor(hashIntegers(layerIndex, seed) * layerColors.length)];
    const compaction = (wrapValue(position) - 0.5) * 0.08 + hashSigned(layerIndex, seed, 1) * 0.03;
    return earthSurface({
      ...sample,
      color: adjustBrightness(mixColors(color, layerColor, 0.7), compaction),
    });
  };
}
