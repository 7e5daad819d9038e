import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, commitPendingDraft } from '@/components/ui';

interface SubmitButtonProps {
  label: string;
  onSubmit: () => void;
}

/** Commits the text that is being typed when it is pressed, and calls `onSubmit` unless the field rejects it. */
export function SubmitButton({ label, onSubmit }: SubmitButtonProps): ReactNode {
  function submitDraft(): void {
    if (commitPendingDraft()) onSubmit();
  }

  return (
    // The root view would commit the draft at the start of the touch and discard the result.
    <View onTouchStart={(event) => event.stopPropagation()}>
      <Button label={label} onPress={submitDraft} />
    </View>
  );
}
