import type { Cell, Layout } from './layouts';
import { applySmoothStep, hashIntegers, hashSigned, sampleNoise } from './noise';
import { adjustBrightness, mixColors, parseColor, type Pattern, type Rgb, type Texel } from './texel';

/** A point on one cell. `u` runs along the cell's long axis, and `seed` differs between cells. */
interface SurfaceSample {
  u: number;
  v: number;
  color: Rgb;
  seed: number;
  tileSize: number;
  cell: Cell;
}

/** The detail of a material between its joints: grain, veins or speckles. */
export type Surface = (sample: SurfaceSample) => Texel;

export interface JointedPatternOptions {
  layout: Layout;
  surface: Surface;
  /** Sizes in meters. Without a `color`, the joint is a shadow of the base color. */
  joint: { width: number; depth: number; color?: string };
  /** Width of the rounded edge of a cell, in meters. */
  bevelWidth?: number;
  /** Displacement of the joints by noise, in meters. */
  edgeRoughness?: number;
  /** Maximum relative brightness difference of a cell. */
  brightnessVariation?: number;
  /** Each cell is mixed with one of these colors by a random ratio. */
  accentColors?: string[];
}

const JOINT_SHADOW = -0.55;
const EDGE_OCCLUSION = 0.2;
/** Half the width of the antialiased joint edge, as a fraction of the tile. */
const EDGE_FILTER_RADIUS = 1 / 1400;

/** Returns a pattern of cells separated by joints: masonry, boards, tiles or panels. */
export function createJointedPattern(options: JointedPatternOptions): Pattern {
  const {
    layout,
    surface,
    joint,
    bevelWidth = 0.004,
    edgeRoughness = 0,
    brightnessVariation = 0.05,
  } = options;
  const accentColors = (options.accentColors ?? []).map(parseColor);

  return (context) => {
    const { baseColor, tileSize, seed } = context;
    const findCell = layout(context);
    const jointColor = joint.color ? parseColor(joint.color) : adjustBrightness(baseColor, JOINT_SHADOW);
    const filterRadius = tileSize * EDGE_FILTER_RADIUS;

    function getCellColor(cellSeed: number): Rgb {
      const accentColor =
        accentColors[Math.floor(hashIntegers(cellSeed, 1) * accentColors.length)] ?? baseColor;
      const color = mixColors(baseColor, accentColor, hashIntegers(cellSeed, 2) ** 2);
      return adjustBrightness(color, hashSigned(cellSeed, 3) * brightnessVariation);
    }

    function getEdgeOffset(u: number, v: number, axisSeed: number): number {
      if (edgeRoughness === 0) return 0;
      return (
        (edgeRoughness / tileSize) *
        sampleNoise(u, v, { frequency: tileSize * 6, octaveCount: 3, seed: axisSeed })
      );
    }

    return (u, v) => {
      const cell = findCell(u + getEdgeOffset(u, v, seed), v + getEdgeOffset(u, v, seed + 1));
      const cellSeed = cell.id * 7 + seed;
      const [alongU, acrossV] = cell.isRotated ? [v, u] : [u, v];
      const texel = surface({
        u: alongU,
        v: acrossV,
        color: getCellColor(cellSeed),
        seed: cellSeed,
        tileSize,
        cell,
      });

      const faceDistance = cell.edgeDistance - joint.width / 2;
      const coverage = applySmoothStep(-filterRadius, filterRadius, faceDistance);
      const bevel = applySmoothStep(-bevelWidth / 2, bevelWidth, faceDistance);
      const faceColor = adjustBrightness(texel.color, (bevel - 1) * EDGE_OCCLUSION);
      return {
        color: mixColors(jointColor, faceColor, coverage),
        height: (bevel - 1) * joint.depth + bevel * texel.height,
      };
    };
  };
}

const SINGLE_CELL: Cell = { id: 0, edgeDistance: Infinity, localU: 0.5, localV: 0.5, isRotated: false };

/** Returns a pattern that is `surface` without joints. */
export function createSeamlessPattern(surface: Surface): Pattern {
  return ({ baseColor, tileSize, seed }) =>
    (u, v) =>
      surface({ u, v, color: baseColor, seed, tileSize, cell: SINGLE_CELL });
}
