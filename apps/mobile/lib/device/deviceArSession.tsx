import { Platform, StyleSheet } from 'react-native';

import { arSessionModule, NativeArView, type NativeFrameEvent } from '@/modules/ar-session';

import type { ArFrame, ArSession, TrackingState } from '../services/arSession';

/** ARKit's names, then ARCore's. Any other name means that tracking is lost. */
const TRACKING_STATES = new Map<string, TrackingState>([
  ['normal', 'normal'],
  ['initializing', 'initializing'],
  ['excessiveMotion', 'excessiveMotion'],
  ['TRACKING', 'normal'],
  ['NONE', 'initializing'],
  ['EXCESSIVE_MOTION', 'excessiveMotion'],
  ['INSUFFICIENT_LIGHT', 'insufficientLight'],
]);
/** ARKit does not name darkness as a reason, so it is inferred from the light estimate, in lumens. */
const MIN_AMBIENT_INTENSITY = 100;

let subscriptions: { remove(): void }[] = [];

function removeSubscriptions(): void {
  for (const subscription of subscriptions) subscription.remove();
  subscriptions = [];
}

function toFrame({
  trackingState: nativeState,
  camera,
  planeHeight,
  ambientIntensity,
}: NativeFrameEvent): ArFrame {
  const trackingState = TRACKING_STATES.get(nativeState) ?? 'lost';
  const isDark = (ambientIntensity ?? Infinity) < MIN_AMBIENT_INTENSITY;
  return {
    trackingState: trackingState !== 'normal' && isDark ? 'insufficientLight' : trackingState,
    camera,
    planeHeight: planeHeight ?? null,
  };
}

export const deviceArSession: ArSession = {
  modelFormat: Platform.OS === 'android' ? 'glb' : 'meshes',
  usesGooglePlayServices: Platform.OS === 'android',
  SceneView: () => NativeArView && <NativeArView style={StyleSheet.absoluteFill} />,
  isSupported: async () => (await arSessionModule?.isSupported()) ?? false,
  async start(modelUri, listener) {
    if (!arSessionModule) throw new Error('This build does not contain the ArSession module');
    removeSubscriptions();
    subscriptions = [
      arSessionModule.addListener('onArFrame', (event) => {
        if (event.trackingState === 'CAMERA_UNAVAILABLE') listener.onInterruption();
        else listener.onFrame(toFrame(event));
      }),
      arSessionModule.addListener('onArInterruption', () => listener.onInterruption()),
      arSessionModule.addListener('onArError', ({ message }) => listener.onError(new Error(message))),
    ];
    await arSessionModule.start(modelUri);
  },
  placeModel: async (pose) => arSessionModule?.placeModel(pose),
  removeModel: async () => arSessionModule?.removeModel(),
  async stop() {
    removeSubscriptions();
    await arSessionModule?.stop();
  },
};
