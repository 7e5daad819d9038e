import { getControlInsets, type OptionsKind } from './toolOptionsLayout';
import { getWindowLayout, type Size } from './windowLayout';

const LANDSCAPE_PHONE = { width: 844, height: 390 };

function getInsets(windowSize: Size, optionsKind: OptionsKind | undefined, controlsHeight: number) {
  return getControlInsets(getWindowLayout(windowSize), {
    optionsKind,
    controlsHeight,
    hasSheet: false,
    isKeyboardVisible: false,
  });
}

describe('on a phone in landscape', () => {
  it('one row of options does not shrink the plan', () => {
    expect(getInsets(LANDSCAPE_PHONE, 'row', 62)).toEqual({ right: 0, bottom: 0 });
  });

  it.each([
    { isKeyboardVisible: false, expectedInset: 52 },
    { isKeyboardVisible: true, expectedInset: 0 },
  ])(
    'beside a sheet, the bottom inset is $expectedInset if isKeyboardVisible is $isKeyboardVisible',
    ({ isKeyboardVisible, expectedInset }) => {
      const conditions = { optionsKind: undefined, controlsHeight: 52, hasSheet: true, isKeyboardVisible };

      expect(getControlInsets(getWindowLayout(LANDSCAPE_PHONE), conditions).bottom).toBe(expectedInset);
    },
  );

  it('pictures are beside the plan, in two columns', () => {
    expect(getInsets(LANDSCAPE_PHONE, 'pictures', 257)).toEqual({ right: 208, bottom: 12 });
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
