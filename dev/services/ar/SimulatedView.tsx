import { type ReactNode, useCallback } from 'react';

import type { FileStorage } from '@/lib/services/fileStorage';

import type { DeviceState } from '../deviceState';
import type { FakeArSession } from './fakeArSession';
import { applyKeyPress } from './keyboardControls';
import { loadModelFile } from './loadModelFile';
import { SimulatedWorld } from './simulatedWorld';

interface SimulatedViewProps {
  deviceState: DeviceState;
  fileStorage: FileStorage;
  session: FakeArSession;
}

/** Draws a frame whenever the simulated device or the session changes, until `signal` aborts. */
async function runFrameLoop(
  container: HTMLElement,
  { deviceState, fileStorage, session }: SimulatedViewProps,
  signal: AbortSignal,
): Promise<void> {
  const world = new SimulatedWorld(container);
  signal.addEventListener('abort', () => world.dispose());
  await world.loadGround();
  let hasModel = false;
  let drawnState = '';
  while (!signal.aborted) {
    if (session.modelUri && !hasModel) {
      hasModel = true;
      world.addModel(await loadModelFile(fileStorage, session.modelUri));
      continue;
    }
    const state = JSON.stringify([deviceState, session.pose, container.clientWidth, container.clientHeight]);
    if (state !== drawnState) world.drawFrame(deviceState, session.pose);
    drawnState = state;
    container.ariaBusy = 'false';
    await new Promise(requestAnimationFrame);
  }
}

/** The picture of the fake camera and of the fake AR session. It is `aria-busy` until its first frame. */
export function SimulatedView({ deviceState, fileStorage, session }: SimulatedViewProps): ReactNode {
  const attachContainer = useCallback(
    (container: HTMLDivElement) => {
      const controller = new AbortController();
      const { signal } = controller;
      const handleKeyDown = ({ code }: KeyboardEvent): void => {
        deviceState.phonePose = applyKeyPress(deviceState.phonePose, code);
      };
      window.addEventListener('keydown', handleKeyDown, { signal });
      void runFrameLoop(container, { deviceState, fileStorage, session }, signal);
      return () => controller.abort();
    },
    [deviceState, fileStorage, session],
  );
  return (
    <div
      ref={attachContainer}
      data-testid="simulated-view"
      aria-busy
      style={{ position: 'absolute', inset: 0 }}
    />
  );
}
