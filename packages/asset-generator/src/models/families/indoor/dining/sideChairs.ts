import {
  addBeam,
  addBox,
  asPrimary,
  FINISHES,
  mirrorX,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCantileverChair, addShellChair } from '../parts/chairs';

function buildFoldingChair(model: Model): void {
  const width = 0.42;
  const seatHeight = 0.44;
  mirrorX(model, () => {
    // Crossed legs
    addBeam(model, {
      start: [width / 2, -0.24, 0],
      end: [width / 2, 0.22, 0.82],
      width: 0.02,
      height: 0.035,
      material: asPrimary(FINISHES.pine),
    });
    addBeam(model, {
      start: [width / 2 - 0.02, 0.24, 0],
      end: [width / 2 - 0.02, -0.18, seatHeight],
      width: 0.02,
      height: 0.035,
      material: asPrimary(FINISHES.pine),
    });
    // Seat rail
    addBox(model, {
      size: [0.02, 0.36, 0.025],
      position: [width / 2 - 0.04, -0.08, seatHeight - 0.025],
      material: asPrimary(FINISHES.pine),
    });
  });
  // Seat slats
  for (const y of spaceEvenly(5, -0.24, 0.06))
    addBox(model, {
      size: [width - 0.02, 0.062, 0.014],
      position: [0, y, seatHeight],
      bevel: 0.003,
      material: asPrimary(FINISHES.pine),
    });
  // Back slats
  for (const [y, z] of [
    [0.11, 0.64],
    [0.165, 0.74],
  ])
    addBox(model, {
      size: [width, 0.016, 0.08],
      position: [0, y, z],
      rotation: [-29, 0, 0],
      bevel: 0.003,
      material: asPrimary(FINISHES.pine),
    });
}

export const sideChairs: ModelFamily = {
  kind: 'side-chair',
  category: 'dining',
  traits: TRAITS.solidObject,
  name: { en: 'Chair', es: 'Silla' },
  keywords: ['seat', 'asiento', 'dining'],
  variants: [
    {
      id: 'chair-shell',
      name: { en: 'Shell chair', es: 'Silla de carcasa' },
      price: 75,
      build: (model) => addShellChair(model, asPrimary(FINISHES.teal)),
    },
    {
      id: 'chair-cantilever',
      name: { en: 'Cantilever chair', es: 'Silla de patín' },
      price: 160,
      build: (model) => addCantileverChair(model, asPrimary(FINISHES.leather)),
    },
    {
      id: 'chair-folding',
      name: { en: 'Folding chair', es: 'Silla plegable' },
      price: 35,
      build: buildFoldingChair,
    },
  ],
};
