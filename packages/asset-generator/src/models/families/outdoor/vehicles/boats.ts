import { interpolateValue } from '@atrio/engine';
import {
  addBox,
  addLoft,
  addPrism,
  addRod,
  addRoundedBox,
  addSurface,
  addTube,
  createEllipse,
  createSymmetricOutline,
  FINISHES,
  liftOutline,
  mirrorX,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type Transform,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { createPaint } from './parts/carBody';
import { addSideWindows } from './parts/fittings';

interface Hull {
  length: number;
  beam: number;
  depth: number;
  /** Stern width divided by `beam`. */
  sternRatio: number;
  isOpen: boolean;
  paint: Finish;
}

const WIDEST_STATION = 0.55;
const PLANK_THICKNESS = 0.035;

/** Returns the starboard edge of the deck at `station`, which is 0 at the bow and 1 at the stern. */
function getSheerPoint({ length, beam, depth, sternRatio }: Hull, station: number): Vec3 {
  const taper =
    station < WIDEST_STATION
      ? 0.97 * (1 - station / WIDEST_STATION) ** 2
      : (1 - sternRatio) * ((station - WIDEST_STATION) / (1 - WIDEST_STATION)) ** 2;
  return [
    (beam / 2) * (1 - taper),
    (station - 0.5) * length,
    depth * (1 + 0.8 * (station - WIDEST_STATION) ** 2),
  ];
}

function addHull(model: Model, hull: Hull): void {
  const stations = spaceEvenly(13, 0, 1);
  const createSection = (station: number, isOpen: boolean): Vec3[] => {
    const [halfBeam, y, top] = getSheerPoint(hull, station);
    const keel = top * 0.75 * (1 - station) ** 8;
    const outside: Vec2[] = [
      [0, keel],
      [halfBeam * 0.6, interpolateValue(keel, top, 0.15)],
      [halfBeam * 0.92, interpolateValue(keel, top, 0.55)],
      [halfBeam, top],
    ];
    const inside = outside.map(([x, z]): Vec2 => [x * 0.92, Math.min(top, z + PLANK_THICKNESS)]).reverse();
    const deck: Vec2[] = [[0, top + halfBeam * 0.15]];
    return createSymmetricOutline([...outside, ...(isOpen ? inside : deck)]).map(([x, z]) => [x, y, z]);
  };
  addLoft(model, {
    sections: stations.map((station) => createSection(station, hull.isOpen)),
    creaseAngle: 55,
    material: hull.paint,
  });
  if (hull.isOpen)
    addLoft(model, { sections: [createSection(1, false), createSection(1.01, false)], material: hull.paint });
  mirrorX(model, () =>
    addTube(model, {
      path: stations.map((station) => getSheerPoint(hull, station)),
      radius: hull.beam * 0.022,
      segments: 4,
      material: FINISHES.teak,
    }),
  );
}

function addOar(model: Model, transform: Transform): void {
  withTransform(model, transform, () => {
    addRod(model, { start: [0, 0, 0], end: [1, 0, 0], radius: 0.02, material: FINISHES.pine });
    addBox(model, {
      size: [0.45, 0.16, 0.025],
      position: [1.15, 0, -0.012],
      bevel: 0.01,
      material: FINISHES.pine,
    });
  });
}

function buildRowboat(model: Model): void {
  const hull: Hull = {
    length: 3.6,
    beam: 1.35,
    depth: 0.5,
    sternRatio: 0.7,
    isOpen: true,
    paint: createPaint('#4C83B0'),
  };
  addHull(model, hull);
  for (const station of [0.25, 0.55, 0.9]) {
    const [halfBeam, y, top] = getSheerPoint(hull, station);
    addBox(model, {
      size: [halfBeam * 1.8, 0.26, 0.035],
      position: [0, y, top - 0.12],
      material: FINISHES.oak,
    });
  }
  mirrorX(model, () => addOar(model, { position: [0.2, 0, 0.6], rotation: [0, 7, 40] }));
}

function buildKayak(model: Model): void {
  const cockpit = createEllipse({ size: [0.44, 0.85], center: [0, 0.2], segments: 14 });
  addHull(model, {
    length: 3.8,
    beam: 0.66,
    depth: 0.25,
    sternRatio: 0.04,
    isOpen: false,
    paint: createPaint('#EE7F22'),
  });
  addPrism(model, { outline: cockpit, height: 0.07, position: [0, 0, 0.245], material: FINISHES.black });
  addTube(model, {
    path: liftOutline(cockpit, 0.32),
    radius: 0.022,
    closed: true,
    segments: 4,
    material: FINISHES.charcoal,
  });
  addBox(model, { size: [0.32, 0.06, 0.18], position: [0, 0.5, 0.3], bevel: 0.025, material: FINISHES.gray });
  for (const angle of [55, 235])
    addOar(model, { position: [0, -0.1, 0.355], rotation: [0, 0, angle], scale: [0.8, 1, 1] });
}

function buildSailboat(model: Model): void {
  const mastY = -0.6;
  const mastTop = 7.8;
  const boomHeight = 1.75;
  const boomLength = 3;
  addHull(model, {
    length: 6.2,
    beam: 2.2,
    depth: 0.85,
    sternRatio: 0.7,
    isOpen: false,
    paint: createPaint('#27456F'),
  });
  addRoundedBox(model, {
    size: [1.3, 2.2, 0.55],
    position: [0, 0, 0.85],
    radius: 0.18,
    material: FINISHES.white,
  });
  addSideWindows(model, { bodyWidth: 1.3, size: [1.3, 0.17], center: [0, 1.15] });
  addRod(model, {
    start: [0, mastY, 1],
    end: [0, mastY, mastTop],
    radius: 0.055,
    endRadius: 0.035,
    material: FINISHES.steel,
  });
  addRod(model, {
    start: [0, mastY, boomHeight],
    end: [0, mastY + boomLength, boomHeight],
    radius: 0.045,
    material: FINISHES.steel,
  });
  const addSail = ({
    tackY,
    footLength,
    material,
  }: {
    tackY: number;
    footLength: number;
    material: Finish;
  }): void =>
    addSurface(model, {
      segments: [5, 6],
      getPoint: (u, v) => [
        0.4 * Math.sin(Math.PI * u) * Math.sin(Math.PI * v),
        interpolateValue(tackY + u * footLength, mastY, v),
        interpolateValue(boomHeight, mastTop, v),
      ],
      material,
    });
  addSail({ tackY: mastY, footLength: boomLength, material: FINISHES.cream });
  addSail({ tackY: -2.8, footLength: 2, material: FINISHES.red });
  addRod(model, {
    start: [0, -3.05, 1.05],
    end: [0, mastY, mastTop],
    radius: 0.012,
    material: FINISHES.steel,
  });
}

export const boats: ModelFamily = {
  kind: 'boat',
  category: 'vehicles',
  traits: TRAITS.vehicle,
  name: { en: 'Boats', es: 'Embarcaciones' },
  keywords: ['boat', 'lake', 'barco', 'bote', 'lago'],
  variants: [
    { id: 'boat-rowboat', name: { en: 'Rowboat', es: 'Barca de remos' }, price: 1900, build: buildRowboat },
    { id: 'boat-kayak', name: { en: 'Kayak', es: 'Kayak' }, price: 650, build: buildKayak },
    { id: 'boat-sailboat', name: { en: 'Sailboat', es: 'Velero' }, price: 28000, build: buildSailboat },
  ],
};
