import {
  getBoundsCorners,
  getDotProduct,
  getFloorGeometry,
  getOutwardNormal,
  getRegionEdges,
  getValueRange,
  interpolatePoint,
  intersectShapes,
  isPointInAnyRegion,
  offsetPoint,
  type Project,
  type Region,
  removeSlivers,
  type Segment,
  SLAB_THICKNESS,
} from '@atrio/engine';

import { LabelLayout } from '../plan/labelLayout';
import type { Primitive } from '../primitives/primitive';
import { rotateBox } from '../projections/buildingModel';
import { type BuildingPlane, createBuildingPlane, projectBuilding } from '../projections/projectBuilding';
import type { Building } from './building';
import {
  drawHeightChains,
  drawLevelMarks,
  getLevels,
  HEIGHT_CHAINS_WIDTH,
  LEVEL_MARK_WIDTH,
} from './levelMarks';
import { drawProjectedTags } from './openingTags';
import { drawSectionRoomLabels } from './sectionRoomLabels';
import type { DrawingInput, View } from './view';

/** Distance in meters from the building to the plane of an elevation. */
const ELEVATION_GAP = 0.05;
/** An edge within this distance of the ground line, in meters, coincides with it. */
const GROUND_LINE_DISTANCE = 0.01;
const ELEVATION_TURN_COUNTS = [0, 1, 2, 3];
/** Space for the texts of the highest and the lowest level mark, as multiples of `textSize`. */
const TEXT_MARGINS = { top: 1.3, bottom: 2.3 };
/** As a multiple of `textSize`. */
const MIN_HATCH_SPACING = 0.5;

/** Returns the dashed outline of the floors where more than their slab lies behind `groundRegions`. */
function drawUndergroundOutline(
  project: Project,
  { right }: BuildingPlane,
  groundRegions: Region[],
): Primitive[] {
  const floorOutlines = project.floors.flatMap(({ id, elevation, height }) =>
    getFloorGeometry(project, id).footprint.map(({ polygon }) => {
      const { start, end } = getValueRange(polygon.map((point) => getDotProduct(point, right)));
      return getBoundsCorners({
        minX: start,
        maxX: end,
        minY: elevation - SLAB_THICKNESS,
        maxY: elevation + height,
      });
    }),
  );
  const isBelowGroundLine = (edge: Segment): boolean =>
    isPointInAnyRegion(
      offsetPoint(interpolatePoint(...edge, 0.5), getOutwardNormal(edge), GROUND_LINE_DISTANCE),
      groundRegions,
    );
  return removeSlivers(intersectShapes(floorOutlines, groundRegions), SLAB_THICKNESS)
    .flatMap(getRegionEdges)
    .filter(isBelowGroundLine)
    .map((edge) => ({
      type: 'polyline',
      layer: 'walls',
      points: [...edge],
      lineWeight: 'thin',
      isDashed: true,
    }));
}

/** Returns the four elevations, counter-clockwise from the one nearest to plan south, and then the sections. */
export function createProjectedViews(input: DrawingInput, building: Building): View[] {
  const { model, box, sections } = building;
  const { project, displayFormat, labels } = input;
  const levels = getLevels(input, building);

  const createView = (title: string, plane: BuildingPlane, kind: 'elevation' | 'section'): View => ({
    title,
    getBounds: (textSize) => ({
      minX: plane.bounds.minX - HEIGHT_CHAINS_WIDTH * textSize,
      maxX: plane.bounds.maxX + LEVEL_MARK_WIDTH * textSize,
      minY: Math.min(plane.bounds.minY, box.minElevation - TEXT_MARGINS.bottom * textSize),
      maxY: Math.max(plane.bounds.maxY, box.maxElevation + TEXT_MARGINS.top * textSize),
    }),
    drawDimensions: (textSize) => drawHeightChains(levels, plane.bounds, displayFormat, textSize),
    *draw(textSize) {
      const projection = yield* projectBuilding(model, plane, MIN_HATCH_SPACING * textSize);
      yield 1;
      const layout = new LabelLayout();
      const tags = drawProjectedTags(input, plane, projection.depthBuffer, layout, textSize);
      yield 1;
      return projection.primitives.concat(
        tags.flatMap((tag) => tag.primitives),
        kind === 'section'
          ? drawSectionRoomLabels(input, plane, projection, layout, textSize)
          : drawUndergroundOutline(project, plane, projection.groundRegions),
        drawLevelMarks(levels, plane.bounds, displayFormat, textSize),
      );
    },
  });

  const turnCounts = input.includesElevations ? ELEVATION_TURN_COUNTS : [];
  const elevations = turnCounts.map((turnCount) => {
    const depth = rotateBox(box, turnCount).minY - ELEVATION_GAP;
    const title = labels.getElevationTitle(model.angle + (turnCount - 1) * 90);
    return createView(title, createBuildingPlane(project, model, box, { turnCount, depth }), 'elevation');
  });
  return elevations.concat(
    sections.map(({ letter, plane }) => createView(labels.getSectionTitle(letter), plane, 'section')),
  );
}
