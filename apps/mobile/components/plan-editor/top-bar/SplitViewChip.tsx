import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { useEditorStore } from '@/lib/stores/editorStore';

/** On a tablet, opens and closes the 3D pane beside the plan. */
export function SplitViewChip(): ReactNode {
  const { t } = useTranslation('editor');
  const isEnabled = useEditorStore((state) => state.isSplitViewEnabled);
  const toggleSplitView = useEditorStore((state) => state.toggleSplitView);
  if (useWindowLayout().windowClass !== 'tablet') return null;
  return (
    <Chip
      icon={{ material: 'view-split-vertical' }}
      label={t('splitView')}
      isSelected={isEnabled}
      onPress={toggleSplitView}
    />
  );
}
