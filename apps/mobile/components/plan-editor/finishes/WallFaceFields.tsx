import {
  type Command,
  copyFaceToFacades,
  copyFaceToRoom,
  EXPOSED_FINISH_ID,
  type FaceFinishChanges,
  getFaceSpans,
  setFaceFinish,
  type WallFaceRef,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProject } from '@/lib/hooks';

import { ApplyToAllRow } from '../materials/ApplyToAllRow';
import { MaterialPicker } from '../materials/MaterialPicker';
import { MaterialSwatch } from '../materials/MaterialSwatch';
import { useRunCommand } from '../useRunCommand';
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

/** The finishes of one room's face of a wall, or of its outer face. */
export function WallFaceFields({ face }: { face: WallFaceRef }): ReactNode {
  const { t } = useTranslation('finishes');
  const runCommand = useRunCommand();
  const faceSpan = getFaceSpans(useProject(), face).at(0);
  if (!faceSpan) return null;

  const { wall } = faceSpan.geometry;
  const { finishId, wainscot, isRotated, isExterior } = faceSpan.span;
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
    </>
  );
}
