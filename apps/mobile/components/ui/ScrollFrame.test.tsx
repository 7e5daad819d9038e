import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import { ScrollFrame } from './ScrollFrame';

const VIEWPORT_HEIGHT = 400;

function renderFrame({ contentHeight }) {
  render(<ScrollFrame>{(scrollProps) => <ScrollView testID="content" {...scrollProps} />}</ScrollFrame>);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(screen.getByTestId('content'), 'contentSizeChange', 360, contentHeight);
}

function hasShadow() {
  return screen.UNSAFE_queryByType(LinearGradient) !== null;
}

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

it('shows a shadow while content is hidden below the viewport', () => {
  renderFrame({ contentHeight: 2 * VIEWPORT_HEIGHT });

  expect(hasShadow()).toBe(true);
});

it('shows no shadow when only padding is hidden', () => {
  renderFrame({ contentHeight: VIEWPORT_HEIGHT + 10 });

  expect(hasShadow()).toBe(false);
});

it('removes the shadow at the end of the content', () => {
  renderFrame({ contentHeight: 2 * VIEWPORT_HEIGHT });
  fireEvent.scroll(screen.getByTestId('content'), { nativeEvent: { contentOffset: { y: VIEWPORT_HEIGHT } } });

  expect(hasShadow()).toBe(false);
});

it('removes the shadow while the keyboard is visible', () => {
  renderFrame({ contentHeight: 2 * VIEWPORT_HEIGHT });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(hasShadow()).toBe(false);
});
