import { createFileName } from './fileName';

describe('createFileName', () => {
  it.each([
    ['Baño de José', 'Baño de José.json'],
    ['Flat 2/3: "final"', 'Flat 2 3 final.json'],
    ['../../secret', 'secret.json'],
    ['Two\nlines', 'Two lines.json'],
    ['100% #1', '100 1.json'],
    ['...', 'Atrio.json'],
    ['Con', 'Atrio Con.json'],
  ])('turns %j into %j', (title, expected) => {
    expect(createFileName(title, 'json')).toBe(expected);
  });

  it('truncates a name of more than 255 bytes between two characters', () => {
    expect(createFileName('🏠'.repeat(90), 'json')).toBe(`${'🏠'.repeat(62)}.json`);
  });
});
