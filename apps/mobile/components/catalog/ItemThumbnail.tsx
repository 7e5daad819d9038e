import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { thumbnailAssets } from '@/assets/thumbnails';

/** The rendered picture of a catalog item. It fills its parent. */
export function ItemThumbnail({ catalogId }: { catalogId: string }): ReactNode {
  return (
    <Image
      source={thumbnailAssets.get(catalogId)?.()}
      resizeMode="contain"
      fadeDuration={0}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
