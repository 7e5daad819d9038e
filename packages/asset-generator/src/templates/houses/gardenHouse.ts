import type { FloorBuilder, Template, TemplateBuilder } from '../kit';

const WIDTH = 10;
const DEPTH = 8;
const BEDROOM_WALL_X = 6;

function addHouse(ground: FloorBuilder): void {
  ground.addRooms({
    facade: { materialId: 'brick' },
    rooms: [
      {
        kind: 'livingRoom',
        x: [0, BEDROOM_WALL_X],
        y: [0, DEPTH],
        selection: { cabinetColor: 'paint-forest', fabricColor: 'paint-navy', sofa: 'sofa-three-seat' },
        zones: [
          { type: 'kitchen', x: [0, 4.8], y: [6, DEPTH] },
          { type: 'livingRoom', x: [0, 4.4], y: [0, 3.4] },
          { type: 'diningRoom', x: [0.6, 4.6], y: [3.4, 6.3] },
        ],
      },
      { kind: 'mainBedroom', x: [BEDROOM_WALL_X, WIDTH], y: [0, 3], wallPaintId: 'paint-linen' },
      { kind: 'bathroom', x: [BEDROOM_WALL_X, WIDTH], y: [3, 4.8], wallPaintId: 'subway-white' },
      { kind: 'bedroom', x: [BEDROOM_WALL_X, WIDTH], y: [4.8, DEPTH], wallPaintId: 'paint-sage' },
    ],
  });
  ground.addOpenings('door-sliding-glazed', { x: 2.4, y: 0, width: 3.2, height: 2.1 });
  ground.addOpenings('door-entrance', { x: 5.2, y: 0, height: 2.1 });
  ground.addOpenings('door-flush', { x: BEDROOM_WALL_X, y: [2.45, 4.25, 5.4] });
  ground.addOpenings('window-casement', { x: 8, y: [0, DEPTH], width: 1.8 });
  ground.addOpenings('window-casement', { x: 0, y: 5, width: 1.6 });
  ground.addOpenings('window-casement', { x: 2.4, y: DEPTH, width: 2, height: 1, sill: 1.1 });
  ground.addOpenings('window-awning', { x: WIDTH, y: 3.9, height: 0.8, sill: 1.3 });
  ground.coverWithRoof({ type: 'hip', materialId: 'slate' });
  ground.addObjects('chimney-brick', { x: 3.4, y: 5, z: 3.7 });
}

function addGarden(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('deck-boards', { x: [-0.4, 4.4], y: [-4.2, 0] });
  ground.addObjects('pergola-timber', { x: 2, y: -2.4 });
  ground.addObjects('garden-sofa-two-seat', { x: 0.8, y: -2.3, rotation: 90 });
  ground.addObjects('coffee-table-round', { x: 2, y: -2.3 });
  ground.addObjects('garden-chair-adirondack', { x: 3.2, y: -2.4, rotation: 280 });
  builder.addPaving('flagstone', { x: [4.5, 5.9], y: [-11, 0] });
  ground.addObjects('garden-bollard-light', { x: 4.2, y: [-6, -9] });

  builder.addPaving('pavers', { x: [6.8, 16.4], y: [-8, -2.4] });
  ground.addObjects('pool-rectangular', { x: 10.6, y: -5.2, size: { width: 7, depth: 4.2 } });
  ground.addObjects('sun-lounger', { x: 15.3, y: [-6.2, -4.2], rotation: 270 });
  ground.addObjects('parasol-round', { x: 15.9, y: -2.8 });

  ground.addPlants('shrub-hydrangea', { x: [6.9, 8.2, 9.5], y: -1, scale: 0.8 });
  ground.addPlants('flowers-lavender', { x: [0.2, 1.2, 2.2, 3.2], y: -4.8 });
  ground.addRun('hedge-boxwood', {
    path: [
      [10.8, 0],
      [10.8, DEPTH],
    ],
  });
  ground.addRun('fence-slatted', {
    path: [
      [-6, -11],
      [-6, 13],
      [18, 13],
    ],
    size: { height: 1.5 },
  });
  ground.addPlants('tree-oak', { x: -2, y: 15 });
  ground.addPlants('tree-maple', {
    points: [
      [-8, 6],
      [8, 15.5],
    ],
  });
  ground.addPlants('tree-cherry', { x: -3.8, y: -0.5, scale: 0.85 });
  ground.addPlants('tree-birch', { x: 14, y: 9, scale: 0.8 });
}

export const gardenHouse: Template = {
  id: 'garden-house',
  name: { en: 'Garden house', es: 'Casa con jardín' },
  description: {
    en: 'A compact brick home under a slate hip roof. The living room slides open to a pergola, a few steps from the pool.',
    es: 'Una casa compacta de ladrillo visto con cubierta de pizarra a cuatro aguas. El salón se abre a una pérgola, a unos pasos de la piscina.',
  },
  furnishingStyle: 'scandinavian',
  cover: { heading: 116, pitch: -10, focus: { target: [6.4, 0, 2.1], distance: 24 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor();
    addHouse(ground);
    addGarden(builder, ground);
  },
};
