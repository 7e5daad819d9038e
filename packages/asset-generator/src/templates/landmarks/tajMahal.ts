import type { Point } from '@atrio/engine';

import {
  addRadialObjects,
  createRegularPolygon,
  mirrorValue,
  repeatRadially,
  scatterPlants,
  spaceEvenly,
  type FloorBuilder,
  type RoomPlan,
  type Template,
  type TemplateBuilder,
  type WallStyle,
} from '../kit';
import { CONCEALED_ROOF } from './concealedRoof';

const SIDE_COUNT = 4;
const FLOOR_ELEVATION = 6.1;
const PLINTH_Z = -0.1;
const WALL_HEIGHT = 23.6;
const MINARET_OFFSET = 47.5;
/** Half widths and distances from the center, for the south side. */
const CHAMBER = { x: 3.85, y: 9.3 };
const PORTAL = { x: 10.5, y: 22 };
const FACADE = { x: 19.5, y: 24.5 };
const GARDEN = { south: -230, north: -62 };
const MARBLE: WallStyle = { materialId: 'marble-cream', thickness: 1, innerFinishId: 'exposed' };

/** Adds the ninefold plan: an octagonal chamber, four halls and four corner rooms. */
function addCore(tomb: FloorBuilder): void {
  const chamberSide: Point[] = [
    [-CHAMBER.x, -CHAMBER.y],
    [CHAMBER.x, -CHAMBER.y],
  ];
  const hall: Point[] = [...chamberSide, [PORTAL.x, -PORTAL.y], [-PORTAL.x, -PORTAL.y]];
  const halfCorner: Point[] = [
    [CHAMBER.x, -CHAMBER.y],
    [PORTAL.x, -PORTAL.y],
    [PORTAL.x, -FACADE.y],
    [FACADE.x, -FACADE.y],
  ];
  const corner = [...halfCorner, ...halfCorner.map(([x, y]): Point => [-y, -x]).reverse()];
  const createRooms = (outline: Point[], name: RoomPlan['name']): RoomPlan[] =>
    repeatRadially(outline, SIDE_COUNT).map((polygon) => ({ kind: 'other', name, polygon }));
  tomb.addRooms({
    facade: MARBLE,
    partition: MARBLE,
    finishes: { floorMaterialId: 'marble-carrara' },
    rooms: [
      {
        kind: 'other',
        name: { en: 'Tomb chamber', es: 'Cámara funeraria' },
        polygon: repeatRadially(chamberSide, SIDE_COUNT).flat(),
      },
      ...createRooms(hall, { en: 'Antechamber', es: 'Antecámara' }),
      ...createRooms(corner, { en: 'Corner room', es: 'Sala de esquina' }),
    ],
  });
  const passage = { x: (CHAMBER.x + PORTAL.x) / 2, y: -(CHAMBER.y + PORTAL.y) / 2 };
  const archways: Point[] = [
    [0, -PORTAL.y],
    [0, -CHAMBER.y],
    [-passage.x, passage.y],
    [passage.x, passage.y],
  ];
  tomb.addOpenings('door-archway', {
    points: repeatRadially(archways, SIDE_COUNT).flat(),
    width: 3.8,
    height: 7,
  });
  tomb.addOpenings('window-arched', {
    points: repeatRadially([[0, -CHAMBER.y]], 8).flat(),
    width: 3.8,
    height: 6,
    sill: 11,
  });
  tomb.coverWithRoof(CONCEALED_ROOF);
}

function addCenotaphs(tomb: FloorBuilder): void {
  const screen = createRegularPolygon({ center: [0, 0], radius: 4.6, cornerCount: 8, startAngle: -67.5 });
  tomb.addRun('railing-balustrade', { path: screen, size: { height: 1.6 } });
  tomb.addObjects('blanket-chest', {
    x: [-1.9, 0],
    y: 0,
    rotation: 90,
    scale: 2.5,
    materialId: 'marble-calacatta',
  });
  tomb.addObjects('candle-lantern', { x: mirrorValue(2.6), y: -5.2, scale: 2.5 });
}

function addExterior(tomb: FloorBuilder): void {
  const onPlinth = { count: SIDE_COUNT, z: PLINTH_Z };
  tomb.addObjects('base-mughal-plinth', { x: 0, y: 0, z: -FLOOR_ELEVATION });
  addRadialObjects(tomb, 'iwan-portal', { ...onPlinth, x: 0, y: -25.6 });
  addRadialObjects(tomb, 'iwan-alcove-bay', { ...onPlinth, x: mirrorValue(16), y: -26.6 });
  addRadialObjects(tomb, 'iwan-alcove-bay', { ...onPlinth, x: 23.5, y: -23.5, rotation: 45 });
  addRadialObjects(tomb, 'minaret-mughal', { count: SIDE_COUNT, x: MINARET_OFFSET, y: MINARET_OFFSET });
  addRadialObjects(tomb, 'cupola-chhatri', { count: SIDE_COUNT, x: 16.5, y: 16.5, z: WALL_HEIGHT });
  tomb.addObjects('dome-mughal', { x: 0, y: 0, z: WALL_HEIGHT });
}

function addGarden(builder: TemplateBuilder, tomb: FloorBuilder): void {
  const { south, north } = GARDEN;
  const crossingY = (south + north) / 2;
  builder.addPaving('brick-herringbone', { x: mirrorValue(100), y: [north, 60] });
  builder.addPaving('brick-herringbone', { x: mirrorValue(8), y: [south, north] });
  builder.addPaving('brick-herringbone', { x: mirrorValue(100), y: [crossingY - 4, crossingY + 4] });
  tomb.addObjects('pond-reflecting', {
    x: 0,
    y: [crossingY - 42, crossingY + 42],
    rotation: 90,
    size: { width: 78, depth: 9 },
  });
  tomb.addObjects('tree-cypress', {
    x: mirrorValue(11.5),
    y: spaceEvenly({ from: south + 6, to: north - 6, count: 14 }),
    size: { height: 6 },
  });
  tomb.addObjects('cupola-chhatri', { x: mirrorValue(92), y: mirrorValue(52), materialId: 'sandstone-red' });
  tomb.addPlants('tree-oak', { x: [-72, -52, 52, 72], y: [-120, -98, -76] });
  scatterPlants(tomb, 'tree-oak', { radii: [125, 160], angles: [5, 175], count: 16, scale: 1.6 });
}

export const tajMahal: Template = {
  id: 'taj-mahal',
  name: { en: 'Taj Mahal', es: 'Taj Mahal' },
  description: {
    en: 'The white marble tomb that Shah Jahan built in Agra for Mumtaz Mahal. Its dome rises 73 metres between four minarets, at the end of a water garden.',
    es: 'El mausoleo de mármol blanco que Shah Jahan levantó en Agra para Mumtaz Mahal. Su cúpula alcanza los 73 metros entre cuatro alminares, al fondo de un jardín con estanques.',
  },
  site: { latitude: 27.2, longitude: 78 },
  cover: {
    heading: 90,
    pitch: 4,
    fieldOfView: 38,
    focus: { target: [0, 0, 24], distance: 180 },
    sun: { azimuth: 130, altitude: 30 },
  },
  buildProject(builder): void {
    const tomb = builder.addGroundFloor({
      name: { en: 'Mausoleum', es: 'Mausoleo' },
      elevation: FLOOR_ELEVATION,
      height: WALL_HEIGHT,
    });
    addCore(tomb);
    addCenotaphs(tomb);
    addExterior(tomb);
    addGarden(builder, tomb);
  },
};
