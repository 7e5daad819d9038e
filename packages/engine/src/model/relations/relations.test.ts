import {
  buildDoor,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';

import { addElevator } from '../../commands/elevators/elevatorCommands';
import { chainCommands } from '../../commands/entities/editResult';
import { getEntitySchema } from '../../commands/entities/validation';
import { addStair } from '../../commands/stairs/stairCommands';
import { ELEMENT_KINDS } from '../queries/elementRef';
import { createIdMap, mapEntityIds } from './idMap';
import { COLLECTION_NAMES, getRelations } from './relations';
import { removeEntities } from './removeEntities';

const ENTITY_REFERENCE_PATTERN = new RegExp(`(floor|${ELEMENT_KINDS.join('|')})Ids?$`, 'i');

function buildHouse(floorCount: number) {
  const project = { ...buildRectangleProject({ width: 8, depth: 8, floorCount }), openings: [buildDoor()] };
  return unwrapProject(
    chainCommands(addElevator(project, { x: 6, y: 6 }), (next) =>
      addStair(next, { floorId: GROUND_FLOOR_ID, shape: 'straight', x: 1, y: 1 }),
    ),
  );
}

describe('getRelations', () => {
  it.each(COLLECTION_NAMES)('lists every field of %s that is named after an entity id', (collectionName) => {
    const fields = Object.keys(getEntitySchema(collectionName).shape).filter((field) =>
      ENTITY_REFERENCE_PATTERN.test(field),
    );
    expect(getRelations(collectionName).map(({ field }) => field)).toEqual(expect.arrayContaining(fields));
  });

  it.each(COLLECTION_NAMES)('lists %s after the targets of its cascades', (collectionName) => {
    const targets = getRelations(collectionName)
      .filter(({ onDelete }) => onDelete === 'cascade')
      .map(({ target }) => target);
    expect(COLLECTION_NAMES.slice(0, COLLECTION_NAMES.indexOf(collectionName))).toEqual(
      expect.arrayContaining(targets),
    );
  });
});

describe('removeEntities', () => {
  it('removes the openings in the walls of a removed floor', () => {
    expect(removeEntities(buildHouse(2), [{ id: GROUND_FLOOR_ID }]).openings).toEqual([]);
  });

  it('removes a stair with the floor that it reaches', () => {
    expect(removeEntities(buildHouse(2), [{ id: UPPER_FLOOR_ID }]).stairs).toEqual([]);
  });

  it('detaches a removed floor from an elevator', () => {
    expect(removeEntities(buildHouse(3), [{ id: UPPER_FLOOR_ID }]).elevators[0].floorIds).toEqual([
      'floor-0',
      'floor-2',
    ]);
  });

  it('removes an elevator that is left with one stop', () => {
    expect(removeEntities(buildHouse(2), [{ id: UPPER_FLOOR_ID }]).elevators).toEqual([]);
  });

  it('keeps the identity of an unchanged collection', () => {
    const project = buildHouse(2);
    expect(removeEntities(project, project.stairs).walls).toBe(project.walls);
  });
});

describe('mapEntityIds', () => {
  const project = buildHouse(2);

  it('attaches the copy of an opening to the copy of its wall', () => {
    const idMap = createIdMap(project, [project.walls[0]]);
    expect(mapEntityIds('openings', project.openings[0], idMap)).toMatchObject({
      id: idMap.get('door'),
      wallId: idMap.get('wall-0'),
    });
  });

  it('keeps a reference to an entity that is not copied', () => {
    expect(mapEntityIds('openings', project.openings[0], createIdMap(project, project.openings)).wallId).toBe(
      'wall-0',
    );
  });
});
