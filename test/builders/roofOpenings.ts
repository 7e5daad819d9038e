import { addRoofOpening, type Point, type Project } from '@atrio/engine';

import { unwrapProject } from './projects';

export const DORMER_ID = 'roof-dormer-gable';
export const ROOF_WINDOW_ID = 'roof-window';

/** Adds openings of default size to the floor of the first roof. */
export function addRoofOpenings(
  project: Project,
  ...openings: [styleId: string, position: Point][]
): Project {
  return openings.reduce(
    (current, [styleId, position]) =>
      unwrapProject(addRoofOpening(current, { floorId: project.roofs[0].floorId, styleId, position })),
    project,
  );
}
