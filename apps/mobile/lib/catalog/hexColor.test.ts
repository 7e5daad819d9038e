import { parseHexColor } from './hexColor';

test.each([
  ['#3a5f7d', '#3A5F7D'],
  [' 3A5F7D ', '#3A5F7D'],
  ['fa0', '#FFAA00'],
])('parseHexColor reads "%s" as %s', (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

test.each(['', '#12345', '#GGGGGG', 'red', '#3A5F7D80'])('parseHexColor rejects "%s"', (text) => {
  expect(parseHexColor(text)).toBeNull();
});
