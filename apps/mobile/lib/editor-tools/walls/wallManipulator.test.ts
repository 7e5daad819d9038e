import {
  addVectors,
  findEntity,
  findWallCurve,
  getBounds,
  getElementOutline,
  type Point,
} from '@atrio/engine';
import { buildCurvedRoom, buildFourRoomHouse, CURVED_WALL } from '@test/builders/wallShapes';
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

test('a whole wall with a junction has no bay handle', () => {
  const { handles } = selectAt([7, 0]).tapPoint([7, 0]).feedback.preview!;
  expect(handles!.map(({ type }) => type)).not.toContain('bay');
});

describe('a curve', () => {
  const selectCurve = () => selectAt([4.4, -0.8], buildCurvedRoom());

  test('is made in one edit by a drag of the bend handle', () => {
    const { project, editCount } = dragHandle(selectAt([7, 0]), 'bend', [0, -1]);
    expect(findWallCurve(project, 'south')?.arc.radius).toBeCloseTo(2.5);
    expect(editCount).toBe(1);
  });

  test('is selected whole by a tap on any chord', () => {
    expect(selectCurve().selection).toEqual(CURVED_WALL);
  });

  test('becomes straight when its handle is dragged back', () => {
    expect(dragHandle(selectCurve(), 'bend', [0, 1.03]).project.walls).toHaveLength(4);
  });

  test('moves whole when any chord is dragged', () => {
    const { project } = new ToolDriver(selectTool, buildCurvedRoom()).dragPointer([4.4, -0.8], [4.4, -1.8]);
    expect(findWallCurve(project, CURVED_WALL.id)?.arc).toMatchObject({ start: [0, -1], end: [6, -1] });
  });
});
