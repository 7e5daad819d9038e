import { VIDEO_FRAMES_PER_SECOND, type CameraSample } from '@atrio/scene';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useServices } from '@/lib/hooks';
import { StorageFullError } from '@/lib/services/storageFullError';
import { showToast } from '@/lib/stores/toastStore';
import { assertVideoSpace, moveToLibrary, saveVideo } from '@/lib/viewer/mediaSaving';
import { VideoRecorder } from '@/lib/viewer/videoRecorder';

import { useViewer } from '../viewerContext';

export type CaptureState =
  | { status: 'idle' | 'busy' | 'recording' | 'denied' | 'unavailable' }
  | { status: 'encoding'; progress: number }
  | { status: 'storageFull' | 'failed'; retry: () => void };

export interface MediaCapture {
  state: CaptureState;
  takePhoto: () => void;
  startRecording: () => void;
  stopRecording: () => void;
  /** Cancels the running task or closes the message about the last one. */
  dismissCapture: () => void;
}

/** Performs a step of a capture and resolves to the next state. */
type CaptureTask = (signal: AbortSignal) => Promise<CaptureState>;

/** Logs an unexpected `error`, whose cause the user's message does not name. */
function classifyFailure(error: unknown, signal: AbortSignal): 'storageFull' | 'failed' {
  if (error instanceof StorageFullError) return 'storageFull';
  if (!signal.aborted) console.warn('Failed to save a photo or video', error);
  return 'failed';
}

/** Saves photos of the view in `sceneViewRef` and videos of the camera's path to the photo library. */
export function useMediaCapture(sceneViewRef: RefObject<View | null>): MediaCapture {
  const { t } = useTranslation('viewer');
  const services = useServices();
  const { runtime } = useViewer();
  const [recorder] = useState(() => new VideoRecorder(runtime));
  const [state, setState] = useState<CaptureState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runTask(task: CaptureTask): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ status: 'busy' });
    const nextState = await task(signal).catch((error: unknown): CaptureState => ({
      status: classifyFailure(error, signal),
      retry: () => void runTask(task),
    }));
    if (!signal.aborted) setState(nextState);
  }

  async function savePhoto(): Promise<CaptureState> {
    if (!(await services.photoLibrary.requestPermission())) return { status: 'denied' };
    if (!sceneViewRef.current) return { status: 'idle' };
    await moveToLibrary(services, await services.viewCapture.captureView(sceneViewRef.current));
    showToast({ message: t('capture.photoSaved') });
    return { status: 'idle' };
  }

  async function beginRecording(): Promise<CaptureState> {
    if (!services.sceneRecorder.isAvailable) return { status: 'unavailable' };
    if (!(await services.photoLibrary.requestPermission())) return { status: 'denied' };
    assertVideoSpace(services, VIDEO_FRAMES_PER_SECOND);
    recorder.startRecording();
    return { status: 'recording' };
  }

  async function saveRecording(samples: CameraSample[], signal: AbortSignal): Promise<CaptureState> {
    function reportProgress(progress: number): void {
      if (!signal.aborted) setState({ status: 'encoding', progress });
    }
    reportProgress(0);
    const frames = recorder.renderFrames(samples, services.sceneRecorder.frameSize);
    await saveVideo(services, frames, samples.length, { signal, onProgress: reportProgress });
    showToast({ message: t('capture.videoSaved') });
    return { status: 'idle' };
  }

  return {
    state,
    takePhoto: () => void runTask(savePhoto),
    startRecording: () => void runTask(beginRecording),
    stopRecording() {
      const samples = recorder.stopRecording();
      if (samples.length > 0) void runTask((signal) => saveRecording(samples, signal));
    },
    dismissCapture() {
      abortControllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
