import { buildRectangleProject, unwrapProject } from '@test/builders/projects';
import { updateRoomAt } from '@test/builders/reviewCases';

import { setRoomType } from './setRoomType';

function getFlooringAfter(project, ...types) {
  const { rooms } = types.reduce(
    (current, type) => unwrapProject(setRoomType(current, current.rooms[0].id, type)),
    project,
  );
  return rooms[0].floorMaterialId;
}

describe('setRoomType', () => {
  it('replaces the default boards of a garage with concrete', () => {
    expect(getFlooringAfter(buildRectangleProject(), 'garage')).toBe('concrete-polished');
  });

  it('restores the boards when a garage becomes a bedroom', () => {
    expect(getFlooringAfter(buildRectangleProject(), 'garage', 'bedroom')).toBe('oak-boards');
  });

  it('makes a balcony outdoor, until it gets another type', () => {
    const project = buildRectangleProject();
    const balconyProject = unwrapProject(setRoomType(project, project.rooms[0].id, 'balcony'));
    expect(balconyProject.rooms[0].isOutdoor).toBe(true);
    expect(unwrapProject(setRoomType(balconyProject, project.rooms[0].id, 'office')).rooms[0].isOutdoor).toBe(
      false,
    );
  });

  it('keeps flooring that the user chose', () => {
    const project = updateRoomAt(buildRectangleProject(), [1, 1], { floorMaterialId: 'walnut-boards' });
    expect(getFlooringAfter(project, 'bathroom')).toBe('walnut-boards');
  });
});
