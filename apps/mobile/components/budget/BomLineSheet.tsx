import {
  BOM_TEXTS,
  type BomLine,
  type BudgetFormat,
  formatDisplayQuantity,
  formatMeasurement,
  formatMoney,
  formatUnitPrice,
  hasRoundingDifference,
  type Measurement,
} from '@atrio/engine';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShowElementInPlan } from '@/components/plan-editor/useShowElementInPlan';
import { AppText, ListRow, ScrollFrame, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { restrictLineBreaks } from '@/lib/budget/restrictLineBreaks';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { BomLineOptions } from './BomLineOptions';
import { useMeasurementName } from './useMeasurementName';

/** A line with more measurements gets a virtualized list in a sheet of full height. */
const MAX_STATIC_ROW_COUNT = 12;

interface BomLineSheetProps {
  line: BomLine;
  onClose: () => void;
}

function formatLineArithmetic(
  { displayQuantity, displayPrice, unit, total }: BomLine,
  format: BudgetFormat,
): string {
  const quantity = formatDisplayQuantity(displayQuantity, unit, format);
  if (displayPrice === null) return `${quantity} · ${BOM_TEXTS.noPrice[format.language]}`;
  return `${quantity} × ${formatUnitPrice(displayPrice, format)} = ${formatMoney(total, format)}`;
}

function MeasurementRow({
  measurement,
  onNavigate,
}: {
  measurement: Measurement;
  onNavigate: () => void;
}): ReactNode {
  const format = useBudgetFormat();
  const getMeasurementName = useMeasurementName();
  const showElementInPlan = useShowElementInPlan();
  const texts = {
    title: getMeasurementName(measurement),
    subtitle: restrictLineBreaks(formatMeasurement(measurement, format)),
  };
  const { element } = measurement;
  if (!element) return <ListRow {...texts} />;
  return (
    <ListRow
      {...texts}
      onPress={() => {
        onNavigate();
        showElementInPlan(element);
      }}
    />
  );
}

/** The arithmetic of a line for each of its elements. */
export function BomLineSheet({ line, onClose }: BomLineSheetProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const bottomInset = useBottomInset();
  const isVirtualized = line.measurements.length > MAX_STATIC_ROW_COUNT;
  const options = <BomLineOptions line={line} />;
  const roundingNote = hasRoundingDifference(line, format.unitSystem) ? (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      {t('line.roundingNote')}
    </AppText>
  ) : null;

  return (
    <Sheet
      title={line.name[format.language]}
      subtitle={formatLineArithmetic(line, format)}
      isScrollable={!isVirtualized}
      onClose={onClose}
    >
      {isVirtualized ? (
        <ScrollFrame bottomInset={bottomInset}>
          {(scrollProps) => (
            <FlashList
              data={line.measurements}
              renderItem={({ item }) => <MeasurementRow measurement={item} onNavigate={onClose} />}
              ListHeaderComponent={options}
              ListFooterComponent={roundingNote}
              {...scrollProps}
            />
          )}
        </ScrollFrame>
      ) : (
        <>
          {options}
          {line.measurements.map((measurement, index) => (
            <MeasurementRow key={index} measurement={measurement} onNavigate={onClose} />
          ))}
          {roundingNote}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.md },
});
