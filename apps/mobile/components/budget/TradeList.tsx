import { type BomGroup, type Budget, MAX_CUSTOM_LINE_COUNT, setBomGroupExcluded } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DesignActions } from '@/components/plan-editor/designs/DesignActions';
import { ListRow } from '@/components/ui';
import { useLanguage } from '@/lib/hooks';

import { BomList, type BomListFrame, type BomRow, createLineRow } from './BomList';
import { CustomLineDialog } from './CustomLineDialog';
import { SubtotalHeader } from './SubtotalHeader';

interface TradeListProps extends BomListFrame {
  budget: Budget;
  floorId: string | undefined;
}

/** The lines of a budget by group, with the action that adds one of the user's own. */
export function TradeList({ budget: { groups }, floorId, ...frame }: TradeListProps): ReactNode {
  const { t } = useTranslation('budget');
  const language = useLanguage();
  const [isAddingLine, setIsAddingLine] = useState(false);
  const customLineCount = groups.find(({ id }) => id === 'custom')?.lines.length ?? 0;
  const canAddLine = floorId === undefined && customLineCount < MAX_CUSTOM_LINE_COUNT;

  function createGroupRows({ id, name, lines, subtotal }: BomGroup): BomRow[] {
    const element = (
      <SubtotalHeader
        name={name[language]}
        subtotal={subtotal}
        parts={lines}
        createCommand={(isExcluded) => (project) =>
          setBomGroupExcluded(project, id, isExcluded, lines[0].location)
        }
      />
    );
    return [{ type: 'group', key: id, element }, ...lines.map((line) => createLineRow(line))];
  }

  const addRow: BomRow = {
    type: 'add',
    key: 'add',
    element: (
      <ListRow
        icon="add"
        color="accent"
        title={t('custom.add')}
        trailing={null}
        onPress={() => setIsAddingLine(true)}
      />
    ),
  };
  const rows = [
    ...groups.filter(({ id }) => id !== 'extras').flatMap(createGroupRows),
    ...(canAddLine ? [addRow] : []),
    ...groups.filter(({ id }) => id === 'extras').flatMap(createGroupRows),
    { type: 'designs', key: 'designs', element: <DesignActions /> },
  ];
  return (
    <>
      <BomList rows={rows} filterKey={floorId} {...frame} />
      {isAddingLine && <CustomLineDialog onClose={() => setIsAddingLine(false)} />}
    </>
  );
}
