import { type Room, type RoomSurface, updateRoom } from '@atrio/engine';
import type { ReactNode } from 'react';

import { useRunCommand } from '../useRunCommand';
import { RedoSwitch } from './RedoSwitch';

export function RoomRedoSwitch({ room, surface }: { room: Room; surface: RoomSurface }): ReactNode {
  const runCommand = useRunCommand();
  const surfaces = room.redoneSurfaces ?? [];

  function setRedone(isRedone: boolean): void {
    const redoneSurfaces = isRedone ? [...surfaces, surface] : surfaces.filter((other) => other !== surface);
    runCommand((project) => updateRoom(project, room.id, { redoneSurfaces }));
  }

  return <RedoSwitch surface={surface} value={surfaces.includes(surface)} onChange={setRedone} />;
}
