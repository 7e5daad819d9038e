import {
  OffscreenTarget,
  resampleRecording,
  VIDEO_FRAMES_PER_SECOND,
  type CameraSample,
  type FrameSize,
  type RenderedFrame,
} from '@atrio/scene';

import { advanceDoors } from './frameRenderer';
import { getVideoSize } from './videoSize';
import type { ViewerRuntime } from './viewerRuntime';

/** Records the path of the viewer's camera, and renders it again as the frames of a video. */
export class VideoRecorder {
  private recording: CameraSample[] = [];
  /** The aspect of the view when the last recording started. */
  private aspect = 1;

  constructor(private readonly runtime: ViewerRuntime) {}

  startRecording(): void {
    this.runtime.controlCamera((rig) => (this.aspect = rig.getAspect()));
    this.recordCamera();
    this.runtime.frames.onCameraSample = (sample) => this.recording.push(sample);
  }

  /** Returns one camera sample for each video frame, and none if no recording was running. */
  stopRecording(): CameraSample[] {
    this.runtime.frames.onCameraSample = null;
    if (this.recording.length === 0) return [];
    this.recordCamera();
    return resampleRecording(this.recording.splice(0));
  }

  /** Renders `samples` off screen. It waits while drawing is paused, and ends if the viewer closes. */
  async *renderFrames(samples: CameraSample[], maxSize: FrameSize): AsyncGenerator<RenderedFrame> {
    const { runtime } = this;
    const target = new OffscreenTarget(getVideoSize(maxSize, this.aspect));
    runtime.frames.isSuspended = true;
    try {
      for (const [index, sample] of samples.entries()) {
        while (runtime.getScene() && !runtime.frames.getSurface()) await runtime.waitForSurfaceChange();
        const scene = runtime.getScene();
        const surface = runtime.frames.getSurface();
        if (!scene || !surface) return;
        if (sample.mode !== samples[index - 1]?.mode) runtime.configureScene(sample.mode);
        advanceDoors(scene, sample, index === 0 ? Infinity : 1 / VIDEO_FRAMES_PER_SECOND);
        yield target.renderFrame(surface.renderer, scene, sample);
      }
    } finally {
      target.dispose();
      runtime.frames.isSuspended = false;
      runtime.configureScene();
    }
  }

  private recordCamera(): void {
    this.runtime.controlCamera((rig) => this.recording.push(this.runtime.frames.sampleCamera(rig)));
  }
}
