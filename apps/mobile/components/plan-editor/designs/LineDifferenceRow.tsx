import { formatBomLine } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { LineDifference } from '@/lib/designs/designComparison';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { createThemedStyles } from '@/lib/theme';

/** A budget line, with its cost and quantity under each of the compared designs. */
export function LineDifferenceRow({
  difference: { name, groupName, lines },
}: {
  difference: LineDifference;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('designs');
  const format = useBudgetFormat();
  const columns = lines.map((line) => line && formatBomLine(line, format));

  return (
    <View accessible style={styles.row}>
      <View style={styles.names}>
        <AppText variant="rowTitle">{name[format.language]}</AppText>
        <AppText variant="caption" color="textSecondary">
          {groupName[format.language]}
        </AppText>
      </View>
      <View style={styles.columns}>
        {columns.map((texts, index) => (
          <View key={index} style={styles.column}>
            <AppText variant="row" color={texts ? 'text' : 'textSecondary'}>
              {texts?.total ?? '—'}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {texts?.quantity ?? t('compare.absent')}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  columns: { flexDirection: 'row', gap: spacing.sm },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  column: { flex: 1 },
}));
