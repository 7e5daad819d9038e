import { createRuntime, VIEW_SIZE } from '@test/builders/viewerRuntime';

import { VideoRecorder } from './videoRecorder';

const LANDSCAPE_SIZE = { width: 844, height: 390 };

describe('VideoRecorder', () => {
  it('draws a still view once while it records', async () => {
    const { runtime, surface } = await createRuntime();
    new VideoRecorder(runtime).startRecording();
    runtime.drawFrame(VIEW_SIZE);
    runtime.drawFrame(VIEW_SIZE);

    expect(surface.renderer.info.render.frame).toBe(1);
  });

  it('keeps the orientation in which the recording started', async () => {
    const { runtime } = await createRuntime();
    const recorder = new VideoRecorder(runtime);
    runtime.drawFrame(LANDSCAPE_SIZE);
    recorder.startRecording();
    runtime.drawFrame(VIEW_SIZE);
    const { value: frame } = await recorder
      .renderFrames(recorder.stopRecording(), { width: 90, height: 160 })
      .next();

    expect([frame.width, frame.height]).toEqual([160, 90]);
  });

  it('records no jump of the camera when the screen rotates', async () => {
    const { runtime } = await createRuntime();
    const poses = [];
    const recordPose = () => runtime.controlCamera((rig) => poses.push(rig.getPose()));
    new VideoRecorder(runtime).startRecording();
    recordPose();
    runtime.drawFrame(LANDSCAPE_SIZE);
    recordPose();

    expect(poses[1]).toEqual(poses[0]);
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
