import { clampValue, groupItems, memoizeByReference, type LeafMotion, type Point3 } from '@atrio/engine';
import { Box3, BufferAttribute, MathUtils, type BufferGeometry } from 'three';

import { getLeafMatrix } from '../meshes/leafMatrix';
import type { MeshPart } from '../meshes/meshPart';

/** A door opens while the camera is within this plan distance of it, in meters. */
const OPENING_DISTANCE = 1.5;
/** The camera may be this far above a door's top edge, so that low doors open too. */
const HEIGHT_TOLERANCE = 0.5;
const SWING_SECONDS = 0.5;
/** An update of the shadow map draws the whole scene, so a swing has only this many. */
const SHADOW_UPDATES_PER_SWING = 3;

/** The vertices of one solid of a leaf: views into its merged geometry, and copies of their closed pose. */
interface LeafVertices {
  doorKey: string;
  motion: LeafMotion;
  geometry: BufferGeometry;
  positions: BufferAttribute;
  normals: BufferAttribute;
  closedPositions: BufferAttribute;
  closedNormals: BufferAttribute;
  closedBounds: Box3;
}

interface Door {
  leaves: LeafVertices[];
  closedBounds: Box3;
  openRatio: number;
}

/** The result is cached, because the closed pose cannot be copied from a part whose doors have moved. */
const getLeafVertices = memoizeByReference(({ geometry, solidRanges, floorId }: MeshPart): LeafVertices[] =>
  solidRanges.flatMap(({ solid: { motion, elementId }, start, end }) => {
    if (!motion) return [];
    const [positions, normals] = ['position', 'normal'].map(
      (name) => new BufferAttribute(geometry.attributes[name].array.subarray(start * 3, end * 3), 3),
    );
    const closedPose = {
      closedPositions: positions.clone(),
      closedNormals: normals.clone(),
      closedBounds: new Box3().setFromBufferAttribute(positions),
    };
    return [
      { doorKey: JSON.stringify([floorId, elementId]), motion, geometry, positions, normals, ...closedPose },
    ];
  }),
);

function createDoor(leaves: LeafVertices[], openRatio: number): Door {
  const closedBounds = new Box3();
  for (const leaf of leaves) closedBounds.union(leaf.closedBounds);
  return { leaves, closedBounds, openRatio };
}

function updateLeaves({ leaves, openRatio }: Door): void {
  for (const leaf of leaves) {
    const matrix = getLeafMatrix(leaf.motion, MathUtils.smoothstep(openRatio, 0, 1));
    leaf.positions.copyArray(leaf.closedPositions.array).applyMatrix4(matrix);
    leaf.normals.copyArray(leaf.closedNormals.array).transformDirection(matrix);
    // expo-gl uploads wrong data for update ranges, so the whole attribute is sent.
    leaf.geometry.attributes.position.needsUpdate = true;
    leaf.geometry.attributes.normal.needsUpdate = true;
  }
}

function isNearDoor({ closedBounds: { min, max } }: Door, [x, y, elevation]: Point3): boolean {
  if (elevation < min.y || elevation > max.y + HEIGHT_TOLERANCE) return false;
  return Math.hypot(x - clampValue(x, min.x, max.x), y + clampValue(-y, min.z, max.z)) < OPENING_DISTANCE;
}

/** Opens the doors near the camera. Leaves stay in their merged geometries, so they add no draw calls. */
export class DoorAnimator {
  private doors = new Map<string, Door>();

  constructor(
    parts: MeshPart[],
    private readonly invalidateShadows: () => void,
  ) {
    this.setParts(parts);
  }

  /** Follows an edit. Doors that remain stay as open as they were. */
  setParts(parts: MeshPart[]): void {
    const previousDoors = this.doors;
    const leavesByDoor = groupItems(
      parts.flatMap((part) => getLeafVertices(part)),
      (leaf) => leaf.doorKey,
    );
    this.doors = new Map();
    leavesByDoor.forEach((leaves, doorKey) => {
      const door = createDoor(leaves, previousDoors.get(doorKey)?.openRatio ?? 0);
      if (door.openRatio > 0) updateLeaves(door);
      this.doors.set(doorKey, door);
    });
  }

  /** Advances the doors by `seconds`, and returns true if one moved. A `null` position closes all. */
  advanceDoors(cameraPosition: Point3 | null, seconds: number): boolean {
    let hasMoved = false;
    this.doors.forEach((door) => {
      const targetRatio = cameraPosition && isNearDoor(door, cameraPosition) ? 1 : 0;
      if (door.openRatio === targetRatio) return;
      const countRemainingUpdates = (): number =>
        Math.ceil(Math.abs(targetRatio - door.openRatio) * SHADOW_UPDATES_PER_SWING);
      const previousUpdateCount = countRemainingUpdates();
      const maxChange = seconds / SWING_SECONDS;
      door.openRatio = clampValue(targetRatio, door.openRatio - maxChange, door.openRatio + maxChange);
      updateLeaves(door);
      if (countRemainingUpdates() < previousUpdateCount) this.invalidateShadows();
      hasMoved = true;
    });
    return hasMoved;
  }
}
