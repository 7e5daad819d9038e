import { findCatalogItem } from '@atrio/catalog';
import { type PlacedObject, setPicturePhoto, updateObject } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/catalog/ItemThumbnail';
import { getMaterialChoice } from '@/lib/catalog/objectMaterials';

import { OptionalMaterialPicker } from '../materials/OptionalMaterialPicker';
import { PhotoPicker } from '../materials/PhotoPicker';
import { useRunCommand } from '../useRunCommand';

/** Renders nothing for an item whose material is fixed. */
export function ObjectMaterialPicker({ object }: { object: PlacedObject }): ReactNode {
  const { t } = useTranslation(['objects', 'finishes']);
  const runCommand = useRunCommand();
  const item = findCatalogItem(object.catalogId);
  const materialChoice = item && getMaterialChoice(item);
  if (item?.traits.primarySurface === 'photo') {
    return (
      <PhotoPicker
        label={t('finishes:photo.title')}
        materialId={object.materialId ?? null}
        onSelect={(materialId) => runCommand((project) => setPicturePhoto(project, object.id, materialId))}
      />
    );
  }
  if (!materialChoice) return null;

  return (
    <OptionalMaterialPicker
      label={t(`properties.materialParts.${materialChoice.part}`)}
      usage="object"
      featuredMaterials={materialChoice.featuredMaterials}
      defaultOption={{
        label: t('properties.originalMaterial'),
        picture: <ItemThumbnail catalogId={item.id} />,
      }}
      materialId={object.materialId}
      onSelect={(materialId) => runCommand((project) => updateObject(project, object.id, { materialId }))}
    />
  );
}
