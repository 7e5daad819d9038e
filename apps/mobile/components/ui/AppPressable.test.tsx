import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppPressable } from './AppPressable';
import { DoubleTapGuard } from './DoubleTapGuard';

function renderControls(isRepeatable = false) {
  const onPress = jest.fn();
  render(
    <>
      {['First', 'Second'].map((label) => (
        <AppPressable
          key={label}
          aria-label={label}
          isRepeatable={isRepeatable}
          onPress={() => onPress(label)}
        />
      ))}
      <DoubleTapGuard />
    </>,
  );
  return onPress;
}

function tapControl(label: string, pageX: number) {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX, pageY: 100 } });
}

function runTimers() {
  act(() => jest.runOnlyPendingTimers());
}

describe('AppPressable', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(runTimers);

  it.each(['First', 'Second'])('ignores the second tap of a double tap that hits the %s control', (label) => {
    const onPress = renderControls();
    tapControl('First', 100);
    tapControl(label, 110);

    expect(onPress.mock.calls).toEqual([['First']]);
  });

  it('accepts an immediate tap at another position', () => {
    const onPress = renderControls();
    tapControl('First', 100);
    tapControl('Second', 144);

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('accepts a tap at the same position after the timeout', () => {
    const onPress = renderControls();
    tapControl('First', 100);
    runTimers();
    tapControl('First', 100);

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('accepts both taps of a double tap if it is repeatable', () => {
    const onPress = renderControls(true);
    tapControl('First', 100);
    tapControl('First', 100);

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
