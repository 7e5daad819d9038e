import type { Template } from '../kit';
import { athleticsStadium } from './athleticsStadium';
import { footballStadium } from './footballStadium';
import { tennisStadium } from './tennisStadium';

/** In gallery order. */
export const STADIUM_TEMPLATES: Template[] = [footballStadium, athleticsStadium, tennisStadium];
