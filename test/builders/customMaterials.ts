import { addCustomMaterial, type CustomMaterialInput, type Project, updateRoom } from '@atrio/engine';

import { buildRectangleProject, unwrapProject } from './projects';

export const HARBOR_BLUE = { name: 'Harbor blue', color: '#3A5F7D' };
export const WALLPAPER = {
  name: 'Ferns',
  color: '#6B8F71',
  photo: { imageId: 'ferns', width: 0.5, height: 1 },
};

/** Returns a room of 4 × 3 m whose walls have a custom material. */
export function buildCustomRoom(input: CustomMaterialInput): { project: Project; materialId: string } {
  const project = unwrapProject(addCustomMaterial(buildRectangleProject(), input));
  const materialId = project.customMaterials[0].id;
  return {
    project: unwrapProject(updateRoom(project, project.rooms[0].id, { wallPaintId: materialId })),
    materialId,
  };
}
