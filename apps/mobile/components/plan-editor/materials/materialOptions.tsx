import type { Language, Material } from '@atrio/catalog';

import type { PictureOption } from '@/components/ui';

import { MaterialSwatch } from './MaterialSwatch';

export function createMaterialOptions(materials: Material[], language: Language): PictureOption<string>[] {
  return materials.map(({ id, name }) => ({
    value: id,
    label: name[language],
    picture: <MaterialSwatch materialId={id} />,
  }));
}
