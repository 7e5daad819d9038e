import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point, Point3 } from '../../foundation/math/point';
import { createOutwardStrip, getOutwardNormal } from '../../foundation/math/regionEdges';
import { interpolateValue } from '../../foundation/math/scalar';
import { getProjectionRatio, type Segment } from '../../foundation/math/segment';
import { getDirection, interpolatePoint, offsetPoint } from '../../foundation/math/vector';
import {
  getCrossProduct3,
  normalizeVector3,
  subtractVectors3,
  toPlanPoint,
} from '../../foundation/math/vector3';
import { hasGround } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { reverseFace } from '../solids/faces';
import { createPrism } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import { getCornerValues, type GroundMesh } from './groundMesh';
import { getCutMaterialIds, type CutQuery, type TerrainCut } from './terrainCuts';
import { LAWN_MATERIAL_ID, SOIL_MATERIAL_ID } from './terrainKinds';
import { getLawnMesh, getTerrainModel, type TerrainModel } from './terrainModel';

/** Thickness of the ground beneath its lowest point. */
const BASE_THICKNESS = 1;
/** Distance beyond the lawn's edge at which the adjacent cut is looked up. */
const PROBE_DISTANCE = 0.02;
const COPING_WIDTH = 0.15;
const COPING_HEIGHT = 0.08;
const MIN_COPED_WALL_HEIGHT = 0.2;
const TEXTURE_AXIS: Point3 = [1, 0, 0];
const EMPTY_TERRAIN: Solid = { elementId: 'terrain', layer: 'terrain', faces: [] };

/** Returns the area-weighted mean of the normals of the triangles around each vertex. */
function computeVertexNormals({ vertices, triangles }: GroundMesh): Point3[] {
  const sums = vertices.map((): [number, number, number] => [0, 0, 0]);
  triangles.forEach((triangle) => {
    const origin = vertices[triangle[0]];
    const normal = getCrossProduct3(
      subtractVectors3(vertices[triangle[1]], origin),
      subtractVectors3(vertices[triangle[2]], origin),
    );
    for (let cornerIndex = 0; cornerIndex < 3; cornerIndex++) {
      const sum = sums[triangle[cornerIndex]];
      sum[0] += normal[0];
      sum[1] += normal[1];
      sum[2] += normal[2];
    }
  });
  return sums.map(normalizeVector3);
}

function createSurfaceFaces(mesh: GroundMesh, materialId: string): Face[] {
  const normals = computeVertexNormals(mesh);
  return mesh.triangles.map((triangle) => ({
    materialId,
    vertices: getCornerValues(triangle, mesh.vertices),
    normals: getCornerValues(triangle, normals),
    textureAxis: TEXTURE_AXIS,
  }));
}

/** Returns the cap of the retaining wall from `start` to `end`, if `cut` has such a wall there. */
function createCopingFaces(start: Point3, end: Point3, cut: TerrainCut): Face[] {
  const edge: Segment = [toPlanPoint(start), toPlanPoint(end)];
  const wallHeight = Math.max(start[2] - cut.getHeight(edge[0]), end[2] - cut.getHeight(edge[1]));
  const { sideId } = getCutMaterialIds(cut);
  if (cut.source.type !== 'feature' || sideId === SOIL_MATERIAL_ID || wallHeight < MIN_COPED_WALL_HEIGHT)
    return [];
  const getLawnHeight = (point: Point): number =>
    interpolateValue(start[2], end[2], getProjectionRatio(point, ...edge));
  // Each cap passes the end of its wall to fill the corner with the next one.
  const extendedEnd = offsetPoint(edge[1], getDirection(...edge), COPING_WIDTH);
  return createPrism({
    outline: createOutwardStrip([edge[0], extendedEnd], -COPING_WIDTH),
    bottom: getLawnHeight,
    top: (point) => getLawnHeight(point) + COPING_HEIGHT,
    materialId: sideId,
  });
}

/** Returns the sides and the bottom of the earth beneath one connected area of a mesh. */
function createEarthFaces(rings: Point3[][], findCutAt: CutQuery, bottom: number): Face[] {
  const toBottom = ([x, y]: Point3): Point3 => [x, y, bottom];
  const sideFaces = rings.flatMap((ring) =>
    ring.flatMap((start, index): Face[] => {
      const end = ring[(index + 1) % ring.length];
      const edge: Segment = [toPlanPoint(start), toPlanPoint(end)];
      const probePoint = offsetPoint(interpolatePoint(...edge, 0.5), getOutwardNormal(edge), PROBE_DISTANCE);
      const cut = findCutAt(probePoint);
      const vertices = [toBottom(start), toBottom(end), end, start];
      if (!cut) return [{ materialId: SOIL_MATERIAL_ID, vertices }];
      return [{ materialId: getCutMaterialIds(cut).sideId, vertices }, ...createCopingFaces(start, end, cut)];
    }),
  );
  const [vertices, ...holes] = rings.map((ring) => ring.map(toBottom));
  return [...sideFaces, reverseFace({ materialId: SOIL_MATERIAL_ID, vertices, holes })];
}

function createMeshFaces(mesh: GroundMesh, materialId: string, findCutAt: CutQuery, bottom: number): Face[] {
  const earthFaces = mesh.areas.flatMap((area) => {
    const rings = area.map((ring) => ring.map((index) => mesh.vertices[index]));
    return createEarthFaces(rings, findCutAt, bottom);
  });
  return createSurfaceFaces(mesh, materialId).concat(earthFaces);
}

function createCutFaces(cut: TerrainCut, findCutAt: CutQuery, bottom: number): Face[] {
  const { surfaceId, sideId } = getCutMaterialIds(cut);
  if (cut.mesh) return createMeshFaces(cut.mesh, surfaceId, findCutAt, bottom);
  return cut.regions.flatMap((outline) =>
    createPrism({ outline, bottom, top: cut.getHeight, materialId: sideId, topMaterialId: surfaceId }),
  );
}

const createTerrainSolid = memoizeByReference(
  ({ cuts, findCutAt }: TerrainModel, lawn: GroundMesh): Solid => {
    const elevations = [
      ...lawn.vertices.map((vertex) => vertex[2]),
      ...cuts.flatMap((cut) => cut.regions.flatMap((region) => region.polygon.map(cut.getHeight))),
    ];
    const bottom = elevations.reduce((lowest, elevation) => Math.min(lowest, elevation), 0) - BASE_THICKNESS;
    const faces = createMeshFaces(lawn, LAWN_MATERIAL_ID, findCutAt, bottom).concat(
      cuts.flatMap((cut) => createCutFaces(cut, findCutAt, bottom)),
    );
    return { ...EMPTY_TERRAIN, faces };
  },
);

/** Returns the ground as one solid. It is the same object for as long as edits leave the ground unchanged. */
export function getTerrainSolid(project: Project): Solid {
  return hasGround(project)
    ? createTerrainSolid(getTerrainModel(project), getLawnMesh(project))
    : EMPTY_TERRAIN;
}
