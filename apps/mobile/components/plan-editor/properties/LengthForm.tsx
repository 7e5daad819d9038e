import { useRef, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, FieldErrorGroup, LengthField, type SubmitDraft } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface LengthFormProps extends ComponentProps<typeof LengthField> {
  submitLabel: string;
  /** Called when the button is pressed, unless the field rejects its text. */
  onSubmit: () => void;
}

/** A length field whose text waits for the button beside it. */
export function LengthForm({ submitLabel, onSubmit, ...fieldProps }: LengthFormProps): ReactNode {
  const submitRef = useRef<SubmitDraft>(null);

  function submitLength(): void {
    if (submitRef.current?.()) onSubmit();
  }

  return (
    <View style={styles.form}>
      <FieldErrorGroup>
        <View style={styles.row}>
          <LengthField {...fieldProps} submitRef={submitRef} containerStyle={styles.field} />
          <Button label={submitLabel} onPress={submitLength} />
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
