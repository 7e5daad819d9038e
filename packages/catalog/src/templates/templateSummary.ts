import type { LocalizedText } from '../localizedText';

export const TEMPLATE_CATEGORIES = [
  'houses',
  'apartments',
  'mansions',
  'cabins',
  'commercial',
  'castles',
  'stadiums',
  'landmarks',
] as const;
export type TemplateCategory = (typeof TEMPLATE_CATEGORIES)[number];

/** What the gallery shows of a ready-made project without loading it. */
export interface TemplateSummary {
  id: string;
  category: TemplateCategory;
  name: LocalizedText;
  description: LocalizedText;
  /** In m²: the indoor floor area, or the site area of an open-air structure. */
  area: number;
  areaKind: 'floor' | 'site';
  floorCount: number;
  bedroomCount: number;
}
