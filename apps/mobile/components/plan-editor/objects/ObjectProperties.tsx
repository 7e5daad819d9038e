import { CATALOG_CATEGORY_NAMES, findCatalogItem } from '@atrio/catalog';
import {
  type CommandResult,
  findEntity,
  isServicePoint,
  isWallFixture,
  MAX_NAME_LENGTH,
  mirrorObject,
  type ObjectChanges,
  updateObject,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DraftField, ListRow, NoticeBanner, SwitchRow } from '@/components/ui';
import { useApplyCommand, useLanguage, useProject } from '@/lib/hooks';

import type { ElementPropertiesProps } from '../editorProps';
import { ElementSheet } from '../properties/ElementSheet';
import { PoseFields } from '../properties/PoseFields';
import { propertyStyles } from '../properties/propertyStyles';
import { PoseRotationRow } from '../properties/RotationRow';
import { useRunCommand } from '../useRunCommand';
import { ObjectElevationField } from './ObjectElevationField';
import { ObjectMaterialPicker } from './ObjectMaterialPicker';
import { ObjectSizeFields } from './ObjectSizeFields';
import { ReplaceObjectButton } from './ReplaceObjectButton';
import { useObjectName } from './useObjectName';

export function ObjectProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation(['objects', 'designs']);
  const language = useLanguage();
  const getObjectName = useObjectName();
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();
  const object = findEntity(useProject(), 'objects', elementId);
  if (!object) return null;

  const item = findCatalogItem(object.catalogId);
  const applyChanges = (changes: ObjectChanges): CommandResult =>
    applyCommand((project) => updateObject(project, elementId, changes));

  // A socket or a switch has a standard size, and its height is what people change.
  const isService = isServicePoint(object);
  const subtitle = object.name ? item?.name : item && CATALOG_CATEGORY_NAMES[item.category];
  const moreFields = (
    <>
      <SwitchRow
        title={t('designs:owned')}
        subtitle={t('designs:ownedDescription')}
        value={object.isOwned ?? false}
        onChange={(isOwned) => applyChanges({ isOwned })}
      />
      <PoseFields pose={object} onMove={applyChanges} onRotate={(rotation) => applyChanges({ rotation })} />
      {isService ? <ObjectSizeFields object={object} /> : <ObjectElevationField object={object} />}
    </>
  );

  return (
    <ElementSheet
      element={{ kind: 'object', id: elementId }}
      title={getObjectName(object)}
      subtitle={subtitle?.[language] ?? object.catalogId}
      headerAction={<ReplaceObjectButton object={object} />}
      moreFields={moreFields}
    >
      {!item && <NoticeBanner message={t('properties.unknownMessage')} style={propertyStyles.block} />}
      {item?.traits.role === 'plainBox' && (
        <View style={propertyStyles.leadingBlock}>
          <DraftField
            label={t('properties.name')}
            value={object.name ?? ''}
            placeholder={t('properties.namePlaceholder')}
            maxLength={MAX_NAME_LENGTH}
            onCommit={(name) => applyChanges({ name: name.trim() || undefined })}
          />
        </View>
      )}
      {isService ? <ObjectElevationField object={object} /> : <ObjectSizeFields object={object} />}
      <ObjectMaterialPicker object={object} />
      {!isWallFixture(object) && (
        <PoseRotationRow
          rotation={object.rotation}
          onRotate={(rotation) => runCommand((current) => updateObject(current, elementId, { rotation }))}
        />
      )}
      <ListRow
        icon={{ material: 'flip-horizontal' }}
        color="accent"
        title={t('properties.mirror')}
        isRepeatable
        trailing={null}
        onPress={() => runCommand((current) => mirrorObject(current, elementId))}
      />
    </ElementSheet>
  );
}
