import { buildAtticHouse, getAtticId } from '@test/builders/attics';
import { buildRectangleProject, unwrapProject } from '@test/builders/projects';
import { addRoofOpenings, DORMER_ID } from '@test/builders/roofOpenings';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { roofOpeningManipulator } from './roofOpeningManipulator';
import { windowTool } from './windowTool';

const house = buildAtticHouse();
const options = { ...windowTool.defaultOptions, host: 'roof', roofStyleId: DORMER_ID };

describe('windowTool', () => {
  it('adds a window to a wall by default', () => {
    expect(new ToolDriver(windowTool, house).tapPoint([5, 0]).project).toMatchObject({
      openings: [{ kind: 'window' }],
      roofOpenings: [],
    });
  });

  it('adds a dormer to the roof over a tap, and displays its floor', () => {
    const floorId = getAtticId(house);

    expect(new ToolDriver(windowTool, house, { options }).tapPoint([5, 1.5])).toMatchObject({
      project: { roofOpenings: [{ floorId, styleId: DORMER_ID }] },
      context: { floorId },
    });
  });

  it('selects the dormer under a tap', () => {
    const driver = new ToolDriver(windowTool, house, { options }).tapPoint([5, 1.5]).tapPoint([5, 1.5]);

    expect(driver).toMatchObject({ editCount: 1, selection: { kind: 'roofOpening' } });
  });

  it('adds nothing beside the roof', () => {
    expect(new ToolDriver(windowTool, house, { options }).tapPoint([5, -3]).editCount).toBe(0);
  });

  it('returns to the walls in a project without a roof', () => {
    expect(
      new ToolDriver(windowTool, buildRectangleProject(), { options }).tapPoint([2, 0]).project.openings,
    ).toHaveLength(1);
  });
});

it('widens a dormer towards its dragged handle', () => {
  const project = addRoofOpenings(house, [DORMER_ID, [5, 1]]);
  const { context } = new ToolDriver(windowTool, project);
  const [, { position, getDragResult }] = roofOpeningManipulator.getHandles(
    project.roofOpenings[0].id,
    context,
  );

  const result = getDragResult([position[0] + 1, position[1]]).command(project);

  expect(unwrapProject(result).roofOpenings).toMatchObject([{ width: 2.5, position: [5.5, 1] }]);
});
