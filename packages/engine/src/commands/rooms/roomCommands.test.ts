import { buildTwoRoomProject, unwrapProject } from '@test/builders/projects';

import { findEntity } from '../../model/queries/entities';
import { copyRoomFinish, type RoomFinishKey, type RoomProperties, updateRoom } from './roomCommands';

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

describe('copyRoomFinish', () => {
  /** Copies `materialId` from the east room, and returns the resulting finish of the west room. */
  function copyToWestRoom(finishKey: RoomFinishKey, materialId: string, westRoom: Partial<RoomProperties>) {
    const withSource = unwrapProject(updateRoom(buildTwoRoomProject(), 'east', { [finishKey]: materialId }));
    const project = unwrapProject(updateRoom(withSource, 'west', westRoom));
    return findEntity(unwrapProject(copyRoomFinish(project, 'east', finishKey)), 'rooms', 'west')?.[
      finishKey
    ];
  }

  it('replaces paint with paint', () => {
    expect(copyToWestRoom('wallPaintId', 'paint-sage', { wallPaintId: 'paint-cream' })).toBe('paint-sage');
  });

  it('does not replace wall tiles with paint', () => {
    expect(copyToWestRoom('wallPaintId', 'paint-sage', { wallPaintId: 'subway-white' })).toBe('subway-white');
  });

  it('does not replace floor tiles with boards', () => {
    expect(copyToWestRoom('floorMaterialId', 'ash-boards', { floorMaterialId: 'porcelain-tile' })).toBe(
      'porcelain-tile',
    );
  });

  it('replaces the default flooring with a flooring of any category', () => {
    expect(copyToWestRoom('floorMaterialId', 'terrazzo', {})).toBe('terrazzo');
  });

  it('skips an outdoor room', () => {
    expect(
      copyToWestRoom('floorMaterialId', 'ash-boards', { floorMaterialId: 'pine-boards', isOutdoor: true }),
    ).toBe('pine-boards');
  });
});
