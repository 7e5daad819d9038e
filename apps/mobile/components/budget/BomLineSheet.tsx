import {
  BOM_TEXTS,
  type BomLine,
  type BudgetFormat,
  formatBomLine,
  formatDisplayQuantity,
  formatMeasurement,
  formatMoney,
  formatUnitPrice,
  hasRoundingDifference,
  type Measurement,
} from '@atrio/engine';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowElementInPlan } from '@/components/plan-editor/useShowElementInPlan';
import { AppText, ListRow, ScrollFrame, SectionHeading, Sheet } from '@/components/ui';
import { restrictLineBreaks } from '@/lib/budget/restrictLineBreaks';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { BomLineOptions } from './BomLineOptions';
import { BomLineParts, LineNote } from './BomLineParts';
import { CustomLineDialog } from './CustomLineDialog';
import { useMeasurementName } from './useMeasurementName';

/** A line with more measurements gets a virtualized list in a sheet of full height. */
const MAX_STATIC_ROW_COUNT = 12;

interface BomLineSheetProps {
  line: BomLine;
  onClose: () => void;
}

function formatLineArithmetic(line: BomLine, format: BudgetFormat): string {
  const { displayQuantity, displayPrice, unit, total } = line;
  if (unit === '%') return `${formatBomLine(line, format).quantity} = ${formatMoney(total, format)}`;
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
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <CustomLineDialog line={line} onClose={onClose} />;

  // The hours of a trade are listed by line, and not by element.
  const measurements = line.itemKind === 'labor' ? [] : line.measurements;
  const isVirtualized = measurements.length > MAX_STATIC_ROW_COUNT;
  const options = (
    <>
      <BomLineOptions line={line} onEdit={() => setIsEditing(true)} />
      <BomLineParts line={line} />
      {measurements.length > 0 && (
        <SectionHeading
          title={t('line.elements')}
          trailing={
            measurements.some(({ element }) => element) && (
              <AppText variant="caption" color="textSecondary">
                {t('line.elementsHint')}
              </AppText>
            )
          }
        />
      )}
    </>
  );
  const roundingNote =
    measurements.length > 0 && hasRoundingDifference(line, format.unitSystem) ? (
      <LineNote text={t('line.roundingNote')} />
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
              data={measurements}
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
          {measurements.map((measurement, index) => (
            <MeasurementRow key={index} measurement={measurement} onNavigate={onClose} />
          ))}
          {roundingNote}
        </>
      )}
    </Sheet>
  );
}
