import type { Surface } from '../jointedPattern';
import { applySmoothStep, hashIntegers, sampleNoise } from '../noise';
import { adjustBrightness } from '../texel';

/** Adds the wedge and the shadow of overlapping courses, as in slates and clapboards, to `surface`. */
export function addCourseOverlap(
  surface: Surface,
  { thickness, shadow }: { thickness: number; shadow: number },
): Surface {
  return (sample) => {
    const texel = surface(sample);
    const { localV } = sample.cell;
    const shadowStart = 0.72 + hashIntegers(sample.seed, 9) * 0.12;
    const brightness = (0.5 - localV) * shadow * 0.3 - applySmoothStep(shadowStart, 1, localV) * shadow;
    return {
      color: adjustBrightness(texel.color, brightness),
      height: texel.height + (1 - localV) * thickness,
    };
  };
}

/** Adds a half-round profile across each cell, as in barrel tiles and corrugated sheets, to `surface`. */
export function addRollProfile(
  surface: Surface,
  { height, shadow }: { height: number; shadow: number },
): Surface {
  return (sample) => {
    const texel = surface(sample);
    const roll = Math.sin(Math.PI * sample.cell.localU);
    return {
      color: adjustBrightness(texel.color, (roll - 0.75) * shadow),
      height: texel.height + roll * height,
    };
  };
}

/** Fibers or rain streaks that run along v. `streakWidth` and `relief` are in meters. */
export function createStreakedSurface({
  contrast,
  streakWidth,
  relief,
}: {
  contrast: number;
  streakWidth: number;
  relief: number;
}): Surface {
  return ({ u, v, color, seed, tileSize }) => {
    const streak = sampleNoise(u, v, {
      frequency: tileSize / streakWidth,
      frequencyV: tileSize * 2,
      octaveCount: 3,
      seed,
    });
    const cloud = sampleNoise(u, v, { frequency: tileSize * 2, octaveCount: 3, seed: seed + 1 });
    return { color: adjustBrightness(color, (streak + cloud / 2) * contrast), height: streak * relief };
  };
}
