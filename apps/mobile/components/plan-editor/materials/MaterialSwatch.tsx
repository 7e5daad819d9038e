import { getAppearance } from '@atrio/catalog';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { swatchAssets } from '@/assets/swatches';
import { createThemedStyles } from '@/lib/theme';

const DOT_SIZE = 28;

/** Fills its parent with the picture of a material, or with its color if it has none. */
export function MaterialSwatch({ materialId }: { materialId: string }): ReactNode {
  const source = swatchAssets.get(materialId);
  const style = [styles.swatch, { backgroundColor: getAppearance(materialId).color }];
  return source ? <Image source={source} style={style} fadeDuration={0} /> : <View style={style} />;
}

/** A small swatch for the start of a row. */
export function MaterialDot({ materialId }: { materialId: string }): ReactNode {
  return (
    <View style={useDotStyles().dot}>
      <MaterialSwatch materialId={materialId} />
    </View>
  );
}

const useDotStyles = createThemedStyles(({ colors }) => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
}));

const styles = StyleSheet.create({ swatch: { width: '100%', height: '100%' } });
