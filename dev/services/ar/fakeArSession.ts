import type { ArPose } from '@atrio/scene';

import type { ArSession, ArSessionListener } from '@/lib/services/arSession';

import type { DeviceState } from '../deviceState';
import { getSimulatedCamera } from './simulatedCamera';

export const FRAME_INTERVAL_MS = 60;

export interface FakeArSession extends ArSession {
  /** Null while the camera is off. */
  modelUri: string | null;
  pose: ArPose | null;
}

function sendEvent({ arTracking, phonePose }: DeviceState, listener: ArSessionListener): void {
  if (arTracking === 'interrupted') return listener.onInterruption();
  if (arTracking === 'failed') return listener.onError(new Error('deviceState.arTracking is "failed"'));
  const camera = getSimulatedCamera(phonePose);
  const isPlaneInView = arTracking === 'normal' && phonePose.pitch < 0;
  listener.onFrame({
    trackingState: arTracking === 'noPlane' ? 'normal' : arTracking,
    camera,
    planeHeight: isPlaneInView ? 0 : null,
  });
}

/** Returns a session without a picture, whose ground is the plane Y = 0. */
export function createFakeArSession(deviceState: DeviceState): FakeArSession {
  let timer: ReturnType<typeof setInterval> | undefined;
  const session: FakeArSession = {
    modelUri: null,
    pose: null,
    get modelFormat() {
      return deviceState.arPlatform === 'ios' ? 'meshes' : 'glb';
    },
    get usesGooglePlayServices() {
      return deviceState.arPlatform === 'android';
    },
    SceneView: () => null,
    isSupported: async () => deviceState.arPlatform !== 'unsupported',
    async start(modelUri, listener) {
      if (session.modelUri) throw new Error('start was called during a running session');
      session.modelUri = modelUri;
      timer = setInterval(() => sendEvent(deviceState, listener), FRAME_INTERVAL_MS);
    },
    async placeModel(pose) {
      session.pose = pose;
    },
    async removeModel() {
      session.pose = null;
    },
    async stop() {
      clearInterval(timer);
      session.modelUri = null;
      session.pose = null;
    },
  };
  return session;
}
