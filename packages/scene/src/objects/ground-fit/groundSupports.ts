import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  getDistance,
  getObjectPlatforms,
  getPolygonEdges,
  getProfileRise,
  type GroundProfile,
  interpolatePoint,
  offsetShapes,
  type PlacedObject,
  type Point,
} from '@atrio/engine';
import { Box3, BoxGeometry, Color, Vector3 } from 'three';

import { QUANTIZATION_SCALES } from '../../assets/model';
import type { EditableMesh } from './editableMesh';

const POST_WIDTH = 0.12;
const POST_INSET = 0.15;
const MAX_POST_SPACING = 1.8;
/** A post reaches this far into the deck and into the ground. */
const POST_OVERLAP = 0.1;
/** Vertices up to this height are the feet of a model. */
export const MAX_FOOT_HEIGHT = 0.07;

/** Returns positions along the edges of the deck, in meters to the right and the back of its center. */
function getPostPositions(deck: PlacedObject): Point[] {
  const outlines = getObjectPlatforms({ ...deck, x: 0, y: 0, rotation: 0 }).map(({ polygon }) => polygon);
  const positions: Point[] = [];
  for (const edge of offsetShapes(outlines, -POST_INSET).flatMap(({ polygon }) => getPolygonEdges(polygon))) {
    const bayCount = Math.ceil(getDistance(...edge) / MAX_POST_SPACING);
    for (let index = 0; index < bayCount; index++) {
      const position = interpolatePoint(...edge, index / bayCount);
      if (positions.every((other) => getDistance(other, position) > MAX_POST_SPACING / 2))
        positions.push(position);
    }
  }
  return positions;
}

function createBoxMesh(box: BoxGeometry, hexColor: string): EditableMesh {
  const { position, normal } = box.attributes;
  const color = new Color(hexColor).multiplyScalar(QUANTIZATION_SCALES.color).toArray();
  return {
    materialName: 'matte',
    vertices: Array.from({ length: position.count }, (_, index) => ({
      position: new Vector3().fromBufferAttribute(position, index),
      normal: new Vector3().fromBufferAttribute(normal, index),
      color,
    })),
    indices: Array.from(box.getIndex()?.array ?? []),
  };
}

function createPost([right, back]: Point, groundRise: number): EditableMesh {
  const box = new BoxGeometry(POST_WIDTH, 2 * POST_OVERLAP - groundRise, POST_WIDTH);
  return createBoxMesh(box.translate(right, groundRise / 2, -back), FIXTURE_APPEARANCES.darkWood.color);
}

/** Returns the posts that carry `deck` where it clears the ground. */
export function createDeckPosts(deck: PlacedObject, profile: GroundProfile): EditableMesh[] {
  return getPostPositions(deck).flatMap((position) => {
    const groundRise = getProfileRise(profile, ...position);
    return groundRise < 0 ? [createPost(position, groundRise)] : [];
  });
}

/** Returns a block from the feet of `meshes` down to the lowest ground, or none if the ground is nowhere lower. */
export function createPlinth(meshes: EditableMesh[], profile: GroundProfile): EditableMesh[] {
  const height = -Math.min(...profile.rises.flat());
  if (height <= 0) return [];
  const positions = meshes.flatMap(({ vertices }) => vertices.map(({ position }) => position));
  const feetBounds = new Box3().setFromPoints(positions.filter(({ y }) => y <= MAX_FOOT_HEIGHT));
  const size = feetBounds.getSize(new Vector3());
  const center = feetBounds.getCenter(new Vector3());
  const box = new BoxGeometry(size.x, height, size.z).translate(center.x, -height / 2, center.z);
  return [createBoxMesh(box, FIXTURE_APPEARANCES.slab.color)];
}
