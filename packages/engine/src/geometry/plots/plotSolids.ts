import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import type { Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { interpolatePoint } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import type { Project } from '../../model/schemas/projectSchema';
import { createBeam, createPrism } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import type { HeightField } from '../terrain/relief';
import { createTerrainHeightField } from '../terrain/terrainHeight';
import { getPlotSides, type PlotSideGeometry } from './plotGeometry';

const STAKE = { width: 0.14, depth: 0.2, height: 0.65, capHeight: 0.2 };
/** The line is centered on the ground, so half of it shows. */
const LINE_SECTION = { width: 0.1, height: 0.14 };
const LINE_PART_LENGTH = 1.5;
const MAX_LINE_PART_COUNT = 60;

function createStake(corner: Point, getGroundHeight: HeightField): Face[][] {
  const outline = createRectangle(corner, STAKE.width, STAKE.width);
  const ground = getGroundHeight(corner);
  const top = ground + STAKE.height;
  return [
    createPrism({ outline, bottom: ground - STAKE.depth, top, materialId: FIXTURE_APPEARANCES.whiteTrim.id }),
    createPrism({
      outline,
      bottom: top,
      top: top + STAKE.capHeight,
      materialId: FIXTURE_APPEARANCES.surveyMarker.id,
    }),
  ];
}

function createLine({ segment, length, outward }: PlotSideGeometry, getGroundHeight: HeightField): Face[][] {
  if (length < TOLERANCE) return [];
  const partCount = Math.min(Math.ceil(length / LINE_PART_LENGTH), MAX_LINE_PART_COUNT);
  const points = Array.from({ length: partCount + 1 }, (_, index) => {
    const point = interpolatePoint(...segment, index / partCount);
    return toPoint3(point, getGroundHeight(point));
  });
  return points.slice(1).map((end, index) =>
    createBeam({
      ...LINE_SECTION,
      start: points[index],
      end,
      widthAxis: toPoint3(outward, 0),
      materialId: FIXTURE_APPEARANCES.whiteTrim.id,
    }),
  );
}

/** Returns a line on the ground along each boundary, with a stake at each corner. */
export function createPlotSolids(project: Project): Solid[] {
  const getGroundHeight = createTerrainHeightField(project, { ignoresPits: true });
  return project.plots.flatMap((plot) =>
    getPlotSides(plot)
      .flatMap((side) => [
        ...createStake(side.segment[0], getGroundHeight),
        ...createLine(side, getGroundHeight),
      ])
      .map((faces): Solid => ({ elementId: plot.id, layer: 'plot', faces })),
  );
}
