import { expectCloseValues } from '@test/exports/modelFiles';
import fc from 'fast-check';
import { MathUtils, Matrix4, Vector3 } from 'three';

import { getSimulatedCamera } from '../../../../dev/services/ar/simulatedCamera';
import { createPose, dragPose, findGroundTarget, rebasePose, rotatePose } from './arPose';

const LAYOUT = { matrix: new Matrix4(), entranceX: 2, frontZ: 4 };
const TARGET = [0, 0, -5];
const Y_AXIS = new Vector3(0, 1, 0);

const buildCamera = (changes = {}) =>
  getSimulatedCamera({ x: 0, z: 0, height: 1.5, yaw: 0, pitch: -45, ...changes });
const buildPose = (scaleMode = 'fullSize') => createPose(TARGET, buildCamera(), LAYOUT, scaleMode);

/** Applies a pose to a model point, as the native sessions do. */
function toWorldPoint({ anchor, offset, rotation, scale }, point) {
  return new Vector3(...point)
    .multiplyScalar(scale)
    .applyAxisAngle(Y_AXIS, MathUtils.degToRad(rotation))
    .add(new Vector3(...offset))
    .add(new Vector3(...anchor))
    .toArray();
}

function assertForAnyCamera(assertProperty) {
  const coordinate = fc.integer({ min: -50, max: 50 });
  const phonePose = fc.record({
    x: coordinate,
    z: coordinate,
    yaw: fc.integer({ min: -360, max: 360 }),
    pitch: fc.integer({ min: -90, max: -3 }),
  });
  const property = fc.property(phonePose, (changes) => {
    const camera = buildCamera(changes);
    const target = findGroundTarget(camera, 0);
    assertProperty({ ...changes, target, pose: createPose(target, camera, LAYOUT, 'fullSize') });
  });
  fc.assert(property, { seed: 9 });
}

describe('findGroundTarget', () => {
  it('intersects the center of the view with the plane', () => {
    expect(findGroundTarget(buildCamera(), -0.5)).toEqual(expectCloseValues(0, -0.5, -2));
  });

  it.each([
    ['points up', { pitch: 10 }],
    ['is level', { pitch: 0 }],
    ['aims beyond 30 m', { pitch: -2 }],
    ['is below the plane', { height: -1 }],
  ])('returns null when the camera %s', (_name, changes) => {
    expect(findGroundTarget(buildCamera(changes), 0)).toBeNull();
  });
});

describe('createPose', () => {
  it('puts the front door on the target at full size', () => {
    assertForAnyCamera(({ pose, target }) => {
      expect(toWorldPoint(pose, [LAYOUT.entranceX, 0, LAYOUT.frontZ])).toEqual(expectCloseValues(...target));
    });
  });

  it('turns the entrance toward the user', () => {
    assertForAnyCamera(({ pose, target, x, z }) => {
      const distance = Math.hypot(target[0] - x, target[2] - z);
      const approachPoint = [LAYOUT.entranceX, 0, LAYOUT.frontZ + distance];
      expect(toWorldPoint(pose, approachPoint)).toEqual(expectCloseValues(x, 0, z));
    });
  });

  it('takes the heading from the top edge of a phone that points straight down', () => {
    expect(
      createPose([0, 0, 0], buildCamera({ yaw: 30, pitch: -90 }), LAYOUT, 'fullSize').rotation,
    ).toBeCloseTo(30);
  });

  it.each([
    ['fullSize', 10],
    ['tabletop', 0.2],
  ])('makes 10 m in %s mode %d m long', (scaleMode, expectedLength) => {
    const pose = buildPose(scaleMode);
    expect(toWorldPoint(pose, [10, 0, 0])[0] - toWorldPoint(pose, [0, 0, 0])[0]).toBeCloseTo(expectedLength);
  });

  it('centers a tabletop model on the target', () => {
    expect(toWorldPoint(buildPose('tabletop'), [0, 0, 0])).toEqual(expectCloseValues(...TARGET));
  });
});

describe('rotatePose', () => {
  it('wraps the rotation at a full turn', () => {
    expect(rotatePose(buildPose(), -15).rotation).toBeCloseTo(345);
  });

  it('keeps the center of the model in position', () => {
    expect(toWorldPoint(rotatePose(buildPose(), 70), [0, 0, 0])).toEqual(expectCloseValues(-2, 0, -9));
  });
});

describe('dragPose', () => {
  const pose = { anchor: [-4, 0, 0], offset: [0, 0, 0], rotation: 0, scale: 1 };
  const westwardCamera = buildCamera({ yaw: 90, height: 3 });

  it("moves the model to the user's right on a drag to the right", () => {
    expect(dragPose(pose, westwardCamera, 0.1, 0).offset).toEqual(expectCloseValues(0, 0, -0.6));
  });

  it('moves the model away on a drag upward', () => {
    expect(dragPose(pose, westwardCamera, 0, -0.1).offset).toEqual(expectCloseValues(-0.6, 0, 0));
  });
});

it('keeps the position of a model when its anchor changes', () => {
  expect(toWorldPoint(rebasePose(buildPose(), [7, 1, 3]), [0, 0, 0])).toEqual(expectCloseValues(-2, 0, -9));
});
