import { createRandom } from '@atrio/engine';
import { DataTexture, LinearFilter, LinearMipmapLinearFilter, RepeatWrapping } from 'three';

/** Edge length in texels. `sampleNoise` in the shaders depends on it. */
export const NOISE_SIZE = 64;

/** Returns four independent channels of white noise, which the shaders interpolate into value noise. */
export function createNoiseTexture(): DataTexture {
  const random = createRandom('noise');
  const texels = new Uint8Array(NOISE_SIZE * NOISE_SIZE * 4).map(() => random() * 256);
  const texture = new DataTexture(texels, NOISE_SIZE, NOISE_SIZE);
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}
