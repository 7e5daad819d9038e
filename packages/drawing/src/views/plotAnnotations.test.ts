import { getBounds } from '@atrio/engine';
import { buildRectangleOutline } from '@test/builders/outlines';
import { attachBalcony, buildRoofedHouse, RECTANGLE_OUTLINE } from '@test/builders/porches';
import { buildGardenHouse } from '@test/builders/projects';
import { addPlotWithSetbacks } from '@test/builders/sites';
import { drawSheet, getTexts } from '@test/exports/drawings';

const project = addPlotWithSetbacks(buildGardenHouse(), buildRectangleOutline(-4, -6, 17, 19), [5, 3, 3, 3]);

describe('the site plan of a house on a plot', () => {
  it('dimensions each side and its distance from the house', async () => {
    const texts = getTexts(await drawSheet(project, 'site plan'), 'dimension');

    expect(texts).toEqual(
      expect.arrayContaining(['21.00 m', '25.00 m', '5.90 m', '6.90 m', '10.90 m', '3.90 m']),
    );
  });

  it('states the area and the coverage', async () => {
    expect(getTexts(await drawSheet(project, 'site plan'))).toContain(
      'Plot 525.00 m² · Footprint 83.64 m² · Coverage 15.9%',
    );
  });
});

it('omits the plot from the floor plans', async () => {
  expect((await drawSheet(project, 'Floor plan')).filter(({ layer }) => layer === 'plot')).toEqual([]);
});

it('draws a balcony on the site plan, since setbacks are measured to it', async () => {
  const house = attachBalcony(buildRoofedHouse(RECTANGLE_OUTLINE, 2), [5, -1]);

  const corners = (await drawSheet(house, 'site plan')).flatMap((primitive) =>
    primitive.type === 'polygon' && primitive.layer === 'railings' ? primitive.points : [],
  );

  const { minX, minY, maxX, maxY } = getBounds(corners);
  // The eave hides 0.4 m of its depth.
  expect((maxX - minX) / (maxY - minY)).toBeCloseTo(3 / 1.4);
});
