import {
  addFrontProfile,
  addPrism,
  asPrimary,
  createRectangle,
  FINISHES,
  mirrorX,
  offsetOutline,
  withTransform,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { createArchCurve } from '../../construction/archCurves';
import type { Arch } from '../../construction/archCurves';
import { addMasonry } from '../../construction/masonry';
import { addCornice, CASTLE_STONE, MARBLE, STONE_TRIM, TRAVERTINE } from '../parts/stonework';

const DEPTH = 0.55;
const RING_THICKNESS = 0.36;

/** Adds two piers and a ring of voussoirs that alternate between `stones`. */
function addStoneArch(model: Model, arch: Arch, stones: Finish[]): void {
  const { span, springHeight } = arch;
  const opening = createArchCurve({ ...arch, segments: 7 });
  const intrados = opening.slice(1, -1);
  const outerX = span / 2 + RING_THICKNESS;
  const extrados: Vec2[] = [
    [outerX, springHeight],
    ...offsetOutline(opening, RING_THICKNESS).slice(2, -2),
    [-outerX, springHeight],
  ];
  intrados.slice(1).forEach((point, index) => {
    const stoneIndex = Math.min(index, intrados.length - 2 - index);
    addFrontProfile(model, {
      outline: [intrados[index], extrados[index], extrados[index + 1], point],
      depth: DEPTH + (stoneIndex % 2) * 0.04,
      material: stones[stoneIndex % stones.length],
    });
  });
  mirrorX(model, () =>
    withTransform(model, { position: [(span + RING_THICKNESS) / 2, 0, 0] }, () => {
      const outline = createRectangle({ size: [RING_THICKNESS, DEPTH] });
      addPrism(model, { outline: offsetOutline(outline, 0.06), height: 0.25, material: STONE_TRIM });
      addMasonry(model, {
        outline,
        height: springHeight - 0.05,
        stoneSize: [0.5, 0.25],
        material: stones[0],
      });
      addCornice(model, { outline, top: springHeight, size: 0.08, material: STONE_TRIM });
    }),
  );
}

export const arches: ModelFamily = {
  kind: 'arch',
  category: 'architecture',
  traits: { ...TRAITS.architecture, planStyle: 'cut' },
  name: { en: 'Arches', es: 'Arcos' },
  keywords: ['archway', 'doorway', 'arco', 'portada'],
  variants: [
    {
      id: 'arch-round',
      name: { en: 'Round arch', es: 'Arco de medio punto' },
      price: 3600,
      build: (model) => addStoneArch(model, { shape: 'round', span: 2.2, springHeight: 2.1 }, [TRAVERTINE]),
    },
    {
      id: 'arch-pointed',
      name: { en: 'Gothic arch', es: 'Arco ojival' },
      price: 4200,
      build: (model) => addStoneArch(model, { shape: 'pointed', span: 2, springHeight: 2.1 }, [CASTLE_STONE]),
    },
    {
      id: 'arch-horseshoe',
      name: { en: 'Horseshoe arch', es: 'Arco de herradura' },
      price: 4600,
      build: (model) =>
        addStoneArch(model, { shape: 'horseshoe', span: 1.8, springHeight: 1.9 }, [MARBLE, FINISHES.brick]),
    },
    {
      id: 'arch-segmental',
      name: { en: 'Segmental arch', es: 'Arco escarzano' },
      price: 3100,
      build: (model) =>
        addStoneArch(model, { shape: 'segmental', span: 3, springHeight: 2.2 }, [asPrimary(FINISHES.brick)]),
    },
    {
      id: 'arch-tudor',
      name: { en: 'Tudor arch', es: 'Arco Tudor' },
      price: 4100,
      build: (model) =>
        addStoneArch(model, { shape: 'fourCentered', span: 2.8, springHeight: 1.9 }, [
          asPrimary(FINISHES.sandstone),
        ]),
    },
    {
      id: 'arch-ogee',
      name: { en: 'Ogee arch', es: 'Arco conopial' },
      price: 4800,
      build: (model) =>
        addStoneArch(model, { shape: 'ogee', span: 1.8, springHeight: 2.1 }, [MARBLE, STONE_TRIM]),
    },
  ],
};
