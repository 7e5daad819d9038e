import { advanceTime, renderApp } from '@test/renderApp';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/lib/hooks/useKeyboardHeight';
import { i18n } from '@/lib/i18n/i18n';
import { showToast } from '@/lib/stores/toastStore';

import { FormScrollView } from './FormScrollView';
import { NumberField } from './NumberField';
import { Sheet } from './Sheet';

const KEYBOARD_HEIGHT = 300;
const INSETS = { top: 0, right: 0, bottom: 48, left: 0 };

function showKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: KEYBOARD_HEIGHT } }));
}

function hideKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
}

function createMeasuredView({ top, height }) {
  return { measureInWindow: (onMeasure) => onMeasure(0, top, 390, height) };
}

afterEach(() => {
  hideKeyboard();
  Platform.OS = 'ios';
});

it.each([
  ['ios', KEYBOARD_HEIGHT],
  ['android', KEYBOARD_HEIGHT + INSETS.bottom],
])('measures the keyboard from the bottom of the screen on %s', (platform, expectedHeight) => {
  Platform.OS = platform;
  const { result } = renderHook(useKeyboardHeight, {
    wrapper: ({ children }) => <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>,
  });
  showKeyboard();

  expect(result.current).toBe(expectedHeight);
});

it('scrolls to the focused field when the form has shrunk before the keyboard is visible', async () => {
  await renderApp({ routes: { index: () => <FormScrollView /> } });
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.getNativeScrollRef = () => createMeasuredView({ top: 0, height: 400 });
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce(createMeasuredView({ top: 548, height: 44 }));
  showKeyboard();

  expect(scrollView.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 200 }));
});

it('displays a toast above the keyboard', async () => {
  await renderApp({ routes: {} });
  showKeyboard();
  act(() => showToast({ message: 'Saved' }));

  expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: KEYBOARD_HEIGHT + 8 });
});

it('displays a toast at the top of the screen while a sheet is open', async () => {
  const WallSheet = () => (
    <Sheet title="Wall" onClose={() => {}}>
      {null}
    </Sheet>
  );
  await renderApp({ routes: { index: WallSheet } });
  act(() => showToast({ message: 'Saved' }));

  expect(screen.getByTestId('toast-host')).toHaveStyle({ top: 4 });
});

it('commits typed text when the keyboard hides without a blur', async () => {
  const onCommit = jest.fn();
  await renderApp({ routes: { index: () => <NumberField label="Pitch" value={30} onCommit={onCommit} /> } });
  showKeyboard();
  fireEvent.changeText(screen.getByLabelText('Pitch'), '45');
  hideKeyboard();
  await advanceTime(1000);

  expect(onCommit).toHaveBeenCalledWith(45);
});

it("labels the button above an iOS number pad in the app's language", async () => {
  await renderApp({ routes: { index: () => <NumberField label="Pitch" value={30} onCommit={() => {}} /> } });
  await act(() => i18n.changeLanguage('es'));

  expect(screen.getByLabelText('Pitch')).toHaveProp('inputAccessoryViewButtonLabel', 'Listo');
});
