import {
  mirrorValue,
  scatterPlants,
  spaceEvenly,
  type FloorBuilder,
  type Template,
  type TemplateBuilder,
  type WallStyle,
} from '../kit';
import { CONCEALED_ROOF } from './concealedRoof';

const PYRAMID_HEIGHT = 24;
const THRESHOLD_HEIGHT = 0.1;
const TEMPLE_EXTENT = 6.05;
const SANCTUARY_EXTENT = 2.8;
const DOOR_HEIGHT = 2.5;
const STONE: WallStyle = { materialId: 'limestone', thickness: 0.9, innerFinishId: 'exposed' };

function addTemple(temple: FloorBuilder): void {
  const [outer, inner] = [TEMPLE_EXTENT, SANCTUARY_EXTENT];
  temple.addRooms({
    facade: STONE,
    partition: STONE,
    finishes: { floorMaterialId: 'flagstone' },
    rooms: [
      { kind: 'other', name: { en: 'Portico', es: 'Pórtico' }, x: mirrorValue(outer), y: [-outer, -inner] },
      {
        kind: 'other',
        name: { en: 'Sanctuary', es: 'Santuario' },
        x: mirrorValue(inner),
        y: mirrorValue(inner),
      },
      {
        kind: 'other',
        name: { en: 'Gallery', es: 'Galería' },
        polygon: [
          [-outer, -inner],
          [-inner, -inner],
          [-inner, inner],
          [inner, inner],
          [inner, -inner],
          [outer, -inner],
          [outer, outer],
          [-outer, outer],
        ],
      },
    ],
  });
  temple.addOpenings('door-doorway', { x: [-2.2, 0, 2.2], y: -outer, width: 1.6, height: DOOR_HEIGHT });
  temple.addOpenings('door-doorway', {
    points: [
      [0, -inner],
      [-outer, 0],
      [outer, 0],
      [0, outer],
    ],
    width: 1.8,
    height: DOOR_HEIGHT,
  });
  temple.coverWithRoof(CONCEALED_ROOF);
  temple.addObjects('pyramid-mayan-temple', { x: 0, y: 0, z: -THRESHOLD_HEIGHT });
  temple.addObjects('garden-bench-stone', { x: 0, y: 1.6, materialId: 'sandstone-red' });
  temple.addObjects('fire-bowl', { x: mirrorValue(1.6), y: 1.5 });
}

function addPlaza(builder: TemplateBuilder, plaza: FloorBuilder): void {
  builder.addPaving('sand', { x: mirrorValue(37), y: mirrorValue(37) });
  builder.addPaving('sand', { x: mirrorValue(4.5), y: [-130, -37] });
  plaza.addObjects('pyramid-mayan', { x: 0, y: 0 });
  // The Platform of Venus and the Group of the Thousand Columns.
  plaza.addObjects('base-pagoda', {
    x: 0,
    y: -96,
    size: { width: 25, depth: 25, height: 3 },
    materialId: 'limestone',
  });
  plaza.addObjects('column-tuscan', {
    x: [-66, -62, -58],
    y: spaceEvenly({ from: -24, to: 20, count: 12 }),
    size: { width: 1, depth: 1, height: 3 },
    materialId: 'limestone',
  });
  const jungle = { radii: [78, 125], angles: [-20, 215] } as const;
  scatterPlants(plaza, 'tree-oak', { ...jungle, count: 46, scale: 1.6 });
  scatterPlants(plaza, 'tree-acacia', { ...jungle, count: 30, scale: 2 });
  scatterPlants(plaza, 'palm-coconut', { ...jungle, radii: [72, 82], count: 18, scale: 1.3 });
  builder.excludeFromBudget(['sand']);
}

export const chichenItza: Template = {
  id: 'chichen-itza',
  name: { en: 'Pyramid of Chichén Itzá', es: 'Pirámide de Chichén Itzá' },
  description: {
    en: 'The Maya temple of Kukulcán stands 30 metres tall in the Yucatán jungle, on nine terraces. Climb the 91 steps of the north stairway to reach the sanctuary.',
    es: 'El templo maya de Kukulcán alcanza los 30 metros sobre nueve plataformas, en plena selva de Yucatán. Sube los 91 peldaños de la escalinata norte hasta el santuario.',
  },
  site: { latitude: 20.7, longitude: -88.6, northAngle: 160 },
  cover: {
    heading: 120,
    pitch: -5,
    focus: { target: [0, 0, 11], distance: 108 },
    sun: { azimuth: 205, altitude: 38 },
  },
  buildProject(builder): void {
    const plaza = builder.addGroundFloor({
      name: { en: 'Plaza', es: 'Explanada' },
      height: PYRAMID_HEIGHT + THRESHOLD_HEIGHT,
    });
    addTemple(builder.addFloor({ name: { en: 'Temple', es: 'Templo' }, height: 2.65 }));
    addPlaza(builder, plaza);
  },
};
