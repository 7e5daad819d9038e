import { getSortedFloors } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChoiceScroller } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { useMeasureText } from '@/lib/hooks/useMeasureText';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useActiveFloor } from '../useActiveFloor';
import { useFloorName } from '../useElementNames';
import { AddFloorSheet } from './AddFloorSheet';
import { FloorSheet } from './FloorSheet';

const MAX_CHIP_WIDTH = 150;
const CHIP_GAP = spacing.xs;
/** The padding of a chip, its border and the gap before it. */
const CHIP_MARGINS = 2 * (spacing.md + 1) + CHIP_GAP;

/** A chip for each floor. A tap on the active floor's chip opens its sheet. */
export function FloorSelector(): ReactNode {
  const { t } = useTranslation('editor');
  const floors = getSortedFloors(useProject());
  const activeFloor = useActiveFloor();
  const getFloorName = useFloorName();
  const activateFloor = useEditorStore((state) => state.activateFloor);
  const [openSheet, setOpenSheet] = useState<'add' | 'edit' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const measureText = useMeasureText('label');
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const [floorChipsWidth, setFloorChipsWidth] = useState(0);
  const addLabel = t('floors.addChip');
  const hasSpaceForAddLabel = floorChipsWidth + measureText([addLabel]) + CHIP_MARGINS <= availableWidth;

  return (
    <View style={styles.floors} onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <ChoiceScroller
        options={floors.map((floor) => ({ value: floor.id, label: getFloorName(floor) }))}
        value={activeFloor.id}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
        onContentSizeChange={(width) => setFloorChipsWidth(width)}
        renderOption={({ value, label }) => (
          <View style={styles.chip}>
            {value === activeFloor.id ? (
              <Chip
                isSelected
                icon="options-outline"
                label={label}
                accessibilityLabel={t('floors.edit', { name: label })}
                onPress={() => setOpenSheet('edit')}
              />
            ) : (
              <Chip label={label} onPress={() => activateFloor(value)} />
            )}
          </View>
        )}
      />
      <View style={styles.chip}>
        <Chip
          label={hasSpaceForAddLabel ? addLabel : '+'}
          accessibilityLabel={addLabel}
          onPress={() => setOpenSheet('add')}
        />
      </View>
      {openSheet === 'add' && <AddFloorSheet onClose={closeSheet} />}
      {openSheet === 'edit' && <FloorSheet floor={activeFloor} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  floors: { flex: 1, flexDirection: 'row', gap: CHIP_GAP, pointerEvents: 'box-none' },
  scroller: { flexShrink: 1 },
  chips: { gap: CHIP_GAP, paddingLeft: spacing.md },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
