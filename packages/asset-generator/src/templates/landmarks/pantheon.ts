import {
  createRegularPolygon,
  mirrorValue,
  repeatRadially,
  scatterPlants,
  spaceEvenly,
  type FloorBuilder,
  type Template,
  type TemplateBuilder,
  type WallStyle,
} from '../kit';
import { CONCEALED_ROOF } from './concealedRoof';

const FLOOR_ELEVATION = 1.4;
const PODIUM_Z = -0.1;
/** The dome springs at a height equal to its radius. */
const DOME_RADIUS = 21.65;
const COLUMN_HEIGHT = 14.15;
const ENTABLATURE_HEIGHT = 3.3;
const PORTICO_Y = -36;
const COLUMN_XS = spaceEvenly({ from: -15.8, to: 15.8, count: 8 });
const LINK_BLOCK = { x: 16.3, front: -29, back: -22.4, height: 27 };
const BRICK: WallStyle = { materialId: 'brick-adobe', thickness: 1, innerFinishId: 'marble-cream' };

function addWalls(temple: FloorBuilder): void {
  const { x, front, back, height } = LINK_BLOCK;
  // The ring lies inside the drum, and its last side spans the drum's doorway.
  const ring = createRegularPolygon({ center: [0, 0], radius: 22.4, cornerCount: 30, startAngle: -84 });
  const [jambX, jambY] = ring[0];
  temple.addWalls({ ...BRICK, path: ring, isClosed: true });
  temple.addWalls({
    ...BRICK,
    height,
    path: [
      [-x, back],
      [-x, front],
      [x, front],
      [x, back],
    ],
  });
  temple.addWalls({
    ...BRICK,
    thickness: 0.4,
    path: [
      [-jambX, jambY],
      [-jambX, front],
    ],
  });
  temple.addWalls({
    ...BRICK,
    thickness: 0.4,
    path: [
      [jambX, front],
      [jambX, jambY],
    ],
  });
  // The oculus leaves the rotunda open to the sky.
  temple.describeRoom([0, 0], {
    kind: 'courtyard',
    name: { en: 'Rotunda', es: 'Rotonda' },
    floorMaterialId: 'marble-cream',
  });
  temple.describeRoom([0, (front + jambY) / 2], {
    kind: 'other',
    name: { en: 'Vestibule', es: 'Vestíbulo' },
    floorMaterialId: 'marble-green',
  });
  temple.addOpenings('door-doorway', { x: 0, y: front, width: 4, height: 7.5 });
  temple.addOpenings('door-archway', { x: 0, y: jambY, width: 4.1, height: 9.4 });
  temple.addRoof({
    ...CONCEALED_ROOF,
    x: mirrorValue(x),
    y: [front, back - 0.5],
    baseHeight: height,
    overhang: 0.9,
  });
}

function addRotunda(temple: FloorBuilder): void {
  temple.addObjects('drum-rotunda', { x: 0, y: 0, z: -FLOOR_ELEVATION });
  temple.addObjects('dome-coffered', { x: 0, y: 0, z: DOME_RADIUS - FLOOR_ELEVATION });
  temple.addObjects('column-corinthian', {
    points: repeatRadially(
      [
        [-4.4, 20.1],
        [4.4, 20.1],
      ],
      8,
    ).flat(),
    scale: 0.76,
  });
  temple.addObjects('pew', { x: [-4.6, -2, 2, 4.6], y: [9, 10.5, 12, 13.5], rotation: 180 });
  temple.addObjects('lectern', { x: 0, y: 17.5 });
}

function addPortico(temple: FloorBuilder): void {
  const architraveZ = PODIUM_Z + COLUMN_HEIGHT;
  const innerColumnXs = [0, 2, 5, 7].map((index) => COLUMN_XS[index]);
  temple.addObjects('base-roman-podium', { x: 0, y: PORTICO_Y - 1.75, z: -FLOOR_ELEVATION });
  temple.addObjects('column-corinthian', { x: COLUMN_XS, y: -43, z: PODIUM_Z });
  temple.addObjects('column-corinthian', { x: innerColumnXs, y: [-38.4, -33.8], z: PODIUM_Z });
  temple.addObjects('entablature-corinthian', { x: 0, y: PORTICO_Y, z: architraveZ });
  temple.addObjects('pediment-roman', { x: 0, y: PORTICO_Y, z: architraveZ + ENTABLATURE_HEIGHT });
}

function addPiazza(builder: TemplateBuilder, temple: FloorBuilder): void {
  const fountain = { x: 0, y: -72 };
  const cafeTables = { x: [-35, -30, 30, 35], y: [-66, -60, -54, -48] };
  builder.addPaving('cobblestone', { x: mirrorValue(44), y: [-96, 38] });
  temple.addObjects('fountain-plaza', { ...fountain, size: { width: 13, depth: 13 } });
  temple.addObjects('obelisk', { ...fountain, z: -FLOOR_ELEVATION });
  temple.addObjects('cafe-table-set', cafeTables);
  temple.addObjects('parasol-round', { ...cafeTables, scale: 1.3 });
  temple.addObjects('garden-lamp-post-triple', { x: mirrorValue(23), y: [-80, -64, -48], scale: 1.3 });
  temple.addPlants('tree-cypress', {
    x: mirrorValue(46),
    y: spaceEvenly({ from: -40, to: 30, count: 6 }),
    scale: 1.5,
  });
  scatterPlants(temple, 'tree-stone-pine', { radii: [60, 95], angles: [-10, 215], count: 20, scale: 1.6 });
  builder.excludeFromBudget(['cobblestone']);
}

export const pantheon: Template = {
  id: 'pantheon',
  name: { en: 'Pantheon', es: 'Panteón de Roma' },
  description: {
    en: 'Hadrian’s temple in Rome still has the world’s largest unreinforced concrete dome, 43.3 metres across. Pass the sixteen granite columns and look up at the oculus.',
    es: 'El templo de Adriano conserva la mayor cúpula de hormigón sin armar del mundo, de 43,3 metros. Pasa entre sus dieciséis columnas de granito y alza la vista al óculo.',
  },
  site: { latitude: 41.9, longitude: 12.5, northAngle: 180 },
  cover: {
    heading: 122,
    pitch: -9,
    focus: { target: [0, -24, 15.5], distance: 122 },
    sun: { azimuth: 185, altitude: 36 },
  },
  buildProject(builder): void {
    const temple = builder.addGroundFloor({
      name: { en: 'Temple', es: 'Templo' },
      elevation: FLOOR_ELEVATION,
      height: DOME_RADIUS - FLOOR_ELEVATION,
    });
    addWalls(temple);
    addRotunda(temple);
    addPortico(temple);
    addPiazza(builder, temple);
  },
};
