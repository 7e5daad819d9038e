import { catalogItems } from '@atrio/catalog';
import { captureExistingState } from '@atrio/engine';
import { buildFittedKitchen } from '@test/builders/kitchens';
import { buildPlacedObject } from '@test/builders/objects';
import { unwrapProject } from '@test/builders/projects';
import { buildExistingFlat, buildFlatWithTwoDesigns, removePartition } from '@test/builders/renovations';
import { drawView, getTexts, layOutSheets } from '@test/exports/drawings';

async function getPlanTitles(project) {
  const sheets = await layOutSheets(project, { sheetKinds: ['existingPlan', 'demolitionPlan', 'floorPlan'] });
  return sheets.map(({ title }) => title);
}

it('gives a renovation an existing, a demolition and a proposed plan', async () => {
  expect(await getPlanTitles(buildFlatWithTwoDesigns())).toEqual([
    'Existing plan: Ground',
    'Demolition plan: Ground',
    'Proposed plan: Ground',
  ]);
});

it('gives a floor without changes one plan', async () => {
  expect(await getPlanTitles(buildExistingFlat())).toEqual(['Floor plan: Ground']);
});

it('dimensions the partition that a demolition plan removes', async () => {
  const primitives = await drawView(buildExistingFlat(removePartition), 'Demolition plan');
  expect(getTexts(primitives, 'dimension')).toEqual(expect.arrayContaining(['2.80', '4.80']));
});

it.each([
  ['Existing plan', []],
  ['Demolition plan', ['demolition']],
  ['Proposed plan', ['additions']],
])('marks on the %s only %j', async (title, expectedLayers) => {
  const layers = new Set((await drawView(buildFlatWithTwoDesigns(), title)).map(({ layer }) => layer));
  expect(['demolition', 'additions'].filter((layer) => layers.has(layer))).toEqual(expectedLayers);
});

it('explains the marks of a proposed plan in its legend', async () => {
  expect(getTexts(await drawView(buildFlatWithTwoDesigns(), 'Proposed plan'))).toEqual(
    expect.arrayContaining(['Existing wall', 'New wall or infill', 'New flooring']),
  );
});

describe('a proposed plan whose furniture has a separate sheet', () => {
  const toilet = buildPlacedObject(catalogItems.find(({ kind }) => kind === 'toilet').id, { x: 1, y: 2 });
  const project = { ...unwrapProject(captureExistingState(buildFittedKitchen())), objects: [toilet] };

  it.each([
    ['a kitchen run that stays', project.kitchenRuns[0].id],
    ['the symbol of a new fixture', toilet.id],
  ])('draws %s', async (_, expectedId) => {
    const primitives = await drawView(project, 'Proposed plan');
    expect(primitives.map(({ elementId }) => elementId)).toContain(expectedId);
  });

  it('marks a new fixture without the hatching of a new wall', async () => {
    const marks = (await drawView(project, 'Proposed plan')).filter(({ layer }) => layer === 'additions');
    expect(new Set(marks.map(({ type }) => type))).toEqual(new Set(['polygon']));
  });
});
