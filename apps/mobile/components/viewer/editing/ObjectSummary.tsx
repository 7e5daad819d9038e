import { getObjectSize, type PlacedObject } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useObjectName } from '@/components/plan-editor/objects/useObjectName';
import { AppPressable, FigureText, IconButton, MarqueeText } from '@/components/ui';
import { opacity, sizes, spacing } from '@/constants/theme';
import { formatFootprint } from '@/lib/catalog/formatFootprint';
import { useDisplayFormat } from '@/lib/hooks';
import { createThemedStyles } from '@/lib/theme';

interface ObjectSummaryProps {
  object: PlacedObject;
  /** True beside the tools, false above them. */
  isInline: boolean;
  onPress: () => void;
  onDone: () => void;
}

const INLINE_WIDTH = 230;

/** The name and size of the selected object, which open its sheet. */
export function ObjectSummary({ object, isInline, onPress, onDone }: ObjectSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['sceneEditing', 'common']);
  const getObjectName = useObjectName();
  const displayFormat = useDisplayFormat();
  const name = getObjectName(object);
  const sizeText = formatFootprint(getObjectSize(object), displayFormat);
  return (
    <View style={[styles.summary, isInline ? styles.inline : styles.stacked]}>
      <AppPressable
        role="button"
        aria-label={t('details')}
        aria-valuetext={`${name}, ${sizeText}`}
        onPress={onPress}
        style={({ pressed }) => [styles.texts, pressed && styles.pressed]}
      >
        <MarqueeText variant="rowTitle" backgroundColor="surface">
          {name}
        </MarqueeText>
        <FigureText variant="captionStrong" color="accent">
          {t('resize', { sizeText })}
        </FigureText>
      </AppPressable>
      <IconButton icon="checkmark" label={t('common:actions.done')} onPress={onDone} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderColor: colors.border,
  },
  stacked: { borderBottomWidth: StyleSheet.hairlineWidth },
  inline: { width: INLINE_WIDTH, flexShrink: 1, borderLeftWidth: StyleSheet.hairlineWidth },
  texts: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
}));
