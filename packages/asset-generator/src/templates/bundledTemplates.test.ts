import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findCatalogItem, TEMPLATE_CATEGORIES } from '@atrio/catalog';
import {
  BUILDING_SYSTEMS,
  computeBudget,
  findRoomAt,
  getFloorEntities,
  getGroundFloor,
  getSortedFloors,
  parseProjectFile,
  reviewProject,
  ROOF_TYPES,
  toPlanPoint,
  TOLERANCE,
  type Project,
} from '@atrio/engine';
import { getWalkStart, WalkWorld } from '@atrio/scene';
import { findReachablePositions } from '@test/templates/reachablePositions';
import { getSceneLimits, measureSceneCost } from '@test/templates/sceneCost';
import { Box3 } from 'three';

import { ASSET_DIRECTORY } from '../assetDirectory';
import { TEMPLATES_BY_CATEGORY } from './templateList';

const HOME_CATEGORIES = ['houses', 'apartments', 'mansions', 'cabins'];

const templates = TEMPLATE_CATEGORIES.flatMap((category) =>
  TEMPLATES_BY_CATEGORY[category].map(({ id }) => {
    const basePath = path.join(ASSET_DIRECTORY, 'templates', id);
    const text = readFileSync(`${basePath}.json`, 'utf8');
    return { id, category, text, coverPath: `${basePath}.jpg`, project: parseProjectFile(text)[0] };
  }),
);
const homes = templates.filter(({ category }) => HOME_CATEGORIES.includes(category));
const houses = templates.filter(({ category }) => category === 'houses');
const raisedApartments = templates.filter(
  ({ category, project }) => category === 'apartments' && getGroundFloor(project).elevation > 0,
);

function canWalkToTopFloor(project: Project) {
  const world = new WalkWorld(project);
  const topFloor = getSortedFloors(project).at(-1)!;
  const start = getWalkStart(world, new Box3()).position;
  for (const position of findReachablePositions(world, start)) {
    const isOnTopFloor = Math.abs(position[2] - topFloor.elevation) < TOLERANCE;
    if (isOnTopFloor && findRoomAt(project, topFloor.id, toPlanPoint(position))?.templateType) return true;
  }
  return false;
}

it('has at least 54 templates', () => {
  expect(templates.length).toBeGreaterThanOrEqual(54);
});

it('has no repeated template id', () => {
  expect(new Set(templates.map(({ id }) => id)).size).toBe(templates.length);
});

it('has a house with each roof type', () => {
  const roofTypes = houses.flatMap(({ project }) => project.roofs.map((roof) => roof.type));

  expect(new Set(roofTypes)).toEqual(new Set(ROOF_TYPES));
});

it('has a house with each building system', () => {
  const systems = houses.flatMap(({ project }) => project.walls.map((wall) => wall.buildingSystem));

  expect(new Set(systems)).toEqual(new Set(BUILDING_SYSTEMS));
});

describe.each(templates)('$id', ({ category, text, coverPath, project }) => {
  it('has a cover', () => {
    expect(existsSync(coverPath)).toBe(true);
  });

  it('names every floor and room in both languages', () => {
    const expectedNames = [...project.floors, ...project.rooms].map(({ id, name }) => ({
      id,
      en: name,
      es: expect.stringMatching(/\S/),
    }));

    expect(JSON.parse(text).localizedNames).toEqual(expect.arrayContaining(expectedNames));
  });

  it('has no review errors', () => {
    expect(reviewProject(project).filter(({ severity }) => severity === 'error')).toEqual([]);
  });

  it('has a finite budget above zero', () => {
    const { total } = computeBudget(project);

    expect(total).toBeGreaterThan(0);
    expect(total).toBeLessThan(Infinity);
  });

  it('stays within the draw call and triangle limits', async () => {
    const cost = await measureSceneCost(project);
    const limits = getSceneLimits(category);

    expect(cost.drawCallCount).toBeLessThanOrEqual(limits.drawCallCount);
    expect(cost.triangleCount).toBeLessThanOrEqual(limits.triangleCount);
  });
});

describe.each(homes)('the home $id', ({ project }) => {
  it('has no review warnings', () => {
    expect(reviewProject(project)).toEqual([]);
  });

  it('has a lamp in every indoor room', () => {
    const litRooms = project.objects
      .filter(({ catalogId }) => findCatalogItem(catalogId)?.lightPosition)
      .map(({ floorId, x, y }) => findRoomAt(project, floorId, [x, y]));

    expect(project.rooms.filter((room) => !room.isOutdoor && !litRooms.includes(room))).toEqual([]);
  });
});

it.each(houses.filter(({ project }) => project.floors.length > 1))(
  'can walk from the entrance of $id to a room on its top floor',
  ({ project }) => {
    expect(canWalkToTopFloor(project)).toBe(true);
  },
);

describe.each(raisedApartments)('the raised apartment $id', ({ project }) => {
  const floor = getGroundFloor(project);

  it('starts a walk at its own elevation', () => {
    expect(getWalkStart(new WalkWorld(project), new Box3()).position[2]).toBe(floor.elevation);
  });

  it('counts the same lines without its elevator and surroundings', () => {
    // The totals differ, because the shaft takes no flooring.
    const getCountedKeys = (home: Project) =>
      computeBudget(home).groups.flatMap(({ lines }) =>
        lines.flatMap((line) => (line.isExcluded ? [] : line.key)),
      );
    const objects = getFloorEntities(project.objects, floor.id);
    const apartment = { ...project, objects, elevators: [], terrainFeatures: [] };

    expect(getCountedKeys(project)).toEqual(getCountedKeys(apartment));
  });
});
