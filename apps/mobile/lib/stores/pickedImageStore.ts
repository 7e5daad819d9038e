import { create } from 'zustand';

import type { PickedImage } from '../services/imagePicker';

/** Carries a picture to the screen that recognizes it, because it is too large for a route parameter. */
export const usePickedImageStore = create<{ image: PickedImage | null }>()(() => ({ image: null }));

export function setPickedImage(image: PickedImage): void {
  usePickedImageStore.setState({ image });
}
