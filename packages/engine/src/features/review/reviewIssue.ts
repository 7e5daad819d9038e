import type { Point } from '../../foundation/math/point';
import type { ElementKind } from '../../model/queries/elementRef';

export type ReviewSeverity = 'error' | 'warning';

const ISSUE_TYPES = {
  floorWithoutAccess: { severity: 'error', elementKind: 'room' },
  roomWithoutAccess: { severity: 'error', elementKind: 'room' },
  overlappingWalls: { severity: 'error', elementKind: 'wall' },
  openingExceedsWallLength: { severity: 'error', elementKind: 'opening' },
  wallGap: { severity: 'warning', elementKind: 'wall' },
  riserExceedsLimit: { severity: 'warning', elementKind: 'stair' },
  insufficientHeadroom: { severity: 'warning', elementKind: 'stair' },
  blockedStair: { severity: 'warning', elementKind: 'stair' },
  stairWithoutLanding: { severity: 'warning', elementKind: 'stair' },
  blockedRamp: { severity: 'warning', elementKind: 'ramp' },
  insufficientRampHeadroom: { severity: 'warning', elementKind: 'ramp' },
  rampWithoutLanding: { severity: 'warning', elementKind: 'ramp' },
  blockedElevator: { severity: 'warning', elementKind: 'elevator' },
  blockedElevatorDoor: { severity: 'warning', elementKind: 'elevator' },
  elevatorWithoutLanding: { severity: 'warning', elementKind: 'elevator' },
  missingWindow: { severity: 'warning', elementKind: 'room' },
  uncoveredRoom: { severity: 'warning', elementKind: 'room' },
  roomOpenToOutside: { severity: 'warning', elementKind: 'room' },
  selfIntersectingRoof: { severity: 'warning', elementKind: 'roof' },
  beyondSetback: { severity: 'warning', elementKind: 'plot' },
  unbuiltRoofOpening: { severity: 'warning', elementKind: 'roofOpening' },
  blockedDoor: { severity: 'warning', elementKind: 'opening' },
  doorAboveDrop: { severity: 'warning', elementKind: 'opening' },
  blockedWindow: { severity: 'warning', elementKind: 'opening' },
  buriedWindow: { severity: 'warning', elementKind: 'opening' },
  roofAcrossWindow: { severity: 'warning', elementKind: 'roof' },
  objectThroughWall: { severity: 'warning', elementKind: 'object' },
  objectOnStair: { severity: 'warning', elementKind: 'object' },
  objectOnRamp: { severity: 'warning', elementKind: 'object' },
  objectInElevator: { severity: 'warning', elementKind: 'object' },
  overlappingObjects: { severity: 'warning', elementKind: 'object' },
  floatingObject: { severity: 'warning', elementKind: 'object' },
  objectThroughRoof: { severity: 'warning', elementKind: 'object' },
  lowDoor: { severity: 'warning', elementKind: 'opening' },
  lowRoom: { severity: 'warning', elementKind: 'room' },
  objectWithoutFloor: { severity: 'warning', elementKind: 'object' },
  objectWithoutCeiling: { severity: 'warning', elementKind: 'object' },
  buriedObject: { severity: 'warning', elementKind: 'object' },
} as const satisfies Record<string, { severity: ReviewSeverity; elementKind: ElementKind }>;

export type ReviewCode = keyof typeof ISSUE_TYPES;

/** The code, or one of the more specific causes that a check distinguishes. */
export type ReviewMessageKey =
  | ReviewCode
  | 'roomWithUnreachableDoor'
  | 'roomWithDeadEndDoor'
  | 'roomOnUnreachableFloor'
  | 'openingExceedsWallHeight'
  | 'overlappingOpenings'
  | 'blockedStairBottom'
  | 'blockedStairTop'
  | 'roomWithoutDaylight'
  | 'uncoveredRooms'
  | 'beyondBoundary'
  | 'stairEndsInVoid'
  | 'objectAboveVoid'
  | 'doorAboveVoid'
  | 'doorBlockedByStair'
  | 'doorAboveStairwell'
  | 'doorBlockedByObject'
  | 'doorBlockedByGround';

export interface ReviewIssue {
  code: ReviewCode;
  severity: ReviewSeverity;
  messageKey: ReviewMessageKey;
  /** The element to move or change. One room represents all rooms that share a cause. */
  elementId: string;
  elementKind: ElementKind;
  floorId: string;
  /** The plan position of the fault. */
  position: Point;
  /** The other element of the conflict. */
  relatedElementId?: string;
  /** The value that the message quotes, in m, or in m² for `uncoveredRoom`. */
  measurement?: number;
}

type IssueFields = Omit<ReviewIssue, 'code' | 'severity' | 'elementKind' | 'messageKey'> &
  Partial<Pick<ReviewIssue, 'elementKind' | 'messageKey'>>;

export function createIssue(code: ReviewCode, fields: IssueFields): ReviewIssue {
  return { code, messageKey: code, ...ISSUE_TYPES[code], ...fields };
}

/** Identifies an issue across edits. An element has at most one issue of each code. */
export function getReviewIssueKey({ code, elementId }: ReviewIssue): string {
  return `${code}:${elementId}`;
}
