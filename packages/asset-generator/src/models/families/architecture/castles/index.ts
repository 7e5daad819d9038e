import type { ModelSection } from '../../modelSection';
import { battlements } from './battlements';
import { castleEntrances } from './castleEntrances';
import { castleTowers } from './castleTowers';
import { gatehouses } from './gatehouses';
import { turrets } from './turrets';

export const castleSections: ModelSection[] = [
  {
    id: 'castles',
    name: { en: 'Castles', es: 'Castillos' },
    families: [castleTowers, turrets, battlements, gatehouses, castleEntrances],
  },
];
