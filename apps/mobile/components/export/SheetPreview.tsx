import { clampValue } from '@atrio/engine';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import type { AsyncValue } from '@/lib/hooks/useAsyncValue';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { getSheetPreviewHeight } from '@/lib/layout/sheetPreviewHeight';
import { createThemedStyles, useTheme } from '@/lib/theme';

import { PageCaption } from './PageCaption';
import { PreviewFailure } from './PreviewFailure';
import { SheetPicture } from './SheetPicture';
import type { PreviewPage } from './usePreviewPages';
import { ZoomedPreview } from './ZoomedPreview';

const BORDER_WIDTH = 1;

interface SheetPreviewProps {
  pages: AsyncValue<PreviewPage[]>;
  /** The parent holds it and `isZoomed`, because a rotation moves the preview to another column. */
  sheetIndex: number;
  onSheetIndexChange: (sheetIndex: number) => void;
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
}

/** A pager of the sheets. Only the visible sheet and its neighbors are drawn. */
export function SheetPreview({
  pages,
  sheetIndex: scrollIndex,
  onSheetIndexChange,
  isZoomed,
  onZoomedChange,
}: SheetPreviewProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { t } = useTranslation('export');
  const contentWidth = useContentWidth();
  const listRef = useRef<FlatList>(null);

  const width = contentWidth - 2 * (spacing.lg + BORDER_WIDTH);
  const pageHeight = getSheetPreviewHeight(useWindowLayout(), contentWidth);
  const slideStyle = [styles.slide, { width, height: pageHeight + 2 * spacing.md }];
  const sheets = pages.status === 'loaded' ? pages.value : [];
  const index = clampValue(scrollIndex, 0, sheets.length - 1);
  const scrollToSheet = (sheetIndex: number): void =>
    listRef.current?.scrollToOffset({ offset: sheetIndex * width, animated: !isZoomed });
  const caption = <PageCaption pages={sheets} index={index} onIndexChange={scrollToSheet} />;

  return (
    <View style={styles.card}>
      {sheets.length > 0 ? (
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
          keyExtractor={({ size }, sheetIndex) => `${size.width} ${size.height} ${sheetIndex}`}
          getItemLayout={(_, sheetIndex) => ({
            length: width,
            offset: sheetIndex * width,
            index: sheetIndex,
          })}
          onScroll={({ nativeEvent }) => onSheetIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => (
            <View style={slideStyle}>
              <SheetPicture
                page={item}
                height={Math.min(pageHeight, ((width - 2 * spacing.md) * item.size.height) / item.size.width)}
                onPress={() => onZoomedChange(true)}
              />
            </View>
          )}
        />
      ) : (
        <View style={slideStyle}>
          {pages.status === 'loading' && <ActivityIndicator color={colors.textDisabled} />}
          {pages.status === 'failed' && <PreviewFailure onRetry={pages.reload} />}
          {pages.status === 'loaded' && <AppText color="primary">{t('noSheets.title')}</AppText>}
        </View>
      )}
      {(pages.status === 'loading' || sheets.length > 0) && <View style={styles.caption}>{caption}</View>}
      {isZoomed && sheets.length > 0 && (
        <ZoomedPreview page={sheets[index]} caption={caption} onClose={() => onZoomedChange(false)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  slide: { alignItems: 'center', justifyContent: 'center' },
  caption: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
