import type { ModelSection } from '../../modelSection';
import { cacti } from './cacti';
import { conifers } from './conifers';
import { flowers } from './flowers';
import { fruitTrees } from './fruitTrees';
import { giantTrees } from './giantTrees';
import { grasses } from './grasses';
import { hedges } from './hedges';
import { ornamentalTrees } from './ornamentalTrees';
import { palms } from './palms';
import { shadeTrees } from './shadeTrees';
import { shrubs } from './shrubs';
import { succulents } from './succulents';
import { topiaries } from './topiaries';
import { tropicalPlants } from './tropicalPlants';
import { uprightTrees } from './uprightTrees';
import { weepingTrees } from './weepingTrees';

export const vegetationSections: ModelSection[] = [
  {
    id: 'trees',
    name: { en: 'Trees', es: 'Árboles' },
    families: [shadeTrees, giantTrees, uprightTrees, weepingTrees, ornamentalTrees, fruitTrees],
  },
  {
    id: 'conifers-and-palms',
    name: { en: 'Conifers and palms', es: 'Coníferas y palmeras' },
    families: [conifers, palms, tropicalPlants],
  },
  {
    id: 'shrubs-and-hedges',
    name: { en: 'Shrubs and hedges', es: 'Arbustos y setos' },
    families: [shrubs, hedges, topiaries],
  },
  {
    id: 'flowers-and-cacti',
    name: { en: 'Flowers and cacti', es: 'Flores y cactus' },
    families: [flowers, grasses, cacti, succulents],
  },
];
