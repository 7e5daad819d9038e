import type { ModelSection } from '../../modelSection';
import { entablatures } from './entablatures';
import { pediments } from './pediments';
import { steppedBases } from './steppedBases';

export const templeSections: ModelSection[] = [
  {
    id: 'temple-parts',
    name: { en: 'Temple parts', es: 'Elementos de templo' },
    families: [entablatures, pediments, steppedBases],
  },
];
