import type { Surface } from '../jointedPattern';
import { applySmoothStep, sampleNoise, wrapValue } from '../noise';
import { adjustBrightness, mixColors, type Rgb } from '../texel';

interface WoodOptions {
  /** Strength of the growth rings, in [0, 1]. */
  contrast: number;
  hasKnots?: boolean;
}

const RINGS_PER_METER = 26;

/** Late wood is darker and redder than early wood. */
function getLateWoodColor([red, green, blue]: Rgb): Rgb {
  return [red * 0.62, green * 0.54, blue * 0.47];
}

/** Flat-sawn timber with its grain along u. */
export function createWoodSurface({ contrast, hasKnots = false }: WoodOptions): Surface {
  return ({ u, v, color, seed, tileSize }) => {
    const figure = sampleNoise(u, v, {
      frequency: tileSize * 0.9,
      frequencyV: tileSize * 6,
      octaveCount: 2,
      seed,
    });
    const fiber = sampleNoise(u, v, {
      frequency: tileSize * 4,
      frequencyV: 150,
      octaveCount: 2,
      seed: seed + 1,
    });
    const knotField = hasKnots
      ? sampleNoise(u, v, { frequency: tileSize * 5, frequencyV: tileSize * 8, seed: seed + 2 })
      : 0;
    const knot = applySmoothStep(0.8, 0.92, knotField);

    const ringPhase = wrapValue(
      v * Math.round(tileSize * RINGS_PER_METER) +
        figure * 3.4 +
        fiber * 0.2 +
        applySmoothStep(0.5, 1, knotField),
    );
    const ring = applySmoothStep(0.35, 0.85, ringPhase) * applySmoothStep(1, 0.85, ringPhase);
    const grainColor = mixColors(color, getLateWoodColor(color), ring * contrast * 0.6 + knot * 0.9);
    const brightness = (0.06 + figure * 0.14 + fiber * 0.13) * contrast;
    return { color: adjustBrightness(grainColor, brightness), height: (fiber - ring) * 0.0004 * contrast };
  };
}
