import * as engine from '@atrio/engine';

import type { CommandContext, CommandDefinitions } from './commandDefinition';

function selectFace({ project, wallId, flag, selectItem }: CommandContext): engine.WallFaceRef {
  const side = flag ? 'left' : 'right';
  return selectItem(engine.getWallFaces(project, wallId, side)) ?? { wallId, side, roomId: null };
}

export const FINISH_COMMANDS: CommandDefinitions = {
  setWallFinish: {
    run: ({ project, wallId, flag }) =>
      engine.setWallFinish(project, wallId, flag ? 'left' : 'right', 'paint-sage'),
  },
  setFaceFinish: {
    run: (context) =>
      engine.setFaceFinish(context.project, selectFace(context), {
        finishId: 'oak-slats',
        wainscot: { materialId: 'subway-white', height: context.length },
      }),
  },
  copyFaceToRoom: { run: (context) => engine.copyFaceToRoom(context.project, selectFace(context)) },
  setRoomFinishes: {
    run: ({ project, roomId, degrees }) =>
      engine.updateRoom(project, roomId, { skirting: engine.DEFAULT_SKIRTING, floorAngle: degrees }),
  },
};
