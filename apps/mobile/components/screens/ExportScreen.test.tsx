import { updateProject } from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject } from '@test/builders/projects';
import { SOFA_ITEM } from '@test/exports/modelFiles';
import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { useApplyCommand } from '@/lib/hooks';

import { ExportScreen } from './ExportScreen';

const EXPORT_TIMEOUT = { timeout: 60_000 };

function EditableExportScreen() {
  const applyCommand = useApplyCommand();
  return (
    <>
      <ExportScreen />
      <Button
        label="Edit"
        onPress={() => applyCommand((project) => updateProject(project, { northAngle: 10 }))}
      />
    </>
  );
}

function renderSofaExport() {
  const project = { ...buildEmptyProject(), objects: [buildPlacedObject(SOFA_ITEM.id)] };
  return renderApp({
    routes: { 'project/[id]/export': EditableExportScreen },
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

it.each([
  ['the format', 'radio', 'DXF'],
  ['an option', 'radio', 'A4'],
  ['the project', 'button', 'Edit'],
])('stops offering the exported file after a change of %s', async (_, role, name) => {
  await renderSofaExport();
  await pressControl('button', 'Export PDF');
  await screen.findByRole('button', { name: 'Share' }, EXPORT_TIMEOUT);
  await pressControl(role, name);

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('shares no file when an option changes during the export', async () => {
  const { pdfPrinter, sharedFiles } = await renderSofaExport();
  let finishPrinting;
  pdfPrinter.printToFile.mockReturnValueOnce(new Promise((resolve) => (finishPrinting = resolve)));
  await pressControl('button', 'Export PDF');
  await waitFor(() => expect(pdfPrinter.printToFile).toHaveBeenCalled(), EXPORT_TIMEOUT);
  await pressControl('radio', 'A4');
  finishPrinting('memory://1/Test.pdf');
  await advanceTime(1000);

  expect(sharedFiles).toEqual([]);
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

it('selects the plan image for an agent, and keeps every format in the list', async () => {
  await renderSofaExport();
  await pressControl('button', 'Agent');

  expect(screen.getByRole('button', { name: 'Export PNG' })).toBeOnTheScreen();
  for (const name of ['PDF drawings', 'DXF', 'GLB', 'OBJ', 'STL', 'JSON'])
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});
