import type { Project } from '@atrio/engine';
import type { Box3 } from 'three';

import { getEntranceHeading } from '../walking/entrances';
import type { CameraPose, ViewAngles } from './cameraPose';
import { DEFAULT_FRAMING, frameBounds } from './orbit';
import { OrbitController } from './orbitController';

/** Degrees between the entrance's axis and the first view, which shows two facades. */
const ENTRANCE_VIEW_ANGLE = 28;
/** Steep enough to look into rooms that have no roof. */
export const OPEN_ROOMS_PITCH = -42;
const COVER_FRAMING = { fieldOfView: 40, fillRatio: 0.92 };

/** Returns the heading from which the front door and a second facade are in view. */
export function getFrontHeading(project: Project): number {
  return getEntranceHeading(project) + ENTRANCE_VIEW_ANGLE;
}

export function getBuildingAngles(project: Project): ViewAngles {
  const hasOpenRooms = project.rooms.length > 0 && project.roofs.length === 0;
  return {
    heading: getFrontHeading(project),
    pitch: hasOpenRooms ? OPEN_ROOMS_PITCH : DEFAULT_FRAMING.pitch,
  };
}

/** Returns the pose that shows all of `buildingBounds` from the front, in a picture with the given `aspect`. */
export function getCoverPose(project: Project, buildingBounds: Box3, aspect: number): CameraPose {
  const orbit = frameBounds(buildingBounds, aspect, { ...getBuildingAngles(project), ...COVER_FRAMING });
  return new OrbitController(orbit).getPose(project);
}
