import { getDesignProject, type Project } from '@atrio/engine';
import { GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildFlatWithTwoDesigns } from '@test/builders/renovations';

import { getPrimitiveBounds } from '../../primitives/primitiveBounds';
import { drawChanges } from './changeSymbols';

const PROJECT = buildFlatWithTwoDesigns();

function drawDesign(project: Project) {
  return drawChanges(project, GROUND_FLOOR_ID, {
    displayFormat: { unitSystem: 'metric', language: 'en' },
    textSize: 0.3,
  });
}

it('dashes a removed partition and its door where they stood', () => {
  const { openings } = drawDesign(getDesignProject(PROJECT, 1));

  expect(openings).toMatchObject(Array(3).fill({ layer: 'demolition', isDashed: true }));
  expect(getPrimitiveBounds(openings)).toMatchObject({
    minX: expect.closeTo(2.9),
    maxX: expect.closeTo(3.1),
  });
});

it('hatches only the floor that changes', () => {
  expect(getPrimitiveBounds(drawDesign(PROJECT).coverings)).toMatchObject({
    minX: expect.closeTo(0.1),
    maxX: expect.closeTo(2.9),
  });
});

it('marks nothing in the home as it is today', () => {
  expect(drawDesign(getDesignProject(PROJECT, 'existing'))).toEqual({ coverings: [], openings: [] });
});
