import { type PropsWithChildren, type ReactNode, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes } from '@/constants/theme';

import { RevealViewContext } from './FormScrollView';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** The last row of a sheet. It expands to `children`, the fields that few people change, and scrolls to them. */
export function MoreSection({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('common');
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);
  const isRevealPendingRef = useRef(false);
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleSection(): void {
    isRevealPendingRef.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  function revealSection(): void {
    if (isRevealPendingRef.current) revealView?.(viewRef.current);
    isRevealPendingRef.current = false;
  }

  return (
    <View ref={viewRef} onLayout={revealSection}>
      <ListRow
        title={t('actions.more')}
        color="accent"
        aria-expanded={isExpanded}
        hasDivider={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={sizes.smallIcon} color="accent" />
        }
        onPress={toggleSection}
      />
      {isExpanded && children}
    </View>
  );
}
