import {
  addRadialObjects,
  mirrorValue,
  scatterPlants,
  spaceEvenly,
  type FloorBuilder,
  type Template,
  type TemplateBuilder,
} from '../kit';
import { addChangingRooms, type Pavilion } from './pavilion';

/** The bends of the track are centered at y = ±BEND_Y. */
const BEND_Y = 42.2;
const STAND_RADIUS = 50;
/** Distances from the front edge or arc center of a piece to its center. */
const OFFSETS = { stand: 6.25, canopy: 6.6, bend: 31.19 };
const PAVILION: Pavilion = { frontY: 96, facade: { materialId: 'cedar' } };

function addStands(ground: FloorBuilder): void {
  const bayCount = 4;
  const width = (2 * BEND_Y) / bayCount;
  const straights = {
    count: 2,
    y: spaceEvenly({ from: width / 2 - BEND_Y, to: BEND_Y - width / 2, count: bayCount }),
    z: 0,
    rotation: 90,
    size: { width },
  };
  const bend = { y: -BEND_Y - OFFSETS.bend, z: 0, materialId: 'paint-ochre' };
  addRadialObjects(ground, 'stand-single-tier', {
    ...straights,
    x: -STAND_RADIUS - OFFSETS.stand,
    materialId: 'paint-ochre',
  });
  ground.addRun('canopy-tensile', {
    path: [
      [-STAND_RADIUS - OFFSETS.canopy, -BEND_Y],
      [-STAND_RADIUS - OFFSETS.canopy, BEND_Y],
    ],
    z: 0,
  });
  ground.addObjects('stand-track-bend', { ...bend, x: -OFFSETS.bend, rotation: 90 });
  ground.addObjects('stand-track-bend', { ...bend, x: OFFSETS.bend, rotation: 180 });
  addRadialObjects(ground, 'floodlight-lattice', { count: 2, x: -67, y: mirrorValue(52), rotation: 90 });
}

function addGrounds(builder: TemplateBuilder, ground: FloorBuilder): void {
  const cauldron = { x: 28, y: 96 };
  const columnHeight = 14;
  builder.addPaving('pavers', { x: mirrorValue(72), y: mirrorValue(114) });
  ground.addObjects('track-athletics', { x: 0, y: 0, rotation: 90 });
  ground.addObjects('scoreboard-video', { x: -38, y: 88, rotation: 35 });
  ground.addObjects('pillar-mushroom', { ...cauldron, size: { width: 6, depth: 6, height: columnHeight } });
  ground.addObjects('fire-bowl', { ...cauldron, z: columnHeight, scale: 6 });
  ground.addObjects('flagpole', { x: 56, y: spaceEvenly({ from: 60, to: 100, count: 6 }), scale: 2 });
  ground.addPlants('tree-poplar', { x: -78, y: spaceEvenly({ from: -110, to: 110, count: 19 }), scale: 1.2 });
  scatterPlants(ground, 'tree-oak', { radii: [138, 175], angles: [60, 260], count: 26, scale: 1.5 });
}

export const athleticsStadium: Template = {
  id: 'athletics-stadium',
  name: { en: 'Athletics stadium', es: 'Estadio de atletismo' },
  description: {
    en: 'A horseshoe of seats wraps a 400-metre track, with fabric canopies along the home straight. The open end holds the flame and the athletes’ pavilion.',
    es: 'Un graderío en herradura rodea la pista de 400 metros, con cubiertas de lona en la recta de meta. En el extremo abierto están el pebetero y los vestuarios.',
  },
  site: { latitude: 48.2, longitude: 11.5 },
  cover: {
    heading: 222,
    pitch: -22,
    focus: { target: [8, 18, -2], distance: 208 },
    sun: { azimuth: 100, altitude: 44 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: 3.6 });
    addChangingRooms(ground, PAVILION);
    ground.coverWithRoof({ type: 'modern', overhang: 2, direction: 90 });
    addGrounds(builder, ground);
    addStands(ground);
  },
};
