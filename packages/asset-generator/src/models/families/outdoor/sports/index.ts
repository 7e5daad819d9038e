import type { ModelSection } from '../../modelSection';
import { basketballHoops } from './basketballHoops';
import { cardioMachines } from './cardioMachines';
import { climbingFrames } from './climbingFrames';
import { goals } from './goals';
import { pitches } from './pitches';
import { puttingGreens } from './puttingGreens';
import { racketCourts } from './racketCourts';
import { rideOnToys } from './rideOnToys';
import { runningTracks } from './runningTracks';
import { sandboxes } from './sandboxes';
import { skateRamps } from './skateRamps';
import { slides } from './slides';
import { swings } from './swings';
import { teamCourts } from './teamCourts';
import { trampolines } from './trampolines';
import { weightEquipment } from './weightEquipment';

export const sportSections: ModelSection[] = [
  {
    id: 'pitches-and-courts',
    name: { en: 'Pitches and courts', es: 'Campos y pistas' },
    families: [pitches, racketCourts, teamCourts, runningTracks, puttingGreens],
  },
  {
    id: 'sports-equipment',
    name: { en: 'Sports equipment', es: 'Equipamiento deportivo' },
    families: [goals, basketballHoops, skateRamps],
  },
  { id: 'gym', name: { en: 'Gym', es: 'Gimnasio' }, families: [cardioMachines, weightEquipment] },
  {
    id: 'playground',
    name: { en: 'Playground', es: 'Parque infantil' },
    families: [swings, slides, rideOnToys, climbingFrames, sandboxes, trampolines],
  },
];
