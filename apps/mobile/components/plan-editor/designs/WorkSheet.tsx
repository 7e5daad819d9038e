import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, SectionHeading, Sheet } from '@/components/ui';
import { createWorkList, type WorkSection } from '@/lib/designs/workList';
import { useProject } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { useFloorName, useRoomName } from '../useElementNames';
import { NoWorkState } from './NoWorkState';
import { StructuralNotice } from './StructuralNotice';

interface WorkSheetProps {
  designName: string;
  onClose: () => void;
}

/** The work of the active design in plain words, by room. */
export function WorkSheet({ designName, onClose }: WorkSheetProps): ReactNode {
  const { t } = useTranslation('designs');
  const project = useProject();
  const getRoomName = useRoomName();
  const getFloorName = useFloorName();
  const sections = createWorkList(t, project, useBudgetFormat());

  function getTitle({ floor, room }: WorkSection): string {
    const name = room ? getRoomName(room) : t('work.shared');
    return project.floors.length > 1 ? `${name} · ${getFloorName(floor)}` : name;
  }

  return (
    <Sheet title={t('work.title')} subtitle={designName} onClose={onClose}>
      {sections.length === 0 && <NoWorkState />}
      <StructuralNotice />
      {sections.map((section) => (
        <Fragment key={(section.room ?? section.floor).id}>
          <SectionHeading title={getTitle(section)} />
          {section.tasks.map(({ text, quantity, isNew }) => (
            <ListRow
              key={text}
              leading={
                <Icon
                  name={isNew ? 'add-circle-outline' : 'remove-circle-outline'}
                  color={isNew ? 'accent' : 'danger'}
                />
              }
              title={text}
              value={quantity}
            />
          ))}
        </Fragment>
      ))}
    </Sheet>
  );
}
