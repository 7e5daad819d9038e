import {
  type Bounds,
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

import { placeFiguresWithin } from '../dimensions/placeFigures';
import { LabelLayout } from '../plan/labelLayout';
import type { Primitive } from '../primitives/primitive';
import { mergeBoxes, rotateBox } from '../projections/buildingModel';
import { type BuildingPlane, createBuildingPlane, projectBuilding } from '../projections/projectBuilding';
import type { Building } from './building';
import { removeGardenWalls } from './gardenWalls';
import {
  drawGroundLevels,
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

function createProjectedView(
  input: DrawingInput,
  building: Building,
  kind: 'elevations' | 'sections',
  title: string,
  plane: BuildingPlane,
): View {
  const { model, box } = building;
  const { project, displayFormat } = input;
  const levels = getLevels(input, building);
  const getBounds = (textSize: number): Bounds => ({
    minX: plane.bounds.minX - HEIGHT_CHAINS_WIDTH * textSize,
    maxX: plane.bounds.maxX + LEVEL_MARK_WIDTH * textSize,
    minY: Math.min(plane.bounds.minY, box.minElevation - TEXT_MARGINS.bottom * textSize),
    maxY: plane.bounds.maxY + TEXT_MARGINS.top * textSize,
  });

  return {
    kind,
    title,
    getBounds,
    drawDimensions: (textSize) =>
      placeFiguresWithin(
        drawHeightChains(levels, plane.bounds, displayFormat, textSize),
        getBounds(textSize),
        {
          ...getBounds(textSize),
          minX: rotateBox(box, plane.turnCount).minX,
        },
      ),
    *draw(textSize) {
      const projection = yield* projectBuilding(model, plane, MIN_HATCH_SPACING * textSize);
      yield 1;
      const layout = new LabelLayout();
      const tags = drawProjectedTags(input, plane, projection.depthBuffer, layout, textSize);
      yield 1;
      return projection.primitives.concat(
        tags.flatMap((tag) => tag.primitives),
        kind === 'sections'
          ? drawSectionRoomLabels(input, plane, projection, layout, textSize).concat(
              drawGroundLevels(input, plane, textSize),
            )
          : drawUndergroundOutline(project, plane, projection.groundRegions),
        drawLevelMarks(levels, plane.bounds, displayFormat, textSize),
      );
    },
  };
}

/** Returns the four elevations, counter-clockwise from the one nearest to plan south. */
export function createElevationViews(input: DrawingInput, building: Building): View[] {
  const { project, labels } = input;
  const model = removeGardenWalls(project, building.model);
  const box = mergeBoxes(model.solids);
  return ELEVATION_TURN_COUNTS.map((turnCount) => {
    const depth = rotateBox(box, turnCount).minY - ELEVATION_GAP;
    const title = labels.getElevationTitle(model.angle + (turnCount - 1) * 90);
    const plane = createBuildingPlane(project, model, box, { turnCount, depth });
    return createProjectedView(input, { ...building, model, box }, 'elevations', title, plane);
  });
}

export function createSectionViews(input: DrawingInput, building: Building): View[] {
  return building.sections.map(({ letter, plane }) =>
    createProjectedView(input, building, 'sections', input.labels.getSectionTitle(letter), plane),
  );
}
