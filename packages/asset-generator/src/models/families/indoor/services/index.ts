import type { ModelSection } from '../../modelSection';
import { dataPoints, sockets, switches } from './electricalPoints';
import { waterPoints } from './waterPoints';

export const serviceSections: ModelSection[] = [
  {
    id: 'sockets-and-switches',
    name: { en: 'Sockets and switches', es: 'Enchufes e interruptores' },
    families: [sockets, switches],
  },
  {
    id: 'data-and-water',
    name: { en: 'Data and water points', es: 'Tomas de datos y de agua' },
    families: [dataPoints, waterPoints],
  },
];
