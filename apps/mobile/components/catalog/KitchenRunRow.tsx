import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui';
import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { ItemThumbnail } from './ItemThumbnail';

const PICTURE_SIZE = 64;

export interface KitchenRunAction {
  title: string;
  onPress: () => void;
}

/** Starts a kitchen run, which is no catalog item. */
export function KitchenRunRow({ title, onPress }: KitchenRunAction): ReactNode {
  const { t } = useTranslation('kitchen');
  const styles = useStyles();
  return (
    <ListRow
      title={title}
      subtitle={t('drawDescription')}
      leading={
        <View style={styles.picture}>
          <ItemThumbnail catalogId="kitchen-l-shaped" />
        </View>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
