import type { CatalogItem } from '@atrio/catalog';
import { Box3, MathUtils, PerspectiveCamera, Sphere, type Vector3 } from 'three';
import type { ThumbnailOptions } from '../kit';

const FIELD_OF_VIEW = 24;
const DISTANCE_IN_RADII = 5;
/** The fraction of the image's width or height that the model spans. */
const FILL_RATIO = 0.84;
/** An item is flat if its height is below this fraction of its shorter side. */
const FLAT_HEIGHT_RATIO = 0.2;

export type ViewAngles = Pick<ThumbnailOptions, 'azimuth' | 'altitude'>;

function getDefaultAngles({ mounting, footprint, groundCut }: CatalogItem): Required<ViewAngles> {
  const visibleHeight = footprint.h - (groundCut?.depth ?? 0);
  const isFlat = visibleHeight < FLAT_HEIGHT_RATIO * Math.min(footprint.w, footprint.d);
  if (mounting.type === 'ceiling') return { azimuth: 25, altitude: footprint.h < footprint.d ? -28 : -12 };
  if (mounting.type === 'wall') return { azimuth: 27, altitude: mounting.elevation < 1 ? 24 : 10 };
  return { azimuth: 30, altitude: isFlat || groundCut ? 42 : 24 };
}

function getShadowVertices({ mounting, footprint }: CatalogItem, vertices: Vector3[]): Vector3[] {
  if (mounting.type === 'ceiling') return [];
  return vertices.map((vertex) =>
    mounting.type === 'wall' ? vertex.clone().setZ(-footprint.d / 2) : vertex.clone().setY(0),
  );
}

/** Returns a camera that centers `vertices` and their contact shadow in a square image. */
export function createThumbnailCamera(
  item: CatalogItem,
  vertices: Vector3[],
  angles: ViewAngles,
): PerspectiveCamera {
  const { center, radius } = new Sphere().setFromPoints(vertices);
  const defaultAngles = getDefaultAngles(item);
  const { azimuth = defaultAngles.azimuth, altitude = defaultAngles.altitude } = angles;
  const distance = DISTANCE_IN_RADII * radius;
  const camera = new PerspectiveCamera(FIELD_OF_VIEW, 1, distance / 2, distance * 2);
  camera.position
    .setFromSphericalCoords(distance, MathUtils.degToRad(90 - altitude), MathUtils.degToRad(azimuth))
    .add(center);
  camera.lookAt(center);
  camera.updateMatrixWorld();

  const shadowVertices = getShadowVertices(item, vertices);
  const { min, max } = new Box3().setFromPoints(
    [...vertices, ...shadowVertices].map((vertex) => vertex.clone().project(camera)),
  );
  const viewSize = Math.max(max.x - min.x, max.y - min.y) / FILL_RATIO;
  // Normalized device coordinates span 2 units, with y up; the view offset has y down.
  camera.setViewOffset(
    2,
    2,
    1 + (min.x + max.x - viewSize) / 2,
    1 - (min.y + max.y + viewSize) / 2,
    viewSize,
    viewSize,
  );
  return camera;
}
