import { defineTexturedMaterials } from './defineTexturedMaterials';
import type { Material } from './material';

export const tileMaterials: Material[] = defineTexturedMaterials(
  { category: 'tile', usages: ['floor', 'wallFinish', 'object'], roughness: 0.32 },
  [
    {
      id: 'porcelain-tile',
      name: { en: 'Porcelain tile', es: 'Gres porcelánico' },
      color: '#D3D8DB',
      unitPrice: 36,
      tileSize: 2.4,
    },
    {
      id: 'porcelain-graphite',
      name: { en: 'Graphite porcelain', es: 'Porcelánico grafito' },
      color: '#575A5F',
      unitPrice: 42,
      tileSize: 2.4,
    },
    {
      id: 'porcelain-sand',
      name: { en: 'Sand porcelain', es: 'Porcelánico arena' },
      color: '#D8CBB7',
      unitPrice: 38,
      tileSize: 2.4,
    },
    {
      id: 'subway-white',
      name: { en: 'White metro tile', es: 'Azulejo metro blanco' },
      color: '#EEEFED',
      unitPrice: 28,
      tileSize: 1.2,
      usages: ['wallFinish', 'object'],
    },
    {
      id: 'subway-green',
      name: { en: 'Green metro tile', es: 'Azulejo metro verde' },
      color: '#3F7566',
      unitPrice: 34,
      tileSize: 1.2,
      usages: ['wallFinish', 'object'],
    },
    {
      id: 'terracotta-tile',
      name: { en: 'Terracotta tile', es: 'Baldosa de barro cocido' },
      color: '#BC7450',
      unitPrice: 40,
      tileSize: 2.4,
      roughness: 0.8,
    },
    {
      id: 'hexagon-tile',
      name: { en: 'Hexagon tile', es: 'Baldosa hexagonal' },
      color: '#C9CCCB',
      unitPrice: 46,
      tileSize: 1.6,
    },
    {
      id: 'checker-tile',
      name: { en: 'Chequered tile', es: 'Baldosa en damero' },
      color: '#909090',
      unitPrice: 38,
      tileSize: 2.4,
    },
    {
      id: 'mosaic-blue',
      name: { en: 'Blue mosaic', es: 'Gresite azul' },
      color: '#559CBF',
      unitPrice: 52,
      tileSize: 0.8,
    },
    {
      id: 'cement-tile',
      name: { en: 'Patterned cement tile', es: 'Baldosa hidráulica' },
      color: '#A5B3BD',
      unitPrice: 72,
      tileSize: 0.8,
    },
  ],
);

export const plasterMaterials: Material[] = defineTexturedMaterials(
  { category: 'plaster', usages: ['wall', 'wallFinish', 'object'], roughness: 0.95 },
  [
    {
      id: 'stucco-white',
      name: { en: 'White stucco', es: 'Estuco blanco' },
      color: '#EEEBE3',
      unitPrice: 38,
      tileSize: 3,
    },
    {
      id: 'stucco-sand',
      name: { en: 'Sand stucco', es: 'Estuco arena' },
      color: '#DFCBA6',
      unitPrice: 38,
      tileSize: 3,
    },
    {
      id: 'stucco-terracotta',
      name: { en: 'Terracotta stucco', es: 'Estuco terracota' },
      color: '#CB8663',
      unitPrice: 40,
      tileSize: 3,
    },
    {
      id: 'lime-plaster',
      name: { en: 'Lime plaster', es: 'Revoco de cal' },
      color: '#E5DECE',
      unitPrice: 44,
      tileSize: 3,
    },
    {
      id: 'adobe-plaster',
      name: { en: 'Earth plaster', es: 'Revoco de barro' },
      color: '#C29A70',
      unitPrice: 32,
      tileSize: 3,
    },
    {
      id: 'rammed-earth',
      name: { en: 'Rammed earth', es: 'Tapial' },
      color: '#BA9068',
      unitPrice: 120,
      tileSize: 3,
    },
    {
      id: 'microcement',
      name: { en: 'Microcement', es: 'Microcemento' },
      color: '#C4BFB5',
      unitPrice: 66,
      tileSize: 3,
      usages: ['wallFinish', 'floor', 'object'],
      roughness: 0.55,
      hasNormalMap: false,
    },
  ],
);

export const carpetMaterials: Material[] = defineTexturedMaterials(
  { category: 'carpet', usages: ['floor'], roughness: 1, hasNormalMap: false },
  [
    {
      id: 'carpet-oatmeal',
      name: { en: 'Oatmeal carpet', es: 'Moqueta beis' },
      color: '#CBBEA8',
      unitPrice: 30,
      tileSize: 1,
    },
    {
      id: 'carpet-gray',
      name: { en: 'Grey carpet', es: 'Moqueta gris' },
      color: '#8B8E93',
      unitPrice: 30,
      tileSize: 1,
    },
    {
      id: 'carpet-navy',
      name: { en: 'Navy carpet', es: 'Moqueta azul marino' },
      color: '#3C4A66',
      unitPrice: 32,
      tileSize: 1,
    },
  ],
);
