import { countOmittedElements, findElement, pasteElements } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ui';
import { getProjectElements } from '@/lib/editor-tools/select/elementGroups';
import { useProjectStoreApi } from '@/lib/hooks';
import { useClipboardStore } from '@/lib/stores/clipboardStore';
import { useEditorStore } from '@/lib/stores/editorStore';
import { showToast } from '@/lib/stores/toastStore';

import { useRunCommand } from '../useRunCommand';

/** Returns the action that pastes onto `floorId` and selects the copies, or null while nothing is copied. */
export function usePasteAction(floorId: string): MenuAction | null {
  const { t } = useTranslation('editor');
  const projectStore = useProjectStoreApi();
  const runCommand = useRunCommand();
  const selectElements = useEditorStore((state) => state.selectElements);
  const clipboard = useClipboardStore((state) => state.clipboard);
  if (!clipboard) return null;

  return {
    icon: 'clipboard-outline',
    label: t('selection.paste'),
    onPress: () => {
      const previousProject = projectStore.getState().project;
      const result = runCommand((project) => pasteElements(project, clipboard, floorId));
      if (!result.ok) return;
      selectElements(
        getProjectElements(result.project).filter((element) => !findElement(previousProject, element)),
      );
      const count = countOmittedElements(previousProject, clipboard, floorId);
      if (count > 0) showToast({ tone: 'info', message: t('selection.omitted', { count }) });
    },
  };
}
