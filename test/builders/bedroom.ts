import { getItemSize, type PlacedObject, type Project } from '@atrio/engine';

import { addTestObject } from './objects';
import { buildRectangleProject, buildWindow } from './projects';

const HALF_WALL_THICKNESS = 0.1;

/** Returns a room of 6 × 5 m between center lines, with a window and a picture on its south wall. */
export function buildBedroom(): Project {
  const emptyRoom = buildRectangleProject({ width: 6, depth: 5 });
  const pictureY = HALF_WALL_THICKNESS + getItemSize('picture-botanical').depth / 2;
  let project: Project = {
    ...emptyRoom,
    openings: [buildWindow({ wallId: emptyRoom.walls[0].id, offset: 4 })],
  };
  project = addTestObject(project, 'bed-double', [2, 2.5]);
  project = addTestObject(project, 'picture-botanical', [2, pictureY], { rotation: 180 });
  return addTestObject(project, 'pendant-dome', [5.2, 2]);
}

export function findObject(project: Project, catalogId: string): PlacedObject {
  const object = project.objects.find((candidate) => candidate.catalogId === catalogId);
  if (!object) throw new RangeError(`The project has no object with catalogId "${catalogId}"`);
  return object;
}
