import { buildRectangleOutline } from '@test/builders/outlines';
import { buildEmptyProject } from '@test/builders/projects';
import { addRoofs } from '@test/builders/sites';

import { getRoofQuantities } from './roofQuantities';

const SOUTH_ROOF = { type: 'gable', overhang: 0, outline: buildRectangleOutline(0, 0, 14, 8) };
const NORTH_ROOF = { ...SOUTH_ROOF, outline: buildRectangleOutline(0, 8, 14, 16) };

function getGutterLengths(...roofs) {
  const project = addRoofs(buildEmptyProject(), ...roofs);
  return project.roofs.map((roof) => getRoofQuantities(project, roof).gutterLength);
}

it('gives the gutter between two level eaves to the earlier roof', () => {
  expect(getGutterLengths(SOUTH_ROOF, NORTH_ROOF)).toEqual([28, 14]);
});

it('gives the gutter to the lower of two eaves', () => {
  expect(getGutterLengths({ ...SOUTH_ROOF, baseHeight: 2.9 }, NORTH_ROOF)).toEqual([14, 28]);
});

it('keeps the gutter along the part of an eave that passes the other roof', () => {
  const offsetRoof = { ...NORTH_ROOF, outline: buildRectangleOutline(4, 8, 18, 16) };
  expect(getGutterLengths(SOUTH_ROOF, offsetRoof)).toEqual([28, 18]);
});

it('keeps the gutter of an eave that is a meter above the other one', () => {
  expect(getGutterLengths(SOUTH_ROOF, { ...NORTH_ROOF, baseHeight: 3.7 })).toEqual([28, 28]);
});

it('keeps the gutter beside a roof that has none', () => {
  expect(getGutterLengths({ ...SOUTH_ROOF, gutters: false }, NORTH_ROOF)).toEqual([0, 28]);
});

it('gives one gutter to two roof types on the same outline', () => {
  const hipRoof = { ...SOUTH_ROOF, type: 'hip', overhang: 0.5 };
  expect(getGutterLengths(hipRoof, { ...hipRoof, type: 'mansard' })).toEqual([48, 0]);
});
