import { buildOpenPlan } from '@test/builders/openPlans';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { createSelectTool } from '../select/selectTool';
import { dividerManipulator } from './dividerManipulator';

function selectDivider() {
  const selectTool = createSelectTool((kind) => (kind === 'divider' ? dividerManipulator : undefined));
  return new ToolDriver(selectTool, buildOpenPlan()).tapPoint([3.1, 2]);
}

describe('dividerManipulator', () => {
  it('selects a divider with a tap beside it', () => {
    expect(selectDivider().selection?.kind).toBe('divider');
  });

  it('moves a divider sideways in grid steps', () => {
    expect(selectDivider().dragPointer([3, 2], [4.52, 2.7]).project.dividers).toMatchObject([
      { x1: 4.5, y1: 0, x2: 4.5, y2: 6 },
    ]);
  });

  it('snaps a dragged end to a wall', () => {
    expect(selectDivider().dragPointer([3, 6], [0.12, 3]).project.dividers).toMatchObject([
      { x1: 3, y1: 0, x2: 0, y2: 3 },
    ]);
  });
});
