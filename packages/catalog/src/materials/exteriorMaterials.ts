import { defineTexturedMaterials } from './defineTexturedMaterials';
import type { Material } from './material';

export const roofingMaterials: Material[] = defineTexturedMaterials(
  { category: 'roofing', usages: ['roof'], roughness: 0.8 },
  [
    {
      id: 'slate',
      name: { en: 'Slate', es: 'Pizarra' },
      color: '#4A525E',
      unitPrice: 62,
      tileSize: 3,
      roughness: 0.62,
    },
    {
      id: 'clay-tile',
      name: { en: 'Barrel clay tile', es: 'Teja árabe' },
      color: '#BA643E',
      unitPrice: 48,
      tileSize: 3,
    },
    {
      id: 'clay-tile-flat',
      name: { en: 'Plain clay tile', es: 'Teja plana' },
      color: '#9C5139',
      unitPrice: 52,
      tileSize: 3,
    },
    {
      id: 'concrete-roof-tile',
      name: { en: 'Concrete roof tile', es: 'Teja de hormigón' },
      color: '#5D5F63',
      unitPrice: 34,
      tileSize: 3,
    },
    {
      id: 'asphalt-shingle',
      name: { en: 'Asphalt shingle', es: 'Teja asfáltica' },
      color: '#67625C',
      unitPrice: 24,
      tileSize: 3,
      roughness: 0.95,
    },
    {
      id: 'cedar-shake',
      name: { en: 'Cedar shake', es: 'Tejuela de cedro' },
      color: '#927154',
      unitPrice: 70,
      tileSize: 3,
    },
    {
      id: 'standing-seam',
      name: { en: 'Standing seam steel', es: 'Chapa engatillada' },
      color: '#3D4349',
      unitPrice: 58,
      tileSize: 3,
      usages: ['roof', 'wall'],
      roughness: 0.45,
      metalness: 0.15,
    },
    {
      id: 'copper-patina',
      name: { en: 'Patinated copper', es: 'Cobre patinado' },
      color: '#6BA493',
      unitPrice: 165,
      tileSize: 3,
      usages: ['roof', 'object'],
      roughness: 0.6,
      metalness: 0.1,
    },
    {
      id: 'corrugated-steel',
      name: { en: 'Corrugated steel', es: 'Chapa ondulada' },
      color: '#A8AEB2',
      unitPrice: 22,
      tileSize: 2,
      usages: ['roof', 'wall'],
      roughness: 0.45,
      metalness: 0.2,
    },
    {
      id: 'thatch',
      name: { en: 'Thatch', es: 'Paja' },
      color: '#A88D5C',
      unitPrice: 95,
      tileSize: 3,
      roughness: 1,
    },
    {
      id: 'roof-membrane',
      name: { en: 'Roof membrane', es: 'Lámina impermeable' },
      color: '#8B8D8F',
      unitPrice: 30,
      tileSize: 4,
    },
    {
      id: 'green-roof',
      name: { en: 'Sedum roof', es: 'Cubierta vegetal' },
      color: '#6F843F',
      unitPrice: 105,
      tileSize: 3,
      roughness: 1,
    },
  ],
);

export const groundMaterials: Material[] = defineTexturedMaterials(
  { category: 'ground', usages: ['ground', 'floor'], roughness: 1 },
  [
    { id: 'grass', name: { en: 'Grass', es: 'Césped' }, color: '#668A3C', unitPrice: 9, tileSize: 4 },
    { id: 'soil', name: { en: 'Soil', es: 'Tierra' }, color: '#7B5F45', unitPrice: 4, tileSize: 3 },
    { id: 'gravel', name: { en: 'Gravel', es: 'Grava' }, color: '#ACA599', unitPrice: 12, tileSize: 1.5 },
    { id: 'sand', name: { en: 'Sand', es: 'Arena' }, color: '#D8C49A', unitPrice: 8, tileSize: 3 },
    {
      id: 'cobblestone',
      name: { en: 'Cobblestone', es: 'Adoquín' },
      color: '#8C8983',
      unitPrice: 66,
      tileSize: 2,
    },
    {
      id: 'pavers',
      name: { en: 'Concrete pavers', es: 'Losas de hormigón' },
      color: '#BDB8AE',
      unitPrice: 42,
      tileSize: 3.6,
    },
    { id: 'asphalt', name: { en: 'Asphalt', es: 'Asfalto' }, color: '#4D4E51', unitPrice: 28, tileSize: 3 },
  ],
);

export const metalMaterials: Material[] = defineTexturedMaterials(
  { category: 'metal', usages: ['wall', 'wallFinish', 'roof', 'object'], roughness: 0.38, metalness: 0.25 },
  [
    {
      id: 'titanium',
      name: { en: 'Titanium', es: 'Titanio' },
      color: '#C3C0B8',
      unitPrice: 320,
      tileSize: 3.6,
    },
    {
      id: 'corten',
      name: { en: 'Weathering steel', es: 'Acero corten' },
      color: '#8F4E2D',
      unitPrice: 150,
      tileSize: 3.6,
      roughness: 0.8,
      metalness: 0.05,
    },
    { id: 'zinc', name: { en: 'Zinc', es: 'Zinc' }, color: '#7F888F', unitPrice: 125, tileSize: 3 },
  ],
);

export const glassMaterials: Material[] = defineTexturedMaterials(
  { category: 'glass', usages: ['wall', 'wallFinish', 'object'], roughness: 0.15 },
  [
    {
      id: 'stained-glass',
      name: { en: 'Stained glass', es: 'Vitral' },
      color: '#6F6C93',
      unitPrice: 480,
      tileSize: 1.2,
      opacity: 0.88,
    },
    {
      id: 'glass-block',
      name: { en: 'Glass block', es: 'Pavés' },
      color: '#B7D3D6',
      unitPrice: 210,
      tileSize: 1.2,
      opacity: 0.75,
    },
  ],
);
