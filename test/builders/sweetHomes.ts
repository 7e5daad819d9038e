import { parseSh3dFile, type Sh3dImport } from '@atrio/importers';
import { strToU8, zipSync } from 'fflate';

type Attributes = Record<string, string | number | boolean>;

// All values are as in Home.xml: centimeters and radians, with y down.

export function buildElement(tag: string, attributes: Attributes, ...children: string[]): string {
  const attributeText = Object.entries(attributes).map(([name, value]) => ` ${name}='${value}'`);
  return `<${tag}${attributeText.join('')}>\n${children.join('')}</${tag}>\n`;
}

export function buildHomeWall(
  [xStart, yStart]: number[],
  [xEnd, yEnd]: number[],
  attributes: Attributes = {},
): string {
  return buildElement('wall', { xStart, yStart, xEnd, yEnd, thickness: 20, ...attributes });
}

function getRectangleCorners([left, top]: number[], [right, bottom]: number[]): number[][] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

/** Returns four walls between (0, 0) and (`width`, `depth`). */
export function buildHomeWalls(width: number, depth: number, attributes: Attributes = {}): string {
  return getRectangleCorners([0, 0], [width, depth])
    .map((start, index, corners) => buildHomeWall(start, corners[(index + 1) % corners.length], attributes))
    .join('');
}

export function buildHomeRoom(
  name: string,
  topLeft: number[],
  bottomRight: number[],
  attributes: Attributes = {},
): string {
  const points = getRectangleCorners(topLeft, bottomRight).map(([x, y]) => buildElement('point', { x, y }));
  return buildElement('room', { name, ...attributes }, ...points);
}

export function buildLevel(id: string, elevation: number, attributes: Attributes = {}): string {
  return buildElement('level', { id, name: id, elevation, height: 250, floorThickness: 12, ...attributes });
}

export function buildHomeDoor(attributes: Attributes = {}, ...sashes: string[]): string {
  return buildElement(
    'doorOrWindow',
    { name: 'Door', x: 100, y: 0, width: 90, depth: 20, height: 210, ...attributes },
    ...sashes,
  );
}

export function buildHomeWindow(attributes: Attributes = {}): string {
  return buildHomeDoor({ name: 'Window', x: 300, elevation: 90, width: 120, height: 110, ...attributes });
}

export function buildPiece(attributes: Attributes = {}): string {
  return buildElement('pieceOfFurniture', {
    name: 'Bed',
    x: 200,
    y: 150,
    width: 150,
    depth: 200,
    height: 70,
    ...attributes,
  });
}

export function buildHomeStair(attributes: Attributes = {}): string {
  return buildPiece({
    name: 'Staircase',
    width: 90,
    depth: 280,
    height: 350,
    staircaseCutOutShape: 'M0,0 v1 h1 v-1 z',
    ...attributes,
  });
}

export function buildHomeXml(...elements: string[]): string {
  return `<?xml version='1.0'?>\n${buildElement('home', { name: 'Cabaña.sh3d', wallHeight: 250 }, ...elements)}`;
}

export function zipHomeXml(xml: string): Uint8Array {
  return zipSync({ 'Home.xml': strToU8(xml) });
}

/** Returns a two-story home with every kind of item, including some that are adjusted or skipped. */
export function buildCabinXml(): string {
  const level = 'Planta baja';
  return buildHomeXml(
    buildElement('compass', {
      northDirection: 0.5,
      latitude: 0.7,
      longitude: -0.06,
      timeZone: 'Europe/Madrid',
    }),
    buildLevel(level, 0),
    buildLevel('Ático', 262),
    buildHomeWalls(800, 500, { level }),
    buildHomeWalls(800, 500, { level: 'Ático' }),
    buildHomeWall([450, 0], [450, 500], { level, thickness: 4 }),
    buildHomeWall([800, 0], [800, 500], { level, arcExtent: 2, height: 100 }),
    buildHomeRoom('Habitación', [10, 10], [448, 490], { level }),
    buildHomeRoom('Salón', [452, 10], [790, 490], { level }),
    buildHomeRoom('Terraza', [0, 510], [800, 800], { level }),
    buildHomeDoor({ level, x: 550 }),
    buildHomeDoor({ level, x: 450, y: 400, angle: Math.PI / 2 }),
    buildHomeWindow({ level }),
    buildHomeStair({ level, x: 740, y: 250 }),
    buildPiece({ level }),
    buildPiece({ level, name: 'Tubería' }),
    buildHomeRoom('Jardín', [0, 810], [800, 1500], { level }),
    buildDimensionLine([10, 250], [448, 250]),
    buildLabel('Caldera', { level }),
  );
}

export function importHomeElements(...elements: string[]): Sh3dImport {
  return parseSh3dFile(zipHomeXml(buildHomeXml(...elements)));
}

export function buildLabel(text: string, attributes: Attributes = {}): string {
  return buildElement('label', { x: 120, y: 100, ...attributes }, `<text>${text}</text>`);
}

export function buildDimensionLine([xStart, yStart]: number[], [xEnd, yEnd]: number[], offset = 0): string {
  return buildElement('dimensionLine', { xStart, yStart, xEnd, yEnd, offset });
}

/** Returns the elements of a flat with an open kitchen, a balcony, a door in a gap and a gap without a door. */
export function buildOpenPlanFlat(): string[] {
  return [
    buildHomeDoor({ name: 'Front door', x: 245, y: 500 }),
    buildHomeWall([0, 0], [900, 0]),
    buildHomeWall([900, 0], [900, 500]),
    buildHomeWall([900, 500], [290, 500]),
    buildHomeWall([200, 500], [0, 500]),
    buildHomeWall([0, 500], [0, 0]),
    buildHomeWall([600, 0], [600, 200], { thickness: 10 }),
    buildHomeWall([600, 280], [600, 500], { thickness: 10 }),
    buildHomeRoom('Kitchen', [10, 10], [250, 490]),
    buildHomeRoom('Living room', [250, 10], [595, 490]),
    buildHomeRoom('Bedroom', [605, 10], [890, 490]),
    buildHomeRoom('Balcony', [250, -160], [595, -10], { ceilingVisible: false }),
    buildDimensionLine([605, 490], [890, 490], -40),
    buildLabel('Boiler here'),
  ];
}
