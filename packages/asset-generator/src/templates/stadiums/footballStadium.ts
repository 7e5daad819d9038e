import type { Point } from '@atrio/engine';

import {
  addRadialObjects,
  mirrorValue,
  scatterPlants,
  spaceEvenly,
  type FloorBuilder,
  type Template,
  type TemplateBuilder,
} from '../kit';
import { addChangingRooms, addLounge, PAVILION_HALF_WIDTH, type Pavilion } from './pavilion';

/** The center of the arc of a corner stand. */
const CORNER = { x: 56, y: 37 };
const CORNER_RADIUS = 6;
/** Distances from the front edge of a straight piece, and from the arc center of a corner piece, to its center. */
const STAND = {
  straightId: 'stand-two-tier',
  straightOffset: 11.35,
  cornerId: 'stand-corner-two-tier',
  cornerOffset: 14.25,
};
const CANOPY = {
  straightId: 'canopy-cantilever',
  straightOffset: 11.6,
  cornerId: 'canopy-corner',
  cornerOffset: 14.6,
};
const PAVILION: Pavilion = { frontY: CORNER.y + CORNER_RADIUS, facade: { materialId: 'concrete-panel' } };
const LOUNGE_NAMES = [
  { en: 'Directors’ box', es: 'Palco de honor' },
  { en: 'Press lounge', es: 'Sala de prensa' },
];

/** Adds the pieces of the west, north and east sides, with a gap of `2 * gapExtent` in the north side. */
function addHorseshoe(ground: FloorBuilder, pieces: typeof STAND, gapExtent: number): void {
  const endX = CORNER.x + CORNER_RADIUS + pieces.straightOffset;
  const sideY = CORNER.y + CORNER_RADIUS + pieces.straightOffset;
  const corner = { x: CORNER.x + pieces.cornerOffset, y: CORNER.y + pieces.cornerOffset, z: 0 };
  const paths: Point[][] = [
    [
      [-endX, -CORNER.y],
      [-endX, CORNER.y],
    ],
    [
      [-CORNER.x, sideY],
      [-gapExtent, sideY],
    ],
    [
      [gapExtent, sideY],
      [CORNER.x, sideY],
    ],
    [
      [endX, CORNER.y],
      [endX, -CORNER.y],
    ],
  ];
  for (const path of paths) ground.addRun(pieces.straightId, { path, z: 0 });
  ground.addObjects(pieces.cornerId, { ...corner, x: -corner.x });
  ground.addObjects(pieces.cornerId, { ...corner, rotation: 270 });
}

/** The south side has one open tier, which lets the sun reach the grass. */
function addSouthStand(ground: FloorBuilder): void {
  const y = -CORNER.y - CORNER_RADIUS - 6.25;
  const corner = { x: CORNER.x + 9.19, y: -CORNER.y - 9.19, z: 0 };
  ground.addRun('stand-single-tier', {
    path: [
      [CORNER.x, y],
      [-CORNER.x, y],
    ],
    z: 0,
  });
  ground.addObjects('stand-corner', { ...corner, rotation: 180 });
  ground.addObjects('stand-corner', { ...corner, x: -corner.x, rotation: 90 });
}

function addPavilion(builder: TemplateBuilder, ground: FloorBuilder): void {
  const floors = [ground, builder.addFloor(), builder.addFloor()];
  addChangingRooms(ground, PAVILION);
  floors.slice(1).forEach((floor, index) => {
    addLounge(floor, floors[index], { ...PAVILION, name: LOUNGE_NAMES[index] });
    floor.addOpenings('window-curtain-wall', {
      x: [-9, 0, 9],
      y: PAVILION.frontY,
      width: 8.4,
      height: 3.2,
      sill: 0.2,
    });
  });
  floors[2].coverWithRoof({ type: 'flat' });
}

function addGrounds(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('pavers', { x: mirrorValue(102), y: [-72, 86] });
  ground.addObjects('pitch-soccer', { x: 0, y: 0 });
  ground.addObjects('dugout', { x: mirrorValue(9), y: 40 });
  ground.addObjects('canopy-arch', { x: 0, y: 36, z: 0 });
  addRadialObjects(ground, 'flagpole', { count: 2, x: 96, y: [-20, -10, 0, 10, 20], scale: 2 });
  ground.addObjects('floodlight-mast', { x: -78, y: -56, rotation: 130 });
  ground.addObjects('floodlight-mast', { x: 78, y: -56, rotation: 230 });
  ground.addObjects('city-bus', { x: mirrorValue(12), y: 76, rotation: 90 });
  ground.addPlants('tree-maple', { x: spaceEvenly({ from: -96, to: 96, count: 13 }), y: -77 });
  scatterPlants(ground, 'tree-maple', { radii: [138, 175], angles: [0, 190], count: 24, scale: 1.8 });
}

export const footballStadium: Template = {
  id: 'football-stadium',
  name: { en: 'Football stadium', es: 'Estadio de fútbol' },
  description: {
    en: 'A steel arch soars over two tiers of covered seats and a full-size pitch. Walk out from the changing rooms, or watch from the directors’ box.',
    es: 'Un arco de acero se alza sobre dos graderíos cubiertos y un campo reglamentario. Salta al césped desde los vestuarios o sigue el partido desde el palco.',
  },
  site: { latitude: 51.6, longitude: -0.3 },
  cover: {
    heading: 108,
    pitch: -23,
    focus: { target: [0, 4, 12], distance: 240 },
    sun: { azimuth: 190, altitude: 42 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 4 });
    addPavilion(builder, ground);
    addHorseshoe(ground, STAND, PAVILION_HALF_WIDTH + 0.2);
    addHorseshoe(ground, CANOPY, 0);
    addSouthStand(ground);
    addGrounds(builder, ground);
  },
};
