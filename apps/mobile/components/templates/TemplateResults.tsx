import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BundledTemplate } from '@/assets/templates';
import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useColumnCount } from '@/lib/hooks/useContentWidth';

import { TemplateCard } from './TemplateCard';
import { TemplateRow } from './TemplateRow';

const MIN_COLUMN_WIDTHS = { card: 240, row: 360 };

interface TemplateResultsProps {
  templates: BundledTemplate[];
  /** Displays rows in place of cards, so that several fit above the keyboard. */
  isCompact: boolean;
}

export function TemplateResults({ templates, isCompact }: TemplateResultsProps): ReactNode {
  const { t } = useTranslation('templates');
  const insets = useSafeAreaInsets();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTHS[isCompact ? 'row' : 'card']);
  return (
    <FlashList
      // Other results start at the top.
      key={templates.map(({ summary }) => summary.id).join()}
      data={templates}
      numColumns={columnCount}
      keyExtractor={({ summary }) => summary.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <AppText aria-live="polite" variant="label" color="textSecondary" style={styles.count}>
          {t('resultCount', { count: templates.length })}
        </AppText>
      }
      renderItem={({ item }) => (
        <View style={[styles.item, !isCompact && styles.card]}>
          {isCompact ? <TemplateRow template={item} /> : <TemplateCard template={item} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.sm, paddingTop: spacing.md },
  item: { paddingHorizontal: spacing.sm },
  card: { paddingVertical: spacing.sm },
});
