import { CATALOG_CATEGORY_NAMES, findCatalogItem } from '@atrio/catalog';
import { type CommandResult, findEntity, type ObjectChanges, updateObject } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/catalog/ItemThumbnail';
import { NoticeBanner } from '@/components/ui';
import { getMaterialChoice } from '@/lib/catalog/objectMaterials';
import { useApplyCommand, useLanguage, useProject } from '@/lib/hooks';

import type { ElementPropertiesProps } from '../editorProps';
import { MaterialPicker } from '../materials/MaterialPicker';
import { ElementSheet } from '../properties/ElementSheet';
import { PoseFields } from '../properties/PoseFields';
import { propertyStyles } from '../properties/propertyStyles';
import { PoseRotationRow } from '../properties/RotationRow';
import { ObjectElevationField } from './ObjectElevationField';
import { ObjectSizeFields } from './ObjectSizeFields';
import { ReplaceObjectButton } from './ReplaceObjectButton';

/** The picker's value for the model's own colors. No material has an empty id. */
const ORIGINAL_MATERIAL = '';

export function ObjectProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('objects');
  const language = useLanguage();
  const applyCommand = useApplyCommand();
  const object = findEntity(useProject(), 'objects', elementId);
  if (!object) return null;

  const item = findCatalogItem(object.catalogId);
  const materialChoice = item && getMaterialChoice(item);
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
      {materialChoice && (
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
          onSelect={(materialId) =>
            applyChanges({ materialId: materialId === ORIGINAL_MATERIAL ? undefined : materialId })
          }
        />
      )}
      <PoseRotationRow rotation={object.rotation} onRotate={(rotation) => applyChanges({ rotation })} />
    </ElementSheet>
  );
}
