import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import { createPrism, type Face, getFaceNormal, getSampleTreads, type Stair } from '@atrio/engine';
import type { ReactElement } from 'react';

import { createAxonometricView } from '../pictures/axonometricView';
import { type ColoredPolygon, PolygonPicture } from '../pictures/PolygonPicture';

type StairShapePictureProps = Pick<Stair, 'shape' | 'turn'>;

const { lightWood, sillStone, whiteTrim } = FIXTURE_APPEARANCES;
const STEP_HEIGHT = 0.1;
/** The plan rotation from which each left-turning shape is easiest to recognize. */
const VIEW_ANGLES: Record<Stair['shape'], number> = { straight: -45, L: -5, U: -12, spiral: -85 };
const FORESHORTENING = 0.85;

function getFaceColor(face: Face): string {
  const [x, y, z] = getFaceNormal(face);
  if (z > 0) return lightWood.color;
  return Math.abs(x) > Math.abs(y) ? sillStone.color : whiteTrim.color;
}

/** Returns an axonometric view. Each step lies above the previous one, so their order is the painting order. */
function createStairView({ shape, turn }: StairShapePictureProps): ColoredPolygon[] {
  const faces = getSampleTreads(shape).flatMap((outline, index) =>
    createPrism({
      outline,
      bottom: index * STEP_HEIGHT,
      top: (index + 1) * STEP_HEIGHT,
      materialId: whiteTrim.id,
    }),
  );
  return createAxonometricView(faces, VIEW_ANGLES[shape], getFaceColor, FORESHORTENING).map(
    ({ outline, color }) => ({
      outline: outline.map(([x, y]) => [turn === 'left' ? x : -x, y]),
      color,
    }),
  );
}

export function StairShapePicture(props: StairShapePictureProps): ReactElement {
  return (
    <PolygonPicture
      pictureKey={`stair-${props.shape}-${props.turn}`}
      createPolygons={() => createStairView(props)}
    />
  );
}
