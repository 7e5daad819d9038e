import { buildCrossingWalls, buildRoofRow } from '@test/builders/largeProjects';
import { buildEmptyProject, buildRectangleProject } from '@test/builders/projects';

import { MAX_ROOM_COUNT } from '../../model/schemas/limits';
import { parseProjectFile, serializeProject } from './projectFile';

function parseWithFields(fields) {
  return parseProjectFile(serializeProject({ ...buildEmptyProject(), ...fields }))[0];
}

describe('parseProjectFile', () => {
  it('rejects 1,000 crossing walls', () => {
    expect(() => parseWithFields({ walls: buildCrossingWalls(1000) })).toThrow('tooManyRooms');
  });

  it('rejects 10,201 rooms', () => {
    expect(() => parseWithFields({ walls: buildCrossingWalls(204) })).toThrow('tooManyRooms');
  });

  it('accepts 10,000 rooms', () => {
    expect(parseWithFields({ walls: buildCrossingWalls(202) }).rooms).toHaveLength(MAX_ROOM_COUNT);
  });

  it('rejects 501 roofs', () => {
    expect(() => parseWithFields({ roofs: buildRoofRow(501, 9) })).toThrow('tooManyRoofs');
  });

  it('accepts 100 roofs that all overlap', () => {
    expect(parseWithFields({ roofs: buildRoofRow(100, 0.01) }).roofs).toHaveLength(100);
  });

  it('rejects 2,001 face finishes in a room', () => {
    const { walls, rooms } = buildRectangleProject();
    const faceFinishes = Array(2001).fill({ start: [0, 0], end: [1, 0], finishId: 'paint-sage' });

    expect(() => parseWithFields({ walls, rooms: [{ ...rooms[0], faceFinishes }] })).toThrow(
      'valueOutOfRange',
    );
  });

  it.each(['packSizes', 'purchases'])('rejects 5,001 %s', (field) => {
    const budgetSettings = { [field]: Array(5001).fill({ key: 'paint-sage:', size: 1, quantity: 1 }) };

    expect(() => parseWithFields({ budgetSettings })).toThrow('valueOutOfRange');
  });
});
