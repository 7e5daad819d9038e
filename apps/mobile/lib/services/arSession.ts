import type { ArCamera, ArModelFormat, ArPose } from '@atrio/scene';
import type { ComponentType } from 'react';

export type TrackingState = 'initializing' | 'normal' | 'excessiveMotion' | 'insufficientLight' | 'lost';

export interface ArFrame {
  trackingState: TrackingState;
  camera: ArCamera;
  /** The Y coordinate of the detected horizontal plane in the center of the view. */
  planeHeight: number | null;
}

export interface ArSessionListener {
  onFrame(frame: ArFrame): void;
  /** The system took the camera away. */
  onInterruption(): void;
  onError(error: unknown): void;
}

/** Tracks the ground with the camera and draws one model on it. */
export interface ArSession {
  modelFormat: ArModelFormat;
  usesGooglePlayServices: boolean;
  /** Fills its parent with the camera image and the model. */
  SceneView: ComponentType;
  /** False on a device without AR, and in a build without the native module. */
  isSupported(): Promise<boolean>;
  /** Loads the model file, which stays hidden until it is placed, and starts the camera. */
  start(modelUri: string, listener: ArSessionListener): Promise<void>;
  placeModel(pose: ArPose): Promise<void>;
  removeModel(): Promise<void>;
  /** Stops the camera and the events. Does nothing without a running session. */
  stop(): Promise<void>;
}
