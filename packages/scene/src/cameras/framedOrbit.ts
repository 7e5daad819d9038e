import {
  findEntity,
  findMinimum,
  type Floor,
  getDistance3,
  getFloorExtent,
  getFloorGeometry,
  getVectorAngle,
  normalizeDegrees,
  type Point,
  type Project,
  toPoint3,
} from '@atrio/engine';

import { FOCUS_HEIGHT } from '../display/droppedWalls';
import type { ViewAngles } from '../display/cameraPose';
import type { ProjectScene } from '../project-scene/projectScene';
import { getBuildingAngles } from './buildingViews';
import { DEFAULT_FRAMING, frameBounds, framePoints, type FramingOptions, type Orbit } from './orbit';
import { cropFieldOfView } from './wideView';

const SINGLE_FLOOR_FRAMING = { heading: 98, pitch: -58, fieldOfView: 45 };
/** In landscape the height limits the building, and the top bar covers a part of it. */
const LANDSCAPE_FILL_RATIO = 0.88;
/** The fractions of the view that an outline may fill, between the controls at the top and the bottom. */
const OUTLINE_FILL_RATIOS = { width: 0.97, portraitHeight: 0.68, landscapeHeight: 0.8 };
/** A floor is displayed at a right angle to its plan if that shortens the distance to this fraction. */
const MAX_TURNED_DISTANCE_RATIO = 0.92;
/** How far an overview may be zoomed in and panned, as fractions of its framed distance. */
const OVERVIEW_TOLERANCES = { distance: 0.2, target: 0.04 };

/** Returns true if `orbit` shows about as much as `framedOrbit`, from any side. */
export function isNearFraming(orbit: Orbit, { distance, target }: Orbit): boolean {
  return (
    orbit.distance > (1 - OVERVIEW_TOLERANCES.distance) * distance &&
    getDistance3(orbit.target, target) < OVERVIEW_TOLERANCES.target * distance
  );
}

/** Returns the angle from -45° to 45° by which the longest wall of a floor deviates from the plan's axes. */
export function getGridAngle(project: Project, floorId: string): number {
  const longestWall = findMinimum(getFloorGeometry(project, floorId).walls, ({ length }) => -length);
  return longestWall ? (normalizeDegrees(getVectorAngle(longestWall.direction) + 45) % 90) - 45 : 0;
}

/** Returns the orbit from which the walls of `floor` along `outline` fill a view of `aspect`. */
export function frameOutline(outline: Point[], floor: Floor, angles: ViewAngles, aspect: number): Orbit {
  const { fieldOfView } = SINGLE_FLOOR_FRAMING;
  const { width, portraitHeight, landscapeHeight } = OUTLINE_FILL_RATIOS;
  const orbit = framePoints(
    outline.flatMap((point) => [
      toPoint3(point, floor.elevation),
      toPoint3(point, floor.elevation + floor.height),
    ]),
    floor.elevation + FOCUS_HEIGHT,
    { ...angles, fieldOfView: cropFieldOfView(fieldOfView, aspect) },
    [width * aspect, aspect > 1 ? landscapeHeight : portraitHeight],
  );
  return { ...orbit, fieldOfView };
}

function frameFocusBounds(
  scene: ProjectScene,
  floorId: string | null,
  aspect: number,
  options: Partial<FramingOptions>,
): Orbit {
  const { heading, pitch, fieldOfView, fillRatio } = { ...DEFAULT_FRAMING, ...options };
  const orbit = frameBounds(scene.getFocusBounds(floorId), aspect, {
    heading,
    pitch,
    fieldOfView: cropFieldOfView(fieldOfView, aspect),
    fillRatio: aspect > 1 ? LANDSCAPE_FILL_RATIO : fillRatio,
  });
  return { ...orbit, fieldOfView };
}

/**
 * Returns the default view of a floor, or of the whole building for `null`. Without `floorHeading`, a floor's long
 * side follows the long side of the view.
 */
export function getFramedOrbit(
  scene: ProjectScene,
  floorId: string | null,
  aspect: number,
  floorHeading?: number,
): Orbit {
  const { project } = scene.contents;
  const floor = floorId === null ? undefined : findEntity(project, 'floors', floorId);
  if (!floor) return frameFocusBounds(scene, null, aspect, getBuildingAngles(project));
  const outline = [
    ...getFloorGeometry(project, floor.id).walls.flatMap((wall) => wall.outline),
    ...getFloorExtent(project, floor.id).flatMap(({ polygon }) => polygon),
  ];
  if (outline.length === 0) return frameFocusBounds(scene, floor.id, aspect, SINGLE_FLOOR_FRAMING);

  const frameFrom = (heading: number): Orbit =>
    frameOutline(outline, floor, { heading, pitch: SINGLE_FLOOR_FRAMING.pitch }, aspect);
  if (floorHeading !== undefined) return frameFrom(floorHeading);
  const planOrbit = frameFrom(SINGLE_FLOOR_FRAMING.heading + getGridAngle(project, floor.id));
  const turnedOrbit = frameFrom(planOrbit.heading - 90);
  return turnedOrbit.distance < MAX_TURNED_DISTANCE_RATIO * planOrbit.distance ? turnedOrbit : planOrbit;
}
