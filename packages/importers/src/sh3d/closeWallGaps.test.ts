import {
  buildHomeDoor,
  buildHomeRoom,
  buildHomeWall,
  buildHomeWalls,
  buildOpenPlanFlat,
  importHomeElements,
} from '@test/builders/sweetHomes';

function buildGap(width: number, attributes = {}) {
  return buildHomeWall([0, 0], [200, 0], attributes) + buildHomeWall([200 + width, 0], [600, 0], attributes);
}

it('gives an open-plan flat its front door and a doorway', () => {
  expect(importHomeElements(...buildOpenPlanFlat()).project.openings).toMatchObject([
    { styleId: 'door-entrance', offset: 6.1, width: 0.9 },
    { styleId: 'door-doorway', offset: 2, width: 0.8 },
  ]);
});

it('extends a wall to the center line of another behind a door that stands between them', () => {
  const door = buildHomeDoor({ x: 200, y: 245, angle: Math.PI / 2 });
  const { project } = importHomeElements(buildHomeWalls(400, 300), buildHomeWall([200, 0], [200, 200]), door);

  expect(project.walls[4]).toMatchObject({ id: project.openings[0].wallId, x2: 2, y2: -3 });
});

it('closes a crack of 2 cm', () => {
  const { project } = importHomeElements(buildHomeWalls(400, 300), buildHomeWall([200, 0], [200, 288]));

  expect(project.rooms).toHaveLength(2);
});

it('reports a doorway between two wall ends once', () => {
  const { adjustedItems } = importHomeElements(buildGap(80));

  expect(adjustedItems.filter(({ reason }) => reason === 'doorwayAdded')).toHaveLength(1);
});

it.each([
  ['wider than a door', buildGap(200)],
  ['narrower than a door', buildGap(30)],
  ['in a garden wall', buildGap(80, { height: 100 })],
  ['inside one room', buildGap(80) + buildHomeRoom('Hall', [0, -200], [600, 200])],
])('leaves a gap %s as it is', (_, xml) => {
  expect(importHomeElements(xml).project).toMatchObject({ walls: [{ x2: 2 }, {}], openings: [] });
});
