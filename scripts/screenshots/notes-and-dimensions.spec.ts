import { buildGardenHouse } from '@test/builders/projects';

import { test } from '../../e2e/support/planEditor';
import {
  getLanguage,
  getTexts,
  importProject,
  selectOption,
  setInitialDeviceState,
} from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

const NOTE_TEXTS = { en: 'New radiator\nAsk the plumber', es: 'Radiador nuevo\nConsultar al fontanero' };

test('notes and dimensions', async ({ page, editor, touch }) => {
  const { modes } = getTexts().annotations;
  await setInitialDeviceState(page, { hasSoftwareKeyboard: true });
  await importProject(page, buildGardenHouse());
  await editor.activateTool('measure');
  await selectOption(page, modes.dimension);
  await editor.startDrag([0, 1], [6, 1.1]);
  await saveScreenshot(page, 'dimension-drag');
  await touch.releasePointer();
  await editor.dragPointer([8, 0], [8, 2.4]);

  await selectOption(page, modes.note);
  await editor.dragPointer([0.3, 7], [2.6, 5.5]);
  await page.getByRole('textbox').fill(NOTE_TEXTS[getLanguage()]);
  await editor.getView();
  await saveScreenshot(page, 'note-typing');
  await page.getByRole('textbox').blur();
  await editor.activateTool('measure');
  await editor.getView();
  await saveScreenshot(page, 'notes-and-dimensions');

  await editor.selectElementAt([2.6, 5.5]);
  await editor.getView();
  await saveScreenshot(page, 'note-properties');
  await editor.selectElementAt([3, 1]);
  await editor.getView();
  await saveScreenshot(page, 'dimension-properties');
  await editor.selectElementAt([8, 1.2]);
  await editor.getView();
  await saveScreenshot(page, 'dimension-detached');
});
