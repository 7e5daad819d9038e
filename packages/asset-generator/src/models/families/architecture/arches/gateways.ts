import { sumBy } from '@atrio/engine';
import {
  addBox,
  addCylinder,
  addFrontProfile,
  addRod,
  asPrimary,
  createArc,
  createRectangle,
  FINISHES,
  mirrorX,
  mirrorY,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { createArchBand, createArchCurve, createArchedWallOutline } from '../../construction/archCurves';
import type { Arch } from '../../construction/archCurves';
import { addGableRoof } from '../../construction/roofing';
import { createRingSector } from '../../construction/shapes';
import { addColumn } from '../parts/orders';
import { addCornice, MARBLE, STONE_TRIM, TRAVERTINE, VERMILION } from '../parts/stonework';

/** Adds a triumphal arch whose bays have the given `spans`, with a column on each pier. */
function addTriumphalArch(model: Model, spans: number[]): void {
  const depth = 4.5;
  const pierWidth = 2.8;
  const corniceLevel = 10.5;
  const atticHeight = 3.6;
  const pedestalHeight = 2.2;
  const width = sumBy(spans, (span) => span + pierWidth) + pierWidth;
  const piers = [(width - pierWidth) / 2];
  const openings = spans.flatMap((span, index) => {
    const centerX = piers[index] - (pierWidth + span) / 2;
    const arch: Arch = { shape: 'round', span, springHeight: span * 1.1 };
    piers.push(piers[index] - pierWidth - span);
    addFrontProfile(model, {
      outline: createArchBand({ ...arch, span: span - 0.1 }, 0.45),
      depth: depth + 0.3,
      position: [centerX, 0, 0],
      material: STONE_TRIM,
    });
    return createArchCurve(arch).map(([x, z]): Vec2 => [centerX + x, z]);
  });
  addFrontProfile(model, {
    outline: createArchedWallOutline({ width, height: corniceLevel + atticHeight - 0.3, opening: openings }),
    depth,
    material: TRAVERTINE,
  });
  addCornice(model, {
    outline: createRectangle({ size: [width, depth + 1.6] }),
    top: corniceLevel,
    size: 0.5,
    material: MARBLE,
  });
  addCornice(model, {
    outline: createRectangle({ size: [width, depth] }),
    top: corniceLevel + atticHeight,
    size: 0.35,
    material: MARBLE,
  });
  addBox(model, { size: [6, depth + 0.2, 1.9], position: [0, 0, corniceLevel + 0.6], material: MARBLE });
  for (const x of piers) {
    addBox(model, { size: [1.3, depth + 2, pedestalHeight], position: [x, 0, 0], material: MARBLE });
    mirrorY(model, () =>
      addColumn(model, {
        order: 'tuscan',
        height: corniceLevel - pedestalHeight - 0.75,
        diameter: 0.8,
        position: [x, depth / 2 + 0.4, pedestalHeight],
      }),
    );
  }
}

function buildTorii(model: Model): void {
  const height = 4.6;
  const createLintel = (halfLength: number, bottom: number, thickness: number): Vec2[] => {
    const underside = spaceEvenly(9, -1, 1).map((ratio): Vec2 => [
      ratio * halfLength,
      bottom + 0.3 * Math.abs(ratio) ** 2.5,
    ]);
    return [...underside, ...underside.map(([x, z]): Vec2 => [x * 1.04, z + thickness]).reverse()];
  };
  mirrorX(model, () => {
    addRod(model, {
      start: [1.9, 0, 0.3],
      end: [1.75, 0, height + 0.15],
      radius: 0.23,
      endRadius: 0.19,
      segments: 12,
      material: VERMILION,
    });
    addCylinder(model, {
      radius: 0.29,
      height: 0.6,
      position: [1.9, 0, 0],
      segments: 12,
      material: FINISHES.black,
    });
  });
  addBox(model, { size: [5.2, 0.16, 0.32], position: [0, 0, height - 1], material: VERMILION });
  addBox(model, { size: [0.3, 0.14, 0.7], position: [0, 0, height - 0.68], material: VERMILION });
  addFrontProfile(model, { outline: createLintel(2.9, height, 0.3), depth: 0.4, material: VERMILION });
  addFrontProfile(model, {
    outline: createLintel(3.05, height + 0.3, 0.2),
    depth: 0.56,
    material: FINISHES.black,
  });
}

function buildMoonGate(model: Model): void {
  const width = 4.6;
  const height = 2.9;
  const circle = { center: [0, 1.1] as const, startAngle: -66, endAngle: 246, segments: 20 };
  addFrontProfile(model, {
    outline: createArchedWallOutline({ width, height, opening: createArc({ ...circle, radius: 1.2 }) }),
    depth: 0.35,
    material: asPrimary(FINISHES.cream),
  });
  addFrontProfile(model, {
    outline: createRingSector({ ...circle, innerRadius: 1.05, outerRadius: 1.204 }),
    depth: 0.45,
    material: FINISHES.granite,
  });
  addGableRoof(model, {
    size: [0.85, width + 0.2, 0.25],
    position: [0, 0, height - 0.18],
    rotation: [0, 0, 90],
    courseCount: 3,
    material: FINISHES.slate,
  });
}

export const gateways: ModelFamily = {
  kind: 'gateway',
  category: 'architecture',
  traits: { ...TRAITS.architecture, planStyle: 'cut' },
  name: { en: 'Monumental gateways', es: 'Puertas monumentales' },
  keywords: ['arch', 'gate', 'monument', 'arco', 'monumento'],
  variants: [
    {
      id: 'gateway-triumphal',
      name: { en: 'Triumphal arch', es: 'Arco de triunfo' },
      price: 780000,
      build: (model) => addTriumphalArch(model, [5.4]),
    },
    {
      id: 'gateway-triumphal-triple',
      name: { en: 'Triple triumphal arch', es: 'Arco de triunfo de tres vanos' },
      price: 1500000,
      build: (model) => addTriumphalArch(model, [3, 5.4, 3]),
    },
    {
      id: 'gateway-torii',
      name: { en: 'Torii gate', es: 'Torii' },
      price: 9800,
      keywords: ['japanese', 'japonés'],
      build: buildTorii,
    },
    {
      id: 'gateway-moon',
      name: { en: 'Moon gate', es: 'Puerta de luna' },
      price: 5400,
      build: buildMoonGate,
    },
  ],
};
