import type { ModelSection } from '../modelSection';
import { applianceSections } from './appliances';
import { bathroomSections } from './bathroom';
import { bedroomSections } from './bedroom';
import { childrenSections } from './children';
import { decorSections } from './decor';
import { diningSections } from './dining';
import { kitchenSections } from './kitchen';
import { lightingSections } from './lighting';
import { livingSections } from './living';
import { officeSections } from './office';
import { serviceSections } from './services';

export const indoorSections: ModelSection[] = [
  ...livingSections,
  ...diningSections,
  ...bedroomSections,
  ...childrenSections,
  ...officeSections,
  ...kitchenSections,
  ...applianceSections,
  ...bathroomSections,
  ...lightingSections,
  ...serviceSections,
  ...decorSections,
];
