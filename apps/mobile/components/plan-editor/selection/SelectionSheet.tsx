import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import { getExistingElements } from '@/lib/editor-tools/select/elementGroups';
import type { MultiSelectOptions } from '@/lib/editor-tools/select/multiSelectTool';
import { useProject } from '@/lib/hooks';

import type { ToolOptionsProps } from '../editorProps';
import { SelectionRows } from './SelectionRows';
import { SharedFields } from './SharedFields';

/** The sheet behind More in the selection bar. */
export function SelectionSheet({
  floorId,
  options,
  onOptionsChange,
}: ToolOptionsProps<MultiSelectOptions>): ReactNode {
  const { t } = useTranslation('editor');
  const project = useProject();
  if (!options.isSheetOpen) return null;

  const elements = getExistingElements(project, options.elements);
  const closeSheet = (): void => onOptionsChange({ ...options, isSheetOpen: false });
  return (
    <Sheet title={t('selection.count', { count: elements.length })} onClose={closeSheet}>
      <SelectionRows floorId={floorId} onClose={closeSheet} />
      <SharedFields elements={elements} />
    </Sheet>
  );
}
