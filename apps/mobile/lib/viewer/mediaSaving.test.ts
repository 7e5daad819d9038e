import { createFakeServices } from '@test/fakes/fakeServices';
import { createFakeRenderer } from '@test/fakes/fakeWebGl';

import { StorageFullError } from '../services/storageFullError';
import { moveToLibrary, saveVideo } from './mediaSaving';

const FRAME_COUNT = 3;

/** Saves a short video, and calls `onFirstFrame` after its first frame was captured. */
function saveTestVideo(services, { onFirstFrame = () => {}, signal = undefined } = {}) {
  const frame = { context: createFakeRenderer().renderer.getContext(), framebuffer: {}, width: 2, height: 2 };
  async function* renderFrames() {
    yield frame;
    onFirstFrame();
    yield* Array(FRAME_COUNT - 1).fill(frame);
  }
  return saveVideo(services, renderFrames(), FRAME_COUNT, { signal });
}

describe('saveVideo', () => {
  it('saves the encoded video to the photo library', async () => {
    const services = createFakeServices();
    await saveTestVideo(services);

    expect(services.photoLibrary.saveFile.mock.calls).toEqual([[expect.stringContaining('video')]]);
  });

  it('deletes its temporary files after saving', async () => {
    const services = createFakeServices();
    await saveTestVideo(services);

    expect(services.fileStorage.files.size).toBe(0);
  });

  it('rejects before the first frame when the frames would not fit', async () => {
    const services = createFakeServices();
    jest.spyOn(services.fileStorage, 'getAvailableBytes').mockReturnValue(100);
    const onFirstFrame = jest.fn();

    await expect(saveTestVideo(services, { onFirstFrame })).rejects.toThrow(StorageFullError);
    expect(onFirstFrame).not.toHaveBeenCalled();
  });

  it('leaves no file when the disk fills between frames', async () => {
    const services = createFakeServices();
    const onFirstFrame = () => (services.deviceState.isStorageFull = true);

    await expect(saveTestVideo(services, { onFirstFrame })).rejects.toThrow(StorageFullError);
    expect(services.fileStorage.files.size).toBe(0);
  });

  it('saves nothing and leaves no file when it is canceled', async () => {
    const services = createFakeServices();
    const controller = new AbortController();

    await expect(
      saveTestVideo(services, { onFirstFrame: () => controller.abort(), signal: controller.signal }),
    ).rejects.toThrow();
    expect(services.photoLibrary.saveFile).not.toHaveBeenCalled();
    expect(services.fileStorage.files.size).toBe(0);
  });
});

describe('moveToLibrary', () => {
  it('deletes the temporary file when the library has no space', async () => {
    const services = createFakeServices();
    const uri = await services.viewCapture.captureView();
    services.deviceState.isStorageFull = true;

    await expect(moveToLibrary(services, uri)).rejects.toThrow(StorageFullError);
    expect(services.fileStorage.files.size).toBe(0);
  });
});
