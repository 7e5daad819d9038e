import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { thumbnailAssets } from '@/assets/thumbnails';
import { createThemedStyles } from '@/lib/theme';

/** The rendered picture of a catalog item. It fills its parent. */
export function ItemThumbnail({ catalogId }: { catalogId: string }): ReactNode {
  const styles = useStyles();
  return (
    <Image
      source={thumbnailAssets.get(catalogId)?.()}
      resizeMode="contain"
      fadeDuration={0}
      style={styles.image}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.objectBackground },
}));
