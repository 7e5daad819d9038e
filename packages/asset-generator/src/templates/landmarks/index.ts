import type { Template } from '../kit';
import { chichenItza } from './chichenItza';
import { colosseum } from './colosseum';
import { pagoda } from './pagoda';
import { pantheon } from './pantheon';
import { parthenon } from './parthenon';
import { tajMahal } from './tajMahal';

/** In gallery order. */
export const LANDMARK_TEMPLATES: Template[] = [tajMahal, parthenon, colosseum, pagoda, pantheon, chichenItza];
