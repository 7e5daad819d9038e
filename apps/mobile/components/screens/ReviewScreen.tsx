import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewContent } from '@/components/review/ReviewContent';
import { Screen } from '@/components/ui';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation('review');
  const { isLandscape } = useWindowLayout();
  return (
    <Screen title={t('title')} isScrollable={false} isFullWidth={isLandscape}>
      <ReviewContent />
    </Screen>
  );
}
