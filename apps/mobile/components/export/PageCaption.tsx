import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, MarqueeText } from '@/components/ui';
import { spacing } from '@/constants/theme';

import type { PreviewPage } from './usePreviewPages';

interface PageCaptionProps {
  /** Empty while the pages are laid out. */
  pages: PreviewPage[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** The title and the number of a page, between the buttons that turn it. */
export function PageCaption({ pages, index, onIndexChange }: PageCaptionProps): ReactNode {
  const { t } = useTranslation('export');
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        isRepeatable
        label={t('preview.previous')}
        isDisabled={index <= 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <View style={styles.texts}>
        <MarqueeText variant="label" backgroundColor="surface" align="center">
          {pages[index]?.title ?? t('stages.preparing')}
        </MarqueeText>
        {pages.length > 1 && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('preview.position', { number: index + 1, total: pages.length })}
          </AppText>
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        isRepeatable
        label={t('preview.next')}
        isDisabled={index >= pages.length - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
