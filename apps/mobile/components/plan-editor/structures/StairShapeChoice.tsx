import { type Stair, STAIR_SHAPES, type StairShape } from '@atrio/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureChoice } from '@/components/ui';

import { StairShapePicture } from './StairShapePicture';

interface StairShapeChoiceProps extends Pick<Stair, 'shape' | 'turn'> {
  onChange: (shape: StairShape) => void;
}

export function StairShapeChoice({ shape, turn, onChange }: StairShapeChoiceProps): ReactElement {
  const { t } = useTranslation('structures');
  const options = STAIR_SHAPES.map((value) => ({
    value,
    label: t(`stair.shapes.${value}`),
    picture: <StairShapePicture shape={value} turn={turn} />,
  }));
  return (
    <PictureChoice
      options={options}
      value={shape}
      onChange={onChange}
      columnCount={STAIR_SHAPES.length}
      accessibilityLabel={t('stair.shape')}
    />
  );
}
