import {
  type ArCamera,
  type ArModelLayout,
  type ArPose,
  type ArScaleMode,
  createPose,
  dragPose,
  findGroundTarget,
  rebasePose,
  rotatePose,
  type WorldVector,
} from '@atrio/scene';

import type { ArFrame, TrackingState } from '../services/arSession';

/** What a running session knows about the ground and the model on it. */
export interface Placement {
  scaleMode: ArScaleMode;
  trackingState: TrackingState;
  /** Null unless tracking is normal. */
  camera: ArCamera | null;
  /** The height of the plane that was aimed at last. It is extended beyond the part that the device has mapped. */
  groundHeight: number | null;
  /** The ground point under the reticle. */
  target: WorldVector | null;
  pose: ArPose | null;
  /** The pose that `cancelMove` restores. Null unless the model follows the reticle. */
  poseBeforeMove: ArPose | null;
}

export type PlacementPhase = 'scanning' | 'aiming' | 'placed' | 'moving';

export type PlacementAction =
  | { type: 'receiveFrame'; frame: ArFrame }
  | { type: 'place' }
  | { type: 'startMove' }
  | { type: 'cancelMove' }
  | { type: 'rotate'; degrees: number }
  | { type: 'drag'; deltaX: number; deltaY: number }
  | { type: 'reset' }
  | { type: 'selectScale'; scaleMode: ArScaleMode };

export function createPlacement(scaleMode: ArScaleMode = 'fullSize'): Placement {
  return {
    scaleMode,
    trackingState: 'initializing',
    camera: null,
    groundHeight: null,
    target: null,
    pose: null,
    poseBeforeMove: null,
  };
}

export function getPlacementPhase({ pose, poseBeforeMove, groundHeight }: Placement): PlacementPhase {
  if (pose) return poseBeforeMove ? 'moving' : 'placed';
  return groundHeight === null ? 'scanning' : 'aiming';
}

/** Returns the pose at the reticle. A model that is being moved keeps its rotation. */
function findTargetPose(
  { target, camera, scaleMode, pose }: Placement,
  layout: ArModelLayout,
): ArPose | null {
  if (!target || !camera) return null;
  const targetPose = createPose(target, camera, layout, scaleMode);
  return pose ? { ...targetPose, rotation: pose.rotation } : targetPose;
}

function receiveFrame(placement: Placement, frame: ArFrame, layout: ArModelLayout): Placement {
  const { trackingState, camera } = frame;
  if (trackingState !== 'normal') {
    const isRestarting = trackingState === 'initializing' && placement.groundHeight !== null;
    return { ...placement, trackingState: isRestarting ? 'lost' : trackingState, camera: null, target: null };
  }

  const groundHeight = frame.planeHeight ?? placement.groundHeight;
  const target = groundHeight === null ? null : findGroundTarget(camera, groundHeight);
  const next = { ...placement, trackingState, camera, groundHeight, target };
  const targetPose = next.poseBeforeMove ? findTargetPose(next, layout) : null;
  // A moving model keeps its anchor, so that the device does not create one for each frame.
  return targetPose && next.pose ? { ...next, pose: rebasePose(targetPose, next.pose.anchor) } : next;
}

/** Returns `placement` itself for an action that does not apply to its phase. */
export function reducePlacement(
  placement: Placement,
  action: PlacementAction,
  layout: ArModelLayout,
): Placement {
  const { pose, poseBeforeMove, camera } = placement;
  const isPlaced = getPlacementPhase(placement) === 'placed';
  switch (action.type) {
    case 'receiveFrame':
      return receiveFrame(placement, action.frame, layout);
    case 'place': {
      const targetPose = isPlaced ? null : findTargetPose(placement, layout);
      return targetPose ? { ...placement, pose: targetPose, poseBeforeMove: null } : placement;
    }
    case 'startMove':
      return isPlaced ? { ...placement, poseBeforeMove: pose } : placement;
    case 'cancelMove':
      return poseBeforeMove ? { ...placement, pose: poseBeforeMove, poseBeforeMove: null } : placement;
    case 'rotate':
      return pose ? { ...placement, pose: rotatePose(pose, action.degrees) } : placement;
    case 'drag':
      if (!isPlaced || !pose || !camera) return placement;
      return { ...placement, pose: dragPose(pose, camera, action.deltaX, action.deltaY) };
    case 'reset':
      return { ...placement, pose: null, poseBeforeMove: null };
    case 'selectScale':
      // The two scales stand on different planes: the ground and a table.
      if (action.scaleMode === placement.scaleMode) return placement;
      return { ...createPlacement(action.scaleMode), trackingState: placement.trackingState };
  }
}
