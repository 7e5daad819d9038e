import { getRoomUsages, isHabitable, isUsableIndoorRoom } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import { requiresRoof } from './checks/checkRoofCoverage';
import { getFloorObstacles } from './obstacles';

const REVIEW_TOPICS = [
  'access',
  'walls',
  'openings',
  'windows',
  'stairs',
  'ramps',
  'elevators',
  'roofs',
  'objects',
  'plot',
] as const;
type ReviewTopic = (typeof REVIEW_TOPICS)[number];

export interface ReviewCoverage {
  /** The topics for which the project has elements to check. */
  checkedTopics: ReviewTopic[];
  /** The indoor rooms that the daylight check skips, because neither their type nor their name gives their usage. */
  skippedRoomCount: number;
  /** True if indoor rooms were not checked for cover, because the project has no roof. */
  skipsRoofs: boolean;
}

/** Returns what `reviewProject` checks in `project`, and what it skips. */
export function getReviewCoverage(project: Project): ReviewCoverage {
  const indoorRooms = project.rooms.filter(isUsableIndoorRoom);
  const isChecked: Record<ReviewTopic, boolean> = {
    access: indoorRooms.length > 0,
    walls: project.walls.length > 0,
    openings: project.openings.length > 0,
    windows: indoorRooms.some(isHabitable),
    stairs: project.stairs.length > 0,
    ramps: project.ramps.length > 0,
    elevators: project.elevators.length > 0,
    roofs: requiresRoof(project),
    objects: project.floors.some(({ id }) => getFloorObstacles(project, id).length > 0),
    plot: project.plots.length > 0 && project.rooms.length > 0,
  };
  return {
    checkedTopics: REVIEW_TOPICS.filter((topic) => isChecked[topic]),
    skippedRoomCount: indoorRooms.filter((room) => getRoomUsages(room).length === 0).length,
    skipsRoofs: indoorRooms.length > 0 && !isChecked.roofs && !project.isPartOfBuilding,
  };
}
