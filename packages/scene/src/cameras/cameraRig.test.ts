import { findLargestRegion, getDistance3, getTerrainHeight, toDegrees, toRadians } from '@atrio/engine';
import { buildApartment } from '@test/builders/apartments';
import { buildGardenHouse, buildRectangleProject, FLOOR_HEIGHT } from '@test/builders/projects';
import { buildHillsideHouse } from '@test/builders/sites';
import { buildTownHouse } from '@test/builders/townHouse';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';
import { Vector3 } from 'three';

import { toEnginePoint } from '../coordinates';
import { getBoxCorners } from '../meshes/geometryBounds';
import { buildProjectScene } from '../project-scene/buildProjectScene';
import { CameraRig } from './cameraRig';

const ASPECT = 390 / 844;
const FRAME_SECONDS = 1 / 30;

function advanceFrames(rig, seconds) {
  for (let time = 0; time < seconds; time += FRAME_SECONDS) rig.advanceTime(FRAME_SECONDS);
}

async function createRig(mode, project = buildGardenHouse()) {
  const scene = await buildProjectScene(project, createFileSceneAssets());
  const rig = new CameraRig(scene, ASPECT, mode);
  advanceFrames(rig, 1);
  return { scene, rig };
}

function moveForward(rig, seconds) {
  rig.setInput({ joystick: [0, 1] });
  advanceFrames(rig, seconds);
  rig.setInput({ joystick: [0, 0] });
}

describe('orbit mode', () => {
  it('starts with the building filling the width of the view', async () => {
    const { scene, rig } = await createRig('orbit');
    scene.updateCamera({ pose: rig.getPose(), aspect: ASPECT });
    const offsets = getBoxCorners(scene.contents.buildingBounds).map((corner) =>
      Math.abs(corner.project(scene.camera).x),
    );

    expect(Math.max(...offsets)).toBeCloseTo(0.95, 1);
  });

  it('halves its distance when a pinch doubles', async () => {
    const { scene, rig } = await createRig('orbit');
    const center = toEnginePoint(scene.contents.buildingBounds.getCenter(new Vector3()));
    const distance = getDistance3(rig.getPose().position, center);
    rig.zoomView(2);

    expect(getDistance3(rig.getPose().position, center)).toBeCloseTo(distance / 2);
  });

  it('keeps turning after a flick', async () => {
    const { rig } = await createRig('orbit');
    const { heading } = rig.getPose();
    rig.setRotationVelocity([1, 0]);
    advanceFrames(rig, 0.5);

    expect(rig.getPose().heading).toBeLessThan(heading - 30);
  });

  it('comes to rest after a flick', async () => {
    const { rig } = await createRig('orbit');
    rig.setRotationVelocity([1, 0]);
    advanceFrames(rig, 2);

    expect(rig.advanceTime(FRAME_SECONDS)).toBe(false);
  });

  it('tilts down to look into rooms from above', async () => {
    const { rig } = await createRig('orbit');
    rig.lookIntoRooms('top');
    advanceFrames(rig, 1);

    expect(rig.getPose().pitch).toBeCloseTo(-42);
  });

  it('keeps a view that already looks into the rooms from above', async () => {
    const { rig } = await createRig('orbit');
    rig.rotateView([0, 0.4]);
    const pose = rig.getPose();
    rig.lookIntoRooms('top');
    advanceFrames(rig, 1);

    expect(rig.getPose()).toEqual(pose);
  });

  it('stays above a hillside at its lowest angle', async () => {
    const project = buildHillsideHouse();
    const { rig } = await createRig('orbit', project);
    rig.zoomView(3);
    rig.panView([0, -5]);
    const clearances = Array.from({ length: 60 }, () => {
      rig.rotateView([0.02, -1]);
      const { position } = rig.getPose();
      return position[2] - getTerrainHeight(project, position);
    });

    expect(Math.min(...clearances)).toBeCloseTo(0.5);
  });
});

describe('fly mode', () => {
  it('moves towards the building that it looks at', async () => {
    const { rig } = await createRig('fly');
    const distance = getDistance3(rig.getPose().position, [5, 4, 2]);
    moveForward(rig, 1);

    expect(getDistance3(rig.getPose().position, [5, 4, 2])).toBeLessThan(distance - 3);
  });

  it('descends no lower than 0.5 m above the ground', async () => {
    const { rig } = await createRig('fly');
    rig.setInput({ lift: -1 });
    advanceFrames(rig, 10);

    expect(rig.getPose().position[2]).toBeCloseTo(0.5);
  });
});

describe('walk mode', () => {
  it('starts in front of the entrance, facing it, with the eye at 1.6 m', async () => {
    const { rig } = await createRig('walk');

    expect(rig.getPose()).toMatchObject({
      position: [5.2, -5.35, 1.6].map((value) => expect.closeTo(value)),
      heading: 90,
    });
  });

  it('starts inside a house that has no entrance', async () => {
    const { rig } = await createRig('walk', buildRectangleProject());

    expect(rig.getWalkLocation().isInBuilding).toBe(true);
  });

  it('has the eye 1.6 m above the upper floor after the stair', async () => {
    const { rig } = await createRig('walk', buildTownHouse());
    moveForward(rig, 10);

    expect(rig.getPose().position[2]).toBeCloseTo(FLOOR_HEIGHT + 1.6);
  });

  it('changes floor in an elevator', async () => {
    const project = buildTownHouse();
    const { rig } = await createRig('walk', project);
    moveForward(rig, 10);
    rig.rideElevator(project.floors[0]);
    advanceFrames(rig, 2);

    expect(rig.getPose().position).toEqual([2, 9.6, 1.6]);
  });

  it('stays at eye level in the cabin during an elevator ride', async () => {
    const project = buildTownHouse();
    const { rig } = await createRig('walk', project);
    moveForward(rig, 10);
    rig.rideElevator(project.floors[0]);
    advanceFrames(rig, 1);

    expect(rig.getPose().position[2]).toBeCloseTo(FLOOR_HEIGHT + 1.6);
  });

  it('does not change floor outside an elevator', async () => {
    const project = buildTownHouse();
    const { rig } = await createRig('walk', project);
    rig.rideElevator(project.floors[1]);

    expect(rig.getWalkLocation().floor).toBe(project.floors[0]);
  });

  it('keeps its position after an edit', async () => {
    const { scene, rig } = await createRig('walk');
    moveForward(rig, 3);
    const pose = rig.getPose();
    await scene.updateProject(buildGardenHouse());

    expect(rig.getPose()).toEqual(pose);
  });

  it('stops at a wall whose door an edit has removed', async () => {
    const { scene, rig } = await createRig('walk');
    await scene.updateProject({ ...buildGardenHouse(), openings: [] });
    moveForward(rig, 5);

    expect(rig.getWalkLocation().isInBuilding).toBe(false);
  });
});

describe('a rotation to landscape', () => {
  const LANDSCAPE_ASPECT = 1 / ASPECT;

  it('fills the view with the building', async () => {
    const { scene, rig } = await createRig('orbit');
    rig.setAspect(LANDSCAPE_ASPECT);
    scene.updateCamera({ pose: rig.getPose(), aspect: LANDSCAPE_ASPECT });
    const offsets = getBoxCorners(scene.contents.buildingBounds)
      .map((corner) => corner.project(scene.camera))
      .flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]);

    expect(Math.max(...offsets)).toBeCloseTo(0.9, 1);
  });

  it("returns to the user's orbit when it is reversed", async () => {
    const { rig } = await createRig('orbit');
    rig.rotateView([0.2, 0.1]);
    rig.zoomView(2);
    const { position } = rig.getPose();
    rig.setAspect(LANDSCAPE_ASPECT);
    rig.setAspect(ASPECT);

    expect(getDistance3(rig.getPose().position, position)).toBeCloseTo(0);
  });

  it("keeps a walker's position and direction", async () => {
    const { rig } = await createRig('walk');
    const { position, heading, pitch } = rig.getPose();
    rig.setAspect(LANDSCAPE_ASPECT);

    expect(rig.getPose()).toMatchObject({ position, heading, pitch });
  });

  it("limits a walker's horizontal field of view to 100°", async () => {
    const { rig } = await createRig('walk');
    rig.setAspect(LANDSCAPE_ASPECT);
    const halfWidth = Math.tan(toRadians(rig.getPose().fieldOfView / 2)) * LANDSCAPE_ASPECT;

    expect(Math.floor(2 * toDegrees(Math.atan(halfWidth)))).toBe(100);
  });
});

it('starts a walk through an apartment in its largest room', async () => {
  const project = buildApartment();
  const { rig } = await createRig('walk', project);

  expect(rig.getWalkLocation().room).toBe(findLargestRegion(project.rooms));
});
