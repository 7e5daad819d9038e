import { createRegularPolygon, type FloorBuilder, type Template, type TemplateBuilder } from '../kit';

/** High-cube shipping containers of 40 and 20 feet. */
const CONTAINER = { longLength: 12.2, shortLength: 6.1, width: 2.44, height: 2.9 };
const BEDROOM_WING = [CONTAINER.longLength - CONTAINER.width, CONTAINER.longLength] as const;
const BEDROOM_AXIS_X = CONTAINER.longLength - CONTAINER.width / 2;
const BATHROOM_EAST = 2.2;
const WALL_THICKNESS = 0.1;

function addContainers(ground: FloorBuilder): void {
  const y = [0, CONTAINER.width] as const;
  ground.addRooms({
    facade: { materialId: 'corrugated-steel', thickness: WALL_THICKNESS },
    finishes: { floorMaterialId: 'ash-boards' },
    rooms: [
      { kind: 'bathroom', x: [0, BATHROOM_EAST], y },
      {
        kind: 'greatRoom',
        x: [BATHROOM_EAST, CONTAINER.longLength],
        y,
        selection: { sofa: 'sofa-loveseat' },
        zones: [
          { type: 'kitchen', x: [BATHROOM_EAST, 5.8], y },
          { type: 'livingRoom', x: [7.6, CONTAINER.longLength], y },
        ],
      },
      {
        kind: 'bedroom',
        x: BEDROOM_WING,
        y: [-CONTAINER.shortLength, 0],
        facade: { materialId: 'corten', thickness: WALL_THICKNESS },
        selection: { doubleBed: 'bed-iron' },
      },
    ],
  });
  ground.addOpenings('door-sliding-glazed', { x: 6.9, y: 0, width: 2.8, height: 2.4 });
  ground.addOpenings('door-sliding', {
    points: [
      [BATHROOM_EAST, 0.6],
      [10.4, 0],
    ],
    width: 0.8,
  });
  ground.addOpenings('window-picture', {
    points: [
      [3.8, 0],
      [BEDROOM_WING[0], -3],
    ],
    width: 2,
    sill: 0.3,
    height: 2.1,
  });
  ground.addOpenings('window-sliding', {
    points: [
      [BEDROOM_AXIS_X, -CONTAINER.shortLength],
      [6.9, CONTAINER.width],
    ],
    sill: 1.3,
    height: 1.1,
  });
  ground.addOpenings('window-round', { x: 1.1, y: 0 });
  ground.addObjects('dining-set-two', { x: 6.8, y: 1.95 });
  ground.coverWithRoof({ type: 'flat', materialId: 'corrugated-steel', overhang: 0.1, gutters: false });
  ground.addObjects('solar-panels', {
    x: [2.2, 5.8, 9.4],
    y: CONTAINER.width / 2,
    z: CONTAINER.height + 0.25,
  });
}

function addCamp(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPaving('sand', {
    polygon: createRegularPolygon({ center: [6, 0], radius: 400, cornerCount: 24 }),
  });
  builder.excludeFromBudget(['sand']);
  builder.addPaving('deck-boards', { x: [1.5, BEDROOM_WING[0]], y: [-4.6, 0] });
  ground.addObjects('butterfly-chair', { x: [7, 8.4], y: -2.6 });
  ground.addObjects('fire-bowl', { x: 7.7, y: -3.9 });
  ground.addObjects('hammock', { x: 3.7, y: -3.2 });
  ground.addObjects('car-off-roader', { x: -2.8, y: 1, rotation: 15 });
  ground.addPlants('tree-acacia', {
    points: [
      [6, 10],
      [22, 6],
    ],
  });
  ground.addPlants('grass-pampas', {
    points: [
      [0.2, -1.6],
      [13.8, -5.5],
      [15, -2],
    ],
    scale: 0.6,
  });
  ground.addPlants('boulders', {
    points: [
      [0, -5],
      [16, -5],
    ],
  });
}

export const containerCabin: Template = {
  id: 'container-cabin',
  name: { en: 'Container cabin', es: 'Refugio de contenedores' },
  description: {
    en: 'Two shipping containers meet in an L to shelter a deck from the wind. Solar panels on the roof keep it off the grid.',
    es: 'Dos contenedores marítimos forman una L que protege la terraza del viento. Los paneles solares de la cubierta lo hacen autosuficiente.',
  },
  site: { latitude: -24.5, longitude: 15.8, northAngle: 180 },
  furnishingStyle: 'industrial',
  cover: { heading: 62, pitch: -13, focus: { target: [5, -1, 1.9], distance: 21 } },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: CONTAINER.height });
    addContainers(ground);
    addCamp(builder, ground);
  },
};
