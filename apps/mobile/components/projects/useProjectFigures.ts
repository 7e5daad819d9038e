import { computeBudget, formatArea, formatMoney, getPlannedProject } from '@atrio/engine';
import { useEffect, useState } from 'react';

import { useLanguage, useServices } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { useRegionalFormat } from '@/lib/hooks/useRegionalFormat';
import type { ListedProject } from '@/lib/services/projectRepository';

import { enqueueCardTask } from './cardTaskQueue';
import { canPriceQuickly } from './thumbnailPlan';

/**
 * Returns the area and total for a project's card, or an empty text. They are computed once for each saved state,
 * after the list is displayed, so that neither listing nor saving prices a project.
 */
export function useProjectFigures({ id, updatedAt }: ListedProject): string {
  const { thumbnailCache } = useServices();
  const library = useProjectLibrary();
  const language = useLanguage();
  const regionalFormat = useRegionalFormat();
  const [computed, setComputed] = useState<{ id: string; text: string } | null>(null);
  const version = `${Date.parse(updatedAt)}-${language}`;
  const cachedText = thumbnailCache.findCaption(id, version);

  useEffect(() => {
    if (cachedText !== null) return;
    let isCanceled = false;

    const createText = async (): Promise<string> => {
      const preview = await library.loadPreview(id);
      const project = preview && getPlannedProject(preview);
      if (!project || !canPriceQuickly(project)) return '';
      const { floorArea, total } = computeBudget(project);
      const format = { unitSystem: project.unit, language, regionalFormat, currency: project.currency };
      const figures = [
        floorArea > 0 && formatArea(floorArea, format),
        total > 0 && formatMoney(total, format, { fractionDigits: 0 }),
      ];
      return figures.filter(Boolean).join(' · ');
    };

    // The card's picture reports a project that cannot be read, and a full disk only prevents the caching.
    enqueueCardTask(async () => {
      if (isCanceled) return;
      const text = await createText();
      if (!isCanceled) setComputed({ id, text });
      thumbnailCache.saveCaption(id, version, text);
    }).catch(() => undefined);
    return () => {
      isCanceled = true;
    };
  }, [cachedText, id, language, library, regionalFormat, thumbnailCache, version]);

  // FlashList reuses a card for another project without remounting it.
  return cachedText ?? (computed?.id === id ? computed.text : '');
}
