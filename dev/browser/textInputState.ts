import { TextInput } from 'react-native';

/** react-native-web lacks `currentlyFocusedInput`. As on a phone, it must already be set during `onFocus`. */
export function defineCurrentlyFocusedInput(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
}
