import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui';
import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { ItemThumbnail } from './ItemThumbnail';

const PICTURE_SIZE = 64;

/** Starts a kitchen run, which is drawn instead of placed. */
export function KitchenRunRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('kitchen');
  const styles = useStyles();
  return (
    <ListRow
      title={t('draw')}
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
