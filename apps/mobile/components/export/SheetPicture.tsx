import { PRINT_PALETTE, type Sheet } from '@atrio/drawing';
import { runInSlices } from '@atrio/engine';
import { type ReactNode, useCallback } from 'react';
import { ActivityIndicator, Image, PixelRatio, StyleSheet, View } from 'react-native';

import { usePlanTypefaces } from '@/components/plan-editor/rendering/planTypefaces';
import { renderPlanImage } from '@/components/plan-editor/rendering/renderPlanImage';
import { pictureColors } from '@/constants/theme';
import { useAsyncValue } from '@/lib/hooks';
import { createThemedStyles, useTheme } from '@/lib/theme';

import { PreviewFailure } from './PreviewFailure';

/** At this size the painter's strokes, which are in points, are as wide as the printed ones. */
const POINTS_PER_MILLIMETER = 3.5;

interface SheetPictureProps {
  sheet: Sheet;
  height: number;
}

/** Draws `sheet` in slices and displays it as a page. */
export function SheetPicture({ sheet, height }: SheetPictureProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const typefaces = usePlanTypefaces();
  const paper = sheet.page;
  const renderSheet = useCallback(
    async (signal: AbortSignal) =>
      renderPlanImage(await runInSlices(sheet.draw(), { signal }), {
        bounds: { minX: 0, minY: 0, maxX: paper.width, maxY: paper.height },
        width: paper.width * POINTS_PER_MILLIMETER,
        height: paper.height * POINTS_PER_MILLIMETER,
        padding: 0,
        pixelRatio: (PixelRatio.get() * height) / (paper.height * POINTS_PER_MILLIMETER),
        palette: PRINT_PALETTE,
        typefaces,
      }),
    [sheet, paper, height, typefaces],
  );
  const image = useAsyncValue(renderSheet);

  if (image.status === 'failed') return <PreviewFailure onRetry={image.reload} />;
  return (
    <View style={[styles.page, { height, aspectRatio: paper.width / paper.height }]}>
      {image.status === 'loading' ? (
        <ActivityIndicator color={colors.textDisabled} />
      ) : (
        <Image
          accessible
          aria-label={sheet.title}
          source={{ uri: image.value }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  page: { justifyContent: 'center', backgroundColor: pictureColors.paper, ...shadows.floating },
}));
