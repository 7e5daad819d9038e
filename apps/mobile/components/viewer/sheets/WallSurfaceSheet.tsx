import { findEntity, findWallGeometry, getFaceSpans, getSpanAt, setWallMaterial } from '@atrio/engine';
import type { EditableSurface } from '@atrio/scene';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomWallFields } from '@/components/plan-editor/finishes/RoomWallFields';
import { ApplyToFacadesRows, WallFaceFields } from '@/components/plan-editor/finishes/WallFaceFields';
import { MaterialPicker } from '@/components/plan-editor/materials/MaterialPicker';
import { useWallFaceName } from '@/components/plan-editor/useElementNames';
import { useRunCommand } from '@/components/plan-editor/useRunCommand';
import { SegmentedControl } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import { SceneSheet } from './SceneSheet';

type WallTab = 'face' | 'room' | 'material';

interface WallSurfaceSheetProps {
  surface: Extract<EditableSurface, { kind: 'wall' }>;
  headerActions: ReactNode;
}

export function WallSurfaceSheet({ surface, headerActions }: WallSurfaceSheetProps): ReactNode {
  const { t } = useTranslation(['viewer', 'finishes']);
  const currentProject = useProject();
  const runCommand = useRunCommand();
  const getFaceName = useWallFaceName();
  const [chosenTab, setChosenTab] = useState<WallTab | null>(null);
  const geometry = findWallGeometry(currentProject, surface.id);
  if (!geometry) return null;

  const { wall } = geometry;
  const { roomId, finishId, isExterior } = getSpanAt(geometry[surface.side], surface.distance);
  const face = { wallId: wall.id, side: surface.side, roomId };
  const room = roomId === null ? undefined : findEntity(currentProject, 'rooms', roomId);
  const takesFinish = getFaceSpans(currentProject, face).length > 0 && !room?.isVoid;
  const finishTabs: WallTab[] = room ? ['face', 'room'] : ['face'];
  const tabs: WallTab[] = takesFinish ? [...finishTabs, 'material'] : ['material'];
  const tab = tabs.find((value) => value === chosenTab) ?? (isExterior ? 'material' : tabs[0]);

  return (
    <SceneSheet
      title={t('material.wall')}
      subtitle={takesFinish ? getFaceName(face) : undefined}
      headerActions={headerActions}
    >
      {takesFinish && (
        <SegmentedControl
          isCompact
          options={tabs.map((value) => ({
            value,
            label: t(value === 'face' && !room ? 'finishes:face.finish' : `finishes:tabs.${value}`),
          }))}
          value={tab}
          onChange={setChosenTab}
        />
      )}
      {tab === 'face' && <WallFaceFields face={face} distance={surface.distance} />}
      {tab === 'room' && room && <RoomWallFields room={room} />}
      {tab === 'material' && (
        <>
          <MaterialPicker
            label={t('material.material')}
            usage="wall"
            materialId={finishId === null ? wall.materialId : null}
            onSelect={(materialId) => runCommand((project) => setWallMaterial(project, face, materialId))}
          />
          {isExterior && finishId === null && <ApplyToFacadesRows face={face} floorId={wall.floorId} />}
        </>
      )}
    </SceneSheet>
  );
}
