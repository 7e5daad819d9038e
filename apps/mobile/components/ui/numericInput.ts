import { Platform, type KeyboardTypeOptions, type TextInputProps } from 'react-native';

import { fontFamilies } from '@/constants/typography';

const IS_IOS = Platform.OS === 'ios';

export const KEYBOARD_TYPES = {
  unsigned: 'decimal-pad',
  signed: IS_IOS ? 'numbers-and-punctuation' : 'numeric',
  // Android's number pads lack the quotes, slash and space of 12' 6 1/2". This type adds a row of digits.
  imperial: IS_IOS ? 'numbers-and-punctuation' : 'visible-password',
} satisfies Record<string, KeyboardTypeOptions>;

export const NUMERIC_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  selectTextOnFocus: true,
  style: { fontFamily: fontFamilies.semibold, fontVariant: ['tabular-nums'] },
} satisfies TextInputProps;
