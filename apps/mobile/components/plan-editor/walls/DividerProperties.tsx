import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui';

import type { ElementPropertiesProps } from '../editorProps';
import { ElementSheet } from '../properties/ElementSheet';

export function DividerProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('walls');
  return (
    <ElementSheet element={{ kind: 'divider', id: elementId }} title={t('divider.title')} moreFields={null}>
      <AppText color="textSecondary">{t('divider.description')}</AppText>
    </ElementSheet>
  );
}
