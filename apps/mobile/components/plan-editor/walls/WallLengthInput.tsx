import type { Point } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, commitPendingDraft, FieldErrorGroup, IconButton, LengthField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { LengthInput } from '@/lib/editor-tools/editorTool';
import { LENGTH_RANGES } from '@/lib/lengthRanges';
import { showToast } from '@/lib/stores/toastStore';

import { useToolFeedbackStore } from '../canvas/toolFeedbackStore';

const ARROWS = [
  { name: 'left', icon: 'arrow-back', direction: [-1, 0] },
  { name: 'up', icon: 'arrow-up', direction: [0, 1] },
  { name: 'down', icon: 'arrow-down', direction: [0, -1] },
  { name: 'right', icon: 'arrow-forward', direction: [1, 0] },
] as const;

/** Takes the exact length of the next segment. An arrow or a tap in the plan gives its direction. */
export function WallLengthInput({
  onLengthInput,
}: {
  onLengthInput: (input: LengthInput) => void;
}): ReactNode {
  const { t } = useTranslation('walls');
  const typedLength = useToolFeedbackStore((state) => state.feedback.typedLength ?? null);

  function drawSegment(direction: Point): void {
    if (!commitPendingDraft()) return;
    const length = useToolFeedbackStore.getState().feedback.typedLength;
    if (length) onLengthInput({ type: 'length', length, direction });
    else showToast({ message: t('length.missing') });
  }

  return (
    <FieldErrorGroup>
      <View style={styles.row}>
        {/* Beside the field, the label keeps the bar's height, so the plan does not shift while the user draws. */}
        <AppText aria-hidden variant="caption" color="textSecondary">
          {t('length.label')}
        </AppText>
        <LengthField
          label={t('length.label')}
          isLabelHidden
          value={typedLength}
          range={LENGTH_RANGES.wallLength}
          onCommit={(length) => onLengthInput({ type: 'length', length })}
          containerStyle={styles.field}
        />
        {ARROWS.map(({ name, icon, direction }) => (
          <IconButton
            key={name}
            icon={icon}
            color="accent"
            label={t(`length.directions.${name}`)}
            onPress={() => drawSegment(direction)}
          />
        ))}
      </View>
    </FieldErrorGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1, marginLeft: spacing.sm },
});
