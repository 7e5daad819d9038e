import { findEntity, type Floor, getGroundFloor, type Project } from '@atrio/engine';

/** Returns the floor that the editor displays for its `floorId`. */
export function getActiveFloor(project: Project, floorId: string | null): Floor {
  return (floorId ? findEntity(project, 'floors', floorId) : undefined) ?? getGroundFloor(project);
}
