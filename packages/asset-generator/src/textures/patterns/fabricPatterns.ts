import { createSeamlessPattern } from '../jointedPattern';
import { sampleNoise } from '../noise';
import { createMottledSurface } from '../surfaces/mineralSurfaces';
import { adjustBrightness, type Pattern } from '../texel';

interface WeaveOptions {
  /** Width and length in meters of a visible piece of thread. */
  threadWidth: number;
  threadLength: number;
  /** Brightness amplitude of the threads. */
  contrast: number;
}

function createWeavePattern({ threadWidth, threadLength, contrast }: WeaveOptions): Pattern {
  return createSeamlessPattern(({ u, v, color, seed, tileSize }) => {
    const crossFrequency = tileSize / threadWidth;
    const lengthFrequency = tileSize / threadLength;
    const warp = sampleNoise(u, v, { frequency: crossFrequency, frequencyV: lengthFrequency, seed });
    const weft = sampleNoise(u, v, {
      frequency: lengthFrequency,
      frequencyV: crossFrequency,
      seed: seed + 1,
    });
    return { color: adjustBrightness(color, (warp + weft) * contrast), height: 0 };
  });
}

const linenPattern = createWeavePattern({ threadWidth: 0.005, threadLength: 0.06, contrast: 0.07 });
const bouclePattern = createWeavePattern({ threadWidth: 0.009, threadLength: 0.012, contrast: 0.09 });
const velvetPattern = createSeamlessPattern(
  createMottledSurface({ mottling: 0.1, mottleSize: 0.16, grain: 0.03, relief: 0 }),
);
const leatherPattern = createSeamlessPattern(
  createMottledSurface({ mottling: 0.07, mottleSize: 0.1, grain: 0.1, relief: 0 }),
);

export const fabricPatterns: Record<string, Pattern> = {
  'linen-natural': linenPattern,
  'linen-gray': linenPattern,
  'linen-sage': linenPattern,
  'linen-blue': linenPattern,
  'boucle-ivory': bouclePattern,
  'boucle-charcoal': bouclePattern,
  'velvet-emerald': velvetPattern,
  'velvet-navy': velvetPattern,
  'velvet-mustard': velvetPattern,
  'velvet-rose': velvetPattern,
  'leather-cognac': leatherPattern,
  'leather-black': leatherPattern,
};
