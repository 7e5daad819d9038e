import { CATALOG_CATEGORY_NAMES, findCatalogItem } from '@atrio/catalog';
import { type CommandResult, findEntity, type ObjectChanges, updateObject } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/ui';
import { useApplyCommand, useLanguage, useProject } from '@/lib/hooks';

import type { ElementPropertiesProps } from '../editorProps';
import { ElementSheet } from '../properties/ElementSheet';
import { PoseFields } from '../properties/PoseFields';
import { propertyStyles } from '../properties/propertyStyles';
import { PoseRotationRow } from '../properties/RotationRow';
import { ObjectElevationField } from './ObjectElevationField';
import { ObjectMaterialPicker } from './ObjectMaterialPicker';
import { ObjectSizeFields } from './ObjectSizeFields';
import { ReplaceObjectButton } from './ReplaceObjectButton';

export function ObjectProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('objects');
  const language = useLanguage();
  const applyCommand = useApplyCommand();
  const object = findEntity(useProject(), 'objects', elementId);
  if (!object) return null;

  const item = findCatalogItem(object.catalogId);
  const applyChanges = (changes: ObjectChanges): CommandResult =>
    applyCommand((project) => updateObject(project, elementId, changes));

  const moreFields = (
    <>
      <PoseFields pose={object} onMove={applyChanges} onRotate={(rotation) => applyChanges({ rotation })} />
      <ObjectElevationField object={object} />
    </>
  );

  return (
    <ElementSheet
      element={{ kind: 'object', id: elementId }}
      title={item?.name[language] ?? t('properties.unknownTitle')}
      subtitle={item ? CATALOG_CATEGORY_NAMES[item.category][language] : object.catalogId}
      headerAction={<ReplaceObjectButton object={object} />}
      moreFields={moreFields}
    >
      {!item && <NoticeBanner message={t('properties.unknownMessage')} style={propertyStyles.block} />}
      <ObjectSizeFields object={object} />
      <ObjectMaterialPicker object={object} />
      <PoseRotationRow rotation={object.rotation} onRotate={(rotation) => applyChanges({ rotation })} />
    </ElementSheet>
  );
}
