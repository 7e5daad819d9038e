import { intersectShapes } from '@atrio/engine';
import {
  addBox,
  addFrontProfile,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addGrille } from '../../construction/carpentry';
import { createRunningBond } from '../decks/parts/paving';
import { addFencePosts, addFenceRails, addPickets, addSpearBars } from './parts/fencing';

const PANEL_WIDTH = 2.2;

function buildPicketFence(model: Model): void {
  const panel = { width: PANEL_WIDTH, material: asPrimary(FINISHES.white) };
  addFencePosts(model, { ...panel, height: 1.05, thickness: 0.09 });
  addPickets(model, { ...panel, getHeight: () => 1 });
}

function buildSlattedFence(model: Model): void {
  const height = 1.8;
  addFencePosts(model, { width: PANEL_WIDTH, height, thickness: 0.09, material: FINISHES.charcoal });
  addFenceRails(model, {
    width: PANEL_WIDTH,
    levels: spaceEvenly(13, 0.06, height - 0.13),
    height: 0.115,
    material: asPrimary(FINISHES.teak),
  });
}

function buildRanchFence(model: Model): void {
  const panel = { width: 2.7, material: asPrimary(FINISHES.weatheredWood) };
  addFencePosts(model, { ...panel, height: 1.25, thickness: 0.13 });
  addFenceRails(model, { ...panel, levels: spaceEvenly(3, 0.28, 1.02), height: 0.13 });
}

function buildIronFence(model: Model): void {
  const panel = { width: PANEL_WIDTH, material: asPrimary(FINISHES.black) };
  addFencePosts(model, { ...panel, height: 1.6, thickness: 0.07 });
  addSpearBars(model, { ...panel, getHeight: () => 1.45 });
}

function buildTrellisFence(model: Model): void {
  const height = 1.7;
  const panel = { width: 1.8, material: asPrimary(FINISHES.oak) };
  addFencePosts(model, { ...panel, height: height + 0.08, thickness: 0.08 });
  addFenceRails(model, { ...panel, levels: [0.04, height - 0.02], height: 0.06 });
  addGrille(model, {
    size: [panel.width, height - 0.08],
    position: [0, 0.02, 0.08],
    spacing: 0.14,
    radius: 0.018,
    material: panel.material,
  });
}

function buildStoneWall(model: Model): void {
  const length = 2.4;
  const height = 0.85;
  const stone = { ...asPrimary(FINISHES.granite), partVariation: 0.28 };
  const face = createRectangle({ size: [length, height], center: [0, height / 2] });
  addBox(model, { size: [length - 0.04, 0.34, height], material: FINISHES.slate });
  for (const { polygon } of intersectShapes(createRunningBond(face, [0.4, height / 5], 0.018), [face]))
    addFrontProfile(model, { outline: polygon, depth: model.random(0.38, 0.44), material: stone });
  for (const x of getCellCenters(4, length))
    addBox(model, {
      size: [length / 4, 0.5, 0.08],
      position: [x, 0, height],
      bevel: 0.015,
      material: FINISHES.limestone,
    });
}

export const fences: ModelFamily = {
  kind: 'fence',
  category: 'garden',
  traits: { ...TRAITS.solidObject, isBuiltIn: true, groundFit: 'stepped' },
  name: { en: 'Fences', es: 'Vallas' },
  keywords: ['boundary', 'panel', 'cerca', 'verja', 'cerramiento'],
  variants: [
    {
      id: 'fence-picket',
      name: { en: 'Picket fence', es: 'Valla de estacas' },
      price: 95,
      build: buildPicketFence,
    },
    {
      id: 'fence-slatted',
      name: { en: 'Slatted privacy fence', es: 'Valla de lamas' },
      price: 240,
      build: buildSlattedFence,
    },
    {
      id: 'fence-ranch',
      name: { en: 'Ranch fence', es: 'Cerca de campo' },
      price: 85,
      build: buildRanchFence,
    },
    { id: 'fence-iron', name: { en: 'Iron fence', es: 'Verja de forja' }, price: 290, build: buildIronFence },
    {
      id: 'fence-trellis',
      name: { en: 'Trellis panel', es: 'Panel de celosía' },
      price: 80,
      build: buildTrellisFence,
    },
    {
      id: 'fence-stone-wall',
      name: { en: 'Stone garden wall', es: 'Murete de piedra' },
      price: 620,
      build: buildStoneWall,
    },
  ],
};
