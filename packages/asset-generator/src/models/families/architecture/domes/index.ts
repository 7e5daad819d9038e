import type { ModelSection } from '../../modelSection';
import { cupolas } from './cupolas';
import { domes } from './domes';
import { drums } from './drums';

export const domeSections: ModelSection[] = [
  { id: 'domes', name: { en: 'Domes', es: 'Cúpulas' }, families: [domes, cupolas, drums] },
];
