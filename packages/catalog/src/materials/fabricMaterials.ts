import { defineTexturedMaterials } from './defineTexturedMaterials';
import type { Material } from './material';

const LEATHER_ROUGHNESS = 0.5;

export const fabricMaterials: Material[] = defineTexturedMaterials(
  { category: 'fabric', usages: ['wallFinish', 'object'], roughness: 1, hasNormalMap: false },
  [
    {
      id: 'linen-natural',
      name: { en: 'Natural linen', es: 'Lino crudo' },
      color: '#D8CCB6',
      unitPrice: 38,
      tileSize: 0.5,
    },
    {
      id: 'linen-gray',
      name: { en: 'Grey linen', es: 'Lino gris' },
      color: '#9A9C9E',
      unitPrice: 38,
      tileSize: 0.5,
    },
    {
      id: 'linen-sage',
      name: { en: 'Sage linen', es: 'Lino verde salvia' },
      color: '#97A58C',
      unitPrice: 38,
      tileSize: 0.5,
    },
    {
      id: 'linen-blue',
      name: { en: 'Blue linen', es: 'Lino azul' },
      color: '#6B86A3',
      unitPrice: 38,
      tileSize: 0.5,
    },
    {
      id: 'boucle-ivory',
      name: { en: 'Ivory bouclé', es: 'Bouclé marfil' },
      color: '#ECE6DA',
      unitPrice: 55,
      tileSize: 0.5,
    },
    {
      id: 'boucle-charcoal',
      name: { en: 'Charcoal bouclé', es: 'Bouclé antracita' },
      color: '#4B4D52',
      unitPrice: 55,
      tileSize: 0.5,
    },
    {
      id: 'velvet-emerald',
      name: { en: 'Emerald velvet', es: 'Terciopelo esmeralda' },
      color: '#1F5C49',
      unitPrice: 60,
      tileSize: 0.5,
    },
    {
      id: 'velvet-navy',
      name: { en: 'Navy velvet', es: 'Terciopelo azul marino' },
      color: '#27375C',
      unitPrice: 60,
      tileSize: 0.5,
    },
    {
      id: 'velvet-mustard',
      name: { en: 'Mustard velvet', es: 'Terciopelo mostaza' },
      color: '#C4922E',
      unitPrice: 60,
      tileSize: 0.5,
    },
    {
      id: 'velvet-rose',
      name: { en: 'Dusty rose velvet', es: 'Terciopelo rosa palo' },
      color: '#C4918C',
      unitPrice: 60,
      tileSize: 0.5,
    },
    {
      id: 'leather-cognac',
      name: { en: 'Cognac leather', es: 'Cuero coñac' },
      color: '#99592F',
      unitPrice: 120,
      tileSize: 0.5,
      roughness: LEATHER_ROUGHNESS,
    },
    {
      id: 'leather-black',
      name: { en: 'Black leather', es: 'Cuero negro' },
      color: '#2C2A29',
      unitPrice: 120,
      tileSize: 0.5,
      roughness: LEATHER_ROUGHNESS,
    },
  ],
);
