import { groupItems } from '../../foundation/math/collections';
import { getRegionArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import { getGableWalls } from './gableWalls';
import { getDownpipeCount, getPlacedRoof } from './placedRoof';
import { getCutSurfaces } from './roofCuts';

interface RoofQuantities {
  /** Sloped area in m²: the sum of `planArea / cos(pitch)` over `surfaces`, minus that over `cutSurfaces`. */
  area: number;
  /** The plan area at each pitch. Only a mansard has two. */
  surfaces: { pitch: number; planArea: number }[];
  /** The parts of `surfaces` that roof windows and dormers replace. */
  cutSurfaces: { pitch: number; planArea: number }[];
  /** 0 for a roof without gutters, like `downpipeCount`. */
  gutterLength: number;
  downpipeCount: number;
  /** The area of one side of the infill above each wall. */
  gableWalls: { wallId: string; area: number }[];
}

export function getRoofQuantities(project: Project, roof: Roof): RoofQuantities {
  const { geometry, uncutPlanes, cuts } = getPlacedRoof(project, roof);
  const { area, gutterLength } = geometry;
  const hasGutters = roof.gutters && gutterLength > 0;
  const gableWalls = getGableWalls(project, roof.floorId).filter(
    ({ placement }) => placement.roof.id === roof.id,
  );
  return {
    area,
    surfaces: [...groupItems(uncutPlanes, (plane) => plane.pitch)].map(([pitch, group]) => ({
      pitch,
      planArea: sumBy(group, (plane) => getRegionArea(plane.region)),
    })),
    cutSurfaces: cuts.flatMap(getCutSurfaces),
    gutterLength: hasGutters ? gutterLength : 0,
    downpipeCount: hasGutters ? getDownpipeCount(project, roof) : 0,
    gableWalls: [...groupItems(gableWalls, ({ wallGeometry }) => wallGeometry.wall.id)].map(
      ([wallId, group]) => ({
        wallId,
        area: sumBy(group, (gableWall) => gableWall.area),
      }),
    ),
  };
}
