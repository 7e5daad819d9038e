import type { TemplateSummary } from '@atrio/catalog';
import { formatQuantity } from '@atrio/engine';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import { useLanguage, useSettings } from '@/lib/hooks';

interface TemplateFact {
  icon: IconName;
  text: string;
}

/** Returns the area, floor count and bedroom count of a template, in the user's default units. */
export function useTemplateFacts({
  area,
  areaKind,
  floorCount,
  bedroomCount,
}: TemplateSummary): TemplateFact[] {
  const { t } = useTranslation(['templates', 'projects']);
  const language = useLanguage();
  const { unitSystem } = useSettings().settings;
  const areaText = formatQuantity(area, 'm2', { unitSystem, language }, { fractionDigits: 0 });
  const facts: TemplateFact[] = [
    { icon: 'scan-outline', text: areaKind === 'site' ? t('siteArea', { area: areaText }) : areaText },
    { icon: 'layers-outline', text: t('projects:card.floorCount', { count: floorCount }) },
  ];
  return bedroomCount > 0
    ? [...facts, { icon: 'bed-outline', text: t('bedroomCount', { count: bedroomCount }) }]
    : facts;
}
