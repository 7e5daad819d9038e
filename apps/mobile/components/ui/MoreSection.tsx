import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '@/constants/theme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** The last row of a sheet. It expands to `children`, the fields that few people change. */
export function MoreSection({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('common');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={t('actions.more')}
        color="accent"
        aria-expanded={isExpanded}
        hasDivider={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={sizes.smallIcon} color="accent" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
