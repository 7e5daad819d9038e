import { FIXTURE_APPEARANCES, getAppearance } from '@atrio/catalog';
import {
  computeRoofGeometry,
  createPrism,
  createRectangle,
  type Face,
  getFaceNormal,
  getPlaneRise,
  type RoofShape,
  type RoofType,
} from '@atrio/engine';

import type { ColoredPolygon } from '../pictures/PolygonPicture';
import { createAxonometricView } from '../pictures/axonometricView';

const OUTLINE = createRectangle([0, 0], 7.5, 5.5);
const WALL_HEIGHT = 2;
const VIEW_ANGLE = -38;
const ROOFING_ID = 'clay-tile';
const SHADED_ROOFING_ID = 'clay-tile-flat';
const { sillStone, whiteTrim } = FIXTURE_APPEARANCES;
const SAMPLE_SLOPES: Record<RoofType, Pick<RoofShape, 'pitch' | 'direction'>> = {
  flat: { pitch: 0 },
  gable: { pitch: 42 },
  hip: { pitch: 42 },
  mansard: { pitch: 16 },
  modern: { pitch: 20, direction: 270 },
};

function getFaceColor(face: Face): string {
  const isShadedWall = face.materialId === whiteTrim.id && getFaceNormal(face)[0] > 0.5;
  return (isShadedWall ? sillStone : getAppearance(face.materialId)).color;
}

/** Returns a picture of a small house with a roof of `type`. */
export function createRoofPicture(type: RoofType): ColoredPolygon[] {
  const { planes } = computeRoofGeometry({ type, outline: OUTLINE, overhang: 0, ...SAMPLE_SLOPES[type] });
  const prisms = planes.map((plane) =>
    createPrism({
      outline: plane.region,
      bottom: 0,
      top: (point) => WALL_HEIGHT + getPlaneRise(plane, point),
      materialId: whiteTrim.id,
      topMaterialId: Math.abs(plane.uphill[0]) > 0.5 ? SHADED_ROOFING_ID : ROOFING_ID,
    }),
  );
  // The planes are painted last, over the prism sides that lie inside the house.
  const faces = [...prisms.flatMap((prism) => prism.slice(1)), ...prisms.map(([top]) => top)];
  return createAxonometricView(faces, VIEW_ANGLE, getFaceColor);
}
