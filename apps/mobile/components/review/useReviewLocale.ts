import { useTranslation } from 'react-i18next';

import { useDisplayFormat } from '@/lib/hooks';
import type { ReviewLocale } from '@/lib/review/issueTexts';

export function useReviewLocale(): ReviewLocale {
  return {
    displayFormat: useDisplayFormat(),
    t: useTranslation('review').t,
    editorT: useTranslation('editor').t,
    siteT: useTranslation('site').t,
  };
}
