import type { ModelSection } from '../modelSection';
import { bathroomSections } from './bathroom';
import { bedroomSections } from './bedroom';
import { diningSections } from './dining';
import { kitchenSections } from './kitchen';
import { lightingSections } from './lighting';
import { livingSections } from './living';

export const indoorSections: ModelSection[] = [
  ...livingSections,
  ...diningSections,
  ...bedroomSections,
  ...kitchenSections,
  ...bathroomSections,
  ...lightingSections,
];
