import { completeStage } from '@test/plan-pictures/stageInputs';

import { createGrayImage } from './grayImage';

describe('createGrayImage', () => {
  it.each([
    { name: 'black', pixel: [0, 0, 0, 255], luminance: 0 },
    { name: 'red', pixel: [255, 0, 0, 255], luminance: 76 },
    { name: 'transparent', pixel: [0, 0, 0, 0], luminance: 255 },
  ])('gives a $name pixel the luminance $luminance', ({ pixel, luminance }) => {
    const gray = completeStage(createGrayImage({ width: 1, height: 1, data: new Uint8Array(pixel) }));
    expect(gray.data[0]).toBe(luminance);
  });

  it('reduces a large picture to the working size', () => {
    const gray = completeStage(
      createGrayImage({ width: 1600, height: 1600, data: new Uint8Array(4 * 1600 ** 2) }),
    );
    expect([gray.width, gray.height]).toEqual([800, 800]);
  });
});
