import type { ModelSection } from '../../modelSection';
import { arbors } from './arbors';
import { carports } from './carports';
import { gazebos } from './gazebos';
import { parasols } from './parasols';
import { pergolas } from './pergolas';
import { sunshades } from './sunshades';

export const pergolaSections: ModelSection[] = [
  {
    id: 'pergolas-and-gazebos',
    name: { en: 'Pergolas and gazebos', es: 'Pérgolas y cenadores' },
    families: [pergolas, gazebos, arbors],
  },
  {
    id: 'shade-and-carports',
    name: { en: 'Shade and carports', es: 'Toldos y cocheras' },
    families: [sunshades, parasols, carports],
  },
];
