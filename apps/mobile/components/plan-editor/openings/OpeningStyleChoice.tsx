import { type OpeningKind, openingStyles } from '@atrio/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureChoice } from '@/components/ui';
import { useLanguage } from '@/lib/hooks';

import { OpeningStylePicture } from './OpeningStylePicture';

interface OpeningStyleChoiceProps {
  kind: OpeningKind;
  styleId: string;
  onChange: (styleId: string) => void;
}

export function OpeningStyleChoice({ kind, styleId, onChange }: OpeningStyleChoiceProps): ReactNode {
  const { t } = useTranslation('editor');
  const language = useLanguage();
  const options = openingStyles
    .filter((style) => style.kind === kind)
    .map((style) => ({
      value: style.id,
      label: style.shortName[language],
      picture: <OpeningStylePicture openingStyle={style} />,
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
