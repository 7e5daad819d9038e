import type { Surface } from '../jointedPattern';
import { applySmoothStep, hashIntegers, sampleNoise } from '../noise';
import { adjustBrightness, mixColors, parseColor } from '../texel';

/** Alternates two colors on a grid of `squareSize` meters before applying `surface`. */
export function addCheckerColors(surface: Surface, squareSize: number, hexColors: [string, string]): Surface {
  const colors = hexColors.map(parseColor);
  return (sample) => {
    const squareCount = Math.round(sample.tileSize / squareSize);
    const parity = (Math.floor(sample.u * squareCount) + Math.floor(sample.v * squareCount)) % 2;
    return surface({ ...sample, color: colors[parity] });
  };
}

/** An eight-petal flower in each tile, with quarter rings that join into circles at the corners. */
export function createEncausticSurface(hexColors: {
  ground: string;
  outline: string;
  accent: string;
}): Surface {
  const groundColor = parseColor(hexColors.ground);
  const outlineColor = parseColor(hexColors.outline);
  const accentColor = parseColor(hexColors.accent);
  const getCoverage = (signedDistance: number): number => applySmoothStep(0.005, -0.005, signedDistance);

  return ({ u, v, cell, seed }) => {
    const x = Math.abs(cell.localU - 0.5);
    const y = Math.abs(cell.localV - 0.5);
    const centerDistance = Math.hypot(x, y);
    const cornerDistance = Math.hypot(0.5 - x, 0.5 - y);
    const petalRadius = 0.13 + 0.17 * Math.abs(Math.cos(4 * Math.atan2(y, x)));

    const outlineDistance = Math.min(centerDistance - petalRadius, Math.abs(cornerDistance - 0.31) - 0.028);
    const accentDistance = Math.min(
      centerDistance - 0.075,
      1 - x - y - 0.2,
      Math.abs(cornerDistance - 0.245) - 0.008,
    );
    const outlinedColor = mixColors(groundColor, outlineColor, getCoverage(outlineDistance));
    const color = mixColors(outlinedColor, accentColor, getCoverage(accentDistance));
    return {
      color: adjustBrightness(color, sampleNoise(u, v, { frequency: 12, octaveCount: 4, seed }) * 0.03),
      height: 0,
    };
  };
}

/** Rippled glass. Each cell takes one of `paneColors`, or the base color if there are none. */
export function createGlassSurface(paneColors: string[] = []): Surface {
  const colors = paneColors.map(parseColor);
  return ({ u, v, color, cell, seed, tileSize }) => {
    const paneColor = colors[Math.floor(hashIntegers(seed, 4) * colors.length)] ?? color;
    const ripple = sampleNoise(u, v, { frequency: tileSize * 18, octaveCount: 2, seed });
    const glow = applySmoothStep(0, 0.06, cell.edgeDistance);
    return { color: adjustBrightness(paneColor, ripple * 0.1 + glow * 0.22 - 0.12), height: ripple * 0.004 };
  };
}
