import { roofOpeningStyles } from '@atrio/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureChoice } from '@/components/ui';
import { useLanguage } from '@/lib/hooks';

import { RoofOpeningStylePicture } from './RoofOpeningStylePicture';

interface RoofOpeningStyleChoiceProps {
  styleId: string;
  onChange: (styleId: string) => void;
}

export function RoofOpeningStyleChoice({ styleId, onChange }: RoofOpeningStyleChoiceProps): ReactNode {
  const { t } = useTranslation('editor');
  const language = useLanguage();
  const options = roofOpeningStyles.map(({ id, shortName }) => ({
    value: id,
    label: shortName[language],
    picture: <RoofOpeningStylePicture styleId={id} />,
  }));
  return (
    <PictureChoice
      accessibilityLabel={t('opening.style')}
      options={options}
      value={styleId}
      onChange={onChange}
    />
  );
}
