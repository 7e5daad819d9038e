import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PHONE = { width: 390, height: 844 };
export const LANDSCAPE_PHONE = { width: 844, height: 390 };
export const LANDSCAPE_TABLET = { width: 1180, height: 820 };

/** Every test starts in a window of the size of `PHONE`. */
export function resizeWindow(size: { width: number; height: number }) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...size } }));
}
