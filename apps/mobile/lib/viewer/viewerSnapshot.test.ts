import { buildProjectScene } from '@atrio/scene';
import { buildApartment } from '@test/builders/apartments';
import { GROUND_FLOOR_ID, UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildTownHouse } from '@test/builders/townHouse';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';

import { createViewerRuntime, takeSnapshot } from './viewerSnapshot';

const project = buildTownHouse();

async function openViewer(options = {}, floorId = GROUND_FLOOR_ID) {
  const runtime = createViewerRuntime({ project, floorId, selection: null }, options);
  runtime.setScene(await buildProjectScene(project, createFileSceneAssets()), 0.5);
  return runtime;
}

/** Returns the snapshot of a viewer that was turned and closed in `state`. */
async function getSnapshot(state) {
  const runtime = await openViewer();
  runtime.store.setState(state);
  runtime.controlCamera((rig) => rig.rotateView([0.2, 0.05]));
  runtime.dispose();
  return takeSnapshot(runtime, GROUND_FLOOR_ID);
}

it.each([{ isXray: true }, { floorId: GROUND_FLOOR_ID }, { mode: 'fly' }, { mode: 'walk', minuteOfDay: 60 }])(
  'continues the view of %j',
  async (state) => {
    const snapshot = await getSnapshot(state);

    expect(takeSnapshot(await openViewer({ snapshot }), GROUND_FLOOR_ID)).toEqual(snapshot);
  },
);

it.each([
  { state: { floorId: GROUND_FLOOR_ID }, expected: UPPER_FLOOR_ID },
  { state: { mode: 'walk' }, expected: UPPER_FLOOR_ID },
  { state: { floorId: null }, expected: null },
])('shows floor $expected after $state if the plan went upstairs', async ({ state, expected }) => {
  const runtime = await openViewer({ snapshot: await getSnapshot(state) }, UPPER_FLOOR_ID);

  expect(runtime.getCurrentView()).toMatchObject({ mode: 'orbit', floorId: expected });
});

it('starts in the requested room, whatever the snapshot shows', async () => {
  const room = project.rooms.find(({ floorId }) => floorId === UPPER_FLOOR_ID);
  const runtime = await openViewer({ roomId: room.id, snapshot: await getSnapshot({ isXray: true }) });
  let location;
  runtime.controlCamera((rig) => (location = rig.getWalkLocation()));

  expect(location.room).toBe(room);
});

it('opens an apartment on the cutaway of its floor', () => {
  const runtime = createViewerRuntime(
    { project: buildApartment(project), floorId: GROUND_FLOOR_ID, selection: null },
    {},
  );

  expect(runtime.store.getState().floorId).toBe(GROUND_FLOOR_ID);
});
