import { findDetachedEnds, findEntity, formatLength, getDistance } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, NoticeBanner } from '@/components/ui';
import { useDisplayFormat, useProject } from '@/lib/hooks';

import type { ElementPropertiesProps } from '../editorProps';
import { ElementSheet } from '../properties/ElementSheet';

export function DimensionProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('annotations');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const dimension = findEntity(project, 'dimensions', elementId);
  if (!dimension) return null;

  const detachedEndCount = findDetachedEnds(project, dimension).length;
  return (
    <ElementSheet
      element={{ kind: 'dimension', id: elementId }}
      title={t('dimension.title')}
      subtitle={formatLength(getDistance(dimension.start, dimension.end), displayFormat)}
      moreFields={null}
    >
      {detachedEndCount > 0 ? (
        <NoticeBanner message={t('dimension.detached', { count: detachedEndCount })} />
      ) : (
        <AppText color="textSecondary">{t('dimension.attached')}</AppText>
      )}
    </ElementSheet>
  );
}
