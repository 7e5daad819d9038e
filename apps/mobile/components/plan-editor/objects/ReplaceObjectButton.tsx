import { findCatalogItem } from '@atrio/catalog';
import { type PlacedObject, replaceObject } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CatalogSheet } from '@/components/catalog/CatalogSheet';
import { IconButton } from '@/components/ui';
import { type CatalogFilter, DEFAULT_CATALOG_FILTER } from '@/lib/editor-tools/objects/objectTool';

import { useRunCommand } from '../useRunCommand';

/** Opens the catalog at the category of `object`, and puts the chosen item in its position. */
export function ReplaceObjectButton({ object }: { object: PlacedObject }): ReactNode {
  const { t } = useTranslation('objects');
  const runCommand = useRunCommand();
  const [openFilter, setOpenFilter] = useState<CatalogFilter | null>(null);

  function replaceWithItem(catalogId: string): void {
    Keyboard.dismiss();
    setOpenFilter(null);
    runCommand((project) => replaceObject(project, object.id, catalogId));
  }

  return (
    <>
      <IconButton
        icon="swap-horizontal"
        label={t('properties.replace')}
        onPress={() => setOpenFilter(findCatalogItem(object.catalogId)?.category ?? DEFAULT_CATALOG_FILTER)}
      />
      {openFilter && (
        <CatalogSheet
          filter={openFilter}
          onFilterChange={setOpenFilter}
          onSelect={replaceWithItem}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}
