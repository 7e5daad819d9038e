import { WIDTH_EDGE } from '@test/builders/lockedLengths';
import { getRoomAt } from '@test/builders/openPlans';
import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildTwoRoomProject,
  buildWall,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import {
  buildCurvedRoom,
  buildFourRoomHouse,
  buildRoundedHouse,
  CURVED_WALL,
} from '@test/builders/wallShapes';

import { getArcMidpoint } from '../../foundation/math/arc';
import type { Point } from '../../foundation/math/point';
import { findOpeningPlacement } from '../../geometry/openings/openingPlacement';
import { getOpeningCenter } from '../../geometry/openings/openingQueries';
import { getRoomEdges } from '../../geometry/rooms/roomEdges';
import { getWallLength, getWallPoint } from '../../geometry/walls/wallAxis';
import { findWallCurve } from '../../geometry/walls/wallCurves';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { deleteElement, duplicateElements, rotateElement } from '../elements/elementCommands';
import { addFloor } from '../floors/floorCommands';
import { addOpening, updateOpening } from '../openings/openingCommands';
import { setRoomEdgeLength } from '../rooms/setRoomEdgeLength';
import { addCurvedWall, bendWall, setWallRadius } from './curveCommands';
import { openUpStretch } from './stretchCommands';
import { addParallelWall, addWall, updateWall } from './wallCommands';
import { setWallMaterial } from './wallFinishCommands';
import { moveCorner, moveWall } from './wallMoveCommands';

const WINDOW_SIZE = { width: 1.2, height: 1.2, sill: 0.9 };

function getCurve(project: Project, wallId: string = CURVED_WALL.id) {
  return findWallCurve(project, wallId)!;
}

function matchPoint([x, y]: Point, digitCount = 2) {
  return [expect.closeTo(x, digitCount), expect.closeTo(y, digitCount)];
}

function getWindowPosition(project: Project, point: Point, openingId?: string) {
  return findOpeningPlacement(project, GROUND_FLOOR_ID, point, { ...WINDOW_SIZE, openingId, tolerance: 0.5 })!
    .position;
}

function addWindowAt(project: Project, point: Point) {
  return unwrapProject(addOpening(project, { kind: 'window', ...getWindowPosition(project, point) }));
}

/** Returns the center of each opening and the length of chord on both of its sides. */
function describeOpenings(project: Project) {
  return project.openings.map((opening) => {
    const chord = findEntity(project, 'walls', opening.wallId)!;
    return {
      center: getWallPoint(chord, getOpeningCenter(opening)),
      jambWidths: [opening.offset, getWallLength(chord) - opening.offset - opening.width],
    };
  });
}

const OWN_CHORD = { jambWidths: matchPoint([0.05, 0.05]) };

function buildPartitionedRoom() {
  return unwrapProject(addWall(buildCurvedRoom(), { floorId: GROUND_FLOOR_ID, start: [3, -1], end: [3, 4] }));
}

describe('bending', () => {
  test('a typed radius bends a facade outwards', () => {
    const { arc } = getCurve(buildCurvedRoom());
    expect(arc.radius).toBeCloseTo(5, 6);
    expect(getArcMidpoint(arc)).toEqual(matchPoint([3, -1]));
  });

  test('bends only the selected stretch', () => {
    const project = unwrapProject(
      bendWall(buildFourRoomHouse(), { kind: 'wall', id: 'south', stretchIndex: 1 }, 1),
    );
    expect(getCurve(project, 'south').arc).toMatchObject({ start: [4, 0], end: [8, 0] });
    expect(project.rooms).toHaveLength(4);
  });

  test.each([1.5, -1.5])('a partition keeps its direction and reaches a curve of sweep %d', (sweep) => {
    const project = unwrapProject(bendWall(buildTwoRoomProject(2), CURVED_WALL, sweep));
    expect(project.rooms).toHaveLength(2);
    expect(project.walls.at(-1)).toMatchObject({ x1: 2, x2: 2 });
  });

  test('straightening gives one wall with the window at its middle', () => {
    const project = unwrapProject(bendWall(addWindowAt(buildCurvedRoom(), [3, -1]), CURVED_WALL, 0));
    expect(project.walls).toHaveLength(4);
    expect(project.walls[0]).not.toHaveProperty('arcId');
    expect(describeOpenings(project)).toMatchObject([{ center: matchPoint([3, 0]) }]);
  });

  test.each([
    [2.9, 'radiusTooSmall'],
    [490, 'radiusTooLarge'],
  ])('refuses a radius of %d m between ends 6 m apart', (radius, code) => {
    expect(setWallRadius(buildCurvedRoom(), CURVED_WALL, radius)).toMatchObject({ error: { code } });
  });

  test.each([
    [0.15, 6.2, 'selfIntersectingCurve'],
    [0.4, Math.PI, 'curveTooTight'],
  ])('refuses a span of %d m with a sweep of %d', (span, sweep, code) => {
    const result = addCurvedWall(
      buildEmptyProject(),
      { floorId: GROUND_FLOOR_ID, start: [0, 0], end: [span, 0] },
      sweep,
    );
    expect(result).toMatchObject({ error: { code } });
  });
});

describe('a curve is edited as one wall', () => {
  test('moves sideways and stretches the joined walls', () => {
    const project = unwrapProject(moveWall(buildCurvedRoom(), CURVED_WALL.id, [0.5, -1]));
    expect(getCurve(project).arc).toMatchObject({ start: [0, -1], end: [6, -1], radius: expect.closeTo(5) });
    expect(project.rooms).toHaveLength(1);
  });

  test.each([3, 12, -4.5])('keeps its sweep when a joined wall moves by %d m', (distance) => {
    const project = unwrapProject(moveWall(buildCurvedRoom(), 'wall-1', [distance, 0]));
    expect(getCurve(project).arc).toMatchObject({
      end: [6 + distance, 0],
      radius: expect.closeTo((5 * (6 + distance)) / 6),
    });
  });

  test('scales when the inside width between its ends is typed', () => {
    const project = buildCurvedRoom();
    const [room] = project.rooms;
    const { index } = getRoomEdges(project, room).find(({ length }) => length > 5)!;
    const result = unwrapProject(setRoomEdgeLength(project, room.id, index, 7));
    expect(getCurve(result).arc.radius).toBeCloseTo(6, 3);
  });

  test('an end moves as a corner', () => {
    const project = unwrapProject(moveCorner(buildCurvedRoom(), CURVED_WALL.id, 'end', [7, 1]));
    expect(getCurve(project).arc).toMatchObject({ start: [0, 0], end: [7, 1] });
  });

  test('a moved partition slides along it', () => {
    const project = buildPartitionedRoom();
    const result = unwrapProject(moveWall(project, project.walls.at(-1)!.id, [2, 0]));
    expect(getCurve(result).chords).toEqual(getCurve(project).chords);
    expect(result.walls.at(-1)).toMatchObject({ x1: 5, y1: expect.closeTo(4 - Math.sqrt(21)) });
  });

  test('rotates', () => {
    const project = unwrapProject(rotateElement(buildCurvedRoom(), CURVED_WALL, -90, [0, 0]));
    expect(getArcMidpoint(getCurve(project).arc)).toEqual(matchPoint([-1, -3]));
  });

  test('is deleted whole', () => {
    expect(unwrapProject(deleteElement(buildCurvedRoom(), CURVED_WALL)).walls).toHaveLength(3);
  });

  test('keeps its room when it is opened up', () => {
    const project = unwrapProject(openUpStretch(buildCurvedRoom(), CURVED_WALL));
    expect([project.walls.length, project.rooms.length]).toEqual([3, 1]);
  });

  test('becomes one straight divider when it is opened up', () => {
    const { dividers } = unwrapProject(openUpStretch(buildRoundedHouse(), CURVED_WALL));
    expect(dividers).toMatchObject([{ x1: 0, y1: 0, x2: 6, y2: 0 }]);
  });

  test('keeps the rooms on both sides when it is opened up', () => {
    const spine = { kind: 'wall', id: 'spine', stretchIndex: 0 } as const;
    const project = unwrapProject(bendWall(buildFourRoomHouse(), spine, 1));
    const { rooms } = unwrapProject(openUpStretch(project, spine));
    expect(rooms.map(({ id }) => id).sort()).toEqual(project.rooms.map(({ id }) => id).sort());
  });

  test('cannot be opened up if a straight divider would remove its room', () => {
    const input = { floorId: GROUND_FLOOR_ID, start: [0, 0] as Point, end: [6, 0] as Point };
    const project = unwrapProject(addWall(buildCurvedRoom(), input));
    expect(openUpStretch(project, CURVED_WALL)).toMatchObject({ error: { code: 'curveEnclosesRoom' } });
  });

  test('its duplicate is a whole curve with another arcId', () => {
    const project = unwrapProject(duplicateElements(buildCurvedRoom(), [CURVED_WALL]));
    const [original, copy] = [getCurve(project), getCurve(project, project.walls.at(-1)!.id)];
    expect(copy.chords).toHaveLength(original.chords.length);
    expect(copy.chords[0].arcId).not.toBe(original.chords[0].arcId);
  });

  test('its parallel wall is concentric', () => {
    const project = unwrapProject(
      addParallelWall(buildCurvedRoom(), CURVED_WALL.id, { distance: 1, side: 'right' }),
    );
    expect(getCurve(project, project.walls.at(-1)!.id).arc).toMatchObject({
      center: matchPoint([3, 4]),
      radius: expect.closeTo(6),
    });
  });

  test('every chord takes a thickness', () => {
    const { chords } = getCurve(
      unwrapProject(updateWall(buildCurvedRoom(), CURVED_WALL.id, { thickness: 0.4 })),
    );
    expect(new Set(chords.map(({ thickness }) => thickness))).toEqual(new Set([0.4]));
  });

  test('every chord takes a material', () => {
    const { chords } = getCurve(
      unwrapProject(setWallMaterial(buildCurvedRoom(), { wallId: CURVED_WALL.id }, 'concrete')),
    );
    expect(new Set(chords.map(({ materialId }) => materialId))).toEqual(new Set(['concrete']));
  });
});

describe('an opening in a curve', () => {
  const buildRoomWithWindow = () => addWindowAt(buildCurvedRoom(), [3, -1]);

  test('gets its own chord at the tapped position', () => {
    expect(describeOpenings(buildRoomWithWindow())).toMatchObject([
      { ...OWN_CHORD, center: matchPoint([3, -0.958]) },
    ]);
  });

  test('has its own chord after it is moved', () => {
    const project = buildRoomWithWindow();
    const [{ id }] = project.openings;
    const result = unwrapProject(updateOpening(project, id, getWindowPosition(project, [4.4, -0.8], id)));
    expect(describeOpenings(result)).toMatchObject([{ ...OWN_CHORD, center: matchPoint([4.4, -0.8], 1) }]);
  });

  test.each([0.6, 2.5])('has its own chord at a width of %d m', (width) => {
    const project = buildRoomWithWindow();
    expect(
      describeOpenings(unwrapProject(updateOpening(project, project.openings[0].id, { width }))),
    ).toMatchObject([OWN_CHORD]);
  });

  test('stays in position when a second one is added over it', () => {
    const project = addWindowAt(buildRoomWithWindow(), [3.2, -1]);
    expect(describeOpenings(project)).toMatchObject([
      { ...OWN_CHORD, center: matchPoint([3, -0.958]) },
      OWN_CHORD,
    ]);
  });

  test('stays centered when the curve shrinks', () => {
    const project = unwrapProject(moveWall(buildRoomWithWindow(), 'wall-1', [-2, 0]));
    expect(describeOpenings(project)).toMatchObject([
      { ...OWN_CHORD, center: [expect.closeTo(2), expect.any(Number)] },
    ]);
  });

  test('leaves a smooth curve when it is deleted', () => {
    const project = buildRoomWithWindow();
    const result = unwrapProject(deleteElement(project, { kind: 'opening', id: project.openings[0].id }));
    expect(getCurve(result).chords).toHaveLength(getCurve(buildCurvedRoom()).chords.length);
  });

  test('is refused if it is wider than the curve', () => {
    const project = buildRoomWithWindow();
    expect(updateOpening(project, project.openings[0].id, { width: 6 })).toMatchObject({
      error: { code: 'openingDoesNotFit' },
    });
  });
});

it('copies a curve to a new floor without the flat chord of its window', () => {
  const house = addWindowAt(buildCurvedRoom(), [3, -1]);
  const { walls } = unwrapProject(addFloor(house, { position: 'above', copiesOuterWalls: true }));
  const chords = walls.filter(({ arcId, floorId }) => arcId && floorId !== GROUND_FLOOR_ID);
  expect(Math.max(...chords.map(getWallLength))).toBeCloseTo(Math.min(...chords.map(getWallLength)));
});

it('widens a curve instead of breaking the line of a partition and an outer wall', () => {
  // prettier-ignore
  const outline: Point[] = [[0, 0], [5, 0], [5, 2], [8, 2], [8, 7], [0, 7]];
  const partitions = [buildWall([5, 2], [5, 7]), buildWall([0, 3], [5, 3])];
  const sketch = buildProjectWithWalls([
    ...buildWallLoop(outline),
    ...partitions.map((wall) => ({ ...wall, thickness: 0.1 })),
  ]);
  const house = unwrapProject(setWallRadius(sketch, { kind: 'wall', id: 'wall-0' }, 4));
  const project = unwrapProject(setRoomEdgeLength(house, getRoomAt(house, [2, 5]).id, WIDTH_EDGE, 5.2));
  const [outerWall, partition] = ['wall-1', 'wall-6'].map((id) => findEntity(project, 'walls', id)!);
  expect(partition.x1).toBeCloseTo(outerWall.x1);
});

describe('moving the end of a curve with openings and moving it back', () => {
  const project = buildRoundedHouse();
  const wallId = project.walls.find(({ arcId }) => arcId)!.id;
  const { arc, chords } = getCurve(project, wallId);

  it.each([
    [0.24, 0],
    [0.3, 0],
    [-1, 1],
  ])('restores its chords after a move to (%d, %d)', (x, y) => {
    const moved = unwrapProject(moveCorner(project, wallId, 'start', [x, y]));
    const restored = unwrapProject(moveCorner(moved, wallId, 'start', arc.start));

    expect(getCurve(restored, wallId).chords.map(({ x1, y1 }) => [x1, y1])).toEqual(
      chords.map(({ x1, y1 }) => matchPoint([x1, y1])),
    );
  });
});
