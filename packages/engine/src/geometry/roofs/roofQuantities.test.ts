import { buildRectangleOutline } from '@test/builders/outlines';
import { buildGardenHouse, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { addOneTapRoof, buildRoofedHouse, buildWingedHouse } from '@test/builders/sites';

import { addRoof } from '../../commands/roofs/roofCommands';
import { sumBy } from '../../foundation/math/scalar';
import { getRoofQuantities } from './roofQuantities';

const SQUARE = buildRectangleOutline(0, 0, 10, 10);

function getFirstRoofQuantities(project) {
  return getRoofQuantities(project, project.roofs[0]);
}

function getGableArea({ gableWalls }) {
  return sumBy(gableWalls, ({ area }) => area);
}

describe('getRoofQuantities', () => {
  it('gives the garden house 114.32 m², 40 m of gutter, four downpipes and no gable walls', () => {
    expect(getFirstRoofQuantities(buildGardenHouse())).toMatchObject({
      area: expect.closeTo(114.32),
      gutterLength: expect.closeTo(40),
      downpipeCount: 4,
      gableWalls: [],
    });
  });

  it('gives a 10 × 10 m room 115.47 m² under a 30° gable without overhang', () => {
    expect(getFirstRoofQuantities(buildRoofedHouse(SQUARE, { type: 'gable', overhang: 0 })).area).toBeCloseTo(
      115.47,
    );
  });

  it.each([0, 0.5])(
    'counts two 10 × 5 m triangles under a 45° gable with an overhang of %d m',
    (overhang) => {
      const project = buildRoofedHouse(SQUARE, { type: 'gable', pitch: 45, overhang });

      expect(getGableArea(getFirstRoofQuantities(project))).toBeCloseTo(50);
    },
  );

  it('counts two triangles and the high wall under a modern roof', () => {
    const project = buildRoofedHouse(SQUARE, { type: 'modern', pitch: 45 });

    expect(getGableArea(getFirstRoofQuantities(project))).toBeCloseTo(2 * 50 + 100);
  });

  it('counts no gable wall beneath an upper floor', () => {
    const project = addOneTapRoof(buildWingedHouse(), { type: 'gable', pitch: 45 });

    expect(getFirstRoofQuantities(project).gableWalls).toEqual([
      { wallId: 'wall-5', area: expect.closeTo(9) },
    ]);
  });

  it('counts the gable wall between two roofs once', () => {
    const project = [buildRectangleOutline(0, 0, 6, 8), buildRectangleOutline(6, 0, 10, 8)].reduce(
      (current, outline) =>
        unwrapProject(
          addRoof(current, { floorId: GROUND_FLOOR_ID, type: 'gable', pitch: 45, direction: 90, outline }),
        ),
      { ...buildGardenHouse(), roofs: [] },
    );

    const gableArea = sumBy(project.roofs, (roof) => getGableArea(getRoofQuantities(project, roof)));

    expect(gableArea).toBeCloseTo(3 * 16);
  });

  it('counts no drainage without gutters', () => {
    expect(getFirstRoofQuantities(buildRoofedHouse(SQUARE, { gutters: false }))).toMatchObject({
      gutterLength: 0,
      downpipeCount: 0,
    });
  });
});
