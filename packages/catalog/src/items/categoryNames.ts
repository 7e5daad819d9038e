import type { LocalizedText } from '../localizedText';
import type { CatalogCategory } from './catalogItem';

export const CATALOG_CATEGORY_NAMES: Record<CatalogCategory, LocalizedText> = {
  living: { en: 'Living', es: 'Salón' },
  dining: { en: 'Dining', es: 'Comedor' },
  bedroom: { en: 'Bedroom', es: 'Dormitorio' },
  children: { en: 'Children', es: 'Infantil' },
  office: { en: 'Office', es: 'Oficina' },
  kitchen: { en: 'Kitchen', es: 'Cocina' },
  appliances: { en: 'Appliances', es: 'Electrodomésticos' },
  bathroom: { en: 'Bathroom', es: 'Baño' },
  lighting: { en: 'Lighting', es: 'Iluminación' },
  services: { en: 'Electrics and water', es: 'Instalaciones' },
  decor: { en: 'Decor', es: 'Decoración' },
  vegetation: { en: 'Vegetation', es: 'Vegetación' },
  vehicles: { en: 'Vehicles', es: 'Vehículos' },
  sports: { en: 'Sports', es: 'Deportes' },
  pools: { en: 'Pools', es: 'Piscinas' },
  decks: { en: 'Decks', es: 'Tarimas' },
  pergolas: { en: 'Pergolas', es: 'Pérgolas' },
  garden: { en: 'Garden', es: 'Jardín' },
  architecture: { en: 'Architecture', es: 'Arquitectura' },
};
