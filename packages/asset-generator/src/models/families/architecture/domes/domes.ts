import {
  addCylinder,
  addLathe,
  addLoft,
  addPolygon,
  addPrism,
  addSphere,
  addSurface,
  asPrimary,
  createArc,
  createCircle,
  createFinish,
  FINISHES,
  getPolarPoint,
  liftOutline,
  repeatRadially,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addGeodesicStruts, createGeodesicTriangles } from '../../construction/geodesic';
import { addFramedPanel } from '../../construction/panels';
import { addFinial, addPointedRoof } from '../../construction/roofing';
import { closePath, createStar, repeatAlongEdges } from '../../construction/shapes';
import { addArchedPavilion, addDomeRibs, addOnionDome, createOnionProfile } from '../parts/domeShapes';
import {
  addBlindArch,
  addCornice,
  createPolygonPlan,
  GILDING,
  MARBLE,
  RECESS,
  repeatOnFaces,
  STONE_TRIM,
  VERDIGRIS,
  WHITE_MARBLE,
} from '../parts/stonework';
import { buildCofferedDome } from './cofferedDome';

function buildRibbedDome(model: Model): void {
  const radius = 4;
  const curbHeight = 0.6;
  const profile = createArc({ radius, center: [0, curbHeight], startAngle: 0, endAngle: 90 });
  addCylinder(model, {
    radius: radius + 0.3,
    height: curbHeight,
    bevel: 0.1,
    segments: 32,
    material: FINISHES.limestone,
  });
  addLathe(model, { profile, segments: 32, material: asPrimary(VERDIGRIS) });
  addDomeRibs(model, { profile, count: 16, radius: 0.09, material: createFinish('#4F8577') });
  addFinial(model, { height: 1.6, position: [0, 0, curbHeight + radius], material: GILDING });
}

function buildRenaissanceDome(model: Model): void {
  const radius = 8;
  const drumHeight = 4;
  const lanternHeight = 2.8;
  const plan = createCircle({ radius, segments: 8 });
  const profile = createArc({
    radius: radius * 1.6,
    center: [-radius * 0.6, drumHeight],
    startAngle: 0,
    endAngle: 60,
  });
  const [, crownLevel] = profile[profile.length - 1];
  addPrism(model, { outline: plan, height: drumHeight - 0.3, material: FINISHES.limestone });
  addCornice(model, { outline: plan, top: drumHeight, size: 0.45, material: FINISHES.marble });
  repeatAlongEdges(model, closePath(plan), () =>
    addFramedPanel(model, {
      outline: createCircle({ radius: 1.1, center: [0, 1.8], segments: 10 }),
      frameWidth: 0.3,
      frame: FINISHES.marble,
      material: RECESS,
    }),
  );
  addLathe(model, { profile, segments: 8, creaseAngle: 20, material: asPrimary(FINISHES.terracotta) });
  addDomeRibs(model, { profile, count: 8, radius: 0.32, material: FINISHES.marble });
  addCylinder(model, {
    radius: 2,
    height: 0.4,
    position: [0, 0, crownLevel - 0.2],
    segments: 8,
    material: FINISHES.marble,
  });
  addArchedPavilion(model, {
    width: 2.4,
    height: lanternHeight,
    sideCount: 8,
    shape: 'round',
    position: [0, 0, crownLevel],
    material: FINISHES.marble,
  });
  addPointedRoof(model, {
    width: 2.9,
    rise: 2,
    sideCount: 8,
    courseCount: 1,
    position: [0, 0, crownLevel + lanternHeight],
    material: FINISHES.marble,
  });
  addSphere(model, {
    radius: 0.35,
    position: [0, 0, crownLevel + lanternHeight + 2.1],
    segments: 8,
    material: GILDING,
  });
}

function buildMughalDome(model: Model): void {
  const radius = 14;
  const drumRadius = 12;
  const drumHeight = 10;
  const lotus = createOnionProfile(radius).slice(-5);
  addCylinder(model, { radius: drumRadius, height: drumHeight, segments: 32, material: WHITE_MARBLE });
  addCylinder(model, {
    radius: drumRadius + 0.4,
    height: 1.4,
    position: [0, 0, drumHeight - 1.2],
    bevel: 0.3,
    segments: 32,
    material: STONE_TRIM,
  });
  addOnionDome(model, { radius, position: [0, 0, drumHeight], segments: 32, material: WHITE_MARBLE });
  addLoft(model, {
    sections: lotus.map(([ringRadius, z]) =>
      liftOutline(
        createStar({ radius: ringRadius + 0.5, innerRadius: ringRadius * 0.9, pointCount: 16 }),
        drumHeight + z + 0.2,
      ),
    ),
    material: MARBLE,
  });
}

function buildSpiralOnionDome(model: Model): void {
  const radius = 2.2;
  const drumHeight = 2.6;
  const drumWidth = 3.6;
  const stripeCount = 12;
  const profile = createOnionProfile(radius);
  addPrism(model, {
    outline: createPolygonPlan({ width: drumWidth, sideCount: 8 }),
    height: drumHeight - 0.1,
    material: FINISHES.brick,
  });
  addCornice(model, {
    outline: createPolygonPlan({ width: drumWidth, sideCount: 8 }),
    top: drumHeight,
    size: 0.2,
    material: FINISHES.white,
  });
  repeatOnFaces(model, { count: 8, width: drumWidth, level: 0.5 }, () =>
    addBlindArch(model, { shape: 'round', span: 0.5, springHeight: 1.2, material: FINISHES.white }),
  );
  repeatRadially(model, stripeCount, (index) =>
    addSurface(model, {
      segments: [2, profile.length - 1],
      getPoint: (u, v) => {
        const [ringRadius, z] = profile[Math.round(v * (profile.length - 1))];
        return [
          ...getPolarPoint(
            ringRadius * (1 + 0.07 * Math.sin(Math.PI * u)),
            (360 * u) / stripeCount + 120 * v,
          ),
          drumHeight + z * 1.15,
        ];
      },
      material: index % 2 === 0 ? asPrimary(FINISHES.teal) : FINISHES.mustard,
    }),
  );
  addFinial(model, { height: 1.8, position: [0, 0, drumHeight + radius * 1.95], material: GILDING });
}

function buildGeodesicDome(model: Model): void {
  const radius = 5;
  const curbHeight = 0.2;
  const triangles = createGeodesicTriangles({ radius, ringCount: 5 });
  addPrism(model, {
    outline: createCircle({ radius: radius + 0.15, segments: 25 }),
    holes: [createCircle({ radius: radius - 0.15, segments: 25 })],
    height: curbHeight,
    material: FINISHES.concrete,
  });
  withTransform(model, { position: [0, 0, curbHeight] }, () => {
    addGeodesicStruts(model, triangles, { radius: 0.06, material: asPrimary(FINISHES.gray) });
    for (const points of triangles) addPolygon(model, { points, material: FINISHES.glass });
  });
}

export const domes: ModelFamily = {
  kind: 'dome',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Domes', es: 'Cúpulas' },
  keywords: ['roof', 'cupola', 'cubierta', 'domo', 'bóveda'],
  variants: [
    {
      id: 'dome-ribbed',
      name: { en: 'Ribbed copper dome', es: 'Cúpula nervada de cobre' },
      price: 68000,
      build: buildRibbedDome,
    },
    {
      id: 'dome-coffered',
      name: { en: 'Roman coffered dome', es: 'Cúpula romana de casetones' },
      price: 9800000,
      keywords: ['pantheon', 'panteón', 'oculus'],
      build: buildCofferedDome,
    },
    {
      id: 'dome-renaissance',
      name: { en: 'Renaissance dome', es: 'Cúpula renacentista' },
      price: 920000,
      build: buildRenaissanceDome,
    },
    {
      id: 'dome-mughal',
      name: { en: 'Mughal dome', es: 'Cúpula mogola' },
      price: 5400000,
      keywords: ['taj mahal'],
      build: buildMughalDome,
    },
    {
      id: 'dome-onion',
      name: { en: 'Spiral onion dome', es: 'Cúpula bulbosa en espiral' },
      price: 54000,
      build: buildSpiralOnionDome,
    },
    {
      id: 'dome-geodesic',
      name: { en: 'Geodesic dome', es: 'Cúpula geodésica' },
      price: 32000,
      build: buildGeodesicDome,
    },
  ],
};
