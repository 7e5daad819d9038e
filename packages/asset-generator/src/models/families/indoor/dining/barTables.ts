import {
  asPrimary,
  createCircle,
  createRectangle,
  FINISHES,
  mirrorY,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addLoopLegs, addPedestal } from '../parts/legs';
import { addRail } from '../parts/panels';
import { addTableTop } from '../parts/tables';
import { addFootRing } from './barStools';

const HEIGHT = 1.05;

function buildRoundBarTable(model: Model): void {
  addPedestal(model, { radius: 0.24, height: HEIGHT - 0.03, material: FINISHES.blackMetal });
  addFootRing(model, { radius: 0.18, height: 0.28, material: FINISHES.brass });
  addTableTop(model, {
    outline: createCircle({ radius: 0.33 }),
    height: HEIGHT,
    material: asPrimary(FINISHES.oak),
  });
}

function buildLongBarTable(model: Model): void {
  const width = 1.4;
  const depth = 0.55;
  const topThickness = 0.04;
  addLoopLegs(model, {
    span: [width - 0.06, depth - 0.04],
    height: HEIGHT - topThickness,
    thickness: 0.035,
    material: FINISHES.blackMetal,
  });
  mirrorY(model, () =>
    addRail(model, {
      length: width - 0.06,
      radius: 0.014,
      position: [0, depth / 2 - 0.04, 0.28],
      material: FINISHES.blackMetal,
    }),
  );
  addTableTop(model, {
    outline: createRectangle({ size: [width, depth] }),
    height: HEIGHT,
    thickness: topThickness,
    material: asPrimary(FINISHES.teak),
  });
}

export const barTables: ModelFamily = {
  kind: 'bar-table',
  category: 'dining',
  traits: TRAITS.solidObject,
  name: { en: 'Bar table', es: 'Mesa alta' },
  keywords: ['high table', 'pub', 'barra'],
  variants: [
    {
      id: 'bar-table-round',
      name: { en: 'Round bar table', es: 'Mesa alta redonda' },
      price: 160,
      build: buildRoundBarTable,
    },
    {
      id: 'bar-table-long',
      name: { en: 'Long bar table', es: 'Mesa alta rectangular' },
      price: 240,
      build: buildLongBarTable,
    },
  ],
};
