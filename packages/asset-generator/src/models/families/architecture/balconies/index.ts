import type { ModelSection } from '../../modelSection';
import { balconies } from './balconies';
import { facadeBays } from './facadeBays';
import { railingPanels } from './railingPanels';

export const balconySections: ModelSection[] = [
  {
    id: 'balconies',
    name: { en: 'Balconies, railings and facades', es: 'Balcones, barandillas y fachadas' },
    families: [balconies, railingPanels, facadeBays],
  },
];
