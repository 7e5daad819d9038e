import { architectureSections } from './architecture';
import { indoorSections } from './indoor';
import type { ModelSection } from './modelSection';
import { outdoorSections } from './outdoor';

export const modelSections: ModelSection[] = [...indoorSections, ...outdoorSections, ...architectureSections];
