import { getAppearance } from '@atrio/catalog';
import {
  addRoof,
  addRoofOpening,
  chainCommands,
  createProject,
  createRectangle,
  expandBounds,
  type Face,
  getBounds,
  getBoundsCenter,
  getFloorSolids,
  sumBy,
} from '@atrio/engine';
import type { ReactElement } from 'react';

import { createAxonometricView } from '../pictures/axonometricView';
import { type ColoredPolygon, PolygonPicture } from '../pictures/PolygonPicture';

const SAMPLE_ROOF = {
  type: 'gable',
  outline: createRectangle([0, 5], 12, 10),
  pitch: 50,
  materialId: 'clay-tile-flat',
} as const;
const BACKGROUND_ID = 'clay-tile';
const BACKGROUND_MARGIN = 0.25;
const BACKGROUND_ASPECT_RATIO = 1.24;
const FORESHORTENING = 0.3;

function createSampleFaces(styleId: string): Face[] {
  const project = createProject({ id: styleId, name: styleId, unit: 'metric' });
  const floorId = project.floors[0].id;
  const result = chainCommands(addRoof(project, { ...SAMPLE_ROOF, floorId }), (next) =>
    addRoofOpening(next, { floorId, styleId, position: [0, 1] }),
  );
  if (!result.ok) throw new Error(`styleId ${styleId} does not fit the sample roof: ${result.error.code}`);
  return getFloorSolids(result.project, floorId)
    .filter(({ elementId }) => elementId === result.project.roofOpenings[0].id)
    .flatMap(({ faces }) => faces);
}

/** Of two faces that are equally far from the front, the higher one is nearer. */
function getFaceDepth({ vertices }: Face): number {
  return sumBy(vertices, ([, y, z]) => y - z / 100) / vertices.length;
}

function createFrontView(styleId: string): ColoredPolygon[] {
  const faces = createSampleFaces(styleId).sort((a, b) => getFaceDepth(b) - getFaceDepth(a));
  const polygons = createAxonometricView(
    faces,
    0,
    ({ materialId }) => getAppearance(materialId).color,
    FORESHORTENING,
  );
  const bounds = expandBounds(getBounds(polygons.flatMap(({ outline }) => outline)), BACKGROUND_MARGIN);
  const height = Math.max(bounds.maxY - bounds.minY, (bounds.maxX - bounds.minX) / BACKGROUND_ASPECT_RATIO);
  const outline = createRectangle(getBoundsCenter(bounds), height * BACKGROUND_ASPECT_RATIO, height);
  return [{ outline, color: getAppearance(BACKGROUND_ID).color }, ...polygons];
}

/** The front view of a roof window or dormer on a tiled roof. It fills its parent. */
export function RoofOpeningStylePicture({ styleId }: { styleId: string }): ReactElement {
  return <PolygonPicture pictureKey={styleId} createPolygons={() => createFrontView(styleId)} />;
}
