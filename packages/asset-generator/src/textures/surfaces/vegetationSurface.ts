import type { Surface } from '../jointedPattern';
import { applySmoothStep, sampleNoise } from '../noise';
import { adjustBrightness, mixColors, parseColor } from '../texel';

interface VegetationOptions {
  shadeColor: string;
  tipColor: string;
  patchColor: string;
  /** Maximum ratio of `patchColor`. */
  patchStrength: number;
}

/** Low planting seen from above. It has no large features, which would reveal the tile's repetition. */
export function createVegetationSurface(options: VegetationOptions): Surface {
  const shadeColor = parseColor(options.shadeColor);
  const tipColor = parseColor(options.tipColor);
  const patchColor = parseColor(options.patchColor);

  return ({ u, v, color, seed, tileSize }) => {
    const patch = sampleNoise(u, v, { frequency: tileSize * 3, octaveCount: 4, seed });
    const tuft = sampleNoise(u, v, { frequency: tileSize * 14, octaveCount: 2, seed: seed + 1 });
    const blade = Math.max(
      sampleNoise(u, v, { frequency: 340, frequencyV: 90, seed: seed + 2 }),
      sampleNoise(u + v, v, { frequency: 250, frequencyV: 80, seed: seed + 3 }),
      sampleNoise(u - v, v, { frequency: 250, frequencyV: 80, seed: seed + 4 }),
    );
    const height = blade + tuft * 0.35;
    const patchedColor = mixColors(color, patchColor, applySmoothStep(0, 0.8, patch) * options.patchStrength);
    const shadedColor = mixColors(patchedColor, shadeColor, applySmoothStep(0.3, -0.5, height));
    const tippedColor = mixColors(shadedColor, tipColor, applySmoothStep(0.35, 1.1, height));
    return { color: adjustBrightness(tippedColor, patch * 0.03), height: height * 0.004 };
  };
}
