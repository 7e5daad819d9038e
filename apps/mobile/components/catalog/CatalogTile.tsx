import type { CatalogItem } from '@atrio/catalog';
import { getItemSize } from '@atrio/engine';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable, AppText } from '@/components/ui';
import { opacity, radius, spacing } from '@/constants/theme';
import { formatFootprint } from '@/lib/catalog/formatFootprint';
import { useDisplayFormat } from '@/lib/hooks';
import { createThemedStyles } from '@/lib/theme';

import { ItemThumbnail } from './ItemThumbnail';

interface CatalogTileProps {
  item: CatalogItem;
  width: number;
  onPress: () => void;
}

const PICTURE_ASPECT_RATIO = 1.08;

export function CatalogTile({ item, width, onPress }: CatalogTileProps): ReactNode {
  const styles = useStyles();
  const displayFormat = useDisplayFormat();
  const name = item.name[displayFormat.language];
  const footprint = formatFootprint(getItemSize(item.id), displayFormat);
  return (
    <AppPressable
      role="button"
      aria-label={`${name}, ${footprint}`}
      onPress={onPress}
      style={({ pressed }) => [{ width }, pressed && styles.pressed]}
    >
      <View style={styles.picture}>
        <ItemThumbnail catalogId={item.id} />
      </View>
      <AppText variant="label" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {footprint}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { opacity: opacity.pressed },
  name: { paddingRight: spacing.xs },
  picture: {
    aspectRatio: PICTURE_ASPECT_RATIO,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
