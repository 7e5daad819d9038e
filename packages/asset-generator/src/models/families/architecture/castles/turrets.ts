import { addLathe, createArc, FINISHES } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addFinial } from '../../construction/roofing';
import { addConicalCap, addFightingPlatform, addTurretBody } from '../parts/fortification';
import { addCornice, CASTLE_STONE, createPolygonPlan, STONE_TRIM, TRAVERTINE } from '../parts/stonework';

const WIDTH = 2.4;

function buildConicalTurret(model: Model): void {
  addConicalCap(model, {
    width: WIDTH,
    level: addTurretBody(model, WIDTH, CASTLE_STONE),
    material: FINISHES.slate,
  });
}

function buildCrenellatedTurret(model: Model): void {
  addFightingPlatform(
    model,
    createPolygonPlan({ width: WIDTH, sideCount: 12 }),
    addTurretBody(model, WIDTH, CASTLE_STONE) + 0.3,
  );
}

function buildSentryTurret(model: Model): void {
  const top = addTurretBody(model, WIDTH, TRAVERTINE);
  addCornice(model, {
    outline: createPolygonPlan({ width: WIDTH, sideCount: 12 }),
    top,
    size: 0.2,
    material: STONE_TRIM,
  });
  addLathe(model, {
    profile: createArc({ radius: WIDTH / 2, center: [0, top], startAngle: 0, endAngle: 90, segments: 5 }),
    material: TRAVERTINE,
  });
  addFinial(model, { height: 1, position: [0, 0, top + WIDTH / 2], material: STONE_TRIM });
}

export const turrets: ModelFamily = {
  kind: 'turret',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Turrets', es: 'Torretas' },
  keywords: ['castle', 'bartizan', 'castillo', 'garita'],
  variants: [
    {
      id: 'turret-conical',
      name: { en: 'Conical turret', es: 'Torreta cónica' },
      price: 34000,
      build: buildConicalTurret,
    },
    {
      id: 'turret-crenellated',
      name: { en: 'Crenellated turret', es: 'Torreta almenada' },
      price: 31000,
      build: buildCrenellatedTurret,
    },
    {
      id: 'turret-sentry',
      name: { en: 'Domed sentry turret', es: 'Garita con cúpula' },
      price: 28000,
      build: buildSentryTurret,
    },
  ],
};
