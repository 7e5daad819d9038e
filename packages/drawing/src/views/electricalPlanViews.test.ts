import { addTestObject } from '@test/builders/objects';
import { buildRectangleProject } from '@test/builders/projects';
import { buildServicedFlat } from '@test/builders/servicedFlat';
import { drawView, getTexts, layOutSheets } from '@test/exports/drawings';

it('counts each symbol in the legend', async () => {
  expect(getTexts(await drawView(buildServicedFlat(), 'Sockets and lighting'))).toEqual(
    expect.arrayContaining(['Double socket (2)', 'Switch (1)']),
  );
});

it('writes the height of a socket beside it', async () => {
  const project = addTestObject(buildRectangleProject(), 'socket-single', [2, 0.15]);
  expect(getTexts(await drawView(project, 'Sockets and lighting'))).toContain('h 0.30');
});

it('has no sheet for a floor whose only lamp is plugged in', async () => {
  const project = addTestObject(buildRectangleProject(), 'floor-lamp', [2, 1]);
  expect(await layOutSheets(project, { sheetKinds: ['electricalPlan'] })).toEqual([]);
});
