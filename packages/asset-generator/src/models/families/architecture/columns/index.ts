import type { ModelSection } from '../../modelSection';
import { classicalColumns } from './classicalColumns';
import { colonnades } from './colonnades';
import { obelisks } from './obelisks';
import { pillars } from './pillars';

export const columnSections: ModelSection[] = [
  {
    id: 'columns',
    name: { en: 'Columns and pillars', es: 'Columnas y pilares' },
    families: [classicalColumns, pillars, colonnades, obelisks],
  },
];
