import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { TemplateScreen } from './TemplateScreen';

function renderPreview(templateId = 'garden-house') {
  return renderApp({ routes: { 'template/[id]': TemplateScreen }, initialUrl: `/template/${templateId}` });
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
