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

export const TEMPLATE_CATEGORY_NAMES: Record<TemplateCategory, LocalizedText> = {
  houses: { en: 'Houses', es: 'Casas' },
  apartments: { en: 'Apartments and lofts', es: 'Apartamentos y lofts' },
  mansions: { en: 'Mansions and villas', es: 'Mansiones y villas' },
  cabins: { en: 'Cabins and retreats', es: 'Cabañas y refugios' },
  commercial: { en: 'Commercial', es: 'Negocios' },
  castles: { en: 'Castles', es: 'Castillos' },
  stadiums: { en: 'Stadiums', es: 'Estadios' },
  landmarks: { en: 'Landmarks', es: 'Monumentos' },
};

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
