import { updateRoom } from '@atrio/engine';

import { buildAtticHouse, buildGalleryHouse, getAtticId } from '@test/builders/attics';
import { addTestObject } from '@test/builders/objects';
import { buildRectangleProject, unwrapProject } from '@test/builders/projects';
import { addRoofOpenings, ROOF_WINDOW_ID } from '@test/builders/roofOpenings';
import { drawSheet, getTexts } from '@test/exports/drawings';

it('labels the headroom lines on the plan of an attic', async () => {
  expect(getTexts(await drawSheet(buildAtticHouse(), 'Attic'))).toEqual(
    expect.arrayContaining(['1.50 m', '2.00 m']),
  );
});

it('schedules the area with 1.5 m of headroom beside the full area', async () => {
  expect(getTexts(await drawSheet(buildAtticHouse(), 'Room schedule'))).toEqual(
    expect.arrayContaining(['76.44 m²', '68.60 m²']),
  );
});

it('leaves a room that is open to below out of the schedule', async () => {
  expect(getTexts(await drawSheet(buildGalleryHouse(), 'Room schedule'))).not.toContain('Open to below');
});

it('writes the level of a raised room beside its area', async () => {
  const house = buildRectangleProject();
  const project = unwrapProject(updateRoom(house, house.rooms[0].id, { level: 0.3 }));
  expect(getTexts(await drawSheet(project, 'Ground'))).toContain('10.64 m² (+0.30 m)');
});

it('schedules two equal roof windows in one row', async () => {
  const project = addRoofOpenings(buildAtticHouse(), [ROOF_WINDOW_ID, [3, 1]], [ROOF_WINDOW_ID, [6, 1]]);

  const texts = getTexts(await drawSheet(project, 'Room schedule')).filter(Boolean);

  expect(texts.join('|')).toContain('Roof window|0.80 m|1.20 m|2|');
});

it.each(['chimney-brick', 'solar-panels-roof'])(
  'draws %s on the site plan although it is below the ridge',
  async (catalogId) => {
    const house = buildAtticHouse();
    const project = addTestObject(house, catalogId, [5, 1], { floorId: getAtticId(house) });

    const elementIds = (await drawSheet(project, 'site plan')).map(({ elementId }) => elementId);

    expect(elementIds).toContain(project.objects[0].id);
  },
);
