import { buildWallWithDoor, getBomLine } from '@test/builders/budgets';
import { buildGardenHouse, buildProjectWithWalls, buildWall } from '@test/builders/projects';
import { buildRoofedHouse } from '@test/builders/sites';
import { buildTownHouse } from '@test/builders/townHouse';

import { sumBy, toRadians } from '../../foundation/math/scalar';
import { UNIT_SYSTEMS } from '../../foundation/units/unitSystem';
import { computeBom } from './computeBom';
import { formatMeasurement, hasRoundingDifference } from './formatMeasurement';

/** Evaluates a printed English expression as a calculator would, ignoring its words and units. */
function evaluateExpression(expression: string): number {
  const flatExpression = expression
    .replace(/,/g, '')
    .replace(/\((.*)\)/, (_, inner) => String(evaluateExpression(inner)))
    .replace(/cos ([\d.]+)°/g, (_, degrees) => String(Math.cos(toRadians(Number(degrees)))));
  return sumBy(flatExpression.replace(/− /g, '+ -').split('+'), (term) =>
    [...term.matchAll(/(÷ )?(-?[\d.]+)/g)].reduce(
      (product, [, division, operand]) => (division ? product / Number(operand) : product * Number(operand)),
      1,
    ),
  );
}

describe('formatMeasurement', () => {
  it.each([
    { project: buildWallWithDoor(), itemId: 'brick', expected: '4.00 × 2.50 − 0.90 × 2.10 = 8.11 m²' },
    {
      project: buildWallWithDoor(),
      itemId: 'paint-white',
      expected: '(4.00 × 2.50 − 0.90 × 2.10) × 2 sides ÷ 10 m²/L × 2 coats = 3.24 L',
    },
    { project: buildGardenHouse(), itemId: 'slate', expected: '99.00 ÷ cos 30° = 114.32 m²' },
    { project: buildGardenHouse(), itemId: 'porcelain-tile', expected: '3.84 × 1.68 = 6.45 m²' },
    { project: buildGardenHouse(), itemId: 'downpipe', expected: '4 units' },
  ])('prints $expected for $itemId', ({ project, itemId, expected }) => {
    const [measurement] = getBomLine(project, itemId).measurements;
    expect(formatMeasurement(measurement, { unitSystem: 'metric', language: 'en' })).toBe(expected);
  });

  it('uses decimal commas in Spanish', () => {
    const [measurement] = getBomLine(buildWallWithDoor(), 'brick').measurements;
    expect(formatMeasurement(measurement, { unitSystem: 'metric', language: 'es' })).toBe(
      '4,00 × 2,50 − 0,90 × 2,10 = 8,11 m²',
    );
  });

  it.each(UNIT_SYSTEMS)('prints %s operands that reproduce each result', (unitSystem) => {
    const skewedHouse = buildRoofedHouse(
      [
        [0, 0],
        [9.137, 0.4],
        [8.6, 7.219],
        [0.3, 6.5],
      ],
      { type: 'mansard', pitch: 27.5 },
    );
    const equations = [buildGardenHouse(), buildTownHouse(), skewedHouse]
      .flatMap((project) => computeBom(project))
      .flatMap((line) => line.measurements)
      .map((measurement) => formatMeasurement(measurement, { unitSystem, language: 'en' }).split(' = '))
      .filter((sides) => sides.length === 2);

    expect(equations.length).toBeGreaterThan(40);
    for (const [expression, result] of equations) {
      expect(Math.abs(evaluateExpression(expression) - evaluateExpression(result))).toBeLessThan(0.005001);
    }
  });
});

describe('hasRoundingDifference', () => {
  it('is true if the rounded measurements do not sum to the quantity', () => {
    // Each wall prints 1.00 m², and the line 2.01 m².
    const walls = [0, 2].map((y) => buildWall([0, y], [1.004, y], { height: 1 }));
    expect(hasRoundingDifference(getBomLine(buildProjectWithWalls(walls), 'brick'), 'metric')).toBe(true);
  });

  it('is false for a single measurement', () => {
    expect(hasRoundingDifference(getBomLine(buildWallWithDoor(), 'paint-white'), 'metric')).toBe(false);
  });
});
