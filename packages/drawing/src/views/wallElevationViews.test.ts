import { buildFittedKitchen } from '@test/builders/kitchens';
import { buildServicedFlat } from '@test/builders/servicedFlat';
import { drawSheet, drawView, getTexts, layOutSheets } from '@test/exports/drawings';

it('has a sheet for each kitchen and bathroom', async () => {
  const sheets = await layOutSheets(buildServicedFlat(), { sheetKinds: ['wallElevations'] });
  expect(sheets.map(({ title }) => title).sort()).toEqual([
    'Wall elevations: Bathroom, Ground',
    'Wall elevations: Kitchen, Ground',
  ]);
});

it('leaves out the bare walls of a kitchen', async () => {
  const texts = getTexts(await drawSheet(buildFittedKitchen(), 'Wall elevations'));
  expect(texts.filter((text) => text.endsWith(' wall')).sort()).toEqual(['East wall', 'North wall']);
});

it('dimensions the worktop, the splashback and the wall units', async () => {
  expect(getTexts(await drawView(buildFittedKitchen(), 'East wall'), 'dimension').join(' | ')).toContain(
    '0.90 | 0.55 | 0.70 | 0.35 | 2.50 m',
  );
});

it('states that the tiles of a splashback start at the worktop', async () => {
  expect(getTexts(await drawView(buildFittedKitchen(), 'North wall'))).toContain(
    'White metro tile from the worktop up to 1.45 m · White paint',
  );
});

it('dimensions the height of the tiles', async () => {
  const primitives = await drawSheet(buildServicedFlat(), 'Wall elevations: Bathroom');
  expect(getTexts(primitives, 'dimension').join(' | ')).toContain('1.20 | 1.30 | 2.50 m');
});
