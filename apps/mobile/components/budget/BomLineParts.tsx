import {
  type BomLine,
  type BudgetRateId,
  formatDisplayQuantity,
  formatLaborParts,
  formatLineSize,
  formatUnitPrice,
  splitLineBySize,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, ListRow, SectionHeading } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

export function LineNote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      {text}
    </AppText>
  );
}

/** What a line consists of: the work of a trade, the base of a percentage, or the sizes of walls and openings. */
export function BomLineParts({ line }: { line: BomLine }): ReactNode {
  const { t } = useTranslation('budget');
  const project = useProject();
  const format = useBudgetFormat();

  if (line.itemKind === 'rate') return <LineNote text={t(`rates.notes.${line.itemId as BudgetRateId}`)} />;
  if (line.itemKind === 'labor') {
    return (
      <>
        <SectionHeading title={t('line.hours')} />
        {formatLaborParts(line, format).map(({ name, arithmetic }, index) => (
          <ListRow key={index} title={name} subtitle={arithmetic} />
        ))}
        <LineNote text={t('line.roundingNote')} />
      </>
    );
  }
  if (!line.measurements.some(({ size }) => size)) return null;
  const hasScaledEstimate =
    line.itemKind === 'opening' && line.unit === 'unit' && line.displayPrice !== null && !line.isOverridden;
  return (
    <>
      <SectionHeading title={t('line.sizes')} />
      {splitLineBySize(project, line).map((part, index) => (
        <ListRow
          key={index}
          title={formatLineSize(part, format) || t('summary.otherGroups')}
          subtitle={
            hasScaledEstimate
              ? t('line.sizeEstimate', { price: formatUnitPrice(part.displayPrice, format) })
              : undefined
          }
          value={formatDisplayQuantity(part.displayQuantity, part.unit, format)}
        />
      ))}
      {hasScaledEstimate && <LineNote text={t('line.sizeNote')} />}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.md } });
