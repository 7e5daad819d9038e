import { findCatalogItem } from '@atrio/catalog';
import { getObjectName, type PlacedObject } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/lib/hooks';

export function useObjectName(): (object: PlacedObject) => string {
  const { t } = useTranslation('objects');
  const language = useLanguage();
  return (object) =>
    findCatalogItem(object.catalogId) ? getObjectName(object, language) : t('properties.unknownTitle');
}
