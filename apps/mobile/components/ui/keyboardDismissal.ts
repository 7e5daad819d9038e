import { Dimensions, Keyboard } from 'react-native';

/** The events of one rotation arrive in any order within this time. */
const ROTATION_EVENT_DELAY_MS = 250;

/**
 * Calls `onDismiss` when the keyboard hides, unless the system hid it to rotate the window.
 * Returns the function that unsubscribes.
 */
export function subscribeToKeyboardDismissal(onDismiss: () => void): () => void {
  let widthWithKeyboard = Dimensions.get('window').width;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', () => {
      clearTimeout(timer);
      widthWithKeyboard = Dimensions.get('window').width;
    }),
    Keyboard.addListener('keyboardDidHide', () => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        if (Dimensions.get('window').width === widthWithKeyboard) onDismiss();
      }, ROTATION_EVENT_DELAY_MS);
    }),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
