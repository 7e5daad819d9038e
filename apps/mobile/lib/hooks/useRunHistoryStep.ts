import { type Bounds, doBoundsIntersect, getFloor } from '@atrio/engine';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProjectChange } from '../editor-tools/projectChange';
import { getFloorName } from '../i18n/elementNames';
import { getActiveFloor } from '../stores/activeFloor';
import { useEditorStore } from '../stores/editorStore';
import { showToast } from '../stores/toastStore';
import { useProjectStoreApi } from './useProject';

const TEXT_KEYS = { undo: 'history.undone', redo: 'history.redone' } as const;
const WHOLE_FLOOR: Bounds = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };

/** Returns a function that runs undo or redo, displays the changed floor and names a change outside `visibleBounds`. */
export function useRunHistoryStep(visibleBounds: Bounds = WHOLE_FLOOR): (step: 'undo' | 'redo') => void {
  const { t } = useTranslation('editor');
  const projectStore = useProjectStoreApi();

  return useCallback(
    (step) => {
      const { floorId: selectedFloorId, activateFloor } = useEditorStore.getState();
      const previousProject = projectStore.getState().project;
      const activeFloorId = getActiveFloor(previousProject, selectedFloorId).id;
      projectStore.getState()[step]();
      const { project } = projectStore.getState();
      if (project === previousProject) return;
      const { subjects, floorId, elementBounds } = describeProjectChange(
        previousProject,
        project,
        activeFloorId,
      );
      const message = t(TEXT_KEYS[step], {
        subjects: subjects.map((subject) => t(`history.subjects.${subject}`)).join(', '),
      });
      if (floorId !== activeFloorId) {
        activateFloor(floorId);
        const floorName = getFloorName(t, getFloor(project, floorId));
        showToast({ tone: 'info', message: t('history.onFloor', { floorName, message }) });
      } else if (!elementBounds.some((bounds) => doBoundsIntersect(bounds, visibleBounds))) {
        showToast({ tone: 'info', message });
      }
    },
    [projectStore, t, visibleBounds],
  );
}
