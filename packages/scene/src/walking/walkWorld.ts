import {
  type Bounds,
  clampValue,
  expandBounds,
  findMinimum,
  getBounds,
  getClosestSegmentPoint,
  getDirection,
  getDistance,
  getDistance3,
  getProjectionRatio,
  getTerrainHeight,
  getVectorLength,
  hasGround,
  interpolateValue,
  isPointInRegion,
  isWithinStep,
  MAX_STEP_HEIGHT,
  offsetPoint,
  type Point,
  type Point3,
  type Project,
  rotatePoint,
  TOLERANCE,
  toPlanPoint,
  toPoint3,
  toRadians,
} from '@atrio/engine';
import RBush from 'rbush';

import type { ArchitectureModels } from '../objects/architectureModels';
import { type BoundedCollider, createArchitectureColliders } from './architectureColliders';
import { type Barrier, getBarriers } from './barriers';
import { getPlatforms, type Platform } from './platforms';

export const EYE_HEIGHT = 1.6;
export const WALKER_RADIUS = 0.25;
const HEAD_HEIGHT = EYE_HEIGHT + 0.1;
const SHOULDER_HEIGHT = 1.3;
/** Two free positions less than twice the radius apart cannot have a barrier between them. */
const MAX_SUBSTEP_DISTANCE = WALKER_RADIUS;
const SUBSTEP_LENGTH = 0.1;
const MAX_PUSH_COUNT = 6;
/** Added to each push, so that rounding does not leave the walker in contact. */
const CONTACT_MARGIN = 0.0001;
/** Deflections in degrees that let the walker slide along a drop or a retaining wall. */
const SLIDE_ANGLES = [0, 30, -30, 60, -60];

/** The collision model of a project. Positions are those of the walker's feet. */
export class WalkWorld {
  private readonly barrierIndex = new RBush<Bounds & Barrier>();
  private readonly platformIndex = new RBush<Bounds & Platform>();
  private readonly colliderIndex = new RBush<BoundedCollider>();

  /** The objects that have one of `architectureModels` stop the walker where they reach the eye. */
  constructor(
    readonly project: Project,
    architectureModels: ArchitectureModels = new Map(),
  ) {
    this.colliderIndex.load(createArchitectureColliders(project, architectureModels));
    this.barrierIndex.load(
      getBarriers(project).map((barrier) => ({ ...barrier, ...getBounds([barrier.start, barrier.end]) })),
    );
    this.platformIndex.load(
      getPlatforms(project).map((platform) => ({ ...platform, ...getBounds(platform.region.polygon) })),
    );
  }

  /** Returns where a walker at `position` ends after trying to move by `displacement`. */
  moveWalker(position: Point3, displacement: Point): Point3 {
    const distance = getVectorLength(displacement);
    const direction = getDirection([0, 0], displacement);
    const substepCount = Math.ceil(distance / SUBSTEP_LENGTH);
    let currentPosition = position;
    for (let index = 0; index < substepCount; index++) {
      const nextPosition = this.slideSubstep(currentPosition, direction, distance / substepCount);
      if (!nextPosition) break;
      // A walker that is pushed back to where it stood will not move in later substeps either.
      if (getDistance3(currentPosition, nextPosition) < CONTACT_MARGIN) break;
      currentPosition = nextPosition;
    }
    return currentPosition;
  }

  /** Returns the closest free position to `point` within one step of `elevation`, or null if there is none. */
  findFreePosition(point: Point, elevation: number): Point3 | null {
    let candidate = point;
    for (let pushCount = 0; pushCount <= MAX_PUSH_COUNT; pushCount++) {
      const supportElevation = this.findSupportElevation(candidate, elevation);
      const feetElevation = supportElevation ?? elevation;
      const contact =
        this.findBarrierContact(candidate, feetElevation) ??
        this.findArchitectureContact(candidate, feetElevation);
      if (!contact) {
        const canStand =
          supportElevation !== null && !this.isObstructed(candidate, supportElevation, MAX_STEP_HEIGHT);
        return canStand ? toPoint3(candidate, supportElevation) : null;
      }
      candidate = offsetPoint(contact, getDirection(contact, candidate), WALKER_RADIUS + CONTACT_MARGIN);
    }
    return null;
  }

  private slideSubstep(position: Point3, direction: Point, length: number): Point3 | null {
    const start = toPlanPoint(position);
    for (const angle of SLIDE_ANGLES) {
      const slideDirection = rotatePoint(direction, angle);
      const target = offsetPoint(start, slideDirection, length * Math.cos(toRadians(angle)));
      const result = this.findFreePosition(target, position[2]);
      if (!result || getDistance(start, toPlanPoint(result)) > MAX_SUBSTEP_DISTANCE) continue;
      const front = offsetPoint(toPlanPoint(result), slideDirection, WALKER_RADIUS);
      if (!this.isObstructed(front, result[2], SHOULDER_HEIGHT)) return result;
    }
    return null;
  }

  private getPlatformsAt(point: Point): Platform[] {
    return this.platformIndex
      .search(getBounds([point]))
      .filter(({ region }) => isPointInRegion(point, region));
  }

  /** Returns the highest surface at `point` within one step of `elevation`. */
  private findSupportElevation(point: Point, elevation: number): number | null {
    const terrainElevation = getTerrainHeight(this.project, point);
    const surfaceElevations: number[] = [];
    let isTerrainExposed = hasGround(this.project);
    for (const { isWalkable, getElevation, thickness } of this.getPlatformsAt(point)) {
      if (!isWalkable) continue;
      const topElevation = getElevation(point[0], point[1]);
      if (isWithinStep(topElevation, elevation)) surfaceElevations.push(topElevation);
      // Under a building the terrain is the underside of its slab, which is no step.
      if (Math.abs(topElevation - thickness - terrainElevation) < TOLERANCE) isTerrainExposed = false;
    }
    if (isTerrainExposed && isWithinStep(terrainElevation, elevation))
      surfaceElevations.push(terrainElevation);
    return surfaceElevations.length > 0 ? Math.max(...surfaceElevations) : null;
  }

  /** Returns true if the terrain or a platform is at `point`, between `minHeight` above the feet and the head. */
  private isObstructed(point: Point, elevation: number, minHeight: number): boolean {
    if (getTerrainHeight(this.project, point) > elevation + minHeight) return true;
    return this.getPlatformsAt(point).some((platform) => {
      const height = platform.getElevation(point[0], point[1]) - elevation;
      return height > minHeight && height - platform.thickness < HEAD_HEIGHT;
    });
  }

  /** Returns the closest point of the architecture pieces at eye height that is within the walker's radius. */
  private findArchitectureContact(point: Point, elevation: number): Point | undefined {
    const bounds = expandBounds(getBounds([point]), WALKER_RADIUS);
    const contacts = this.colliderIndex
      .search(bounds)
      .flatMap(({ collider }) => collider.searchSection(bounds, elevation + EYE_HEIGHT))
      .map((segment) => getClosestSegmentPoint(point, ...segment));
    return findMinimum(contacts, (contact) => getDistance(point, contact), WALKER_RADIUS);
  }

  /** Returns the closest point of the barriers that intersect the walker's body. */
  private findBarrierContact(point: Point, elevation: number): Point | null {
    let closestContact: Point | null = null;
    let minDistance = WALKER_RADIUS;
    for (const barrier of this.barrierIndex.search(expandBounds(getBounds([point]), WALKER_RADIUS))) {
      const { start, end, startElevation, endElevation, height } = barrier;
      const contact = getClosestSegmentPoint(point, start, end);
      const distance = getDistance(point, contact);
      if (distance >= minDistance) continue;
      const ratio = clampValue(getProjectionRatio(point, start, end), 0, 1);
      const baseHeight = interpolateValue(startElevation, endElevation, ratio) - elevation;
      if (baseHeight >= HEAD_HEIGHT || baseHeight + height <= MAX_STEP_HEIGHT) continue;
      closestContact = contact;
      minDistance = distance;
    }
    return closestContact;
  }
}
