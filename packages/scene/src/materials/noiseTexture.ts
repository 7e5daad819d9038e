import { DataTexture, LinearFilter, LinearMipmapLinearFilter, MathUtils, RepeatWrapping } from 'three';

/** Edge length in texels. `sampleNoise` in the shaders depends on it. */
export const NOISE_SIZE = 64;
const NOISE_SEED = 7;

/** Returns four independent channels of white noise, which the shaders interpolate into value noise. */
export function createNoiseTexture(): DataTexture {
  MathUtils.seededRandom(NOISE_SEED);
  const texels = new Uint8Array(NOISE_SIZE * NOISE_SIZE * 4).map(() => MathUtils.seededRandom() * 256);
  const texture = new DataTexture(texels, NOISE_SIZE, NOISE_SIZE);
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}
