import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject } from '@test/builders/projects';
import { SOFA_ITEM } from '@test/exports/modelFiles';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { ExportScreen } from './ExportScreen';

const EXPORT_TIMEOUT = { timeout: 60_000 };

function renderSofaExport() {
  const project = { ...buildEmptyProject(), objects: [buildPlacedObject(SOFA_ITEM.id)] };
  return renderApp({
    routes: { 'project/[id]/export': ExportScreen },
    initialUrl: `/project/${project.id}/export`,
    projects: [project],
  });
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }, EXPORT_TIMEOUT));
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

it('opens the share sheet again for the same file', async () => {
  const { sharedFiles } = await renderSofaExport();
  await pressControl('button', 'Export PDF');
  await pressControl('button', 'Share');

  const expectedFile = { name: 'Test.pdf', uri: sharedFiles[0].uri, mimeType: 'application/pdf' };
  expect(sharedFiles).toEqual([expectedFile, expectedFile]);
});

it('reports a failure of the printer', async () => {
  const { pdfPrinter } = await renderSofaExport();
  pdfPrinter.printToFile.mockRejectedValueOnce(new Error('The web view was terminated'));
  await pressControl('button', 'Export PDF');

  expect(await screen.findByText('The export failed', {}, EXPORT_TIMEOUT)).toBeOnTheScreen();
});

it('explains that the options leave nothing to export', async () => {
  await renderSofaExport();
  await pressControl('radio', 'STL');
  await pressControl('button', 'Export STL');

  expect(await screen.findByText('Nothing to export', {}, EXPORT_TIMEOUT)).toBeOnTheScreen();
});
