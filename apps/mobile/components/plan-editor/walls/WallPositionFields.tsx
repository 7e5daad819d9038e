import {
  getVectorAngle,
  getWallDirection,
  getWallEnd,
  getWallStart,
  moveCorner,
  normalizeDegrees,
  rotateElement,
  type Wall,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, NumberField, SectionHeading } from '@/components/ui';
import { useApplyCommand } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

export function WallPositionFields({ wall }: { wall: Wall }): ReactNode {
  const { t } = useTranslation('editor');
  const applyCommand = useApplyCommand();
  const angle = normalizeDegrees(getVectorAngle(getWallDirection(wall)));
  const corners = [
    { end: 'start', point: getWallStart(wall), xLabel: t('wall.x1'), yLabel: t('wall.y1') },
    { end: 'end', point: getWallEnd(wall), xLabel: t('wall.x2'), yLabel: t('wall.y2') },
  ] as const;

  return (
    <>
      <SectionHeading title={t('wall.position')} />
      {corners.map(({ end, point, xLabel, yLabel }) => (
        <FieldRow key={end}>
          <LengthField
            label={xLabel}
            value={point[0]}
            range={LENGTH_RANGES.coordinate}
            onCommit={(x) => applyCommand((project) => moveCorner(project, wall.id, end, [x, point[1]]))}
          />
          <LengthField
            label={yLabel}
            value={point[1]}
            range={LENGTH_RANGES.coordinate}
            onCommit={(y) => applyCommand((project) => moveCorner(project, wall.id, end, [point[0], y]))}
          />
        </FieldRow>
      ))}
      <FieldRow>
        <NumberField
          label={t('wall.angle')}
          suffix="°"
          isSigned
          value={angle}
          onCommit={(typedAngle) =>
            applyCommand((project) =>
              rotateElement(project, { kind: 'wall', id: wall.id }, typedAngle - angle, getWallStart(wall)),
            )
          }
        />
      </FieldRow>
    </>
  );
}
