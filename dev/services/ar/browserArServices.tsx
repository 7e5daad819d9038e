import type { ReactNode } from 'react';

import type { FileStorage } from '@/lib/services/fileStorage';
import type { Services } from '@/lib/services/services';

import type { DeviceState } from '../deviceState';
import { createFakeArSession, type FakeArSession } from './fakeArSession';
import { createFakeCamera } from './fakeCamera';
import { SimulatedView } from './SimulatedView';

declare global {
  interface Window {
    /** For the browser console and Playwright, which read its `pose` and `modelUri`. */
    arSession: FakeArSession;
  }
}

/** Returns the fake camera and the fake AR session, with a picture of the simulated ground. */
export function createBrowserArServices(
  deviceState: DeviceState,
  fileStorage: FileStorage,
): Pick<Services, 'arSession' | 'camera'> {
  const arSession = createFakeArSession(deviceState);
  const Picture = (): ReactNode => (
    <SimulatedView deviceState={deviceState} fileStorage={fileStorage} session={arSession} />
  );
  arSession.SceneView = Picture;
  window.arSession = arSession;
  return { arSession, camera: { ...createFakeCamera(deviceState), Preview: Picture } };
}
