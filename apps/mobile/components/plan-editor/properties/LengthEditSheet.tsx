import type { CommandResult } from '@atrio/engine';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, LengthField, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { EDITOR_NAMESPACES, type LengthEdit } from '@/lib/editor-tools/editorTool';
import { useApplyCommand } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

/** Asks for the new value of a dimension that the user tapped. */
export function LengthEditSheet({ lengthEdit }: { lengthEdit: LengthEdit }): ReactNode {
  const { t } = useTranslation(EDITOR_NAMESPACES);
  const applyCommand = useApplyCommand();
  const setLengthEdit = useEditorStore((state) => state.setLengthEdit);
  const setSheetHeight = useEditorStore((state) => state.setSheetHeight);
  const hasDraftRef = useRef(false);

  function commitLength(length: number): CommandResult {
    const result = applyCommand(lengthEdit.createCommand(length));
    if (result.ok) setLengthEdit(null);
    return result;
  }

  function applyDraft(): void {
    // The field commits its draft when it loses focus.
    if (hasDraftRef.current) Keyboard.dismiss();
    else setLengthEdit(null);
    hasDraftRef.current = false;
  }

  return (
    <Sheet
      title={t(lengthEdit.title)}
      isModal={false}
      onHeightChange={setSheetHeight}
      onClose={() => setLengthEdit(null)}
    >
      <View style={styles.row}>
        <LengthField
          label={t(lengthEdit.title)}
          isLabelHidden
          autoFocus
          value={lengthEdit.length}
          min={0}
          onChange={() => {
            hasDraftRef.current = true;
          }}
          onCommit={commitLength}
          containerStyle={styles.field}
        />
        <Button label={t('lengthDialog.apply')} onPress={applyDraft} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
