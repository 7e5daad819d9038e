import { buildAtticHouse } from '@test/builders/attics';
import { getRoomAt } from '@test/builders/openPlans';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  attachBalcony,
  attachPorch,
  buildRoofedHouse,
  L_OUTLINE,
  RECTANGLE_OUTLINE,
} from '@test/builders/porches';
import {
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { addTerrainFeatures } from '@test/builders/sites';

import { getDownpipes } from '../../geometry/roofs/downpipes';
import * as engine from '../../index';
import type { Point, Project } from '../../index';

const TAP: Point = [5, -1];

function getPorch(project: Project) {
  return project.rooms.find(({ templateType }) => templateType === 'porch')!;
}

function getPorchRoofs(project: Project) {
  return project.roofs.filter(({ porchId }) => porchId);
}

function getPosts(project: Project) {
  return engine.getPorchFrames(project, GROUND_FLOOR_ID).flatMap(({ posts }) => posts);
}

function getQuantity(project: Project, itemId: string) {
  return engine.computeBom(project).find((line) => line.itemId === itemId)?.quantity;
}

function getIssueCodes(project: Project) {
  return engine.reviewProject(project).map(({ code }) => code);
}

function expectBounds(polygon: Point[], [minX, minY, maxX, maxY]: number[]) {
  expect(engine.getBounds(polygon)).toEqual({
    minX: expect.closeTo(minX),
    minY: expect.closeTo(minY),
    maxX: expect.closeTo(maxX),
    maxY: expect.closeTo(maxY),
  });
}

const rotatePoints = (points: Point[]) => points.map((point) => engine.rotatePoint(point, 30));
// prettier-ignore
const DRAG: Point[] = [[3, 0], [7, -2.6]];
// prettier-ignore
const CORNER_DRAG: Point[] = [[1.9, 0], [6, -2.6]];

describe.each([
  { name: 'a one-storey house', buildHouse: () => buildRoofedHouse(), drag: DRAG, postCount: 2 },
  {
    name: 'a two-storey house',
    buildHouse: () => buildRoofedHouse(RECTANGLE_OUTLINE, 2),
    drag: DRAG,
    postCount: 2,
  },
  { name: 'a house with an attic', buildHouse: () => buildAtticHouse(), drag: DRAG, postCount: 2 },
  {
    name: 'a house without a roof',
    buildHouse: () => buildRectangleProject({ width: 10 }),
    drag: DRAG,
    postCount: 2,
  },
  {
    name: 'an angled wall',
    buildHouse: () => buildRoofedHouse(rotatePoints(RECTANGLE_OUTLINE)),
    drag: rotatePoints(DRAG),
    postCount: 2,
  },
  { name: 'an inner corner', buildHouse: () => buildRoofedHouse(L_OUTLINE), drag: CORNER_DRAG, postCount: 1 },
])('a porch against $name', ({ buildHouse, drag, postCount }) => {
  const house = buildHouse();
  const project = attachPorch(house, ...drag);

  it('has the dragged area', () => {
    expect(engine.getRegionArea(getPorch(project))).toBeCloseTo(10, 1);
  });

  it('has a priced post at each free corner', () => {
    expect(getQuantity(project, 'porch-post')).toBe(postCount);
  });

  it('has posts that end under a 9° roof, which descends 2.5 m from the top of the wall', () => {
    expect(getPosts(project)[0].topElevation).toBeCloseTo(2.68 - 2.5 * Math.tan(Math.PI / 20));
  });

  it('keeps the walls of the house', () => {
    expect(project.walls).toBe(house.walls);
  });

  it('raises no issue in Review', () => {
    expect(getIssueCodes(house)).toEqual(expect.arrayContaining(getIssueCodes(project)));
  });
});

describe('the roof of a porch', () => {
  const project = attachPorch(buildRoofedHouse(), ...DRAG);
  const element = { kind: 'room', id: getPorch(project).id } as const;
  const [roof] = getPorchRoofs(project);

  it('has one flashing along its whole junction with the eave', () => {
    const valleys = engine.getRoofGeometry(project, roof).lines.filter(({ kind }) => kind === 'valley');

    expect(valleys.map(({ segment }) => engine.getDistance(...segment))).toEqual([expect.closeTo(4.5)]);
  });

  it('follows a typed depth', () => {
    const edgeIndex = engine.getPolygonEdges(getPorch(project).polygon).findIndex(([a, b]) => a[0] === b[0]);
    const resized = unwrapProject(engine.setRoomEdgeLength(project, element.id, edgeIndex, 4));

    expectBounds(getPorchRoofs(resized)[0].outline, [3, -4.1, 7, 0]);
  });

  it('gets flatter as the porch gets deeper', () => {
    const front = project.dividers.find(({ y1, y2 }) => y1 === y2)!;
    const result = engine.moveDividers(project, [engine.previewDividerMove(project, front, [0, -1.5])]);

    expect(getPorchRoofs(unwrapProject(result))[0].pitch).toBe(5);
  });

  it('moves with the porch', () => {
    const moved = unwrapProject(engine.moveElement(project, element, [1, 0]));

    expectBounds(getPorchRoofs(moved)[0].outline, [4, -2.6, 8, 0]);
  });

  it.each([-3, 1])('keeps its depth when the wall moves by %d m', (offset) => {
    const moved = unwrapProject(engine.moveWall(project, project.walls[0].id, [0, offset]));

    expectBounds(getPorchRoofs(moved)[0].outline, [3, offset - 2.6, 7, offset]);
  });

  it('drains down the corner posts', () => {
    expectBounds(
      getDownpipes(project, roof).map(({ position }) => position),
      [3.1, -2.64, 6.9, -2.64],
    );
  });

  it('is deleted with the porch', () => {
    expect(getPorchRoofs(unwrapProject(engine.deleteElement(project, element)))).toEqual([]);
  });

  it('stays deleted, with its posts', () => {
    expect(getPosts(unwrapProject(engine.deleteElement(project, { kind: 'roof', id: roof.id })))).toEqual([]);
  });

  it('keeps its eave height at a steeper pitch', () => {
    const steep = unwrapProject(engine.updateRoof(project, roof.id, { pitch: 25 }));

    expect(getPorchRoofs(steep)).toMatchObject([{ pitch: 25, baseHeight: 2.26 }]);
  });

  it('is copied once with a duplicated porch', () => {
    const copied = unwrapProject(engine.duplicateElements(project, [element, { kind: 'roof', id: roof.id }]));

    expect(getPorchRoofs(copied).map(({ porchId }) => porchId === element.id)).toEqual([true, false]);
  });
});

it.each([1, 2])('ends the overhang of a porch at the facade, beside a corner of %d storeys', (floorCount) => {
  const project = attachPorch(buildRoofedHouse(RECTANGLE_OUTLINE, floorCount), [-0.1, 0], [4, -2.6]);
  const { regions } = engine.getRoofGeometry(project, getPorchRoofs(project)[0]);

  expect(engine.getBounds(regions.flatMap(({ polygon }) => polygon)).maxY).toBeLessThan(engine.TOLERANCE);
});

it('fills the ground under a porch on a slope', () => {
  const slope = {
    kind: 'slope',
    polygon: buildRectangleOutline(-10, -11, 20, 19),
    depthOrHeight: 6,
  } as const;
  const project = attachPorch(addTerrainFeatures(buildRoofedHouse(), slope), ...DRAG);

  expect(engine.getTerrainHeight(project, [3.1, -2.5])).toBeCloseTo(-engine.SLAB_THICKNESS);
});

describe('a balcony', () => {
  const emptyHouse = buildRoofedHouse(RECTANGLE_OUTLINE, 2);
  const wallId = emptyHouse.walls[4].id;
  const house = unwrapProject(
    engine.chainCommands(
      engine.addOpening(emptyHouse, { wallId: emptyHouse.walls[1].id, kind: 'door', offset: 1 }),
      (next) => engine.addOpening(next, { wallId, kind: 'door', offset: 3.5, width: 1 }),
      (next) => engine.addStair(next, { floorId: GROUND_FLOOR_ID, shape: 'straight', x: 1, y: 1.8 }),
    ),
  );
  const project = attachBalcony(house, TAP);

  it('is centered on the door near the tap', () => {
    expectBounds(getRoomAt(project, TAP, UPPER_FLOOR_ID).polygon, [2.5, -1.9, 5.5, -0.1]);
  });

  it('removes the drop outside its door', () => {
    expect([getIssueCodes(house), getIssueCodes(project)]).toEqual([['doorAboveDrop'], []]);
  });

  it('is reported by Review if no door leads to it', () => {
    const closed = { ...project, openings: project.openings.filter((opening) => opening.wallId !== wallId) };

    expect(getIssueCodes(closed)).toEqual(['roomWithoutAccess']);
  });

  it('adds a door to a wall that has none', () => {
    expect(attachBalcony(emptyHouse, TAP).openings).toMatchObject([
      { styleId: 'door-sliding-glazed', wallId },
    ]);
  });

  it('has a priced railing on its three free sides', () => {
    expect(getQuantity(attachBalcony(emptyHouse, TAP), 'handrail-balusters')).toBeCloseTo(6.6, 0);
  });

  it('is furnished', () => {
    expect(project.objects.length).toBeGreaterThan(1);
  });

  it('takes the level of the room behind its door', () => {
    const raised = engine.updateRoom(house, getRoomAt(house, [5, 4], UPPER_FLOOR_ID).id, { level: 0.3 });

    expect(getRoomAt(attachBalcony(unwrapProject(raised), TAP), TAP, UPPER_FLOOR_ID).level).toBe(0.3);
  });

  function setLevel(source: Project, point: Point, level: number) {
    return unwrapProject(engine.updateRoom(source, getRoomAt(source, point, UPPER_FLOOR_ID).id, { level }));
  }

  it('rises with the room behind its door', () => {
    expect(getRoomAt(setLevel(project, [5, 4], 0.3), TAP, UPPER_FLOOR_ID).level).toBe(0.3);
  });

  it('takes its furniture along when it rises', () => {
    expect(setLevel(project, [5, 4], 0.3).objects.map(({ z }) => z)).toEqual(
      project.objects.map(({ z }) => expect.closeTo(z + 0.3)),
    );
  });

  it('keeps a typed level when the room behind its door rises', () => {
    const raised = setLevel(setLevel(project, TAP, -0.05), [5, 4], 0.3);

    expect(getRoomAt(raised, TAP, UPPER_FLOOR_ID).level).toBe(-0.05);
  });

  it('from the catalog rises with the room behind it', () => {
    const balcony = { floorId: UPPER_FLOOR_ID, catalogId: 'balcony-iron', x: 4, y: -0.7, snapTolerance: 0.3 };
    const level = unwrapProject(engine.addObject(house, balcony));

    expect(setLevel(level, [5, 4], 0.3).objects[0].z).toBeCloseTo(level.objects[0].z + 0.3);
  });

  it('follows its wall', () => {
    const moved = unwrapProject(engine.moveWall(project, wallId, [0, -2]));

    expectBounds(getRoomAt(moved, [4, -3], UPPER_FLOOR_ID).polygon, [2.5, -3.9, 5.5, -2.1]);
  });

  it('takes its furniture along when its wall moves', () => {
    const moved = unwrapProject(engine.moveWall(project, wallId, [0, -2]));

    expect(moved.objects.map(({ y }) => y)).toEqual(project.objects.map(({ y }) => expect.closeTo(y - 2)));
  });

  it('from the catalog has its deck at the level of an upper floor', () => {
    const balcony = { floorId: UPPER_FLOOR_ID, catalogId: 'balcony-iron', x: 4, y: -0.7, snapTolerance: 0.3 };

    expect(getIssueCodes(unwrapProject(engine.addObject(house, balcony)))).toEqual([]);
  });
});
