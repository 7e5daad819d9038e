import {
  buildElement,
  buildHomeDoor,
  buildHomeWall,
  buildHomeWindow,
  buildLevel,
  importHomeElements,
} from '@test/builders/sweetHomes';

const WALL = buildHomeWall([0, 0], [500, 0]);

function importOpenings(...elements: string[]) {
  return importHomeElements(WALL, ...elements).project.openings;
}

describe('doors and windows', () => {
  it('measures the offset to the near edge and takes the elevation as the sill', () => {
    expect(importOpenings(buildHomeWindow())).toMatchObject([
      { kind: 'window', offset: 2.4, width: 1.2, sill: 0.9, height: 1.1 },
    ]);
  });

  it.each([
    [{ name: '门' }, 'door-hinged'],
    [{ name: '窗', elevation: 100, height: 100 }, 'window-casement'],
    [{ name: 'Porte-fenêtre', width: 140 }, 'door-french'],
    [{ name: 'Fixed window' }, 'window-picture'],
    [{ name: 'Zarge', catalogId: 'eTeks#doorFrame' }, 'door-doorway'],
  ])('imports %j as %s', (attributes, styleId) => {
    expect(importOpenings(buildHomeDoor(attributes))).toMatchObject([{ styleId }]);
  });

  it.each([
    [{}, 'start', 'right'],
    [{ modelMirrored: true }, 'end', 'right'],
    [{ angle: Math.PI }, 'end', 'left'],
  ])('hinges a door with %j at the %s and swings it to the %s', (attributes, hingeSide, swingSide) => {
    const sash = buildElement('sash', { xAxis: 0.05, startAngle: 0, endAngle: -Math.PI / 2 });

    expect(importOpenings(buildHomeDoor(attributes, sash))).toMatchObject([{ hingeSide, swingSide }]);
  });

  it('excludes open shutters from the width', () => {
    expect(importOpenings(buildHomeWindow({ width: 200, wallLeft: 0.25, wallWidth: 0.5 }))).toMatchObject([
      { offset: 2.5, width: 1 },
    ]);
  });

  it('moves a door that extends beyond its wall and reports it', () => {
    expect(importHomeElements(WALL, buildHomeDoor({ x: 30 }))).toMatchObject({
      project: { openings: [{ offset: 0, width: 0.9 }] },
      adjustedItems: [{ reason: 'styleSubstituted' }, { reason: 'openingFitted' }],
    });
  });

  it('trims a fanlight that overlaps the door below it', () => {
    const [, fanlight] = importOpenings(
      buildHomeWindow({ x: 100, elevation: 205, height: 35 }),
      buildHomeDoor(),
    );

    expect(fanlight).toMatchObject({ sill: 2.1, height: 0.3 });
  });

  it('keeps a door and skips the frame around it', () => {
    const { skippedItems } = importHomeElements(
      WALL,
      buildHomeDoor({ name: 'Door frame', width: 100 }),
      buildHomeDoor(),
    );

    expect(skippedItems).toEqual([{ kind: 'opening', name: 'Door frame', reason: 'overlappingOpening' }]);
  });

  it.each([{ y: 60 }, { angle: 0.5 }, { x: 700 }, { elevation: 300 }])(
    'finds no wall for a door with %j',
    (attributes) => {
      expect(importHomeElements(WALL, buildHomeDoor(attributes)).skippedItems).toMatchObject([
        { reason: 'noWall' },
      ]);
    },
  );

  it('cuts an unpriced doorway into the second layer of a double wall', () => {
    const insulation = buildHomeWall([0, 15], [500, 15], { thickness: 10 });

    expect(importOpenings(insulation, buildHomeDoor())).toMatchObject([
      { styleId: 'door-hinged', isExisting: false },
      { styleId: 'door-doorway', isExisting: true },
    ]);
  });

  it('keeps the width of a window in a curved wall', () => {
    const arc = buildHomeWall([0, 0], [400, 0], { arcExtent: Math.PI });

    const [window] = importHomeElements(arc, buildHomeWindow({ x: 200, y: -200 })).project.openings;

    expect(window.width).toBeCloseTo(1.2);
  });

  it('keeps the widths of windows that almost touch in a curved wall', () => {
    const arc = buildHomeWall([0, 0], [400, 0], { arcExtent: Math.PI });
    const windows = [-0.62, 0, 0.62].map((angle) =>
      buildHomeWindow({ x: 200 + 200 * Math.sin(angle), y: -200 * Math.cos(angle), angle }),
    );

    const { openings } = importHomeElements(arc, ...windows).project;

    expect(openings.map(({ width }) => width)).toEqual(Array(3).fill(expect.closeTo(1.2)));
  });

  it('puts a window of an upper level into a double-height wall', () => {
    const { project } = importHomeElements(
      buildLevel('Ground', 0),
      buildLevel('Upper', 262),
      buildHomeWall([0, 0], [500, 0], { level: 'Ground', height: 512 }),
      buildHomeWindow({ level: 'Upper' }),
    );

    expect(project.openings).toMatchObject([{ sill: 3.52 }]);
  });
});
