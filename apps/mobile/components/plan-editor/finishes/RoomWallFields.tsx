import { type Room, updateRoom } from '@atrio/engine';
import type { ReactNode } from 'react';

import { useRunCommand } from '../useRunCommand';
import { PatternRotationRow } from './PatternRotationRow';
import { RoomFinishPicker } from './RoomFinishPicker';
import { WallBandFields } from './WallBandFields';

/** The finishes of all walls of a room. */
export function RoomWallFields({ room }: { room: Room }): ReactNode {
  const runCommand = useRunCommand();
  return (
    <>
      <RoomFinishPicker room={room} finishKey="wallPaintId" />
      <WallBandFields
        kind="wainscot"
        floorId={room.floorId}
        band={room.wainscot}
        createCommand={(wainscot) => (project) => updateRoom(project, room.id, { wainscot })}
      />
      <PatternRotationRow
        materialIds={[room.wallPaintId, room.wainscot?.materialId]}
        isRotated={room.isWallFinishRotated ?? false}
        onChange={(isWallFinishRotated) =>
          runCommand((project) => updateRoom(project, room.id, { isWallFinishRotated }))
        }
      />
    </>
  );
}
