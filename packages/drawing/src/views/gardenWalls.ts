import {
  getFloorGeometry,
  getGroundFloor,
  getRoofGeometry,
  getWallOpenings,
  getWallPoint,
  isPointInAnyRegion,
  isUsableIndoorRoom,
  type Project,
} from '@atrio/engine';

import type { BuildingModel } from '../projections/buildingModel';

/** In meters. A higher wall, such as that of a castle, is a part of the building. */
const MAX_GARDEN_WALL_HEIGHT = 3.2;

/** Returns the ids of the walls on the ground that bound no indoor room and carry nothing, and of their gates. */
function getGardenWallIds(project: Project): Set<string> {
  const groundIndex = getGroundFloor(project).index;
  const cover = [
    ...project.roofs.flatMap((roof) => getRoofGeometry(project, roof).regions),
    ...project.floors.flatMap(({ id, index }) =>
      index > groundIndex ? getFloorGeometry(project, id).footprint : [],
    ),
  ];
  const walls = project.floors
    .flatMap(({ id, index }) => (index <= groundIndex ? getFloorGeometry(project, id).walls : []))
    .filter(
      ({ wall, isExterior, exteriorSide }) =>
        isExterior && !exteriorSide && wall.height <= MAX_GARDEN_WALL_HEIGHT,
    )
    .filter(({ wall, length }) => !isPointInAnyRegion(getWallPoint(wall, length / 2), cover));
  return new Set(
    walls.flatMap(({ wall }) => [wall, ...getWallOpenings(project, wall.id)]).map(({ id }) => id),
  );
}

/** Returns `model` without the garden walls, which would hide the facades. Without an indoor room there is no facade. */
export function removeGardenWalls(project: Project, model: BuildingModel): BuildingModel {
  if (!project.rooms.some(isUsableIndoorRoom)) return model;
  const ids = getGardenWallIds(project);
  return { ...model, solids: model.solids.filter(({ solid }) => !ids.has(solid.elementId)) };
}
