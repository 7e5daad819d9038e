import { getControlInsets, type OptionsKind } from './toolOptionsLayout';
import { getWindowLayout, type Size } from './windowLayout';

const LANDSCAPE_PHONE = { width: 844, height: 390 };

function getInsets(
  windowSize: Size,
  optionsKind: OptionsKind | undefined,
  controlsHeight: number,
  isKeyboardVisible = false,
) {
  return getControlInsets(getWindowLayout(windowSize), {
    optionsKind,
    controlsHeight,
    hasSheet: false,
    isKeyboardVisible,
  });
}

describe('on a phone in landscape', () => {
  it('one row of options does not shrink the plan', () => {
    expect(getInsets(LANDSCAPE_PHONE, 'row', 62)).toEqual({ right: 0, bottom: 0 });
  });

  it('above the keyboard, one row of options is beside the plan', () => {
    expect(getInsets(LANDSCAPE_PHONE, 'row', 62, true)).toEqual({ right: 368, bottom: 0 });
  });

  it('pictures leave the plan the whole height, beside two columns of tiles', () => {
    expect(getInsets(LANDSCAPE_PHONE, 'pictures', 257)).toEqual({ right: 208, bottom: 0 });
  });

  it('a tool without options leaves the plan the whole canvas', () => {
    expect(getInsets(LANDSCAPE_PHONE, undefined, 52)).toEqual({ right: 0, bottom: 0 });
  });
});

it.each([
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
])('pictures are below the plan in a window of $width × $height', (windowSize) => {
  expect(getInsets(windowSize, 'pictures', 160)).toEqual({ right: 0, bottom: 160 });
});
