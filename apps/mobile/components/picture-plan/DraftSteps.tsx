import type { Project } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Dialog, IconButton } from '@/components/ui';
import { ProjectStoreContext } from '@/lib/hooks/useProject';
import { navigateBack } from '@/lib/navigation';
import type { CompletionOptions } from '@/lib/picture-plan/completeFloor';
import { guessRoomTypes } from '@/lib/picture-plan/guessRoomTypes';
import { isScaleEstimated } from '@/lib/floor-scale/scaleReferences';
import { createDraftStore } from '@/lib/stores/projectStore';

import { CheckStep } from './CheckStep';
import type { RecognizedPicture } from './cropPicture';
import { RoomsStep } from './RoomsStep';
import { ScaleStep } from './ScaleStep';
import { UnitSystemButton } from './UnitSystemButton';

export const STEP_NAMES = ['crop', 'check', 'scale', 'rooms'] as const;

/** A project with a recognized floor, which is not stored yet. */
export interface Draft extends RecognizedPicture {
  project: Project;
}

interface DraftStepsProps {
  draft: Draft;
  floorId: string;
  onReturnToCrop: () => void;
  onFinish: (project: Project, options: CompletionOptions, destination: 'viewer' | 'plan') => void;
}

/** The steps after recognition. They edit `draft` in a store with its own undo history. */
export function DraftSteps({ draft, floorId, onReturnToCrop, onFinish }: DraftStepsProps): ReactNode {
  const { t } = useTranslation(['picturePlan', 'common']);
  const [store] = useState(() => createDraftStore(draft.project));
  const { project, canUndo, applyCommand } = useStore(store);
  const [step, setStep] = useState<(typeof STEP_NAMES)[number]>('check');
  const [pendingExit, setPendingExit] = useState<{ onConfirm: () => void } | null>(null);
  const stepIndex = STEP_NAMES.indexOf(step);

  function discardDraft(onConfirm: () => void): void {
    if (canUndo) setPendingExit({ onConfirm });
    else onConfirm();
  }

  function openRoomsStep(): void {
    applyCommand((current) => guessRoomTypes(current, floorId));
    setStep('rooms');
  }

  const header = {
    subtitle: t('step', { number: stepIndex + 1, stepCount: STEP_NAMES.length }),
    headerActions: (
      <>
        {step === 'scale' && <UnitSystemButton />}
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          onPress={() => discardDraft(navigateBack)}
        />
      </>
    ),
    onBack: () => (step === 'check' ? discardDraft(onReturnToCrop) : setStep(STEP_NAMES[stepIndex - 1])),
  };
  const stepProps = { header, floorId, base64: draft.picture.base64 };
  const scaleButton = isScaleEstimated(project, floorId) ? (
    <Button variant="secondary" label={t('scale.skip')} onPress={openRoomsStep} />
  ) : (
    <Button label={t('common:actions.next')} onPress={openRoomsStep} />
  );

  return (
    <ProjectStoreContext value={store}>
      {step === 'check' && <CheckStep {...stepProps} onNext={() => setStep('scale')} />}
      {step === 'scale' && <ScaleStep {...stepProps} button={scaleButton} />}
      {step === 'rooms' && (
        <RoomsStep
          {...stepProps}
          guides={draft.guides}
          onFinish={(options, destination) => onFinish(project, options, destination)}
        />
      )}
      {pendingExit && (
        <Dialog
          title={t('discard.title')}
          message={t('discard.message')}
          confirm={{ label: t('discard.confirm'), isDestructive: true, onPress: pendingExit.onConfirm }}
          onClose={() => setPendingExit(null)}
        />
      )}
    </ProjectStoreContext>
  );
}
