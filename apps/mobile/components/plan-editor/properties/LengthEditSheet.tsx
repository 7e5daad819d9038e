import { type CommandResult, getDistance } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LengthField, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { EDITOR_NAMESPACES, type LengthEdit } from '@/lib/editor-tools/editorTool';
import { useApplyCommand } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { SubmitButton } from './SubmitButton';

/** Asks for the new value of a dimension that the user tapped. */
export function LengthEditSheet({ lengthEdit }: { lengthEdit: LengthEdit }): ReactNode {
  const { t } = useTranslation(EDITOR_NAMESPACES);
  const applyCommand = useApplyCommand();
  const setLengthEdit = useEditorStore((state) => state.setLengthEdit);

  function commitLength(length: number): CommandResult {
    const result = applyCommand(lengthEdit.createCommand(length));
    if (result.ok) setLengthEdit(null);
    return result;
  }

  return (
    <Sheet title={t(lengthEdit.title)} isModal={false} onClose={() => setLengthEdit(null)}>
      <View style={styles.row}>
        <LengthField
          key={lengthEdit.segment.join()}
          label={t(lengthEdit.title)}
          isLabelHidden
          autoFocus
          value={getDistance(...lengthEdit.segment)}
          min={0}
          onCommit={commitLength}
          containerStyle={styles.field}
        />
        <SubmitButton label={t('lengthDialog.apply')} onSubmit={() => setLengthEdit(null)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
