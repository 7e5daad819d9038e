import type { Project } from '@atrio/engine';
import type { Box3 } from 'three';

import type { CameraPose, ViewAngles } from '../display/cameraPose';
import { getFacadeHeading } from '../walking/entrances';
import { DEFAULT_FRAMING, frameBounds } from './orbit';
import { OrbitController } from './orbitController';

/** Degrees between the main facade's normal and the first view, which shows two facades. */
const FACADE_VIEW_ANGLE = 28;
/** Steep enough to look into rooms that have no roof. */
export const OPEN_ROOMS_PITCH = -42;
const COVER_FRAMING = { fieldOfView: 40, fillRatio: 0.86 };

/** Returns the heading from which the main facade and a second one are in view. */
export function getFrontHeading(project: Project): number {
  return getFacadeHeading(project) + FACADE_VIEW_ANGLE;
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
