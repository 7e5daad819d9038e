import { getPrimitiveBounds } from '@atrio/drawing';
import { getBoundsCenter } from '@atrio/engine';
import { buildRectangleProject } from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { parallelWallTool } from './parallelWallTool';

function createDriver(options = {}) {
  return new ToolDriver(parallelWallTool, buildRectangleProject(), {
    options: { ...parallelWallTool.defaultOptions, ...options },
  });
}

describe('parallelWallTool', () => {
  it('selects the tapped wall', () => {
    expect(createDriver().tapPoint([2, 0.2]).selection).toEqual({ kind: 'wall', id: 'wall-0' });
  });

  it.each([
    ['inside a facade', { distance: 2 }, 2],
    ['outside a facade when flipped', { distance: 2, isFlipped: true }, -2],
    ['one thickness farther for a clear distance', { distance: 2, isClearDistance: true }, 2.2],
  ])('previews the copy %s', (_name, options, expectedY) => {
    const { primitives } = createDriver(options).tapPoint([2, 0]).feedback.preview;
    const copyBounds = getPrimitiveBounds(primitives.filter(({ layer }) => layer === 'walls'));

    expect(getBoundsCenter(copyBounds)[1]).toBeCloseTo(expectedY);
  });

  it('adds the copy where a drag ends', () => {
    const driver = createDriver().tapPoint([2, 0]).dragPointer([2, 1], [2.4, 1.52]);

    expect(driver.project.walls.at(-1)).toMatchObject({ x1: 0, y1: 1.5, x2: 4, y2: 1.5 });
  });

  it('selects nothing after a cancel during the first press', () => {
    expect(createDriver().pressPointer([2, 0]).cancelGesture().selection).toBeNull();
  });

  it('adds nothing after a cancel during a drag', () => {
    const driver = createDriver().tapPoint([2, 0]).pressPointer([2, 1]).movePointer([2, 2]).cancelGesture();

    expect(driver).toMatchObject({ editCount: 0, state: null });
  });
});
