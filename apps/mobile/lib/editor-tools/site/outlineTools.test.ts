import { buildRectangleOutline, OUTLINES, SELF_CROSSING_OUTLINE } from '@test/builders/outlines';
import { buildEmptyProject } from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { roofTool } from './roofTool';
import { terrainTool } from './terrainTool';

describe.each([
  {
    kind: 'roof',
    tool: roofTool,
    options: { type: 'hip', mode: 'draw' },
    getOutline: ({ roofs }) => roofs[0].outline,
  },
  {
    kind: 'terrainFeature',
    tool: terrainTool,
    options: { kind: 'mound' },
    getOutline: ({ terrainFeatures }) => terrainFeatures[0].polygon,
  },
  { kind: 'plot', tool: terrainTool, options: { kind: 'plot' }, getOutline: ({ plots }) => plots[0].polygon },
])('drawing the outline of a $kind', ({ kind, tool, options, getOutline }) => {
  function tapCorners(corners = []) {
    return corners.reduce(
      (driver, corner) => driver.tapPoint(corner),
      new ToolDriver(tool, buildEmptyProject(), { options }),
    );
  }

  it('adds a rectangle with a drag', () => {
    expect(getOutline(tapCorners().dragPointer([6, 4], [1, 1]).project)).toEqual(
      buildRectangleOutline(1, 1, 6, 4),
    );
  });

  it('closes at a tap on the first corner', () => {
    expect(getOutline(tapCorners([...OUTLINES.L, OUTLINES.L[0]]).project)).toEqual(OUTLINES.L);
  });

  it('closes with Done and selects the result', () => {
    expect(tapCorners(OUTLINES.L).pressDone()).toMatchObject({ editCount: 1, selection: { kind } });
  });

  it('previews a crossing outline as invalid', () => {
    expect(tapCorners(SELF_CROSSING_OUTLINE).feedback.preview.isInvalid).toBe(true);
  });

  it('rejects a crossing outline', () => {
    expect(tapCorners(SELF_CROSSING_OUTLINE).pressDone()).toMatchObject({
      editCount: 0,
      lastError: { code: 'selfIntersectingOutline' },
    });
  });

  describe.each([0, 2, 4])('with %i corners', (cornerCount) => {
    it.each([
      ['press', (driver) => driver.pressPointer([8, 8])],
      ['drag', (driver) => driver.pressPointer([8, 8]).movePointer([3, 9])],
    ])('restores its state when a %s is canceled', (_, startGesture) => {
      const driver = tapCorners(OUTLINES.rectangle.slice(0, cornerCount));
      const expectedState = driver.state;

      expect(startGesture(driver).cancelGesture()).toMatchObject({ editCount: 0, state: expectedState });
    });
  });
});
