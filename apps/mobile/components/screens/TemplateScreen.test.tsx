import { assignProjectId } from '@atrio/engine';
import { buildEmptyProject } from '@test/builders/projects';
import { advanceTime, pressButtons, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { updateTemplateSite } from '@/lib/templates/templateSites';

import { TemplateScreen } from './TemplateScreen';

function renderPreview(templateId = 'garden-house', projects = []) {
  return renderApp({
    routes: { 'template/[id]': TemplateScreen },
    initialUrl: `/template/${templateId}`,
    projects,
  });
}

function pressSaveCopy() {
  fireEvent.press(screen.getByRole('button', { name: 'Save a copy' }));
}

it('saves one copy when Save a copy is pressed twice', async () => {
  const { projectRows } = await renderPreview();
  pressSaveCopy();
  pressSaveCopy();
  await advanceTime(0);

  expect(projectRows.size).toBe(1);
});

it('saves the site that was set on the template in the copy', async () => {
  updateTemplateSite('template-adobe-house', { northAngle: 35 });
  const { projectRepository } = await renderPreview('adobe-house');
  await pressButtons('Save a copy');

  const [copy] = await projectRepository.listProjects();
  expect(await projectRepository.loadProject(copy.id)).toMatchObject({ northAngle: 35 });
});

it('reports full storage when the copy cannot be saved', async () => {
  const { deviceState } = await renderPreview();
  deviceState.isStorageFull = true;
  pressSaveCopy();
  await advanceTime(0);

  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
});

it('reports an unknown template id', async () => {
  await renderPreview('__proto__');

  expect(screen.getByText('Template not found')).toBeOnTheScreen();
});

describe('with copies of the template', () => {
  beforeEach(() =>
    renderPreview(
      'garden-house',
      [
        { name: 'older', sourceTemplateId: 'garden-house', updatedAt: '2020-01-01T00:00:00Z' },
        { name: 'newer', sourceTemplateId: 'garden-house', updatedAt: '2020-02-01T00:00:00Z' },
        { name: 'unrelated', sourceTemplateId: 'adobe-house', updatedAt: '2020-03-01T00:00:00Z' },
      ].map((fields) => assignProjectId({ ...buildEmptyProject(), ...fields }, fields.name)),
    ),
  );

  it('opens the most recently edited copy', async () => {
    await pressButtons('Open my copy');

    expect(screen).toHavePathname('/project/newer');
  });

  it('opens another copy from its row', async () => {
    await pressButtons('older');

    expect(screen).toHavePathname('/project/older');
  });
});
