import { RAILING_STYLES, type RailingStyle } from '@atrio/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading, SegmentedControl } from '@/components/ui';

interface RailingChoiceProps {
  railing: RailingStyle;
  onChange: (railing: RailingStyle) => void;
}

export function RailingChoice({ railing, onChange }: RailingChoiceProps): ReactElement {
  const { t } = useTranslation('structures');
  const options = RAILING_STYLES.map((value) => ({ value, label: t(`railing.${value}`) }));
  return (
    <>
      <SectionHeading title={t('railing.label')} />
      <SegmentedControl
        options={options}
        value={railing}
        onChange={onChange}
        accessibilityLabel={t('railing.label')}
      />
    </>
  );
}
