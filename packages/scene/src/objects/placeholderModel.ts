import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import { PLACEHOLDER_FOOTPRINT } from '@atrio/engine';
import {
  BoxGeometry,
  Color,
  Float32BufferAttribute,
  Matrix4,
  SphereGeometry,
  TorusGeometry,
  type BufferGeometry,
} from 'three';

import { createModelPrimitive, type ModelPrimitive } from './model';

const BOX_SIZE = PLACEHOLDER_FOOTPRINT.w;
const HOOK_RADIUS = 0.08;
const HOOK_HEIGHT = 0.37;
const DOT_HEIGHT = 0.19;
const STROKE_RADIUS = 0.025;
const SEGMENT_COUNT = 10;

function createColoredPrimitive(geometry: BufferGeometry, hexColor: string): ModelPrimitive {
  const color = new Color(hexColor).toArray();
  const colors = Array.from({ length: geometry.attributes.position.count }, () => color).flat();
  geometry.setAttribute('color', new Float32BufferAttribute(colors, 3));
  return createModelPrimitive(geometry, 'matte', new Matrix4());
}

/** Returns a box with a question mark on its front, drawn for a catalog id that this version lacks. */
export function createPlaceholderModel(): ModelPrimitive[] {
  const box = new BoxGeometry(BOX_SIZE, BOX_SIZE, BOX_SIZE).translate(0, BOX_SIZE / 2, 0);
  const hook = new TorusGeometry(HOOK_RADIUS, STROKE_RADIUS, SEGMENT_COUNT, SEGMENT_COUNT, 1.5 * Math.PI)
    .rotateZ(-Math.PI / 2)
    .translate(0, HOOK_HEIGHT, BOX_SIZE / 2);
  const dot = new SphereGeometry(STROKE_RADIUS, SEGMENT_COUNT, SEGMENT_COUNT).translate(
    0,
    DOT_HEIGHT,
    BOX_SIZE / 2,
  );
  return [
    createColoredPrimitive(box, FIXTURE_APPEARANCES.placeholder.color),
    createColoredPrimitive(hook, FIXTURE_APPEARANCES.darkFrame.color),
    createColoredPrimitive(dot, FIXTURE_APPEARANCES.darkFrame.color),
  ];
}
