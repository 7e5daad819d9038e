import { addVectors, findEntity, getBounds, getElementOutline, type Point } from '@atrio/engine';
import { buildFourRoomHouse } from '@test/builders/wallShapes';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import type { HandleMarker } from '../editorTool';
import { createSelectTool } from '../select/selectTool';
import { wallManipulator } from './wallManipulator';

const selectTool = createSelectTool((kind) => (kind === 'wall' ? wallManipulator : undefined));

function selectAt(point: Point, project = buildFourRoomHouse()) {
  return new ToolDriver(selectTool, project).tapPoint(point);
}

function dragHandle(driver: ReturnType<typeof selectAt>, type: HandleMarker['type'], offset: Point) {
  const { position } = driver.feedback.preview!.handles!.find((handle) => handle.type === type)!;
  return driver.dragPointer(position, addVectors(position, offset));
}

describe('a stretch', () => {
  test('is selected by a tap', () => {
    const { project, selection } = selectAt([7, 0]);
    expect(getBounds(getElementOutline(project, selection!))).toMatchObject({ minX: 4, maxX: 8 });
  });

  test('gives way to the whole wall at a second tap', () => {
    expect(selectAt([7, 0]).tapPoint([7, 0]).selection).toEqual({ kind: 'wall', id: 'south' });
  });

  test('moves the whole wall when it is dragged by its middle', () => {
    const { project } = selectAt([7, 0]).dragPointer([6, 0], [6, -1]);
    expect(findEntity(project, 'walls', 'south')).toMatchObject({ x1: 0, y1: -1, x2: 8, y2: -1 });
  });

  test('becomes a bay in one edit when its bay handle is dragged', () => {
    const { project, editCount } = dragHandle(selectAt([7, 0]), 'bay', [0.3, -1]);
    expect(findEntity(project, 'walls', 'south')).toMatchObject({ x1: 4, y1: -1, x2: 8, y2: -1 });
    expect(editCount).toBe(1);
  });
});
