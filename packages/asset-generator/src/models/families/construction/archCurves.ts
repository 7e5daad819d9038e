import { createArc, createSymmetricOutline, type Vec2 } from '../../kit';

/** The right half of each arch with a half span of 1, from its springing point to its apex. */
const UNIT_ARCHES = {
  round: (segments) => createArc({ radius: 1, startAngle: 0, endAngle: 90, segments }),
  pointed: (segments) => createArc({ radius: 2, center: [-1, 0], startAngle: 0, endAngle: 60, segments }),
  segmental: (segments) =>
    createArc({ radius: Math.SQRT2, center: [0, -1], startAngle: 45, endAngle: 90, segments }),
  horseshoe: (segments) =>
    createArc({
      radius: 2 / Math.sqrt(3),
      center: [0, 1 / Math.sqrt(3)],
      startAngle: -30,
      endAngle: 90,
      segments,
    }),
  fourCentered: () => [
    [1, 0],
    [0.97, 0.22],
    [0.87, 0.42],
    [0.68, 0.6],
    [0.34, 0.79],
    [0, 1],
  ],
  ogee: () => [
    [1, 0],
    [0.96, 0.3],
    [0.82, 0.58],
    [0.58, 0.8],
    [0.32, 0.98],
    [0.12, 1.22],
    [0, 1.55],
  ],
} satisfies Record<string, (segments: number) => Vec2[]>;

export interface Arch {
  shape: keyof typeof UNIT_ARCHES;
  span: number;
  springHeight: number;
  /** Edges in each half of the curve. */
  segments?: number;
}

/** Returns the [x, z] outline of an arched opening, from its right foot over the apex to its left foot. */
export function createArchCurve({ shape, span, springHeight, segments = 5 }: Arch): Vec2[] {
  const halfSpan = span / 2;
  const curve = UNIT_ARCHES[shape](segments).map(([x, z]): Vec2 => [
    x * halfSpan,
    springHeight + z * halfSpan,
  ]);
  return createSymmetricOutline([[halfSpan, 0], ...curve]);
}

/** Returns the front view of a wall with `opening` cut into its bottom edge. */
export function createArchedWallOutline(options: { width: number; height: number; opening: Vec2[] }): Vec2[] {
  const { width, height, opening } = options;
  return [...opening, [-width / 2, 0], [-width / 2, height], [width / 2, height], [width / 2, 0]];
}

/** Returns the front view of a band of `thickness` around the sides and top of `arch`. */
export function createArchBand(arch: Arch, thickness: number): Vec2[] {
  return [
    ...createArchCurve({ ...arch, span: arch.span + 2 * thickness }),
    ...createArchCurve(arch).reverse(),
  ];
}
