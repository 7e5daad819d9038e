import { type Floor, getSortedFloors, sumBy } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ListRow, RadioRow, Sheet } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { useMeasureText } from '@/lib/hooks/useMeasureText';
import { getVisibleChipIndices } from '@/lib/layout/visibleChips';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useActiveFloor } from '../useActiveFloor';
import { useFloorName } from '../useElementNames';
import { AddFloorSheet } from './AddFloorSheet';
import { FloorSheet } from './FloorSheet';

const CHIP_GAP = spacing.xs;
/** The padding of a chip, its border and the gap after it. */
const CHIP_MARGINS = 2 * (spacing.md + 1) + CHIP_GAP;
const ACTIVE_ICON_WIDTH = spacing.lg + spacing.xs;

/** A chip for each floor that fits whole, and a list for the others. A tap on the active floor's chip opens its sheet. */
export function FloorSelector(): ReactNode {
  const { t } = useTranslation('editor');
  const floors = getSortedFloors(useProject());
  const activeFloor = useActiveFloor();
  const getFloorName = useFloorName();
  const activateFloor = useEditorStore((state) => state.activateFloor);
  const [openSheet, setOpenSheet] = useState<'add' | 'edit' | 'list' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const measureText = useMeasureText('label');
  const [rowWidth, setRowWidth] = useState(Infinity);
  const availableWidth = rowWidth - ACTIVE_ICON_WIDTH;
  const getChipWidth = (label: string): number =>
    Math.max(measureText([label]) + CHIP_MARGINS, sizes.touchTarget + CHIP_GAP);
  const floorNames = floors.map(getFloorName);
  const visibleFloors = getVisibleChipIndices(
    floorNames.map(getChipWidth),
    floors.findIndex(({ id }) => id === activeFloor.id),
    availableWidth - sizes.touchTarget,
  ).map((index) => floors[index]);
  const addLabel = t('floors.addChip');
  const hasSpaceForAddLabel = sumBy([...floorNames, addLabel], getChipWidth) <= availableWidth;

  function renderChip(floor: Floor): ReactNode {
    const name = getFloorName(floor);
    return floor.id === activeFloor.id ? (
      <Chip
        key={floor.id}
        isSelected
        icon="options-outline"
        label={name}
        accessibilityLabel={t('floors.edit', { name })}
        onPress={() => setOpenSheet('edit')}
      />
    ) : (
      <Chip key={floor.id} label={name} onPress={() => activateFloor(floor.id)} />
    );
  }

  return (
    <View
      style={[styles.floors, rowWidth === Infinity && styles.unmeasured]}
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
    >
      {visibleFloors.map(renderChip)}
      {visibleFloors.length < floors.length ? (
        <Chip label="…" accessibilityLabel={t('floors.all')} onPress={() => setOpenSheet('list')} />
      ) : (
        <Chip
          label={hasSpaceForAddLabel ? addLabel : '+'}
          accessibilityLabel={addLabel}
          onPress={() => setOpenSheet('add')}
        />
      )}
      {openSheet === 'list' && (
        <Sheet title={t('floors.all')} onClose={closeSheet}>
          <View role="radiogroup" aria-label={t('floors.all')}>
            {[...floors].reverse().map((floor) => (
              <RadioRow
                key={floor.id}
                title={getFloorName(floor)}
                isSelected={floor.id === activeFloor.id}
                onPress={() => {
                  closeSheet();
                  activateFloor(floor.id);
                }}
              />
            ))}
          </View>
          <ListRow
            icon="add-outline"
            title={t('floors.addTitle')}
            hasDivider={false}
            onPress={() => setOpenSheet('add')}
          />
        </Sheet>
      )}
      {openSheet === 'add' && <AddFloorSheet onClose={closeSheet} />}
      {openSheet === 'edit' && <FloorSheet floor={activeFloor} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  floors: { flex: 1, flexDirection: 'row', gap: CHIP_GAP, marginLeft: spacing.md, pointerEvents: 'box-none' },
  unmeasured: { opacity: 0 },
});
