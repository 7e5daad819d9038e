import { TEMPLATE_CATEGORY_NAMES, type TemplateCategory } from '@atrio/catalog';
import { groupItems } from '@atrio/engine';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BundledTemplate } from '@/assets/templates';
import { AppText, Button } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/lib/hooks';

import { TemplateCard } from './TemplateCard';

/** A card's width is the smaller of these fractions of the window, which leave a part of the next cards in view. */
const CARD_WIDTH_RATIOS = { width: 0.7, height: 0.54 };
const MAX_CARD_WIDTH = 320;
const CARD_GAP = spacing.md;
/** Covers are large images, so the lists mount only the items near the visible ones. */
const VIRTUALIZATION = { initialNumToRender: 2, windowSize: 3 };

interface CategoryCarouselsProps {
  templates: BundledTemplate[];
  onSelectCategory: (category: TemplateCategory) => void;
}

/** One horizontally scrolling row of cards for each category. */
export function CategoryCarousels({ templates, onSelectCategory }: CategoryCarouselsProps): ReactNode {
  const { t } = useTranslation('templates');
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const cardWidth = Math.round(
    Math.min(width * CARD_WIDTH_RATIOS.width, height * CARD_WIDTH_RATIOS.height, MAX_CARD_WIDTH),
  );

  function renderCarousel(category: TemplateCategory, categoryTemplates: BundledTemplate[]): ReactElement {
    const categoryName = TEMPLATE_CATEGORY_NAMES[category][language];
    return (
      <View style={styles.carousel}>
        <View style={styles.header}>
          <AppText role="heading" variant="sheetTitle" style={styles.title}>
            {categoryName}
          </AppText>
          <Button
            variant="link"
            isCompact
            label={t('seeAll')}
            accessibilityLabel={t('seeCategory', { category: categoryName })}
            onPress={() => onSelectCategory(category)}
          />
        </View>
        <FlatList
          {...VIRTUALIZATION}
          horizontal
          data={categoryTemplates}
          keyExtractor={({ summary }) => summary.id}
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + CARD_GAP}
          decelerationRate="fast"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.cards}
          renderItem={({ item }) => (
            <View style={[styles.card, { width: cardWidth }]}>
              <TemplateCard template={item} />
            </View>
          )}
        />
      </View>
    );
  }

  return (
    <FlatList
      {...VIRTUALIZATION}
      data={[...groupItems(templates, ({ summary }) => summary.category)]}
      keyExtractor={([category]) => category}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      renderItem={({ item }) => renderCarousel(...item)}
    />
  );
}

const styles = StyleSheet.create({
  carousel: { paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  cards: { paddingLeft: spacing.lg, paddingRight: spacing.lg - CARD_GAP },
  card: { marginRight: CARD_GAP },
});
