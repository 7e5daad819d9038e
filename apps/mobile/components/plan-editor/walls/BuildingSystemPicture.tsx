import { getAppearance } from '@atrio/catalog';
import {
  addWall,
  type BuildingSystem,
  chainCommands,
  createProject,
  type Face,
  getFaceNormal,
  getWallSolids,
  type Point,
  type Point3,
  setBuildingSystem,
  sumBy,
} from '@atrio/engine';
import type { ReactNode } from 'react';

import { type ColoredPolygon, PolygonPicture } from '../pictures/PolygonPicture';

const SAMPLE_WALL = { start: [0, 0], end: [2.4, 0], height: 1.9 } as const;
/** A face is visible from the south if the y component of its normal is below this value. */
const MAX_VISIBLE_NORMAL_Y = -0.01;

function getFaceDepth({ vertices }: Face): number {
  return sumBy(vertices, (vertex) => vertex[1]) / vertices.length;
}

function projectRing(ring: Point3[]): Point[] {
  return ring.map(([x, , z]) => [x, z]);
}

function createElevation(buildingSystem: BuildingSystem): ColoredPolygon[] {
  const emptyProject = createProject({ id: buildingSystem, name: buildingSystem, unit: 'metric' });
  const floorId = emptyProject.floors[0].id;
  const result = chainCommands(addWall(emptyProject, { floorId, ...SAMPLE_WALL }), (project) =>
    setBuildingSystem(project, { floorId }, buildingSystem),
  );
  if (!result.ok) return [];
  return getWallSolids(result.project, floorId)
    .flatMap((solid) => solid.faces)
    .filter((face) => getFaceNormal(face)[1] < MAX_VISIBLE_NORMAL_Y)
    .sort((a, b) => getFaceDepth(b) - getFaceDepth(a))
    .map(({ vertices, holes, materialId }) => ({
      outline: projectRing(vertices),
      holes: holes?.map(projectRing),
      color: getAppearance(materialId).color,
    }));
}

/** The front view of a sample wall's 3D model. It fills its parent. */
export function BuildingSystemPicture({ buildingSystem }: { buildingSystem: BuildingSystem }): ReactNode {
  return (
    <PolygonPicture
      pictureKey={`building-system-${buildingSystem}`}
      createPolygons={() => createElevation(buildingSystem)}
    />
  );
}
