import { interpolateValue } from '@atrio/engine';
import { addRod, addTube, repeatRadially } from '../../../kit';
import type { Finish, Model, Vec3 } from '../../../kit';

/** Adds a tapering square tower of four legs with cross bracing. */
export function addLatticeMast(
  model: Model,
  options: {
    baseWidth: number;
    topWidth: number;
    height: number;
    bayCount: number;
    radius: number;
    material: Finish;
  },
): void {
  const { baseWidth, topWidth, height, bayCount, radius, material } = options;
  const getCorner = (side: number, bay: number): Vec3 => {
    const halfWidth = interpolateValue(baseWidth, topWidth, bay / bayCount) / 2;
    return [side * halfWidth, -halfWidth, (height * bay) / bayCount];
  };
  const brace = { radius: radius * 0.55, segments: 3, capped: false, creaseAngle: 180, material };
  repeatRadially(model, 4, () => {
    addRod(model, { start: getCorner(1, 0), end: getCorner(1, bayCount), radius, material });
    for (let bay = 0; bay < bayCount; bay++) {
      for (const side of [-1, 1])
        addRod(model, { ...brace, start: getCorner(side, bay + 0.05), end: getCorner(-side, bay + 1) });
      addRod(model, { ...brace, start: getCorner(-1, bay + 1), end: getCorner(1, bay + 1) });
    }
  });
}

/** Adds two chords with equal point counts and the zigzag web between them. */
export function addTruss(
  model: Model,
  options: { chords: [Vec3[], Vec3[]]; radius: number; material: Finish },
): void {
  const { chords, radius, material } = options;
  for (const path of chords) addTube(model, { path, radius, segments: 4, material });
  chords[0].slice(1).forEach((_, index) =>
    addRod(model, {
      start: chords[index % 2][index],
      end: chords[(index + 1) % 2][index + 1],
      radius: radius * 0.6,
      segments: 3,
      capped: false,
      creaseAngle: 180,
      material,
    }),
  );
}
