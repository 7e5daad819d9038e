import type { ComponentProps, ReactNode } from 'react';

import { LengthField } from '@/components/ui';

import { FieldForm, type SubmitProps } from './FieldForm';

/** A length field whose text waits for the button beside it. */
export function LengthForm({
  submitLabel,
  submitVariant,
  onSubmit,
  ...props
}: ComponentProps<typeof LengthField> & SubmitProps): ReactNode {
  return (
    <FieldForm submitLabel={submitLabel} submitVariant={submitVariant} onSubmit={onSubmit}>
      {(fieldProps) => <LengthField {...props} {...fieldProps} />}
    </FieldForm>
  );
}
