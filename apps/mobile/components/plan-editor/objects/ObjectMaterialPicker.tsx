import { findCatalogItem } from '@atrio/catalog';
import { type PlacedObject, updateObject } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/catalog/ItemThumbnail';
import { getMaterialChoice } from '@/lib/catalog/objectMaterials';
import { useApplyCommand } from '@/lib/hooks';

import { MaterialPicker } from '../materials/MaterialPicker';

/** The picker's value for the model's own colors. No material has an empty id. */
const ORIGINAL_MATERIAL = '';

/** Renders nothing for an item whose material is fixed. */
export function ObjectMaterialPicker({ object }: { object: PlacedObject }): ReactNode {
  const { t } = useTranslation('objects');
  const applyCommand = useApplyCommand();
  const item = findCatalogItem(object.catalogId);
  const materialChoice = item && getMaterialChoice(item);
  if (!materialChoice) return null;

  function selectMaterial(value: string): void {
    const materialId = value === ORIGINAL_MATERIAL ? undefined : value;
    applyCommand((project) => updateObject(project, object.id, { materialId }));
  }

  return (
    <MaterialPicker
      label={t(`properties.materialParts.${materialChoice.part}`)}
      usage="object"
      featuredMaterials={materialChoice.featuredMaterials}
      materialId={object.materialId ?? ORIGINAL_MATERIAL}
      leadingOptions={[
        {
          value: ORIGINAL_MATERIAL,
          label: t('properties.originalMaterial'),
          picture: <ItemThumbnail catalogId={item.id} />,
        },
      ]}
      onSelect={selectMaterial}
    />
  );
}
