import { clampValue } from '@atrio/engine';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { AppText, IconButton, MarqueeText } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import type { AsyncValue } from '@/lib/hooks/useAsyncValue';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { getSheetPreviewHeight } from '@/lib/layout/sheetPreviewHeight';
import { createThemedStyles, useTheme } from '@/lib/theme';

import { PreviewFailure } from './PreviewFailure';
import { SheetPicture } from './SheetPicture';
import type { SheetSet } from './useSheets';

const BORDER_WIDTH = 1;

interface SheetPreviewProps {
  sheetSet: AsyncValue<SheetSet>;
  /** The parent holds it, because a rotation moves the preview to another column. */
  sheetIndex: number;
  onSheetIndexChange: (sheetIndex: number) => void;
}

/** A pager of the sheets. Only the visible sheet and its neighbors are drawn. */
export function SheetPreview({
  sheetSet,
  sheetIndex: scrollIndex,
  onSheetIndexChange,
}: SheetPreviewProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { t } = useTranslation('export');
  const contentWidth = useContentWidth();
  const listRef = useRef<FlatList>(null);

  const width = contentWidth - 2 * (spacing.lg + BORDER_WIDTH);
  const pageHeight = getSheetPreviewHeight(useWindowLayout(), contentWidth);
  const slideStyle = [styles.slide, { width, height: pageHeight + 2 * spacing.md }];
  const sheets = sheetSet.status === 'loaded' ? sheetSet.value.sheets : [];
  const index = clampValue(scrollIndex, 0, sheets.length - 1);
  const scrollToSheet = (sheetIndex: number): void =>
    listRef.current?.scrollToOffset({ offset: sheetIndex * width });

  return (
    <View style={styles.card}>
      {sheetSet.status === 'loaded' ? (
        <FlatList
          // Another width would leave the list between two pages.
          key={width}
          ref={listRef}
          initialScrollIndex={index}
          aria-label={t('preview.label')}
          data={sheets}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          initialNumToRender={1}
          windowSize={3}
          keyExtractor={(_, sheetIndex) => `${sheetSet.value.paperName} ${sheetIndex}`}
          getItemLayout={(_, sheetIndex) => ({
            length: width,
            offset: sheetIndex * width,
            index: sheetIndex,
          })}
          onScroll={({ nativeEvent }) => onSheetIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => (
            <View style={slideStyle}>
              <SheetPicture sheet={item} height={pageHeight} />
            </View>
          )}
        />
      ) : (
        <View style={slideStyle}>
          {sheetSet.status === 'failed' ? (
            <PreviewFailure onRetry={sheetSet.reload} />
          ) : (
            <ActivityIndicator color={colors.textDisabled} />
          )}
        </View>
      )}
      {sheetSet.status !== 'failed' && (
        <View style={styles.caption}>
          <IconButton
            icon="chevron-back"
            isRepeatable
            label={t('preview.previous')}
            isDisabled={index <= 0}
            onPress={() => scrollToSheet(index - 1)}
          />
          <View style={styles.captionTexts}>
            <MarqueeText variant="label" backgroundColor="surface" align="center">
              {sheets[index]?.title ?? t('stages.preparing')}
            </MarqueeText>
            {sheets.length > 0 && (
              <AppText variant="caption" color="textSecondary" align="center">
                {t('preview.position', { number: index + 1, total: sheets.length })}
              </AppText>
            )}
          </View>
          <IconButton
            icon="chevron-forward"
            isRepeatable
            label={t('preview.next')}
            isDisabled={index === sheets.length - 1}
            onPress={() => scrollToSheet(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginTop: spacing.lg,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  slide: { alignItems: 'center', justifyContent: 'center' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  captionTexts: { flex: 1, paddingVertical: spacing.xs },
}));
