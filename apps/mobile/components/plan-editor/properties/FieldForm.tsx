import { type ReactNode, type Ref, useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, FieldErrorGroup, type SubmitDraft } from '@/components/ui';
import { spacing } from '@/constants/theme';

export interface SubmitProps {
  submitLabel: string;
  submitVariant?: 'primary' | 'secondary';
  /** Called when the button is pressed, unless the field rejects its text. */
  onSubmit: () => void;
}

interface FieldFormProps extends SubmitProps {
  /** Renders a field with `fieldProps`. */
  children: (fieldProps: { submitRef: Ref<SubmitDraft>; containerStyle: ViewStyle }) => ReactNode;
}

/** A field whose text waits for the button beside it. */
export function FieldForm({ submitLabel, submitVariant, onSubmit, children }: FieldFormProps): ReactNode {
  const submitRef = useRef<SubmitDraft>(null);

  function submitField(): void {
    if (submitRef.current?.()) onSubmit();
  }

  return (
    <View style={styles.form}>
      <FieldErrorGroup>
        <View style={styles.row}>
          {children({ submitRef, containerStyle: styles.field })}
          <Button variant={submitVariant} label={submitLabel} onPress={submitField} />
        </View>
      </FieldErrorGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
});
