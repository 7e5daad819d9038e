import type { ModelSection } from '../../modelSection';
import { civicTowers } from './civicTowers';
import { minarets } from './minarets';
import { spires } from './spires';
import { utilityTowers } from './utilityTowers';

export const towerSections: ModelSection[] = [
  {
    id: 'towers',
    name: { en: 'Towers and spires', es: 'Torres y agujas' },
    families: [civicTowers, utilityTowers, minarets, spires],
  },
];
