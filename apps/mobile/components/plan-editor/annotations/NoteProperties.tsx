import {
  addVectors,
  type CommandResult,
  type EntityChanges,
  findEntity,
  MAX_NOTE_LENGTH,
  type Point,
  updateNote,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DraftField, SwitchRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useApplyCommand, useProject } from '@/lib/hooks';

import type { ElementPropertiesProps } from '../editorProps';
import { ElementSheet } from '../properties/ElementSheet';

/** From the center of a note to the tip of its new arrow, in meters. */
const NEW_ARROW_OFFSET: Point = [-0.8, -1.6];
/** Fits between the sheet's header and the keyboard on a small phone. */
const TEXT_FIELD_HEIGHT = 64;

export function NoteProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('annotations');
  const applyCommand = useApplyCommand();
  const note = findEntity(useProject(), 'notes', elementId);
  if (!note) return null;

  const isNew = note.text === t('note.initialText');
  const applyChanges = (changes: EntityChanges<'notes'>): CommandResult =>
    applyCommand((project) => updateNote(project, elementId, changes));

  return (
    <ElementSheet element={{ kind: 'note', id: elementId }} title={t('note.title')} moreFields={null}>
      <DraftField
        label={t('note.text', { maxLength: MAX_NOTE_LENGTH })}
        value={note.text}
        multiline
        returnKeyType="default"
        maxLength={MAX_NOTE_LENGTH}
        autoFocus={isNew}
        selectTextOnFocus={isNew}
        style={styles.text}
        onCommit={(text) => (text.trim() === '' ? t('note.emptyText') : applyChanges({ text }))}
      />
      <SwitchRow
        title={t('note.arrow')}
        value={note.arrowTip !== null}
        hasDivider={false}
        onChange={(hasArrow) =>
          applyChanges({ arrowTip: hasArrow ? addVectors(note.position, NEW_ARROW_OFFSET) : null })
        }
      />
    </ElementSheet>
  );
}

const styles = StyleSheet.create({
  text: { height: TEXT_FIELD_HEIGHT, paddingVertical: spacing.sm, textAlignVertical: 'top' },
});
