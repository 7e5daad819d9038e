import type { ModelSection } from '../../modelSection';
import { aboveGroundPools } from './aboveGroundPools';
import { competitionPools } from './competitionPools';
import { hotTubs } from './hotTubs';
import { inGroundPools } from './inGroundPools';
import { ponds } from './ponds';
import { poolAccessories } from './poolAccessories';

export const poolSections: ModelSection[] = [
  {
    id: 'swimming-pools',
    name: { en: 'Swimming pools', es: 'Piscinas' },
    families: [inGroundPools, competitionPools, aboveGroundPools, hotTubs],
  },
  {
    id: 'ponds-and-poolside',
    name: { en: 'Ponds and poolside', es: 'Estanques y accesorios' },
    families: [ponds, poolAccessories],
  },
];
