import { buildAtticHouse, getAtticId } from '@test/builders/attics';
import { addRoofOpenings, DORMER_ID, ROOF_WINDOW_ID } from '@test/builders/roofOpenings';
import { drawSheet } from '@test/exports/drawings';

import { drawRoofOpenings } from './roofOpeningSymbols';

const project = addRoofOpenings(buildAtticHouse(), [DORMER_ID, [3, 1]], [ROOF_WINDOW_ID, [7, 1]]);

it('draws roof openings dashed on a floor plan', () => {
  const primitives = drawRoofOpenings(project, getAtticId(project), false);

  expect(new Set(primitives.map(({ isDashed }) => isDashed))).toEqual(new Set([true]));
});

it('draws each roof opening on the exported roof plan', async () => {
  const primitives = await drawSheet(project, 'Roof and site plan');

  expect(primitives.map(({ elementId }) => elementId)).toEqual(
    expect.arrayContaining(project.roofOpenings.map(({ id }) => id)),
  );
});
