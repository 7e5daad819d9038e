import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BundledTemplate } from '@/assets/templates';
import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { TemplateCard } from './TemplateCard';
import { TemplateRow } from './TemplateRow';

interface TemplateResultsProps {
  templates: BundledTemplate[];
  /** Displays rows in place of cards, so that several fit above the keyboard. */
  isCompact: boolean;
}

export function TemplateResults({ templates, isCompact }: TemplateResultsProps): ReactNode {
  const { t } = useTranslation('templates');
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      // Other results start at the top.
      key={templates.map(({ summary }) => summary.id).join()}
      data={templates}
      keyExtractor={({ summary }) => summary.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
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
  count: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  item: { paddingHorizontal: spacing.lg },
  card: { paddingVertical: spacing.sm },
});
