import { NoSheetsError, SHEET_KINDS } from '@atrio/drawing';
import { parseFileContent, runTask, setScaleEstimated } from '@atrio/engine';
import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { fileLoaders } from '@test/exports/modelFiles';
import { createFakeServices } from '@test/fakes/fakeServices';

import { StorageFullError } from '../services/storageFullError';
import { getDefaultExportOptions } from './exportOptions';
import { exportProject } from './exportProject';

function buildJob(format, fields = {}) {
  const project = { ...buildRectangleProject(), name: 'Baño: 1/2\n' };
  return {
    project,
    language: 'en',
    loaders: fileLoaders,
    options: getDefaultExportOptions(format, 'metric'),
    ...fields,
  };
}

describe.each([
  ['pdf', 'Baño 1 2.pdf'],
  ['dxf', 'Baño 1 2.dxf'],
  ['glb', 'Baño 1 2.glb'],
  ['obj', 'Baño 1 2.zip'],
  ['stl', 'Baño 1 2.stl'],
  ['json', 'Baño 1 2.json'],
])('%s', (format, expectedName) => {
  it(`writes "${expectedName}"`, async () => {
    const services = createFakeServices();
    await exportProject(services, buildJob(format));
    expect([...services.fileStorage.files.keys()]).toEqual([`memory://1/${expectedName}`]);
  });

  it('rejects with StorageFullError on a full disk', async () => {
    const services = createFakeServices();
    services.deviceState.isStorageFull = true;
    await expect(exportProject(services, buildJob(format))).rejects.toThrow(StorageFullError);
  });

  it('leaves no file when it is aborted while it writes', async () => {
    const services = createFakeServices();
    const controller = new AbortController();
    const onProgress = (stage) => stage.type === 'writing' && controller.abort();

    await expect(
      exportProject(services, buildJob(format, { onProgress, signal: controller.signal })),
    ).rejects.toThrow(/signal/i);
    expect(services.fileStorage.files.size).toBe(0);
  });
});

it('passes the size of an A3 page in points to the printer', async () => {
  const services = createFakeServices();
  await exportProject(services, buildJob('pdf'));
  expect(services.pdfPrinter.printToFile).toHaveBeenCalledWith(
    expect.objectContaining({ pageWidth: expect.closeTo(1190.55), pageHeight: expect.closeTo(841.89) }),
  );
});

describe('with an estimated scale', () => {
  const project = unwrapProject(
    setScaleEstimated({ ...buildRectangleProject(), name: 'Flat' }, GROUND_FLOOR_ID, true),
  );

  it('marks each sheet of a PDF', async () => {
    const services = createFakeServices();
    const { uri } = await exportProject(services, buildJob('pdf', { project }));

    const [, ...sheets] = (await services.fileStorage.readText(uri)).split('<svg ');
    expect(new Set(sheets.map((sheet) => sheet.includes('Flat (estimated sizes)')))).toEqual(new Set([true]));
  });

  it.each([
    ['dxf', 'Flat (estimated sizes).dxf'],
    ['json', 'Flat.json'],
  ])('names the %s file "%s"', async (format, expectedName) => {
    expect((await exportProject(createFakeServices(), buildJob(format, { project }))).name).toBe(
      expectedName,
    );
  });
});

it('reports each sheet of a PDF', async () => {
  const services = createFakeServices();
  const onProgress = jest.fn();
  const { uri } = await exportProject(services, buildJob('pdf', { onProgress }));

  const sheetNumbers = new Set(onProgress.mock.calls.flatMap(([stage]) => stage.sheetNumber ?? []));
  expect((await services.fileStorage.readText(uri)).match(/<svg /g)).toHaveLength(sheetNumbers.size);
});

it('reports a progress that never decreases', async () => {
  const values = [];
  await exportProject(
    createFakeServices(),
    buildJob('pdf', { onProgress: (_stage, progress) => values.push(progress) }),
  );
  expect(values).toEqual([...values].sort((a, b) => a - b));
});

describe('with drawing settings', () => {
  async function exportText(format, drawingSettings) {
    const services = createFakeServices();
    const project = { ...buildRectangleProject(), drawingSettings };
    const { uri } = await exportProject(services, buildJob(format, { project }));
    return services.fileStorage.readText(uri);
  }

  it('prints the name and the address as text', async () => {
    const html = await exportText('pdf', { contactName: 'Ruiz & <Co>', address: '14 Orchard Lane' });
    expect(html).toMatch(/>Ruiz &amp; &lt;Co&gt;<.*>14 Orchard Lane</);
  });

  it.each(['pdf', 'dxf'])('omits a sheet that is switched off from the %s file', async (format) => {
    const text = await exportText(format, { sheetChoices: { elevations: false } });
    expect(new Set(text.match(/Floor plan|South elevation/gi))).toEqual(new Set(['Floor plan']));
  });

  it.each(['pdf', 'dxf'])('rejects a %s file without sheets', async (format) => {
    const sheetChoices = Object.fromEntries(SHEET_KINDS.map((kind) => [kind, false]));
    await expect(exportText(format, { sheetChoices })).rejects.toThrow(NoSheetsError);
  });

  it('keeps them in the project file', async () => {
    const drawingSettings = {
      sheetChoices: { budget: true },
      sectionPoints: { A: [1, 2] },
      address: 'Lewes',
    };
    const { bundles } = runTask(parseFileContent(await exportText('json', drawingSettings)));
    expect(bundles[0].project.drawingSettings).toEqual(drawingSettings);
  });
});
