import { catalogItems } from '@atrio/catalog';
import { CancellationError } from '@atrio/engine';
import { buildFurnishedHouse } from '@test/builders/furnishedHouse';
import { buildPlacedObject } from '@test/builders/objects';
import { buildGardenHouse, GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildTownHouse } from '@test/builders/townHouse';
import { createFakeRenderer } from '@test/fakes/fakeWebGl';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';
import { Raycaster, Vector3 } from 'three';

import { frameBounds, getOrbitPose } from '../cameras/orbit';
import { buildProjectScene } from './buildProjectScene';

const HORIZONTAL_SECTION = { type: 'horizontal', elevation: 1.4 };
const SOUTH_SECTION = { type: 'vertical', direction: 270, offset: 1, isFlipped: false };

function buildScene(project = buildGardenHouse()) {
  return buildProjectScene(project, createFileSceneAssets());
}

function getVisibleParts(scene) {
  return [...scene.meshesByPart].filter(([, mesh]) => mesh.visible).map(([part]) => part);
}

function isPointKept(scene, role, [x, y, elevation]) {
  const [, mesh] = [...scene.meshesByPart].find(([part]) => part.role === role);
  return (mesh.material.clippingPlanes ?? []).every(
    (plane) => plane.distanceToPoint(new Vector3(x, elevation, -y)) > 0,
  );
}

function isFrontDoorwayBlocked(scene) {
  const raycaster = new Raycaster(new Vector3(5.2, 1.5, 1), new Vector3(0, 0, -1), 0, 2);
  return raycaster.intersectObjects([...scene.meshesByPart.values()]).length > 0;
}

describe('display options', () => {
  it('hides facades, roofs and ceilings in X-ray', async () => {
    const scene = await buildScene();
    scene.configureView({ isXray: true });

    expect(new Set(getVisibleParts(scene).map((part) => part.role))).toEqual(
      new Set(['interior', 'terrain']),
    );
  });

  it('hides the higher floors and the terrain when one floor is selected', async () => {
    const scene = await buildScene(buildTownHouse());
    scene.configureView({ floorId: GROUND_FLOOR_ID });

    expect(new Set(getVisibleParts(scene).map((part) => part.floorId))).toEqual(new Set([GROUND_FLOOR_ID]));
  });

  it.each([
    ['autumn', true],
    ['winter', false],
  ])('in %s shows deciduous leaves: %s', async (season, expected) => {
    const oak = catalogItems.find((item) => item.category === 'vegetation' && item.id.includes('oak'));
    const scene = await buildScene({
      ...buildGardenHouse(),
      objects: [buildPlacedObject(oak.id, { y: -9 })],
    });
    scene.configureView({}, { season });

    expect(getVisibleParts(scene).some((part) => part.surface.id === 'deciduous')).toBe(expected);
  });
});

describe('sections', () => {
  it.each([
    { section: HORIZONTAL_SECTION, keptPoint: [0, 0, 1.3], cutPoint: [0, 0, 1.5] },
    { section: SOUTH_SECTION, keptPoint: [5, 3.2, 1], cutPoint: [5, 2.8, 1] },
    { section: { ...SOUTH_SECTION, isFlipped: true }, keptPoint: [5, 2.8, 1], cutPoint: [5, 3.2, 1] },
  ])('cuts the building between $keptPoint and $cutPoint', async ({ section, keptPoint, cutPoint }) => {
    const scene = await buildScene();
    scene.configureView({ section });

    expect([isPointKept(scene, 'facade', keptPoint), isPointKept(scene, 'facade', cutPoint)]).toEqual([
      true,
      false,
    ]);
  });

  it('never cuts the terrain', async () => {
    const scene = await buildScene();
    scene.configureView({ section: SOUTH_SECTION });

    expect(isPointKept(scene, 'terrain', [5, -5, 0])).toBe(true);
  });

  it('restores the building when the section is removed', async () => {
    const scene = await buildScene();
    scene.configureView({ section: HORIZONTAL_SECTION });
    scene.configureView({ section: null });

    expect(isPointKept(scene, 'facade', [0, 0, 2])).toBe(true);
  });
});

describe('shadow map', () => {
  it.each([
    { change: 'the lights', display: {}, environment: { areLightsOn: true }, expected: false },
    { change: 'the weather', display: {}, environment: { weather: 'rain' }, expected: false },
    { change: 'the sun', display: {}, environment: { sunDirection: [0, 0.6, 0.8] }, expected: true },
    { change: 'the section', display: { section: HORIZONTAL_SECTION }, environment: {}, expected: true },
  ])('is out of date after a change of $change: $expected', async ({ display, environment, expected }) => {
    const scene = await buildScene();
    const pose = getOrbitPose(frameBounds(scene.contents.bounds, 1));
    scene.renderFrame(createFakeRenderer().renderer, { pose, aspect: 1 });
    scene.configureView(display, environment);

    expect(scene.root.getObjectByProperty('isLight', true).shadow.needsUpdate).toBe(expected);
  });
});

describe('doors', () => {
  it('opens a door when the camera approaches', async () => {
    const scene = await buildScene();
    scene.advanceDoors([5.2, -1, 1.6], 1);

    expect(isFrontDoorwayBlocked(scene)).toBe(false);
  });

  it('closes the door after the camera leaves', async () => {
    const scene = await buildScene();
    scene.advanceDoors([5.2, -1, 1.6], 1);
    scene.advanceDoors([5.2, -4, 1.6], 1);

    expect(isFrontDoorwayBlocked(scene)).toBe(true);
  });

  it('keeps the doors of another floor closed', async () => {
    expect((await buildScene()).advanceDoors([5.2, 1, 4.3], 1)).toBe(false);
  });
});

describe('resources', () => {
  async function openAndCloseScene(renderer, display) {
    const assets = createFileSceneAssets();
    const scene = await buildProjectScene(buildFurnishedHouse(), assets);
    scene.configureView(display, { weather: 'rain' });
    const view = { pose: getOrbitPose(frameBounds(scene.contents.bounds, 1)), aspect: 1 };
    // The first frame also draws the shadow map.
    scene.renderFrame(renderer, view);
    scene.renderFrame(renderer, view);
    scene.dispose();
    assets.dispose();
  }

  it('draws a furnished house within 150 draw calls and 300,000 triangles', async () => {
    const { renderer } = createFakeRenderer();
    await openAndCloseScene(renderer, {});

    expect(renderer.info.render.calls).toBeLessThanOrEqual(150);
    expect(renderer.info.render.triangles).toBeLessThanOrEqual(300_000);
  });

  it('deletes every buffer, texture and framebuffer on disposal', async () => {
    const { renderer, gpuObjects } = createFakeRenderer();
    const rendererObjects = [...gpuObjects];
    await openAndCloseScene(renderer, { section: HORIZONTAL_SECTION });

    expect([...gpuObjects]).toEqual(rendererObjects);
  });

  it('stops building when its signal is aborted', async () => {
    const build = buildProjectScene(buildGardenHouse(), createFileSceneAssets(), {
      signal: AbortSignal.abort(),
    });

    await expect(build).rejects.toThrow(CancellationError);
  });
});
