import { test } from '../../e2e/support/fixtures';
import {
  createProject,
  getButton,
  getTexts,
  importProject,
  openProjectScreen,
  selectOption,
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
import { buildGardenHouse } from '../../test/builders/projects';
import { buildTownHouse } from '../../test/builders/townHouse';
import { saveScreenshot, saveTransientScreenshot, waitUntilSettled } from './saveScreenshot';

/** Positions on the time slider. */
const TIMES_OF_DAY = { dawn: 0.255, dusk: 0.75, night: 0.92, noon: 0.5 };

// Chromium may render in software.
test.use({ deviceScaleFactor: 1 });

async function saveScene(page, name: string) {
  await waitUntilIdle(page);
  await saveScreenshot(page, `viewer-${name}`);
}

/** Closes a nested sheet and waits until the environment sheet has opened again. */
async function returnToEnvironmentSheet(page) {
  await tapButton(page, getTexts().common.actions.close);
  await waitUntilIdle(page);
  await waitUntilSettled(page);
}

test('viewer tools', async ({ page, touch }) => {
  const { common, viewer } = getTexts();
  await openViewer(page, 'garden-house');
  await saveScene(page, 'orbit');

  await touch.tapPoint(await getElementPoint(getSceneView(page), 0.5, 0.48));
  await saveScene(page, 'material');
  await tapButton(page, common.actions.close);

  await tapButton(page, viewer.tools.xray);
  await saveScene(page, 'xray');
  await tapButton(page, viewer.tools.xray);

  await tapButton(page, viewer.tools.section);
  await saveScene(page, 'section-horizontal');
  await selectOption(page, viewer.section.vertical);
  await saveScene(page, 'section-vertical');
  await tapButton(page, viewer.section.remove);

  await selectOption(page, viewer.modes.fly);
  await saveScene(page, 'fly');
  await selectOption(page, viewer.modes.orbit);
  await page.getByLabel(viewer.floors.label).getByRole('button').last().tap();
  await saveScene(page, 'floor');
});

test('viewer environment', async ({ page }) => {
  const { viewer } = getTexts();
  const { environment } = viewer;
  await openViewer(page, 'garden-house');
  await tapButton(page, viewer.tools.sun);
  for (const [name, ratio] of Object.entries(TIMES_OF_DAY)) {
    await tapSlider(page, environment.time, ratio);
    await saveScene(page, name);
  }

  await page.getByRole('button', { name: viewer.date.title }).tap();
  await saveScene(page, 'date');
  await returnToEnvironmentSheet(page);

  await simulateDevice(page, { location: 'denied' });
  await tapButton(page, viewer.location.change);
  await tapButton(page, viewer.location.useDevice);
  await saveScene(page, 'location-denied');
  await returnToEnvironmentSheet(page);

  for (const season of ['spring', 'autumn', 'winter']) {
    await selectOption(page, environment.season[season]);
    await saveScene(page, season);
  }
  for (const weather of ['rain', 'snow']) {
    await selectOption(page, environment.weather[weather]);
    await saveScreenshot(page, `viewer-${weather}`);
  }
});

test('viewer walk', async ({ page, touch }) => {
  const { common, editor, viewer } = getTexts();
  await importProject(page, buildTownHouse());
  await openViewer(page);
  await selectOption(page, viewer.modes.walk);
  await saveScene(page, 'walk');

  await pushJoystickForward(page, touch);
  await getButton(page, editor.floors.ground).waitFor({ timeout: 0 });
  await touch.releasePointer(JOYSTICK_POINTER_ID);
  await tapButton(page, editor.floors.ground);
  await saveScene(page, 'interior-day');

  await tapButton(page, viewer.tools.sun);
  await tapSlider(page, viewer.environment.time, TIMES_OF_DAY.night);
  await tapButton(page, common.actions.close);
  await saveScene(page, 'interior-night');
});

test('cover from the 3D view', async ({ page }) => {
  const { common, editor } = getTexts();
  await importProject(page, buildGardenHouse());
  // The stand-in for the thumbnail cache creates an object URL for each cover.
  await page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob) => (document.body.dataset.coverUrl = createObjectURL(blob));
  });
  await tapButton(page, editor.topBar.viewer);
  await page.locator('body[data-cover-url]').waitFor();
  await tapButton(page, common.actions.back);
  await page.getByTestId('plan-canvas').waitFor();
  await tapButton(page, common.actions.back);
  await page.locator('img[src^="blob:"]').waitFor({ state: 'attached' });
  await saveScreenshot(page, 'home-captured-cover');
});

test('viewer states', async ({ page }) => {
  const { common, viewer } = getTexts();
  await openViewer(page, 'garden-house');
  await tapButton(page, viewer.tools.video);
  await saveScreenshot(page, 'viewer-recording');
  await tapButton(page, viewer.capture.stop);
  await saveTransientScreenshot(page, 'viewer-encoding');
  await tapButton(page, common.actions.cancel);

  const faults = {
    'storage-full': { isStorageFull: true },
    'photos-denied': { photoPermission: 'denied' },
    'video-unavailable': { hasVideoEncoder: false },
  } as const;
  for (const [name, deviceState] of Object.entries(faults)) {
    await simulateDevice(page, deviceState);
    await tapButton(page, viewer.tools.video);
    await saveScene(page, name);
    await page.getByRole('dialog').getByRole('button').first().tap();
  }

  const textureRoutes = [];
  await page.route(/textures/, (route) => textureRoutes.push(route));
  await Promise.all([page.waitForRequest(/textures/), page.reload()]);
  await saveScreenshot(page, 'viewer-loading');
  await textureRoutes[0].fulfill({ body: 'not an image' });
  await getButton(page, common.actions.retry).waitFor();
  await saveScreenshot(page, 'viewer-error');
});

test('viewer of an empty project', async ({ page }) => {
  const { viewer } = getTexts();
  await createProject(page);
  await openProjectScreen(page, 'viewer');
  await page.getByText(viewer.states.emptyTitle).waitFor();
  await saveScreenshot(page, 'viewer-empty');
});
