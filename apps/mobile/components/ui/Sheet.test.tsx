import { advanceTime, renderApp } from '@test/renderApp';
import { LANDSCAPE_PHONE, LANDSCAPE_TABLET, PHONE, resizeWindow } from '@test/resizeWindow';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Text } from 'react-native';

import { useContentWidth } from '@/lib/hooks/useContentWidth';

import { NumberField } from './NumberField';
import { Sheet, SheetHostContext } from './Sheet';

function ContentWidth() {
  return <Text testID="content-width">{useContentWidth()}</Text>;
}

async function renderSheet() {
  const callbacks = { onInsetsChange: jest.fn(), onCommit: jest.fn() };
  const RoofSheet = () => (
    <SheetHostContext value={{ onInsetsChange: callbacks.onInsetsChange }}>
      <Sheet title="Roof" isModal={false} onClose={() => {}}>
        <NumberField label="Pitch" value={30} onCommit={callbacks.onCommit} />
        <ContentWidth />
      </Sheet>
    </SheetHostContext>
  );
  await renderApp({ routes: { index: RoofSheet } });
  fireEvent(screen.getByTestId('sheet'), 'layout', { nativeEvent: { layout: { height: 200 } } });
  return callbacks;
}

function hideKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
}

function rotateWindow() {
  resizeWindow(LANDSCAPE_PHONE);
}

it.each([
  [PHONE, { right: 0, bottom: 200 }],
  [LANDSCAPE_PHONE, { right: 360, bottom: 0 }],
  [LANDSCAPE_TABLET, { right: 372, bottom: 0 }],
])('in a window of %j reports that it covers %j', async (windowSize, expectedInsets) => {
  const { onInsetsChange } = await renderSheet();
  resizeWindow(windowSize);

  expect(onInsetsChange).toHaveBeenLastCalledWith(expectedInsets);
});

it('gives its content the width of the side panel', async () => {
  await renderSheet();
  resizeWindow(LANDSCAPE_TABLET);

  expect(screen.getByTestId('content-width')).toHaveTextContent('360');
});

it.each([
  ['keeps the keyboard', [rotateWindow]],
  ['hides the keyboard first', [hideKeyboard, rotateWindow]],
  ['hides the keyboard afterwards', [rotateWindow, hideKeyboard]],
])('keeps typed text uncommitted through a rotation that %s', async (_description, emitters) => {
  const { onCommit } = await renderSheet();
  fireEvent.changeText(screen.getByLabelText('Pitch'), '4');
  for (const emitEvent of emitters) emitEvent();
  await advanceTime(1000);

  expect(screen.getByLabelText('Pitch')).toHaveDisplayValue('4');
  expect(onCommit).not.toHaveBeenCalled();
});
