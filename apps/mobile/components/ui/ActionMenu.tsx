import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

/** A sheet of actions. It calls `onClose` before it runs the chosen action. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map((action, index) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          color={action.isDestructive ? 'danger' : 'text'}
          isMenuItem
          trailing={null}
          hasDivider={index < actions.length - 1}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
