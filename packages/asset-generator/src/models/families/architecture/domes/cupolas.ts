import {
  addBox,
  addFrontProfile,
  addLoft,
  addPrism,
  addRod,
  asPrimary,
  createRectangle,
  FINISHES,
  liftOutline,
  offsetOutline,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2, type Vec3 } from '../../../kit';
import { addCornerPosts } from '../../construction/carpentry';
import { addFinial, addPointedRoof } from '../../construction/roofing';
import { addChhatri } from '../parts/domeShapes';
import { RECESS, repeatOnFaces, VERDIGRIS } from '../parts/stonework';

function buildLouveredCupola(model: Model): void {
  const width = 1;
  const height = 1.2;
  const vaneLevel = height + 1.25;
  const paint = asPrimary(FINISHES.white);
  const arrow: Vec2[] = [
    [-0.45, 0],
    [-0.28, 0.08],
    [-0.28, 0.015],
    [0.22, 0.015],
    [0.42, 0.12],
    [0.36, 0],
    [0.42, -0.12],
    [0.22, -0.015],
    [-0.28, -0.015],
    [-0.28, -0.08],
  ];
  addBox(model, { size: [width + 0.2, width + 0.2, 0.4], bevel: 0.03, material: paint });
  addBox(model, { size: [width - 0.15, width - 0.15, height], material: RECESS });
  addCornerPosts(model, { size: [width - 0.1, width - 0.1, height], thickness: 0.14, material: paint });
  repeatOnFaces(model, { count: 4, width: width - 0.1 }, () => {
    for (const z of spaceEvenly(5, 0.48, height - 0.12))
      addBox(model, {
        size: [width - 0.2, 0.1, 0.02],
        position: [0, 0, z],
        rotation: [40, 0, 0],
        material: paint,
      });
  });
  addPointedRoof(model, {
    width: width + 0.35,
    rise: 0.8,
    sideCount: 4,
    flare: 1.8,
    position: [0, 0, height],
    material: VERDIGRIS,
  });
  addFinial(model, { height: 0.7, position: [0, 0, height + 0.7], material: FINISHES.black });
  addFrontProfile(model, {
    outline: arrow,
    depth: 0.02,
    position: [0, 0, vaneLevel],
    material: FINISHES.black,
  });
}

function buildRoofLantern(model: Model): void {
  const curbHeight = 0.25;
  const ridgeLevel = 0.85;
  const halfRidge = 0.6;
  const eaves = createRectangle({ size: [2.8, 1.6] });
  const ridge = eaves.map(([x]): Vec3 => [Math.sign(x) * halfRidge, 0, ridgeLevel]);
  const bar = { radius: 0.03, segments: 4, material: asPrimary(FINISHES.charcoal) };
  addPrism(model, {
    outline: offsetOutline(eaves, 0.08),
    holes: [offsetOutline(eaves, -0.05)],
    height: curbHeight,
    material: bar.material,
  });
  addLoft(model, {
    sections: [liftOutline(eaves, curbHeight), ridge],
    capped: false,
    material: FINISHES.glass,
  });
  eaves.forEach(([x, y], index) => {
    for (const eaveX of [x, ridge[index][0]])
      addRod(model, { ...bar, start: [eaveX, y, curbHeight], end: ridge[index] });
  });
  addRod(model, { ...bar, start: ridge[0], end: ridge[1] });
}

export const cupolas: ModelFamily = {
  kind: 'cupola',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Cupolas and lanterns', es: 'Linternas y cupulinos' },
  keywords: ['roof', 'dome', 'tejado', 'cúpula'],
  variants: [
    {
      id: 'cupola-chhatri',
      name: { en: 'Chhatri', es: 'Chatri' },
      price: 240000,
      keywords: ['taj mahal', 'kiosk'],
      build: (model) => addChhatri(model, { width: 9 }),
    },
    {
      id: 'cupola-weathervane',
      name: { en: 'Cupola with weathervane', es: 'Cupulino con veleta' },
      price: 1400,
      mounting: { type: 'roof', facesDownhill: false },
      build: buildLouveredCupola,
    },
    {
      id: 'cupola-roof-lantern',
      name: { en: 'Roof lantern', es: 'Lucernario' },
      price: 2900,
      keywords: ['skylight', 'claraboya'],
      mounting: { type: 'roof', facesDownhill: false },
      build: buildRoofLantern,
    },
  ],
};
