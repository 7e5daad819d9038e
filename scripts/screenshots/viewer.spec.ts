import { deferFrames } from '../../e2e/support/deferredFrames';
import { expect, test } from '../../e2e/support/fixtures';
import {
  createProject,
  getButton,
  getTexts,
  importProject,
  openProjectScreen,
  selectOption,
  setInitialDeviceState,
  simulateDevice,
  tapButton,
} from '../../e2e/support/projects';
import {
  getElementPoint,
  getSceneView,
  JOYSTICK_POINTER_ID,
  openViewer,
  pushJoystickForward,
  tapSlider,
  waitUntilIdle,
} from '../../e2e/support/viewer';
import { buildOversizedTower, buildParallelWalls } from '../../test/builders/oversizedProjects';
import { buildGardenHouse } from '../../test/builders/projects';
import { buildTownHouse } from '../../test/builders/townHouse';
import { saveAnimatedScene, saveScene } from './saveScene';
import { saveScreenshot, saveTransientScreenshot, waitUntilSettled } from './saveScreenshot';

/** Positions on the time slider. */
const TIMES_OF_DAY = { dawn: 0.255, dusk: 0.75, night: 0.92, noon: 0.5 };

// Chromium may render in software.
test.use({ deviceScaleFactor: 1 });
test.beforeEach(({ page }) => deferFrames(page));

/** Returns `project` without the English names of its floors and rooms, so that the app localizes them. */
function removeElementNames(project) {
  const removeName = (element) => ({ ...element, name: '' });
  return { ...project, floors: project.floors.map(removeName), rooms: project.rooms.map(removeName) };
}

async function closeSheet(page) {
  await tapButton(page, getTexts().common.actions.close);
  await waitUntilIdle(page);
  await waitUntilSettled(page);
}

test('viewer modes and tools', async ({ page, touch }) => {
  const { editor, viewer } = getTexts();
  const getScenePoint = (x: number, y: number) => getElementPoint(getSceneView(page), x, y);
  await openViewer(page, 'garden-house');
  await saveScene(page, 'orbit');

  await touch.tapPoint(await getScenePoint(0.5, 0.48));
  await saveScene(page, 'material');
  await selectOption(page, viewer.modes.fly);
  await saveScene(page, 'fly');
  await selectOption(page, viewer.modes.orbit);

  await tapButton(page, viewer.tools.xray);
  await saveScene(page, 'xray');
  await tapButton(page, viewer.tools.xray);

  await tapButton(page, viewer.tools.section);
  await saveScene(page, 'section-horizontal');
  await selectOption(page, viewer.section.vertical);
  await saveScene(page, 'section-vertical');
  await tapButton(page, viewer.section.remove);

  await tapButton(page, editor.floors.ground);
  await saveScene(page, 'floor');

  await selectOption(page, viewer.modes.walk);
  await saveScene(page, 'walk');
  await touch.tapPoint(await getScenePoint(0.28, 0.28));
  await saveScene(page, 'wall-material');
  await closeSheet(page);
  await pushJoystickForward(page, touch);
  await page.getByText(`${editor.floors.ground} ·`).waitFor();
  await touch.releasePointer(JOYSTICK_POINTER_ID);
  await touch.dragPointer(await getScenePoint(0.9, 0.4), await getScenePoint(0.3, 0.42));
  await saveScene(page, 'interior-day');

  await tapButton(page, viewer.tools.sun);
  await tapSlider(page, viewer.environment.time, TIMES_OF_DAY.night);
  await closeSheet(page);
  await saveScene(page, 'interior-night');
});

test('viewer environment', async ({ page }) => {
  const { viewer } = getTexts();
  const { environment } = viewer;
  await setInitialDeviceState(page, { hasSoftwareKeyboard: true, location: 'denied' });
  await openViewer(page, 'garden-house');
  await tapButton(page, viewer.tools.sun);
  await waitUntilSettled(page);
  for (const [name, ratio] of Object.entries(TIMES_OF_DAY)) {
    await tapSlider(page, environment.time, ratio);
    await saveScene(page, name);
  }

  await page.getByRole('button', { name: viewer.date.title }).tap();
  await saveScene(page, 'date');
  await closeSheet(page);

  await tapButton(page, viewer.location.change);
  await tapButton(page, viewer.location.useDevice);
  await saveScene(page, 'location-denied');
  const northAngleField = page.getByRole('textbox', { name: viewer.location.northAngle });
  await northAngleField.focus();
  await saveScene(page, 'location-keyboard');
  await expect.soft(northAngleField).toBeInViewport({ ratio: 0.9 });
  await northAngleField.blur();
  await closeSheet(page);

  for (const season of ['spring', 'autumn', 'winter']) {
    await selectOption(page, environment.season[season]);
    await saveScene(page, season);
  }
  for (const weather of ['rain', 'snow']) {
    await selectOption(page, environment.weather[weather]);
    await saveAnimatedScene(page, weather);
  }
});

test('viewer elevator', async ({ page, touch }) => {
  const { editor, viewer } = getTexts();
  await importProject(page, removeElementNames(buildTownHouse()));
  await openViewer(page);
  await selectOption(page, viewer.modes.walk);
  await pushJoystickForward(page, touch);
  await getButton(page, editor.floors.ground).waitFor();
  await touch.releasePointer(JOYSTICK_POINTER_ID);
  await page.getByLabel(viewer.movement.elevator).getByRole('button').first().tap();
  await saveScene(page, 'elevator');
});

test('viewer photos, videos and cover', async ({ page }) => {
  const { common, viewer } = getTexts();
  await importProject(page, removeElementNames(buildGardenHouse()));
  await openViewer(page);
  await drawDeferredFrame(page);
  await tapButton(page, viewer.tools.video);
  // The encoding of a shorter video could end before its screenshot.
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[5-9]|[1-5])/);
  await saveScreenshot(page, 'viewer-recording');
  await tapButton(page, viewer.capture.stop);
  await saveTransientScreenshot(page, 'viewer-encoding');
  await tapButton(page, common.actions.cancel);

  await tapButton(page, viewer.tools.photo);
  await page.getByText(viewer.capture.photoSaved).waitFor();
  await saveScreenshot(page, 'viewer-photo-saved');
  await page.getByText(viewer.capture.photoSaved).waitFor({ state: 'hidden' });

  const faults = {
    'storage-full': { isStorageFull: true },
    'photos-denied': { isStorageFull: false, photoPermission: 'denied' },
    'video-unavailable': { hasVideoEncoder: false },
  } as const;
  for (const [name, deviceState] of Object.entries(faults)) {
    await simulateDevice(page, deviceState);
    await tapButton(page, viewer.tools.video);
    await saveScreenshot(page, `viewer-${name}`);
    await page.getByRole('dialog').getByRole('button').first().tap();
  }

  await tapButton(page, common.actions.back);
  await page.locator('img[src^="blob:"]').waitFor({ state: 'attached' });
  await saveScreenshot(page, 'home-captured-cover');
});

test('viewer loading and error', async ({ page }) => {
  const textureRoutes = [];
  await page.route(/textures/, (route) => textureRoutes.push(route));
  await Promise.all([page.waitForRequest(/textures/), page.goto('/project/template-garden-house/viewer')]);
  await saveScreenshot(page, 'viewer-loading');
  await textureRoutes[0].fulfill({ body: 'not an image' });
  await getButton(page, getTexts().common.actions.retry).waitFor();
  await saveScreenshot(page, 'viewer-error');
});

test('project past the detail budget', async ({ page }) => {
  await importProject(page, buildParallelWalls('quincha', 40));
  await tapButton(page, getTexts().editor.topBar.viewer);
  await page.getByText(getTexts().viewer.states.simplified).waitFor();
  await saveScene(page, 'viewer-simplified');

  await openProjectScreen(page, 'export');
  await page.getByText(getTexts().export.simplified).waitFor();
  await saveScreenshot(page, 'export-simplified');
});

test('project past the face limit', async ({ page }) => {
  const { editor, viewer } = getTexts();
  await importProject(page, buildOversizedTower());
  await tapButton(page, editor.topBar.viewer);
  await page.getByText(viewer.states.tooLargeTitle).waitFor();
  await saveScreenshot(page, 'viewer-too-large');

  await openProjectScreen(page, 'export');
  await tapButton(page, getTexts().export.start.replace('{{format}}', 'PDF'));
  await page.getByText(getTexts().export.tooLarge.title).waitFor();
  await saveScreenshot(page, 'export-too-large');
});

test('viewer of an empty project', async ({ page }) => {
  const { editor, viewer } = getTexts();
  await createProject(page);
  await tapButton(page, editor.topBar.viewer);
  await page.getByText(viewer.states.emptyTitle).waitFor();
  await saveScreenshot(page, 'viewer-empty');
});
