import { getAppearance } from '@atrio/catalog';
import { getBomLine, overridePrice } from '@test/builders/budgets';
import { buildCustomRoom, HARBOR_BLUE, WALLPAPER } from '@test/builders/customMaterials';
import { buildEmptyProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import * as engine from '../../index';
import { getPieceItemId } from '../../model/materials/materialReferences';

const { project, materialId } = buildCustomRoom(HARBOR_BLUE);
const RED = { ...HARBOR_BLUE, color: '#AA2200' };

describe('a custom color', () => {
  it('is drawn in its color', () => {
    expect(getAppearance(materialId).color).toBe(HARBOR_BLUE.color);
  });

  it('is a budget line of paint with its name', () => {
    expect(getBomLine(project, materialId)).toMatchObject({
      name: { en: HARBOR_BLUE.name, es: HARBOR_BLUE.name },
      unit: 'l',
      quantity: 7.56, // 14 × 2.7 ÷ 10 × 2 coats
    });
  });

  it('is flooring by area on a floor, with a price of its own', () => {
    const pricedProject = overridePrice(project, materialId, 99);
    const floored = engine.updateRoom(pricedProject, project.rooms[0].id, { floorMaterialId: materialId });
    expect(
      engine.computeBom(unwrapProject(floored)).filter(({ groupId }) => groupId === 'floors'),
    ).toMatchObject([{ name: { en: HARBOR_BLUE.name }, unit: 'm2', quantity: 10.64, isOverridden: false }]);
  });

  it('is distinct from an equal color with another name', () => {
    const result = engine.addCustomMaterial(project, { ...HARBOR_BLUE, name: 'Hall' });
    expect(unwrapProject(result).customMaterials).toHaveLength(2);
  });

  it('needs a name', () => {
    expect(engine.addCustomMaterial(project, { ...RED, name: ' ' })).toMatchObject({
      error: { code: 'invalidName' },
    });
  });

  it('keeps its id when it is renamed', () => {
    const renamed = engine.updateCustomMaterial(project, materialId, { ...HARBOR_BLUE, name: 'Sea' });
    expect(unwrapProject(renamed).customMaterials).toEqual([{ id: materialId, name: 'Sea' }]);
  });

  it('changes on the walls that have it', () => {
    const { rooms } = unwrapProject(engine.updateCustomMaterial(project, materialId, RED));
    expect(getAppearance(rooms[0].wallPaintId).color).toBe(RED.color);
  });

  it('keeps its price when it changes', () => {
    const changed = unwrapProject(
      engine.updateCustomMaterial(overridePrice(project, materialId, 31), materialId, RED),
    );
    expect(getBomLine(changed, changed.customMaterials[0].id).unitPrice).toBe(31);
  });

  it('leaves white walls when it is deleted', () => {
    expect(unwrapProject(engine.deleteCustomMaterial(project, materialId))).toMatchObject({
      customMaterials: [],
      rooms: [{ wallPaintId: 'paint-white' }],
    });
  });

  it('leaves an object its original color when it is deleted', () => {
    const sofa = { floorId: GROUND_FLOOR_ID, catalogId: 'sofa-wood-frame', x: 2, y: 1.5, materialId };
    const furnished = unwrapProject(engine.addObject(project, sofa));
    expect(
      unwrapProject(engine.deleteCustomMaterial(furnished, materialId)).objects[0].materialId,
    ).toBeUndefined();
  });

  it('is pasted into another project with the room that uses it, unlike an unused color', () => {
    const source = unwrapProject(engine.addCustomMaterial(project, RED));
    const elements = [{ kind: 'room', id: source.rooms[0].id }] as const;
    const clipboard = { project: source, floorId: GROUND_FLOOR_ID, elements };
    const target = unwrapProject(engine.pasteElements(buildEmptyProject(), clipboard, GROUND_FLOOR_ID));
    expect(target.customMaterials).toEqual(project.customMaterials);
  });

  it('stays text in the CSV when its name looks like a formula', () => {
    const budget = engine.computeBudget(buildCustomRoom({ ...RED, name: '=1+1' }).project);
    const format = { language: 'en', unitSystem: 'metric', currency: 'USD' } as const;
    expect(engine.createBudgetCsv(budget, 'House', format)).toContain(",'=1+1,");
  });
});

describe('a photo', () => {
  const { project: paperedProject, materialId: photoId } = buildCustomRoom(WALLPAPER);
  const images = [{ id: WALLPAPER.photo.imageId, base64: '/9j/AAAA' }];

  function importBundle(bundle: engine.ProjectBundle): engine.ProjectBundle {
    const { bundles } = engine.runTask(engine.parseFileContent(engine.serializeProjectBundle(bundle)));
    return engine.assignNewImageIds(bundles[0]);
  }

  it('is measured as wallpaper on the inner faces', () => {
    expect(getBomLine(paperedProject, photoId)).toMatchObject({ unit: 'm2', quantity: 13.2 * 2.5 });
  });

  it('stays on its walls through an export and an import', () => {
    const imported = importBundle({ project: paperedProject, images });
    expect(getAppearance(imported.project.rooms[0].wallPaintId).texture?.photo).toEqual({
      ...WALLPAPER.photo,
      imageId: imported.images[0].id,
    });
  });

  it('leaves a readable project when two of its priced sizes become one', () => {
    const widePaper = { ...WALLPAPER, photo: { ...WALLPAPER.photo, width: 2 } };
    const twoSizes = unwrapProject(engine.addCustomMaterial(paperedProject, widePaper));
    const priceOverrides = twoSizes.customMaterials.map(({ id }) => ({
      projectId: twoSizes.id,
      materialOrItemId: getPieceItemId(id),
      unitPrice: 31,
    }));
    const merged = unwrapProject(
      engine.updateCustomMaterial({ ...twoSizes, priceOverrides }, photoId, widePaper),
    );
    expect(engine.parseStoredProject(engine.serializeProject(merged)).priceOverrides).toHaveLength(1);
  });

  it('becomes its mean color in a file without its image', () => {
    const { rooms } = importBundle({ project: paperedProject, images: [] }).project;
    expect(getAppearance(rooms[0].wallPaintId)).toMatchObject({ color: WALLPAPER.color, texture: null });
  });

  it('hangs against the face of a wall at its stated size', () => {
    const position = { wallId: 'wall-0', side: 'left', distance: 2 } as const;
    const [picture] = unwrapProject(engine.hangPhoto(paperedProject, position, photoId)).objects;
    const { width, depth, height } = engine.getObjectSize(picture);
    expect([picture.x, picture.y - depth / 2, width, height]).toEqual(
      [2, 0.1, 0.5, 1].map((value) => expect.closeTo(value)),
    );
  });

  it('gives its proportions to the picture that shows it', () => {
    const frame = {
      floorId: GROUND_FLOOR_ID,
      catalogId: 'picture-own-photo',
      x: 2,
      y: 0.2,
      snapTolerance: 0.2,
    };
    const framed = unwrapProject(engine.addObject(paperedProject, frame));
    const [picture] = unwrapProject(engine.setPicturePhoto(framed, framed.objects[0].id, photoId)).objects;
    const { width, height } = engine.getObjectSize(picture);
    expect(height / width).toBeCloseTo(2);
  });
});
