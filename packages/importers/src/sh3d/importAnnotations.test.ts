import { findDetachedEnds, MAX_NOTE_COUNT, MAX_NOTE_LENGTH } from '@atrio/engine';
import {
  buildDimensionLine,
  buildHomeWalls,
  buildLabel,
  importHomeElements,
} from '@test/builders/sweetHomes';

describe('labels', () => {
  it('become notes with their line breaks', () => {
    expect(importHomeElements(buildLabel('Boiler &lt;here&gt;\nBaño')).project.notes).toMatchObject([
      { position: [1.2, -1], text: 'Boiler <here>\nBaño' },
    ]);
  });

  it('are shortened to the length limit', () => {
    expect(importHomeElements(buildLabel('a'.repeat(MAX_NOTE_LENGTH + 1)))).toMatchObject({
      project: { notes: [{ text: 'a'.repeat(MAX_NOTE_LENGTH) }] },
      adjustedItems: [{ reason: 'textShortened' }],
    });
  });

  it('are skipped beyond the count limit', () => {
    expect(importHomeElements(buildLabel('Socket').repeat(MAX_NOTE_COUNT + 1)).skippedItems).toMatchObject([
      { reason: 'tooManyAnnotations' },
    ]);
  });
});

describe('dimension lines', () => {
  function importDimension(...args: Parameters<typeof buildDimensionLine>) {
    return importHomeElements(buildHomeWalls(400, 300), buildDimensionLine(...args)).project.dimensions[0];
  }

  it('keep the side of their offset', () => {
    expect(importDimension([10, 290], [390, 290], -40).offset).toBe(0.4);
  });

  it('follow the faces that they narrowly miss', () => {
    const { project } = importHomeElements(
      buildHomeWalls(400, 300),
      buildDimensionLine([12, 100], [388, 100]),
    );
    expect(findDetachedEnds(project, project.dimensions[0])).toEqual([]);
  });

  it('keep the figure that their author saw', () => {
    expect(importDimension([12, 100], [388, 100])).toMatchObject({ start: [0.12, -1], end: [3.88, -1] });
  });
});
