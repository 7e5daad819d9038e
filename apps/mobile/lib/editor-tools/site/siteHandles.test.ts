import { addVectors, createRectangle, getUnitVector } from '@atrio/engine';
import { OUTLINES } from '@test/builders/outlines';
import { buildEmptyProject, buildGardenHouse, unwrapProject } from '@test/builders/projects';
import { addTerrainFeatures, buildRoofedHouse } from '@test/builders/sites';
import { createEditorContext } from '@test/editor-tools/toolDriver';

import { getRoofHandles, getTerrainHandles } from './siteManipulators';

function dragHandle(project, type, target) {
  const context = createEditorContext(project);
  const handles =
    project.roofs.length > 0
      ? getRoofHandles(project.roofs[0].id, context)
      : getTerrainHandles(project.terrainFeatures[0].id, context);
  return handles
    .find((handle) => handle.type === type)
    .getDragResult(target)
    .command(project);
}

function buildSlope(polygon) {
  return addTerrainFeatures(buildEmptyProject(), { kind: 'slope', polygon });
}

describe('getRoofHandles', () => {
  it('moves a corner of the outline', () => {
    expect(unwrapProject(dragHandle(buildGardenHouse(), 'vertex', [0, -2])).roofs[0].outline[0]).toEqual([
      0, -2,
    ]);
  });

  it('rejects a corner that makes the outline cross itself', () => {
    expect(dragHandle(buildGardenHouse(), 'vertex', [14, 4]).error.code).toBe('selfIntersectingOutline');
  });

  it('turns a modern roof', () => {
    const project = buildRoofedHouse(OUTLINES.rectangle, { type: 'modern' });

    expect(unwrapProject(dragHandle(project, 'rotation', [0, 3.6])).roofs[0].direction).toBe(180);
  });
});

describe('getTerrainHandles', () => {
  it('inserts a corner in an edge', () => {
    const project = unwrapProject(dragHandle(buildSlope(OUTLINES.rectangle), 'midpoint', [6, -6]));

    expect(project.terrainFeatures[0].polygon).toHaveLength(5);
  });

  it('snaps the direction of a slope to the normal of an edge', () => {
    const center = [5, 5];
    const project = buildSlope(createRectangle(center, 8, 6, 20));

    const result = dragHandle(project, 'rotation', addVectors(center, getUnitVector(16)));

    expect(unwrapProject(result).terrainFeatures[0].direction).toBeCloseTo(20);
  });
});
