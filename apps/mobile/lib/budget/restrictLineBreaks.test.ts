import { restrictLineBreaks } from './restrictLineBreaks';

it('keeps each product, and each number with its unit, on one line', () => {
  const equation = restrictLineBreaks('(4.00 × 2.70 − 0.90 × 2.10) × 2 sides ÷ 10 m²/L × 2 coats = 3.56 L');

  expect(equation.split(' ').map((segment) => segment.replaceAll('\u00a0', ' '))).toEqual([
    '(4.00 × 2.70',
    '− 0.90 × 2.10) × 2 sides',
    '÷ 10 m²/L × 2 coats',
    '= 3.56 L',
  ]);
});
