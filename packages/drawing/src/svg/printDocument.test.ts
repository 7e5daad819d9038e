import { getBounds, runTask } from '@atrio/engine';
import { addTestNote } from '@test/builders/annotations';
import { buildGardenHouse, buildProjectWithWalls, buildWall } from '@test/builders/projects';
import { layOutSheets } from '@test/exports/drawings';
import { INJECTION_NAME } from '@test/exports/modelFiles';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { PAPER_SIZES } from '../sheets/paper';
import { createPrintDocument, renderSheetSvg } from './printDocument';
import { PRINT_PALETTE } from './printStyle';

const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', parseTagValue: false });

async function renderSheets(project) {
  const sheets = await layOutSheets(project, { paperName: 'a4' });
  return sheets.map((sheet) => runTask(renderSheetSvg(sheet)));
}

async function readWallPlan() {
  const [planSvg] = await renderSheets(buildProjectWithWalls([buildWall([0, 0], [8, 0])]));
  return parser.parse(planSvg).svg;
}

function getPathBounds({ d }) {
  return getBounds([...d.matchAll(/[ML](\S+) ([-\d.]+)/g)].map(([, x, y]) => [Number(x), Number(y)]));
}

function getSvgTexts(svg) {
  return svg.text.map((element) => element['#text']);
}

it('spans the width of the paper in millimeters', async () => {
  expect((await readWallPlan()).viewBox.split(' ')[2]).toBe('297');
});

it('draws an 8 m wall 160 mm long on a 1:50 sheet', async () => {
  const svg = await readWallPlan();
  const { minX, maxX } = getPathBounds(svg.path.find(({ fill }) => fill === PRINT_PALETTE.layerColors.walls));

  expect(getSvgTexts(svg)).toContain('1:50');
  expect(maxX - minX).toBeCloseTo(160, 1);
});

it('draws the 2 m mark of a 1:50 scale bar 40 mm from its zero', async () => {
  const { text: texts } = await readWallPlan();
  const getX = (label) => Number(/\((\S+)/.exec(texts.find((text) => text['#text'] === label).transform)[1]);
  expect(getX('2') - getX('0')).toBeCloseTo(40, 1);
});

it('prints each line of a note as text', async () => {
  const lines = ['</text><b>', '&amp; %% {\\P} ^', 'Baño 🛁'];
  const [planSvg] = await renderSheets(addTestNote(buildGardenHouse(), lines.join('\n')));

  expect(getSvgTexts(parser.parse(planSvg).svg)).toEqual(expect.arrayContaining(lines));
});

it('keeps a note far from the building on the paper', async () => {
  const [planSvg] = await renderSheets(addTestNote(buildGardenHouse(), 'Gate', { position: [-60, 0] }));
  const { transform } = parser.parse(planSvg).svg.text.find((text) => text['#text'] === 'Gate');

  expect(Number(/\((\S+)/.exec(transform)[1])).toBeGreaterThan(0);
});

describe('with markup and a line break in every name', () => {
  const house = buildGardenHouse();
  const renameAll = (entities) => entities.map((entity) => ({ ...entity, name: INJECTION_NAME }));
  const project = {
    ...house,
    name: INJECTION_NAME,
    floors: renameAll(house.floors),
    rooms: renameAll(house.rooms),
  };
  let sheetSvgs;
  beforeAll(async () => {
    sheetSvgs = await renderSheets(project);
  });

  it('writes well-formed sheets', () => {
    expect(sheetSvgs.filter((svg) => XMLValidator.validate(svg) !== true)).toEqual([]);
  });

  it('prints the name as one line of text', () => {
    expect(getSvgTexts(parser.parse(sheetSvgs.at(-1)).svg)).toContain('</text><script> v 9 9 9');
  });

  it('adds no element to the document', () => {
    const html = createPrintDocument(sheetSvgs, project.name, PAPER_SIZES.a4);
    expect(new Set(html.match(/(?<=<)\w+/g))).toEqual(
      new Set(['html', 'head', 'meta', 'title', 'style', 'body', 'svg', 'path', 'text']),
    );
  });
});
