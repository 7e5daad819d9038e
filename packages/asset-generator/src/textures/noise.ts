import { interpolateValue } from '@atrio/engine';

/** Returns a deterministic pseudo-random value in [0, 1) for up to three integers. */
export function hashIntegers(a: number, b = 0, c = 0): number {
  let hash = Math.imul(a, 0x27d4eb2d) ^ Math.imul(b + 0x9e37, 0x165667b1) ^ Math.imul(c + 0x85eb, 0x2c1b3c6d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns `hashIntegers` mapped to [-1, 1). */
export function hashSigned(a: number, b = 0, c = 0): number {
  return hashIntegers(a, b, c) * 2 - 1;
}

/** Returns `value` modulo `period` in [0, period). */
export function wrapValue(value: number, period = 1): number {
  return value - Math.floor(value / period) * period;
}

/** Returns 0 at `start`, 1 at `end` and a Hermite curve between them. */
export function applySmoothStep(start: number, end: number, value: number): number {
  const ratio = Math.min(Math.max((value - start) / (end - start), 0), 1);
  return ratio * ratio * (3 - 2 * ratio);
}

interface NoiseOptions {
  /** Lattice cells across the tile. It is rounded to an integer so that the noise tiles. */
  frequency: number;
  /** Lattice cells along v, if different from `frequency`. */
  frequencyV?: number;
  octaveCount?: number;
  seed?: number;
}

function sampleGradientNoise(u: number, v: number, periodU: number, periodV: number, seed: number): number {
  const x = u * periodU + hashIntegers(seed, 1);
  const y = v * periodV + hashIntegers(seed, 2);
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sampleCorner = (cornerX: number, cornerY: number): number => {
    const wrappedX = wrapValue(cornerX, periodU);
    const wrappedY = wrapValue(cornerY, periodV);
    return (
      hashSigned(wrappedX, wrappedY, seed) * (x - cornerX) +
      hashSigned(wrappedX, wrappedY, ~seed) * (y - cornerY)
    );
  };
  const ratioX = applySmoothStep(column, column + 1, x);
  const lowerValue = interpolateValue(sampleCorner(column, row), sampleCorner(column + 1, row), ratioX);
  const upperValue = interpolateValue(
    sampleCorner(column, row + 1),
    sampleCorner(column + 1, row + 1),
    ratioX,
  );
  return 2 * interpolateValue(lowerValue, upperValue, applySmoothStep(row, row + 1, y));
}

const OCTAVE_GAIN = 0.55;

/** Returns fractal noise of roughly [-1, 1] with period 1 in both `u` and `v`. */
export function sampleNoise(u: number, v: number, options: NoiseOptions): number {
  const { frequency, frequencyV = frequency, octaveCount = 1, seed = 0 } = options;
  const periodU = Math.max(1, Math.round(frequency));
  const periodV = Math.max(1, Math.round(frequencyV));
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave++) {
    sum +=
      OCTAVE_GAIN ** octave *
      sampleGradientNoise(u, v, periodU << octave, periodV << octave, seed * 31 + octave);
  }
  return sum;
}
