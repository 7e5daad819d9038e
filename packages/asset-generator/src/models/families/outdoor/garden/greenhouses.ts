import { getBounds } from '@atrio/engine';
import {
  addBeam,
  addBox,
  addFrontProfile,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  offsetOutline,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { createArchCurve } from '../../construction/archCurves';
import { createGableOutline } from '../../construction/shapes';
import { addStrapRosette } from '../vegetation/parts/fronds';
import { createEvergreen } from '../vegetation/parts/leaves';

/** Adds glazing with the front view `outline`, its frames, a door and two planted beds. */
function addGreenhouse(model: Model, options: { outline: Vec2[]; length: number; frame: Finish }): void {
  const { outline, length } = options;
  const material = asPrimary(options.frame);
  const bedX = getBounds(outline).maxX - 0.5;
  const door = createRectangle({ size: [0.75, 1.8], center: [0, 0.9] });
  addFrontProfile(model, { outline: offsetOutline(outline, -0.03), depth: length, material: FINISHES.glass });
  for (const y of spaceEvenly(6, -length / 2, length / 2))
    addFrontProfile(model, {
      outline,
      holes: [offsetOutline(outline, -0.055)],
      depth: 0.05,
      position: [0, y, 0],
      material,
    });
  for (const [x, z] of offsetOutline(outline, -0.03))
    addBeam(model, { start: [x, -length / 2, z], end: [x, length / 2, z], width: 0.035, material });
  addFrontProfile(model, {
    outline: door,
    holes: [offsetOutline(door, -0.05)],
    depth: 0.07,
    position: [0, -length / 2, 0],
    material,
  });
  mirrorX(model, () => {
    addBox(model, {
      size: [0.6, length - 0.3, 0.25],
      position: [bedX, 0, 0],
      material: asPrimary(FINISHES.walnut),
    });
    for (const y of getCellCenters(4, length - 0.4)) {
      addStrapRosette(model, {
        origin: [bedX, y, 0.25],
        count: 12,
        minElevation: 55,
        droop: 45,
        length: 0.55,
        width: 0.16,
        segments: 3,
        material: createEvergreen('#5FA03E'),
      });
    }
  });
}

export const greenhouses: ModelFamily = {
  kind: 'greenhouse',
  category: 'garden',
  traits: { ...TRAITS.solidObject, groundFit: 'plinth' },
  name: { en: 'Greenhouses', es: 'Invernaderos' },
  keywords: ['glasshouse', 'plants', 'huerto', 'plantas'],
  variants: [
    {
      id: 'greenhouse-gabled',
      name: { en: 'Greenhouse', es: 'Invernadero' },
      price: 1900,
      build: (model) =>
        addGreenhouse(model, {
          outline: createGableOutline({ width: 2.5, eaveHeight: 1.7, rise: 0.8 }),
          length: 3.6,
          frame: FINISHES.green,
        }),
    },
    {
      id: 'greenhouse-tunnel',
      name: { en: 'Polytunnel', es: 'Invernadero de túnel' },
      price: 520,
      build: (model) =>
        addGreenhouse(model, {
          outline: createArchCurve({ shape: 'round', span: 3, springHeight: 0.7, segments: 4 }),
          length: 5,
          frame: FINISHES.gray,
        }),
    },
  ],
};
