import { addTestObject } from '@test/builders/objects';
import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { findCarrier } from '../../geometry/object-placement/carriedObjects';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { addDivider } from '../dividers/dividerCommands';
import { moveElement } from '../elements/elementCommands';
import { resizeObject } from '../objects/objectCommands';
import type { CommandResult } from './defineCommand';

/** Returns a room of 8 × 6 m with a sideboard around (4, 3) and a lamp on its east end. */
function buildLampOnSideboard(): Project {
  const room = addTestObject(buildRectangleProject({ width: 8, depth: 6 }), 'sideboard', [4, 3]);
  return addTestObject(room, 'table-lamp-pleated', [4.6, 3]);
}

function findLampCarrier(result: CommandResult): string | undefined {
  const project = unwrapProject(result);
  return findCarrier(project, project.objects[1])?.catalogId;
}

describe('a lamp stays on its sideboard', () => {
  const project = buildLampOnSideboard();

  it('when the sideboard gets narrower', () => {
    const resize = { dimension: 'width', length: 0.8, keepsProportions: false } as const;
    expect(findLampCarrier(resizeObject(project, project.objects[0].id, resize))).toBe('sideboard');
  });

  it('when the room behind a divider between them moves', () => {
    const divided = unwrapProject(
      addDivider(project, { floorId: GROUND_FLOOR_ID, start: [4.3, 0], end: [4.3, 6] }),
    );
    const { id } = findRoomAt(divided, GROUND_FLOOR_ID, [7, 3]);
    expect(findLampCarrier(moveElement(divided, { kind: 'room', id }, [10, 0]))).toBe('sideboard');
  });
});
