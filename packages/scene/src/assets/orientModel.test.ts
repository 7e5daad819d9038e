import { buildPlacedObject } from '@test/builders/objects';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';
import { Triangle, Vector3 } from 'three';

import { VERTEX_BYTES, VERTEX_LAYOUT, WORD_BYTES } from './model';

async function loadPrimitive(catalogId, isMirrored) {
  const [primitive] = await createFileSceneAssets().getObjectModel(
    buildPlacedObject(catalogId, { isMirrored }),
  );
  return primitive;
}

const getPosition = ({ vertices }, index) => new Vector3().fromArray(vertices, index * VERTEX_LAYOUT.stride);

it('moves the vertices of a mirrored model to the other side', async () => {
  const [original, mirrored] = await Promise.all(
    [false, true].map((flag) => loadPrimitive('sofa-chaise', flag)),
  );

  expect(getPosition(mirrored, 0)).toEqual(getPosition(original, 0).multiply(new Vector3(-1, 1, 1)));
});

it('keeps the winding and the normals of a mirrored box facing outwards', async () => {
  const box = await loadPrimitive('plain-box', true);
  const bytes = new Int8Array(box.vertices.buffer, VERTEX_LAYOUT.normal * WORD_BYTES);
  const center = box.bounds.getCenter(new Vector3()).divideScalar(box.metersPerUnit);

  for (let offset = 0; offset < box.indices.length; offset += 3) {
    const indices = [...box.indices.slice(offset, offset + 3)];
    const triangle = new Triangle(...indices.map((index) => getPosition(box, index)));
    const normal = triangle.getNormal(new Vector3());
    expect(normal.dot(triangle.getMidpoint(new Vector3()).sub(center))).toBeGreaterThan(0);
    expect(normal.angleTo(new Vector3().fromArray(bytes, indices[0] * VERTEX_BYTES))).toBeCloseTo(0);
  }
});
