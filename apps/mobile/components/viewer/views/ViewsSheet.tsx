import { ROOM_VIEW_TYPES } from '@atrio/scene';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFloorName } from '@/components/plan-editor/useElementNames';
import { ScrollFrame, SectionHeading, SegmentedControl, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { getViewRows, type ViewRow } from '@/lib/viewer/viewRows';

import { useViewer, useViewerState, ViewerContext } from '../viewerContext';
import { RoomViewCard } from './RoomViewCard';

const COLUMN_COUNT = 2;
const CARD_GAP = spacing.md;

function ViewList(): ReactNode {
  const project = useProject();
  const getFloorName = useFloorName();
  const bottomInset = useBottomInset();
  const type = useViewerState((state) => state.roomViewType);
  const cardWidth = (useContentWidth() - 2 * spacing.lg + CARD_GAP) / COLUMN_COUNT - CARD_GAP;
  const rows = useMemo(() => getViewRows(project, COLUMN_COUNT), [project]);

  function renderRow({ item: row }: { item: ViewRow }): ReactElement {
    if (row.type === 'heading') return <SectionHeading title={getFloorName(row.floor)} />;
    return (
      <View style={styles.row}>
        {row.rooms.map((room) => (
          // The key keeps a recycled row from showing the picture of another view.
          <View key={`${room.id} ${type}`} style={{ width: cardWidth }}>
            <RoomViewCard room={room} type={type} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <ScrollFrame bottomInset={bottomInset}>
      {(scrollProps) => (
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          maintainVisibleContentPosition={{ disabled: true }}
          {...scrollProps}
        />
      )}
    </ScrollFrame>
  );
}

export function ViewsSheet(): ReactNode {
  const { t } = useTranslation('sceneEditing');
  const viewer = useViewer();
  const type = useViewerState((state) => state.roomViewType);
  const closeSheet = useViewerState((state) => state.closeSheet);
  return (
    <Sheet title={t('views.title')} isScrollable={false} onClose={closeSheet}>
      <View style={styles.controls}>
        <SegmentedControl
          accessibilityLabel={t('views.camera')}
          options={ROOM_VIEW_TYPES.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={type}
          onChange={(roomViewType) => viewer.store.setState({ roomViewType })}
        />
      </View>
      {/* A modal sheet is rendered outside its screen. */}
      <ViewerContext value={viewer}>
        <ViewList />
      </ViewerContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
});
