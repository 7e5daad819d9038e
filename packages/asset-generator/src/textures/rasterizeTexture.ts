import { wrapValue } from './noise';
import type { TextureShader } from './texel';

/** Square RGB images whose first row is the top of the tile. */
interface TexturePixels {
  color: Uint8ClampedArray;
  /** Tangent-space normals with green pointing up, as three and glTF expect. */
  normal: Uint8ClampedArray;
}

function computeNormalPixels(heights: Float32Array, resolution: number, tileSize: number): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(heights.length * 3);
  const sampleSpacing = (2 * tileSize) / resolution;
  const getHeight = (column: number, row: number): number =>
    heights[wrapValue(row, resolution) * resolution + wrapValue(column, resolution)];
  for (let row = 0; row < resolution; row++) {
    for (let column = 0; column < resolution; column++) {
      const x = (getHeight(column - 1, row) - getHeight(column + 1, row)) / sampleSpacing;
      const y = (getHeight(column, row + 1) - getHeight(column, row - 1)) / sampleSpacing;
      const length = Math.sqrt(x * x + y * y + 1);
      const channels = [x, y, 1].map((component) => (component / length + 1) * 127.5);
      pixels.set(channels, (row * resolution + column) * 3);
    }
  }
  return pixels;
}

export function rasterizeTexture(shader: TextureShader, resolution: number, tileSize: number): TexturePixels {
  const color = new Uint8ClampedArray(resolution * resolution * 3);
  const heights = new Float32Array(resolution * resolution);
  for (let row = 0; row < resolution; row++) {
    for (let column = 0; column < resolution; column++) {
      const pixelIndex = row * resolution + column;
      const texel = shader((column + 0.5) / resolution, 1 - (row + 0.5) / resolution);
      color.set(texel.color, pixelIndex * 3);
      heights[pixelIndex] = texel.height;
    }
  }
  return { color, normal: computeNormalPixels(heights, resolution, tileSize) };
}
