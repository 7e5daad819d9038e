import {
  addCustomLine,
  type BomLine,
  formatNumber,
  formatUnitPrice,
  MAX_NAME_LENGTH,
  parseDecimal,
  parseMoney,
  updateCustomLine,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, FieldRow, TextField } from '@/components/ui';
import { KEYBOARD_TYPES, NUMERIC_INPUT_PROPS } from '@/components/ui/numericInput';
import { useApplyCommand } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { useCommandErrorMessage } from '@/lib/hooks/useCommandErrorMessage';

import { usePriceErrorMessage } from './usePriceErrorMessage';

type FieldName = 'name' | 'quantity' | 'unitPrice';

interface CustomLineDialogProps {
  /** The line to edit. Without it, the dialog adds one. */
  line?: BomLine;
  onClose: () => void;
}

export function CustomLineDialog({ line, onClose }: CustomLineDialogProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const applyCommand = useApplyCommand();
  const getCommandErrorMessage = useCommandErrorMessage();
  const getPriceErrorMessage = usePriceErrorMessage();
  const formatValue = (value: number): string =>
    formatNumber(value, format.language, { minFractionDigits: 0, hasGrouping: false });
  const [texts, setTexts] = useState<Record<FieldName, string>>({
    name: line?.name[format.language] ?? '',
    quantity: formatValue(line?.quantity ?? 1),
    unitPrice: formatUnitPrice(line?.displayPrice ?? null, format),
  });
  const [error, setError] = useState<{ field?: string; message: string } | null>(null);

  function submitLine(): void {
    const name = texts.name.trim();
    const quantity = parseDecimal(texts.quantity);
    const unitPrice = parseMoney(texts.unitPrice, format);
    if (name === '') return setError({ field: 'name', message: t('custom.missingName') });
    if (quantity === null) return setError({ field: 'quantity', message: t('custom.invalidQuantity') });
    if (typeof unitPrice === 'string')
      return setError({ field: 'unitPrice', message: getPriceErrorMessage(unitPrice, 'unit') });
    const fields = { name, quantity, unitPrice };
    const result = applyCommand((project) =>
      line ? updateCustomLine(project, line.itemId, fields) : addCustomLine(project, fields),
    );
    if (result.ok) onClose();
    else setError({ field: result.error.field, message: getCommandErrorMessage(result.error, formatValue) });
  }

  function renderField(field: FieldName): ReactNode {
    const inputProps =
      field === 'name'
        ? { autoFocus: true, maxLength: MAX_NAME_LENGTH, placeholder: t('custom.namePlaceholder') }
        : { ...NUMERIC_INPUT_PROPS, keyboardType: KEYBOARD_TYPES.unsigned };
    return (
      <TextField
        {...inputProps}
        label={t(`custom.fields.${field}`)}
        value={texts[field]}
        errorMessage={error?.field === field ? error.message : null}
        onChangeText={(text) => {
          setTexts({ ...texts, [field]: text });
          setError(null);
        }}
        onSubmitEditing={submitLine}
      />
    );
  }

  return (
    <Dialog
      title={t(line ? 'custom.edit' : 'custom.add')}
      confirm={{ label: t('custom.save'), onPress: submitLine }}
      onClose={onClose}
    >
      {renderField('name')}
      <FieldRow>
        {renderField('quantity')}
        {renderField('unitPrice')}
      </FieldRow>
    </Dialog>
  );
}
