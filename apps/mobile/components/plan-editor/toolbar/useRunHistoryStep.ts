import { type Bounds, doBoundsIntersect, getFloor } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import { describeProjectChange } from '@/lib/editor-tools/projectChange';
import { useProjectStoreApi } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';
import { showToast } from '@/lib/stores/toastStore';

import { useActiveFloor } from '../useActiveFloor';
import { useFloorName } from '../useElementNames';

/** Returns a function that runs undo or redo, displays the changed floor and names a change outside `visibleBounds`. */
export function useRunHistoryStep(
  visibleBounds: Bounds,
): (runStep: () => void, textKey: 'undone' | 'redone') => void {
  const { t } = useTranslation('editor');
  const projectStore = useProjectStoreApi();
  const activeFloorId = useActiveFloor().id;
  const activateFloor = useEditorStore((state) => state.activateFloor);
  const getFloorName = useFloorName();

  return (runStep, textKey) => {
    const previousProject = projectStore.getState().project;
    runStep();
    const { project } = projectStore.getState();
    if (project === previousProject) return;
    const { subjects, floorId, elementBounds } = describeProjectChange(
      previousProject,
      project,
      activeFloorId,
    );
    const message = t(`history.${textKey}`, {
      subjects: subjects.map((subject) => t(`history.subjects.${subject}`)).join(', '),
    });
    if (floorId !== activeFloorId) {
      activateFloor(floorId);
      const floorName = getFloorName(getFloor(project, floorId));
      showToast({ tone: 'info', message: t('history.onFloor', { floorName, message }) });
    } else if (!elementBounds.some((bounds) => doBoundsIntersect(bounds, visibleBounds))) {
      showToast({ tone: 'info', message });
    }
  };
}
