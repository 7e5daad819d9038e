import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  createPrism,
  getSampleTreads,
  getSignedArea,
  getFaceNormal,
  type Point,
  type Point3,
  rotatePoint,
  type Stair,
} from '@atrio/engine';
import type { ReactElement } from 'react';

import { type ColoredPolygon, PolygonPicture } from './PolygonPicture';

type StairShapePictureProps = Pick<Stair, 'shape' | 'turn'>;

const { lightWood, sillStone, whiteTrim } = FIXTURE_APPEARANCES;
const STEP_HEIGHT = 0.1;
/** The plan rotation from which each left-turning shape is easiest to recognize. */
const VIEW_ANGLES: Record<Stair['shape'], number> = { straight: -45, L: -5, U: -12, spiral: -85 };
const FORESHORTENING = 0.85;

function getFaceColor([x, y, z]: Point3): string {
  if (z > 0) return lightWood.color;
  return Math.abs(x) > Math.abs(y) ? sillStone.color : whiteTrim.color;
}

/** Returns an axonometric view. Each step lies above the previous one, so their order is the painting order. */
function createStairView({ shape, turn }: StairShapePictureProps): ColoredPolygon[] {
  const projectVertex = ([x, y, z]: Point3): Point => {
    const [viewX, viewY] = rotatePoint([x, y], VIEW_ANGLES[shape]);
    return [viewX, viewY * FORESHORTENING + z];
  };
  return getSampleTreads(shape)
    .flatMap((outline, index) =>
      createPrism({
        outline,
        bottom: index * STEP_HEIGHT,
        top: (index + 1) * STEP_HEIGHT,
        materialId: whiteTrim.id,
      }),
    )
    .map((face) => ({ outline: face.vertices.map(projectVertex), color: getFaceColor(getFaceNormal(face)) }))
    .filter(({ outline }) => getSignedArea(outline) > 0)
    .map(({ outline, color }) => ({
      outline: outline.map(([x, y]) => [turn === 'left' ? x : -x, y]),
      color,
    }));
}

export function StairShapePicture(props: StairShapePictureProps): ReactElement {
  return (
    <PolygonPicture
      pictureKey={`stair-${props.shape}-${props.turn}`}
      createPolygons={() => createStairView(props)}
    />
  );
}
