import {
  buildElement,
  buildHomeDoor,
  buildHomeRoom,
  buildHomeWall,
  buildHomeWalls,
  buildLevel,
  buildPiece,
  importHomeElements,
} from '@test/builders/sweetHomes';

const WALLS = buildHomeWalls(400, 300);

function buildEnclosedRoom(name: string, attributes) {
  return WALLS + buildHomeRoom(name, [10, 10], [390, 290], attributes);
}

function buildTwoLevels(floorThickness: number) {
  return buildLevel('Ground', 0) + buildLevel('Upper', 270, { floorThickness });
}

function findAdjustedNames(xml: string, reason: string) {
  return importHomeElements(xml)
    .adjustedItems.filter((item) => item.reason === reason)
    .map((item) => item.name);
}

it.each([
  ['objectResized', 'Rug', buildPiece({ name: 'Rug', height: 0 })],
  ['groupSplit', 'Suite', buildElement('furnitureGroup', { name: 'Suite' }, buildPiece())],
  ['styleSubstituted', 'Door', WALLS + buildHomeDoor()],
  ['surfaceAdded', 'Stairwell', buildEnclosedRoom('Stairwell', { floorVisible: false })],
  ['surfaceAdded', 'Atrium', buildEnclosedRoom('Atrium', { ceilingVisible: false })],
  ['slabResized', 'Upper', buildTwoLevels(12)],
  ['levelMissing', 'Bed', buildLevel('Attic', NaN) + buildPiece({ level: 'Attic' })],
])('reports %s for "%s"', (reason, name, xml) => {
  expect(findAdjustedNames(xml, reason)).toEqual([name]);
});

it.each([
  ['surfaceAdded', 'a patio', buildEnclosedRoom('Patio', { ceilingVisible: false })],
  ['slabResized', 'a slab of 20 cm', buildTwoLevels(20)],
  ['levelMissing', 'a home without levels', buildHomeWall([0, 0], [400, 0])],
])('does not report %s for %s', (reason, _, xml) => {
  expect(findAdjustedNames(xml, reason)).toEqual([]);
});

it.each([
  ['price', buildPiece({ price: 499 })],
  ['description', buildPiece({ description: 'Oak' })],
  ['baseboard', buildHomeWall([0, 0], [400, 0]).replace('</wall>', '<baseboard/></wall>')],
  ['camera', buildElement('environment', {}, buildElement('camera', { attribute: 'cameraPath' }))],
])('lists a %s as skipped', (kind, xml) => {
  expect(importHomeElements(xml).skippedItems).toMatchObject([{ kind }]);
});
