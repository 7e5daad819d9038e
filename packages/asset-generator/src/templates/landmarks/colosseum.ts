import { getUnitVector, roundPoint, type Point } from '@atrio/engine';

import { scatterPlants, spaceEvenly, type FloorBuilder, type Template, type TemplateBuilder } from '../kit';

interface Radii {
  x: number;
  y: number;
}

const ARENA: Radii = { x: 43.4, y: 27.4 };
const SEATING: Radii = { x: 79, y: 63 };
const PIAZZA: Radii = { x: 122, y: 104 };
const PASSAGE_HALF_WIDTH = 2;
const PODIUM_WALL = { materialId: 'travertine', innerFinishId: 'exposed', thickness: 0.6, height: 4.9 };

function getEllipsePoints(radii: Radii, angles: number[]): Point[] {
  return angles.map(getUnitVector).map(([x, y]) => roundPoint([x * radii.x, y * radii.y]));
}

/** Adds the wall that lines the arena and the four axial passages, in mirrored quadrants. */
function addPodiumWalls(arena: FloorBuilder): void {
  const quadrant: Point[] = [
    [SEATING.x, PASSAGE_HALF_WIDTH],
    [ARENA.x, PASSAGE_HALF_WIDTH],
    ...getEllipsePoints(ARENA, spaceEvenly({ from: 14.6, to: 77, count: 7 })),
    [PASSAGE_HALF_WIDTH, ARENA.y],
    [PASSAGE_HALF_WIDTH, SEATING.y],
  ];
  for (const signX of [-1, 1]) {
    for (const signY of [-1, 1])
      arena.addWalls({ ...PODIUM_WALL, path: quadrant.map(([x, y]) => [signX * x, signY * y]) });
  }
}

function addSurroundings(builder: TemplateBuilder, arena: FloorBuilder): void {
  const archOfConstantine = { x: -112, y: -62, rotation: 300, size: { width: 25.9, depth: 7.4, height: 21 } };
  builder.addPaving('cobblestone', {
    polygon: getEllipsePoints(PIAZZA, spaceEvenly({ from: 0, to: 351, count: 40 })),
  });
  builder.addPath('cobblestone', {
    path: [
      [-86, -47],
      [-190, -107],
    ],
    width: 32,
  });
  arena.addObjects('gateway-triumphal-triple', archOfConstantine);
  arena.addRun('arcade-aqueduct', {
    path: [
      [124, -76],
      [124, 8],
    ],
  });

  scatterPlants(arena, 'tree-stone-pine', { radii: [146, 195], angles: [-70, 130], count: 40, scale: 1.7 });
  scatterPlants(arena, 'tree-cypress', { radii: [116, 128], angles: [235, 310], count: 12, scale: 1.6 });
  builder.excludeFromBudget(['cobblestone', 'gateway-triumphal-triple', 'arcade-aqueduct']);
}

export const colosseum: Template = {
  id: 'colosseum',
  name: { en: 'Colosseum', es: 'Coliseo' },
  description: {
    en: 'Rome’s great amphitheatre opened in AD 80 and held some 50,000 spectators. Half of its outer wall stands and the hypogeum lies bare; the seating is shown restored.',
    es: 'El gran anfiteatro de Roma se inauguró en el año 80 y acogía a unos 50 000 espectadores. Conserva media fachada y el hipogeo a la vista; el graderío aparece reconstruido.',
  },
  site: { latitude: 41.9, longitude: 12.5 },
  cover: {
    heading: 14,
    pitch: -16,
    focus: { target: [-30, -8, 13], distance: 232 },
    sun: { azimuth: 225, altitude: 34 },
  },
  buildProject(builder): void {
    const arena = builder.addGroundFloor({ name: { en: 'Arena', es: 'Arena' }, height: 10.5 });
    addPodiumWalls(arena);
    for (const catalogId of ['amphitheater-facade-ruined', 'amphitheater-seating', 'amphitheater-arena']) {
      arena.addObjects(catalogId, { x: 0, y: 0, z: 0 });
    }
    addSurroundings(builder, arena);
  },
};
