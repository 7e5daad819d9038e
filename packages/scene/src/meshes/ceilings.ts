import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  createRegionFace,
  findFloorAbove,
  getFloorEntities,
  getFloorGeometry,
  memoizeByReference,
  reverseFace,
  subtractShapes,
  toPoint3,
  type Floor,
  type Project,
  type Solid,
  type Wall,
} from '@atrio/engine';

/** Keeps a ceiling clear of a flat roof's underside in a 16-bit depth buffer. */
const CEILING_DROP = 0.03;

const getMaxWallHeight = memoizeByReference((walls: Wall[]) =>
  walls.reduce((maxHeight, wall) => Math.max(maxHeight, wall.height), 0),
);

/** Returns the elevation of the highest ceiling of `floor`. */
export function getCeilingElevation(project: Project, floor: Floor): number {
  return floor.elevation + getMaxWallHeight(getFloorEntities(project.walls, floor.id)) - CEILING_DROP;
}

/** Returns a ceiling for the part of each indoor room that has no floor above. It is invisible from above. */
export function createCeilingSolids(project: Project, floor: Floor): Solid[] {
  const upperFloor = findFloorAbove(project, floor.id);
  const upperFootprint = upperFloor ? getFloorGeometry(project, upperFloor.id).footprint : [];
  const elevation = getCeilingElevation(project, floor);
  return getFloorEntities(project.rooms, floor.id)
    .filter((room) => !room.isOutdoor)
    .map((room) => ({
      elementId: room.id,
      layer: 'rooms',
      faces: subtractShapes([room], upperFootprint).map((region) =>
        reverseFace(
          createRegionFace(region, FIXTURE_APPEARANCES.ceiling.id, (point) => toPoint3(point, elevation)),
        ),
      ),
    }));
}
