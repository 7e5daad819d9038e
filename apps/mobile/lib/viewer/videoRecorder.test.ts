import { createRuntime, VIEW_SIZE } from '@test/builders/viewerRuntime';

import { VideoRecorder } from './videoRecorder';

describe('VideoRecorder', () => {
  it('draws a still view once while it records', async () => {
    const { runtime, surface } = await createRuntime();
    new VideoRecorder(runtime).startRecording();
    runtime.drawFrame(VIEW_SIZE);
    runtime.drawFrame(VIEW_SIZE);

    expect(surface.renderer.info.render.frame).toBe(1);
  });

  it('renders video frames only after drawing resumes', async () => {
    const { runtime, surface, detachSurface } = await createRuntime();
    const recorder = new VideoRecorder(runtime);
    recorder.startRecording();
    detachSurface();
    const nextFrame = recorder.renderFrames(recorder.stopRecording(), VIEW_SIZE).next();
    const pausedFrameCount = surface.renderer.info.render.frame;
    runtime.attachSurface(surface);
    await nextFrame;

    expect([pausedFrameCount, surface.renderer.info.render.frame]).toEqual([0, 1]);
  });
});
