import { getAppearance } from '@atrio/catalog';
import { type ReactNode, useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { swatchAssets } from '@/assets/swatches';
import { useAsyncValue, useServices } from '@/lib/hooks';
import { loadPhotoBase64 } from '@/lib/photos/storedPhotos';
import { createThemedStyles } from '@/lib/theme';

const DOT_SIZE = 28;

/** Fills its parent with a stored photo, once that is loaded. */
export function StoredPhoto({
  imageId,
  resizeMode = 'cover',
}: {
  imageId: string;
  resizeMode?: 'cover' | 'stretch';
}): ReactNode {
  const { projectRepository } = useServices();
  const result = useAsyncValue(
    useCallback(() => loadPhotoBase64(projectRepository, { imageId }), [projectRepository, imageId]),
  );
  if (result.status !== 'loaded' || result.value === null) return null;
  return (
    <Image
      source={{ uri: `data:image/jpeg;base64,${result.value}` }}
      resizeMode={resizeMode}
      style={styles.swatch}
    />
  );
}

/** Fills its parent with the picture of a material, or with its color if it has none. */
export function MaterialSwatch({ materialId }: { materialId: string }): ReactNode {
  const source = swatchAssets.get(materialId);
  const { color, texture } = getAppearance(materialId);
  const style = [styles.swatch, { backgroundColor: color }];
  return source ? (
    <Image source={source} style={style} fadeDuration={0} />
  ) : (
    <View style={style}>{texture?.photo && <StoredPhoto imageId={texture.photo.imageId} />}</View>
  );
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
