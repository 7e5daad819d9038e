import type { ModelSection } from '../../modelSection';
import { arcades } from './arcades';
import { arches } from './arches';
import { buttresses } from './buttresses';
import { gateways } from './gateways';
import { iwans } from './iwans';

export const archSections: ModelSection[] = [
  {
    id: 'arches',
    name: { en: 'Arches and arcades', es: 'Arcos y arcadas' },
    families: [arches, arcades, gateways, iwans, buttresses],
  },
];
