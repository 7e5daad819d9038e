import type { Material } from './material';

const WHITE_PAINT_PRICE = 9.5;
const TINTED_PAINT_PRICE = 12;

const paints: (Pick<Material, 'id' | 'name' | 'color'> & { unitPrice?: number })[] = [
  {
    id: 'paint-white',
    name: { en: 'White paint', es: 'Pintura blanca' },
    color: '#F1EEE7',
    unitPrice: WHITE_PAINT_PRICE,
  },
  { id: 'paint-cream', name: { en: 'Cream paint', es: 'Pintura crema' }, color: '#F0E3C6' },
  { id: 'paint-linen', name: { en: 'Linen paint', es: 'Pintura color lino' }, color: '#DACFBF' },
  { id: 'paint-gray', name: { en: 'Pearl grey paint', es: 'Pintura gris perla' }, color: '#CACDCF' },
  { id: 'paint-sage', name: { en: 'Sage paint', es: 'Pintura verde salvia' }, color: '#ADBBA0' },
  { id: 'paint-sky', name: { en: 'Sky blue paint', es: 'Pintura azul cielo' }, color: '#B7CEDD' },
  { id: 'paint-blush', name: { en: 'Blush paint', es: 'Pintura rosa palo' }, color: '#E6C3B9' },
  { id: 'paint-lavender', name: { en: 'Lavender paint', es: 'Pintura lavanda' }, color: '#C3BAD4' },
  { id: 'paint-ochre', name: { en: 'Ochre paint', es: 'Pintura ocre' }, color: '#DBAC55' },
  { id: 'paint-terracotta', name: { en: 'Terracotta paint', es: 'Pintura terracota' }, color: '#C27556' },
  { id: 'paint-burgundy', name: { en: 'Burgundy paint', es: 'Pintura burdeos' }, color: '#7D3439' },
  { id: 'paint-forest', name: { en: 'Forest green paint', es: 'Pintura verde bosque' }, color: '#3E5C4B' },
  { id: 'paint-navy', name: { en: 'Navy paint', es: 'Pintura azul marino' }, color: '#344763' },
  { id: 'paint-charcoal', name: { en: 'Charcoal paint', es: 'Pintura antracita' }, color: '#43474C' },
];

export const PAINT_PROPERTIES: Omit<Material, 'id' | 'name' | 'color'> = {
  category: 'paint',
  usages: ['wallFinish', 'object'],
  roughness: 0.9,
  metalness: 0,
  opacity: 1,
  texture: null,
  unit: 'l',
  unitPrice: TINTED_PAINT_PRICE,
};

export const paintMaterials: Material[] = paints.map((paint) => ({ ...PAINT_PROPERTIES, ...paint }));
