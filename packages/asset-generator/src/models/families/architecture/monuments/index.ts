import type { ModelSection } from '../../modelSection';
import { amphitheaters } from './amphitheaters';
import { pagodaParts } from './pagodaParts';
import { pyramids } from './pyramids';

export const monumentSections: ModelSection[] = [
  {
    id: 'monuments',
    name: { en: 'Monuments', es: 'Monumentos' },
    families: [pyramids, amphitheaters, pagodaParts],
  },
];
