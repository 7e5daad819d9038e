import { getWindowLayout } from './windowLayout';

it.each([
  ['an upright phone', 'narrow', 390, 844],
  ['half of an upright phone', 'narrow', 412, 400],
  ['half of a tablet', 'narrow', 585, 820],
  ['a phone in landscape', 'short', 844, 390],
  ['a small phone in landscape', 'short', 640, 360],
  ['an upright tablet', 'tablet', 820, 1180],
  ['a tablet in landscape', 'tablet', 1180, 820],
])('classifies the window of %s as %s', (_description, expectedClass, width, height) => {
  expect(getWindowLayout({ width, height }).windowClass).toBe(expectedClass);
});
