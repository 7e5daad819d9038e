import {
  addCylinder,
  addFrontProfile,
  addLoft,
  addTorus,
  addTube,
  asPrimary,
  createArc,
  createCircle,
  FINISHES,
  liftOutline,
  mirrorXY,
  offsetOutline,
  repeatRadially,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { createArchCurve, createArchedWallOutline } from '../../construction/archCurves';
import { addCornerPosts } from '../../construction/carpentry';
import { addRailing } from '../../construction/railings';
import { addFinial, addPointedRoof, addPolygonalLathe } from '../../construction/roofing';
import { closePath, createStar, repeatAlongEdges } from '../../construction/shapes';
import { addPlatform } from '../../construction/steps';
import { addThatch, THATCH } from '../../construction/thatch';

const EAVE_HEIGHT = 2.4;

function buildOctagonalGazebo(model: Model): void {
  const floorHeight = 0.16;
  const paint = asPrimary(FINISHES.white);
  const posts = createArc({ radius: 1.9, startAngle: -67.5, endAngle: 247.5, segments: 7 });
  addPlatform(model, { outline: offsetOutline(posts, 0.15), top: floorHeight, material: FINISHES.oak });
  for (const [x, y] of posts)
    addCylinder(model, {
      radius: 0.07,
      height: EAVE_HEIGHT,
      position: [x, y, 0],
      segments: 8,
      material: paint,
    });
  addRailing(model, {
    path: posts,
    style: 'cross',
    height: 0.85,
    position: [0, 0, floorHeight],
    material: paint,
  });
  repeatAlongEdges(model, closePath(posts), (length) => {
    const opening = createArchCurve({ shape: 'segmental', span: length - 0.14, springHeight: 0 });
    addFrontProfile(model, {
      outline: createArchedWallOutline({ width: length, height: 0.36, opening }),
      depth: 0.05,
      position: [0, 0, EAVE_HEIGHT - 0.36],
      material: paint,
    });
  });
  addPointedRoof(model, {
    width: 4.3,
    rise: 1.5,
    sideCount: 8,
    flare: 1.25,
    position: [0, 0, EAVE_HEIGHT],
    material: FINISHES.slate,
  });
  addFinial(model, { height: 0.5, position: [0, 0, EAVE_HEIGHT + 1.42], material: paint });
}

function buildCurtainedGazebo(model: Model): void {
  const size = 3;
  const curtainRings = [
    { radius: 0.2, z: 0.05 },
    { radius: 0.09, z: 1 },
    { radius: 0.24, z: 1.6 },
    { radius: 0.32, z: EAVE_HEIGHT },
  ];
  const canvas = asPrimary(FINISHES.cream);
  addCornerPosts(model, { size: [size, size, EAVE_HEIGHT], thickness: 0.08, material: FINISHES.charcoal });
  addPolygonalLathe(model, {
    profile: [
      [0, 0.3],
      [size / 2 + 0.15, -0.15],
      [size / 2 + 0.15, 0.02],
      [0.45, 0.62],
      [0, 0.62],
    ],
    sideCount: 4,
    position: [0, 0, EAVE_HEIGHT],
    material: canvas,
  });
  addPointedRoof(model, {
    width: 1.3,
    rise: 0.35,
    sideCount: 4,
    courseCount: 1,
    position: [0, 0, EAVE_HEIGHT + 0.62],
    material: canvas,
  });
  mirrorXY(model, () => {
    const sections = curtainRings.map(({ radius, z }) =>
      liftOutline(createStar({ radius, innerRadius: radius * 0.65, pointCount: 7 }), z),
    );
    addLoft(model, { sections, position: [size / 2 - 0.18, size / 2 - 0.18, 0], material: FINISHES.linen });
  });
}

function buildIronGazebo(model: Model): void {
  const radius = 1.5;
  const iron = asPrimary(FINISHES.charcoal);
  const ribProfile: Vec2[] = [
    [radius, 0],
    ...createArc({ radius, center: [0, EAVE_HEIGHT - 0.2], startAngle: 0, endAngle: 90, segments: 6 }),
  ];
  repeatRadially(model, 8, () =>
    addTube(model, {
      path: ribProfile.map(([x, z]) => [x, 0, z]),
      rotation: [0, 0, 22.5],
      radius: 0.028,
      segments: 4,
      material: iron,
    }),
  );
  for (const z of [EAVE_HEIGHT - 0.4, EAVE_HEIGHT - 0.15])
    addTorus(model, { radius, tubeRadius: 0.022, position: [0, 0, z], tubeSegments: 4, material: iron });
  addRailing(model, {
    path: createArc({ radius, startAngle: -67.5, endAngle: 247.5, segments: 7 }),
    style: 'bars',
    height: 0.85,
    material: iron,
  });
  addFinial(model, { height: 0.5, position: [0, 0, EAVE_HEIGHT - 0.2 + radius], material: iron });
}

function buildThatchedGazebo(model: Model): void {
  const radius = 1.6;
  addPlatform(model, {
    outline: createCircle({ radius: radius + 0.2 }),
    top: 0.12,
    material: FINISHES.weatheredWood,
  });
  repeatRadially(model, 6, () =>
    addCylinder(model, {
      radius: 0.09,
      height: EAVE_HEIGHT,
      position: [radius, 0, 0],
      segments: 8,
      material: asPrimary(FINISHES.walnut),
    }),
  );
  addThatch(model, {
    radius: radius + 0.7,
    rise: 1.8,
    position: [0, 0, EAVE_HEIGHT - 0.15],
    material: THATCH,
  });
}

export const gazebos: ModelFamily = {
  kind: 'gazebo',
  category: 'pergolas',
  traits: { ...TRAITS.passableObject, groundFit: 'footed' },
  name: { en: 'Gazebos', es: 'Cenadores' },
  keywords: ['pavilion', 'kiosk', 'glorieta', 'quiosco', 'templete'],
  variants: [
    {
      id: 'gazebo-octagonal',
      name: { en: 'Octagonal gazebo', es: 'Cenador octogonal' },
      price: 6400,
      build: buildOctagonalGazebo,
    },
    {
      id: 'gazebo-curtained',
      name: { en: 'Gazebo with curtains', es: 'Carpa con cortinas' },
      price: 780,
      build: buildCurtainedGazebo,
    },
    {
      id: 'gazebo-iron',
      name: { en: 'Wrought-iron gazebo', es: 'Cenador de forja' },
      price: 2300,
      build: buildIronGazebo,
    },
    {
      id: 'gazebo-thatched',
      name: { en: 'Thatched gazebo', es: 'Palapa' },
      price: 4800,
      build: buildThatchedGazebo,
    },
  ],
};
