import { ROOF_TYPES, type RoofType } from '@atrio/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureChoice } from '@/components/ui';

import { PolygonPicture } from '../pictures/PolygonPicture';
import { createRoofPicture } from './roofPicture';

interface RoofTypeChoiceProps {
  type: RoofType;
  onChange: (type: RoofType) => void;
}

export function RoofTypeChoice({ type, onChange }: RoofTypeChoiceProps): ReactElement {
  const { t } = useTranslation('site');
  const options = ROOF_TYPES.map((value) => ({
    value,
    label: t(`roof.types.${value}`),
    picture: <PolygonPicture pictureKey={`roof-${value}`} createPolygons={() => createRoofPicture(value)} />,
  }));
  return (
    <PictureChoice
      options={options}
      value={type}
      onChange={onChange}
      columnCount={options.length}
      accessibilityLabel={t('roof.type')}
    />
  );
}
