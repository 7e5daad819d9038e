import { StyleSheet } from 'react-native';

export const overlayStyles = StyleSheet.create({
  /** Centers its content on the camera's axis, and takes no touches. */
  centered: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
