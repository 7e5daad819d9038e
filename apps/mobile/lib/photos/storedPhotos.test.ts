import { loadPhotoBytes } from './storedPhotos';

const PHOTO = { imageId: 'photo', width: 1, height: 1 };

function loadStoredBytes(base64: string | null): Promise<ArrayBuffer | null> {
  return loadPhotoBytes({ loadImage: async (id) => (base64 ? { id, base64 } : null) }, PHOTO);
}

test('a stored photo is read as the bytes of its JPEG file', async () => {
  expect([...new Uint8Array(await loadStoredBytes('/9j/4A=='))]).toEqual([0xff, 0xd8, 0xff, 0xe0]);
});

test.each([
  ['is missing', null],
  ['is not a JPEG', 'UGxhbg=='],
  ['is truncated base64', '/9j/4'],
])('a photo whose image %s has no bytes', async (_, base64) => {
  expect(await loadStoredBytes(base64)).toBeNull();
});
