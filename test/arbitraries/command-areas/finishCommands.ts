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
  paintCeiling: {
    run: ({ project, roomId }) =>
      engine.chainCommands(engine.addCustomMaterial(project, { name: 'Blue', color: '#3A5F7D' }), (next) =>
        engine.updateRoom(next, roomId, { ceilingMaterialId: next.customMaterials[0].id }),
      ),
  },
  editCustomMaterial: {
    run: ({ project, flag, selectItem }) => {
      const materialId = selectItem(project.customMaterials)?.id ?? 'missing';
      return flag
        ? engine.updateCustomMaterial(project, materialId, { name: 'Red', color: '#AA2200' })
        : engine.deleteCustomMaterial(project, materialId);
    },
  },
  copyFaceToRoom: { run: (context) => engine.copyFaceToRoom(context.project, selectFace(context)) },
  setRoomFinishes: {
    run: ({ project, roomId, degrees }) =>
      engine.updateRoom(project, roomId, { skirting: engine.DEFAULT_SKIRTING, floorAngle: degrees }),
  },
};
