import { catalogItems } from '@atrio/catalog';
import { runTask } from '@atrio/engine';
import { buildAtticHouse } from '@test/builders/attics';
import { buildPlacedObject } from '@test/builders/objects';
import { buildGardenHouse, buildRectangleProject } from '@test/builders/projects';
import { getTexts } from '@test/exports/drawings';

import { createPresentationInput } from '@/lib/export/presentationInput';

import { getPrimitiveBounds } from '../primitives/primitiveBounds';
import { createPresentationPlan } from './presentationPlan';

function layOutPlan(project, { language = 'en', includesFurniture = true, floorIndex = 0 } = {}) {
  const options = { floor: project.floors[floorIndex], style: 'color', includesFurniture, hasHeading: true };
  return runTask(createPresentationPlan(createPresentationInput({ project, language }), options));
}

it.each([
  ['metric', 'en', '3.80 × 2.80 m'],
  ['metric', 'es', '3,80 × 2,80 m'],
  ['imperial', 'en', `12' 5⅝" × 9' 2¼"`],
])('labels a room with its %s size in %s', (unit, language, expectedText) => {
  const { primitives } = layOutPlan({ ...buildRectangleProject(), unit }, { language });
  expect(getTexts(primitives)).toContain(expectedText);
});

it('states the side across the page first', () => {
  const { primitives } = layOutPlan(buildRectangleProject({ width: 3, depth: 4 }));
  expect(getTexts(primitives)).toContain('2.80 × 3.80 m');
});

it('states the total area of the floor', () => {
  expect(getTexts(layOutPlan(buildGardenHouse()).primitives)).toContain('74.58 m²');
});

it('notes the area that the total of an attic excludes', () => {
  const { primitives } = layOutPlan(buildAtticHouse(), { floorIndex: 1 });
  expect(getTexts(primitives)).toEqual(
    expect.arrayContaining(['68.60 m²', 'Not in the living area: Lower than 1.50 m (7.84 m²)']),
  );
});

it('notes the size of a room that is too narrow for its label', () => {
  const { primitives } = layOutPlan(buildRectangleProject({ width: 0.7, depth: 30 }));
  expect(getTexts(primitives)).toContainEqual(expect.stringMatching(/^Room.* 0\.50 × 29\.80 m$/));
});

it.each([
  ['toilet', true],
  ['kitchen-sink', true],
  ['sofa', false],
])('without furniture, draws a %s: %s', (kind, isExpected) => {
  const object = buildPlacedObject(catalogItems.find((item) => item.kind === kind).id, { x: 2, y: 1.5 });
  const { primitives } = layOutPlan(
    { ...buildRectangleProject(), objects: [object] },
    { includesFurniture: false },
  );
  expect(primitives.some(({ elementId }) => elementId === object.id)).toBe(isExpected);
});

it('keeps the longest name and address on the page', () => {
  const project = {
    ...buildGardenHouse(),
    name: 'W'.repeat(60),
    drawingSettings: { address: 'W'.repeat(120) },
  };
  const { primitives, page } = layOutPlan(project);
  expect(getPrimitiveBounds(primitives).maxX).toBeLessThan(page.width);
});
