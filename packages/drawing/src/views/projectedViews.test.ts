import { getBounds } from '@atrio/engine';
import { buildGardenHouse, buildWall } from '@test/builders/projects';
import { buildFlat } from '@test/builders/renovations';
import { buildSlopingPlot } from '@test/builders/slopingPlot';
import { drawView, getTexts } from '@test/exports/drawings';

function getLayerWidth(primitives, layerName) {
  const { minX, maxX } = getBounds(
    primitives.flatMap(({ layer, points = [] }) => (layer === layerName ? points : [])),
  );
  return maxX - minX;
}

it('draws a facade as if the garden wall in front of it were not there', async () => {
  const house = buildGardenHouse();
  const walledHouse = { ...house, walls: [...house.walls, buildWall([-2, -3], [12, -3])] };

  expect(await drawView(walledHouse, 'South elevation')).toEqual(await drawView(house, 'South elevation'));
});

it('shows 5 m of a slope on each side of a section', async () => {
  const primitives = await drawView(buildSlopingPlot(15), 'Section B');

  expect(getLayerWidth(primitives, 'terrain') - getLayerWidth(primitives, 'walls')).toBeGreaterThanOrEqual(
    9.99,
  );
});

it.each([
  [1.5, 'Study'],
  [6, 'Lounge'],
])('moves a section to x = %d, through the %s', async (x, expectedName) => {
  const primitives = await drawView(buildFlat(), 'Section B', { sectionPoints: { B: [x, 2] } });

  expect(getTexts(primitives.filter(({ layer }) => layer === 'rooms'))).toEqual([expectedName]);
});
