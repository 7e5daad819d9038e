import { setPurchased, type ShoppingEntry } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText } from '@/components/ui';
import { opacity, sizes, spacing } from '@/constants/theme';
import { useApplyCommand } from '@/lib/hooks';
import { createThemedStyles } from '@/lib/theme';

import { Checkbox } from './Checkbox';
import { ItemPicture } from './ItemPicture';
import { useShoppingTexts } from './useShoppingTexts';

interface ShoppingRowProps {
  entry: ShoppingEntry;
  onEditPack: () => void;
}

export function ShoppingRow({ entry, onEditPack }: ShoppingRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('budget');
  const applyCommand = useApplyCommand();
  const { name, count, packSize, requirement } = useShoppingTexts()(entry);
  const { line, pack, isPurchased } = entry;
  const caption = requirement || packSize;
  const color = isPurchased ? 'textSecondary' : 'text';
  const countText = (
    <AppText variant="bodyStrong" align="right" color={color}>
      {count}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <Checkbox
        state={isPurchased}
        accessibilityLabel={[name, count, caption].filter(Boolean).join(', ')}
        onPress={() => applyCommand((project) => setPurchased(project, entry, !isPurchased))}
        style={styles.checkbox}
      >
        <View style={isPurchased && styles.muted}>
          <ItemPicture itemId={line.itemId} itemKind={line.itemKind} />
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={color} style={isPurchased && styles.purchased}>
            {name}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
        </View>
      </Checkbox>
      {pack.kind === 'piece' ? (
        countText
      ) : (
        <AppPressable
          role="button"
          aria-label={t('shopping.editPack', { name })}
          accessibilityHint={`${count} ${packSize}`}
          onPress={onEditPack}
          style={({ pressed }) => [styles.pack, pressed && styles.pressed]}
        >
          {countText}
          <AppText variant="caption" align="right" color="accent">
            {packSize}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  checkbox: { flex: 1 },
  texts: { flex: 1, paddingLeft: spacing.xs },
  pack: {
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  purchased: { textDecorationLine: 'line-through' },
  muted: { opacity: opacity.disabled },
  pressed: { opacity: opacity.pressed },
}));
