import { FIXTURE_APPEARANCES, getAppearance } from '@atrio/catalog';
import {
  type Bounds,
  createPrism,
  createRectangle,
  expandBounds,
  type Face,
  getBounds,
  getBoundsCorners,
  getDistance,
  getPolygonEdges,
  isPointInBounds,
  type Point,
  type PrismOptions,
} from '@atrio/engine';

import type { SiteKind } from '@/lib/editor-tools/site/terrainTool';

import type { ColoredPolygon } from '../pictures/PolygonPicture';
import { createAxonometricView } from '../pictures/axonometricView';

type CellSurface = Pick<PrismOptions, 'top' | 'topMaterialId'>;

const CELLS_PER_SIDE = 6;
const CENTER: Point = [CELLS_PER_SIDE / 2, CELLS_PER_SIDE / 2];
const VIEW_ANGLE = -38;
const LOW_LEVEL = 0.5;
const PLOT_LEVEL = 0.9;
const HIGH_LEVEL = 1.8;
const RELIEF_HEIGHT = 2.2;
/** The cuts open towards the viewer, who is to the south-east. */
const CUTS: Partial<Record<SiteKind, CellSurface & { bounds: Bounds }>> = {
  paving: {
    bounds: { minX: 2, minY: 0, maxX: 4, maxY: 6 },
    top: (point) => getLawnHeight('paving', point),
    topMaterialId: 'sand',
  },
  excavation: { bounds: { minX: 1, minY: 1, maxX: 5, maxY: 5 }, top: 0.9, topMaterialId: 'sand' },
  basement: { bounds: { minX: 2, minY: 0, maxX: 6, maxY: 4 }, top: 0.2, topMaterialId: 'concrete' },
  accessRamp: {
    bounds: { minX: 3, minY: 0, maxX: 6, maxY: 5 },
    top: ([, y]) => (HIGH_LEVEL * y) / 5,
    topMaterialId: 'asphalt',
  },
};

function getLawnHeight(kind: SiteKind, point: Point): number {
  if (kind === 'slope') return LOW_LEVEL + (RELIEF_HEIGHT * point[1]) / CELLS_PER_SIDE;
  if (kind === 'paving') return 2 * LOW_LEVEL + (RELIEF_HEIGHT * point[1]) / (2 * CELLS_PER_SIDE);
  if (kind === 'plot') return PLOT_LEVEL;
  if (kind !== 'mound') return HIGH_LEVEL;
  const radiusRatio = Math.min(getDistance(point, CENTER) / CENTER[0], 1);
  return LOW_LEVEL + RELIEF_HEIGHT * (1 - radiusRatio ** 2) ** 2;
}

function createBoundaryFaces(): Face[] {
  const corners = createRectangle(CENTER, CELLS_PER_SIDE - 1.4, CELLS_PER_SIDE - 1.4);
  const createBox = (
    points: readonly Point[],
    margin: number,
    height: number,
    materialId: string,
  ): Face[] => {
    const outline = getBoundsCorners(expandBounds(getBounds(points), margin));
    return createPrism({ outline, bottom: PLOT_LEVEL, top: PLOT_LEVEL + height, materialId });
  };
  return [
    ...getPolygonEdges(corners).flatMap((side) =>
      createBox(side, 0.12, 0.05, FIXTURE_APPEARANCES.whiteTrim.id),
    ),
    ...corners.flatMap((corner) => createBox([corner], 0.2, 1.3, FIXTURE_APPEARANCES.surveyMarker.id)),
  ];
}

/** Returns a picture of a block of ground with a feature of `kind`, built from columns of earth. */
export function createTerrainPicture(kind: SiteKind): ColoredPolygon[] {
  const cut = CUTS[kind];
  const lawn: CellSurface = { top: (point) => getLawnHeight(kind, point), topMaterialId: 'grass' };
  const cellCenters = Array.from({ length: CELLS_PER_SIDE ** 2 }, (_, index): Point => [
    (index % CELLS_PER_SIDE) + 0.5,
    CELLS_PER_SIDE - Math.floor(index / CELLS_PER_SIDE) - 0.5,
  ]);
  const faces = cellCenters.flatMap((center) => {
    const surface = cut && isPointInBounds(center, cut.bounds) ? cut : lawn;
    return createPrism({ ...surface, outline: createRectangle(center, 1, 1), bottom: 0, materialId: 'soil' });
  });
  return createAxonometricView(
    kind === 'plot' ? faces.concat(createBoundaryFaces()) : faces,
    VIEW_ANGLE,
    ({ materialId, vertices }) => {
      const isInnerSide = materialId === 'soil' && vertices.some(([x, y]) => x < CELLS_PER_SIDE && y > 0);
      return getAppearance(isInnerSide && kind !== 'excavation' ? 'stucco-white' : materialId).color;
    },
  );
}
