import { findCatalogItem } from '@atrio/catalog';
import { type DisplayFormat, formatArea } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Badge, Icon } from '@/components/ui';
import { opacity, sizes, spacing, type Tone } from '@/constants/theme';
import type { ReasonGroup } from '@/lib/projects/importSummary';
import { createThemedStyles } from '@/lib/theme';

interface ReasonRowProps {
  title: string;
  group: ReasonGroup<unknown>;
  tone: Tone;
  displayFormat: DisplayFormat;
}

/** One reason for adjusting or skipping items. A tap lists them. */
export function ReasonRow({ title, group, tone, displayFormat }: ReasonRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('importer');
  const [isExpanded, setIsExpanded] = useState(false);

  function formatEntry({
    kind,
    name,
    count,
    area,
    catalogId,
  }: ReasonGroup<unknown>['entries'][number]): string {
    const kindName = t(`itemKinds.${kind}`);
    const needsKind = kind !== 'furniture' && kind !== 'opening';
    const label = name && needsKind ? `${kindName}: ${name}` : name || kindName;
    const replacementName = findCatalogItem(catalogId ?? '')?.name[displayFormat.language];
    return [
      label,
      area !== undefined && `(${formatArea(area, displayFormat)})`,
      replacementName && `→ ${replacementName}`,
      count > 1 && `× ${count}`,
    ]
      .filter(Boolean)
      .join(' ');
  }

  return (
    <View style={styles.container}>
      <AppPressable
        role="button"
        aria-label={`${title}, ${group.count}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <AppText style={styles.title}>{title}</AppText>
        <View>
          <Badge label={String(group.count)} tone={tone} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={sizes.smallIcon} color="textDisabled" />
      </AppPressable>
      {isExpanded && (
        <AppText color="textSecondary" style={styles.entries}>
          {group.entries.map(formatEntry).join('\n')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: opacity.pressed },
  title: { flex: 1 },
  entries: {
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
}));
