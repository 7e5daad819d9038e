import type { PricedItem } from '@atrio/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, FieldErrorGroup } from '@/components/ui';
import { opacity, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/lib/hooks';
import { createThemedStyles } from '@/lib/theme';

import { ItemPicture } from './ItemPicture';

/** The mark and the last two words of `caption`, such as "per side", wrap together. */
function appendDisclosureMark(caption: string): string {
  return `${caption.replace(/ (?=\S+$)/, '\u00a0')}\u00a0›`;
}

interface PriceRowProps {
  item: PricedItem;
  caption: string;
  isMuted?: boolean;
  onPress?: () => void;
  /** A PriceField and the controls beside it. Its error message is displayed below the whole row. */
  children: ReactNode;
}

export function PriceRow({ item, caption, isMuted = false, onPress, children }: PriceRowProps): ReactNode {
  const styles = useStyles();
  const name = item.name[useLanguage()];

  return (
    <View style={styles.row}>
      {/* The button lies behind the content, so that the price field is not nested in it. */}
      {onPress && (
        <AppPressable
          role="button"
          aria-label={`${name}, ${caption}`}
          onPress={onPress}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        />
      )}
      <FieldErrorGroup>
        <View style={styles.columns}>
          <View aria-hidden={onPress !== undefined} style={styles.label}>
            <View style={isMuted && styles.muted}>
              <ItemPicture itemId={item.itemId} itemKind={item.itemKind} />
            </View>
            <View style={styles.texts}>
              <AppText variant="bodyStrong" color={isMuted ? 'textSecondary' : 'text'}>
                {name}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {onPress ? appendDisclosureMark(caption) : caption}
              </AppText>
            </View>
          </View>
          <View style={styles.amounts}>{children}</View>
        </View>
      </FieldErrorGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  columns: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  label: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'none',
  },
  texts: { flex: 1 },
  amounts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  muted: { opacity: opacity.disabled },
  button: { position: 'absolute', top: 0, bottom: 0, left: -spacing.lg, right: -spacing.lg },
  pressed: { backgroundColor: colors.border },
}));
