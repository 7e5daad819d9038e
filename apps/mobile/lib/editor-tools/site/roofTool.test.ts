import {
  buildEmptyProject,
  buildGardenHouse,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { buildWingedHouse } from '@test/builders/sites';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { roofTool } from './roofTool';

describe('roofTool in cover mode', () => {
  it('covers the floor with the chosen type in one edit', () => {
    const options = { type: 'mansard', mode: 'cover' };

    const driver = new ToolDriver(roofTool, buildRectangleProject(), { options }).tapPoint([2, 1]);

    expect(driver).toMatchObject({
      editCount: 1,
      project: { roofs: [{ type: 'mansard', followsWalls: true }] },
    });
  });

  it('roofs and displays the top floor from a floor that it covers', () => {
    const driver = new ToolDriver(roofTool, buildRectangleProject({ floorCount: 3 })).tapPoint([2, 1]);

    const floorId = driver.project.floors[2].id;
    expect(driver).toMatchObject({ project: { roofs: [{ floorId }] }, context: { floorId } });
  });

  it('roofs the tapped upper floor together with the wing', () => {
    const driver = new ToolDriver(roofTool, buildWingedHouse()).tapPoint([4, 4]);

    expect(driver.project.roofs).toMatchObject([{ floorId: UPPER_FLOOR_ID }, { floorId: GROUND_FLOOR_ID }]);
  });

  it('roofs only a tapped wing', () => {
    const driver = new ToolDriver(roofTool, buildWingedHouse()).tapPoint([10, 3]);

    expect(driver.project.roofs).toMatchObject([{ floorId: GROUND_FLOOR_ID }]);
  });

  it('selects the roof under a tap', () => {
    const driver = new ToolDriver(roofTool, buildGardenHouse()).tapPoint([2, 1]);

    expect(driver).toMatchObject({ editCount: 0, selection: { kind: 'roof', id: 'roof-0' } });
  });

  it('reports a floor without rooms', () => {
    expect(new ToolDriver(roofTool, buildEmptyProject()).tapPoint([2, 1]).lastError.code).toBe(
      'noUncoveredFootprint',
    );
  });

  it('draws a rectangular roof with a drag', () => {
    expect(
      new ToolDriver(roofTool, buildEmptyProject()).dragPointer([0, 0], [4, 3]).project.roofs,
    ).toHaveLength(1);
  });

  it('adds nothing when a press is canceled', () => {
    const driver = new ToolDriver(roofTool, buildRectangleProject()).pressPointer([2, 1]).cancelGesture();

    expect(driver).toMatchObject({ editCount: 0, state: roofTool.initialState });
  });

  it.each([
    ['site:hints.noRooms', buildEmptyProject],
    ['site:hints.coverFloor', buildRectangleProject],
    ['site:hints.selectRoof', buildGardenHouse],
  ])('shows %s', (expectedHint, buildProject) => {
    expect(new ToolDriver(roofTool, buildProject()).feedback.hint).toBe(expectedHint);
  });
});
