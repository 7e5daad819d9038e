import { TextInput } from 'react-native';

/** BottomSheetTextInput calls `currentlyFocusedInput` on blur, and react-native-web has only its former name. */
export function defineCurrentlyFocusedInput(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
