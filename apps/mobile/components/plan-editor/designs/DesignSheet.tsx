import { type DesignKey, getActiveDesignKey, getDesigns } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Sheet, SwitchRow } from '@/components/ui';
import { getDesignKeys } from '@/lib/designs/designComparison';
import { useProject, useProjectStore } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { DesignActions } from './DesignActions';
import { DesignMenu } from './DesignMenu';
import { DesignNameDialog } from './DesignNameDialog';
import { DesignRow } from './DesignRow';

interface DesignSheetProps {
  onOpenWork: () => void;
  onCompare: () => void;
  onClose: () => void;
}

export function DesignSheet({ onOpenWork, onCompare, onClose }: DesignSheetProps): ReactNode {
  const { t } = useTranslation('designs');
  const project = useProject();
  const showDesign = useProjectStore((state) => state.showDesign);
  const showsChanges = useEditorStore((state) => state.showsChanges);
  const setShowsChanges = useEditorStore((state) => state.setShowsChanges);
  const [menuKey, setMenuKey] = useState<DesignKey | null>(null);
  const [renamedNumber, setRenamedNumber] = useState<number | null>(null);
  const activeKey = getActiveDesignKey(project);

  function selectDesign(key: DesignKey): void {
    onClose();
    showDesign(key);
  }

  return (
    <>
      <Sheet title={t('title')} onClose={onClose}>
        <View role="radiogroup" aria-label={t('title')}>
          {getDesignKeys(project).map((key) => (
            <DesignRow
              key={key}
              designKey={key}
              isSelected={key === activeKey}
              onSelect={() => selectDesign(key)}
              onOpenMenu={() => setMenuKey(key)}
            />
          ))}
        </View>
        {project.existingState && activeKey !== 'existing' && (
          <>
            <SwitchRow
              icon="eye-outline"
              title={t('showChanges')}
              subtitle={t('legend')}
              value={showsChanges}
              onChange={setShowsChanges}
            />
            <ListRow icon="list-outline" title={t('work.open')} onPress={onOpenWork} />
          </>
        )}
        {getDesigns(project).length > 1 && (
          <ListRow icon="git-compare-outline" title={t('compare.open')} onPress={onCompare} />
        )}
        <DesignActions onDone={onClose} />
      </Sheet>
      {menuKey !== null && (
        <DesignMenu designKey={menuKey} onRename={setRenamedNumber} onClose={() => setMenuKey(null)} />
      )}
      {renamedNumber !== null && (
        <DesignNameDialog designNumber={renamedNumber} onClose={() => setRenamedNumber(null)} />
      )}
    </>
  );
}
