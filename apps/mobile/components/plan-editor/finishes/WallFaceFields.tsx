import {
  type Command,
  copyFaceToFacades,
  copyFaceToRoom,
  EXPOSED_FINISH_ID,
  type FaceFinishChanges,
  getFaceSpans,
  hangPhoto,
  setFaceFinish,
  type WallFaceRef,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProject } from '@/lib/hooks';

import { ApplyToAllRow } from '../materials/ApplyToAllRow';
import { MaterialPicker } from '../materials/MaterialPicker';
import { MaterialSwatch } from '../materials/MaterialSwatch';
import { PhotoPicker } from '../materials/PhotoPicker';
import { useRunCommand } from '../useRunCommand';
import { useRunUndoableCommand } from '../useRunUndoableCommand';
import { PatternRotationRow } from './PatternRotationRow';
import { WallBandFields } from './WallBandFields';

/** Copies what an outer `face` shows to the other facades. */
export function ApplyToFacadesRows({ face, floorId }: { face: WallFaceRef; floorId: string }): ReactNode {
  const { t } = useTranslation('finishes');
  const floorIds = useProject().floors.map(({ id }) => id);
  return (
    <>
      <ApplyToAllRow
        title={t('face.applyToFacades')}
        message={t('face.appliedToFacades')}
        command={(project) => copyFaceToFacades(project, face, floorIds)}
      />
      {floorIds.length > 1 && (
        <ApplyToAllRow
          title={t('face.applyToFloorFacades')}
          message={t('face.appliedToFacades')}
          command={(project) => copyFaceToFacades(project, face, [floorId])}
        />
      )}
    </>
  );
}

interface WallFaceFieldsProps {
  face: WallFaceRef;
  /** Where a photo is hung, from the wall's start. Default: the middle of the face. */
  distance?: number;
}

/** The finishes of one room's face of a wall, or of its outer face. */
export function WallFaceFields({ face, distance }: WallFaceFieldsProps): ReactNode {
  const { t } = useTranslation('finishes');
  const runCommand = useRunCommand();
  const runUndoableCommand = useRunUndoableCommand();
  const faceSpan = getFaceSpans(useProject(), face).at(0);
  if (!faceSpan) return null;

  const { wall } = faceSpan.geometry;
  const { start, end, finishId, wainscot, isRotated, isExterior } = faceSpan.span;
  const photoPosition =
    distance === undefined
      ? { ...face, wallId: wall.id, distance: (start + end) / 2 }
      : { ...face, distance };
  const exposedOption = {
    value: EXPOSED_FINISH_ID,
    label: t('face.exposed'),
    picture: <MaterialSwatch materialId={wall.materialId} />,
  };

  function createCommand(changes: FaceFinishChanges): Command {
    return (project) => setFaceFinish(project, face, changes);
  }

  return (
    <>
      <MaterialPicker
        label={t('face.finish')}
        usage="wallFinish"
        materialId={finishId ?? EXPOSED_FINISH_ID}
        leadingOptions={[exposedOption]}
        onSelect={(materialId) => runCommand(createCommand({ finishId: materialId }))}
      />
      {isExterior && <ApplyToFacadesRows face={face} floorId={wall.floorId} />}
      {!isExterior && finishId !== null && (
        <ApplyToAllRow
          title={t('face.applyToRoom')}
          message={t('face.appliedToRoom')}
          command={(project) => copyFaceToRoom(project, face)}
        />
      )}
      {face.roomId !== null && (
        <>
          <WallBandFields
            kind="wainscot"
            floorId={wall.floorId}
            band={wainscot ?? undefined}
            createCommand={(band) => createCommand({ wainscot: band ?? null })}
          />
          <PatternRotationRow
            materialIds={[finishId, wainscot?.materialId]}
            isRotated={isRotated}
            onChange={(value) => runCommand(createCommand({ isRotated: value }))}
          />
        </>
      )}
      {!isExterior && (
        <PhotoPicker
          label={t('photo.hang')}
          materialId={null}
          onSelect={(materialId) =>
            runUndoableCommand((project) => hangPhoto(project, photoPosition, materialId), t('photo.hung'))
          }
        />
      )}
    </>
  );
}
