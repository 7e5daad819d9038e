import type { Page } from '@playwright/test';

import {
  DEFAULT_DEVICE_STATE,
  type DeviceState,
  type SimulatedPhonePose,
} from '../../dev/services/deviceState';
import { getButton, getTexts, setInitialDeviceState, simulateDevice, tapButton } from './projects';

/** Opens the AR screen of the garden house on a device that starts in `deviceState`. */
export async function openArScreen(page: Page, deviceState: Partial<DeviceState> = {}) {
  await setInitialDeviceState(page, deviceState);
  await page.goto('/project/template-garden-house/ar');
}

/** Delays the catalog models, and with them the preparation, until the returned function is called. */
export async function holdModelRequests(page: Page) {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(/\.glb/, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}

export async function startArSession(page: Page) {
  const { ar } = getTexts();
  await tapButton(page, ar.introduction.action);
  await tapButton(page, ar.preview.action);
  await page.getByRole('radiogroup', { name: ar.scale.label }).waitFor();
}

export async function placeModel(page: Page) {
  const { tools } = getTexts().ar;
  await tapButton(page, tools.place);
  await getButton(page, tools.move).waitFor();
}

export async function movePhone(page: Page, changes: Partial<SimulatedPhonePose>) {
  await simulateDevice(page, { phonePose: { ...DEFAULT_DEVICE_STATE.phonePose, ...changes } });
}

/** Resolves once the simulated view has drawn the current state. */
export async function waitForSimulatedFrame(page: Page) {
  await page.locator('[data-testid="simulated-view"][aria-busy="false"]').waitFor();
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

export function getPose(page: Page) {
  return page.evaluate(() => window.arSession.pose);
}

/** react-native-web derives `AppState` from the visibility of the document. */
export async function setAppVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
