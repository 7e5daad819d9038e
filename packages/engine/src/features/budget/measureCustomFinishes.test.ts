import { HARBOR_BLUE } from '@test/builders/customMaterials';
import { addTestKitchen, buildKitchenRoom } from '@test/builders/kitchens';
import { addTestObject } from '@test/builders/objects';
import { unwrapProject } from '@test/builders/projects';

import {
  addCustomMaterial,
  updateCustomMaterial,
} from '../../commands/custom-materials/customMaterialCommands';
import { updateKitchenRun } from '../../commands/kitchen-runs/kitchenCommands';
import { updateOpening } from '../../commands/openings/openingCommands';
import { updateRoom } from '../../commands/rooms/roomCommands';
import type { Project } from '../../model/schemas/projectSchema';
import { computeBom } from './computeBom';
import { setPrice } from './priceCommands';

const ROOM = unwrapProject(addCustomMaterial(buildKitchenRoom(), HARBOR_BLUE));
const materialId = ROOM.customMaterials[0].id;

function getColorLines(project: Project) {
  return computeBom(project).filter(({ name }) => name.en.includes(HARBOR_BLUE.name));
}

function paintDoor(project: Project): Project {
  return unwrapProject(
    updateOpening(project, project.openings[0].id, {
      frameMaterialId: materialId,
      leafMaterialId: materialId,
    }),
  );
}

it('counts the objects in a custom color on one line', () => {
  const project = addTestObject(addTestObject(ROOM, 'armchair', [1, 2], { materialId }), 'stool', [3, 2], {
    materialId,
  });
  expect(getColorLines(project)).toMatchObject([{ groupId: 'furniture', quantity: 2, total: 80 }]);
});

it('counts a door once if its frame and leaf have one color', () => {
  expect(getColorLines(paintDoor(ROOM))).toMatchObject([{ groupId: 'openings', quantity: 1 }]);
});

it('lists a color after the products of its group', () => {
  const lines = computeBom(paintDoor(ROOM)).filter(({ groupId }) => groupId === 'openings');
  expect(lines.map(({ itemKind }) => itemKind)).toEqual(['opening', 'opening', 'customFinish']);
});

it('adds no hours for the color of a door', () => {
  const getHours = (project: Project) =>
    computeBom(project).flatMap(({ unit, quantity }) => (unit === 'h' ? quantity : []));
  expect(getHours(paintDoor(ROOM))).toEqual(getHours(ROOM));
});

it('counts each base and wall unit of a kitchen', () => {
  const kitchen = addTestKitchen(ROOM, [
    [4.3, 0.1],
    [4.3, 1.9],
  ]);
  const project = unwrapProject(
    updateKitchenRun(kitchen, kitchen.kitchenRuns[0].id, { frontMaterialId: materialId }),
  );
  expect(getColorLines(project)).toMatchObject([{ groupId: 'kitchen', quantity: 6 }]);
});

it('measures the color of skirting as paint', () => {
  const project = unwrapProject(
    updateRoom(ROOM, ROOM.rooms[0].id, { skirting: { materialId, height: 0.1 } }),
  );
  // (15.6 m - 0.9 m) × 0.1 m ÷ 10 m²/L × 2 coats
  expect(getColorLines(project)).toMatchObject([{ unit: 'l', quantity: 0.29 }]);
});

it('keeps a typed price when the color changes', () => {
  const project = paintDoor(ROOM);
  const priced = unwrapProject(setPrice(project, getColorLines(project)[0], 75));
  const recolored = unwrapProject(
    updateCustomMaterial(priced, materialId, { ...HARBOR_BLUE, color: '#112233' }),
  );
  expect(getColorLines(recolored)).toMatchObject([{ total: 75 }]);
});
