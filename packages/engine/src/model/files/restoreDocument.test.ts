import { buildGardenHouse } from '@test/builders/projects';

import { SCHEMA_VERSION } from '../schemas/projectSchema';
import { restoreDocument } from './restoreDocument';

const HOUSE = buildGardenHouse();
const PROJECT = { ...HOUSE, detachedRooms: [{ ...HOUSE.rooms[0], id: 'detached-room' }] };

function buildTriangle(x: number) {
  return [
    [0, 0],
    [x, 0],
    [0, 4],
  ];
}

function buildDocument(schemaVersion: number, key: string, changes: object) {
  const [first, ...others] = PROJECT[key];
  return { ...PROJECT, schemaVersion, [key]: [{ ...first, ...changes }, ...others] };
}

describe('restoreDocument', () => {
  it('changes only the version of a valid version 1 document', () => {
    expect(restoreDocument({ ...PROJECT, schemaVersion: 1 })).toStrictEqual(PROJECT);
  });

  it.each([
    ['roofs', 'outline', buildTriangle(5000.0001), buildTriangle(5000)],
    ['roofs', 'outline', buildTriangle(-5000.2308), buildTriangle(-5000)],
    ['roofs', 'holes', [buildTriangle(5000.0001)], [buildTriangle(5000)]],
    ['roofs', 'downpipeCount', 15_715, 10_000],
    ['rooms', 'polygon', buildTriangle(5000.0001), buildTriangle(5000)],
    ['detachedRooms', 'polygon', buildTriangle(5000.0001), buildTriangle(5000)],
    ['openings', 'width', 10_000, 5000],
  ])('clamps %s[0].%s = %j in version 1 and keeps the rest', (key, field, value, expectedValue) => {
    expect(restoreDocument(buildDocument(1, key, { [field]: value }))).toEqual(
      buildDocument(SCHEMA_VERSION, key, { [field]: expectedValue }),
    );
  });

  it.each([
    [1, 5001],
    [2, 5000.0001],
  ])('rejects a version %d roof corner at %d, which no release writes', (schemaVersion, x) => {
    expect(() =>
      restoreDocument(buildDocument(schemaVersion, 'roofs', { outline: buildTriangle(x) })),
    ).toThrow(expect.objectContaining({ code: 'valueOutOfRange', path: 'roofs[0].outline[1][0]' }));
  });

  it.each([
    ['roofs', 3],
    ['roofs[0]', [null]],
  ])('reports a malformed %s in a document that it migrates', (path, roofs) => {
    expect(() => restoreDocument({ ...PROJECT, schemaVersion: 1, roofs })).toThrow(
      expect.objectContaining({ code: 'wrongType', path }),
    );
  });
});
