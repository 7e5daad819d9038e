import { findCatalogItem } from '@atrio/catalog';
import { type PlacedObject, replaceObject } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { CatalogSheet } from '@/components/catalog/CatalogSheet';
import { type CatalogFilter, DEFAULT_CATALOG_FILTER } from '@/lib/editor-tools/objects/objectTool';

import { useRunCommand } from '../useRunCommand';

interface ReplaceObjectSheetProps {
  object: PlacedObject;
  onClose: () => void;
}

/** The catalog at the category of `object`. It puts the chosen item in the position of `object`. */
export function ReplaceObjectSheet({ object, onClose }: ReplaceObjectSheetProps): ReactNode {
  const runCommand = useRunCommand();
  const [filter, setFilter] = useState<CatalogFilter>(
    findCatalogItem(object.catalogId)?.category ?? DEFAULT_CATALOG_FILTER,
  );

  function replaceWithItem(catalogId: string, name?: string): void {
    Keyboard.dismiss();
    onClose();
    runCommand((project) => replaceObject(project, object.id, catalogId, name));
  }

  return (
    <CatalogSheet filter={filter} onFilterChange={setFilter} onSelect={replaceWithItem} onClose={onClose} />
  );
}
