import { getBounds, getStairOutline } from '@atrio/engine';
import { buildTwoRoomProject } from '@test/builders/projects';
import { buildHall, buildStair } from '@test/builders/structures';

import { findSectionDepth } from './sectionDepth';

/** A viewer who looks east has south on the right, so the depth is the plan's x. */
const SOUTH = [0, -1];

it('cuts an empty hall at its center', () => {
  expect(findSectionDepth(buildHall(), SOUTH, { minX: -20, maxX: 0, minY: 0, maxY: 20 })).toBeCloseTo(10);
});

it('avoids a central partition that is parallel to the plane', () => {
  const depth = findSectionDepth(buildTwoRoomProject(4), SOUTH, { minX: -6, maxX: 0, minY: 0, maxY: 8 });
  expect(Math.abs(depth - 4)).toBeGreaterThan(0.2);
});

it('runs along a stair', () => {
  const project = buildHall({ stairs: [buildStair({ x: 4 })] });
  const { minX, maxX } = getBounds(getStairOutline(project, project.stairs[0]));
  const depth = findSectionDepth(project, SOUTH, { minX: -20, maxX: 0, minY: 0, maxY: 20 });

  expect(depth).toBeGreaterThan(minX);
  expect(depth).toBeLessThan(maxX);
});
