import {
  addRadialObjects,
  mirrorValue,
  repeatRadially,
  scatterPlants,
  type FloorBuilder,
  type Template,
  type TemplateBuilder,
} from '../kit';
import { CONCEALED_ROOF } from './concealedRoof';

const SIDE_COUNT = 4;
const FLOOR_ELEVATION = 1.2;
const HALL_EXTENT = 3.2;
const HALL_HEIGHT = 3.8;
const BAY_WIDTH = (2 * HALL_EXTENT) / 3;
/** Heights of the pieces at scale 1. */
const STORY_HEIGHT = 3;
const ROOF_RISE = 1.6;
const ROOF_OVERLAP = 0.1;
const TOP_ROOF_RISE = 2.7;
const STORY_SCALES = [1, 0.92, 0.84, 0.76, 0.68];

function addHall(hall: FloorBuilder): void {
  const extent = mirrorValue(HALL_EXTENT);
  const post = { z: 0, size: { height: HALL_HEIGHT }, materialId: 'paint-burgundy' };
  hall.addRooms({
    facade: { materialId: 'stucco-white' },
    rooms: [
      {
        kind: 'other',
        name: { en: 'Relic hall', es: 'Sala de las reliquias' },
        x: extent,
        y: extent,
        floorMaterialId: 'walnut-boards',
        wallPaintId: 'paint-ochre',
      },
    ],
  });
  hall.addOpenings('door-doorway', {
    points: repeatRadially([[0, -HALL_EXTENT]], SIDE_COUNT).flat(),
    width: 1.5,
    height: 2.5,
  });
  hall.addOpenings('window-round', {
    points: repeatRadially(
      [
        [-BAY_WIDTH, -HALL_EXTENT],
        [BAY_WIDTH, -HALL_EXTENT],
      ],
      SIDE_COUNT,
    ).flat(),
    width: 1.1,
    height: 1.1,
  });
  hall.coverWithRoof(CONCEALED_ROOF);
  hall.addObjects('base-pagoda', { x: 0, y: 0, z: -FLOOR_ELEVATION });
  addRadialObjects(hall, 'column-tuscan', {
    ...post,
    count: SIDE_COUNT,
    x: [-HALL_EXTENT - 0.36, -BAY_WIDTH / 2, BAY_WIDTH / 2],
    y: -HALL_EXTENT - 0.36,
  });
  hall.addObjects('column-tuscan', { ...post, x: 0, y: 0, scale: 2 });
  hall.addObjects('candle-lantern', { x: mirrorValue(0.9), y: mirrorValue(0.9), scale: 2 });
}

/** As in a real pagoda, the upper stories carry the roofs and have no floors. */
function addTiers(hall: FloorBuilder): void {
  const center = { x: 0, y: 0 };
  let z = HALL_HEIGHT;
  STORY_SCALES.slice(1).forEach((scale, index) => {
    const lowerScale = STORY_SCALES[index];
    hall.addObjects('roof-pagoda-tier', { ...center, z: z - ROOF_OVERLAP, scale: lowerScale });
    z += ROOF_RISE * lowerScale;
    hall.addObjects('pagoda-story', { ...center, z, scale });
    hall.addObjects('pagoda-veranda', { ...center, z, scale });
    z += STORY_HEIGHT * scale;
  });
  hall.addObjects('roof-pagoda-top', { ...center, z: z - ROOF_OVERLAP });
  hall.addObjects('pagoda-finial', { ...center, z: z + TOP_ROOF_RISE });
}

function addGarden(builder: TemplateBuilder, hall: FloorBuilder): void {
  const pond = { x: 17, y: -5 };
  builder.addPaving('gravel', { x: mirrorValue(10.5), y: mirrorValue(10.5) });
  builder.addPaving('flagstone', { x: mirrorValue(1.6), y: [-34, -10.5] });
  hall.addObjects('gateway-torii', { x: 0, y: -22 });
  hall.addObjects('garden-stone-lantern', { x: mirrorValue(2.8), y: [-18, -12], scale: 1.6 });
  hall.addObjects('pond-garden', { ...pond, size: { width: 11, depth: 7 } });
  hall.addObjects('bridge-arched', {
    ...pond,
    rotation: 90,
    size: { width: 8, depth: 1.8 },
    materialId: 'paint-burgundy',
  });
  scatterPlants(hall, 'tree-japanese-maple', { radii: [15, 22], angles: [10, 250], count: 9, scale: 1.8 });
  scatterPlants(hall, 'tree-ginkgo', { radii: [25, 38], angles: [20, 220], count: 10, scale: 1.3 });
  scatterPlants(hall, 'tree-scots-pine', { radii: [32, 55], angles: [20, 220], count: 16, scale: 1.2 });
}

export const pagoda: Template = {
  id: 'five-story-pagoda',
  name: { en: 'Five-storey pagoda', es: 'Pagoda de cinco pisos' },
  description: {
    en: 'Five sweeping roofs and a bronze spire rise over 32 metres around one central pillar, in the proportions of the pagoda at Hōryū-ji, near Nara.',
    es: 'Cinco tejados curvos y una aguja de bronce se elevan más de 32 metros en torno a un pilar central, con las proporciones de la pagoda de Hōryū-ji, cerca de Nara.',
  },
  site: { latitude: 34.6, longitude: 135.7 },
  cover: { heading: 122, pitch: 2, season: 'autumn', focus: { target: [0, 0, 13.5], distance: 66 } },
  buildProject(builder): void {
    const hall = builder.addGroundFloor({ elevation: FLOOR_ELEVATION, height: HALL_HEIGHT - ROOF_OVERLAP });
    addHall(hall);
    addTiers(hall);
    addGarden(builder, hall);
  },
};
