import { getBounds, LAYERS } from '@atrio/engine';
import { addTestDimension, addTestNote } from '@test/builders/annotations';
import { buildOpenPlan } from '@test/builders/openPlans';
import {
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
} from '@test/builders/projects';
import { buildFlatWithTwoDesigns } from '@test/builders/renovations';
import { buildSheetInput } from '@test/exports/drawings';
import { collectChunks } from '@test/exports/modelFiles';
import DxfParser from 'dxf-parser';

import { PALETTES } from '../palettes/palettes';
import { exportDxf } from './exportDxf';

async function writeDxf(project) {
  return (await collectChunks(exportDxf(await buildSheetInput(project)))).toString();
}

async function readDxf(project) {
  return new DxfParser().parseSync(await writeDxf(project));
}

function getEntities(dxf, type, layer) {
  return dxf.entities.filter((entity) => entity.type === type && entity.layer === layer);
}

async function readRoomTexts(name) {
  const project = buildRectangleProject();
  const dxf = await readDxf({ ...project, rooms: [{ ...project.rooms[0], name }] });
  return getEntities(dxf, 'TEXT', 'ROOMS').map(({ text }) => text);
}

describe('the garden house', () => {
  let dxf;
  beforeAll(async () => {
    dxf = await readDxf(buildGardenHouse());
  });

  it('has each layer in its own indexed color', () => {
    const colors = LAYERS.map((layer) => dxf.tables.layer.layers[layer.toUpperCase()].color);
    expect(new Set(colors).size).toBe(LAYERS.length);
  });

  it.each([
    ['WALLS', 'white', 0xffffff],
    ['DOORS', 'yellow', 0xffff00],
    ['WINDOWS', 'cyan', 0x00ffff],
    ['ROOFS', 'red', 0xff0000],
    ['DIMENSIONS', 'green', 0x00ff00],
  ])('has the layer %s in %s, as the CAD palette does', (layerName, _colorName, expectedColor) => {
    expect(dxf.tables.layer.layers[layerName].color).toBe(expectedColor);
  });

  it('has the plans, elevations and sections', () => {
    expect(getEntities(dxf, 'TEXT', 'ANNOTATIONS').map(({ text }) => text)).toEqual(
      expect.arrayContaining(['Floor plan: Ground', 'Roof and site plan', 'West elevation', 'Section B–B']),
    );
  });

  it('has an arc for the swing of each door', () => {
    expect(getEntities(dxf, 'ARC', 'DOORS')).toHaveLength(4);
  });

  it('has a closed polyline for each room', () => {
    expect(getEntities(dxf, 'LWPOLYLINE', 'ROOMS').filter(({ shape }) => shape)).toHaveLength(4);
  });

  it('has no text beneath $EXTMIN, so that it opens with every title in view', () => {
    const positions = getEntities(dxf, 'TEXT', 'ANNOTATIONS').map(({ startPoint }) => startPoint.y);
    expect(Math.min(...positions)).toBeGreaterThan(dxf.header.$EXTMIN.y);
  });

  it('has DIMENSION entities whose pictures show the distance between their definition points', () => {
    const dimensions = getEntities(dxf, 'DIMENSION', 'DIMENSIONS');
    const pictureTexts = dimensions.map(({ block }) => dxf.blocks[block].entities.at(-1).text);
    const lengths = dimensions.map(({ linearOrAngularPoint1: start, linearOrAngularPoint2: end }) =>
      Math.hypot(end.x - start.x, end.y - start.y),
    );

    expect(pictureTexts).toContain('10.20 m');
    expect(pictureTexts.map(parseFloat)).toEqual(lengths.map((length) => expect.closeTo(length, 3)));
  });
});

it.each([
  ['metric', 6, 4],
  ['imperial', 1, 4 / 0.0254],
])(
  'draws a 4 m wall of a %s project with $INSUNITS %i as %d units',
  async (unit, expectedUnits, expectedLength) => {
    const dxf = await readDxf({ ...buildProjectWithWalls([buildWall([0, 0], [4, 0])]), unit });
    const [wall] = getEntities(dxf, 'LWPOLYLINE', 'WALLS');

    expect(dxf.header.$INSUNITS).toBe(expectedUnits);
    expect(getBounds(wall.vertices.map(({ x, y }) => [x, y]))).toMatchObject({
      minX: expect.closeTo(0, 4),
      maxX: expect.closeTo(expectedLength, 4),
    });
  },
);

it("writes the CAD palette's exact color as a layer's true color, which dxf-parser ignores", async () => {
  const [, trueColor] = /\nDOORS\n.*?\n420\n(\d+)/s.exec(await writeDxf(buildRectangleProject()));
  expect(Number(trueColor)).toBe(parseInt(PALETTES.cad.layerColors.doors.slice(1), 16));
});

it('yields the first entities before it draws the sections', async () => {
  const input = await buildSheetInput(buildRectangleProject());
  const getRoomName = jest.spyOn(input.labels, 'getRoomName');
  const callCounts = [];
  for await (const chunk of exportDxf(input)) {
    if (chunk.includes('LWPOLYLINE')) callCounts.push(getRoomName.mock.calls.length);
  }
  expect(callCounts[0]).toBeLessThan(callCounts.at(-1));
});

it('puts what exists, what goes and what is new on layers of their own', async () => {
  const { entities } = await readDxf(buildFlatWithTwoDesigns());
  expect(entities.map(({ layer }) => layer)).toEqual(
    expect.arrayContaining(['EXISTING', 'DEMOLITION', 'ADDITIONS']),
  );
});

it('keeps "Baño" and "m²"', async () => {
  expect(await readRoomTexts('Baño')).toEqual(expect.arrayContaining(['Baño', '10.64 m²']));
});

it.each([
  ['a line break', 'Bath\n0\nEOF', 'Bath 0 EOF'],
  ['markup', '</text><script>', '</text><script>'],
  ['control codes', '%%d ^J \\U+0041', '%%%%%%d ^ J \\U+005CU+0041'],
])('keeps a room name with %s as text', async (_description, name, expectedText) => {
  expect(await readRoomTexts(name)).toContain(expectedText);
});

it('writes each line of a note as TEXT, in which braces and "\\P" are no codes', async () => {
  const dxf = await readDxf(addTestNote(buildRectangleProject(), '{\\P} <b> &\n0\r\nEOF\n50%% ^ Baño 🛁'));

  expect(getEntities(dxf, 'TEXT', 'NOTES').map(({ text }) => text)).toEqual([
    '{\\P} <b> &',
    '0',
    'EOF',
    '50%%%%%% ^  Baño 🛁',
  ]);
});

it('writes a kept dimension once, as a DIMENSION on its own layer', async () => {
  const dxf = await readDxf(addTestDimension(buildRectangleProject(), [0.1, 1], [3.9, 1]));
  const [{ actualMeasurement, block }, ...others] = getEntities(dxf, 'DIMENSION', 'MEASUREMENTS');

  expect(others).toEqual([]);
  expect(actualMeasurement).toBe(3.8);
  expect(dxf.blocks[block].entities).toContainEqual(expect.objectContaining({ text: '3.80 m' }));
});

describe('an open plan', () => {
  let dxf;
  beforeAll(async () => {
    dxf = await readDxf(buildOpenPlan());
  });

  it('has its divider on a layer of its own', () => {
    expect(dxf.entities.filter(({ layer }) => layer === 'DIVIDERS')).toHaveLength(1);
  });

  it('has a numbered name and an area for each room', () => {
    expect(getEntities(dxf, 'TEXT', 'ROOMS').map(({ text }) => text)).toEqual(
      expect.arrayContaining([
        'Room',
        'Room 2',
        expect.stringContaining('28.42'),
        expect.stringContaining('16.82'),
      ]),
    );
  });
});
