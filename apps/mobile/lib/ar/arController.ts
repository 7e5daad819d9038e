import { ModelTooLargeError } from '@atrio/engine';
import { createStore } from 'zustand';

import type { PermissionStatus } from '../services/locationProvider';
import type { Services } from '../services/services';
import { StorageFullError } from '../services/storageFullError';
import { type ModelFile, type ModelSource, writeModelFile } from './modelFile';
import { createPlacement, type Placement, type PlacementAction, reducePlacement } from './placement';

export type ArFailureStatus = 'storageFull' | 'modelTooLarge' | 'sessionFailed';

type ArStatus =
  | 'checking'
  | 'unsupported'
  | 'permissionRequired'
  | 'permissionDenied'
  | 'previewing'
  | 'preparing'
  | 'running'
  | 'interrupted'
  | ArFailureStatus;

export interface ArState {
  status: ArStatus;
  /** The progress of `preparing`, from 0 to 1. */
  progress: number;
  omitsFurniture: boolean;
  placement: Placement;
}

type ArServices = Pick<Services, 'arSession' | 'camera' | 'fileStorage' | 'haptics'>;

const STATUS_BY_PERMISSION: Record<PermissionStatus, ArStatus> = {
  granted: 'previewing',
  denied: 'permissionDenied',
  undetermined: 'permissionRequired',
};

function classifyFailure(error: unknown): ArFailureStatus {
  if (error instanceof StorageFullError) return 'storageFull';
  return error instanceof ModelTooLargeError ? 'modelTooLarge' : 'sessionFailed';
}

function logCleanupFailure(error: unknown): void {
  console.warn('Failed to release a resource of the AR session', error);
}

/** The state machine of the AR screen. The native session runs exactly while the status is `running`. */
export class ArController {
  readonly store = createStore<ArState>(() => ({
    status: 'checking',
    progress: 0,
    omitsFurniture: false,
    placement: createPlacement(),
  }));
  /** Aborted by every transition, so that the work of an earlier status has no effect. */
  private statusScope = new AbortController();
  private modelFile: ModelFile | null = null;
  private wasStartRequested = false;

  constructor(
    private readonly source: ModelSource,
    private readonly services: ArServices,
  ) {}

  /** Checks AR support and the camera permission, without a prompt. */
  checkDevice(): Promise<void> {
    this.setStatus('checking');
    return this.runTask(async (signal) => {
      const status = await this.getDeviceStatus();
      if (!signal.aborted) this.setStatus(status);
    });
  }

  requestPermission(): Promise<void> {
    return this.runTask(async (signal) => {
      const isGranted = await this.services.camera.requestPermission();
      if (!signal.aborted) this.setStatus(isGranted ? 'previewing' : 'permissionDenied');
    });
  }

  /** Prepares the model, unless an earlier session did, and starts a session. */
  async startSession(): Promise<void> {
    if (this.isSessionActive()) return;
    this.wasStartRequested = true;
    this.setStatus('preparing', { progress: 0 });
    await this.runTask(async (signal) => {
      const deviceStatus = await this.getDeviceStatus();
      if (signal.aborted) return;
      if (deviceStatus !== 'previewing') return this.setStatus(deviceStatus);
      const modelFile = this.modelFile ?? (await this.prepareModel(signal));
      if (!signal.aborted) await this.runSession(modelFile);
    });
  }

  cancelSession(): void {
    if (this.isSessionActive()) this.setStatus('previewing');
  }

  /** Never starts a session for a user who has not seen the preview and its notice. */
  retryLastStep(): Promise<void> {
    return this.wasStartRequested ? this.startSession() : this.checkDevice();
  }

  dispatch(action: PlacementAction): void {
    const { status, placement: previous } = this.store.getState();
    if (status !== 'running') return;
    const placement = reducePlacement(previous, action, this.source.layout);
    this.store.setState({ placement });

    const { pose } = placement;
    if (pose === previous.pose) return;
    const { arSession, haptics } = this.services;
    if (action.type === 'place') haptics.playTick();
    void this.runTask(() => (pose ? arSession.placeModel(pose) : arSession.removeModel()));
  }

  handleBackground(): void {
    if (this.isSessionActive()) this.setStatus('interrupted');
  }

  /** Checks a denied permission again, since the user may have granted it in the system settings. */
  async handleForeground(): Promise<void> {
    if (this.store.getState().status !== 'permissionDenied') return;
    await this.runTask(async (signal) => {
      const permission = await this.services.camera.getPermissionStatus();
      if (permission === 'granted' && !signal.aborted) this.setStatus('previewing');
    });
  }

  /** Stops the camera and deletes the model file. */
  dispose(): void {
    this.setStatus('checking');
    if (this.modelFile) this.deleteModelFile(this.modelFile);
    this.modelFile = null;
  }

  private isSessionActive(): boolean {
    const { status } = this.store.getState();
    return status === 'preparing' || status === 'running';
  }

  private async getDeviceStatus(): Promise<ArStatus> {
    const { arSession, camera } = this.services;
    if (!(await arSession.isSupported())) return 'unsupported';
    return STATUS_BY_PERMISSION[await camera.getPermissionStatus()];
  }

  private async prepareModel(signal: AbortSignal): Promise<ModelFile> {
    const { arSession, fileStorage } = this.services;
    const onProgress = (progress: number): void => this.store.setState({ progress });
    const modelFile = await writeModelFile(this.source, arSession.modelFormat, fileStorage, {
      signal,
      onProgress,
    });
    if (signal.aborted) this.deleteModelFile(modelFile);
    else this.modelFile = modelFile;
    return modelFile;
  }

  private deleteModelFile({ uri }: ModelFile): void {
    this.services.fileStorage.deleteFile(uri).catch(logCleanupFailure);
  }

  private runSession({ uri, omitsFurniture }: ModelFile): Promise<void> {
    const { scaleMode } = this.store.getState().placement;
    this.setStatus('running', { omitsFurniture, placement: createPlacement(scaleMode) });
    return this.runTask(() =>
      this.services.arSession.start(uri, {
        onFrame: (frame) => this.dispatch({ type: 'receiveFrame', frame }),
        onInterruption: () => this.setStatus('interrupted'),
        onError: (error) => this.handleFailure(error),
      }),
    );
  }

  private setStatus(status: ArStatus, changes: Partial<ArState> = {}): void {
    this.statusScope.abort();
    this.statusScope = new AbortController();
    if (this.store.getState().status === 'running') this.services.arSession.stop().catch(logCleanupFailure);
    this.store.setState({ ...changes, status });
  }

  /** Runs `task` within the current status. Its rejection is a failure unless the status has changed since. */
  private async runTask(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const { signal } = this.statusScope;
    try {
      await task(signal);
    } catch (error) {
      if (!signal.aborted) this.handleFailure(error);
    }
  }

  private handleFailure(error: unknown): void {
    console.warn('The AR session failed', error);
    this.setStatus(classifyFailure(error));
  }
}
