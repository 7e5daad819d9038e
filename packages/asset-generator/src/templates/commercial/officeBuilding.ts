import type { FloorBuilder, RoomPlan, Template, TemplateBuilder } from '../kit';

const WIDTH = 24;
const DEPTH = 15;
const FLOOR_HEIGHT = 3.5;
const FRONT = [0, 9] as const;
const CORE = [FRONT[1], DEPTH] as const;
const TERRACE_WEST = 12;
/** The ground floor is set back behind a row of columns. */
const LOBBY_SOUTH = 2.4;
const BAY_XS = [3, 9, 15, 21];
const GLAZING = { width: 5.4, height: 2.8, sill: 0.2 };
const CURB_HEIGHT = 0.6;

/** Adds `frontRooms` and the rooms that every floor has behind them. */
function addStory(floor: FloorBuilder, frontRooms: RoomPlan[], materialId: string): void {
  floor.addRooms({
    facade: { materialId },
    parapet: { materialId: 'corten', height: CURB_HEIGHT },
    finishes: { floorMaterialId: 'concrete-polished' },
    rooms: [
      ...frontRooms,
      {
        kind: 'other',
        name: { en: 'Meeting room', es: 'Sala de reuniones' },
        x: [0, 7],
        y: CORE,
        floorMaterialId: 'carpet-navy',
      },
      { kind: 'landing', x: [7, 14], y: CORE, furnishing: null },
      { kind: 'toilet', x: [14, 17], y: [12, DEPTH], furnishing: null },
      {
        kind: 'kitchen',
        polygon: [
          [14, CORE[0]],
          [WIDTH, CORE[0]],
          [WIDTH, DEPTH],
          [17, DEPTH],
          [17, 12],
          [14, 12],
        ],
        furnishing: null,
      },
    ],
  });
  floor.addOpenings('door-glazed', {
    points: [
      [5.8, CORE[0]],
      [10.8, CORE[0]],
      [14, 10.4],
    ],
  });
  floor.addOpenings('door-flush', { x: 15.5, y: 12 });
  floor.addOpenings('window-curtain-wall', { x: [0, WIDTH], y: 12, ...GLAZING, width: 4.4 });
  floor.addOpenings('window-picture', { x: [3.5, 9], y: DEPTH });
  floor.addObjects('meeting-table-boardroom', { x: 3.2, y: 12.2 });
  floor.addObjects('whiteboard', { x: 6.86, y: 12.4, rotation: 270 });
  floor.addObjects('toilet-wall-hung', { x: 14.8, y: DEPTH - 0.48 });
  floor.addObjects('vanity', { x: 16.2, y: DEPTH - 0.38 });
  floor.addObjects('kitchen-straight', { x: 19.4, y: DEPTH - 0.44 });
  floor.addObjects('dining-set-four', { x: [19.2, 22.2], y: 11.6 });
  floor.addObjects('ceiling-light-halo', {
    points: [
      [3.2, 12.2],
      [11, 10.4],
      [15.5, 13.5],
      [20.6, 11.6],
    ],
  });
}

function addLobby(ground: FloorBuilder): void {
  addStory(
    ground,
    [
      {
        kind: 'other',
        name: { en: 'Reception', es: 'Recepción' },
        x: [0, WIDTH],
        y: [LOBBY_SOUTH, FRONT[1]],
        floorMaterialId: 'terrazzo',
        wallPaintId: 'oak-slats',
      },
    ],
    'basalt',
  );
  ground.addOpenings('window-curtain-wall', {
    points: [
      [3, LOBBY_SOUTH],
      [9, LOBBY_SOUTH],
      [21, LOBBY_SOUTH],
      [0, 5.7],
      [WIDTH, 5.7],
    ],
    ...GLAZING,
  });
  ground.addOpenings('door-sliding-glazed', { x: 15, y: LOBBY_SOUTH, width: 4, height: 3 });
  ground.addObjects('pillar-steel', {
    x: [0.3, 6, 12, 18, WIDTH - 0.3],
    y: 0.3,
    size: { height: FLOOR_HEIGHT - 0.2 },
  });
  ground.addObjects('reception-desk-curved', { x: 15, y: 7.2 });
  ground.addObjects('sofa-three-seat', { x: [2.6, 21], y: 8.3 });
  ground.addObjects('coffee-table-oval', { x: [2.6, 21], y: 6.9 });
  ground.addObjects('plant-bird-of-paradise', { x: [8.2, 18.4], y: 8.2 });
  ground.addObjects('ceiling-light-halo', { x: BAY_XS, y: 5.7 });
}

function addWorkspace(floor: FloorBuilder): void {
  const desks = { x: BAY_XS, y: [2.2, 5.8] };
  addStory(
    floor,
    [
      {
        kind: 'office',
        name: { en: 'Open-plan office', es: 'Oficina diáfana' },
        x: [0, WIDTH],
        y: FRONT,
        floorMaterialId: 'carpet-gray',
        furnishing: null,
      },
    ],
    'corten',
  );
  floor.addOpenings('window-curtain-wall', { x: BAY_XS, y: 0, ...GLAZING });
  floor.addOpenings('window-curtain-wall', { x: [0, WIDTH], y: 4.5, ...GLAZING, width: 8 });
  floor.addObjects('desk-bench', desks);
  floor.addObjects('ceiling-light-tube', desks);
  const chairXs = BAY_XS.flatMap((x) => [x - 0.7, x + 0.7]);
  floor.addObjects('office-chair', { x: chairXs, y: desks.y.map((y) => y + 1) });
  floor.addObjects('office-chair', { x: chairXs, y: desks.y.map((y) => y - 1), rotation: 180 });
  floor.addObjects('photocopier', { x: 13.2, y: 8.5 });
  floor.addObjects('binder-cabinet', { x: [17, 18, 19], y: 8.7 });
  floor.addObjects('plant-bird-of-paradise', { x: [6, 12, 18], y: 0.9 });
}

function addPenthouse(top: FloorBuilder): void {
  addStory(
    top,
    [
      {
        kind: 'other',
        name: { en: 'Staff lounge', es: 'Sala de descanso' },
        x: [0, TERRACE_WEST],
        y: FRONT,
        floorMaterialId: 'oak-boards',
      },
      { kind: 'terrace', x: [TERRACE_WEST, WIDTH], y: FRONT },
    ],
    'corten',
  );
  top.addOpenings('window-curtain-wall', { x: BAY_XS.slice(0, 2), y: 0, ...GLAZING });
  top.addOpenings('window-curtain-wall', { x: 0, y: 4.5, ...GLAZING, width: 8 });
  top.addOpenings('door-sliding-glazed', {
    points: [
      [TERRACE_WEST, 4.5],
      [20, FRONT[1]],
    ],
    width: 4.4,
    height: 2.8,
  });
  top.coverWithRoof({ type: 'flat', materialId: 'green-roof', pitch: 0, overhang: 0.3, gutters: false });
  top.addRun('railing-glass', {
    path: [
      [TERRACE_WEST + 0.1, 0],
      [WIDTH, 0],
      [WIDTH, FRONT[1] - 0.1],
    ],
    z: CURB_HEIGHT,
    size: { height: 0.6 },
  });
  top.addObjects('solar-panels', { x: [3, 7, 17, 21], y: 12, z: FLOOR_HEIGHT + 0.2 });
  top.addObjects('sofa-three-seat', { x: 2.6, y: [3.6, 8.3] });
  top.addObjects('coffee-table-oval', { x: 2.6, y: [2.2, 6.9] });
  top.addObjects('foosball-table', { x: 8, y: 3 });
  top.addObjects('ceiling-light-halo', { x: [3, 9], y: 4.5 });
  top.addObjects('garden-dining-set', { x: [16.5, 21], y: 4 });
  top.addObjects('parasol-round', { x: [16.5, 21], y: 4 });
  top.addObjects('planter-trough', { x: [14, 17, 20, 23], y: 0.7 });
}

function addForecourt(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('pavers', { x: [-3, 27], y: [-7, DEPTH + 2] });
  builder.addPaving('asphalt', { x: [27, 40], y: [-30, DEPTH + 2] });
  ground.addObjects('parking-bays', { x: 30, y: 8, rotation: 90 });
  ground.addObjects('car-hatchback', { x: 30.2, y: 4.2, rotation: 270 });
  ground.addObjects('car-sedan', { x: 30.2, y: 9.3, rotation: 270 });
  ground.addObjects('pond-reflecting', { x: 5, y: -3.6, size: { width: 12, depth: 3 } });
  ground.addObjects('bicycle-city', { x: [20, 21, 22], y: -2 });
  ground.addPlants('tree-birch', {
    points: [
      [-6, -2],
      [-7, 6],
      [-12, 2],
      [-6, 14],
      [28, 21],
      [34, 20],
    ],
    scale: 1.2,
  });
}

export const officeBuilding: Template = {
  id: 'office-building',
  name: { en: 'Office building', es: 'Edificio de oficinas' },
  description: {
    en: 'Four floors of glass and weathering steel, with 64 desks, a meeting room on every level and a lift up to the staff lounge and roof terrace.',
    es: 'Cuatro plantas de vidrio y acero corten con 64 puestos, una sala de reuniones por planta y ascensor hasta la sala de descanso y la azotea.',
  },
  site: { latitude: 55.7, longitude: 12.6 },
  cover: {
    heading: 122,
    pitch: -13,
    focus: { target: [13, 5, 6], distance: 47 },
    sun: { azimuth: 170, altitude: 30 },
    areLightsOn: true,
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: FLOOR_HEIGHT });
    const workspaces = [builder.addFloor(), builder.addFloor()];
    const top = builder.addFloor();
    addLobby(ground);
    workspaces.forEach(addWorkspace);
    addPenthouse(top);
    for (const floor of [ground, ...workspaces])
      floor.addStair({ shape: 'U', x: 8.9, y: 11.2, width: 1.2, railing: 'glass' });
    builder.addElevator({ x: 12.8, y: 13.8 });
    addForecourt(builder, ground);
  },
};
