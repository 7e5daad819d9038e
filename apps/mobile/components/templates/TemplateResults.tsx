import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BundledTemplate } from '@/assets/templates';
import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { TemplateCard } from './TemplateCard';

export function TemplateResults({ templates }: { templates: BundledTemplate[] }): ReactNode {
  const { t } = useTranslation('templates');
  return (
    <FlashList
      // Other results start at the top.
      key={templates.map(({ summary }) => summary.id).join()}
      data={templates}
      keyExtractor={({ summary }) => summary.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <AppText aria-live="polite" variant="label" color="textSecondary" style={styles.count}>
          {t('resultCount', { count: templates.length })}
        </AppText>
      }
      renderItem={({ item }) => (
        <View style={styles.item}>
          <TemplateCard template={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
