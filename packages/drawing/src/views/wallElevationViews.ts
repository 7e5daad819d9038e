import {
  type Bounds,
  expandBounds,
  findProjectMaterial,
  flatMapInSteps,
  formatLength,
  getBounds,
  getDotProduct,
  getFloor,
  getVectorAngle,
  groupItems,
  isServicePoint,
  type Point,
  type Task,
  WALL_UNIT_HEIGHTS,
  type WallBand,
  WORKTOP_HEIGHT,
} from '@atrio/engine';

import { type Chain, createChain } from '../dimensions/chain';
import { CHAIN_SPACING, drawChainStack, stackChains } from '../dimensions/chainStack';
import { placeFiguresWithin } from '../dimensions/placeFigures';
import { createParagraph, LINE_HEIGHT, wrapLines } from '../primitives/annotations';
import type { Primitive } from '../primitives/primitive';
import { projectBuilding } from '../projections/projectBuilding';
import type { Building } from './building';
import { createWallModel, createWallSurface, type WallSurface } from './roomWallModel';
import { getRoomWalls, isFacingViewer, projectInterval, type RoomWall } from './roomWalls';
import type { DrawingInput, View, ViewGroup } from './view';

/** The plane lies this far in front of the wall, in meters, off the round positions of vertices. */
const VIEW_DISTANCE = 0.8537;
const VIEW_COUNTS = [6, 4];
// Lengths are multiples of `textSize`.
const CHAIN_GAP = 2;
const MARGIN = 1.5;
const NOTE_SIZE = 0.85;
const MIN_HATCH_SPACING = 0.5;

function getWainscots({ faces }: RoomWall): WallBand[] {
  return faces.flatMap(({ span }) => span.wainscot ?? []);
}

/** Returns the chains beneath a wall and to its left. Fixtures are located by their center lines. */
function createChainStacks(
  wall: RoomWall,
  { floorElevation, openings }: WallSurface,
  { minX, minY, maxX, maxY }: Bounds,
): Record<'widths' | 'heights', Chain[]> {
  const { right, fixtures, kitchen } = wall;
  const [width, height] = [createChain([maxX, minY], [minX, minY]), createChain([minX, minY], [minX, maxY])];
  const divideChain = (chain: Chain, points: Point[]): Chain => ({
    ...chain,
    points: [...chain.points, ...points.filter(([x, y]) => x >= minX && x <= maxX && y <= maxY)],
  });
  const centers = fixtures
    .filter((fixture) => !isServicePoint(fixture))
    .filter((fixture) => fixture.z < WORKTOP_HEIGHT && isFacingViewer(fixture, right))
    .map(({ x, y }) => getDotProduct([x, y], right));
  const joints = kitchen.units
    .map((unit) => projectInterval(unit.leg, unit, right))
    .flatMap(({ start, end }) => [start, end]);
  const jambs = openings.flatMap(({ extent }) => [extent.start, extent.end]);
  const unitHeights = [
    ...(kitchen.units.length > 0 ? [WORKTOP_HEIGHT] : []),
    ...(kitchen.wallUnits.length > 0 ? [WALL_UNIT_HEIGHTS.start, WALL_UNIT_HEIGHTS.end] : []),
  ];
  const tileHeights = [...getWainscots(wall), ...kitchen.splashbacks].map((band) => band.height);
  const heightPoints = [...unitHeights, ...tileHeights].map((value): Point => [minX, floorElevation + value]);
  return {
    widths: stackChains(
      [[...joints, ...centers], jambs].map((xs) =>
        divideChain(
          width,
          xs.map((x) => [x, minY]),
        ),
      ),
      width,
    ),
    heights: stackChains([divideChain(height, heightPoints)], height),
  };
}

function getFinishNote({ project, displayFormat, labels }: DrawingInput, wall: RoomWall): string {
  const getName = (id: string): string =>
    findProjectMaterial(project, id)?.name[displayFormat.language] ?? id;
  const wainscotNotes = getWainscots(wall).map(({ materialId, height }) =>
    labels.getWainscotNote(getName(materialId), formatLength(height, displayFormat)),
  );
  const splashbackNotes = Array.from(
    groupItems(wall.kitchen.splashbacks, ({ materialId }) => materialId),
    ([materialId, bands]) =>
      labels.getSplashbackNote(
        getName(materialId),
        formatLength(Math.max(...bands.map(({ height }) => height)), displayFormat),
      ),
  );
  const finishNames = wall.faces.map(({ geometry, span }) =>
    getName(span.finishId ?? geometry.wall.materialId),
  );
  return [...new Set([...wainscotNotes, ...splashbackNotes, ...finishNames])].join(' · ');
}

function createWallView(input: DrawingInput, building: Building, wall: RoomWall): View[] {
  const { project, displayFormat, labels, fixtureSolids } = input;
  const surface = createWallSurface(project, wall);
  if (surface.regions.length === 0) return [];
  const bounds = getBounds(surface.regions.flatMap(({ polygon }) => polygon));
  const { widths, heights } = createChainStacks(wall, surface, bounds);
  const note = getFinishNote(input, wall);
  const getNoteLines = (textSize: number): string[] =>
    wrapLines(note, NOTE_SIZE * textSize, bounds.maxX - bounds.minX + MARGIN * textSize);
  const getViewBounds = (textSize: number): Bounds => ({
    minX: bounds.minX - (MARGIN + heights.length * CHAIN_SPACING) * textSize,
    minY: bounds.minY - (MARGIN + widths.length * CHAIN_SPACING) * textSize,
    maxX: bounds.maxX + MARGIN * textSize,
    maxY: bounds.maxY + (getNoteLines(textSize).length + 0.5) * LINE_HEIGHT * NOTE_SIZE * textSize,
  });

  return [
    {
      kind: 'wallElevations',
      title: labels.getWallTitle(getVectorAngle(wall.right) + 90),
      getBounds: getViewBounds,
      drawDimensions: (textSize) =>
        placeFiguresWithin(
          [widths, heights].flatMap((chains) =>
            drawChainStack(chains, CHAIN_GAP * textSize, { displayFormat, textSize }),
          ),
          getViewBounds(textSize),
          { ...getViewBounds(textSize), minX: bounds.minX, minY: bounds.minY },
        ),
      *draw(textSize) {
        const solids = building.model.solids.map(({ solid }) => solid).concat(fixtureSolids);
        const model = createWallModel(project, wall, surface, solids);
        yield 0;
        const plane = {
          turnCount: 0,
          right: wall.right,
          depth: wall.depth - VIEW_DISTANCE,
          bounds: expandBounds(bounds, textSize),
        };
        const { primitives } = yield* projectBuilding(model, plane, MIN_HATCH_SPACING * textSize);
        const lines = getNoteLines(textSize);
        const noteSize = NOTE_SIZE * textSize;
        return primitives.concat(
          surface.regions.map(({ polygon }): Primitive => ({
            type: 'polygon',
            layer: 'walls',
            points: polygon,
            lineWeight: 'heavy',
          })),
          createParagraph(
            lines,
            [bounds.minX, bounds.maxY + lines.length * LINE_HEIGHT * noteSize],
            noteSize,
            { alignment: 'left' },
          ),
        );
      },
    },
  ];
}

/** Returns one group of wall elevations for each kitchen and bathroom. */
export function* createWallElevationGroups(input: DrawingInput, building: Building): Task<ViewGroup[]> {
  const { project, labels } = input;
  const groups: ViewGroup[] = [];
  for (const walls of yield* getRoomWalls(project)) {
    const [{ room }] = walls;
    const title = labels.getWallElevationsTitle(
      labels.getRoomName(room),
      labels.getFloorName(getFloor(project, room.floorId)),
    );
    const views = yield* flatMapInSteps(walls, (wall) => createWallView(input, building, wall));
    groups.push({ kind: 'projection', title, views, viewCounts: VIEW_COUNTS });
  }
  return groups;
}
