import { BUILDING_SYSTEMS, type BuildingSystem, setBuildingSystem, type Wall } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, PictureChoice, Sheet, SwitchRow } from '@/components/ui';

import { useRunCommand } from '../useRunCommand';
import { BuildingSystemPicture } from './BuildingSystemPicture';

const COLUMN_COUNT = 3;

export function BuildingSystemRow({ wall }: { wall: Wall }): ReactNode {
  const { t } = useTranslation('editor');
  const runCommand = useRunCommand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isWholeFloor, setIsWholeFloor] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
    setIsWholeFloor(false);
  }

  function selectSystem(buildingSystem: BuildingSystem): void {
    const scope = isWholeFloor ? { floorId: wall.floorId } : { wallId: wall.id };
    runCommand((project) => setBuildingSystem(project, scope, buildingSystem));
    closeSheet();
  }

  return (
    <>
      <ListRow
        title={t('wall.buildingSystem')}
        value={t(`buildingSystems.${wall.buildingSystem}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('wall.buildingSystem')} onClose={closeSheet}>
          <SwitchRow
            title={t('applyToFloor.buildingSystem')}
            hasDivider={false}
            value={isWholeFloor}
            onChange={setIsWholeFloor}
          />
          <PictureChoice
            columnCount={COLUMN_COUNT}
            options={BUILDING_SYSTEMS.map((value) => ({
              value,
              label: t(`buildingSystems.${value}`),
              picture: <BuildingSystemPicture buildingSystem={value} />,
            }))}
            value={wall.buildingSystem}
            onChange={selectSystem}
          />
        </Sheet>
      )}
    </>
  );
}
