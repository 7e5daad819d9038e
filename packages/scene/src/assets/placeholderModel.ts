import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import { PLACEHOLDER_FOOTPRINT } from '@atrio/engine';
import { Box3, BoxGeometry, type BufferGeometry, Color, SphereGeometry, TorusGeometry, Vector3 } from 'three';

import { type ModelPrimitive, QUANTIZATION_SCALES, VERTEX_LAYOUT, WORD_BYTES } from './model';

const BOX_SIZE = PLACEHOLDER_FOOTPRINT.w;
const HOOK_RADIUS = 0.08;
const HOOK_HEIGHT = 0.37;
const DOT_HEIGHT = 0.19;
const STROKE_RADIUS = 0.025;
const SEGMENT_COUNT = 10;

function quantizeValues(values: Vector3 | Color, scale: number): number[] {
  return [...values].map((value) => Math.round(value * scale));
}

function createColoredPrimitive({ attributes, index }: BufferGeometry, hexColor: string): ModelPrimitive {
  const vertexCount = attributes.position.count;
  const vertices = new Int16Array(vertexCount * VERTEX_LAYOUT.stride);
  const bytes = new Uint8Array(vertices.buffer);
  const color = quantizeValues(new Color(hexColor), QUANTIZATION_SCALES.color);
  for (let vertexIndex = 0; vertexIndex < vertexCount; vertexIndex++) {
    const offset = vertexIndex * VERTEX_LAYOUT.stride;
    const position = new Vector3().fromBufferAttribute(attributes.position, vertexIndex);
    const normal = new Vector3().fromBufferAttribute(attributes.normal, vertexIndex);
    vertices.set(quantizeValues(position, QUANTIZATION_SCALES.position), offset + VERTEX_LAYOUT.position);
    bytes.set(
      quantizeValues(normal, QUANTIZATION_SCALES.normal),
      (offset + VERTEX_LAYOUT.normal) * WORD_BYTES,
    );
    bytes.set(color, (offset + VERTEX_LAYOUT.color) * WORD_BYTES);
  }
  return {
    materialName: 'matte',
    vertexCount,
    vertices,
    indices: new Uint16Array(index?.array ?? []),
    metersPerUnit: 1 / QUANTIZATION_SCALES.position,
    bounds: new Box3().setFromArray(attributes.position.array),
  };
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
