import fc from 'fast-check';

import gardenHouse from '@test/fixtures/garden-house.json';

import { ProjectFileError } from '../../model/files/projectFileError';
import { MAX_FILE_BYTES, MAX_WALL_COUNT } from '../../model/schemas/limits';
import { projectSchema, SCHEMA_VERSION } from '../../model/schemas/projectSchema';
import { parseProjectFile, serializeProject } from './projectFile';

const FILE_TEXT = JSON.stringify(gardenHouse, null, 2);

function parseDocument(document) {
  return parseProjectFile(JSON.stringify(document));
}

function changeFirstEntity(key, changes) {
  const [first, ...others] = gardenHouse[key];
  return { ...gardenHouse, [key]: [{ ...first, ...changes }, ...others] };
}

describe('parseProjectFile', () => {
  it('keeps every value of the garden house', () => {
    expect(parseProjectFile(FILE_TEXT)).toMatchObject([{ ...gardenHouse, schemaVersion: SCHEMA_VERSION }]);
  });

  it('restores a serialized project', () => {
    const [project] = parseProjectFile(FILE_TEXT);
    expect(parseProjectFile(serializeProject(project))).toEqual([project]);
  });

  it.each([
    ['a byte-order mark', `\uFEFF${FILE_TEXT}`],
    ['CRLF line ends', FILE_TEXT.replaceAll('\n', '\r\n')],
    ['the order of keys', JSON.stringify(Object.fromEntries(Object.entries(gardenHouse).reverse()))],
    ['unknown keys', JSON.stringify({ ...changeFirstEntity('walls', { note: 1 }), projects: 3 })],
    ['thumbnailPath', JSON.stringify({ ...gardenHouse, thumbnailPath: '/private/image.png' })],
    ['the projectId of an entity', JSON.stringify(changeFirstEntity('floors', { projectId: 'other' }))],
  ])('ignores %s', (_, text) => {
    expect(parseProjectFile(text)).toEqual(parseProjectFile(FILE_TEXT));
  });

  it('adds the rooms that the walls enclose', () => {
    expect(parseDocument({ ...gardenHouse, rooms: [] })[0].rooms).toHaveLength(4);
  });

  it('keeps an opening that is wider than its wall', () => {
    expect(parseDocument(changeFirstEntity('openings', { width: 50 }))[0].openings[0].width).toBe(50);
  });

  it('keeps an unknown material id', () => {
    expect(
      parseDocument(changeFirstEntity('walls', { materialId: '__proto__' }))[0].walls[0].materialId,
    ).toBe('__proto__');
  });

  it('returns every project of a backup', () => {
    const projects = parseDocument({
      schemaVersion: 1,
      projects: [gardenHouse, { ...gardenHouse, name: 'Baño' }],
    });
    expect(projects.map((project) => project.name)).toEqual(['Garden house', 'Baño']);
  });

  it.each(['', 'hello', FILE_TEXT.slice(0, 100)])('rejects text that is not JSON (%#)', (text) => {
    expect(() => parseProjectFile(text)).toThrow(expect.objectContaining({ code: 'invalidJson' }));
  });

  it('rejects text above the size limit', () => {
    expect(() => parseProjectFile(' '.repeat(MAX_FILE_BYTES + 1))).toThrow(
      expect.objectContaining({ code: 'fileTooLarge' }),
    );
  });

  it.each([
    ['notAProject', '', null],
    ['notAProject', '', [gardenHouse]],
    ['unknownVersion', 'schemaVersion', { ...gardenHouse, schemaVersion: SCHEMA_VERSION + 1 }],
    ['unknownVersion', 'schemaVersion', { ...gardenHouse, schemaVersion: 0 }],
    ['unknownVersion', 'schemaVersion', { ...gardenHouse, schemaVersion: 1.5 }],
    ['missingValue', 'walls', { ...gardenHouse, walls: undefined }],
    ['wrongType', 'walls[0].x1', changeFirstEntity('walls', { x1: '0' })],
    ['missingValue', 'name', { ...gardenHouse, name: '' }],
    ['wrongType', 'schemaVersion', { ...gardenHouse, schemaVersion: '1' }],
    ['wrongType', 'projects', { schemaVersion: 1, projects: {} }],
    ['invalidValue', 'unit', { ...gardenHouse, unit: 'cubits' }],
    ['valueOutOfRange', 'walls[0].thickness', changeFirstEntity('walls', { thickness: 1.5 })],
    ['valueOutOfRange', 'walls[0].y2', changeFirstEntity('walls', { y2: -5001 })],
    ['valueOutOfRange', 'walls', { ...gardenHouse, walls: Array(MAX_WALL_COUNT + 1).fill(0) }],
    ['duplicateId', 'walls[1].id', changeFirstEntity('walls', { id: 'wall-1' })],
    ['duplicateId', 'openings[0].id', changeFirstEntity('openings', { id: 'wall-1' })],
    [
      'duplicateId',
      'floors[1].index',
      { ...gardenHouse, floors: [...gardenHouse.floors, { ...gardenHouse.floors[0], id: 'other' }] },
    ],
    [
      'duplicateId',
      'budgetSettings.customLines[1].id',
      {
        ...gardenHouse,
        budgetSettings: {
          customLines: Array(2).fill({ id: 'line', name: 'Permit', quantity: 1, unitPrice: 90 }),
        },
      },
    ],
    ['danglingReference', 'walls[0].floorId', changeFirstEntity('walls', { floorId: 'constructor' })],
    ['danglingReference', 'openings[0].wallId', changeFirstEntity('openings', { wallId: 'floor-0' })],
    [
      'danglingReference',
      'elevators[0].floorIds[1]',
      { ...gardenHouse, elevators: [{ id: 'elevator', x: 1, y: 1, floorIds: ['floor-0', 'other'] }] },
    ],
    [
      'missingValue',
      'projects[1].name',
      { schemaVersion: 1, projects: [gardenHouse, { ...gardenHouse, name: undefined }] },
    ],
  ])('reports %s at %j', (code, path, document) => {
    expect(() => parseDocument(document)).toThrow(expect.objectContaining({ code, path }));
  });

  it('returns a valid project or throws ProjectFileError when any value is replaced', () => {
    const values = [...FILE_TEXT.matchAll(/(?<=: )(?:"[^"]*"|[-\d.]+)/g)];
    const replacement = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer({ min: -12, max: 12 }));
    const property = fc.property(fc.constantFrom(...values), replacement, (match, value) => {
      const text =
        FILE_TEXT.slice(0, match.index) +
        JSON.stringify(value) +
        FILE_TEXT.slice(match.index + match[0].length);
      try {
        return projectSchema.safeParse(parseProjectFile(text)[0]).success;
      } catch (error) {
        return error instanceof ProjectFileError;
      }
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
