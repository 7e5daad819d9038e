import type { ModelSection } from '../../modelSection';
import { driveways } from './driveways';
import { footbridges } from './footbridges';
import { gardenSteps } from './gardenSteps';
import { paths } from './paths';
import { patios } from './patios';
import { timberDecks } from './timberDecks';

export const deckSections: ModelSection[] = [
  {
    id: 'decks-and-patios',
    name: { en: 'Decks and patios', es: 'Tarimas y patios' },
    families: [timberDecks, patios, gardenSteps],
  },
  {
    id: 'paths-and-bridges',
    name: { en: 'Paths and bridges', es: 'Caminos y puentes' },
    families: [paths, driveways, footbridges],
  },
];
