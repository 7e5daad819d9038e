import type { ModelSection } from '../../modelSection';
import { candles } from './candles';
import { ceilingFans } from './ceilingFans';
import { ceilingLights } from './ceilingLights';
import { chandeliers } from './chandeliers';
import { deskLamps } from './deskLamps';
import { floorLamps } from './floorLamps';
import { pendantLamps } from './pendantLamps';
import { spotlights } from './spotlights';
import { tableLamps } from './tableLamps';
import { torches } from './torches';
import { wallLamps } from './wallLamps';

export const lightingSections: ModelSection[] = [
  {
    id: 'ceiling-lamps',
    name: { en: 'Ceiling lamps', es: 'Lámparas de techo' },
    families: [pendantLamps, chandeliers, ceilingLights, spotlights, ceilingFans],
  },
  {
    id: 'standing-lamps',
    name: { en: 'Floor and table lamps', es: 'Lámparas de pie y de mesa' },
    families: [floorLamps, tableLamps, deskLamps],
  },
  {
    id: 'wall-lamps',
    name: { en: 'Wall lamps and candles', es: 'Apliques y velas' },
    families: [wallLamps, torches, candles],
  },
];
