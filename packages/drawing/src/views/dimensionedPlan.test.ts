import {
  bendWall,
  createRectangle,
  getFloorGeometry,
  intersectShapes,
  parseLength,
  runTask,
} from '@atrio/engine';
import { irregularPlan } from '@test/arbitraries/irregularPlans';
import { outlinedHomeWithSketch, roomByRoomHomeWithSketch } from '@test/arbitraries/measuredHomes';
import { buildIrregularHome, IRREGULAR_HOME_NAMES } from '@test/builders/irregularHomes';
import {
  buildDoor,
  buildProjectWithWalls,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { buildStair } from '@test/builders/structures';
import { buildSheetInput, getTexts } from '@test/exports/drawings';
import { getRebuildErrors } from '@test/exports/rebuildPlan';
import fc from 'fast-check';

import { getTextOutline } from '../dimensions/figureLayout';
import { getDimensionText } from '../primitives/expandDimension';
import { createChainSides } from './chainSides';
import { drawDimensionedPlan } from './dimensionedPlan';

/** That of 1:100. */
const TEXT_SIZE = 0.25;
const LIMITS = { minX: -50, minY: -50, maxX: 50, maxY: 50 };
const PROPERTY_OPTIONS = { numRuns: 6, seed: 25, endOnFailure: true };

async function drawPlan(project) {
  const sides = runTask(createChainSides(project, GROUND_FLOOR_ID));
  const floor = { project, floorId: GROUND_FLOOR_ID, sides, hasTags: true, overlay: [] };
  const primitives = runTask(drawDimensionedPlan(await buildSheetInput(project), floor, LIMITS, TEXT_SIZE));
  return {
    axis: sides[0].chains[0].direction,
    primitives: primitives.filter(({ layer }) => layer === 'dimensions'),
  };
}

/** Returns the figures of all chains in a row, in both reading directions. */
async function readFigures(project) {
  const figures = getTexts((await drawPlan(project)).primitives, 'dimension');
  return `| ${[...figures, ...[...figures].reverse()].join(' | ')} |`;
}

async function readCallouts(project) {
  return getTexts((await drawPlan(project)).primitives);
}

/** Returns the points that a builder who has only the printed figures misplaces by more than 1 cm. */
async function findMisplacedPoints(project) {
  const { axis, primitives } = await drawPlan(project);
  const figures = primitives
    .filter(({ type }) => type === 'dimension')
    .map(({ start, end, text }) => ({ start, end, length: parseLength(text, 'metric') }));
  const radii = getTexts(primitives).flatMap((text) => (text.startsWith('R ') ? Number(text.slice(2)) : []));
  return getRebuildErrors(project, GROUND_FLOOR_ID, { figures, radii, axis }).filter(
    ({ error }) => !(error <= 0.01),
  );
}

function addDoors(project, wall, ...doors) {
  return {
    ...project,
    openings: doors.map((door, index) => buildDoor({ id: `door-${index}`, wallId: wall.id, ...door })),
  };
}

function buildChamferedRoom() {
  // prettier-ignore
  const room = buildProjectWithWalls(buildWallLoop([[0, 0], [6, 0], [6, 2], [3, 5], [0, 5]]));
  return addDoors(room, room.walls[2], { offset: 1.5, width: 0.9 });
}

function buildBowedRoom() {
  const room = buildRectangleProject();
  return unwrapProject(bendWall(room, { kind: 'wall', id: room.walls[0].id }, Math.PI / 3));
}

describe('the exterior chains', () => {
  it.each([0, 30])('measure between the outer faces of a room that is turned by %d°', async (degrees) => {
    const project = buildProjectWithWalls(buildWallLoop(createRectangle([0, 0], 4, 3, degrees)));
    expect(await readFigures(project)).toContain('| 4.20 m | 3.20 m | 4.20 m | 3.20 m |');
  });

  it('keep a pier that is narrower than its figure', async () => {
    const garage = buildRectangleProject({ width: 7 });
    const project = addDoors(
      garage,
      garage.walls[0],
      { offset: 0.5, width: 2.6 },
      { offset: 3.5, width: 2.6 },
    );
    expect(await readFigures(project)).toContain('| 0.60 | 2.60 | 0.40 | 2.60 | 1.00 |');
  });

  it('keep the millimeters, so that a chain adds up', async () => {
    const room = buildRectangleProject();
    const project = addDoors(room, room.walls[0], { offset: 1.005, width: 0.825 });
    expect(await readFigures(project)).toContain('| 1.105 | 0.825 | 2.27 |');
  });
});

describe('the inside dimensions', () => {
  it('cross the rooms and the walls in one chain', async () => {
    expect(await readFigures(buildTwoRoomProject())).toMatch(
      /\| 0\.20 \| 2\.80 \| 0\.20 \| [\d.]+ \| 0\.20 \|/,
    );
  });

  it('give the true width of a door in a 45° wall', async () => {
    expect(await readFigures(buildChamferedRoom())).toContain('| 0.90 |');
  });

  it('do not give the projected width of that door', async () => {
    expect(await readFigures(buildChamferedRoom())).not.toMatch(/\| 0\.6[34]/);
  });

  it('give the angle of a slanted wall', async () => {
    expect(await readCallouts(buildChamferedRoom())).toEqual(['135°']);
  });

  it("give the radius of a curved wall's concave face", async () => {
    expect(await readCallouts(buildBowedRoom())).toEqual(['R 3.90']);
  });

  describe('of a stair', () => {
    const project = {
      ...buildRectangleProject({ width: 6, depth: 7, floorCount: 2 }),
      stairs: [buildStair({ x: 3, y: 1.5, width: 0.95 })],
    };

    it('give its width', async () => {
      expect(await readFigures(project)).toContain('| 0.95 |');
    });

    it('give its risers and its going', async () => {
      expect(await readCallouts(project)).toEqual(['15 risers of 0.18 m', 'Going 0.27 m']);
    });
  });
});

describe('the printed figures locate every wall face, jamb and stair to 1 cm', () => {
  it.each([
    ['a distorted grid', irregularPlan],
    ['a turned home with an angled corner', outlinedHomeWithSketch.map(({ home }) => home)],
    ['a home that is drawn room by room', roomByRoomHomeWithSketch.map(({ home }) => home)],
  ])('in %s', (_name, plans) =>
    fc.assert(
      fc.asyncProperty(plans, async (project) => expect(await findMisplacedPoints(project)).toEqual([])),
      PROPERTY_OPTIONS,
    ),
  );

  it.each(IRREGULAR_HOME_NAMES)('in the %s home', async (name) => {
    expect(await findMisplacedPoints(buildIrregularHome(name))).toEqual([]);
  });
});

it('cannot be rebuilt from its sketch alone', () => {
  const errors = getRebuildErrors(buildTwoRoomProject(), GROUND_FLOOR_ID, {
    figures: [],
    radii: [],
    axis: [1, 0],
  });
  expect(Math.max(...errors.map(({ error }) => error))).toBeGreaterThan(0.1);
});

it('puts no figure on a wall or on another figure', () =>
  fc.assert(
    fc.asyncProperty(irregularPlan, async (project) => {
      const outlines = (await drawPlan(project)).primitives
        .map((primitive) => (primitive.type === 'dimension' ? getDimensionText(primitive) : primitive))
        .filter(({ type }) => type === 'text')
        .map(getTextOutline);
      const { wallRegions } = getFloorGeometry(project, GROUND_FLOOR_ID);
      const overlaps = outlines.flatMap((outline, index) =>
        intersectShapes([outline], [...wallRegions, ...outlines.slice(0, index)]),
      );
      expect(overlaps).toEqual([]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5, examples: [[buildBowedRoom()]] },
  ));
