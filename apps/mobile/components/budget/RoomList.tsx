import {
  BOM_GROUP_NAMES,
  BOM_TEXTS,
  type Budget,
  type FloorBudget,
  formatMoney,
  groupItems,
  type RoomBudget,
  setBudgetTargetExcluded,
  splitBudgetByRoom,
} from '@atrio/engine';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFloorName } from '@/components/plan-editor/useElementNames';
import { AppText, ListRow, SectionHeading } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { BomList, type BomListFrame, type BomRow, createLineRow } from './BomList';
import { RoomRow } from './RoomRow';
import { SubtotalHeader } from './SubtotalHeader';

/** The subtotals of floors and rooms. A tap on a room lists its lines. */
export function RoomList({ budget, ...frame }: BomListFrame & { budget: Budget }): ReactNode {
  const { t } = useTranslation('budget');
  const project = useProject();
  const format = useBudgetFormat();
  const getFloorName = useFloorName();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const { floors, projectLines, roundingDifference } = useMemo(
    () => splitBudgetByRoom(project, budget),
    [project, budget],
  );

  function createRoomRows(roomBudget: RoomBudget): BomRow[] {
    const { key, lines } = roomBudget;
    const isExpanded = expandedKeys.includes(key);
    const nextKeys = isExpanded ? expandedKeys.filter((other) => other !== key) : [...expandedKeys, key];
    const element = (
      <RoomRow roomBudget={roomBudget} isExpanded={isExpanded} onPress={() => setExpandedKeys(nextKeys)} />
    );
    const lineRows = [...groupItems(isExpanded ? lines : [], (line) => line.groupId)].flatMap(
      ([groupId, groupLines]) => [
        {
          type: 'caption',
          key: `${key}:${groupId}`,
          element: (
            <AppText variant="caption" color="textSecondary" style={styles.caption}>
              {BOM_GROUP_NAMES[groupId][format.language]}
            </AppText>
          ),
        },
        ...groupLines.map((line) => createLineRow(line, key)),
      ],
    );
    return [{ type: 'room', key, element }, ...lineRows];
  }

  function createFloorRows({ floor, rooms, subtotal }: FloorBudget): BomRow[] {
    const element = (
      <SubtotalHeader
        name={getFloorName(floor)}
        subtotal={subtotal}
        parts={rooms}
        createCommand={(isExcluded) => (current) =>
          setBudgetTargetExcluded(current, { floorId: floor.id }, isExcluded)
        }
      />
    );
    return [{ type: 'floor', key: `floor:${floor.id}`, element }, ...rooms.flatMap(createRoomRows)];
  }

  const rows: BomRow[] = [
    ...floors.flatMap(createFloorRows),
    {
      type: 'heading',
      key: 'project',
      element: <SectionHeading title={BOM_TEXTS.wholeProject[format.language]} />,
    },
    ...projectLines.map((line) => createLineRow(line)),
  ];
  if (roundingDifference !== 0) {
    const amount = `${roundingDifference < 0 ? '−' : ''}${formatMoney(Math.abs(roundingDifference), format)}`;
    const element = (
      <ListRow
        title={t('rooms.rounding')}
        subtitle={t('rooms.roundingHint')}
        value={amount}
        hasDivider={false}
      />
    );
    rows.push({ type: 'rounding', key: 'rounding', element });
  }
  return <BomList rows={rows} {...frame} />;
}

const styles = StyleSheet.create({ caption: { paddingTop: spacing.md } });
