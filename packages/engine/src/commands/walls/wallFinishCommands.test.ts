import { buildGardenHouse, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { setBuildingSystem, setFacadeFinish, setWallFinish, setWallMaterial } from './wallFinishCommands';

const project = buildGardenHouse();

describe('setWallMaterial', () => {
  it('exposes the outer side of a facade', () => {
    const { walls } = unwrapProject(setWallMaterial(project, { wallId: 'wall-0' }, 'limestone'));
    expect(walls[0]).toMatchObject({ materialId: 'limestone', leftFinishId: null, rightFinishId: 'exposed' });
  });

  it('exposes both sides of a partition', () => {
    const { walls } = unwrapProject(setWallMaterial(project, { wallId: 'wall-4' }, 'limestone'));
    expect(walls[4]).toMatchObject({ leftFinishId: 'exposed', rightFinishId: 'exposed' });
  });

  it('exposes only the side of the given face', () => {
    const face = { wallId: 'wall-3', side: 'left', roomId: 'room-0' } as const;
    const { walls } = unwrapProject(setWallMaterial(project, face, 'limestone'));
    expect(walls[3]).toMatchObject({ leftFinishId: 'exposed', rightFinishId: null });
  });

  it('exposes both sides of a glass facade', () => {
    const { walls } = unwrapProject(setWallMaterial(project, { wallId: 'wall-0' }, 'stained-glass'));
    expect(walls[0]).toMatchObject({ leftFinishId: 'exposed', rightFinishId: 'exposed' });
  });

  it('restores the finish of the room when an opaque material replaces glass', () => {
    const glassProject = unwrapProject(setWallMaterial(project, { wallId: 'wall-0' }, 'glass-block'));
    const { walls } = unwrapProject(setWallMaterial(glassProject, { wallId: 'wall-0' }, 'limestone'));
    expect(walls[0]).toMatchObject({ leftFinishId: null, rightFinishId: 'exposed' });
  });

  it('applies to every wall of a floor', () => {
    const { walls } = unwrapProject(setWallMaterial(project, { floorId: GROUND_FLOOR_ID }, 'limestone'));
    expect(new Set(walls.map((wall) => wall.materialId))).toEqual(new Set(['limestone']));
  });
});

describe('setFacadeFinish', () => {
  it('leaves the partitions unchanged', () => {
    const { walls } = unwrapProject(setFacadeFinish(project, GROUND_FLOOR_ID, 'cedar'));
    expect(walls.map((wall) => wall.rightFinishId)).toEqual([
      'cedar',
      'cedar',
      'cedar',
      'cedar',
      null,
      null,
      null,
    ]);
  });
});

describe('setBuildingSystem', () => {
  const adobeProject = unwrapProject(setBuildingSystem(project, { floorId: GROUND_FLOOR_ID }, 'adobe'));

  it('applies the material and thickness of the system', () => {
    expect(adobeProject.walls[0]).toMatchObject({
      materialId: 'adobe-plaster',
      thickness: 0.4,
      rightFinishId: 'exposed',
    });
  });

  it('keeps a thickness that is not the default', () => {
    expect(adobeProject.walls[4].thickness).toBe(0.12);
  });

  it('restores painted brick with the conventional system', () => {
    expect(
      unwrapProject(setBuildingSystem(adobeProject, { floorId: GROUND_FLOOR_ID }, 'conventional')).walls,
    ).toEqual(project.walls);
  });
});

describe('a change of a whole floor', () => {
  const tiledProject = unwrapProject(setWallFinish(project, 'wall-4', 'left', 'subway-white'));
  const scope = { floorId: GROUND_FLOOR_ID };

  it.each(['limestone', 'glass-block'])('keeps indoor tiles under the material %s', (materialId) => {
    const { walls } = unwrapProject(setWallMaterial(tiledProject, scope, materialId));
    expect(walls[4].leftFinishId).toBe('subway-white');
  });

  it('keeps indoor tiles under another building system', () => {
    const { walls } = unwrapProject(setBuildingSystem(tiledProject, scope, 'adobe'));
    expect(walls[4].leftFinishId).toBe('subway-white');
  });
});
