import { deleteElements, mirrorElements, rotateElements } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton, type MenuAction, ToolButton } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { getExistingElements } from '@/lib/editor-tools/select/elementGroups';
import type { MultiSelectOptions } from '@/lib/editor-tools/select/multiSelectTool';
import { useProject } from '@/lib/hooks';
import { useClipboardStore } from '@/lib/stores/clipboardStore';
import { showToast } from '@/lib/stores/toastStore';
import { createThemedStyles } from '@/lib/theme';

import type { ToolOptionsProps } from '../editorProps';
import { useRunCommand } from '../useRunCommand';
import { useRunUndoableCommand } from '../useRunUndoableCommand';
import { usePasteAction } from './usePasteAction';

/** The count of the selected elements and their actions. Paste replaces Copy while nothing is selected. */
export function SelectionBar({
  floorId,
  options,
  onOptionsChange,
}: ToolOptionsProps<MultiSelectOptions>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['editor', 'common']);
  const currentProject = useProject();
  const runCommand = useRunCommand();
  const runUndoableCommand = useRunUndoableCommand();
  const pasteAction = usePasteAction(floorId);
  const elements = getExistingElements(currentProject, options.elements);
  const count = elements.length;

  function copySelection(): void {
    useClipboardStore.setState({ clipboard: { project: currentProject, floorId, elements } });
    showToast({ message: t('selection.copied') });
  }

  const actions: MenuAction[] = [
    {
      icon: { material: 'rotate-left' },
      label: t('selection.rotate'),
      onPress: () => runCommand((project) => rotateElements(project, elements, 90)),
    },
    {
      icon: { material: 'flip-horizontal' },
      label: t('selection.mirror'),
      onPress: () => runCommand((project) => mirrorElements(project, elements)),
    },
    count === 0 && pasteAction
      ? pasteAction
      : { icon: 'copy-outline', label: t('selection.copy'), onPress: copySelection },
    {
      icon: 'trash-outline',
      label: t('common:actions.delete'),
      onPress: () =>
        runUndoableCommand((project) => deleteElements(project, elements), t('selection.deleted', { count })),
    },
  ];

  return (
    <View style={styles.bar}>
      <View accessible role="status" aria-label={t('selection.count', { count })} style={styles.count}>
        <AppText variant="rowTitle" color="accent">
          {count}
        </AppText>
      </View>
      {actions.map((action) => (
        <ToolButton
          key={action.label}
          {...action}
          isDisabled={count === 0 && action !== pasteAction}
          style={styles.action}
        />
      ))}
      <IconButton
        icon="ellipsis-horizontal"
        color="primary"
        label={t('common:actions.more')}
        onPress={() => onOptionsChange({ ...options, isSheetOpen: true })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center' },
  count: {
    minWidth: spacing.xxxl,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accentBackground,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
}));
