import {
  type CommandResult,
  formatLengthInput,
  formatNumber,
  getDisplayUnit,
  roundToStep,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FieldForm, type SubmitProps } from '@/components/plan-editor/properties/FieldForm';
import { LengthForm } from '@/components/plan-editor/properties/LengthForm';
import { NumberField, SwitchRow } from '@/components/ui';
import { useDisplayFormat, useProject } from '@/lib/hooks';
import { useIsKeyboardVisible } from '@/lib/hooks/useKeyboardHeight';
import { getFloorArea, isScaleEstimated, MAX_SCALE_FACTOR } from '@/lib/floor-scale/scaleReferences';

interface ScaleFormProps {
  floorId: string;
  onScale: (factor: number) => CommandResult;
}

/** Returns the props that both forms share. `currentText` is the value that the plan has now. */
function useFormProps(floorId: string, currentText: string): SubmitProps & { placeholder: string } {
  const { t } = useTranslation('importer');
  const isEstimated = isScaleEstimated(useProject(), floorId);
  return {
    placeholder: isEstimated ? `≈ ${currentText}` : currentText,
    submitLabel: t('trace.setScale'),
    submitVariant: isEstimated ? 'primary' : 'secondary',
    onSubmit: Keyboard.dismiss,
  };
}

/** Asks for the real value of a `length` of the plan. */
export function LengthScaleForm({
  floorId,
  label,
  length,
  onScale,
}: ScaleFormProps & { label: string; length: number }): ReactNode {
  const displayFormat = useDisplayFormat();
  const formProps = useFormProps(
    floorId,
    formatLengthInput(roundToStep(length, 0.01), displayFormat, 'feet'),
  );
  const [min, max] = [length / MAX_SCALE_FACTOR, length * MAX_SCALE_FACTOR];
  return (
    <LengthForm
      label={label}
      value={null}
      range={{ min, max, typical: [min, max] }}
      onCommit={(realLength) => onScale(realLength / length)}
      {...formProps}
    />
  );
}

export function AreaScaleForm({ floorId, onScale }: ScaleFormProps): ReactNode {
  const { t } = useTranslation('picturePlan');
  const project = useProject();
  const { unitSystem, language } = useDisplayFormat();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [includesPartitions, setIncludesPartitions] = useState(false);
  const [typedArea, setTypedArea] = useState<number | null>(null);
  const unit = getDisplayUnit('m2', unitSystem);
  const area = getFloorArea(project, floorId, includesPartitions) / unit.size;
  const { placeholder, ...submitProps } = useFormProps(
    floorId,
    formatNumber(area, language, { fractionDigits: 1, hasGrouping: false }),
  );

  function commitArea(realArea: number): CommandResult {
    const result = onScale(Math.sqrt(realArea / area));
    if (result.ok) setTypedArea(realArea * unit.size);
    return result;
  }

  function changeAreaKind(value: boolean): void {
    setIncludesPartitions(value);
    if (typedArea !== null) onScale(Math.sqrt(typedArea / getFloorArea(project, floorId, value)));
  }

  return (
    <>
      <FieldForm {...submitProps}>
        {(fieldProps) => (
          <NumberField
            {...fieldProps}
            label={t('scale.floorArea')}
            value={null}
            placeholder={placeholder}
            suffix={unit.symbol}
            min={Math.ceil(area / MAX_SCALE_FACTOR ** 2)}
            max={Math.floor(area * MAX_SCALE_FACTOR ** 2)}
            onCommit={commitArea}
          />
        )}
      </FieldForm>
      {!isKeyboardVisible && (
        <SwitchRow
          title={t('scale.includesPartitions')}
          hasDivider={false}
          value={includesPartitions}
          onChange={changeAreaKind}
        />
      )}
    </>
  );
}
