import { addCylinder, addTube, repeatRadially } from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { createBark } from './parts/branches';
import { addStrapRosette } from './parts/fronds';
import { createEvergreen } from './parts/leaves';

function buildAgave(model: Model): void {
  addStrapRosette(model, {
    origin: [0, 0, 0],
    count: 34,
    minElevation: 20,
    droop: 18,
    length: 0.95,
    width: 0.17,
    segments: 5,
    material: createEvergreen('#79A398'),
  });
}

function buildYucca(model: Model): void {
  const stemHeights = [1.9, 1.35, 0.9];
  repeatRadially(model, stemHeights.length, (index) => {
    const height = stemHeights[index];
    const origin: Vec3 = [0.25 + index * 0.16, 0, height];
    addTube(model, {
      path: [[0, 0, 0.05], [origin[0] * 0.7, 0, height * 0.45], origin],
      radius: 0.09,
      endRadius: 0.06,
      subdivisions: 2,
      material: createBark('#8B785C'),
    });
    addStrapRosette(model, {
      origin,
      count: 56,
      minElevation: -45,
      droop: 8,
      length: 0.58,
      width: 0.055,
      segments: 2,
      material: createEvergreen('#5F9150'),
    });
  });
  addCylinder(model, {
    radius: 0.22,
    topRadius: 0.1,
    height: 0.25,
    segments: 8,
    material: createBark('#8B785C'),
  });
}

export const succulents: ModelFamily = {
  kind: 'garden-succulent',
  category: 'vegetation',
  traits: TRAITS.gardenPlant,
  name: { en: 'Succulents', es: 'Suculentas' },
  keywords: ['desert', 'plant', 'desierto', 'planta crasa'],
  variants: [
    { id: 'garden-agave', name: { en: 'Agave', es: 'Agave' }, price: 60, build: buildAgave },
    {
      id: 'garden-yucca',
      name: { en: 'Yucca', es: 'Yuca' },
      price: 110,
      traits: { obstacle: 'trunk' },
      build: buildYucca,
    },
  ],
};
