import type { Project } from '../../../model/schemas/projectSchema';
import type { ReviewIssue } from '../reviewIssue';

/** The edit that a fix makes, from which the app builds its localized message. */
export type ReviewFixAction =
  /** `fromRoomId` is null for a door to the outside. `roomId` may be a room on the way to the reported one. */
  | { type: 'addDoor'; roomId: string; fromRoomId: string | null }
  /** `direction` is the one that the window faces, in degrees from +x. */
  | { type: 'addWindow'; direction: number }
  | { type: 'addAccessRamp' }
  /** The stair leads from `fromRoomId` to `roomId` on the reported floor. */
  | { type: 'addStair'; roomId: string; fromRoomId: string }
  | { type: 'addRoof' }
  | { type: 'mergeWalls' }
  | { type: 'fitOpening' }
  | { type: 'lowerRiser' }
  | { type: 'closeGap'; addsDoor: boolean };

export interface ReviewFix {
  project: Project;
  action: ReviewFixAction;
}

/** Lazily yields unverified fixes for `issue`, the most suitable one first. */
export type FixGenerator = (project: Project, issue: ReviewIssue) => Generator<ReviewFix, void>;
