import { runTask } from '@atrio/engine';
import { buildApartment } from '@test/builders/apartments';
import { buildSheetInput } from '@test/exports/drawings';

import { createViewGroups } from './createViewGroups';

async function createApartmentViews(drawingSettings = {}) {
  return runTask(createViewGroups(await buildSheetInput({ ...buildApartment(), drawingSettings }))).flatMap(
    ({ views }) => views,
  );
}

describe('the drawings of a part of a building', () => {
  it('are its plan and two sections', async () => {
    const views = await createApartmentViews();

    expect(views.map(({ title }) => title)).toEqual(
      [/plan/, /Section/, /Section/].map((pattern) => expect.stringMatching(pattern)),
    );
  });

  it('include four elevations on request', async () => {
    const views = await createApartmentViews({ sheetChoices: { elevations: true } });

    expect(views.filter(({ title }) => title.includes('elevation'))).toHaveLength(4);
  });

  it('cut no ground', async () => {
    const [, section] = await createApartmentViews();

    expect(runTask(section.draw(0.2)).filter(({ layer }) => layer === 'terrain')).toEqual([]);
  });
});
