import { appendNameSuffix, createNameAllocator, parseProjectName } from './projectNames';

describe('parseProjectName', () => {
  it('removes surplus whitespace', () => {
    expect(parseProjectName('  Lake \n house ')).toBe('Lake house');
  });

  it.each(['', '   ', 'a'.repeat(61)])('rejects %j', (text) => {
    expect(parseProjectName(text)).toBeNull();
  });
});

describe('appendNameSuffix', () => {
  it('shortens a name of the maximum length', () => {
    expect(appendNameSuffix('a'.repeat(60), ' (copy)')).toBe(`${'a'.repeat(53)} (copy)`);
  });

  it('does not split a surrogate pair', () => {
    expect(appendNameSuffix('🏠'.repeat(30), ' (copy)')).toBe(`${'🏠'.repeat(26)} (copy)`);
  });
});

describe('createNameAllocator', () => {
  it.each([
    ['Loft', ['Studio'], 'Loft'],
    ['Loft', ['Loft'], 'Loft (2)'],
    ['Loft', ['Loft', 'Loft (2)'], 'Loft (3)'],
    ['Loft (2)', ['Loft (2)'], 'Loft (3)'],
    ['Loft (2024)', ['Loft (2024)'], 'Loft (2024) (2)'],
    ['a'.repeat(60), ['a'.repeat(60)], `${'a'.repeat(56)} (2)`],
  ])('allocates %j beside %j as %j', (name, initialNames, expected) => {
    expect(createNameAllocator(initialNames)(name)).toBe(expected);
  });
});
