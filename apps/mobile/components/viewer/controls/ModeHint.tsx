import type { CameraMode } from '@atrio/scene';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useViewerState } from '../viewerContext';
import { SceneCaption } from './SceneCaption';

const HINT_DURATION_MS = 4000;

/** Explains the gestures of each camera mode briefly, the first time that it is used. */
export function ModeHint(): ReactNode {
  const { t } = useTranslation('viewer');
  const mode = useViewerState((state) => state.mode);
  const [explainedModes, setExplainedModes] = useState<CameraMode[]>([]);

  useEffect(() => {
    const timer = setTimeout(() => setExplainedModes((modes) => [...modes, mode]), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [mode]);

  return explainedModes.includes(mode) ? null : <SceneCaption>{t(`hints.${mode}`)}</SceneCaption>;
}
