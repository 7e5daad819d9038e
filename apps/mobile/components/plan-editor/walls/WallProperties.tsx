import {
  type CommandResult,
  type ElementRef,
  findWallCurve,
  findWallGeometry,
  getBendBase,
  getWallFaces,
  getWallStretch,
  isWholeWall,
  separateStretch,
  setWallLength,
  setWallMaterial,
  setWallRadius,
  splitWall,
  updateWall,
  type WallProperties as WallFields,
  type WallSide,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, ListRow, SectionHeading } from '@/components/ui';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';
import { useEditorStore } from '@/lib/stores/editorStore';

import { ExistingSwitch } from '../designs/ExistingSwitch';
import { RedoSwitch } from '../designs/RedoSwitch';
import type { ElementPropertiesProps } from '../editorProps';
import { WallFaceRow } from '../finishes/WallFaceRow';
import { ApplyToAllRow } from '../materials/ApplyToAllRow';
import { MaterialPicker } from '../materials/MaterialPicker';
import { ElementSheet } from '../properties/ElementSheet';
import { useApplyLengthCommand } from '../useApplyLengthCommand';
import { useRunCommand } from '../useRunCommand';
import { useRunUndoableCommand } from '../useRunUndoableCommand';
import { BuildingSystemRow } from './BuildingSystemRow';
import { StretchActions } from './StretchActions';
import { WallPositionFields } from './WallPositionFields';
import { useWallSheetTexts } from './useWallSheetTexts';

export function WallProperties({ elementId: wallId, floorId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation(['editor', 'wallShapes']);
  const currentProject = useProject();
  const getSheetTexts = useWallSheetTexts();
  const applyCommand = useApplyCommand();
  const applyLengthCommand = useApplyLengthCommand();
  const runCommand = useRunCommand();
  const runUndoableCommand = useRunUndoableCommand();
  const stretchIndex = useEditorStore((state) => state.selection?.stretchIndex);

  const curve = findWallCurve(currentProject, wallId);
  // The middle chord names the sides of a curve, because the first one can be hidden in a corner.
  const geometry = findWallGeometry(
    currentProject,
    curve?.chords[Math.floor(curve.chords.length / 2)].id ?? wallId,
  );
  if (!geometry) return null;
  const { wall, length, exteriorSide } = geometry;
  const element: ElementRef = { kind: 'wall', id: wallId, stretchIndex };
  const stretch = getWallStretch(currentProject, wall, stretchIndex);
  const isStretch = !isWholeWall(wall, stretch);
  const sides: WallSide[] = exteriorSide === 'right' ? ['right', 'left'] : ['left', 'right'];
  const faces = sides.flatMap((side) => getWallFaces(currentProject, wallId, side));
  const hasOtherMaterials = currentProject.walls.some(
    (other) => other.floorId === floorId && other.materialId !== wall.materialId,
  );

  function changeWall(changes: Partial<WallFields>): CommandResult {
    return applyCommand((project) => updateWall(project, wallId, changes));
  }

  function splitInTwo(): void {
    runUndoableCommand((project) => splitWall(project, wallId), t('wall.splitDone'));
  }

  function separateSelection(): void {
    runUndoableCommand((project) => separateStretch(project, element), t('wallShapes:stretch.separated'));
  }

  const moreFields = (
    <>
      <BuildingSystemRow wall={wall} />
      <ExistingSwitch element={{ kind: 'wall', id: wallId }} />
      {!curve && (
        <ListRow
          icon="cut-outline"
          color="accent"
          title={t('wall.split')}
          trailing={null}
          onPress={splitInTwo}
        />
      )}
      <WallPositionFields wall={getBendBase(currentProject, wall)} />
    </>
  );

  return (
    <ElementSheet element={element} {...getSheetTexts(wall, stretch)} moreFields={moreFields}>
      <StretchActions element={element} geometry={geometry} />
      {isStretch && <SectionHeading title={t('wallShapes:stretch.wholeWall')} />}
      <FieldRow>
        {curve ? (
          <LengthField
            label={t('wallShapes:curve.radius')}
            value={curve.arc.radius}
            range={LENGTH_RANGES.distance}
            onCommit={(radius) => applyCommand((project) => setWallRadius(project, element, radius))}
          />
        ) : (
          <LengthField
            label={t('fields.length')}
            value={length}
            range={LENGTH_RANGES.wallLength}
            onCommit={(typedLength) => applyCommand((project) => setWallLength(project, wallId, typedLength))}
          />
        )}
        <LengthField
          label={t('fields.thickness')}
          imperialUnit="inches"
          value={wall.thickness}
          range={LENGTH_RANGES.wallThickness}
          onCommit={(thickness) =>
            applyLengthCommand((project) => updateWall(project, wallId, { thickness }))
          }
        />
        <LengthField
          label={t('fields.height')}
          value={wall.height}
          range={LENGTH_RANGES.wallHeight}
          onCommit={(height) => changeWall({ height })}
        />
      </FieldRow>
      <MaterialPicker
        label={t('wall.material')}
        usage="wall"
        materialId={wall.materialId}
        onSelect={(materialId) => runCommand((project) => setWallMaterial(project, { wallId }, materialId))}
      />
      {hasOtherMaterials && (
        <ApplyToAllRow
          title={t('applyToFloor.wallMaterial')}
          subtitle={t('applyToFloor.keptFinishes')}
          command={(project) => setWallMaterial(project, { floorId }, wall.materialId)}
        />
      )}
      <SectionHeading title={t('wall.sideFinishes')} />
      {faces.map((face) => (
        <WallFaceRow key={`${face.side} ${face.roomId}`} face={face} />
      ))}
      {faces.some(({ roomId }) => roomId === null) && (
        <RedoSwitch
          surface="facade"
          value={wall.isFacadeRedone ?? false}
          onChange={(isFacadeRedone) => changeWall({ isFacadeRedone })}
        />
      )}
      {isStretch && (
        <ListRow
          icon="cut-outline"
          color="accent"
          title={t('wallShapes:stretch.separate')}
          subtitle={t('wallShapes:stretch.separateDescription')}
          trailing={null}
          onPress={separateSelection}
        />
      )}
    </ElementSheet>
  );
}
