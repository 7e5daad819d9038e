import type { ModelSection } from '../modelSection';
import { archSections } from './arches';
import { balconySections } from './balconies';
import { castleSections } from './castles';
import { columnSections } from './columns';
import { domeSections } from './domes';
import { monumentSections } from './monuments';
import { roofSections } from './roofs';
import { stadiumSections } from './stadiums';
import { templeSections } from './temples';
import { towerSections } from './towers';

export const architectureSections: ModelSection[] = [
  ...columnSections,
  ...templeSections,
  ...archSections,
  ...domeSections,
  ...towerSections,
  ...castleSections,
  ...monumentSections,
  ...stadiumSections,
  ...roofSections,
  ...balconySections,
];
