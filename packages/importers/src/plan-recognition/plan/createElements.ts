import { resolveOpeningStyle } from '@atrio/catalog';
import {
  createId,
  createProject,
  createWall,
  findBlockingWall,
  findMinimum,
  flatMapInSteps,
  getDotProduct,
  getIntervalLength,
  getOppositeSide,
  intersectIntervals,
  type Interval,
  type Opening,
  type Point,
  type Project,
  roundToStep,
  subtractIntervals,
  type Wall,
} from '@atrio/engine';

import { INK_MARGIN } from '../ink/extractInk';
import type { Stage } from '../math/stage';
import {
  areAligned,
  doStripsTouch,
  getStripPoint,
  getStripRange,
  projectStrip,
  type Strip,
  transposeStrip,
} from '../math/strip';
import type { DetectedOpening } from '../openings/detectedOpening';
import { type Building, isInFacade } from './building';

type OpeningStyleFields = Pick<Opening, 'kind' | 'styleId'>;

/** The position of an opening along one of the walls, in pixels. */
interface Placement {
  wallIndex: number;
  along: Interval;
}

/** In meters. */
const THICKNESS_STEP = 0.01;
const MAX_ENTRANCE_WIDTH = 1.1;
const MIN_OPENING_WIDTH = 0.27;

/** A door narrows by this fraction at each side to clear an oblique jamb. */
const JAMB_FRACTION = 0.12;

/** A partition is misread if a door that cannot be used takes this fraction of its length. */
const MIN_SPURIOUS_DOOR_FRACTION = 0.6;

const STYLE_IDS_BY_LEAF_COUNT: Partial<Record<number, string>> = { 1: 'door-hinged', 2: 'door-double' };

function chooseStyle(opening: DetectedOpening, building: Building): OpeningStyleFields {
  const { symbol, lineCount } = opening;
  if (symbol) return { kind: 'door', styleId: STYLE_IDS_BY_LEAF_COUNT[symbol.leafCount] ?? 'door-sliding' };
  if (!isInFacade(opening, building))
    return { kind: 'door', styleId: lineCount > 1 ? 'door-sliding' : 'door-doorway' };
  const isEntrance = lineCount === 0 && opening.length <= MAX_ENTRANCE_WIDTH * building.pixelsPerMeter;
  return isEntrance
    ? { kind: 'door', styleId: 'door-hinged' }
    : { kind: 'window', styleId: 'window-casement' };
}

/** Returns the longest part of `opening` that lies on one of `strips` and clear of the other `placements`. */
function findPlacement(opening: Strip, strips: Strip[], placements: Placement[]): Placement | undefined {
  const parts = strips.flatMap((strip, wallIndex) => {
    if (!areAligned(strip, opening) || !doStripsTouch(strip, opening, 0)) return [];
    const interval = intersectIntervals(
      projectStrip({ ...opening, thickness: 0 }, strip).along,
      getStripRange(strip).along,
    );
    const occupied = placements.filter((other) => other.wallIndex === wallIndex).map(({ along }) => along);
    const junctions = strips
      .filter((other) => areAligned(transposeStrip(other), strip) && doStripsTouch(other, opening, 0))
      .map((other) => projectStrip(other, strip).along);
    return subtractIntervals(interval, [...occupied, ...junctions]).map((along) => ({ wallIndex, along }));
  });
  return findMinimum(parts, ({ along }) => -getIntervalLength(along));
}

function getSwing(
  { symbol, direction }: DetectedOpening,
  host: Strip,
): Pick<Opening, 'hingeSide' | 'swingSide'> {
  if (!symbol) return { hingeSide: 'start', swingSide: 'left' };
  const isAlongHost = getDotProduct(direction, host.direction) > 0;
  return {
    hingeSide: (symbol.hingeSide === 'start') === isAlongHost ? 'start' : 'end',
    // The plan's y axis points up and the picture's points down, which exchanges left and right.
    swingSide: symbol.swingSign > 0 === isAlongHost ? 'right' : 'left',
  };
}

/** Returns `door`, or the most similar door that no wall blocks, if there is one. */
function unblockDoor(project: Project, wall: Wall, door: Opening): Opening | undefined {
  const alternatives: Opening[] = [
    door,
    {
      ...door,
      offset: door.offset + JAMB_FRACTION * door.width,
      width: (1 - 2 * JAMB_FRACTION) * door.width,
    },
    { ...door, hingeSide: door.hingeSide === 'start' ? 'end' : 'start' },
    { ...door, swingSide: getOppositeSide(door.swingSide) },
    { ...door, styleId: 'door-sliding' },
  ];
  return alternatives.find((alternative) => !findBlockingWall(project, wall, alternative));
}

/** Converts the assembled `strips` and the openings of `building` to elements in meters, on a floor of their own. */
export function* createElements(
  strips: Strip[],
  building: Building,
): Stage<{ walls: Wall[]; openings: Opening[] }> {
  const { pixelsPerMeter } = building;
  const toPlanPoint = ([x, y]: Point): Point => [
    (x - INK_MARGIN) / pixelsPerMeter,
    (INK_MARGIN - y) / pixelsPerMeter,
  ];
  const emptyProject = createProject({ id: createId(), name: 'Recognized plan', unit: 'metric' });
  const walls = yield* flatMapInSteps(strips, (strip) => [
    {
      ...createWall(emptyProject, {
        floorId: emptyProject.floors[0].id,
        start: toPlanPoint(strip.origin),
        end: toPlanPoint(getStripPoint(strip, strip.length)),
        thickness: roundToStep(strip.thickness / pixelsPerMeter, THICKNESS_STEP),
      }),
      id: createId(),
    },
  ]);
  const project = { ...emptyProject, walls };

  const placements: Placement[] = [];
  const spuriousWallIds = new Set<string>();
  const openings = yield* flatMapInSteps(building.openings, (detected) => {
    const placement = findPlacement(detected, strips, placements);
    if (!placement || getIntervalLength(placement.along) < MIN_OPENING_WIDTH * pixelsPerMeter) return [];
    placements.push(placement);
    const { wallIndex, along } = placement;
    const style = chooseStyle(detected, building);
    const opening: Opening = {
      id: createId(),
      wallId: walls[wallIndex].id,
      ...style,
      ...resolveOpeningStyle(style).defaultSize,
      ...getSwing(detected, strips[wallIndex]),
      offset: along.start / pixelsPerMeter,
      width: getIntervalLength(along) / pixelsPerMeter,
      isExisting: false,
    };
    const usableOpening = opening.kind === 'door' ? unblockDoor(project, walls[wallIndex], opening) : opening;
    if (usableOpening) return [usableOpening];
    const fillsWall = getIntervalLength(along) > MIN_SPURIOUS_DOOR_FRACTION * strips[wallIndex].length;
    if (fillsWall && !isInFacade(detected, building)) spuriousWallIds.add(opening.wallId);
    return [];
  });
  return {
    walls: walls.filter(({ id }) => !spuriousWallIds.has(id)),
    openings: openings.filter(({ wallId }) => !spuriousWallIds.has(wallId)),
  };
}
