import {
  getDirection,
  getDistance,
  getDotProduct,
  getLeftNormal,
  getSideSign,
  getWallOpenings,
  interpolatePoint,
  offsetPoint,
  type Point,
  type Project,
  subtractVectors,
  toWallCoordinates,
  type WallCurve,
} from '@atrio/engine';

import type { AxisSurvey } from './axisSurvey';
import { createChain, type InsideChain } from './chain';
import { getJambs } from './faceChains';
import { createThicknessChain } from './slantedFaces';
import type { WallFace } from './wallFaces';

/** The radius of the concave face of a curved wall. */
export interface CurveRadius {
  radius: number;
  /** On the face. */
  point: Point;
  center: Point;
}

/** Returns those of `faces` that face the center of `curve`, in the order of its chords. */
function getConcaveFaces({ arc, chords }: WallCurve, faces: WallFace[]): WallFace[] {
  const concaveFaces = faces.filter(
    ({ start, direction }) => getDotProduct(getLeftNormal(direction), subtractVectors(arc.center, start)) < 0,
  );
  return chords.flatMap((chord) =>
    concaveFaces
      .filter(({ wall }) => wall === chord)
      .sort((a, b) => toWallCoordinates(chord, a.start)[0] - toWallCoordinates(chord, b.start)[0]),
  );
}

/**
 * Dimensions a curved wall on its concave face, where a tape can be stretched: its ends, chord, rise, radius and
 * thickness, and the straight distances from one end through its jambs. `faces` are those of the curve.
 */
export function dimensionCurve(
  project: Project,
  curve: WallCurve,
  faces: WallFace[],
  surveys: AxisSurvey[],
  isClear: (point: Point) => boolean,
): { chains: InsideChain[]; radii: CurveRadius[] } {
  const { arc, chords } = curve;
  const concaveFaces = getConcaveFaces(curve, faces);
  if (concaveFaces.length === 0) return { chains: [], radii: [] };
  const side = arc.sweep > 0 ? 'left' : 'right';
  const { thickness } = chords[0];
  const radius = arc.radius - thickness / 2;
  const corners = concaveFaces.flatMap((face) =>
    side === 'left' ? [face.end, face.start] : [face.start, face.end],
  );
  const [start, end] = [corners[0], corners[corners.length - 1]];

  const chordNormal = getLeftNormal(getDirection(start, end));
  const apex = offsetPoint(arc.center, chordNormal, -getSideSign(side) * radius);
  const jambs = chords.flatMap((chord) =>
    [...getWallOpenings(project, chord.id)]
      .sort((a, b) => a.offset - b.offset)
      .flatMap((opening) => getJambs(opening, chord, side)),
  );
  const isStartNearer =
    jambs.length > 0 && getDistance(start, jambs[0]) < getDistance(end, jambs[jambs.length - 1]);
  const jambPath = isStartNearer ? [start, ...jambs] : [...jambs, end];

  const getMiddle = (face: WallFace): Point => interpolatePoint(face.start, face.end, 0.5);
  const clearFaces = concaveFaces.filter((face) => isClear(getMiddle(face)));
  const [thicknessFace, radiusFace] = [1 / 4, 3 / 4].map(
    (ratio) => clearFaces[Math.floor(ratio * clearFaces.length)] ?? concaveFaces[0],
  );
  return {
    chains: [
      ...[start, end].flatMap((corner) => surveys.flatMap((survey) => survey.locateAny([corner]))),
      { ...createChain(start, end), side: 'center' },
      { ...createChain(interpolatePoint(start, end, 0.5), apex), side: 'center' },
      createThicknessChain(thicknessFace, thickness, isClear),
      ...jambPath
        .slice(1)
        .map((point, index): InsideChain => ({ ...createChain(jambPath[index], point), side })),
    ],
    radii: [{ radius, point: getMiddle(radiusFace), center: arc.center }],
  };
}
