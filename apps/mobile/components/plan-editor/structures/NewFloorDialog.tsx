import { findFloorBelow } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, SwitchRow } from '@/components/ui';
import { requiresNewFloor, type StairToolOptions } from '@/lib/editor-tools/structures/stairTool';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { ToolOptionsProps } from '../editorProps';
import { useFloorName } from '../useElementNames';

/** Offers to add the floor that a stair on the top floor would lead to. */
export function NewFloorDialog({
  floorId,
  options,
  onOptionsChange,
}: ToolOptionsProps<StairToolOptions>): ReactNode {
  const { t } = useTranslation('structures');
  const project = useProject();
  const getFloorName = useFloorName();
  const activateTool = useEditorStore((state) => state.activateTool);
  const [copiesOuterWalls, setCopiesOuterWalls] = useState(true);
  if (!requiresNewFloor(project, floorId, options.direction) || options.newFloor?.aboveFloorId === floorId)
    return null;

  const floorBelow = findFloorBelow(project, floorId);
  return (
    <Dialog
      title={t('newFloor.title')}
      message={t('newFloor.message')}
      onClose={() => activateTool('select')}
      confirm={{
        label: t('newFloor.confirm'),
        onPress: () => onOptionsChange({ ...options, newFloor: { aboveFloorId: floorId, copiesOuterWalls } }),
      }}
    >
      <SwitchRow
        title={t('newFloor.copyWalls')}
        value={copiesOuterWalls}
        onChange={setCopiesOuterWalls}
        hasDivider={false}
      />
      {floorBelow && (
        <Button
          variant="link"
          icon="arrow-down-outline"
          label={t('newFloor.goDown', { floorName: getFloorName(floorBelow) })}
          onPress={() => onOptionsChange({ ...options, direction: 'down' })}
        />
      )}
    </Dialog>
  );
}
