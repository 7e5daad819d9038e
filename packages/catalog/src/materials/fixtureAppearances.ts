import type { Appearance } from './material';

function defineAppearance(id: string, color: string, properties?: Partial<Appearance>): Appearance {
  return {
    id: `fixture-${id}`,
    color,
    roughness: 0.7,
    metalness: 0,
    opacity: 1,
    texture: null,
    ...properties,
  };
}

const METAL = { roughness: 0.35, metalness: 0.3 };
const COLORED_GLASS = { roughness: 0.15, opacity: 0.8 };

/** Surfaces of building parts that users neither choose nor pay for separately. */
export const FIXTURE_APPEARANCES = {
  wallCap: defineAppearance('wall-cap', '#2B3648', { roughness: 0.9 }),
  ceiling: defineAppearance('ceiling', '#F6F4EF', { roughness: 0.95 }),
  slab: defineAppearance('slab', '#B9B7B1', { roughness: 0.9 }),
  whiteTrim: defineAppearance('white-trim', '#F3F2EE', { roughness: 0.5 }),
  darkFrame: defineAppearance('dark-frame', '#272D36', { roughness: 0.45 }),
  lightWood: defineAppearance('light-wood', '#C49A66', { roughness: 0.55 }),
  wood: defineAppearance('wood', '#96622F', { roughness: 0.55 }),
  darkWood: defineAppearance('dark-wood', '#543825', { roughness: 0.6 }),
  cane: defineAppearance('cane', '#CDB173'),
  sillStone: defineAppearance('sill-stone', '#D9D5CB', { roughness: 0.85 }),
  steel: defineAppearance('steel', '#BCC2C8', METAL),
  brushedSteel: defineAppearance('brushed-steel', '#8B9299', METAL),
  blackGlass: defineAppearance('black-glass', '#111418', { roughness: 0.12 }),
  darkSteel: defineAppearance('dark-steel', '#363B42', METAL),
  brass: defineAppearance('brass', '#C9A24D', METAL),
  glass: defineAppearance('glass', '#A9CBDD', { roughness: 0.08, opacity: 0.32 }),
  frostedGlass: defineAppearance('frosted-glass', '#DCE9EE', { roughness: 0.4, opacity: 0.8 }),
  redGlass: defineAppearance('red-glass', '#C42B3A', COLORED_GLASS),
  blueGlass: defineAppearance('blue-glass', '#2458BE', COLORED_GLASS),
  greenGlass: defineAppearance('green-glass', '#2A9A5C', COLORED_GLASS),
  amberGlass: defineAppearance('amber-glass', '#F0B02E', COLORED_GLASS),
  /** Drawn for a material or catalog id that this version does not define. */
  surveyMarker: defineAppearance('survey-marker', '#E4572E'),
  placeholder: defineAppearance('placeholder', '#C4B5D6'),
} satisfies Record<string, Appearance>;
