import { type CommandResult, normalizeDegrees } from '@atrio/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, NumberField, SectionHeading } from '@/components/ui';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

interface PoseFieldsProps {
  pose: { x: number; y: number; rotation: number };
  onMove: (position: { x: number } | { y: number }) => CommandResult;
  onRotate: (rotation: number) => CommandResult;
}

export function PoseFields({ pose, onMove, onRotate }: PoseFieldsProps): ReactElement {
  const { t } = useTranslation('structures');
  return (
    <>
      <SectionHeading title={t('position')} />
      <FieldRow>
        <LengthField
          label="X"
          value={pose.x}
          range={LENGTH_RANGES.coordinate}
          onCommit={(x) => onMove({ x })}
        />
        <LengthField
          label="Y"
          value={pose.y}
          range={LENGTH_RANGES.coordinate}
          onCommit={(y) => onMove({ y })}
        />
        <NumberField
          label={t('rotation')}
          value={pose.rotation}
          suffix="°"
          isSigned
          onCommit={(degrees) => onRotate(normalizeDegrees(degrees))}
        />
      </FieldRow>
    </>
  );
}
