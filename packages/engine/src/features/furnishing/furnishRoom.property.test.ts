import { findCatalogItem } from '@atrio/catalog';
import fc from 'fast-check';

import { buildRectangleOutline, outlineArbitrary } from '@test/builders/outlines';
import { buildProjectWithWalls, buildWallLoop, unwrapProject } from '@test/builders/projects';

import { addOpening } from '../../commands/openings/openingCommands';
import { intersectShapes, offsetShapes, subtractShapes } from '../../foundation/math/clipping';
import { getRegionArea, isPointInRegion } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { scaleVector } from '../../foundation/math/vector';
import { getRestingHeight } from '../../geometry/object-placement/objectSupport';
import {
  getMountingType,
  getObjectOutline,
  getObjectSize,
  isFloorCovering,
} from '../../geometry/objects/objectGeometry';
import { getWallLength, getWallPoint } from '../../geometry/walls/wallAxis';
import { ROOM_TYPES } from '../../model/schemas/roomSchema';
import { reviewProject } from '../review/reviewProject';
import { furnishRoom } from './furnishRoom';

const SAMPLE_COUNT = 200;
/** In m². Covers the rounding of touching outlines. */
const AREA_TOLERANCE = 0.004;
const WALK_RADIUS = 0.25;

const lengthArbitrary = fc.integer({ min: 15, max: 70 }).map((decimeters) => decimeters / 10);
const roomArbitrary = fc.record({
  outline: fc.oneof(
    fc
      .tuple(lengthArbitrary, lengthArbitrary)
      .map(([width, depth]) => buildRectangleOutline(0, 0, width, depth)),
    outlineArbitrary.map((outline) => outline.map((point) => scaleVector(point, 0.5))),
  ),
  openings: fc.array(
    fc.record({ wallIndex: fc.nat(), percent: fc.nat(100), swingSide: fc.constantFrom('left', 'right') }),
    {
      minLength: 1,
      maxLength: 5,
    },
  ),
  type: fc.constantFrom(...ROOM_TYPES, 'singleBedroom', 'childBedroom'),
  seed: fc.string(),
});

function buildFurnishedRoom({ outline, openings, type, seed }) {
  const emptyRoom = openings.reduce(
    (project, { wallIndex, percent, swingSide }, index) => {
      const wall = project.walls[wallIndex % project.walls.length];
      const offset = 0.3 + ((getWallLength(wall) - 1.5) * percent) / 100;
      const result = addOpening(project, {
        wallId: wall.id,
        kind: index % 2 === 0 ? 'door' : 'window',
        offset,
        width: 0.9,
        swingSide,
      });
      return result.ok ? result.project : project;
    },
    buildProjectWithWalls(buildWallLoop(outline)),
  );
  return unwrapProject(furnishRoom(emptyRoom, emptyRoom.rooms[0].id, { type, seed }));
}

const projects = fc.sample(roomArbitrary, { seed: 6, numRuns: SAMPLE_COUNT }).map(buildFurnishedRoom);

const hasArea = (regions) => sumBy(regions, getRegionArea) > AREA_TOLERANCE;
const getTop = (object) => object.z + getObjectSize(object).height;
const getSolidObjects = (project) => project.objects.filter(({ catalogId }) => !isFloorCovering(catalogId));
const getCatalogIds = (objects) => objects.map(({ catalogId }) => catalogId);
const isOnSurface = ({ catalogId }) => getMountingType(catalogId) === 'surface';

/** Returns the violations of all samples, each prefixed with its sample's index. */
function collectViolations(getViolations) {
  return projects.flatMap((project, index) =>
    getViolations(project).map((violation) => `${index}: ${violation}`),
  );
}

/** Returns the point at `ratio` of the width of `opening` and `distance` from the inner face of its wall. */
function getOpeningPoint(project, opening, ratio, distance) {
  const wall = project.walls.find(({ id }) => id === opening.wallId);
  return getWallPoint(wall, opening.offset + opening.width * ratio, wall.thickness / 2 + distance);
}

function countConnectedDoors(project, objects) {
  const doorPoints = project.openings
    .filter(({ kind }) => kind === 'door')
    .map((door) => getOpeningPoint(project, door, 0.5, 0.4));
  const routes = offsetShapes(
    subtractShapes([project.rooms[0]], objects.map(getObjectOutline)),
    -WALK_RADIUS,
  );
  return Math.max(
    0,
    ...routes.map((route) => doorPoints.filter((point) => isPointInRegion(point, route)).length),
  );
}

it('furnishes every room', () => {
  expect(Math.min(...projects.map(({ objects }) => objects.length))).toBeGreaterThan(0);
});

it('keeps every object inside the room', () => {
  const violations = collectViolations(({ objects, rooms }) =>
    getCatalogIds(
      objects.filter((object) => hasArea(subtractShapes([getObjectOutline(object)], [rooms[0]]))),
    ),
  );
  expect(violations).toEqual([]);
});

it('overlaps no two objects, except for an item on its support', () => {
  const doObjectsOverlap = (a, b) =>
    isOnSurface(a) === isOnSurface(b) &&
    Math.min(getTop(a), getTop(b)) - Math.max(a.z, b.z) > 0.002 &&
    hasArea(intersectShapes([getObjectOutline(a)], [getObjectOutline(b)]));
  const violations = collectViolations((project) =>
    getSolidObjects(project).flatMap((object, index, objects) =>
      objects
        .slice(0, index)
        .filter((other) => doObjectsOverlap(object, other))
        .map((other) => getCatalogIds([object, other])),
    ),
  );
  expect(violations).toEqual([]);
});

it('leaves no floor, surface or ceiling item floating', () => {
  const isFloating = (project, object) =>
    getMountingType(object.catalogId) !== 'wall' &&
    Math.abs(object.z - getRestingHeight(project, object)) > 0.002;
  expect(
    collectViolations((project) =>
      getCatalogIds(project.objects.filter((object) => isFloating(project, object))),
    ),
  ).toEqual([]);
});

it('puts nothing tall other than curtains in front of a window', () => {
  const violations = collectViolations((project) =>
    project.openings
      .filter(({ kind }) => kind === 'window')
      .flatMap((window) => {
        const zone = buildRectangleOutline(0, 0, 1, 0.4).map(([ratio, distance]) =>
          getOpeningPoint(project, window, ratio, distance),
        );
        const tallObjects = project.objects.filter(
          (object) =>
            findCatalogItem(object.catalogId).kind !== 'curtain' &&
            object.z < window.sill + window.height &&
            getTop(object) > window.sill + 0.36,
        );
        return getCatalogIds(
          tallObjects.filter((object) => hasArea(intersectShapes([getObjectOutline(object)], [zone]))),
        );
      }),
  );
  expect(violations).toEqual([]);
});

it('keeps a walking route between the doors', () => {
  const violations = collectViolations((project) => {
    const obstacles = getSolidObjects(project).filter(({ z }) => z < 1.8);
    return countConnectedDoors(project, obstacles) < countConnectedDoors(project, []) ? ['disconnected'] : [];
  });
  expect(violations).toEqual([]);
});

it('adds no review issue', () => {
  const getIssueCodes = (project) => reviewProject(project).map(({ code }) => code);
  expect(projects.map(getIssueCodes)).toEqual(
    projects.map((project) => getIssueCodes({ ...project, objects: [] })),
  );
});
