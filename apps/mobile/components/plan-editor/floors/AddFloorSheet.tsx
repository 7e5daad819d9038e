import { addFloor, canAddAttic, type FloorInput, getSortedFloors, isAttic } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet, SwitchRow } from '@/components/ui';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useFloorName } from '../useElementNames';
import { useRunCommand } from '../useRunCommand';
import { AddAtticSheet } from './AddAtticSheet';

export function AddFloorSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['editor', 'levels']);
  const currentProject = useProject();
  const floors = getSortedFloors(currentProject);
  const topFloor = floors[floors.length - 1];
  const getFloorName = useFloorName();
  const runCommand = useRunCommand();
  const activateFloor = useEditorStore((state) => state.activateFloor);
  const [copiesOuterWalls, setCopiesOuterWalls] = useState(true);
  const [isAddingAttic, setIsAddingAttic] = useState(false);

  function addFloorAt(position: FloorInput['position']): void {
    const result = runCommand((project) => addFloor(project, { position, copiesOuterWalls }));
    if (result.ok && result.createdId) activateFloor(result.createdId);
    onClose();
  }

  if (isAddingAttic) return <AddAtticSheet onClose={onClose} />;

  const name = getFloorName(topFloor);
  const offersAttic = canAddAttic(currentProject);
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
        subtitle={t(isAttic(topFloor) ? 'levels:attic.becomesStorey' : 'floors.aboveDescription', { name })}
        onPress={() => addFloorAt('above')}
      />
      {!isAttic(topFloor) && (
        <ListRow
          icon="home-outline"
          color={offersAttic ? 'text' : 'textSecondary'}
          title={t('levels:attic.title')}
          subtitle={t(offersAttic ? 'levels:attic.description' : 'levels:attic.needsRooms', { name })}
          onPress={offersAttic ? () => setIsAddingAttic(true) : undefined}
        />
      )}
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
