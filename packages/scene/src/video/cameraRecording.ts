import { clampValue } from '@atrio/engine';
import { MathUtils } from 'three';

import type { CameraMode } from '../cameras/viewpoint';
import { interpolatePose, type CameraPose } from '../display/cameraPose';

export const VIDEO_FRAMES_PER_SECOND = 25;
export const MAX_VIDEO_SECONDS = 60;

export interface CameraSample {
  /** Seconds. */
  time: number;
  pose: CameraPose;
  mode: CameraMode;
  isRidingElevator: boolean;
}

/** Converts the samples of irregular screen frames to one for each video frame, up to the maximum duration. */
export function resampleRecording(samples: readonly CameraSample[]): CameraSample[] {
  const startTime = samples[0].time;
  const duration = Math.min(samples[samples.length - 1].time - startTime, MAX_VIDEO_SECONDS);
  const frameCount = Math.max(Math.round(duration * VIDEO_FRAMES_PER_SECOND), 1);
  let nextIndex = 0;
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const time = startTime + frameIndex / VIDEO_FRAMES_PER_SECOND;
    while (nextIndex < samples.length - 1 && samples[nextIndex].time < time) nextIndex++;
    const previous = samples[Math.max(nextIndex - 1, 0)];
    const next = samples[nextIndex];
    // An interpolated pose would lie between the cabins of two floors.
    if (previous.isRidingElevator && !next.isRidingElevator) return { ...next, time };
    const ratio = clampValue(MathUtils.inverseLerp(previous.time, next.time, time), 0, 1);
    return { ...next, time, pose: interpolatePose(previous.pose, next.pose, ratio) };
  });
}
