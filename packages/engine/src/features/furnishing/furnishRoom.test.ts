import { findCatalogItem, findMaterial } from '@atrio/catalog';

import { addTestObject } from '@test/builders/objects';
import { buildRectangleOutline } from '@test/builders/outlines';
import { buildDoor, buildRectangleProject, buildWindow, unwrapProject } from '@test/builders/projects';
import { addRoofOpenings, DORMER_ID } from '@test/builders/roofOpenings';
import { buildRoofedHouse } from '@test/builders/sites';
import { buildStair } from '@test/builders/structures';

import { intersectShapes, offsetShapes } from '../../foundation/math/clipping';
import { normalizeDegrees } from '../../foundation/math/scalar';
import { getObjectOutline } from '../../geometry/objects/objectGeometry';
import { getRoofCuts } from '../../geometry/roofs/placedRoof';
import { getStairOutline } from '../../geometry/stairs/stairGeometry';
import { CHOICES_BY_STYLE, FURNISHING_STYLES } from './furnishingStyles';
import { arrangeRoom, furnishRoom } from './furnishRoom';
import { createRunGroup, createTableGroup, createWallGroup } from './groups';
import { createPiece } from './pieces';
import { placeAgainstWall, placeFreestanding } from './placement';

/** Returns a room with a door at the west end of its south wall and a window in the middle of its north wall. */
function buildRoom(width, depth, floorCount = 1) {
  const openings = [buildDoor({ offset: 0.2 }), buildWindow({ wallId: 'wall-2', offset: width / 2 - 0.6 })];
  return { ...buildRectangleProject({ width, depth, floorCount }), openings };
}

const getFurniture = (project, options) =>
  unwrapProject(furnishRoom(project, project.rooms[0].id, options)).objects;
const getArrangement = (project, recipe) =>
  unwrapProject(arrangeRoom(project, project.rooms[0].id, recipe)).objects;
const filterObjects = (objects, pattern) => objects.filter(({ catalogId }) => pattern.test(catalogId));
const omitIds = (objects) => objects.map((object) => ({ ...object, id: '' }));

describe.each(FURNISHING_STYLES)('in the %s style', (style) => {
  it('names only catalog items and materials', () => {
    const ids = Object.values(CHOICES_BY_STYLE[style]).flat();
    expect(ids.filter((id) => !findCatalogItem(id) && !findMaterial(id))).toEqual([]);
  });

  it.each([
    { type: 'bedroom', size: [4.2, 3.7], expected: ['bed-', 'nightstand', 'table-lamp', 'wardrobe'] },
    { type: 'singleBedroom', size: [3.2, 3.4], expected: ['bed-single', 'wardrobe', 'desk'] },
    { type: 'childBedroom', size: [3.7, 3.7], expected: ['-bed', 'wardrobe', 'childrens-desk'] },
    {
      type: 'kitchen',
      size: [3.7, 3.2],
      expected: ['fridge', 'kitchen-sink', 'kitchen-hob', 'hood', 'kitchen-wall'],
    },
    {
      type: 'bathroom',
      size: [2.7, 2.6],
      expected: ['^toilet($|-wall|-high)', 'vanity|washbasin', 'shower|bathtub'],
    },
    { type: 'livingRoom', size: [5.7, 4.7], expected: ['sofa', '^tv$', 'coffee-table', 'rug'] },
    { type: 'diningRoom', size: [4.2, 3.7], expected: ['dining-table', 'chair', 'pendant|chandelier'] },
    { type: 'office', size: [3.2, 3.2], expected: ['^desk', 'chair', 'computer|laptop', 'bookcase'] },
    { type: 'garage', size: [3.8, 6.2], expected: ['car-', 'ceiling-light'] },
    { type: 'laundry', size: [2.2, 2.4], expected: ['washing-machine', 'tumble-dryer'] },
    { type: 'hall', size: [2, 4.5], expected: ['console-table', 'mirror'] },
  ])('gives a $type its essential furniture', ({ type, size: [width, depth], expected }) => {
    const ids = getFurniture(buildRoom(width, depth), { type, style }).map(({ catalogId }) => catalogId);
    expect(ids).toEqual(expect.arrayContaining(expected.map((pattern) => expect.stringMatching(pattern))));
  });
});

describe('a kitchen', () => {
  const objects = getFurniture(buildRoom(3.7, 3.2), { type: 'kitchen' });

  it('has one continuous counter', () => {
    const units = filterObjects(objects, /^(fridge|kitchen-(base|sink|hob|pantry))/);
    expect(offsetShapes(units.map(getObjectOutline), 0.002)).toHaveLength(1);
  });

  it('has its sink under the window', () => {
    const [sink] = filterObjects(objects, /^kitchen-sink/);
    expect(Math.hypot(sink.x - 1.85, sink.y - 2.8)).toBeLessThan(0.6);
  });
});

it('turns the sofa towards the television', () => {
  const [sofa, television] = filterObjects(
    getFurniture(buildRoom(5.7, 4.7), { type: 'livingRoom' }),
    /^sofa|^tv$/,
  );
  const bearing = (Math.atan2(television.y - sofa.y, television.x - sofa.x) * 180) / Math.PI;
  expect(normalizeDegrees(Math.round(bearing) + 90)).toBe(sofa.rotation);
});

it('repeats a layout for the same seed', () => {
  const [first, second] = ['a', 'a'].map((seed) =>
    omitIds(getFurniture(buildRoom(4.2, 3.7), { type: 'bedroom', seed })),
  );
  expect(first).toEqual(second);
});

it('gives 40 seeds at least 35 different living rooms', () => {
  const project = buildRoom(5.7, 4.7);
  const layouts = Array.from({ length: 40 }, (_, index) =>
    JSON.stringify(omitIds(getFurniture(project, { type: 'livingRoom', seed: `home-${index}` }))),
  );
  expect(new Set(layouts).size).toBeGreaterThanOrEqual(35);
});

it('keeps furniture inside `area`', () => {
  const objects = getFurniture(buildRoom(9, 5), {
    type: 'livingRoom',
    area: buildRectangleOutline(4, 0, 9, 5),
  });
  expect(objects.length).toBeGreaterThan(5);
  expect(objects.flatMap(getObjectOutline).filter(([x]) => x < 3.999)).toEqual([]);
});

it('keeps furniture off a stair', () => {
  const project = { ...buildRoom(6, 6, 2), stairs: [buildStair({ x: 5.3, y: 1.2 })] };
  const outlines = getFurniture(project, { type: 'livingRoom' }).map(getObjectOutline);
  expect(outlines.length).toBeGreaterThan(5);
  expect(
    intersectShapes(outlines, offsetShapes([getStairOutline(project, project.stairs[0])], -0.005)),
  ).toEqual([]);
});

it('keeps furniture off an object that the room already has', () => {
  const [piano, ...added] = getFurniture(addTestObject(buildRoom(6, 6), 'piano-grand', [3, 3]), {
    type: 'diningRoom',
  });
  const outlines = filterObjects(added, /^dining|^chair/).map(getObjectOutline);
  expect(outlines).not.toEqual([]);
  expect(intersectShapes(outlines, [getObjectOutline(piano)])).toEqual([]);
});

it('leaves a room without a type unchanged', () => {
  const project = buildRoom(4, 4);
  expect(unwrapProject(furnishRoom(project, project.rooms[0].id))).toBe(project);
});

describe('arrangeRoom', () => {
  it('places the first alternative that fits', () => {
    const alternatives = [
      createRunGroup(['wardrobe-sliding', 'wardrobe-sliding']),
      createWallGroup('wardrobe'),
    ];
    const objects = getArrangement(buildRoom(3, 3), (layout) => placeAgainstWall(layout, alternatives));
    expect(objects).toMatchObject([{ catalogId: 'wardrobe' }]);
  });

  it('rolls a group back if its dependents do not fit', () => {
    const options = { placeDependents: () => false };
    expect(
      getArrangement(buildRoom(3, 3), (layout) =>
        placeAgainstWall(layout, [createWallGroup('wardrobe')], options),
      ),
    ).toEqual([]);
  });

  it.each([
    { doorCount: 1, expectedCount: 1 },
    { doorCount: 2, expectedCount: 0 },
  ])(
    'places $expectedCount tables across a corridor with $doorCount doors',
    ({ doorCount, expectedCount }) => {
      const doors = ['wall-0', 'wall-2'].map((wallId) => buildDoor({ id: wallId, wallId, offset: 0.3 }));
      const corridor = {
        ...buildRectangleProject({ width: 1.6, depth: 6 }),
        openings: doors.slice(0, doorCount),
      };
      const table = { pieces: [createPiece('dining-table-round')] };
      expect(getArrangement(corridor, (layout) => placeFreestanding(layout, [table]))).toHaveLength(
        expectedCount,
      );
    },
  );
});

it.each([
  { tableId: 'dining-table-round', expectedCount: 4 },
  { tableId: 'dining-table-farmhouse', expectedCount: 8 },
])('seats $expectedCount at a $tableId', ({ tableId, expectedCount }) => {
  expect(filterObjects(createTableGroup({ tableId, chairId: 'chair-shell' }).pieces, /^chair/)).toHaveLength(
    expectedCount,
  );
});

it('hangs a lamp beside the light well of a dormer', () => {
  const house = buildRoofedHouse(buildRectangleOutline(0, 0, 12, 8), { type: 'gable', pitch: 45 });
  const project = addRoofOpenings(house, [DORMER_ID, [4, 1]]);

  const [lamp] = getArrangement(project, (layout) =>
    placeFreestanding(layout, [{ pieces: [createPiece('pendant-drum')] }], { target: [4, 1.5] }),
  );

  expect(intersectShapes([getObjectOutline(lamp)], [getRoofCuts(project, lamp.floorId)[0].hole])).toEqual([]);
});
