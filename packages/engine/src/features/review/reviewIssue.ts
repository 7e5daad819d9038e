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
  missingWindow: { severity: 'warning', elementKind: 'room' },
  uncoveredRoom: { severity: 'warning', elementKind: 'room' },
  selfIntersectingRoof: { severity: 'warning', elementKind: 'roof' },
  blockedDoor: { severity: 'warning', elementKind: 'opening' },
  objectThroughWall: { severity: 'warning', elementKind: 'object' },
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
  | 'doorBlockedByObject'
  | 'doorBlockedByGround';

export interface ReviewIssue {
  code: ReviewCode;
  severity: ReviewSeverity;
  messageKey: ReviewMessageKey;
  /** For `floorWithoutAccess`, the largest room of the floor. */
  elementId: string;
  elementKind: ElementKind;
  floorId: string;
  /** The plan position of the fault. */
  position: Point;
  /** The other wall, or the obstacle. */
  relatedElementId?: string;
  /** The value that the message quotes, in m, or in m² for `uncoveredRoom`. */
  measurement?: number;
}

type IssueFields = Omit<ReviewIssue, 'code' | 'severity' | 'elementKind' | 'messageKey'> & {
  messageKey?: ReviewMessageKey;
};

export function createIssue(code: ReviewCode, fields: IssueFields): ReviewIssue {
  return { code, messageKey: code, ...ISSUE_TYPES[code], ...fields };
}

/** Identifies an issue across edits. An element has at most one issue of each code. */
export function getReviewIssueKey({ code, elementId }: ReviewIssue): string {
  return `${code}:${elementId}`;
}
