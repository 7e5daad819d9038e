import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components/ui';

export function ReviewButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('editor');
  return <ToolButton icon="shield-checkmark-outline" label={t('topBar.review')} onPress={onPress} />;
}
