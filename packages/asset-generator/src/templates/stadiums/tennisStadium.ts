import {
  addRadialObjects,
  mirrorValue,
  scatterPlants,
  type FloorBuilder,
  type Template,
  type TemplateBuilder,
} from '../kit';
import { addChangingRooms, addLounge, PAVILION_DEPTH, type Pavilion } from './pavilion';

/** The center of the arc of a corner stand. */
const CORNER = { x: 15, y: 5 };
const CORNER_RADIUS = 6;
/** Distances from the front edge or arc center of a piece to its center. */
const OFFSETS = { stand: 6.25, corner: 9.19 };
const SIDE_COURT_X = 47;
const COURT_SURROUND = { materialId: 'paint-terracotta' };
const FLOOR_HEIGHT = 3.8;
const CLUBHOUSE: Pavilion = { frontY: 14, facade: { materialId: 'brick' } };

function addClubhouse(ground: FloorBuilder, upper: FloorBuilder): void {
  const { frontY } = CLUBHOUSE;
  const bayXs = [-10, -5, 0, 5, 10];
  addChangingRooms(ground, CLUBHOUSE);
  addLounge(upper, ground, {
    frontY,
    facade: { materialId: 'clapboard-white' },
    name: { en: 'Members’ bar', es: 'Bar de socios' },
  });
  upper.addOpenings('door-sliding-glazed', { x: bayXs, y: frontY, width: 3, height: 2.6 });
  upper.coverWithRoof({ type: 'hip', materialId: 'slate', pitch: 35, overhang: 0.8 });
  upper.addObjects('balcony-timber', { x: bayXs, y: frontY - 0.87, z: -0.66, materialId: 'paint-white' });
  upper.addRoofOpenings('roof-dormer-gable', { x: [-5, 0, 5], y: frontY + 0.7 });
  upper.addObjects('cupola-weathervane', {
    x: 0,
    y: frontY + PAVILION_DEPTH / 2,
    z: FLOOR_HEIGHT + 2.9,
    scale: 2,
  });
}

function addCenterCourt(ground: FloorBuilder): void {
  const seats = { z: 0, materialId: 'paint-linen' };
  const setback = CORNER_RADIUS + OFFSETS.stand;
  const corner = { ...seats, count: 2, y: CORNER.y + OFFSETS.corner };
  ground.addObjects('court-tennis', { ...COURT_SURROUND, x: 0, y: 0 });
  ground.addObjects('lifeguard-chair', { x: 0, y: 7.6 });
  ground.addObjects('garden-bench-teak', { x: mirrorValue(3), y: 7.8 });
  ground.addObjects('stand-single-tier', {
    ...seats,
    x: 0,
    y: -CORNER.y - setback,
    rotation: 180,
    size: { width: 2 * CORNER.x },
  });
  addRadialObjects(ground, 'stand-single-tier', {
    ...seats,
    count: 2,
    x: -CORNER.x - setback,
    y: 0,
    rotation: 90,
    size: { width: 2 * CORNER.y },
  });
  addRadialObjects(ground, 'stand-corner', { ...corner, x: -CORNER.x - OFFSETS.corner });
  addRadialObjects(ground, 'stand-corner', { ...corner, x: CORNER.x + OFFSETS.corner, rotation: 270 });
  addRadialObjects(ground, 'floodlight-court', { count: 2, x: -30, y: 20, z: 0, rotation: 50, scale: 2.2 });
  addRadialObjects(ground, 'floodlight-court', { count: 2, x: 30, y: 20, z: 0, rotation: 310, scale: 2.2 });
}

function addGrounds(builder: TemplateBuilder, ground: FloorBuilder): void {
  const tables = { x: [-28, -22, 22, 28], y: 29 };
  builder.addPaving('pavers', { x: mirrorValue(37), y: [-28, 33] });
  ground.addObjects('court-tennis', { ...COURT_SURROUND, x: mirrorValue(SIDE_COURT_X), y: 0, rotation: 90 });
  ground.addObjects('stand-covered', { x: mirrorValue(SIDE_COURT_X), y: 22, scale: 0.85 });
  ground.addObjects('cafe-table-set', tables);
  ground.addObjects('parasol-round', { ...tables, scale: 1.2 });
  scatterPlants(ground, 'tree-linden', { radii: [64, 85], angles: [10, 190], count: 24, scale: 1.2 });
}

export const tennisStadium: Template = {
  id: 'tennis-stadium',
  name: { en: 'Tennis stadium', es: 'Estadio de tenis' },
  description: {
    en: 'An oval of seats surrounds the centre court, with an outer court on each side. The clubhouse has changing rooms below and a bar with balconies above.',
    es: 'Un graderío ovalado rodea la pista central, flanqueada por otras dos. La casa club tiene vestuarios en la planta baja y un bar con balcones en la alta.',
  },
  site: { latitude: 41.5, longitude: -71.3 },
  cover: { heading: 104, pitch: -27, focus: { target: [0, 3, 1], distance: 92 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: FLOOR_HEIGHT });
    addClubhouse(ground, builder.addFloor());
    addGrounds(builder, ground);
    addCenterCourt(ground);
  },
};
