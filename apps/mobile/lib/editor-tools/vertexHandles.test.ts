import { getUnitVector, scaleVector } from '@atrio/engine';
import { buildEmptyProject } from '@test/builders/projects';
import { createEditorContext } from '@test/editor-tools/toolDriver';

import { createVertexHandles } from './vertexHandles';

/** Returns the number of vertex handles of a half disc with a radius of 2 m and 19 vertices. */
function countVertexHandles(metersPerPoint: number): number {
  const points = Array.from({ length: 19 }, (_, index) => scaleVector(getUnitVector(index * 10), 2));
  const context = { ...createEditorContext(buildEmptyProject()), metersPerPoint };
  const handles = createVertexHandles({ points, shape: 'polygon', createCommand: jest.fn() }, context);
  return handles.filter(({ type }) => type === 'vertex').length;
}

it('gives a curve handles only at its corners while the others would overlap', () => {
  expect(countVertexHandles(0.05)).toBe(2);
});

it('gives every vertex of a curve a handle at a close zoom', () => {
  expect(countVertexHandles(0.005)).toBe(19);
});
