import { findMaterial } from '@atrio/catalog';
import {
  EXPOSED_FINISH_ID,
  findEntity,
  getSpanAt,
  setFacadeFinish,
  setWallFinish,
  type WallGeometry,
  type WallSide,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SwitchRow } from '@/components/ui';
import { useLanguage, useProject } from '@/lib/hooks';

import { MaterialSheet } from '../materials/MaterialSheet';
import { MaterialSwatch } from '../materials/MaterialSwatch';
import { useWallSideNames } from '../useElementNames';
import { useRunCommand } from '../useRunCommand';

interface WallFinishRowProps {
  geometry: WallGeometry;
  side: WallSide;
}

/** The picker's value for a side without a finish of its own. */
const INHERITED_FINISH = 'inherited';

export function WallFinishRow({ geometry, side }: WallFinishRowProps): ReactNode {
  const { t } = useTranslation('editor');
  const project = useProject();
  const language = useLanguage();
  const runCommand = useRunCommand();
  const sideName = useWallSideNames()(geometry)[side];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isWholeFloor, setIsWholeFloor] = useState(false);

  const { wall } = geometry;
  const span = getSpanAt(geometry[side], geometry.length / 2);
  const room = span.roomId ? findEntity(project, 'rooms', span.roomId) : undefined;
  const finishId = wall[`${side}FinishId`] ?? (room ? INHERITED_FINISH : span.finishId) ?? EXPOSED_FINISH_ID;
  const leadingOptions = [
    {
      value: EXPOSED_FINISH_ID,
      label: t('wall.exposedFinish'),
      picture: <MaterialSwatch materialId={wall.materialId} />,
    },
  ];
  if (room)
    leadingOptions.unshift({
      value: INHERITED_FINISH,
      label: t('wall.roomFinish'),
      picture: <MaterialSwatch materialId={room.wallPaintId} />,
    });
  const finishName =
    leadingOptions.find(({ value }) => value === finishId)?.label ?? findMaterial(finishId)?.name[language];

  function closeSheet(): void {
    setIsSheetOpen(false);
    setIsWholeFloor(false);
  }

  function selectFinish(value: string): void {
    const selectedId = value === INHERITED_FINISH ? null : value;
    runCommand((currentProject) =>
      isWholeFloor
        ? setFacadeFinish(currentProject, wall.floorId, selectedId)
        : setWallFinish(currentProject, wall.id, side, selectedId),
    );
  }

  return (
    <>
      <ListRow
        title={sideName}
        value={finishName ?? t('materials.unknown', { id: finishId })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MaterialSheet
          title={t('wall.sideFinish', { sideName })}
          usage="wallFinish"
          materialId={finishId}
          leadingOptions={leadingOptions}
          onSelect={selectFinish}
          onClose={closeSheet}
        >
          {side === geometry.exteriorSide && (
            <SwitchRow
              title={t('applyToFloor.facadeFinish')}
              hasDivider={false}
              value={isWholeFloor}
              onChange={setIsWholeFloor}
            />
          )}
        </MaterialSheet>
      )}
    </>
  );
}
