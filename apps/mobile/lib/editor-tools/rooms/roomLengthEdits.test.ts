import { getDistance, getRoomEdges, setRoomEdgeLength } from '@atrio/engine';
import {
  buildProjectWithWalls,
  buildRectangleProject,
  buildWallLoop,
  unwrapProject,
} from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { getPillPoint, placeLabels } from '../labelPlacement';
import { createSelectTool } from '../select/selectTool';
import { createRoomLengthEdit, getRoomLengths } from './roomLengthEdits';
import { roomManipulator } from './roomManipulator';

const METERS_PER_POINT = 0.02;
const selectTool = createSelectTool(() => roomManipulator);

function createFirstEdit(project) {
  return createRoomLengthEdit(project, project.rooms[0], getRoomEdges(project, project.rooms[0])[0]);
}

describe('the sequence of the lengths of a room', () => {
  it('has the width and the depth of a rectangle', () => {
    expect(createFirstEdit(buildRectangleProject()).sequence.totalCount).toBe(2);
  });

  it('starts with the overall depth of a room between two angled walls, and goes on to its edges', () => {
    const sketch = buildProjectWithWalls(
      buildWallLoop([
        [0, 0],
        [6, 0],
        [5, 4],
        [1, 4],
      ]),
    );
    const [room] = sketch.rooms;
    const edit = createRoomLengthEdit(sketch, room, getRoomLengths(sketch, room)[0]);
    const nextEdit = edit.sequence.findNextEdit(unwrapProject(edit.createCommand(4.1)(sketch)));

    expect([edit.title, nextEdit.title]).toEqual(['walls:overallLength', 'editor:lengthDialog.roomEdge']);
  });

  it('goes around an L-shaped room while its lengths are typed', () => {
    const lengths = [7, 2.5, 4, 3, 3, 5.5];
    let project = buildProjectWithWalls(
      buildWallLoop([
        [0, 0],
        [6, 0],
        [6, 3],
        [3, 3],
        [3, 5],
        [0, 5],
      ]),
    );
    let edit = createFirstEdit(project);

    for (const length of lengths) {
      project = unwrapProject(edit.createCommand(length)(project));
      edit = edit.sequence.findNextEdit(project);
    }

    expect(getRoomEdges(project, project.rooms[0]).map(({ length }) => length)).toEqual(
      lengths.map((length) => expect.closeTo(length, 6)),
    );
  });
});

describe('the label of a locked length', () => {
  function tapLabelAt(distanceInPoints) {
    const original = buildRectangleProject();
    const project = unwrapProject(setRoomEdgeLength(original, original.rooms[0].id, 0, 5));
    const driver = new ToolDriver(selectTool, project, { metersPerPoint: METERS_PER_POINT }).tapPoint([
      2, 1.5,
    ]);
    const [placedLabel] = placeLabels(driver.feedback.preview.labels, METERS_PER_POINT);
    return driver.tapPoint(getPillPoint(placedLabel, distanceInPoints * METERS_PER_POINT));
  }

  it('releases the lock at a tap on the lock', () => {
    expect(tapLabelAt(14).project.rooms[0].lockedEdgeIndices).toEqual([]);
  });

  it('asks for the length at a tap on the text', () => {
    expect(getDistance(...tapLabelAt(45).lengthEdit.segment)).toBeCloseTo(5);
  });
});
