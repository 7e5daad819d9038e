import { formatFigure } from './chain';

it.each([
  [2.6, 'metric', 'en', '2.60'],
  [0.075, 'metric', 'es', '0,075'],
  [0.9144, 'imperial', 'en', `3'-0"`],
  [1.1176, 'imperial', 'en', `3'-8"`],
  [0.2032, 'imperial', 'en', '8"'],
])('formats %d m as a %s figure in %s: %s', (meters, unitSystem, language, expectedText) => {
  expect(formatFigure(meters, { unitSystem, language })).toBe(expectedText);
});
