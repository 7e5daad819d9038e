import { fromByteArray } from 'base64-js';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, PixelRatio, StyleSheet, View } from 'react-native';

import { AppPressable, Icon } from '@/components/ui';
import { pictureColors, sizes, spacing } from '@/constants/theme';
import { useAsyncValue } from '@/lib/hooks';
import { createThemedStyles, useTheme } from '@/lib/theme';

import { PreviewFailure } from './PreviewFailure';
import { encodePage } from './rendering/pagePictures';
import type { PreviewPage } from './usePreviewPages';

interface SheetPictureProps {
  page: PreviewPage;
  height: number;
  onPress: () => void;
}

/** Draws `page` in slices and displays it in a button that fills its parent. */
export function SheetPicture({ page, height, onPress }: SheetPictureProps): ReactNode {
  const { t } = useTranslation('export');
  const { colors } = useTheme();
  const styles = useStyles();
  const width = (height * page.size.width) / page.size.height;
  const renderPage = useCallback(
    async (signal: AbortSignal) => {
      const size = {
        width: PixelRatio.getPixelSizeForLayoutSize(width),
        height: PixelRatio.getPixelSizeForLayoutSize(height),
      };
      const bytes = await encodePage(await page.recordPicture(signal), page.size, size, 'png', { signal });
      return `data:image/png;base64,${fromByteArray(bytes)}`;
    },
    [page, width, height],
  );
  const image = useAsyncValue(renderPage);

  if (image.status === 'failed') return <PreviewFailure onRetry={image.reload} />;
  return (
    <AppPressable
      role="button"
      aria-label={t('preview.enlarge')}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={onPress}
    >
      <View style={[styles.page, { width, height }]}>
        {image.status === 'loading' ? (
          <ActivityIndicator color={colors.textDisabled} />
        ) : (
          <Image
            accessible
            aria-label={page.title}
            source={{ uri: image.value }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.icon}>
        <Icon name="expand-outline" size={sizes.smallIcon} color="textSecondary" />
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colors.border },
  page: { justifyContent: 'center', backgroundColor: pictureColors.paper, ...shadows.floating },
  icon: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
