import { useWindowDimensions } from 'react-native';

import { getWindowLayout, type WindowLayout } from '../layout/windowLayout';

export function useWindowLayout(): WindowLayout {
  return getWindowLayout(useWindowDimensions());
}
