import {
  createRectangle,
  doBoundsIntersect,
  expandBounds,
  getBoundsCenter,
  getBoundsCorners,
  intersectShapes,
  isPointInBounds,
  MAX_COORDINATE,
  runTask,
} from '@atrio/engine';
import { buildFurnishedHouse } from '@test/builders/furnishedHouse';
import { buildGridProject } from '@test/builders/grids';
import { buildPlacedObject } from '@test/builders/objects';
import {
  buildEmptyProject,
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  buildWallLoop,
} from '@test/builders/projects';
import { buildFlatWithTwoDesigns } from '@test/builders/renovations';
import { buildServicedFlat } from '@test/builders/servicedFlat';
import { buildThreeLevelHouse } from '@test/builders/threeLevelHouse';
import { buildTownHouse } from '@test/builders/townHouse';
import { drawSheet, drawView, getTexts, layOutSheets } from '@test/exports/drawings';
import { COLUMN_ITEM, SOFA_ITEM } from '@test/exports/modelFiles';

import { getDimensionText } from '../primitives/expandDimension';
import { getTextBounds, measureText } from '../primitives/measureText';
import { getPrimitiveBounds } from '../primitives/primitiveBounds';
import { getFrameBounds } from './paper';

const LONG_NAME = 'W'.repeat(60);

function findCollidingTexts(primitives) {
  const texts = primitives
    .map((primitive) => (primitive.type === 'dimension' ? getDimensionText(primitive) : primitive))
    .filter(({ type }) => type === 'text')
    .map((text) => ({ ...text, bounds: getTextBounds(text) }));
  const getOutline = ({ bounds, text, size, rotation }) =>
    createRectangle(getBoundsCenter(bounds), measureText(text, size), size, rotation);
  const doCollide = (a, b) =>
    doBoundsIntersect(a.bounds, b.bounds) && intersectShapes([getOutline(a)], [getOutline(b)]).length > 0;
  return getTexts(texts.filter((a) => texts.some((b) => a !== b && doCollide(a, b))));
}

function buildHouseWithLongNames() {
  const project = buildGardenHouse();
  const renameAll = (entities) => entities.map((entity) => ({ ...entity, name: LONG_NAME }));
  return { ...project, name: LONG_NAME, floors: renameAll(project.floors), rooms: renameAll(project.rooms) };
}

function getTags(primitives) {
  return getTexts(primitives)
    .filter((text) => /^[DW]\d+$/.test(text))
    .sort();
}

describe('contents', () => {
  it('has a plan of each floor, a site plan, four elevations, two sections and the schedules', async () => {
    const sheets = await layOutSheets(buildThreeLevelHouse());
    expect(sheets.map(({ title }) => title)).toEqual([
      'Floor plan: Basement',
      'Floor plan: Ground',
      'Floor plan: Floor 1',
      'Roof and site plan',
      'South elevation · East elevation · North elevation · West elevation',
      'Section A–A',
      'Section B–B',
      'Room schedule · Door and window schedule',
    ]);
  });

  it('has only the sheets of sheetKinds', async () => {
    const sheets = await layOutSheets(buildFurnishedHouse(), { sheetKinds: ['sitePlan'] });
    expect(sheets.map(({ title }) => title)).toEqual(['Roof and site plan']);
  });

  it.each([
    ['Floor plan', false],
    ['Furniture plan', true],
  ])('gives a crowded floor a %s with furniture: %s', async (title, hasFurniture) => {
    const primitives = await drawSheet(buildServicedFlat(), title);
    expect(primitives.some(({ layer }) => layer === 'objects')).toBe(hasFurniture);
  });

  it('keeps a little furniture on the dimensioned plan', async () => {
    const project = { ...buildGardenHouse(), objects: [buildPlacedObject(SOFA_ITEM.id, { x: 3, y: 3 })] };
    expect((await drawSheet(project, 'Floor plan')).map(({ layer }) => layer)).toContain('objects');
  });

  it('has no sheet for an empty project', async () => {
    expect(await layOutSheets(buildEmptyProject())).toEqual([]);
  });

  it('has only a site plan for a project without a building', async () => {
    const sheets = await layOutSheets({ ...buildEmptyProject(), objects: [buildPlacedObject(SOFA_ITEM.id)] });
    expect(sheets.map(({ title }) => title)).toEqual(['Roof and site plan']);
  });

  it('has no plan of a floor beneath the building that holds only objects', async () => {
    const house = buildGardenHouse();
    const street = { ...house.floors[0], id: 'street', name: 'Street', index: -1, elevation: -2.7 };
    const objects = [buildPlacedObject(COLUMN_ITEM.id, { floorId: street.id })];
    const [firstSheet] = await layOutSheets({ ...house, floors: [street, ...house.floors], objects });
    expect(firstSheet.title).toBe('Floor plan: Ground');
  });

  it('has a plan of a ground floor that holds only architecture pieces', async () => {
    const objects = [buildPlacedObject(COLUMN_ITEM.id)];
    const [firstSheet] = await layOutSheets({ ...buildEmptyProject(), objects });
    expect(firstSheet.title).toBe('Floor plan: Ground');
  });

  it('draws an outside elevator on the site plan', async () => {
    const house = buildTownHouse();
    const primitives = await drawSheet(
      { ...house, elevators: [{ ...house.elevators[0], x: -3 }] },
      'site plan',
    );
    expect(primitives.filter(({ layer }) => layer === 'elevators')).toHaveLength(1);
  });

  it('names an elevation after true north', async () => {
    const primitives = await drawView({ ...buildGardenHouse(), northAngle: 90 }, 'East elevation');
    expect(getTags(primitives)).toContain('D1');
  });

  it('marks the level of each floor in a section', async () => {
    expect(getTexts(await drawSheet(buildThreeLevelHouse(), 'Section A'))).toEqual(
      expect.arrayContaining(['-2.70 m', '±0.00 m', '+2.70 m', '+5.40 m']),
    );
  });

  it('names the rooms that a section cuts', async () => {
    const labels = (await drawSheet(buildThreeLevelHouse(), 'Section B')).filter(
      ({ layer }) => layer === 'rooms',
    );
    expect(getTexts(labels).sort()).toEqual(['Cellar', 'Hall', 'Landing']);
  });

  it('writes a compass point in lower case in Spanish', async () => {
    const sheets = await layOutSheets(buildGardenHouse(), { language: 'es' });
    expect(sheets.map(({ title }) => title)).toContainEqual(expect.stringContaining('Alzado sur'));
  });

  it('uses feet and inches for an imperial project', async () => {
    const primitives = await drawSheet({ ...buildGardenHouse(), unit: 'imperial' }, 'Floor plan');
    expect(getTexts(primitives, 'dimension')).toContain(`33'-5⅝"`);
  });

  it('uses Spanish texts and decimal commas', async () => {
    const primitives = await drawSheet(buildGardenHouse(), 'Cuadro de superficies', { language: 'es' });
    expect(getTexts(primitives)).toEqual(expect.arrayContaining(['Superficie', '45,55 m²', 'P1', 'V1']));
  });
});

describe('schedules', () => {
  it('tags each opening of the plan', async () => {
    const project = buildGardenHouse();
    expect(getTags(await drawSheet(project, 'Floor plan'))).toHaveLength(project.openings.length);
  });

  it("lists each of the plan's tags once", async () => {
    const planTags = getTags(await drawSheet(buildGardenHouse(), 'Floor plan'));
    expect(getTags(await drawSheet(buildGardenHouse(), 'window schedule'))).toEqual([...new Set(planTags)]);
  });

  it('tags only the visible openings of an elevation', async () => {
    expect(getTags(await drawView(buildGardenHouse(), 'South elevation'))).toEqual(['D1', 'W1', 'W3']);
  });

  it("leaves an outdoor room out of its floor's area", async () => {
    const project = buildGardenHouse();
    const rooms = project.rooms.map((room) => ({ ...room, isOutdoor: room.name.startsWith('Bath') }));
    const texts = getTexts(await drawSheet({ ...project, rooms }, 'Room schedule'));
    expect(texts[texts.indexOf('Ground') + 1]).toBe('68.13 m²');
  });

  it('continues a long schedule on further sheets without losing a row', async () => {
    const project = buildGridProject(220);
    const sheets = (await layOutSheets(project, { paperName: 'a4' })).filter(({ scale }) => !scale);
    const texts = sheets.flatMap((sheet) => getTexts(runTask(sheet.draw())));
    expect(texts.filter((text) => text === '14.44 m²')).toHaveLength(project.rooms.length);
  });

  it('prints the quantities of the budget when its sheet is chosen', async () => {
    const primitives = await drawSheet(buildGardenHouse(), 'Budget', { sheetKinds: ['budget'] });
    expect(getTexts(primitives)).toEqual(expect.arrayContaining(['118.23 m² per side', 'Estimated total']));
  });
});

describe('paper', () => {
  it.each([
    [14, 5, { width: 420, height: 297 }],
    [5, 14, { width: 297, height: 420 }],
  ])('is turned to suit a house of %d × %d m', async (width, depth, expectedPage) => {
    const [planSheet] = await layOutSheets(buildRectangleProject({ width, depth }));
    expect(planSheet.page).toEqual(expectedPage);
  });
});

describe('scale', () => {
  it.each([
    ['metric', 'a3', '1:50'],
    ['metric', 'a4', '1:75'],
    ['imperial', 'tabloid', `1/4" = 1'-0"`],
    ['imperial', 'letter', `1/8" = 1'-0"`],
  ])('draws the %s garden house on %s at %s', async (unit, paperName, expectedLabel) => {
    const [planSheet] = await layOutSheets({ ...buildGardenHouse(), unit }, { paperName });
    expect(planSheet.scale.label).toBe(expectedLabel);
  });
});

describe.each([
  ['a furnished house', buildFurnishedHouse(), 'a3', 'en'],
  ['three levels on a slope', buildThreeLevelHouse(), 'a4', 'es'],
  ['an imperial house', { ...buildThreeLevelHouse(), unit: 'imperial' }, 'tabloid', 'en'],
  ['a renovation', buildFlatWithTwoDesigns(), 'a4', 'es'],
  ['a kitchen and a bathroom', buildServicedFlat(), 'a4', 'es'],
  ['names of 60 characters', buildHouseWithLongNames(), 'letter', 'es'],
  ['a grid of 60 walls', buildGridProject(60), 'a4', 'en'],
  ['a rotated room', buildProjectWithWalls(buildWallLoop(createRectangle([0, 0], 9, 5, 40))), 'a4', 'en'],
  ['the shortest wall', buildProjectWithWalls([buildWall([0, 0], [0.1, 0])]), 'a4', 'en'],
  [
    'the longest wall',
    buildProjectWithWalls([buildWall([0, -MAX_COORDINATE], [0, MAX_COORDINATE])]),
    'a4',
    'es',
  ],
])('layout of %s', (_name, project, paperName, language) => {
  let sheets;
  let sheetPrimitives;
  beforeAll(async () => {
    sheets = await layOutSheets(project, { paperName, language });
    sheetPrimitives = sheets.map((sheet) => runTask(sheet.draw()));
  });

  it('has no colliding texts', () => {
    expect(sheetPrimitives.flatMap(findCollidingTexts)).toEqual([]);
  });

  it('stays inside the frame', () => {
    const corners = sheetPrimitives.flatMap((primitives) => getBoundsCorners(getPrimitiveBounds(primitives)));
    const frame = expandBounds(getFrameBounds(sheets[0].page), 0.01);
    expect(corners.filter((corner) => !isPointInBounds(corner, frame))).toEqual([]);
  });
});
