import {
  addPlateau,
  mirrorValue,
  scatterPlants,
  spaceEvenly,
  type FloorBuilder,
  type Template,
  type TemplateBuilder,
  type WallStyle,
} from '../kit';
import { CONCEALED_ROOF } from './concealedRoof';

const HILL_HEIGHT = 12;
const STYLOBATE_HEIGHT = 1.65;
/** The floor of the cella is one step above the stylobate. */
const STYLOBATE_Z = -0.15;
const GROUND_Z = STYLOBATE_Z - STYLOBATE_HEIGHT;
const COLUMN_HEIGHT = 10.43;
const ENTABLATURE_HEIGHT = 3.3;
const PERISTYLE = { x: 14.4, y: 33.7 };
const CELLA = { x: 10.2, y: 22.4 };
const CROSS_WALL_Y = 8.4;
const ANTA_Y = 25.6;
const PORCH_Y = 28.4;
const ASHLAR: WallStyle = { materialId: 'limestone', thickness: 1, innerFinishId: 'exposed' };

function addCella(temple: FloorBuilder): void {
  const x = mirrorValue(CELLA.x);
  temple.addRooms({
    facade: ASHLAR,
    partition: ASHLAR,
    finishes: { floorMaterialId: 'marble-cream' },
    rooms: [
      { kind: 'other', name: { en: 'Cella', es: 'Cela' }, x, y: [-CELLA.y, CROSS_WALL_Y] },
      { kind: 'other', name: { en: 'Treasury', es: 'Sala del tesoro' }, x, y: [CROSS_WALL_Y, CELLA.y] },
    ],
  });
  for (const antaX of x) {
    for (const side of [-1, 1])
      temple.addWalls({
        ...ASHLAR,
        path: [
          [antaX, side * CELLA.y],
          [antaX, side * ANTA_Y],
        ],
      });
  }
  temple.addOpenings('door-doorway', { x: 0, y: CELLA.y, width: 5, height: 9.8 });
  temple.addOpenings('door-doorway', { x: 0, y: -CELLA.y, width: 4.9, height: 9.8 });
  temple.coverWithRoof(CONCEALED_ROOF);
}

function addInterior(temple: FloorBuilder): void {
  const aisleX = 5.4;
  const rearY = 4;
  const lowerTierScale = 0.7;
  for (const tier of [
    { z: 0, scale: lowerTierScale },
    { z: lowerTierScale * COLUMN_HEIGHT, scale: 0.54 },
  ]) {
    temple.addObjects('column-doric', {
      ...tier,
      x: mirrorValue(aisleX),
      y: spaceEvenly({ from: -19.4, to: rearY, count: 10 }),
    });
    temple.addObjects('column-doric', { ...tier, x: [-aisleX / 2, 0, aisleX / 2], y: rearY });
  }
  temple.addObjects('base-round', { x: 0, y: -1.4 });
  temple.addObjects('fire-bowl', { x: 0, y: -1.4, scale: 2.2 });
  temple.addObjects('column-ionic', { x: mirrorValue(3.6), y: [13, 17.8], scale: 2.15 });
  temple.addObjects('blanket-chest', { x: [-7, -2, 2, 7], y: 9.6, rotation: 180, scale: 1.8 });
}

function addPeristyle(temple: FloorBuilder): void {
  const center = { x: 0, y: 0 };
  const flankYs = spaceEvenly({ from: -PERISTYLE.y, to: PERISTYLE.y, count: 17 }).slice(1, -1);
  const columnRows = [
    { x: spaceEvenly({ from: -PERISTYLE.x, to: PERISTYLE.x, count: 8 }), y: mirrorValue(PERISTYLE.y) },
    { x: mirrorValue(PERISTYLE.x), y: flankYs },
    { x: spaceEvenly({ from: -CELLA.x, to: CELLA.x, count: 6 }), y: mirrorValue(PORCH_Y) },
  ];
  const architraveZ = STYLOBATE_Z + COLUMN_HEIGHT;
  temple.addObjects('base-greek-temple', { ...center, z: GROUND_Z });
  for (const row of columnRows) temple.addObjects('column-doric', { ...row, z: STYLOBATE_Z });
  temple.addObjects('entablature-doric', { ...center, z: architraveZ });
  temple.addObjects('entablature-straight', {
    x: 0,
    y: mirrorValue(PORCH_Y),
    z: architraveZ,
    size: { width: 22.4, depth: 2.6, height: ENTABLATURE_HEIGHT },
  });
  temple.addObjects('pediment-greek', { ...center, z: architraveZ + ENTABLATURE_HEIGHT });
}

/** The ring of boulders is open to the south, where the walk starts. */
const BOULDER_ANGLES: [number, number] = [-65, 245];

function addAcropolis(builder: TemplateBuilder, temple: FloorBuilder): void {
  builder.addPaving('flagstone', { x: mirrorValue(26), y: mirrorValue(49) });
  temple.addObjects('stand-greek-theater', { x: -76, y: -20, rotation: 270 });
  temple.addPlants('tree-olive', { x: mirrorValue(31), y: [-12, 8, 26, 44] });
  temple.addPlants('tree-cypress', { x: -30, y: [-44, -38, -31, -22], scale: 1.3 });
  scatterPlants(temple, 'boulders', {
    radii: [58, 70],
    angles: BOULDER_ANGLES,
    count: 30,
    scale: 2.6,
    materialId: 'limestone',
  });
  scatterPlants(temple, 'tree-olive', { radii: [92, 120], count: 22, scale: 1.4 });
  builder.excludeFromBudget(['earthwork-fill', 'boulders', 'stand-greek-theater']);
}

export const parthenon: Template = {
  id: 'parthenon',
  name: { en: 'Parthenon', es: 'Partenón' },
  description: {
    en: 'Athena’s temple on the Acropolis, built between 447 and 432 BC and shown with its roof restored. Forty-six Doric columns surround the cella and the treasury.',
    es: 'El templo de Atenea en la Acrópolis, levantado entre el 447 y el 432 a. C., con su cubierta reconstruida. Cuarenta y seis columnas dóricas rodean la cela y el tesoro.',
  },
  site: { latitude: 38, longitude: 23.7, northAngle: 90 },
  cover: {
    heading: 124,
    pitch: -4,
    focus: { target: [2, -13, HILL_HEIGHT + 8], distance: 90 },
    sun: { azimuth: 115, altitude: 26 },
  },
  buildProject(builder): void {
    const temple = builder.addGroundFloor({
      name: { en: 'Temple', es: 'Templo' },
      elevation: HILL_HEIGHT - GROUND_Z,
      height: 13,
    });
    addPlateau(builder, { x: mirrorValue(34), y: mirrorValue(56) }, HILL_HEIGHT);
    addCella(temple);
    addInterior(temple);
    addPeristyle(temple);
    addAcropolis(builder, temple);
  },
};
