import { buildTwoRoomProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { findEntity } from '../../model/queries/entities';
import { updateFloorRooms, updateRoom } from './roomCommands';

describe('updateRoom', () => {
  it('trims the name', () => {
    const project = unwrapProject(updateRoom(buildTwoRoomProject(), 'west', { name: ' Baño ' }));
    expect(findEntity(project, 'rooms', 'west')?.name).toBe('Baño');
  });

  it('rejects a name of more than 60 characters', () => {
    expect(updateRoom(buildTwoRoomProject(), 'west', { name: 'a'.repeat(61) })).toMatchObject({
      error: { code: 'invalidName' },
    });
  });
});

describe('updateFloorRooms', () => {
  it('changes only the indoor rooms', () => {
    const original = unwrapProject(updateRoom(buildTwoRoomProject(), 'west', { isOutdoor: true }));
    const { rooms } = unwrapProject(
      updateFloorRooms(original, GROUND_FLOOR_ID, { floorMaterialId: 'terrazzo' }),
    );
    expect(rooms.filter((room) => room.floorMaterialId === 'terrazzo')).toMatchObject([{ id: 'east' }]);
  });
});
