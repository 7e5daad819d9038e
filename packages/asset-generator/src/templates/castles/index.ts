import type { Template } from '../kit';
import { alcazar } from './alcazar';
import { fairyTaleCastle } from './fairyTaleCastle';
import { japaneseCastle } from './japaneseCastle';
import { moatedCastle } from './moatedCastle';

/** In gallery order. */
export const CASTLE_TEMPLATES: Template[] = [fairyTaleCastle, moatedCastle, japaneseCastle, alcazar];
