import { buildGardenHouse } from '@test/builders/projects';
import { fileLoaders } from '@test/exports/modelFiles';
import { createFakePictureRenderer } from '@test/fakes/fakePictureRenderer';
import { createFakeServices } from '@test/fakes/fakeServices';

import { StorageFullError } from '../services/storageFullError';
import { getDefaultExportOptions } from './exportOptions';
import { exportBrochure, exportPlanImage } from './exportPresentation';

function buildJob(format, fields = {}) {
  return {
    project: buildGardenHouse(),
    language: 'en',
    loaders: fileLoaders,
    pictureRenderer: createFakePictureRenderer(),
    options: getDefaultExportOptions(format, 'metric'),
    ...fields,
  };
}

async function printBrochure(projectFields = {}) {
  const services = createFakeServices();
  const project = { ...buildGardenHouse(), ...projectFields };
  const { uri } = await exportBrochure(services, buildJob('brochure', { project }));
  return services.fileStorage.readText(uri);
}

describe.each([
  ['png', exportPlanImage, 'Garden house - Ground.png'],
  ['brochure', exportBrochure, 'Garden house - Brochure.pdf'],
])('%s', (format, exportFile, expectedName) => {
  it(`writes "${expectedName}"`, async () => {
    expect((await exportFile(createFakeServices(), buildJob(format))).name).toBe(expectedName);
  });

  it('rejects with StorageFullError on a full disk', async () => {
    const services = createFakeServices();
    services.deviceState.isStorageFull = true;
    await expect(exportFile(services, buildJob(format))).rejects.toThrow(StorageFullError);
  });

  it('leaves no file when it is aborted while a plan is rendered', async () => {
    const services = createFakeServices();
    const controller = new AbortController();
    const job = buildJob(format, { signal: controller.signal });
    job.pictureRenderer.renderPlan = async () => {
      controller.abort();
      return new Uint8Array(3);
    };

    await expect(exportFile(services, job)).rejects.toThrow(/signal/i);
    expect(services.fileStorage.files.size).toBe(0);
  });
});

it('renders a plan image with 3,000 pixels on its long side', async () => {
  const job = buildJob('png');
  const renderPlan = jest.spyOn(job.pictureRenderer, 'renderPlan');
  await exportPlanImage(createFakeServices(), job);

  const { width, height } = renderPlan.mock.calls[0][1];
  expect(Math.max(width, height)).toBe(3000);
});

describe('a brochure', () => {
  it('has a cover, a plan, and the four rooms on two pages', async () => {
    const [, ...pages] = (await printBrochure()).split('<svg ');
    expect(pages.map((page) => page.match(/<image /g).length)).toEqual([1, 1, 2, 2]);
  });

  it('states the key figures', async () => {
    expect(await printBrochure()).toMatch(/>74\.58\sm²<.*>Living area<.*>2<.*>Bedrooms<.*>1<.*>Bathroom</);
  });

  it("escapes the user's texts", async () => {
    const html = await printBrochure({
      name: '<b>',
      drawingSettings: { contactName: '<i>', address: '<u>' },
    });
    expect(new Set(html.match(/(<|&lt;)[biu](>|&gt;)/g))).toEqual(
      new Set(['&lt;b&gt;', '&lt;i&gt;', '&lt;u&gt;']),
    );
  });
});
