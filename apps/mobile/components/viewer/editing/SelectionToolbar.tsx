import { findCatalogItem } from '@atrio/catalog';
import {
  type ElementRef,
  findEntity,
  getMountingType,
  mirrorObject,
  normalizeDegrees,
  type PlacedObject,
  updateObject,
} from '@atrio/engine';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CLOCKWISE_QUARTER_TURN } from '@/components/plan-editor/properties/RotationRow';
import { useElementActions } from '@/components/plan-editor/properties/useElementActions';
import { useRunCommand } from '@/components/plan-editor/useRunCommand';
import { ToolButton } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { hasReplaceableSurface } from '@/lib/catalog/objectMaterials';
import { useBackHandler, useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useFloatingStyles } from '../useFloatingStyles';
import { useViewerState } from '../viewerContext';
import { ObjectSummary } from './ObjectSummary';

type Tool = ComponentProps<typeof ToolButton>;

interface SelectionToolbarProps {
  element: ElementRef;
  isSingleRow: boolean;
}

/** Replaces the viewer's tool bar while an element is selected. */
export function SelectionToolbar({ element, isSingleRow }: SelectionToolbarProps): ReactNode {
  const floatingStyles = useFloatingStyles();
  const { t } = useTranslation(['sceneEditing', 'common']);
  const object = findEntity(useProject(), 'objects', element.id);
  const runCommand = useRunCommand();
  const { duplicateSelection, deleteSelection } = useElementActions(element);
  const openSheet = useViewerState((state) => state.openSheet);
  const setSelection = useEditorStore((state) => state.setSelection);
  const clearSelection = (): void => setSelection(null);
  const openProperties = (): void => openSheet({ type: 'properties' });
  useBackHandler(clearSelection);

  /** The wall that an object hangs on fixes its rotation. */
  function getTurningTool({ id, catalogId, rotation }: PlacedObject): Tool {
    if (getMountingType(catalogId) === 'wall') {
      const onPress = (): unknown => runCommand((project) => mirrorObject(project, id));
      return { icon: { material: 'flip-horizontal' }, label: t('tools.mirror'), onPress };
    }
    const changes = { rotation: normalizeDegrees(rotation + CLOCKWISE_QUARTER_TURN) };
    const onPress = (): unknown => runCommand((project) => updateObject(project, id, changes));
    return { icon: 'refresh-outline', label: t('tools.rotate'), onPress };
  }

  function getObjectTools(selectedObject: PlacedObject): Tool[] {
    const item = findCatalogItem(selectedObject.catalogId);
    return [
      { ...getTurningTool(selectedObject), isRepeatable: true },
      {
        icon: 'color-palette-outline',
        label: t('tools.material'),
        isDisabled: !item || !hasReplaceableSurface(item),
        onPress: () => openSheet({ type: 'objectMaterial' }),
      },
      {
        icon: 'swap-horizontal',
        label: t('tools.replace'),
        onPress: () => openSheet({ type: 'replacement' }),
      },
    ];
  }

  const commonTools: Tool[] = [
    { icon: 'copy-outline', label: t('common:actions.duplicate'), onPress: duplicateSelection },
    { icon: 'trash-outline', label: t('common:actions.delete'), onPress: deleteSelection },
  ];
  const tools: Tool[] = object
    ? [...getObjectTools(object), ...commonTools]
    : [
        { icon: 'options-outline', label: t('tools.edit'), onPress: openProperties },
        ...commonTools,
        { icon: 'checkmark', label: t('common:actions.done'), onPress: clearSelection },
      ];

  return (
    <View style={[floatingStyles.surface, styles.bar, isSingleRow ? styles.singleRow : styles.twoRows]}>
      {object && (
        <ObjectSummary
          object={object}
          isInline={isSingleRow}
          onPress={openProperties}
          onDone={clearSelection}
        />
      )}
      <View role="toolbar" style={styles.tools}>
        {tools.map((tool) => (
          <ToolButton key={tool.label} {...tool} style={[styles.tool, isSingleRow && styles.inlineTool]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.sheet },
  twoRows: { width: '100%', maxWidth: sizes.floatingBar, alignSelf: 'center' },
  singleRow: { flexShrink: 1, flexDirection: 'row-reverse' },
  tools: { flexDirection: 'row', gap: spacing.xs / 2, padding: spacing.xs },
  tool: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 0 },
  inlineTool: { paddingHorizontal: spacing.xs },
});
