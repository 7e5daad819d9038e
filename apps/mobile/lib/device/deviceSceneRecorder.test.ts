import { fakeDisk, resetFakeDisk } from '@test/fakes/expoFileSystem';
import { GLView } from 'expo-gl';

import { videoEncoderModule } from '@/modules/video-encoder';

import { StorageFullError } from '../services/storageFullError';
import { deviceSceneRecorder } from './deviceSceneRecorder';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expoFileSystem'));
jest.mock('expo-gl', () => ({
  GLView: { takeSnapshotAsync: jest.fn(async () => ({ localUri: 'file:///frame.jpeg' })) },
}));
jest.mock('@/modules/video-encoder', () => ({
  videoEncoderModule: { encodeVideo: jest.fn(), cancelEncoding: jest.fn(), getProgress: async () => 0.5 },
}));

const FRAME = { context: {}, framebuffer: { id: 7 }, width: 1080, height: 1920 };
const FRAME_URI = 'file:///frame.jpeg';

/** Starts an encoding that has written part of its file and settles through `nativeCall`. */
function startEncoding(options = {}) {
  const nativeCall = {};
  videoEncoderModule.encodeVideo.mockImplementation((_frameUris, _framesPerSecond, outputUri) => {
    fakeDisk.files.set(outputUri, Buffer.from('video'));
    return new Promise((resolve, reject) => Object.assign(nativeCall, { resolve, reject }));
  });
  videoEncoderModule.cancelEncoding.mockImplementation(() => nativeCall.reject(new Error('canceled')));
  return { result: deviceSceneRecorder.encodeVideo([FRAME_URI], 25, options), nativeCall };
}

beforeEach(resetFakeDisk);

describe('captureFrame', () => {
  it('takes a snapshot of the whole off-screen framebuffer', async () => {
    fakeDisk.files.set(FRAME_URI, Buffer.from('image'));
    await deviceSceneRecorder.captureFrame(FRAME);

    expect(GLView.takeSnapshotAsync.mock.lastCall[1]).toMatchObject({
      framebuffer: FRAME.framebuffer,
      rect: { x: 0, y: 0, width: 1080, height: 1920 },
    });
  });

  it('deletes the partial file of a failed snapshot', async () => {
    GLView.takeSnapshotAsync.mockImplementationOnce(async () => {
      fakeDisk.files.set(`${fakeDisk.cacheUri}/GLView/frame.jpeg`, Buffer.from('partial'));
      throw new Error('write failed');
    });

    await expect(deviceSceneRecorder.captureFrame(FRAME)).rejects.toThrow('write failed');
    expect(fakeDisk.files.size).toBe(0);
  });

  it('rejects when the snapshot wrote no file', async () => {
    await expect(deviceSceneRecorder.captureFrame(FRAME)).rejects.toThrow('wrote no file');
  });
});

describe('encodeVideo', () => {
  it('resolves to the MP4 file that the native module wrote', async () => {
    const { result, nativeCall } = startEncoding();
    nativeCall.resolve();

    expect(videoEncoderModule.encodeVideo).toHaveBeenLastCalledWith([FRAME_URI], 25, await result);
  });

  it('reports the progress of the native module', async () => {
    const onProgress = jest.fn(() => nativeCall.resolve());
    const { result, nativeCall } = startEncoding({ onProgress });
    await result;

    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  it('cancels the native module on abort and deletes the partial file', async () => {
    const controller = new AbortController();
    const { result } = startEncoding({ signal: controller.signal });
    controller.abort();

    await expect(result).rejects.toThrow('canceled');
    expect(fakeDisk.files.size).toBe(0);
  });

  it('rejects with StorageFullError when the encoder fails on a full disk', async () => {
    const { result, nativeCall } = startEncoding();
    fakeDisk.capacityBytes = 0;
    nativeCall.reject(new Error('write failed'));

    await expect(result).rejects.toThrow(StorageFullError);
  });
});
