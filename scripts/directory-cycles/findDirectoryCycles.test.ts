import { findDirectoryCycles } from './findDirectoryCycles';

describe('findDirectoryCycles', () => {
  it('reports two directories that import each other through different files', () => {
    const imports = [
      { source: 'src/walls/a.ts', target: 'src/rooms/b.ts' },
      { source: 'src/rooms/c.ts', target: 'src/walls/d.ts' },
    ];
    expect(findDirectoryCycles(imports)).toEqual([imports]);
  });

  it('reports a cycle through a third directory', () => {
    const imports = [
      { source: 'walls/a.ts', target: 'rooms/a.ts' },
      { source: 'rooms/a.ts', target: 'roofs/a.ts' },
      { source: 'roofs/a.ts', target: 'walls/b.ts' },
    ];
    expect(findDirectoryCycles(imports)).toEqual([imports]);
  });

  it('counts a subdirectory as part of its parent', () => {
    const imports = [
      { source: 'editor/top-bar/a.ts', target: 'review/a.ts' },
      { source: 'review/b.ts', target: 'editor/rendering/a.ts' },
    ];
    expect(findDirectoryCycles(imports)).toEqual([imports]);
  });

  it('accepts imports between a directory and its own subdirectory', () => {
    const imports = [
      { source: 'review/a.ts', target: 'review/checks/a.ts' },
      { source: 'review/checks/a.ts', target: 'review/b.ts' },
    ];
    expect(findDirectoryCycles(imports)).toEqual([]);
  });
});
