import { buildCrossingWalls, buildRoofRow } from '@test/builders/largeProjects';
import { buildEmptyProject } from '@test/builders/projects';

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
});
