import { buildCustomRoom, HARBOR_BLUE } from '@test/builders/customMaterials';
import { GROUND_FLOOR_ID } from '@test/builders/projects';
import {
  applyCommands,
  buildExistingFlat,
  buildFlat,
  buildFlatWithTwoDesigns,
  getWorkQuantities,
} from '@test/builders/renovations';
import { buildTracedProject, PLAN_IMAGE } from '@test/builders/tracedProjects';

import * as engine from '../..';

const { addDesign, getDesignProject, getDesigns } = engine;

const getWorkByDesign = (project: engine.Project) =>
  getDesigns(project).map(({ number }) => getWorkQuantities(getDesignProject(project, number)));
const correctHome = (...commands: engine.Command[]) =>
  applyCommands(getDesignProject(buildFlatWithTwoDesigns(), 'existing'), ...commands);
const parseDocument = (document: object) => engine.parseProjectFile(JSON.stringify(document))[0];

describe('designs', () => {
  it('keep their own walls', () => {
    const project = buildFlatWithTwoDesigns();

    expect((['existing', 1, 2] as const).map((key) => getDesignProject(project, key).walls.length)).toEqual([
      5, 4, 6,
    ]);
  });

  it('are limited to ten', () => {
    const project = applyCommands(buildExistingFlat(), ...Array(9).fill(addDesign));

    expect(addDesign(project)).toMatchObject({ error: { code: 'countLimitExceeded', max: 10 } });
  });

  it('give way to another when the active one is deleted', () => {
    const project = applyCommands(buildFlatWithTwoDesigns(), (current) => engine.deleteDesign(current, 2));

    expect([getDesigns(project), project.walls.length]).toEqual([[{ number: 1, name: '' }], 4]);
  });

  it('cannot all be deleted', () => {
    expect(engine.deleteDesign(buildExistingFlat(), 1).ok).toBe(false);
  });

  it('keep their building when they are renamed', () => {
    const project = applyCommands(buildFlatWithTwoDesigns(), (current) =>
      engine.renameDesign(current, 1, ' Open plan '),
    );

    expect(getDesigns(project)[0]).toMatchObject({ name: 'Open plan', building: { walls: { length: 4 } } });
  });

  it('retain a picture that only an inactive one shows', () => {
    const project = applyCommands(buildTracedProject(), addDesign, (current) =>
      engine.removeTraceImage(current, current.floors[0].id),
    );

    expect(engine.getImageIds(project)).toEqual([PLAN_IMAGE.id]);
  });

  it('all lose a deleted color', () => {
    const { project, materialId } = buildCustomRoom(HARBOR_BLUE);

    const result = applyCommands(project, engine.captureExistingState, addDesign, (current) =>
      engine.deleteCustomMaterial(current, materialId),
    );

    expect(engine.getUsedMaterialIds(result)).not.toContain(materialId);
  });

  it('accept a paste from another design', () => {
    const source = buildFlatWithTwoDesigns();
    const clipboard = {
      project: source,
      floorId: GROUND_FLOOR_ID,
      elements: [{ kind: 'wall', id: source.walls[5].id } as const],
    };

    const project = applyCommands(getDesignProject(source, 1), (current) =>
      engine.pasteElements(current, clipboard, GROUND_FLOOR_ID),
    );

    expect([1, 2].map((key) => getDesignProject(project, key).walls.length)).toEqual([5, 6]);
  });
});

describe('a correction of the home as it is today', () => {
  it('costs nothing while it is displayed', () => {
    expect(getWorkQuantities(correctHome((project) => engine.moveWall(project, 'north', [0, 0.5])))).toEqual(
      {},
    );
  });

  it('adds no work to the designs that left the element alone', () => {
    const project = correctHome((current) => engine.updateOpening(current, 'window', { offset: 4 }));

    expect(getWorkByDesign(project)).toEqual(getWorkByDesign(buildFlatWithTwoDesigns()));
  });

  it('does not restore a wall that a design removed', () => {
    const project = correctHome((current) => engine.updateWall(current, 'partition', { thickness: 0.1 }));

    expect(getWorkByDesign(project)[0]).toMatchObject({
      'demolition:wall-demolition': 8.91,
      'demolition:floor-repair': 0.38,
    });
  });

  it('keeps the flooring that a design chose', () => {
    const project = correctHome((current) =>
      engine.updateRoom(current, 'west', { floorMaterialId: 'slate' }),
    );

    const floorings = [1, 2].map(
      (key) => engine.findRoomAt(getDesignProject(project, key), GROUND_FLOOR_ID, [1, 1])?.floorMaterialId,
    );
    expect(floorings).toEqual(['oak-boards', 'porcelain-tile']);
  });

  it('moves both parts of a wall that a design split', () => {
    const design = buildExistingFlat((current) => engine.splitWall(current, 'partition', 3));

    const home = applyCommands(getDesignProject(design, 'existing'), (current) =>
      engine.moveWall(current, 'partition', [0.3, 0]),
    );

    expect(getWorkByDesign(home)).toEqual([{}]);
  });

  it("extends a design's new partition to a corrected wall", () => {
    const project = correctHome((current) => engine.moveWall(current, 'north', [0, 0.5]));

    expect(getWorkByDesign(project)[1]).toMatchObject({ 'walls:brick': 12.15 }); // 4.5 × 2.7
  });
});

describe('a project file with designs', () => {
  it('keeps the work of each design', () => {
    const project = buildFlatWithTwoDesigns();

    expect(getWorkByDesign(parseDocument(project))).toEqual(getWorkByDesign(project));
  });

  it('keeps a correction that is still displayed', () => {
    const project = correctHome((current) => engine.moveWall(current, 'north', [0, 0.5]));

    expect(getWorkByDesign(parseDocument(project))).toEqual(getWorkByDesign(project));
  });

  it('gets the rooms that an inactive design omits', () => {
    const document = JSON.parse(engine.serializeProject(buildFlatWithTwoDesigns()));
    delete document.designs[0].building.rooms;

    expect(getDesignProject(parseDocument(document), 1).rooms).toHaveLength(1);
  });

  it('gets room outlines that match the walls of the existing state', () => {
    const project = buildFlatWithTwoDesigns();
    const document = JSON.parse(engine.serializeProject(project));
    document.existingState.rooms[0].polygon[0][0] += 0.5;

    expect(getWorkByDesign(parseDocument(document))).toEqual(getWorkByDesign(project));
  });

  it.each([
    ['valueOutOfRange', (document) => (document.existingState.walls[0].thickness = 9)],
    ['danglingReference', (document) => (document.designs[0].building.openings[0].wallId = 'missing')],
    ['duplicateId', (document) => (document.designs[0].number = 2)],
    ['missingValue', (document) => delete document.designs[0].building],
  ])('is rejected for a %s outside the active design', (code, damageDocument) => {
    const document = JSON.parse(engine.serializeProject(buildFlatWithTwoDesigns()));
    damageDocument(document);

    expect(() => parseDocument(document)).toThrow(expect.objectContaining({ code }));
  });
});

describe('a version 1 file with existing walls', () => {
  const flat = buildFlat();
  const document = {
    ...flat,
    walls: flat.walls.map((wall) => ({ ...wall, isExisting: wall.id !== 'partition' })),
    openings: flat.openings.map((opening) => ({ ...opening, isExisting: true })),
  };
  const migrated = parseDocument({ ...document, schemaVersion: 1 });

  it('has them and their openings in its existing state', () => {
    expect(migrated.existingState).toMatchObject({ walls: { length: 4 }, openings: [{ id: 'window' }] });
  });

  it('keeps its rooms through a correction', () => {
    const walls = flat.walls.map((wall) => ({ ...wall, isExisting: true }));
    const home = getDesignProject(parseDocument({ ...document, walls, schemaVersion: 1 }), 'existing');

    const corrected = applyCommands(home, (current) => engine.moveWall(current, 'north', [0, 0.5]));

    expect(
      getDesignProject(corrected, 1)
        .rooms.map(({ name }) => name)
        .sort(),
    ).toEqual(['Lounge', 'Study']);
  });

  it('leaves out the cutting of the doors and windows that it left out', () => {
    const withNewWindow = {
      ...document,
      openings: flat.openings,
      excludedBomKeys: ['openings'],
      schemaVersion: 1,
    };

    expect(engine.computeBudget(parseDocument(withNewWindow)).groups[0]).toMatchObject({
      id: 'demolition',
      subtotal: 0,
    });
  });

  it('has rooms in a new design', () => {
    expect(applyCommands(migrated, addDesign).rooms).toHaveLength(1);
  });

  it('prices what its switches priced, with all finishes', () => {
    expect(getWorkQuantities(migrated)).toEqual(getWorkQuantities(document));
  });
});
