import type { ModelSection } from '../../modelSection';
import { curvedStands } from './curvedStands';
import { dugouts } from './dugouts';
import { floodlights } from './floodlights';
import { scoreboards } from './scoreboards';
import { stadiumCanopies } from './stadiumCanopies';
import { straightStands } from './straightStands';

export const stadiumSections: ModelSection[] = [
  {
    id: 'stadiums',
    name: { en: 'Stands and stadiums', es: 'Gradas y estadios' },
    families: [straightStands, curvedStands, stadiumCanopies, floodlights, scoreboards, dugouts],
  },
];
