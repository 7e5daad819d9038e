import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';
import { Matrix4, Vector3 } from 'three';

import { createPlaceholderModel } from '../assets/placeholderModel';
import { getClosedPrimitive } from './closedPrimitive';
import { decodePositions } from './primitiveGeometry';

const [box] = createPlaceholderModel();

/** Returns the signed volume between the triangles and a point. Only that of a closed mesh is the same for every point. */
function getVolume(primitive, point = new Vector3(7, 11, 13)) {
  const positions = decodePositions(primitive, new Matrix4());
  const corners = [...primitive.indices].map((index) =>
    new Vector3().fromArray(positions, 3 * index).sub(point),
  );
  let volume = 0;
  for (let index = 0; index < corners.length; index += 3)
    volume += corners[index].dot(corners[index + 1].cross(corners[index + 2])) / 6;
  return volume;
}

describe('getClosedPrimitive', () => {
  it('adds no triangles to a closed box whose faces have their own vertices', () => {
    expect(getClosedPrimitive(box).indices).toEqual(box.indices);
  });

  it('restores the volume of a box that lacks two opposite faces', () => {
    const tube = { ...box, indices: box.indices.slice(12) };

    expect(getVolume(getClosedPrimitive(tube))).toBeCloseTo(getVolume(box));
  });

  it.each(['column-doric', 'dome-onion', 'castle-tower-square'])(
    'leaves no hole in %s',
    async (catalogId) => {
      const primitives = (await createFileSceneAssets().getModel(catalogId)).map((primitive) =>
        getClosedPrimitive(primitive),
      );

      expect(primitives.map((primitive) => getVolume(primitive))).toEqual(
        primitives.map((primitive) => expect.closeTo(getVolume(primitive, new Vector3()))),
      );
    },
  );
});
