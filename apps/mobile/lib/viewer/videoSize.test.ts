import { getVideoSize } from './videoSize';

it.each([
  [390, 844, { width: 1080, height: 1920 }],
  [844, 390, { width: 1920, height: 1080 }],
  [820, 1180, { width: 1080, height: 1554 }],
  [1180, 820, { width: 1554, height: 1080 }],
])('gives a view of %d × %d a video of %j', (width, height, expectedSize) => {
  expect(getVideoSize({ width: 1080, height: 1920 }, width / height)).toEqual(expectedSize);
});
