import { findOpeningStyle, openingStyles, resolveOpeningStyle } from './openingStyles';

it.each(['door', 'window'])('has at least 10 %s styles', (kind) => {
  expect(openingStyles.filter((style) => style.kind === kind).length).toBeGreaterThanOrEqual(10);
});

it('finds every style by its id', () => {
  expect(openingStyles.map((style) => findOpeningStyle(style.id))).toEqual(openingStyles);
});

it('has default sizes that fit under a 2.5 m ceiling', () => {
  expect(openingStyles.filter(({ defaultSize }) => defaultSize.sill + defaultSize.height > 2.5)).toEqual([]);
});

it.each([
  { kind: 'door', styleId: '__proto__', expectedId: 'door-hinged' },
  { kind: 'window', styleId: 'door-garage', expectedId: 'window-casement' },
])('draws a $kind with styleId $styleId as $expectedId', ({ expectedId, ...opening }) => {
  expect(resolveOpeningStyle(opening).id).toBe(expectedId);
});
