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
const MIN_OPENING_WIDTH = 0.27;

/** A door narrows by this fraction at each side to clear an oblique jamb. */
const JAMB_FRACTION = 0.12;

function chooseStyle(opening: DetectedOpening, building: Building): OpeningStyleFields {
  const { symbol, lineCount } = opening;
  if (symbol) return { kind: 'door', styleId: symbol.leafCount === 1 ? 'door-hinged' : 'door-double' };
  if (lineCount === 0) return { kind: 'door', styleId: 'door-doorway' };
  if (isInFacade(opening, building)) return { kind: 'window', styleId: 'window-casement' };
  return { kind: 'door', styleId: lineCount === 1 ? 'door-doorway' : 'door-sliding' };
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
    return usableOpening ? [usableOpening] : [];
  });
  return { walls, openings };
}
