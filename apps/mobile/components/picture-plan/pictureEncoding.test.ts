import { Skia } from '@shopify/react-native-skia';

import { decodePhoto, encodePhoto } from '@/lib/photos/photoImages';
import { getFullQuad } from '@/lib/picture-plan/perspective';
import type { PickedImage } from '@/lib/services/imagePicker';

import { cropPicture } from './cropPicture';

const SIZE = { width: 64, height: 48 };

function createPlainImage(color: string): PickedImage {
  const surface = Skia.Surface.Make(SIZE.width, SIZE.height)!;
  surface.getCanvas().clear(Skia.Color(color));
  return { ...SIZE, base64: surface.makeImageSnapshot().encodeToBase64() };
}

it('measures the mean color of a photo', async () => {
  expect((await encodePhoto(createPlainImage('#3a5f7d'))).color).toBe('#3a5f7d');
});

it('encodes a crop at the size of its quad', async () => {
  const cropSize = { width: 32, height: 24 };

  const { base64 } = await cropPicture(createPlainImage('#ffffff'), getFullQuad(cropSize), {});

  expect(decodePhoto(base64)).toMatchObject(cropSize);
});
