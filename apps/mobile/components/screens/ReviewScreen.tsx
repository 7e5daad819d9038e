import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewContent } from '@/components/review/ReviewContent';
import { Screen } from '@/components/ui';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation('review');
  return (
    <Screen title={t('title')} isScrollable={false}>
      <ReviewContent />
    </Screen>
  );
}
