import type { ModelSection } from '../../modelSection';
import { chimneys } from './chimneys';
import { dormers } from './dormers';
import { pagodaRoofs } from './pagodaRoofs';
import { specialRoofs } from './specialRoofs';

export const roofSections: ModelSection[] = [
  {
    id: 'roofs',
    name: { en: 'Roofs, dormers and chimneys', es: 'Cubiertas, buhardillas y chimeneas' },
    families: [specialRoofs, pagodaRoofs, dormers, chimneys],
  },
];
