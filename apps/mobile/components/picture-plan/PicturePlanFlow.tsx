import { type CommandError, type Project, runInSlices, type StoredImage } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { startCalibration } from '@/components/plan-editor/trace/startCalibration';
import type { Notice } from '@/components/projects/getFailureNotice';
import { LibraryTaskDialog } from '@/components/projects/LibraryTaskDialog';
import { useLibraryTask } from '@/components/projects/useLibraryTask';
import { IconButton } from '@/components/ui';
import { useCommandErrorMessage } from '@/lib/hooks';
import { useImageChoice } from '@/lib/hooks/useImageChoice';
import { addPicture, addRecognizedPlan } from '@/lib/picture-plan/addRecognizedPlan';
import { completeFloor, type CompletionOptions } from '@/lib/picture-plan/completeFloor';
import type { Quad } from '@/lib/picture-plan/perspective';
import type { PickedImage } from '@/lib/services/imagePicker';

import { cropPicture, findInitialQuad, recognizePicture } from './cropPicture';
import { CropStep } from './CropStep';
import { type Draft, DraftSteps, STEP_NAMES } from './DraftSteps';

export interface FlowResult {
  project: Project;
  image: StoredImage;
  destination: 'viewer' | 'plan';
}

interface PicturePlanFlowProps {
  project: Project;
  floorId: string;
  initialImage: PickedImage;
  /** Stores the result and leaves the screen. If it rejects, the user can retry. */
  onComplete: (result: FlowResult) => Promise<void>;
}

/** Turns a picture into the walls of an empty floor. Nothing is stored before `onComplete`. */
export function PicturePlanFlow({
  project,
  floorId,
  initialImage,
  onComplete,
}: PicturePlanFlowProps): ReactNode {
  const { t } = useTranslation(['picturePlan', 'projects']);
  const getErrorMessage = useCommandErrorMessage();
  const task = useLibraryTask();
  const [image, setImage] = useState(initialImage);
  const [quad, setQuad] = useState(() => findInitialQuad(initialImage));
  const [quadWithoutPlan, setQuadWithoutPlan] = useState<Quad | null>(null);
  const [draft, setDraft] = useState<Draft | null>(null);
  const { chooseImage, isBusy } = useImageChoice((pickedImage) => {
    setImage(pickedImage);
    setQuad(findInitialQuad(pickedImage));
  });

  function getRejectionNotice(error: CommandError): Notice {
    return { title: t('projects:actionFailed.title'), message: getErrorMessage(error) };
  }

  function recognizeCrop(): Promise<void> {
    return task.runTask(async (showProgress) => {
      const options = showProgress({ title: t('progress.recognizing'), message: t('progress.onDevice') });
      const recognized = await recognizePicture(image, quad, options);
      if (recognized.plan.walls.length === 0) return setQuadWithoutPlan(quad);
      const result = addRecognizedPlan(project, floorId, recognized.plan, recognized.picture);
      if (!result.ok) return getRejectionNotice(result.error);
      setDraft({ ...recognized, project: result.project });
    });
  }

  function traceCrop(): Promise<void> {
    return task.runTask(async (showProgress) => {
      const picture = await cropPicture(image, quad, showProgress({ title: t('progress.cropping') }));
      const result = addPicture(project, floorId, picture);
      if (!result.ok) return getRejectionNotice(result.error);
      await onComplete({ project: result.project, image: picture, destination: 'plan' });
      startCalibration();
    });
  }

  function finishDraft(draftResult: FlowResult, options: CompletionOptions): Promise<void> {
    return task.runTask(async (showProgress) => {
      const result = await runInSlices(
        completeFloor(draftResult.project, floorId, options),
        showProgress({ title: t('progress.finishing') }),
      );
      return result.ok
        ? onComplete({ ...draftResult, project: result.project })
        : getRejectionNotice(result.error);
    });
  }

  const cropHeader = {
    subtitle: t('step', { number: 1, stepCount: STEP_NAMES.length }),
    headerActions: (
      <IconButton icon="images-outline" label={t('crop.replace')} isDisabled={isBusy} onPress={chooseImage} />
    ),
  };
  return (
    <>
      {draft ? (
        <DraftSteps
          draft={draft}
          floorId={floorId}
          onReturnToCrop={() => setDraft(null)}
          onFinish={(draftProject, options, destination) =>
            finishDraft({ project: draftProject, image: draft.picture, destination }, options)
          }
        />
      ) : (
        <CropStep
          header={cropHeader}
          image={image}
          quad={quad}
          hasNoPlan={quad === quadWithoutPlan}
          onQuadChange={setQuad}
          onRecognize={recognizeCrop}
          onTrace={traceCrop}
        />
      )}
      <LibraryTaskDialog task={task} />
    </>
  );
}
