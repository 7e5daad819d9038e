import type { ModelSection } from '../../modelSection';
import { balconies } from './balconies';
import { railingPanels } from './railingPanels';

export const balconySections: ModelSection[] = [
  {
    id: 'balconies',
    name: { en: 'Balconies and railings', es: 'Balcones y barandillas' },
    families: [balconies, railingPanels],
  },
];
