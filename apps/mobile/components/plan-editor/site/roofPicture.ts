import { FIXTURE_APPEARANCES, getAppearance } from '@atrio/catalog';
import {
  computeRoofGeometry,
  createPrism,
  createRectangle,
  type Face,
  getFaceNormal,
  getPlaneRise,
  type Point,
  type RoofPlane,
  type RoofShape,
  type RoofType,
} from '@atrio/engine';

import type { ColoredPolygon } from '../structures/PolygonPicture';
import { createAxonometricView } from './axonometricView';

const OUTLINE = createRectangle([0, 0], 7.5, 5.5);
const WALL_HEIGHT = 2;
const VIEW_ANGLE = -38;
const ROOFING_MATERIAL_ID = 'clay-tile';
const SAMPLE_SLOPES: Record<RoofType, Pick<RoofShape, 'pitch' | 'direction'>> = {
  flat: { pitch: 0 },
  gable: { pitch: 42 },
  hip: { pitch: 42 },
  mansard: { pitch: 16 },
  modern: { pitch: 20, direction: 270 },
};

function getFaceColor(face: Face): string {
  const [x, , z] = getFaceNormal(face);
  if (z > 0.1) return getAppearance(ROOFING_MATERIAL_ID).color;
  return (x > 0.5 ? FIXTURE_APPEARANCES.sillStone : FIXTURE_APPEARANCES.whiteTrim).color;
}

/** A plane that rises towards the viewer, who is to the south-east, lies at the back. */
function getViewDepth({ uphill, pitch }: RoofPlane): number {
  return (uphill[0] - uphill[1]) * pitch;
}

/** Returns a picture of a small house with a roof of `type`. */
export function createRoofPicture(type: RoofType): ColoredPolygon[] {
  const { planes } = computeRoofGeometry({ type, outline: OUTLINE, overhang: 0, ...SAMPLE_SLOPES[type] });
  const faces = planes
    .sort((a, b) => getViewDepth(b) - getViewDepth(a))
    .flatMap((plane) =>
      createPrism({
        outline: plane.region,
        bottom: 0,
        top: (point: Point) => WALL_HEIGHT + getPlaneRise(plane, point),
        materialId: ROOFING_MATERIAL_ID,
      }),
    );
  return createAxonometricView(faces, VIEW_ANGLE, getFaceColor);
}
