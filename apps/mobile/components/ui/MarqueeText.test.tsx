import { act, render, screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';

import { themes } from '@/constants/theme';

import { MarqueeText } from './MarqueeText';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const CONTAINER_WIDTH = 100;

function renderLabel({ textWidth, isFocused = true }) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  render(<MarqueeText backgroundColor="primary">Garden house</MarqueeText>);
  const { onLayout, onContentSizeChange } = screen.UNSAFE_getByType(ScrollView).props;
  act(() => {
    onLayout({ nativeEvent: { layout: { width: CONTAINER_WIDTH } } });
    onContentSizeChange(textWidth);
  });
}

function getFadeColors() {
  return screen.UNSAFE_queryAllByType(LinearGradient).map(({ props }) => props.colors[0]);
}

function isAnimated() {
  return screen.UNSAFE_queryAllByType(Animated.View).some(({ props }) => props.style?.animationName);
}

it('does not fade a text that fits', () => {
  renderLabel({ textWidth: CONTAINER_WIDTH });

  expect(getFadeColors()).toEqual([]);
});

it('fades both ends of an overflowing text into backgroundColor', () => {
  renderLabel({ textWidth: 2 * CONTAINER_WIDTH });

  const { primary } = themes.light.colors;
  expect(getFadeColors()).toEqual([primary, primary]);
});

it('animates an overflowing text', () => {
  renderLabel({ textWidth: 2 * CONTAINER_WIDTH });

  expect(isAnimated()).toBe(true);
});

it('does not animate on a covered screen', () => {
  renderLabel({ textWidth: 2 * CONTAINER_WIDTH, isFocused: false });

  expect(isAnimated()).toBe(false);
});
