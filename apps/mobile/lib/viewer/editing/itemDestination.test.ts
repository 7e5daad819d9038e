import { findRoomAt } from '@atrio/engine';
import { buildGardenHouse, GROUND_FLOOR_ID } from '@test/builders/projects';
import { createRuntime, jumpToViewpoint } from '@test/builders/viewerRuntime';

import { getItemDestination } from './itemDestination';

const project = buildGardenHouse();

async function getDestination(catalogId: string, viewpoint?) {
  const { runtime, scene } = await createRuntime({ project });
  jumpToViewpoint(runtime, viewpoint);
  const conditions = { mode: viewpoint?.mode ?? 'orbit', isFloorView: false, planFloorId: GROUND_FLOOR_ID };
  const destination = getItemDestination(scene, catalogId, conditions);
  return {
    ...destination,
    isInRoom: findRoomAt(project, GROUND_FLOOR_ID, destination.position) !== undefined,
  };
}

it('is the point of the floor that the walker looks at', async () => {
  const { position } = await getDestination('bed-double', {
    mode: 'walk',
    position: [3, 2, 1.6],
    heading: 90,
    pitch: -45,
  });

  expect(position).toEqual([expect.closeTo(3), expect.closeTo(3.6, 0)]);
});

it('is the wall behind that point for a picture', async () => {
  const destination = await getDestination('picture-botanical', {
    mode: 'walk',
    position: [3, 2, 1.6],
    heading: 180,
    pitch: -45,
  });

  expect(destination).toMatchObject({
    position: [expect.closeTo(0.3, 0), expect.closeTo(2)],
    isInRoom: true,
  });
});

it("opens the floor's view for a bed that is added from outside", async () => {
  expect(await getDestination('bed-double')).toMatchObject({ isInRoom: true, needsFloorView: true });
});

it('keeps a tree that is added from outside in the garden', async () => {
  expect(await getDestination('tree-oak')).toMatchObject({ isInRoom: false, needsFloorView: false });
});

it('puts a chimney on the roof that is in view', async () => {
  expect(
    await getDestination('chimney-brick', { mode: 'fly', position: [3, -5, 12], heading: 90, pitch: -45 }),
  ).toMatchObject({ isInRoom: true, needsFloorView: false });
});
