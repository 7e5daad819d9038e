import {
  getWallPoint,
  memoizeByReference,
  type Opening,
  type Point,
  type Region,
  subtractShapes,
  toRegion,
  type Wall,
  type WallGeometry,
} from '@atrio/engine';

export function getDoorwayOutline(wall: Wall, { offset, width }: Opening): Point[] {
  return [
    getWallPoint(wall, offset, -wall.thickness),
    getWallPoint(wall, offset + width, -wall.thickness),
    getWallPoint(wall, offset + width, wall.thickness),
    getWallPoint(wall, offset, wall.thickness),
  ];
}

/** Returns the parts of a wall's outline between the doors among its `openings`. */
export const getWallPiers = memoizeByReference(
  ({ wall, outline }: WallGeometry, openings: Opening[]): Region[] => {
    const doorways = openings
      .filter(({ kind }) => kind === 'door')
      .map((door) => getDoorwayOutline(wall, door));
    return doorways.length > 0 ? subtractShapes([outline], doorways) : [toRegion(outline)];
  },
);
