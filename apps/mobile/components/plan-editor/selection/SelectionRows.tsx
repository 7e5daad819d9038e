import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type MenuAction } from '@/components/ui';
import { getOwnFloorElements, getProjectElements } from '@/lib/editor-tools/select/elementGroups';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { FloorProps } from '../editorProps';
import { usePasteAction } from './usePasteAction';

interface SelectionRowsProps extends FloorProps {
  onClose: () => void;
}

/** The rows of a sheet that select a floor or the whole project, and paste. */
export function SelectionRows({ floorId, onClose }: SelectionRowsProps): ReactNode {
  const { t } = useTranslation('editor');
  const project = useProject();
  const selectElements = useEditorStore((state) => state.selectElements);
  const pasteAction = usePasteAction(floorId);
  const floorAction: MenuAction = {
    icon: { material: 'select-all' },
    label: t('selection.selectFloor'),
    onPress: () => selectElements(getOwnFloorElements(project, floorId)),
  };
  const projectAction: MenuAction = {
    icon: 'home-outline',
    label: t('selection.selectProject'),
    onPress: () => selectElements(getProjectElements(project)),
  };

  return [floorAction, project.floors.length > 1 && projectAction, pasteAction].map(
    (action) =>
      action && (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          trailing={null}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ),
  );
}
