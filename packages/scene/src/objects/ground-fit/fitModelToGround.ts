import type { GroundFit } from '@atrio/catalog';
import { getPanelCount, getProfileRise, type GroundProfile, type PlacedObject } from '@atrio/engine';
import { Matrix4, Vector3 } from 'three';

import type { ModelPrimitive } from '../../assets/model';
import { getModelScale } from '../objectPlacement';
import { decodeMesh, type EditableMesh, editVertices, encodeMesh } from './editableMesh';
import { createDeckPosts, createPlinth, MAX_FOOT_HEIGHT } from './groundSupports';
import { subdivideMesh } from './subdivideMesh';

const MIN_DRAPE_EDGE_LENGTH = 0.75;
const MAX_DRAPE_EDGE_COUNT = 24;
/** Distance over which the gradient of the ground is measured. */
const GRADIENT_SPAN = 0.5;
/** Distance of a vehicle's wheels from its center, as a fraction of its width and depth. */
const WHEEL_OFFSET_RATIO = 0.32;
/** A trimmed model ends this far under the surface. It is less than the thickness of a roof. */
const TRIM_DEPTH = 0.1;
const MAX_STEP_COUNT = 24;

function drapeMesh(mesh: EditableMesh, profile: GroundProfile): EditableMesh[] {
  const edgeLength = Math.max(
    MIN_DRAPE_EDGE_LENGTH,
    Math.max(profile.width, profile.depth) / MAX_DRAPE_EDGE_COUNT,
  );
  const getRise = (x: number, z: number): number => getProfileRise(profile, x, -z);
  const reach = GRADIENT_SPAN / 2;
  return [
    editVertices(subdivideMesh(mesh, edgeLength), ({ position, normal }) => {
      const { x, z } = position;
      position.y += getRise(x, z);
      normal.x -= (normal.y * (getRise(x + reach, z) - getRise(x - reach, z))) / GRADIENT_SPAN;
      normal.z -= (normal.y * (getRise(x, z + reach) - getRise(x, z - reach))) / GRADIENT_SPAN;
    }),
  ];
}

function tiltMesh(mesh: EditableMesh, profile: GroundProfile): EditableMesh[] {
  const getContact = (rightSign: number, backSign: number): Vector3 => {
    const [right, back] = [
      rightSign * profile.width * WHEEL_OFFSET_RATIO,
      backSign * profile.depth * WHEEL_OFFSET_RATIO,
    ];
    return new Vector3(right, getProfileRise(profile, right, back), -back);
  };
  const [frontAxle, backAxle] = [getContact(0, -1), getContact(0, 1)];
  const forward = frontAxle.clone().sub(backAxle).normalize();
  const up = forward
    .clone()
    .cross(getContact(1, 0).sub(getContact(-1, 0)))
    .normalize();
  const pose = new Matrix4()
    .makeBasis(up.clone().cross(forward), up, forward)
    .setPosition(0, (frontAxle.y + backAxle.y) / 2, 0);
  return [
    editVertices(mesh, ({ position, normal }) => {
      position.applyMatrix4(pose);
      normal.transformDirection(pose);
    }),
  ];
}

/** Returns `stepCount` level copies of `mesh` side by side, each at the height of its center and with its feet on the ground. */
function createSteps(mesh: EditableMesh, profile: GroundProfile, stepCount: number): EditableMesh[] {
  return Array.from({ length: stepCount }, (_, index) => {
    const center = profile.width * ((index + 0.5) / stepCount - 0.5);
    const stepRise = getProfileRise(profile, center, 0);
    return editVertices(mesh, ({ position, normal }) => {
      position.x = center + position.x / stepCount;
      normal.x *= stepCount;
      position.y +=
        position.y > MAX_FOOT_HEIGHT
          ? stepRise
          : Math.min(stepRise, getProfileRise(profile, position.x, -position.z));
    });
  });
}

function trimMesh(mesh: EditableMesh, profile: GroundProfile): EditableMesh[] {
  return [
    editVertices(mesh, ({ position }) => {
      position.y = Math.max(position.y, getProfileRise(profile, position.x, -position.z) - TRIM_DEPTH);
    }),
  ];
}

const MESH_FITS: Record<
  GroundFit,
  (mesh: EditableMesh, profile: GroundProfile, object: PlacedObject) => EditableMesh[]
> = {
  draped: drapeMesh,
  tilted: tiltMesh,
  stepped: (mesh, profile, object) =>
    createSteps(mesh, profile, Math.min(getPanelCount(object), MAX_STEP_COUNT)),
  footed: (mesh, profile) => createSteps(mesh, profile, 1),
  raised: (mesh) => [mesh],
  plinth: (mesh) => [mesh],
  trimmed: trimMesh,
};

/** Returns the model of `object` in the shape that it has on `profile`. It takes the scale and pose of the original. */
export function fitModelToGround(
  primitives: ModelPrimitive[],
  object: PlacedObject,
  profile: GroundProfile | undefined,
): ModelPrimitive[] {
  if (!profile) return primitives;
  const scale = getModelScale(object);
  const meshes = primitives.flatMap((primitive) =>
    MESH_FITS[profile.fit](decodeMesh(primitive, scale), profile, object),
  );
  return meshes
    .concat(profile.fit === 'raised' ? createDeckPosts(object, profile) : [])
    .concat(profile.fit === 'plinth' ? createPlinth(meshes, profile) : [])
    .map((mesh) => encodeMesh(mesh, scale));
}
