import { defineTexturedMaterials } from './defineTexturedMaterials';
import type { Material } from './material';

export const brickMaterials: Material[] = defineTexturedMaterials(
  { category: 'brick', usages: ['wall', 'wallFinish', 'object'], roughness: 0.9 },
  [
    { id: 'brick', name: { en: 'Brick', es: 'Ladrillo' }, color: '#A65B43', unitPrice: 68, tileSize: 2.4 },
    {
      id: 'brick-yellow',
      name: { en: 'Yellow brick', es: 'Ladrillo amarillo' },
      color: '#C9A974',
      unitPrice: 72,
      tileSize: 2.4,
    },
    {
      id: 'brick-brown',
      name: { en: 'Brown clinker', es: 'Ladrillo clínker marrón' },
      color: '#6F4A3A',
      unitPrice: 84,
      tileSize: 2.4,
    },
    {
      id: 'brick-white',
      name: { en: 'Whitewashed brick', es: 'Ladrillo encalado' },
      color: '#E6E2DA',
      unitPrice: 76,
      tileSize: 2.4,
    },
    {
      id: 'brick-reclaimed',
      name: { en: 'Reclaimed brick', es: 'Ladrillo rústico' },
      color: '#A5705A',
      unitPrice: 95,
      tileSize: 2.4,
    },
    {
      id: 'brick-charcoal',
      name: { en: 'Long charcoal brick', es: 'Ladrillo largo antracita' },
      color: '#47484B',
      unitPrice: 110,
      tileSize: 2.4,
    },
    {
      id: 'brick-adobe',
      name: { en: 'Adobe block', es: 'Bloque de adobe' },
      color: '#B48D64',
      unitPrice: 46,
      tileSize: 2.4,
    },
    {
      id: 'brick-herringbone',
      name: { en: 'Herringbone brick', es: 'Ladrillo en espiga' },
      color: '#A3604A',
      unitPrice: 58,
      tileSize: 1.6,
      usages: ['floor', 'ground'],
    },
  ],
);

export const stoneMaterials: Material[] = defineTexturedMaterials(
  { category: 'stone', usages: ['wall', 'wallFinish', 'object'], roughness: 0.92 },
  [
    {
      id: 'limestone',
      name: { en: 'Limestone', es: 'Piedra caliza' },
      color: '#D2C7AE',
      unitPrice: 165,
      tileSize: 3.6,
    },
    {
      id: 'sandstone',
      name: { en: 'Sandstone', es: 'Piedra arenisca' },
      color: '#CBA877',
      unitPrice: 150,
      tileSize: 3.6,
    },
    {
      id: 'sandstone-red',
      name: { en: 'Red sandstone', es: 'Arenisca roja' },
      color: '#AA634B',
      unitPrice: 155,
      tileSize: 3.6,
    },
    {
      id: 'castle-stone',
      name: { en: 'Weathered ashlar', es: 'Sillar envejecido' },
      color: '#99958B',
      unitPrice: 175,
      tileSize: 4,
    },
    { id: 'basalt', name: { en: 'Basalt', es: 'Basalto' }, color: '#505256', unitPrice: 180, tileSize: 3.6 },
    {
      id: 'fieldstone',
      name: { en: 'Fieldstone', es: 'Mampostería' },
      color: '#A09582',
      unitPrice: 135,
      tileSize: 3,
    },
    {
      id: 'ledgestone',
      name: { en: 'Ledgestone', es: 'Piedra laja' },
      color: '#968772',
      unitPrice: 125,
      tileSize: 2.4,
    },
    {
      id: 'travertine',
      name: { en: 'Travertine', es: 'Travertino' },
      color: '#DACAAE',
      unitPrice: 98,
      tileSize: 2.4,
      usages: ['wall', 'wallFinish', 'floor', 'object'],
      roughness: 0.6,
    },
    {
      id: 'flagstone',
      name: { en: 'Flagstone', es: 'Losa irregular' },
      color: '#ABA191',
      unitPrice: 74,
      tileSize: 4,
      usages: ['floor', 'ground'],
    },
    {
      id: 'slate-tile',
      name: { en: 'Slate tile', es: 'Baldosa de pizarra' },
      color: '#51575C',
      unitPrice: 68,
      tileSize: 2.4,
      usages: ['floor', 'wallFinish'],
      roughness: 0.7,
    },
  ],
);

export const concreteMaterials: Material[] = defineTexturedMaterials(
  { category: 'concrete', usages: ['wall', 'object'], roughness: 0.85 },
  [
    {
      id: 'concrete',
      name: { en: 'Concrete', es: 'Hormigón' },
      color: '#B3B2AD',
      unitPrice: 92,
      tileSize: 4,
      usages: ['wall', 'floor', 'roof', 'object'],
    },
    {
      id: 'concrete-board-formed',
      name: { en: 'Board-formed concrete', es: 'Hormigón tableado' },
      color: '#A9A7A1',
      unitPrice: 128,
      tileSize: 3,
    },
    {
      id: 'concrete-panel',
      name: { en: 'Concrete panel', es: 'Panel de hormigón' },
      color: '#BBBBB7',
      unitPrice: 115,
      tileSize: 3.6,
      usages: ['wall', 'wallFinish'],
    },
    {
      id: 'concrete-block',
      name: { en: 'Concrete block', es: 'Bloque de hormigón' },
      color: '#A5A5A1',
      unitPrice: 44,
      tileSize: 2.4,
    },
    {
      id: 'concrete-polished',
      name: { en: 'Polished concrete', es: 'Hormigón pulido' },
      color: '#A7A6A2',
      unitPrice: 48,
      tileSize: 4,
      usages: ['floor', 'object'],
      roughness: 0.4,
      hasNormalMap: false,
    },
    {
      id: 'terrazzo',
      name: { en: 'Terrazzo', es: 'Terrazo' },
      color: '#DDD6CB',
      unitPrice: 82,
      tileSize: 1.2,
      usages: ['floor', 'wallFinish', 'object'],
      roughness: 0.35,
      hasNormalMap: false,
    },
  ],
);

export const marbleMaterials: Material[] = defineTexturedMaterials(
  {
    category: 'marble',
    usages: ['wall', 'wallFinish', 'floor', 'object'],
    roughness: 0.28,
    hasNormalMap: false,
  },
  [
    {
      id: 'marble-carrara',
      name: { en: 'Carrara marble', es: 'Mármol de Carrara' },
      color: '#E6E6E4',
      unitPrice: 160,
      tileSize: 2.4,
    },
    {
      id: 'marble-calacatta',
      name: { en: 'Calacatta marble', es: 'Mármol Calacatta' },
      color: '#EFEBE3',
      unitPrice: 240,
      tileSize: 2.4,
    },
    {
      id: 'marble-cream',
      name: { en: 'Cream marble', es: 'Mármol crema marfil' },
      color: '#E2D2B6',
      unitPrice: 120,
      tileSize: 2.4,
    },
    {
      id: 'marble-black',
      name: { en: 'Black marble', es: 'Mármol negro Marquina' },
      color: '#27282B',
      unitPrice: 190,
      tileSize: 2.4,
    },
    {
      id: 'marble-green',
      name: { en: 'Green marble', es: 'Mármol verde' },
      color: '#2F5548',
      unitPrice: 210,
      tileSize: 2.4,
    },
  ],
);

export const graniteMaterials: Material[] = defineTexturedMaterials(
  {
    category: 'granite',
    usages: ['wall', 'wallFinish', 'floor', 'object'],
    roughness: 0.38,
    hasNormalMap: false,
  },
  [
    {
      id: 'granite-gray',
      name: { en: 'Grey granite', es: 'Granito gris' },
      color: '#97979A',
      unitPrice: 105,
      tileSize: 1.2,
    },
    {
      id: 'granite-black',
      name: { en: 'Black granite', es: 'Granito negro' },
      color: '#2E2F33',
      unitPrice: 140,
      tileSize: 1.2,
    },
    {
      id: 'granite-pink',
      name: { en: 'Pink granite', es: 'Granito rosa' },
      color: '#B8968A',
      unitPrice: 110,
      tileSize: 1.2,
    },
    {
      id: 'granite-white',
      name: { en: 'White granite', es: 'Granito blanco' },
      color: '#D4D2CC',
      unitPrice: 125,
      tileSize: 1.2,
    },
  ],
);
