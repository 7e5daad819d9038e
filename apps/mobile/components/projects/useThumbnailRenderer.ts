import type { Project } from '@atrio/engine';
import { useMemo } from 'react';

import { usePlanTypefaces } from '@/components/plan-editor/rendering/planTypefaces';
import { usePlanPalette } from '@/components/plan-editor/rendering/usePlanPalette';
import { useRoomName } from '@/components/plan-editor/useElementNames';
import { useLanguage } from '@/lib/hooks';

import { renderThumbnail, type Thumbnail } from './renderThumbnail';

/** Returns `renderThumbnail` bound to the app's language and theme, or null until its typefaces are loaded. */
export function useThumbnailRenderer(): ((project: Project) => Thumbnail) | null {
  const language = useLanguage();
  const getRoomName = useRoomName();
  const palette = usePlanPalette('standard');
  const typefaces = usePlanTypefaces();

  return useMemo(() => {
    if (!typefaces) return null;
    return (project) =>
      renderThumbnail(project, {
        displayFormat: { unitSystem: project.unit, language },
        getRoomName,
        palette,
        typefaces,
      });
  }, [getRoomName, language, palette, typefaces]);
}
