import { addFloor, type FloorInput, getSortedFloors } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet, SwitchRow } from '@/components/ui';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useFloorName } from '../useElementNames';
import { useRunCommand } from '../useRunCommand';

export function AddFloorSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('editor');
  const floors = getSortedFloors(useProject());
  const getFloorName = useFloorName();
  const runCommand = useRunCommand();
  const activateFloor = useEditorStore((state) => state.activateFloor);
  const [copiesOuterWalls, setCopiesOuterWalls] = useState(true);

  function addFloorAt(position: FloorInput['position']): void {
    const result = runCommand((project) => addFloor(project, { position, copiesOuterWalls }));
    if (result.ok && result.createdId) activateFloor(result.createdId);
    onClose();
  }

  return (
    <Sheet title={t('floors.addTitle')} onClose={onClose}>
      <SwitchRow
        title={t('floors.copyOuterWalls')}
        subtitle={t('floors.copyOuterWallsDescription')}
        value={copiesOuterWalls}
        onChange={setCopiesOuterWalls}
      />
      <ListRow
        icon="arrow-up-circle-outline"
        title={t('floors.above')}
        subtitle={t('floors.aboveDescription', { name: getFloorName(floors[floors.length - 1]) })}
        onPress={() => addFloorAt('above')}
      />
      <ListRow
        icon="arrow-down-circle-outline"
        title={t('floors.below')}
        subtitle={t('floors.belowDescription', { name: getFloorName(floors[0]) })}
        hasDivider={false}
        onPress={() => addFloorAt('basement')}
      />
    </Sheet>
  );
}
