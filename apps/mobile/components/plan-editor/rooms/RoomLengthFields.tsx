import { getRoomEdges, type Room, type RoomEdge, resizeRoom, TOLERANCE } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, FieldRow, LengthField } from '@/components/ui';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

/** Returns the width edge and the depth edge of a rectangle, or `null` if `edges` form another shape. */
function findRectangleEdges(edges: RoomEdge[]): [RoomEdge, RoomEdge] | null {
  const hasEqualOpposites =
    edges.length === 4 &&
    [0, 1].every((index) => Math.abs(edges[index].length - edges[index + 2].length) < TOLERANCE);
  if (!hasEqualOpposites) return null;
  const [first, second] = edges;
  const isFirstHorizontal =
    Math.abs(first.end[0] - first.start[0]) >= Math.abs(first.end[1] - first.start[1]);
  return isFirstHorizontal ? [first, second] : [second, first];
}

/** The inside width and depth of a rectangular room. Other shapes are edited through their labels in the plan. */
export function RoomLengthFields({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation('editor');
  const applyCommand = useApplyCommand();
  const edges = findRectangleEdges(getRoomEdges(useProject(), room));
  const labels = [t('room.insideWidth'), t('room.insideDepth')];

  return (
    <FieldRow>
      {edges ? (
        edges.map((edge, index) => (
          <LengthField
            key={labels[index]}
            label={labels[index]}
            value={edge.length}
            range={LENGTH_RANGES.wallLength}
            onCommit={(length) => applyCommand((project) => resizeRoom(project, room.id, edge.index, length))}
          />
        ))
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('room.insideLengths')}
        </AppText>
      )}
    </FieldRow>
  );
}
