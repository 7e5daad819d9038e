import { getAppearance } from '@atrio/catalog';
import { getRoomWallMaterialIds } from '@atrio/engine';
import {
  buildElement,
  buildHomeRoom,
  buildHomeWalls,
  buildPiece,
  importHomeElements,
} from '@test/builders/sweetHomes';

function getColor(materialId: string | null | undefined): string {
  return getAppearance(materialId ?? '').color;
}

function buildPieceWith(...children: string[]): string {
  return buildPiece().replace('</pieceOfFurniture>', `${children.join('')}</pieceOfFurniture>`);
}

// The walls run clockwise on the screen, so the room is to their right.
const { project, adjustedItems } = importHomeElements(
  buildHomeWalls(400, 300, { leftSideColor: 'FFDDCCAA', rightSideColor: 'ff336699' }),
  buildHomeRoom('Bedroom', [10, 10], [390, 290], { floorColor: 'FF885522', ceilingColor: 'FFDDCCAA' }),
  buildPiece({ color: 'FF00AA00' }),
);

test('a room sees the color of its side of the walls', () => {
  expect(getRoomWallMaterialIds(project, project.rooms[0]).map(getColor)).toEqual(['#336699']);
});

test('a floor, a ceiling and a piece keep their colors', () => {
  const [{ floorMaterialId, ceilingMaterialId }] = project.rooms;
  expect([floorMaterialId, ceilingMaterialId, project.objects[0].materialId].map(getColor)).toEqual([
    '#885522',
    '#DDCCAA',
    '#00AA00',
  ]);
});

test('the project lists each color once', () => {
  expect(project.customMaterials.map(({ name }) => name).sort()).toEqual([
    '#00AA00',
    '#336699',
    '#885522',
    '#DDCCAA',
  ]);
});

test('the summary does not report colors as lost', () => {
  expect(adjustedItems.filter(({ kind }) => kind === 'finishes')).toEqual([]);
});

test('a piece takes the only color of its parts', () => {
  const { objects } = importHomeElements(
    buildPieceWith(buildElement('material', { color: 'FF572700' })),
  ).project;
  expect(getColor(objects[0].materialId)).toBe('#572700');
});

test('a piece with an invalid color is imported without it', () => {
  const { objects } = importHomeElements(buildPiece({ color: 'green' })).project;
  expect(objects.map(({ materialId }) => materialId)).toEqual([undefined]);
});

test.each([
  ['texturesReplaced', [buildElement('texture', {})]],
  ['partColorsReplaced', ['FF000000', 'FFFFFFFF'].map((color) => buildElement('material', { color }))],
])('the summary reports %s', (reason, children) => {
  expect(importHomeElements(buildPieceWith(...children)).adjustedItems).toContainEqual(
    expect.objectContaining({ reason }),
  );
});
